import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../stand-ins/notifications';
import { HOUR, MINUTE, SECOND } from '../support/fixtures';
import { control, heading, launch, tap, wait } from '../support/phone';

const DAL = '/recipe/red-lentil-dal';
/** Its timer, Garlic, runs for one minute. */
const GARLIC_STEP = `${DAL}/cook?step=6`;

const alertTimes = ({ notifications }) => [...notifications.scheduled.values()].map(({ at }) => at);

describe('timers', () => {
  test('a timer chimes and vibrates when it ends', async () => {
    const { chime, haptics } = await launch(GARLIC_STEP);
    await tap('Start timer');
    await wait(59 * SECOND);
    expect(control('0:01', 'timer')).toBeOnTheScreen();
    expect(chime.play).not.toHaveBeenCalled();

    await wait(2 * SECOND);
    expect(chime.play).toHaveBeenCalledTimes(1);
    expect(haptics.alarm).toHaveBeenCalledTimes(1);
  });

  test('a finished timer chimes four times in total', async () => {
    const { chime } = await launch(GARLIC_STEP);
    await tap('Start timer');
    await wait(3 * MINUTE);
    expect(chime.play).toHaveBeenCalledTimes(4);
  });

  test('dismissing a finished timer stops the chime from repeating', async () => {
    const { chime } = await launch(GARLIC_STEP);
    await tap('Start timer');
    await wait(61 * SECOND);
    await tap('Dismiss timer');
    await wait(MINUTE);
    expect(chime.play).toHaveBeenCalledTimes(1);
  });

  test('a finished timer stays visible on other steps until it is dismissed', async () => {
    await launch(GARLIC_STEP);
    await tap('Start timer');
    await tap('Next');
    await wait(121 * SECOND);
    expect(screen.getByText('Finished 1 min ago')).toBeOnTheScreen();

    await tap('Dismiss Garlic timer');
    expect(screen.queryByText(/Finished/)).toBeNull();
  });

  test('the exact-alarm note is hidden after its setting has been opened', async () => {
    const notifications = createFakeNotifications();
    notifications.openAlarmSettings = jest.fn(async () => undefined);
    await launch(GARLIC_STEP, { notifications });
    await tap('Start timer');
    await tap('Check alarm settings');
    expect(notifications.openAlarmSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/Alerts can be late/)).toBeNull();
  });

  test('one that ended in the background does not ring again on return', async () => {
    const phone = await launch(GARLIC_STEP);
    await tap('Start timer');
    await phone.leaveApp();
    await phone.returnToApp(4 * MINUTE);
    await wait(SECOND);
    expect(screen.getByText('Finished 3 min ago')).toBeOnTheScreen();
    expect(phone.chime.play).not.toHaveBeenCalled();
  });

  test('each has one notification, which follows a pause, an extension and a cancel', async () => {
    const phone = await launch(GARLIC_STEP);
    const started = Date.now();
    await tap('Start timer');
    expect(alertTimes(phone)).toEqual([started + MINUTE]);

    await tap(/1 min/);
    expect(alertTimes(phone)).toEqual([started + 2 * MINUTE]);

    await tap('Pause timer');
    expect(alertTimes(phone)).toEqual([]);

    await wait(3 * MINUTE);
    await tap('Resume timer');
    expect(alertTimes(phone)).toEqual([started + 5 * MINUTE]);

    await tap('Cancel timer');
    expect(alertTimes(phone)).toEqual([]);
    expect(phone.chime.play).not.toHaveBeenCalled();
  });

  test('permission is asked at the first timer, and no sooner', async () => {
    const { notifications } = await launch(GARLIC_STEP);
    expect(await notifications.permission()).toBe('askable');
    await tap('Start timer');
    expect(await notifications.permission()).toBe('granted');
  });

  test('without permission one still rings, and says to keep the app open', async () => {
    const notifications = createFakeNotifications({ answer: 'denied' });
    const phone = await launch(GARLIC_STEP, { notifications });
    await tap('Start timer');
    expect(screen.getByText(/keep Sorrel open/)).toBeOnTheScreen();
    expect(alertTimes(phone)).toEqual([]);
    await wait(61 * SECOND);
    expect(phone.chime.play).toHaveBeenCalledTimes(1);
  });

  test('several keep true time through a force-quit', async () => {
    const phone = await launch(`${DAL}/cook?step=3`);
    await tap('Start timer');
    await wait(5 * MINUTE);
    await tap('Next');
    await tap('Start timer');

    phone.forceQuit();
    await wait(7 * MINUTE);
    await phone.launch();
    expect(control('8:00', 'timer')).toBeOnTheScreen();
    expect(control('3:00', 'timer')).toBeOnTheScreen();
    expect(alertTimes(phone)).toHaveLength(2);

    await wait(4 * MINUTE);
    expect(screen.getByText('Finished 1 min ago')).toBeOnTheScreen();
    expect(phone.chime.play).toHaveBeenCalledTimes(4);

    await tap(/^Dal/);
    expect(heading('Step 3 of 7')).toBeOnTheScreen();
  });
});

