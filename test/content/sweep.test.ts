import { UNIT_SYSTEMS } from '../../src/domain/amounts';
import { portionText } from '../../src/domain/amountText';
import { methodOf, resolveRecipe } from '../../src/domain/resolveRecipe';
import { cookbook, expectNoFaults, recipes, SERVINGS, versions } from './cookbook';

const LONGEST_STEP = 240;

const BLEMISHES = Object.entries({
  'a zero': /(?<![\d.])0(?![\d.])|\.0\b/,
  'a missing value': /NaN|Infinity|undefined|\bnull\b/,
  'a long decimal': /\d\.\d\d/,
  'a decimal that no spoon or knife can measure': /\d\.\d(?!\d| (g|ml|cm)\b)/,
  'an unresolved reference': /[{}]/,
  'a doubled word': /\b([a-z]+) \1\b/i,
});

/** Swaps add up in a step that names several lines, so each recipe is also tried with all of them. */
const fullySwapped = recipes.map((recipe) => {
  const choices = recipe.ingredients.map(({ ingredientId, swapIds }) => ({
    recipeId: recipe.id,
    ingredientId,
    replacementId: swapIds.at(-1),
  }));
  return {
    id: `${recipe.id} with every line swapped`,
    dishFor: (servings) => resolveRecipe(cookbook, recipe, servings, choices),
  };
});

const pages = [...versions, ...fullySwapped].flatMap(({ id, dishFor }) =>
  SERVINGS.map(dishFor).flatMap((dish) =>
    UNIT_SYSTEMS.map((units) => ({
      id: `${id}, for ${dish.servings}, ${units}`,
      list: dish.lines.map(({ amount, ingredient }) => portionText(amount, ingredient, units)),
      method: methodOf(dish, units),
    })),
  ),
);

describe('every recipe, for one to eight, in both unit systems and under each swap', () => {
  test('shows only clean amounts and finished text', () => {
    expectNoFaults(pages, ({ list, method }) =>
      [...list, ...method.flatMap(({ text, timer }) => [text, timer?.name ?? ''])].map((text) =>
        BLEMISHES.map(([blemish, pattern]) => pattern.test(text) && `${blemish} in "${text}"`),
      ),
    );
  });

  test(`keeps each step within ${LONGEST_STEP} characters`, () => {
    expectNoFaults(pages, ({ method }) =>
      method.map(
        ({ order, text }) =>
          text.length > LONGEST_STEP && `step ${order} has ${text.length} characters`,
      ),
    );
  });
});
