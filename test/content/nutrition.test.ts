import { dayOf } from '../../src/domain/content';
import { dailyMean, dayTotal } from '../../tools/planFigures';
import { cookbook, expectNoFaults, swapped } from './cookbook';

const EVERY_DAY = [
  { label: 'kcal', nutrient: 'energyKcal100g', least: 1700, most: 2200 },
  { label: 'g of protein', nutrient: 'protein100g', least: 70 },
  { label: 'g of fiber', nutrient: 'fiber100g', least: 30, most: 60 },
  { label: 'mg of sodium', nutrient: 'sodiumMg100g', most: 2300 },
  { label: 'g of saturated fat', nutrient: 'saturatedFat100g', most: 22 },
];

function misses(day, choices, leeway) {
  return EVERY_DAY.map(({ label, nutrient, least = 0, most = Infinity }) => {
    const total = dayTotal(cookbook, day, nutrient, choices);
    return [
      total < least * (1 - leeway) && `${total.toFixed(1)} ${label} is under ${least}`,
      total > most * (1 + leeway) && `${total.toFixed(1)} ${label} is over ${most}`,
    ];
  });
}

test('every day is within the limits for one person', () => {
  expectNoFaults(cookbook.days, (day) => misses(day, [], 0));
});

test('no one swap takes its day more than a tenth outside them', () => {
  expectNoFaults(swapped, ({ recipe, choices }) =>
    misses(dayOf(cookbook, recipe.day), choices, 0.1),
  );
});

test.each([
  [77, 'g of protein', 'protein100g'],
  [18, 'mg of iron', 'ironMg100g'],
  [1000, 'mg of calcium', 'calciumMg100g'],
])('the average day has at least %d %s', (least, _, nutrient) => {
  expect(dailyMean(cookbook, nutrient)).toBeGreaterThanOrEqual(least);
});
