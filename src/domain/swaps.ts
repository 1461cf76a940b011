import type { Recipe } from './content';
import type { SwapChoice } from './records';

type Choices = readonly SwapChoice[];

export function allowsSwap(recipe: Recipe, lineId: string, replacementId: string): boolean {
  return recipe.ingredients.some(
    (line) => line.ingredientId === lineId && line.swapIds.includes(replacementId),
  );
}

function isFor(choice: SwapChoice, recipe: Recipe, lineId: string): boolean {
  return choice.recipeId === recipe.id && choice.ingredientId === lineId;
}

/** The id of what a line is cooked with. A stored choice that the recipe does not offer is ignored. */
export function chosenFor(choices: Choices, recipe: Recipe, lineId: string): string {
  const id = choices.find((choice) => isFor(choice, recipe, lineId))?.replacementId;
  return id && allowsSwap(recipe, lineId, id) ? id : lineId;
}

/** Chooses what a line is cooked with. Choosing the line's own ingredient undoes its swap. */
export function withSwap(
  choices: Choices,
  recipe: Recipe,
  lineId: string,
  replacementId: string,
): Choices {
  const others = choices.filter((choice) => !isFor(choice, recipe, lineId));
  if (!allowsSwap(recipe, lineId, replacementId)) return others;
  return [...others, { recipeId: recipe.id, ingredientId: lineId, replacementId }];
}
