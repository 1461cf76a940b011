import type { z } from 'zod/v3';

import {
  type Cookbook,
  type Day,
  ingredientOf,
  type Picture,
  type Recipe,
  type RecipeFile,
} from '../domain/content';
import { daySchema, ingredientSchema, MEAL_TYPES, recipeFileSchema } from '../domain/contentSchema';
import { recipeFaults } from '../domain/recipeFaults';

/** The content as it is bundled, before any check. */
export interface CookbookFiles {
  days: readonly { number?: unknown }[];
  recipes: readonly { id?: unknown }[];
  ingredients: readonly { id?: unknown }[];
  pictures: Record<string, Picture>;
}

function fail(subject: string, ...faults: string[]): never {
  throw new Error(`${subject}: ${faults.join('; ')}`);
}

function parse<S extends z.ZodTypeAny>(schema: S, file: unknown, subject: string): z.output<S> {
  const { data, error } = schema.safeParse(file);
  if (!error) return data;
  return fail(subject, ...error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`));
}

function parseById<S extends z.ZodTypeAny>(
  schema: S,
  files: readonly { id?: unknown }[],
  kind: string,
): Map<string, z.output<S>> {
  const byId = new Map<string, z.output<S>>();
  for (const file of files) {
    const id = String(file.id);
    if (byId.has(id)) fail(`${kind} ${id}`, 'its id is used twice');
    byId.set(id, parse(schema, file, `${kind} ${id}`));
  }
  return byId;
}

function completeRecipe(
  file: RecipeFile,
  day: Day,
  ingredients: Cookbook['ingredients'],
  pictures: CookbookFiles['pictures'],
): Recipe {
  const subject = `Recipe ${file.id}`;
  const faults = recipeFaults(file, ingredients);
  if (faults.length > 0) fail(subject, ...faults);
  return {
    ...file,
    day: day.number,
    premium: day.premium,
    picture: pictures[file.imageAsset] ?? fail(subject, `"${file.imageAsset}" is not a picture`),
    ingredients: file.ingredients.map((line) => ({
      ...line,
      aisle: ingredientOf({ ingredients }, line.ingredientId).aisle,
      swapIds: line.swaps.map(({ ingredientId }) => ingredientId),
    })),
    steps: file.steps.map((step, index) => ({ ...step, order: index + 1 })),
  };
}

/** Checks the content and joins it up. Throws an error that names the file and its fault. */
export function loadCookbook(files: CookbookFiles): Cookbook {
  const ingredients = parseById(ingredientSchema, files.ingredients, 'Ingredient');
  const recipeFiles = parseById(recipeFileSchema, files.recipes, 'Recipe');
  const recipes = new Map<string, Recipe>();

  const days = files.days.map((dayFile, index) => {
    const subject = `Day ${index + 1}`;
    const day = parse(daySchema, dayFile, subject);
    if (day.number !== index + 1) fail(subject, `it is numbered ${day.number}`);
    for (const mealType of MEAL_TYPES) {
      const id = day.mealIds[mealType];
      const file = recipeFiles.get(id);
      if (file?.mealType !== mealType) fail(subject, `"${id}" is not a ${mealType} recipe`);
      if (recipes.has(id)) fail(subject, `"${id}" is already on another day`);
      recipes.set(id, completeRecipe(file, day, ingredients, files.pictures));
    }
    return day;
  });

  for (const id of recipeFiles.keys()) {
    if (!recipes.has(id)) fail(`Recipe ${id}`, 'no day has it');
  }
  return { days, recipes, ingredients };
}
