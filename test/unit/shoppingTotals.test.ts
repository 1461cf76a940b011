import * as fc from 'fast-check';

import { amountText } from '../../src/domain/amountText';
import { resolveRecipe } from '../../src/domain/resolveRecipe';
import { checksOf, isChecked, tapsBack, withRow } from '../../src/domain/shopping/checks';
import { byAisle } from '../../src/domain/shopping/needs';
import { cookbook, recipes, swapped } from '../content/cookbook';
import { SEEDED } from '../support/fixtures';
import { listOf, rowOf, tick } from '../support/shopper';

const day = fc.integer({ min: 1, max: 14 });
const anyList = fc
  .tuple(
    day,
    day,
    fc.integer({ min: 1, max: 8 }),
    fc.subarray(swapped.flatMap(({ choices }) => choices)),
  )
  .map(([a, b, servings, swaps]) => ({
    first: Math.min(a, b),
    last: Math.max(a, b),
    servings,
    swaps,
  }));
const needsOn = (list) => Object.values(listOf(cookbook, list));

/** The checks left by tapping every row, or every second or third, of some earlier lists. */
const anyChecks = fc
  .array(fc.tuple(anyList, fc.integer({ min: 1, max: 3 })), { minLength: 1, maxLength: 2 })
  .map((visits) =>
    visits
      .flatMap(([list, stride]) => needsOn(list).filter((_, index) => index % stride === 0))
      .reduce((checks, need) => tick(need, checks), []),
  );

const FRACTIONS = { '': 0, '¼': 0.25, '½': 0.5, '¾': 0.75 };
const SIZES = { tbsp: 3, kg: 1000, L: 1000, oz: 28.35, lb: 453.6, 'fl oz': 29.574 };

/** Reads an amount off the screen, in grams, milliliters, pieces or teaspoons. */
function read(text, { pack }) {
  return text.split(' + ').reduce((sum, part) => {
    const [, number, fraction, unit] = /^([\d.]*)([¼½¾]?)\s?(.*)$/.exec(part);
    const size = [pack?.name, pack?.plural].includes(unit) ? pack.qty : (SIZES[unit] ?? 1);
    return sum + (Number(number) + FRACTIONS[fraction]) * size;
  }, 0);
}

function shownInRecipes({ first, last, servings, swaps }) {
  const totals = {};
  for (const recipe of recipes.filter((each) => first <= each.day && each.day <= last)) {
    for (const { ingredient, amount } of resolveRecipe(cookbook, recipe, servings, swaps).lines) {
      const qty = read(amountText(amount, ingredient, 'metric'), ingredient);
      totals[ingredient.id] = Number(((totals[ingredient.id] ?? 0) + qty).toFixed(2));
    }
  }
  delete totals.water;
  return totals;
}

test('the list has one row for each food, needing the sum of what the recipes show', () => {
  fc.assert(
    fc.property(anyList, (list) => {
      const rows = byAisle(needsOn(list)).flatMap(({ needs }) => needs);
      expect(rows.map(({ ingredient, total }) => [ingredient.id, total]).sort()).toEqual(
        Object.entries(shownInRecipes(list)).sort(),
      );
    }),
    SEEDED,
  );
});

// A US pack is labeled to the nearest gram or two: a pound is sold as 454 g.
test.each([
  ['metric', 1e-6],
  ['us', 1.5],
])('what a row says to buy in %s units is enough', (units, labelRounding) => {
  const isShort = (need) =>
    read(rowOf(need, [], units).amount, need.ingredient) + labelRounding < need.total;
  fc.assert(
    fc.property(anyList, (list) => {
      expect(
        needsOn(list)
          .filter(isShort)
          .map((need) => rowOf(need, [], units)),
      ).toEqual([]);
    }),
    SEEDED,
  );
});

test('a checked row is never short, whatever was ticked before the list changed', () => {
  fc.assert(
    fc.property(anyChecks, anyList, (checks, list) => {
      const needed = shownInRecipes(list);
      const bought = (id) =>
        checks
          .filter(
            (each) => each.ingredientId === id && list.first <= each.day && each.day <= list.last,
          )
          .reduce((sum, { qty }) => sum + qty, 0);
      const short = needsOn(list)
        .filter((need) => isChecked(need, checks))
        .map(({ ingredient }) => ingredient.id)
        .filter((id) => bought(id) + 1e-6 < needed[id]);
      expect(short).toEqual([]);
    }),
    SEEDED,
  );
});

test('any tap flips its row, and a second tap or else Undo takes it back exactly', () => {
  const sorted = (checks) => checks.map((check) => JSON.stringify(check)).sort();
  fc.assert(
    fc.property(anyChecks, anyList, fc.nat(), (checks, list, index) => {
      const needs = needsOn(list);
      const need = needs[index % needs.length];
      const tapped = tick(need, checks);
      const back = tapsBack(need, checks)
        ? tick(need, tapped)
        : withRow(tapped, need, checksOf(need, checks));
      expect(isChecked(need, tapped)).toBe(!isChecked(need, checks));
      expect(sorted(back)).toEqual(sorted(checks));
    }),
    SEEDED,
  );
});
