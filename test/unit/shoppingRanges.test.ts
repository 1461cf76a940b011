import { rangeOf, rangeText, shownRange, tripOf } from '../../src/domain/shopping/ranges';

const buyer = () => true;
const freeUser = ({ last }) => last === 1;
const shown = (chosen, currentDay, isOpen = buyer) =>
  rangeText(shownRange(chosen, currentDay, isOpen));

test.each([
  [[1, 2, 3], 'Days 1–3'],
  [[4, 5, 6, 7], 'Days 4–7'],
  [[8, 9, 10], 'Days 8–10'],
  [[11, 12, 13, 14], 'Days 11–14'],
])('days %j are one trip', (days, trip) => {
  expect(days.map((day) => rangeText(tripOf(day)))).toEqual(days.map(() => trip));
});

test('the first and last day can be picked in either order', () => {
  expect(rangeText(rangeOf(9, 2))).toBe('Days 2–9');
});

test('the list starts on the current day, or on Day 1 while that is locked', () => {
  expect(shown(undefined, 5)).toBe('Day 5');
  expect(shown(undefined, 5, freeUser)).toBe('Day 1');
});

test('a chosen range holds until the current day moves past its end', () => {
  const chosen = { first: 4, last: 7, chosenOn: 3 };
  expect([3, 7, 8].map((day) => shown(chosen, day))).toEqual(['Days 4–7', 'Days 4–7', 'Day 8']);
});

test('a past day’s list can be opened, until the next day', () => {
  const chosen = { first: 2, last: 2, chosenOn: 6 };
  expect([6, 7].map((day) => shown(chosen, day))).toEqual(['Day 2', 'Day 7']);
});

test('a chosen range lapses when the reset starts over, or when it is locked', () => {
  expect(shown({ first: 11, last: 14, chosenOn: 11 }, 1)).toBe('Day 1');
  expect(shown({ first: 1, last: 3, chosenOn: 1 }, 1, freeUser)).toBe('Day 1');
});
