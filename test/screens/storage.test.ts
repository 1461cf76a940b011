import { screen } from '@testing-library/react-native';

import version1 from '../fixtures/stored-v1.json';
import { check, choice, MINUTE, reminder } from '../support/fixtures';
import {
  buyer,
  control,
  createPhone,
  heading,
  launch,
  PREFERENCES,
  rowLabels,
  tap,
} from '../support/phone';
import { breakStorage, diskFrom, envelope, keyOf } from '../support/stored';

const MILK = check('milk', { unit: 'ml' });
const SPINACH = check('spinach');

const checkedFoods = () => rowLabels({ checked: true }).map((label) => label.split(',')[0]);
const message = () => screen.queryByText(/Sorrel (could not|found)|newer version/);
/** Only a buyer's list offers this without a lock. */
const tripShortcut = () => control('Days 1–3', 'radio');

describe('the app opens with its good records and the purchase', () => {
  test.each([
    ['truncated', envelope([MILK, SPINACH]).slice(0, -9), ['Milk'], /damage in .* shopping checks/],
    ['of the wrong type', envelope('milk'), [], /damage in .* shopping checks/],
    ['partly bad', envelope([MILK, { day: 'one' }]), ['Milk'], /damage in .* shopping checks/],
    ['from a newer version', envelope([MILK], 2), ['Milk'], /newer version .* shopping checks/],
  ])('and says so, when a value is %s', async (_, checks, kept, words) => {
    await launch('/shopping', { disk: buyer({ checks }) });
    expect(message()).toHaveTextContent(words);
    expect(checkedFoods()).toEqual(kept);
    expect(tripShortcut()).toBeOnTheScreen();
    await tap('Dismiss');
    expect(message()).toBeNull();
  });

  test('and ignores ids that the content no longer has', async () => {
    const timers = [{ state: 'running', step: 1, name: 'Gone', endsAt: Date.now() + MINUTE }];
    const disk = buyer({
      progress: [{ day: 1, state: 'in_progress', mealsCooked: ['retired'] }],
      checks: [check('retired'), MILK],
      swaps: [choice('retired', 'a', 'b'), choice('blueberry-oat-pancakes', 'milk', 'retired')],
      saved: ['retired', 'minestrone'].map((recipeId) => ({ recipeId, savedAt: new Date() })),
      cooking: [
        { recipeId: 'retired', step: 2, servings: 2, gathered: [], timers, touchedAt: Date.now() },
      ],
    });
    const { notifications } = await launch('/today', { disk });
    expect(message()).toBeNull();
    expect(screen.queryByText(/Resume|Gone/)).toBeNull();
    expect(notifications.scheduled.size).toBe(0);
    expect(screen.getByText(/^1 of \d+ checked/)).toBeOnTheScreen();
    expect(control('Mark day complete')).toBeDisabled();

    await tap('Library');
    await tap('Saved', 'checkbox');
    expect(screen.getByText('1 recipe')).toBeOnTheScreen();
  });
});

describe('Try again', () => {
  test('after a failed read brings back the stored checks, beside those made since', async () => {
    const phone = createPhone({ disk: buyer({ checks: [MILK] }) });
    const mend = breakStorage(phone.storage, 'read', /checks/);
    await phone.launch('/shopping');
    expect(message()).toHaveTextContent(/could not read your shopping checks/);
    expect(tripShortcut()).toBeOnTheScreen();
    await tap(/^Blueberries/, 'checkbox');
    await tap('Try again');
    expect(screen.getByText('That did not work yet.')).toBeOnTheScreen();

    mend();
    await tap('Try again');
    expect(message()).toBeNull();
    expect(checkedFoods()).toEqual(['Blueberries', 'Milk']);
  });

  test('after nothing could be read opens the app as it was left', async () => {
    const disk = buyer({ preferences: { ...PREFERENCES, startDate: '2027-01-03' } });
    const phone = createPhone({ disk });
    const mend = breakStorage(phone.storage, 'read');
    await phone.launch();
    expect(message()).toHaveTextContent(/could not read your data/);

    mend();
    await tap('Try again');
    expect(control(/Huevos rancheros/)).toBeOnTheScreen();
    expect(phone.storage.disk).toEqual(disk);
  });

  test('after a failed write saves the change, which stayed on screen', async () => {
    const phone = await launch();
    const mend = breakStorage(phone.storage, 'write');
    await tap('Lunch cooked', 'checkbox');
    expect(message()).toHaveTextContent(/could not save your progress/);
    expect(control('Lunch cooked', 'checkbox')).toBeChecked();

    mend();
    await tap('Try again');
    expect(message()).toBeNull();
    await phone.restart();
    expect(control('Lunch cooked', 'checkbox')).toBeChecked();
  });
});

test.each(['reminders', 'entitlement'])(
  'reminders still ring when the %s key cannot be read',
  async (name) => {
    const phone = createPhone({ disk: buyer({ reminders: [reminder('Dinner')] }) });
    phone.notifications.setPermission('granted');
    await phone.launch();
    phone.forceQuit();
    breakStorage(phone.storage, 'read', new RegExp(name));
    await phone.launch();
    expect([...phone.notifications.scheduled.values()]).toMatchObject([{ title: 'Dinner' }]);
  },
);

test('everything that version 1 stored is on screen', async () => {
  jest.setSystemTime(version1[keyOf('cooking')].data[0].timers[0].endsAt - 8 * MINUTE);
  const phone = await launch('/overview', { disk: diskFrom(version1) });
  expect(message()).toBeNull();
  expect(control(/^Day 1, .*Completed/)).toBeOnTheScreen();
  expect(control(/^Day 2, .*In progress/)).toBeOnTheScreen();
  expect(control('8:00', 'timer')).toBeOnTheScreen();
  expect(control('6:30', 'timer')).toBeOnTheScreen();

  await tap('Settings');
  expect(control('Start date, Wed, Jan 6')).toBeOnTheScreen();
  expect(control('Premium, Unlocked')).toBeOnTheScreen();
  expect(control('Dark', 'radio')).toBeChecked();
  await tap(/^Reminders/);
  expect(control('Start dinner, 17:30', 'switch')).toBeChecked();
  expect(control('Market, 10:00', 'switch')).not.toBeChecked();

  await phone.restart('/recipe/red-lentil-dal');
  expect(control('Unsave recipe')).toBeOnTheScreen();
  expect(phone.storage.disk).toEqual(diskFrom(version1));
  await tap('Resume');
  expect(heading('Step 4 of 7')).toBeOnTheScreen();
  expect(screen.getByText(/^1\S* cups? .*\(240 g\) quinoa$/)).toBeOnTheScreen();

  await phone.restart('/shopping');
  expect(tripShortcut()).toBeChecked();
  expect(checkedFoods()).toEqual([]);
  await tap('Show checked');
  await phone.restart('/day/1');
  await tap(/3 of \d+ checked/);
  expect(checkedFoods()).toEqual(['Blueberries', 'Cucumbers', 'Baking powder', 'Dish soap']);
  expect(control(/^Milk, .* more/, 'checkbox')).toBePartiallyChecked();
  expect(control('Café beans', 'checkbox')).not.toBeChecked();
});
