import { inBaseUnit } from '../../src/domain/amounts';
import { dayOf } from '../../src/domain/content';
import { rangeText, tripOf, TRIPS } from '../../src/domain/shopping/ranges';
import { cookbook, expectNoFaults, originals, versions } from './cookbook';

const HERBS_AND_LEAVES = /^fresh (?!ginger)|spinach|kale|arugula|lettuce|chard|watercress|bok choy/;

test('the first day of each trip says to shop', () => {
  expectNoFaults(
    TRIPS.map(({ first }) => dayOf(cookbook, first)),
    ({ shoppingNote }) => !/\bshop\b/i.test(shoppingNote) && 'does not say to shop',
  );
});

test('for two people, cans are used whole', () => {
  expectNoFaults(versions, ({ dish }) =>
    dish.lines
      .filter(({ ingredient }) => ingredient.pack?.name === 'can')
      .map(({ amount, ingredient }) => {
        const cans = inBaseUnit(amount).qty / ingredient.pack.qty;
        return !Number.isInteger(cans) && `uses ${cans.toFixed(2)} cans of ${ingredient.id}`;
      }),
  );
});

test('every fresh herb and bag of leaves is in at least two meals of its trip', () => {
  expectNoFaults(originals, ({ recipe, foods }) => {
    const others = originals.filter(
      (meal) => meal.recipe !== recipe && tripOf(meal.recipe.day) === tripOf(recipe.day),
    );
    return foods
      .filter(
        (food) =>
          HERBS_AND_LEAVES.test(food.name) && !others.some((meal) => meal.foods.includes(food)),
      )
      .map(({ id }) => `no other meal of ${rangeText(tripOf(recipe.day))} uses ${id}`);
  });
});

test('every perishable is eaten while it keeps', () => {
  expectNoFaults(versions, ({ recipe, foods }) => {
    // The shopping may be done the day before a trip's first breakfast.
    const age = recipe.day - tripOf(recipe.day).first + 1;
    return foods
      .filter(({ keepsDays }) => keepsDays < age)
      .map(({ id, keepsDays }) => `${id} keeps ${keepsDays} days but is ${age} days old`);
  });
});
