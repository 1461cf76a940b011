import { act, screen } from '@testing-library/react-native';

import { reminder } from '../support/fixtures';
import { buyer, control, createPhone, heading, launch, rendered, tap } from '../support/phone';

const REMINDERS = [reminder('Dinner'), reminder('Market', { target: 'shopping' })];

const idOf = ({ notifications }, title) =>
  [...notifications.scheduled.values()].find((alert) => alert.title.startsWith(title)).id;

async function tapWhileRunning(phone, title) {
  await phone.leaveApp();
  act(() => phone.notifications.tap(idOf(phone, title)));
  await phone.returnToApp();
}

async function tapWhileClosed(phone, title) {
  phone.forceQuit();
  phone.notifications.tap(idOf(phone, title));
  await phone.launch();
}

function launchWithReminders(link) {
  const phone = createPhone({ disk: buyer({ reminders: REMINDERS }) });
  phone.notifications.setPermission('granted');
  return phone.launch(link);
}

/** One that the phone still shows from before a refund or a reinstall. */
const leaveBehind = ({ notifications }, link) =>
  notifications.scheduleAt({ id: 'old', title: 'Old', body: '', at: 0, link });

describe.each([
  ['while the app runs', tapWhileRunning],
  ['on a cold start', tapWhileClosed],
])('a notification tapped %s', (_, tapNotification) => {
  test.each([
    ['Today', 'Dinner'],
    ['Shopping', 'Market'],
  ])('opens %s', async (tab, title) => {
    await tapNotification(await launchWithReminders('/settings/about'), title);
    expect(control(tab)).toBeSelected();
    expect(screen.getAllByRole('button', { name: tab, includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  test('opens its timer’s step, with one way back to Today', async () => {
    const phone = await launch('/recipe/red-lentil-dal/cook?step=3');
    await tap('Start timer');
    await tap('Next');
    await tapNotification(phone, 'Dal');
    expect(heading('Step 3 of 7')).toBeOnTheScreen();
    await tap('Leave Cook Mode');
    expect(control('Today')).toBeSelected();
  });

  test('does not get past the notice', async () => {
    const phone = await launch(undefined, { disk: [] });
    await leaveBehind(phone, '/shopping');
    await tapNotification(phone, 'Old');
    expect(screen.queryByRole('button', { name: 'Today' })).toBeNull();
    await tap('I understand');
    expect(control('Today')).toBeSelected();
  });

  test('does not get past a lock', async () => {
    const phone = await launch();
    await leaveBehind(phone, '/recipe/minestrone/cook?step=2');
    await tapNotification(phone, 'Old');
    expect(heading('This recipe is locked')).toBeOnTheScreen();
    expect(rendered(/Step \d/)).toEqual([]);
  });
});
