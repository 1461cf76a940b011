import { z } from 'zod/v3';

export const DAY_COUNT = 14;
export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner'] as const;
export const UNITS = ['g', 'ml', 'piece', 'tsp', 'tbsp'] as const;
/** The units that amounts are added up in. Tablespoons count as three teaspoons. */
export const BASE_UNITS = ['g', 'ml', 'piece', 'tsp'] as const;

/** In the order of a walk through a store. Nobody shops for what comes from the `tap`. */
export const AISLES = [
  'produce',
  'bakery',
  'grains',
  'cans',
  'nuts',
  'condiments',
  'spices',
  'chilled',
  'frozen',
  'tap',
] as const;

export const ALLERGENS = [
  'milk',
  'egg',
  'peanut',
  'tree-nut',
  'soy',
  'wheat',
  'gluten',
  'sesame',
  'celery',
  'mustard',
  'sulfite',
] as const;

const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case words joined by hyphens');
const text = z.string().min(1);
const texts = z.array(text);
const positive = z.number().positive();
const count = positive.int();
const figure = z.number().nonnegative().optional();

export const dayNumberSchema = z.number().int().min(1).max(DAY_COUNT);

export const ingredientSchema = z
  .object({
    id,
    /** As it reads mid-sentence after an amount: "1 red onion", "200 g rolled oats". */
    name: text,
    plural: text.optional(),
    /** What a step calls it when it gives no amount: "rice" for "basmati rice". */
    shortName: text.optional(),
    aliases: texts,
    /** A wider word that search finds it by: "cheese" for feta. */
    kind: text.optional(),
    aisle: z.enum(AISLES),
    baseUnit: z.enum(BASE_UNITS),
    /** The word for one piece where the name is not countable: "slice" for bread. */
    countedIn: text.optional(),
    allergens: z.array(z.enum(ALLERGENS)),
    staple: z.boolean().optional(),
    keepsDays: count.optional(),
    gramsPerCup: positive.optional(),
    gramsPerPiece: positive.optional(),
    /** How a store sells it. `qty` is in the base unit. */
    pack: z.object({ name: text, plural: text, qty: positive }).strict().optional(),
    /** The state it is weighed in, where that matters: "drained", "dry". */
    weighed: text.optional(),
    about: text,
    storage: text,
    prepTips: texts.min(1),
    cautions: texts,
    sourceCode: z
      .string()
      .regex(/^\d{5}$/)
      .optional(),
    /** Set where the USDA row is the nearest food rather than this very one. */
    approximate: z.boolean().optional(),
    energyKcal100g: figure,
    protein100g: figure,
    carbs100g: figure,
    fat100g: figure,
    fiber100g: figure,
    saturatedFat100g: figure,
    sodiumMg100g: figure,
    calciumMg100g: figure,
    ironMg100g: figure,
  })
  .strict();

const stepSchema = z
  .object({ text, timerSeconds: count.optional(), timerName: text.optional() })
  .strict();

const portionSchema = z.object({
  ingredientId: id,
  qty: positive,
  unit: z.enum(UNITS),
  note: text.optional(),
});

const swapSchema = portionSchema
  .extend({
    reason: text,
    /** Whole steps, timer included, that take the place of the steps with these numbers. */
    steps: z.record(z.string().regex(/^[1-9]\d*$/), stepSchema).optional(),
  })
  .strict();

export const recipeFileSchema = z
  .object({
    id,
    title: text,
    intro: text,
    mealType: z.enum(MEAL_TYPES),
    minutes: count,
    baseServings: count,
    imageAsset: id,
    cautions: texts,
    ingredients: z
      .array(portionSchema.extend({ swaps: z.array(swapSchema).default([]) }).strict())
      .min(1),
    steps: z.array(stepSchema).min(1),
  })
  .strict();

export const daySchema = z
  .object({
    number: dayNumberSchema,
    theme: text,
    premium: z.boolean(),
    mealIds: z.object({ breakfast: id, lunch: id, dinner: id }).strict(),
    prepNotes: texts,
    shoppingNote: text,
  })
  .strict();
