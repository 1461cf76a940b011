import * as fc from 'fast-check';

import { scaled } from '../../src/domain/amounts';
import { amountText, portionText } from '../../src/domain/amountText';
import { inUsMeasure } from '../../src/domain/usMeasures';
import { food, SEEDED } from '../support/fixtures';

const plain = food('flour');
const shown = (qty, unit, factor = 1, ingredient = plain, units = 'metric') =>
  amountText(scaled({ qty, unit }, factor), ingredient, units);

describe('scaling', () => {
  test.each([
    [200, 'g', 3 / 2, '300 g'],
    [100, 'g', 1 / 3, '33.3 g'],
    [100, 'g', 6 / 3, '200 g'],
    [0.25, 'tsp', 1 / 4, '¼ tsp'],
    [1, 'piece', 3 / 2, '1½'],
    [0.75, 'tsp', 1 / 2, '½ tsp'],
    [2.3, 'g', 1 / 2, '1.2 g'],
    [0.5, 'tbsp', 1 / 2, '¾ tsp'],
    [1.5, 'tsp', 4, '2 tbsp'],
    [3.5, 'tsp', 4, '4 tbsp + 2 tsp'],
  ])('%d %s times %d shows as %s', (qty, unit, factor, text) => {
    expect(shown(qty, unit, factor)).toBe(text);
  });

  test('nothing rounds to zero, to a long decimal, or by more than one step', () => {
    const unit = fc.constantFrom('g', 'ml', 'piece', 'tsp', 'tbsp');
    const people = fc.integer({ min: 1, max: 8 });
    const hundredths = fc.integer({ min: 1, max: 100_000 });
    fc.assert(
      fc.property(hundredths, unit, people, people, (size, unit, base, servings) => {
        const exact = ((size / 100) * servings) / base;
        const amount = scaled({ qty: size / 100, unit }, servings / base);
        expect(amount.qty).toBeGreaterThan(0);
        expect(Math.abs(amount.qty - exact)).toBeLessThan(['g', 'ml'].includes(unit) ? 0.1 : 0.25);
        expect(amountText(amount, plain, 'metric')).toMatch(
          /^(\d+(\.[1-9])?|\d*[¼½¾])( \w+)?( \+ \d?[¼½¾]? tsp)?$/,
        );
      }),
      SEEDED,
    );
  });
});

describe('plurals', () => {
  const onion = food('onion', { plural: 'onions' });
  test.each([
    [0.5, 'piece', onion, '½ onion'],
    [1, 'piece', onion, '1 onion'],
    [1.1, 'piece', onion, '1 onion'],
    [1.5, 'piece', onion, '1½ onions'],
    [500, 'g', food('tomato', { plural: 'tomatoes' }), '500 g tomatoes'],
    [2, 'piece', food('garlic-clove', { plural: 'garlic cloves' }), '2 garlic cloves'],
    [1, 'piece', food('bread', { countedIn: 'slice' }), '1 slice bread'],
    [4, 'piece', food('bread', { countedIn: 'slice' }), '4 slices bread'],
  ])('%d %s follows the rounded number (%#)', (qty, unit, ingredient, text) => {
    expect(portionText(scaled({ qty, unit }, 1), ingredient, 'metric')).toBe(text);
  });

  test('cups take the plural and flour does not', () => {
    const flour = food('flour', { gramsPerCup: 125 });
    expect(portionText({ qty: 250, unit: 'g' }, flour, 'us')).toBe('2 cups (250 g) flour');
  });
});

describe('US measures', () => {
  test.each([
    [300, 'g', food('oats', { gramsPerCup: 81 }), '3⅔ cups (300 g)'],
    [60, 'ml', plain, '¼ cup (60 ml)'],
    [15, 'ml', plain, '1 tbsp (15 ml)'],
    [454, 'g', plain, '1 lb (454 g)'],
    [200, 'g', plain, '7 oz (200 g)'],
    [270, 'ml', plain, '1 cup + 2 tbsp (270 ml)'],
    [2, 'tbsp', plain, '2 tbsp'],
    [16, 'tbsp', plain, '1 cup (16 tbsp)'],
  ])('%d %s (%#)', (qty, unit, ingredient, text) => {
    expect(shown(qty, unit, 1, ingredient, 'us')).toBe(text);
  });

  test('an ounce or more always has a measure within 10% of the true amount', () => {
    const grams = fc.integer({ min: 28, max: 5000 });
    const cupWeight = fc.option(fc.integer({ min: 15, max: 340 }), { nil: undefined, freq: 2 });
    fc.assert(
      fc.property(grams, cupWeight, (qty, gramsPerCup) => {
        const us = inUsMeasure({ qty, unit: 'g' }, food('any', { gramsPerCup }));
        const cup = gramsPerCup;
        const weight = { cup, tbsp: cup / 16, tsp: cup / 48, oz: 28.3495, lb: 453.592 }[us.unit];
        expect(Math.abs(us.qty * weight - qty) / qty).toBeLessThanOrEqual(0.1);
      }),
      SEEDED,
    );
  });
});
