import type { Cookbook, Recipe } from './content';
import type { SwapChoice } from './records';

type Choices = readonly SwapChoice[];

/** Chooses one replacement in several recipes. Choosing the ingredient itself undoes the swap. */
export function withSwap(
  choices: Choices,
  recipes: readonly Recipe[],
  ingredientId: string,
  replacementId: string,
): Choices {
  const recipeIds = recipes.map(({ id }) => id);
  const others = choices.filter(
    (choice) => choice.ingredientId !== ingredientId || !recipeIds.includes(choice.recipeId),
  );
  const chosen = recipes
    .filter((recipe) => allowsSwap(recipe, ingredientId, replacementId))
    .map(({ id }) => ({ recipeId: id, ingredientId, replacementId }));
  return [...others, ...chosen];
}

export function allowsSwap(recipe: Recipe, ingredientId: string, replacementId: string): boolean {
  return recipe.ingredients.some(
    (line) => line.ingredientId === ingredientId && line.swapIds.includes(replacementId),
  );
}

export function otherRecipes(cookbook: Cookbook, recipe: Recipe): Recipe[] {
  return [...cookbook.recipes.values()].filter(({ id }) => id !== recipe.id);
}
