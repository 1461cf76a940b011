import { dayOf, mealOf } from '../../src/domain/content';
import { DAY_COUNT } from '../../src/domain/contentSchema';
import { cookbook, expectNoFaults, originals } from './cookbook';
import { hasNuts } from './foodWords';

const startsTheNightBefore = ({ steps }) =>
  steps.some(({ text }) => /overnight|(night|evening) before/i.test(text));

const foodsIn = (meals) => [...new Set(meals.flatMap(({ foods }) => foods))];

test('there are 14 days with a theme each, and only the first is free', () => {
  expect(new Set(cookbook.days.map(({ theme }) => theme)).size).toBe(DAY_COUNT);
  expect(cookbook.days.filter(({ premium }) => !premium).map(({ number }) => number)).toEqual([1]);
});

test('each day has two to four prep notes of its own', () => {
  const all = cookbook.days.flatMap(({ prepNotes }) => prepNotes);
  expectNoFaults(cookbook.days, ({ prepNotes }) => [
    (prepNotes.length < 2 || prepNotes.length > 4) && `has ${prepNotes.length} prep notes`,
    prepNotes.map((note) => all.indexOf(note) !== all.lastIndexOf(note) && `repeats "${note}"`),
  ]);
});

test('a dish that starts the night before is in the prep notes of the day before', () => {
  expectNoFaults(originals, (meal) => {
    const notes = cookbook.days[meal.recipe.day - 2]?.prepNotes ?? [];
    const announced = notes.some((note) => /tonight|evening|before bed/i.test(note));
    return startsTheNightBefore(meal) && !announced && 'has no prep note the evening before';
  });
});

test('the plan needs at most 115 ingredients before swaps', () => {
  expect(foodsIn(originals).length).toBeLessThanOrEqual(115);
});

describe('Day 1, which is all that a free user cooks', () => {
  const meals = originals.filter(({ recipe }) => recipe.day === 1);

  test('has at most 28 rows on its shopping list', () => {
    expect(foodsIn(meals).filter(({ aisle }) => aisle !== 'tap').length).toBeLessThanOrEqual(28);
  });

  test('has no peanuts or tree nuts, and nothing to start the night before', () => {
    expectNoFaults(meals, (meal) => [
      meal.foods.filter(hasNuts).map(({ id }) => `has ${id}`),
      startsTheNightBefore(meal) && 'starts the night before',
    ]);
  });

  test('opens with a breakfast of 200 g oats for two, and no other flour', () => {
    const { baseServings, ingredients } = mealOf(cookbook, dayOf(cookbook, 1), 'breakfast');
    expect(baseServings).toBe(2);
    expect(ingredients.filter(({ ingredientId }) => /oats|flour/.test(ingredientId))).toMatchObject(
      [{ ingredientId: 'rolled-oats', qty: 200, unit: 'g' }],
    );
  });
});
