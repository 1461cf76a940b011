import { recipeCautions } from '../../src/domain/cautions';
import { ingredientOf, mealsOf } from '../../src/domain/content';
import { methodOf } from '../../src/domain/resolveRecipe';
import { cookbook, expectNoFaults, recipes, swapped } from './cookbook';
import { hasNuts, strayFoods } from './foodWords';

function linesWithNoWayAround(recipe, isAvoided) {
  const avoided = (id) => isAvoided(ingredientOf(cookbook, id));
  return recipe.ingredients
    .filter(({ ingredientId, swapIds }) => avoided(ingredientId) && swapIds.every(avoided))
    .map(({ ingredientId }) => ingredientId);
}

/** For each food that can be swapped in one of a day's meals, its lines in all of them. */
function swappableFoods(day) {
  const lines = mealsOf(cookbook, day).flatMap(({ ingredients }) => ingredients);
  return lines
    .filter(({ swapIds }) => swapIds.length > 0)
    .map(({ ingredientId: id }) => ({
      id,
      uses: lines.filter((line) => line.ingredientId === id),
    }));
}

test('at least two lines of each recipe can be swapped', () => {
  expectNoFaults(recipes, ({ ingredients }) => {
    const count = ingredients.filter(({ swapIds }) => swapIds.length > 0).length;
    return count < 2 && `has ${count} swappable lines`;
  });
});

test('every line with peanuts or tree nuts has a swap with neither', () => {
  expectNoFaults(recipes, (recipe) =>
    linesWithNoWayAround(recipe, hasNuts).map((id) => `${id} has no swap without nuts`),
  );
});

test.each(['milk', 'wheat'])('every line with %s has a swap without', (allergen) => {
  expectNoFaults(recipes, (recipe) =>
    linesWithNoWayAround(recipe, ({ allergens }) => allergens.includes(allergen)).map(
      (id) => `${id} has no swap without ${allergen}`,
    ),
  );
});

test('after a swap, no step, timer, note or caution names a food that has gone', () => {
  expectNoFaults(swapped, ({ dish, foods }) =>
    [
      ...methodOf(dish, 'metric').flatMap(({ order, text, timer }) => [
        [`step ${order}`, text],
        [`the timer of step ${order}`, timer?.name],
      ]),
      ...dish.lines.map(({ ingredient, note }) => [`the note on ${ingredient.id}`, note]),
      ...recipeCautions(dish).notes.map((note) => ['a caution', note]),
    ].map(([where, text = '']) => strayFoods(text, foods).map((food) => `${where} names ${food}`)),
  );
});

test('a swap on Day 1 takes its food off that day’s shopping list', () => {
  expectNoFaults(cookbook.days.slice(0, 1), (day) =>
    swappableFoods(day).map(
      ({ id, uses }) => uses.length > 1 && `${id} is in ${uses.length} meals`,
    ),
  );
});

test('meals of one day that share a swappable food share a replacement for it', () => {
  expectNoFaults(cookbook.days, (day) =>
    swappableFoods(day)
      .filter(
        ({ uses }) =>
          !uses[0].swapIds.some((id) => uses.every(({ swapIds }) => swapIds.includes(id))),
      )
      .map(({ id }) => `no one swap replaces ${id} in all of its meals`),
  );
});
