import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../stand-ins/notifications';
import { reminder } from '../support/fixtures';
import { buyer, control, createPhone, launch, tap } from '../support/phone';
import { storedIn } from '../support/stored';

const DINNER = reminder('Dinner', { weekdays: [1, 4] });
const MARKET = reminder('Market', { weekdays: [6], time: '09:30', target: 'shopping' });

function phoneWith(...reminders) {
  const phone = createPhone({ disk: buyer({ reminders }) });
  phone.notifications.setPermission('granted');
  return phone;
}

const describeAlert = ({ title, weekday, hour, minute }) =>
  weekday === undefined ? title : `${title} on ${weekday} at ${hour}h${minute}`;
const scheduled = ({ notifications }) =>
  [...notifications.scheduled.values()].map(describeAlert).sort();

describe('exactly one reminder’s notifications are cancelled', () => {
  const UNTOUCHED = ['Dal timer finished', 'Market on 6 at 9h30'];
  let phone, before;
  const cancelled = () => phone.notifications.cancelled.map((id) => describeAlert(before.get(id)));

  beforeEach(async () => {
    phone = await phoneWith(DINNER, MARKET).launch('/recipe/red-lentil-dal/cook?step=3');
    await tap('Start timer');
    await phone.restart('/reminders');
    before = new Map(phone.notifications.scheduled);
  });

  test.each([
    [
      'edited',
      [
        [/^Edit Dinner/],
        ...['Monday', 'Thursday', 'Friday'].map((day) => [day, 'checkbox']),
        ['Save'],
      ],
      ['Dinner on 5 at 18h0'],
    ],
    ['switched off', [[/^Dinner/, 'switch']], []],
    ['deleted', [[/^Edit Dinner/], ['Delete reminder']], []],
  ])('when it is %s', async (_, taps, replacements) => {
    for (const [name, role] of taps) await tap(name, role);
    expect(cancelled()).toEqual(['Dinner on 1 at 18h0', 'Dinner on 4 at 18h0']);
    expect(scheduled(phone)).toEqual([...replacements, ...UNTOUCHED].sort());
  });
});

test('a new reminder stores the ids of its notifications, whose text names no day', async () => {
  const phone = await launch('/reminders', { disk: buyer() });
  await tap('A dinner reminder');
  await tap('Save');
  const alerts = [...phone.notifications.scheduled.values()];
  expect(alerts.map(({ weekday }) => weekday)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(storedIn(phone.storage, 'reminders')).toMatchObject([
    { enabled: true, osNotificationIds: alerts.map(({ id }) => id) },
  ]);
  expect(alerts.map(({ title, body }) => title + body).join()).not.toMatch(/Day \d|lentil/);
});

test('a ninth reminder is refused with the reason, until another is switched off', async () => {
  const phone = await phoneWith(...[...'ABCDEFGH'].map((id) => reminder(id))).launch('/reminders');
  await tap('Add reminder');
  await tap('Save');
  expect(screen.getByText(/Only 8 reminders can be on/)).toBeOnTheScreen();

  await tap('Save it switched off');
  await tap(/^Meal/, 'switch');
  expect(screen.getByText(/Only 8 reminders can be on/)).toBeOnTheScreen();
  expect(control(/^Meal/, 'switch')).not.toBeChecked();
  expect(scheduled(phone)).toHaveLength(8);

  await tap('A, 18:00', 'switch');
  await tap(/^Meal/, 'switch');
  expect(control(/^Meal/, 'switch')).toBeChecked();
});

test('at launch, what the phone has scheduled is brought into line with what is stored', async () => {
  const phone = await phoneWith(DINNER, MARKET).launch();
  const system = phone.notifications.scheduled;
  const [lost, moved] = system.values();
  phone.forceQuit();
  system.delete(lost.id);
  system.set(moved.id, { ...moved, hour: 3 });
  system.set(`${lost.id}-stray`, { ...lost, title: 'Deleted' });

  await phone.launch();
  expect(scheduled(phone)).toEqual([
    'Dinner on 1 at 18h0',
    'Dinner on 4 at 18h0',
    'Market on 6 at 9h30',
  ]);
});

test('a reminder is rescheduled at the same local time on each foreground', async () => {
  const phone = await phoneWith(MARKET).launch();
  const scheduleWeekly = jest.spyOn(phone.notifications, 'scheduleWeekly');
  await phone.leaveApp();
  await phone.returnToApp();
  expect(scheduleWeekly.mock.calls).toMatchObject([[{ weekday: 6, hour: 9, minute: 30 }]]);
});

describe('permission is checked again on return', () => {
  const banner = () => screen.queryByText('Notifications are off for Sorrel.');

  test('so a reminder saved off can be switched on once it is allowed', async () => {
    const notifications = createFakeNotifications({ answer: 'denied' });
    const phone = await launch('/reminders', { disk: buyer(), notifications });
    await tap('A shopping reminder');
    await tap('Save');
    expect(control(/^Go shopping/, 'switch')).not.toBeChecked();
    expect(scheduled(phone)).toEqual([]);
    await tap('Open settings');
    expect(notifications.openSettingsCalls).toBe(1);

    await phone.leaveApp();
    notifications.setPermission('granted');
    await phone.returnToApp();
    expect(banner()).toBeNull();
    await tap(/^Go shopping/, 'switch');
    expect(scheduled(phone)).toHaveLength(2);
  });

  test('and a refusal keeps the banner when the system reports `askable`', async () => {
    const notifications = createFakeNotifications({ answer: 'denied' });
    notifications.setPermission('askable');
    const phone = await launch('/reminders', { disk: buyer(), notifications });
    await tap('A shopping reminder');
    await tap('Save');

    await phone.leaveApp();
    notifications.setPermission('askable');
    await phone.returnToApp();
    expect(banner()).toBeOnTheScreen();
  });

  test('so the banner appears once it has been taken away', async () => {
    const phone = await phoneWith(DINNER).launch('/reminders');
    expect(banner()).toBeNull();
    await phone.leaveApp();
    phone.notifications.setPermission('denied');
    await phone.returnToApp();
    expect(banner()).toBeOnTheScreen();
  });
});
