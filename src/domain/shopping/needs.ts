import { type Amount, inBaseUnit } from '../amounts';
import { generalName } from '../amountText';
import { type Cookbook, type Ingredient, mealsOf, type Recipe } from '../content';
import { AISLES } from '../contentSchema';
import type { SwapChoice } from '../records';
import { resolveRecipe } from '../resolveRecipe';
import { AISLE_NAMES } from '../words';
import { type DayRange, daysIn } from './ranges';

/** What some days need of one ingredient. Bare quantities are in its base unit. */
export interface Need {
  ingredient: Ingredient;
  total: number;
  byDay: Map<number, number>;
  uses: { recipe: Recipe; amount: Amount }[];
}

export interface Section {
  title: string;
  needs: Need[];
}

/** Adds amounts in tenths and quarters without the dust that floating point leaves. */
export function plus(a: number, b: number): number {
  return Math.round((a + b) * 100) / 100;
}

/** Adds up the amounts that the recipes show, one need for each ingredient. */
export function needsFor(
  cookbook: Cookbook,
  range: DayRange,
  servings: number,
  swaps: readonly SwapChoice[],
): Need[] {
  const needs = new Map<string, Need>();
  for (const recipe of daysIn(cookbook.days, range).flatMap((day) => mealsOf(cookbook, day))) {
    for (const { ingredient, amount } of resolveRecipe(cookbook, recipe, servings, swaps).lines) {
      if (ingredient.aisle === 'tap') continue;
      const need: Need = needs.get(ingredient.id) ?? {
        ingredient,
        total: 0,
        byDay: new Map(),
        uses: [],
      };
      const { qty } = inBaseUnit(amount);
      need.total = plus(need.total, qty);
      need.byDay.set(recipe.day, plus(need.byDay.get(recipe.day) ?? 0, qty));
      need.uses.push({ recipe, amount });
      needs.set(ingredient.id, need);
    }
  }
  return [...needs.values()];
}

const CUPBOARD = 'Check your cupboard';

function sectionTitle({ ingredient }: Need): string {
  return ingredient.staple ? CUPBOARD : AISLE_NAMES[ingredient.aisle];
}

// The names are plain English, and `localeCompare` is slow on Hermes.
function byName(a: Need, b: Need): number {
  const key = ({ ingredient }: Need) => generalName(ingredient).toLowerCase();
  return key(a) < key(b) ? -1 : 1;
}

/** Groups needs in the order of a walk through a store, with the staples last. */
export function byAisle(needs: readonly Need[]): Section[] {
  return [...AISLES.map((aisle) => AISLE_NAMES[aisle]), CUPBOARD]
    .map((title) => ({
      title,
      needs: needs.filter((need) => sectionTitle(need) === title).sort(byName),
    }))
    .filter((section) => section.needs.length > 0);
}
