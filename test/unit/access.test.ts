import { isLocked, PREMIUM_TOOL } from '../../src/domain/access';
import { gateOf, rangeOf } from '../../src/domain/shopping/ranges';
import { cookbook, recipes } from '../content/cookbook';

const { days } = cookbook;
const ranges = days.flatMap((first) => days.map((last) => rangeOf(first.number, last.number)));
const isFree = (thing) => !isLocked(thing, { premium: false });

test('a free user has Day 1, its three recipes and its shopping, and no tool', () => {
  expect(days.filter(isFree).map(({ number }) => number)).toEqual([1]);
  expect(recipes.filter(isFree).map(({ id }) => id)).toEqual(Object.values(days[0].mealIds));
  expect(ranges.filter((range) => isFree(gateOf(days, range)))).toEqual([{ first: 1, last: 1 }]);
  expect(isFree(PREMIUM_TOOL)).toBe(false);
});

test('nothing is locked for a buyer', () => {
  const all = [...days, ...recipes, ...ranges.map((range) => gateOf(days, range)), PREMIUM_TOOL];
  expect(all.filter((thing) => isLocked(thing, { premium: true }))).toEqual([]);
});
