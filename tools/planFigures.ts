import { type Cookbook, type Day, mealsOf } from '../src/domain/content';
import { type Nutrient, perServing } from '../src/domain/nutrition';
import type { SwapChoice } from '../src/domain/records';
import { resolveRecipe } from '../src/domain/resolveRecipe';

/** How much of a nutrient one person gets from a day's three meals. */
export function dayTotal(
  cookbook: Cookbook,
  day: Day,
  nutrient: Nutrient,
  choices: readonly SwapChoice[] = [],
): number {
  return mealsOf(cookbook, day)
    .map((recipe) => resolveRecipe(cookbook, recipe, recipe.baseServings, choices))
    .reduce((sum, dish) => sum + perServing(dish, nutrient), 0);
}

export function dailyMean(cookbook: Cookbook, nutrient: Nutrient): number {
  const total = cookbook.days.reduce((sum, day) => sum + dayTotal(cookbook, day, nutrient), 0);
  return total / cookbook.days.length;
}
