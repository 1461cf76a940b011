import { type Amount, scaled, type UnitSystem } from './amounts';
import { generalName, nameFor, portionText } from './amountText';
import {
  type Cookbook,
  type Ingredient,
  ingredientOf,
  known,
  type Recipe,
  type RecipeIngredient,
  type Step,
  type Swap,
} from './content';
import type { SwapChoice } from './records';
import { parseReferences } from './references';
import { chosenFor } from './swaps';
import { capitalize } from './words';

export interface ResolvedLine {
  /** The line as the recipe has it, before any swap. */
  written: RecipeIngredient;
  swap?: Swap;
  /** What the cook really uses. */
  ingredient: Ingredient;
  /** For the recipe's base servings, unrounded. */
  baseAmount: Amount;
  /** Scaled and rounded: what the recipe shows, and what the shopping list adds up. */
  amount: Amount;
  note?: string;
}

export interface ResolvedRecipe {
  recipe: Recipe;
  servings: number;
  lines: ResolvedLine[];
}

export interface TextPart {
  text: string;
  /** True for an ingredient with its amount. */
  measured: boolean;
  preparation?: string;
}

export interface ResolvedStep {
  order: number;
  parts: TextPart[];
  text: string;
  /** How the ingredients that go in here were to be prepared: "Onion, finely chopped". */
  preparations: string[];
  timer?: { name: string; seconds: number };
}

/** The one place where servings and swaps are applied to a recipe. */
export function resolveRecipe(
  cookbook: Cookbook,
  recipe: Recipe,
  servings: number,
  choices: readonly SwapChoice[],
): ResolvedRecipe {
  const ownChoices = choices.filter((choice) => choice.recipeId === recipe.id);
  const lines = recipe.ingredients.map((written): ResolvedLine => {
    const chosenId = chosenFor(ownChoices, recipe, written.ingredientId);
    const swap = written.swaps.find(({ ingredientId }) => ingredientId === chosenId);
    const { ingredientId, qty, unit, note } = swap ?? written;
    return {
      written,
      swap,
      ingredient: ingredientOf(cookbook, ingredientId),
      baseAmount: { qty, unit },
      amount: scaled({ qty, unit }, servings / recipe.baseServings),
      note,
    };
  });
  return { recipe, servings, lines };
}

function fillIn(text: string, dish: ResolvedRecipe, units: UnitSystem): TextPart[] {
  return parseReferences(text).map((piece) => {
    if (typeof piece === 'string') return { text: piece, measured: false };
    const { ingredient, baseAmount, note } = known(
      dish.lines.find(({ written }) => written.ingredientId === piece.lineId),
      `line "${piece.lineId}" in ${dish.recipe.id}`,
    );
    if (piece.share === 0) {
      return { text: ingredient.shortName ?? generalName(ingredient), measured: false };
    }
    const amount = scaled(baseAmount, (piece.share * dish.servings) / dish.recipe.baseServings);
    const preparation = note && `${capitalize(nameFor(amount, ingredient))}, ${note}`;
    return { text: portionText(amount, ingredient, units), measured: true, preparation };
  });
}

function plain(parts: TextPart[]): string {
  return parts.map((part) => part.text).join('');
}

function resolveStep(step: Step, dish: ResolvedRecipe, units: UnitSystem): ResolvedStep {
  const rewritten = dish.lines.map(({ swap }) => swap?.steps?.[step.order]).find(Boolean);
  const { text, timerName, timerSeconds } = rewritten ?? step;
  const parts = fillIn(text, dish, units);
  const timer =
    timerName && timerSeconds
      ? { name: capitalize(plain(fillIn(timerName, dish, units))), seconds: timerSeconds }
      : undefined;
  const preparations = [...new Set(parts.flatMap(({ preparation }) => preparation ?? []))];
  return { order: step.order, parts, text: plain(parts), preparations, timer };
}

/** The method of a resolved recipe, with its own amounts written into each step. */
export function methodOf(dish: ResolvedRecipe, units: UnitSystem): ResolvedStep[] {
  return dish.recipe.steps.map((step) => resolveStep(step, dish, units));
}
