import type { z } from 'zod/v3';

import type {
  AISLES,
  ALLERGENS,
  BASE_UNITS,
  daySchema,
  ingredientSchema,
  MEAL_TYPES,
  recipeFileSchema,
  UNITS,
} from './contentSchema';

export type Aisle = (typeof AISLES)[number];
export type Allergen = (typeof ALLERGENS)[number];
export type BaseUnit = (typeof BASE_UNITS)[number];
export type MealType = (typeof MEAL_TYPES)[number];
export type Unit = (typeof UNITS)[number];

export type Day = z.infer<typeof daySchema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
export type RecipeFile = z.infer<typeof recipeFileSchema>;

type WrittenLine = RecipeFile['ingredients'][number];
export type WrittenStep = RecipeFile['steps'][number];
export type Swap = WrittenLine['swaps'][number];

export interface RecipeIngredient extends WrittenLine {
  aisle: Aisle;
  swapIds: string[];
}

export interface Step extends WrittenStep {
  order: number;
}

export interface Picture {
  large: number;
  small: number;
}

/** A recipe file, with everything that the rest of the cookbook says about it filled in. */
export interface Recipe extends RecipeFile {
  ingredients: RecipeIngredient[];
  steps: Step[];
  day: number;
  premium: boolean;
  picture: Picture;
}

/** A read-only collection indexed by id. */
export interface Catalog<Item> {
  size: number;
  has(id: string): boolean;
  get(id: string): Item | undefined;
  values(): Iterable<Item>;
}

export interface Cookbook {
  days: readonly Day[];
  /** In the order of the plan. */
  recipes: Catalog<Recipe>;
  ingredients: Catalog<Ingredient>;
}

/** Unwraps a look-up that the checks at load have already vouched for. */
export function known<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw new Error(`The cookbook has no ${what}`);
  return value;
}

export function ingredientOf(cookbook: Pick<Cookbook, 'ingredients'>, id: string): Ingredient {
  return known(cookbook.ingredients.get(id), `ingredient "${id}"`);
}

export function dayOf(cookbook: Cookbook, number: number): Day {
  return known(cookbook.days[number - 1], `day ${number}`);
}

export function mealOf(cookbook: Cookbook, day: Day, mealType: MealType): Recipe {
  return known(cookbook.recipes.get(day.mealIds[mealType]), `${mealType} on day ${day.number}`);
}

export function mealsOf(cookbook: Cookbook, day: Day): [Recipe, Recipe, Recipe] {
  return [
    mealOf(cookbook, day, 'breakfast'),
    mealOf(cookbook, day, 'lunch'),
    mealOf(cookbook, day, 'dinner'),
  ];
}

export function weeksOf({ days }: Cookbook): Day[][] {
  return [days.slice(0, 7), days.slice(7)];
}
