import { loadCookbook } from '../../src/data/loadCookbook';
import { MEAL_TYPES } from '../../src/domain/contentSchema';

/** Every property test runs on the same inputs, and quickly. */
export const SEEDED = { seed: 14, numRuns: 200 };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export function food(id, fields = {}) {
  return {
    id,
    name: id.replaceAll('-', ' '),
    aliases: [],
    aisle: 'produce',
    baseUnit: 'g',
    allergens: [],
    about: `About ${id}.`,
    storage: 'Keep it cool.',
    prepTips: ['Rinse it.'],
    cautions: [],
    ...fields,
  };
}

export function line(ingredientId, qty, unit, fields = {}) {
  return { ingredientId, qty, unit, ...fields };
}

export function swap(ingredientId, qty, unit, fields = {}) {
  return line(ingredientId, qty, unit, { reason: 'It works.', ...fields });
}

function recipeFile({ day, ...fields }) {
  return {
    title: fields.id,
    intro: 'A dish.',
    minutes: 10,
    baseServings: 2,
    imageAsset: 'dish',
    cautions: [],
    ingredients: [line('water', 100, 'ml')],
    steps: [{ text: 'Cook it.' }],
    ...fields,
  };
}

/**
 * The files of a 14-day cookbook. Each given recipe takes the next free meal of its `day`
 * (Day 1 unless it says); every other meal is only water.
 */
export function filesOf(foods, recipes) {
  const plan = Array.from({ length: 14 }, (_, index) => {
    const given = recipes.filter(({ day = 1 }) => day === index + 1);
    return MEAL_TYPES.map((mealType, slot) =>
      recipeFile({ id: `${mealType}-${index + 1}`, mealType, ...given[slot] }),
    );
  });
  return {
    days: plan.map((meals, index) => ({
      number: index + 1,
      theme: `Theme ${index + 1}`,
      premium: index > 0,
      mealIds: Object.fromEntries(meals.map(({ mealType, id }) => [mealType, id])),
      prepNotes: [],
      shoppingNote: 'Shop.',
    })),
    recipes: plan.flat(),
    ingredients: [food('water', { aisle: 'tap', baseUnit: 'ml' }), ...foods],
    pictures: { dish: { large: 1, small: 2 } },
  };
}

export function cookbookOf(foods, recipes) {
  return loadCookbook(filesOf(foods, recipes));
}

export function choice(recipeId, ingredientId, replacementId) {
  return { recipeId, ingredientId, replacementId };
}

export function reminder(id, fields = {}) {
  const defaults = { time: '18:00', weekdays: [1], target: 'meal', enabled: true };
  return { id, label: id, osNotificationIds: [], ...defaults, ...fields };
}

export function check(ingredientId, fields = {}) {
  return { day: 1, ingredientId, checked: true, qty: 500, unit: 'g', ...fields };
}