describe('a dish under way', () => {
  test('ends, with its alerts, when the meal is marked cooked', async () => {
    const phone = await launch(GARLIC_STEP);
    await tap('Start timer');
    await tap('Next');
    await wait(SECOND);
    await tap('Mark meal cooked');
    expect(control('Dinner cooked', 'checkbox')).toBeChecked();
    expect(screen.queryByText(/Resume/)).toBeNull();
    expect(alertTimes(phone)).toEqual([]);
  });

  test('reports the timers that marking it cooked has stopped', async () => {
    await launch(GARLIC_STEP);
    await tap('Start timer');
    await tap('Next');
    await wait(SECOND);
    await tap('Mark meal cooked');
    expect(screen.getByText('Day 1 dinner marked cooked, and 1 timer stopped')).toBeOnTheScreen();
  });

  test('is not marked cooked by a double tap on Next', async () => {
    await launch(GARLIC_STEP);
    await tap('Next');
    await wait(200);
    await tap('Mark meal cooked');
    expect(heading('Step 7 of 7')).toBeOnTheScreen();
  });

  test('is shown again after a second dish, opened from its timer, is marked cooked', async () => {
    const phone = await launch(GARLIC_STEP);
    await tap('Start timer');
    await phone.restart('/recipe/blueberry-oat-pancakes/cook');

    await tap(/^Garlic/);
    await tap('Next');
    await wait(SECOND);
    await tap('Mark meal cooked');
    expect(heading(/pancakes/)).toBeOnTheScreen();
    expect(heading(/^Step 1 of/)).toBeOnTheScreen();
  });

  test('resets to step 1 after 12 idle hours with Cook Mode open', async () => {
    const phone = await launch(`${DAL}/cook?step=3`);
    await phone.leaveApp();
    await phone.returnToApp(12 * HOUR);
    expect(heading('Step 1 of 7')).toBeOnTheScreen();
  });

  test('ends after 12 idle hours in the background', async () => {
    const phone = await launch(`${DAL}/cook?step=3`);
    await tap('Leave Cook Mode');
    await phone.leaveApp();
    await phone.returnToApp(12 * HOUR - MINUTE);
    expect(screen.getByText('Resume at step 3')).toBeOnTheScreen();

    await phone.leaveApp();
    await phone.returnToApp(MINUTE);
    expect(screen.queryByText(/Resume/)).toBeNull();
  });

  test('ends after 12 idle hours with the app closed', async () => {
    const phone = await launch(`${DAL}/cook?step=3`);
    await phone.restart(`${DAL}/cook`);
    expect(heading('Step 3 of 7')).toBeOnTheScreen();

    phone.forceQuit();
    await wait(12 * HOUR);
    await phone.launch(`${DAL}/cook`);
    expect(heading('Step 1 of 7')).toBeOnTheScreen();
  });

  test('keeps its screen, step, servings and timer when the root is remounted', async () => {
    const phone = await launch(DAL);
    await tap('Increase servings');
    expect(screen.getByText(/shopping list is still for 2 people/)).toBeOnTheScreen();
    await tap('Cook');
    await tap('Next');
    await tap('Start timer');

    await phone.remount();
    expect(heading('Step 2 of 7')).toBeOnTheScreen();
    expect(screen.getByText('3 servings')).toBeOnTheScreen();
    await wait(121 * SECOND);
    expect(phone.chime.play).toHaveBeenCalledTimes(1);

    await tap('Leave Cook Mode');
    expect(control('Resume')).toBeOnTheScreen();
  });
});

test('the screen is held awake on Recipe Detail and in Cook Mode only', async () => {
  const phone = await launch();
  expect(phone.wakeLocks).toBe(0);
  await tap(/Red lentil dal/);
  expect(phone.wakeLocks).toBe(1);
  await tap(/red lentils/);
  expect(phone.wakeLocks).toBe(0);
  await tap('Go back');
  await tap('Cook');
  expect(phone.wakeLocks).toBe(1);
  await phone.leaveApp();
  expect(phone.wakeLocks).toBe(0);
  await phone.returnToApp();
  expect(phone.wakeLocks).toBe(1);
  await tap('Leave Cook Mode');
  await tap('Go back');
  expect(phone.wakeLocks).toBe(0);
});
