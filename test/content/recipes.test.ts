import { MEAL_TYPES } from '../../src/domain/contentSchema';
import { fold } from '../../src/domain/words';
import { expectNoFaults, recipes, typedIn, versions } from './cookbook';

const MEAN_MINUTES = { breakfast: 20, lunch: 30, dinner: 40 };

test('there are 42 recipes, each with a title and an introduction of its own', () => {
  expect(recipes).toHaveLength(42);
  expectNoFaults(recipes, (recipe) =>
    ['title', 'intro'].map((field) => {
      const first = recipes.find((other) => fold(other[field]) === fold(recipe[field]));
      return first !== recipe && `has the ${field} of ${first.id}`;
    }),
  );
});

test('each is for two, in three to nine steps', () => {
  expectNoFaults(recipes, ({ baseServings, steps }) => [
    baseServings !== 2 && `is for ${baseServings}`,
    (steps.length < 3 || steps.length > 9) && `has ${steps.length} steps`,
  ]);
});

test.each(MEAL_TYPES)('the average %s is quick enough', (mealType) => {
  const meals = recipes.filter((recipe) => recipe.mealType === mealType);
  const mean = meals.reduce((sum, { minutes }) => sum + minutes, 0) / meals.length;
  expect(mean).toBeLessThanOrEqual(MEAN_MINUTES[mealType]);
});

test('no timer takes up all of the minutes that its recipe claims', () => {
  expectNoFaults(versions, ({ recipe, steps }) =>
    steps
      .filter(({ timerSeconds }) => timerSeconds >= recipe.minutes * 60)
      .map(({ order }) => `the timer of step ${order} fills its ${recipe.minutes} minutes`),
  );
});

test('none needs leftovers from another', () => {
  expectNoFaults(versions, ({ dish, steps }) =>
    [...dish.lines.map(({ note = '' }) => note), ...steps.map(({ text }) => text)]
      .filter((text) => /\b(leftover|yesterday|from day \d)/i.test(text))
      .map((text) => `leans on another meal: "${text}"`),
  );
});

test('no two share a method with the nouns changed', () => {
  const methods = recipes.map(({ id, steps }) => {
    const words = fold(typedIn(steps.map(({ text }) => text).join(' '))).match(/[a-z]+/g);
    const phrases = words.slice(3).map((_, index) => words.slice(index, index + 4).join(' '));
    return { id, phrases: new Set(phrases) };
  });
  expectNoFaults(methods, ({ id, phrases }) =>
    methods
      .filter((other) => other.id !== id)
      .map((other) => {
        const shared = [...phrases].filter((phrase) => other.phrases.has(phrase));
        return (
          shared.length > phrases.size / 4 &&
          `shares over a quarter of its phrases with ${other.id}`
        );
      }),
  );
});
