import { screen } from '@testing-library/react-native';

import { check, choice, HOUR, MINUTE } from '../support/fixtures';
import { buyer, confirm, control, heading, launch, PREFERENCES, tap, wait } from '../support/phone';
import { storedIn } from '../support/stored';

const startingOn = (startDate, values = {}) => ({
  disk: buyer({ preferences: { ...PREFERENCES, startDate }, ...values }),
});
const dayHeading = (number) => heading(new RegExp(`^Day ${number} ·`));

test('Today turns at midnight, without switching the recipe in use', async () => {
  jest.setSystemTime(new Date(2027, 0, 7, 23, 59));
  await launch('/today', startingOn('2027-01-07'));
  await tap(/Red lentil dal/);
  await wait(MINUTE);
  expect(heading('Red lentil dal with spinach')).toBeOnTheScreen();
  await tap('Go back');
  expect(dayHeading(2)).toBeOnTheScreen();
});

test('a list in use stays on its day through midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 7, 23, 59));
  await launch('/shopping', startingOn('2027-01-07'));
  await tap(/^Blueberries/, 'checkbox');
  await wait(MINUTE);
  expect(control(/^Blueberries/, 'checkbox')).toBeChecked();
});

test('Today catches up on return to the app', async () => {
  const phone = await launch('/today', startingOn('2027-01-11'));
  expect(dayHeading(1)).toBeOnTheScreen();
  expect(screen.getByText('Starts Monday.')).toBeOnTheScreen();
  await phone.leaveApp();
  await phone.returnToApp(6 * 24 * HOUR);
  expect(dayHeading(3)).toBeOnTheScreen();
});

test('continuing from a day left behind moves the start date, and keeps the checks', async () => {
  jest.setSystemTime(new Date(2027, 0, 17, 9));
  const progress = [1, 2, 3, 4].map((day) => ({ day, state: 'completed', mealsCooked: [] }));
  const checks = [check('mushrooms', { day: 5 })];
  const phone = await launch('/today', startingOn('2027-01-11', { progress, checks }));
  await tap('Continue from Day 5');
  expect(dayHeading(5)).toBeOnTheScreen();
  expect(screen.getByText(/^1 of \d+ checked/)).toBeOnTheScreen();
  expect(storedIn(phone.storage, 'preferences').startDate).toBe('2027-01-13');
});

test('Reset progress warns that allergens come back, then offers to start today', async () => {
  const swaps = [choice('blueberry-oat-pancakes', 'milk', 'soy-milk')];
  const phone = await launch('/settings', startingOn('2027-01-01', { swaps }));
  await tap('Reset progress');
  expect(screen.getByText(/original ingredients come back.*allergens/)).toBeOnTheScreen();
  expect(storedIn(phone.storage, 'swaps')).toEqual(swaps);

  await confirm('Reset progress?', 'Reset progress');
  await tap('Start again today');
  expect(storedIn(phone.storage, 'swaps')).toBeUndefined();
  expect(control('Start date, Thu, Jan 7')).toBeOnTheScreen();
});
