import type { z } from 'zod/v3';

import {
  type Cookbook,
  type Day,
  type Ingredient,
  ingredientOf,
  type Picture,
  type Recipe,
} from '../domain/content';
import { daySchema, ingredientSchema, MEAL_TYPES, recipeFileSchema } from '../domain/contentSchema';
import { recipeFaults } from '../domain/recipeFaults';
import { createLazyCatalog } from './lazyCatalog';

/** The bundled JSON, before validation. */
export interface CookbookFiles {
  days: readonly { number?: unknown }[];
  recipes: readonly { id?: unknown; mealType?: unknown }[];
  ingredients: readonly { id?: unknown }[];
  pictures: Record<string, Picture>;
}

function throwContentError(recordName: string, ...messages: string[]): never {
  throw new Error(`${recordName}: ${messages.join('; ')}`);
}

function parseRecord<Schema extends z.ZodTypeAny>(
  schema: Schema,
  json: unknown,
  recordName: string,
): z.output<Schema> {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  const messages = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  return throwContentError(recordName, ...messages);
}

function indexById<Json extends { id?: unknown }>(records: readonly Json[], typeName: string) {
  const recordsById = new Map<string, Json>();
  for (const record of records) {
    const id = String(record.id);
    if (recordsById.has(id)) throwContentError(`${typeName} ${id}`, 'duplicate id');
    recordsById.set(id, record);
  }
  return recordsById;
}

function parseDay(json: unknown, expectedNumber: number): Day {
  const recordName = `Day ${expectedNumber}`;
  const day = parseRecord(daySchema, json, recordName);
  if (day.number !== expectedNumber) {
    throwContentError(recordName, `number is ${day.number}, expected ${expectedNumber}`);
  }
  return day;
}

function parseRecipe(
  json: CookbookFiles['recipes'][number],
  day: Day,
  ingredients: Cookbook['ingredients'],
  pictures: CookbookFiles['pictures'],
): Recipe {
  const recordName = `Recipe ${json.id}`;
  const recipeFile = parseRecord(recipeFileSchema, json, recordName);
  const errorMessages = recipeFaults(recipeFile, ingredients);
  if (errorMessages.length > 0) throwContentError(recordName, ...errorMessages);
  const picture = pictures[recipeFile.imageAsset];
  if (!picture) throwContentError(recordName, `unknown imageAsset "${recipeFile.imageAsset}"`);
  return {
    ...recipeFile,
    day: day.number,
    premium: day.premium,
    picture,
    ingredients: recipeFile.ingredients.map((line) => ({
      ...line,
      aisle: ingredientOf({ ingredients }, line.ingredientId).aisle,
      swapIds: line.swaps.map(({ ingredientId }) => ingredientId),
    })),
    steps: recipeFile.steps.map((step, index) => ({ ...step, order: index + 1 })),
  };
}

function createIngredientCatalog(files: CookbookFiles): Cookbook['ingredients'] {
  const loadersById = new Map<string, () => Ingredient>();
  for (const [id, json] of indexById(files.ingredients, 'Ingredient')) {
    loadersById.set(id, () => parseRecord(ingredientSchema, json, `Ingredient ${id}`));
  }
  return createLazyCatalog(loadersById);
}

/** Throws unless each recipe is assigned to exactly one meal of `days`, of its own `mealType`. */
function createRecipeCatalog(
  files: CookbookFiles,
  days: readonly Day[],
  ingredients: Cookbook['ingredients'],
): Cookbook['recipes'] {
  const jsonById = indexById(files.recipes, 'Recipe');
  const loadersById = new Map<string, () => Recipe>();

  for (const day of days) {
    const recordName = `Day ${day.number}`;
    for (const mealType of MEAL_TYPES) {
      const id = day.mealIds[mealType];
      const json = jsonById.get(id);
      if (json?.mealType !== mealType) {
        throwContentError(recordName, `"${id}" is not a ${mealType} recipe`);
      }
      if (loadersById.has(id)) throwContentError(recordName, `"${id}" is already on another day`);
      loadersById.set(id, () => parseRecipe(json, day, ingredients, files.pictures));
    }
  }
  for (const id of jsonById.keys()) {
    if (!loadersById.has(id)) throwContentError(`Recipe ${id}`, 'not in the mealIds of any day');
  }
  return createLazyCatalog(loadersById);
}

/**
 * Validates the days immediately, and each recipe and ingredient on its first read, so that the
 * first screen waits only for its own content. `validateCookbook` validates the rest.
 */
export function loadCookbook(files: CookbookFiles): Cookbook {
  const days = files.days.map((json, index) => parseDay(json, index + 1));
  const ingredients = createIngredientCatalog(files);
  return { days, ingredients, recipes: createRecipeCatalog(files, days, ingredients) };
}

/** Reads every ingredient and recipe of `cookbook`. Throws an error that names the first invalid one. */
export function validateCookbook(cookbook: Cookbook) {
  cookbook.ingredients.values();
  cookbook.recipes.values();
}
