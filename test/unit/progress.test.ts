import * as fc from 'fast-check';

import { currentDay, dayLeftBehind } from '../../src/domain/currentDay';
import {
  completedCount,
  cookedCount,
  progressOn,
  withCompleted,
  withCooked,
  withoutCompleted,
} from '../../src/domain/progress';
import { cookbookOf, SEEDED } from '../support/fixtures';

const { days } = cookbookOf([], []);
const NOW = '2027-01-17T19:00:00.000Z';
const TODAY = '2027-01-17';

const marking =
  (cooked) =>
  (progress, number, meal = 'lunch') =>
    withCooked(progress, days[number - 1], `${meal}-${number}`, cooked);
const [cook, uncook] = [marking(true), marking(false)];
const complete = (progress, number) => withCompleted(progress, days[number - 1], NOW);
const undo = (progress, number) => withoutCompleted(progress, days[number - 1]);
const done = (...numbers) => numbers.reduce((all, day) => complete(cook(all, day), day), []);

describe('a day', () => {
  test('goes from available to in progress to completed, and Undo takes one step back', () => {
    expect(progressOn([], 1).state).toBe('available');
    expect(progressOn(cook([], 1), 1).state).toBe('in_progress');
    expect(progressOn(done(1), 1)).toMatchObject({ state: 'completed', completedAt: NOW });
    expect(undo(done(1), 1)).toEqual(cook([], 1));
  });

  test('cannot be completed with nothing cooked', () => {
    expect(complete([], 1)).toEqual([]);
  });

  test('counts a meal marked twice once', () => {
    expect(cookedCount(cook(cook([], 5), 5), days)).toBe(1);
  });

  test('keeps its last cooked meal until Undo complete', () => {
    expect(uncook(done(1), 1)).toEqual(done(1));
    expect(uncook(cook(done(1), 1, 'dinner'), 1, 'dinner')).toEqual(done(1));
    expect(progressOn(uncook(undo(done(1), 1), 1), 1).state).toBe('available');
  });

  test('ignores a cooked meal that the plan no longer has', () => {
    const stale = [{ day: 1, state: 'in_progress', mealsCooked: ['retired'] }];
    expect(cookedCount(stale, days)).toBe(0);
    expect(completedCount(complete(stale, 1), days)).toBe(0);
  });

  test('has a state that agrees with its meals after any taps, and no other day changes', () => {
    const tap = fc.tuple(
      fc.constantFrom(cook, uncook, complete, undo),
      fc.constantFrom(1, 2),
      fc.constantFrom('breakfast', 'lunch', 'dinner'),
    );
    fc.assert(
      fc.property(fc.array(tap, { minLength: 10 }), (taps) => {
        let progress = [];
        for (const [action, day, meal] of taps) {
          const other = progressOn(progress, 3 - day);
          progress = action(progress, day, meal);
          const { state, mealsCooked, completedAt } = progressOn(progress, day);
          expect(state === 'available').toBe(mealsCooked.length === 0);
          expect(state === 'completed').toBe(completedAt !== undefined);
          expect(new Set(mealsCooked).size).toBe(mealsCooked.length);
          expect(progressOn(progress, 3 - day)).toEqual(other);
        }
      }),
      SEEDED,
    );
  });
});

describe('the current day', () => {
  test('with no start date is the lowest that is not completed', () => {
    expect(currentDay(undefined, TODAY, [])).toBe(1);
    expect(currentDay(undefined, TODAY, cook(done(1, 2, 4), 3))).toBe(3);
  });

  test('is 14 once every day is completed', () => {
    const all = done(...days.map(({ number }) => number));
    expect(currentDay(undefined, TODAY, all)).toBe(14);
    expect(completedCount(all, days)).toBe(14);
  });

  test('with a start date follows the calendar, and offers the first day left behind', () => {
    const progress = done(1, 2, 3, 4);
    expect(currentDay('2027-01-11', TODAY, progress)).toBe(7);
    expect(dayLeftBehind(days, 7, progress).number).toBe(5);
    expect(dayLeftBehind(days, 5, progress)).toBeUndefined();
  });

  test('never offers to continue from a locked day', () => {
    expect(dayLeftBehind(days.slice(0, 1), 7, done(1))).toBeUndefined();
  });
});
