import {
  cookingOf,
  freshCooking,
  stepReached,
  withCooking,
  withoutCooking,
  withoutIdle,
  withTimer,
} from '../../src/domain/cooking';
import { resumed, woundTimer } from '../../src/domain/timers';
import { HOUR } from '../support/fixtures';

const dal = { ...freshCooking('dal', 3), step: 4, gathered: ['onion'] };
const rice = { ...freshCooking('rice', 2), step: 2 };
const kitchen = withCooking(withCooking([], dal, 0), rice, HOUR);
const idsIn = (dishes) => dishes.map(({ recipeId }) => recipeId);

test('two dishes each keep their own step, servings and gathered ingredients', () => {
  const later = withCooking(kitchen, { ...rice, step: 3 }, HOUR);
  expect(cookingOf(later, 'dal')).toMatchObject({ step: 4, servings: 3, gathered: ['onion'] });
  expect(cookingOf(later, 'rice')).toMatchObject({ step: 3, servings: 2, gathered: [] });
  expect(later).toHaveLength(2);
});

test('ending one dish leaves the other', () => {
  expect(idsIn(withoutCooking(kitchen, 'dal'))).toEqual(['rice']);
});

test('a dish ends 12 hours after it was last touched', () => {
  expect(idsIn(withoutIdle(kitchen, 12 * HOUR - 1))).toEqual(['dal', 'rice']);
  expect(idsIn(withoutIdle(kitchen, 12 * HOUR))).toEqual(['rice']);
});

test('a dish is not idle while its timer runs, but is while it is paused', () => {
  const twoHours = woundTimer(1, 'Soak', 7200);
  const dishes = [withTimer(dal, 1, resumed(twoHours, 0)), withTimer(rice, 1, twoHours)];
  expect(idsIn(withoutIdle(dishes, 13 * HOUR))).toEqual(['dal']);
  expect(withoutIdle(dishes, 14 * HOUR)).toEqual([]);
});

test('a step has one timer, and cancelling it leaves the other steps’', () => {
  const timers = [woundTimer(1, 'Onion', 60), woundTimer(3, 'Dal', 60), woundTimer(1, 'Onion', 90)];
  const dish = timers.reduce((cooking, timer) => withTimer(cooking, timer.step, timer), dal);
  expect(dish.timers).toEqual([timers[2], timers[1]]);
  expect(withTimer(dish, 1, undefined).timers).toEqual([timers[1]]);
});

test('a step that an update has removed resumes on the last one', () => {
  expect(stepReached(dal, { steps: [{}, {}] })).toBe(2);
});
