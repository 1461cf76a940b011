import * as library from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createLocalNotifications } from '../../src/services/notifications';

jest.mock('expo-notifications');
// Under Jest the library believes it is in Expo Go, and warns about push.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const NOW = Date.UTC(2027, 0, 11, 18);
const REMINDER = {
  id: 'market-0',
  title: 'Market run',
  body: 'Your list is ready.',
  link: '/shopping',
  weekday: 0,
  hour: 10,
  minute: 30,
};
const TIMER = {
  id: 'timer-rice',
  title: 'Rice',
  body: 'Time is up.',
  link: '/recipe/dal/cook?step=2',
  at: NOW + 1_200_000,
};

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };
const NEVER_ASKED = {
  ios: { status: 'undetermined', granted: false, canAskAgain: true },
  android: { status: 'denied', granted: false, canAskAgain: true },
};

let service, pending, channels, tapListeners, lastResponse;

function startOn(os, version = os === 'ios' ? '26.0' : 35) {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  pending = new Map();
  channels = new Map();
  tapListeners = new Set();
  lastResponse = null;

  library.setNotificationChannelAsync.mockImplementation(async (id, channel) =>
    channels.set(id, channel),
  );
  library.scheduleNotificationAsync.mockImplementation(async (request) => {
    pending.set(request.identifier, request);
    return request.identifier;
  });
  library.cancelScheduledNotificationAsync.mockImplementation(async (id) => pending.delete(id));
  library.getAllScheduledNotificationsAsync.mockImplementation(async () => [...pending.values()]);
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  });
  service = createLocalNotifications();
}

/** Both platforms keep a tap as the last response, and also send it as an event. */
function tap(id, date = NOW) {
  const response = { notification: { date, request: pending.get(id) } };
  lastResponse = response;
  tapListeners.forEach((listener) => listener(response));
}

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => startOn(os));

  test('creating the service calls nothing in the library', () => {
    const calls = Object.values(library)
      .filter(jest.isMockFunction)
      .flatMap(({ mock }) => mock.calls);
    expect(calls).toEqual([]);
  });

  describe('permission', () => {
    test.each([
      ['granted', GRANTED, true],
      ['denied', REFUSED, false],
    ])('once %s, is not asked for again', async (permission, reply, granted) => {
      library.getPermissionsAsync.mockResolvedValue(reply);
      expect(await service.permission()).toBe(permission);
      expect(await service.requestPermission()).toBe(granted);
      expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
    });

    test.each([
      [true, GRANTED],
      [false, REFUSED],
    ])('is asked for the first time, with the answer %s', async (granted, answer) => {
      library.getPermissionsAsync.mockResolvedValue(NEVER_ASKED[os]);
      library.requestPermissionsAsync.mockResolvedValue(answer);
      expect(await service.permission()).toBe('askable');
      expect(await service.requestPermission()).toBe(granted);
      expect(library.requestPermissionsAsync.mock.calls).toEqual([
        [{ ios: { allowAlert: true, allowSound: true } }],
      ]);
    });
  });

  describe('scheduling', () => {
    test.each([
      ['Sunday', 0, 1],
      ['Saturday', 6, 7],
    ])('a reminder repeats each %s at its local time', async (_, weekday, libraryWeekday) => {
      await service.scheduleWeekly({ ...REMINDER, weekday });
      expect(pending.get(REMINDER.id)).toMatchObject({
        content: { title: 'Market run', body: 'Your list is ready.', sound: true },
        trigger: {
          type: 'weekly',
          channelId: 'reminders',
          weekday: libraryWeekday,
          hour: 10,
          minute: 30,
        },
      });
    });

    test('an extended timer replaces its notification', async () => {
      await service.scheduleAt(TIMER);
      await service.scheduleAt({ ...TIMER, at: TIMER.at + 60_000 });
      expect([...pending.values()].map(({ trigger }) => trigger)).toEqual([
        { type: 'date', channelId: 'timers', date: TIMER.at + 60_000 },
      ]);
    });

    test.each([
      ['between seconds never rings early', NOW + 5_200, NOW + 6_000],
      ['that has just ended still rings', NOW - 50, NOW + 1_000],
    ])('a timer %s', async (_, at, date) => {
      await service.scheduleAt({ ...TIMER, at });
      expect(pending.get(TIMER.id).trigger.date).toBe(date);
    });

    test('cancelling removes that notification, delivered or not, and no other', async () => {
      await service.scheduleWeekly(REMINDER);
      await service.scheduleAt(TIMER);
      await service.cancel(REMINDER.id);
      expect(await service.scheduledIds()).toEqual([TIMER.id]);
      expect(library.dismissNotificationAsync.mock.calls).toEqual([[REMINDER.id]]);
    });

    test('a timer paused at once does not ring', async () => {
      await Promise.all([service.scheduleAt(TIMER), service.cancel(TIMER.id)]);
      expect(await service.scheduledIds()).toEqual([]);
    });

    test('a failure reaches its caller and does not hold up the next call', async () => {
      library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
      await expect(service.scheduleWeekly(REMINDER)).rejects.toThrow('Failed to schedule');
      await service.scheduleAt(TIMER);
      expect(await service.scheduledIds()).toEqual([TIMER.id]);
    });
  });

  describe('delivery', () => {
    const open = jest.fn();

    beforeEach(async () => {
      await service.scheduleWeekly(REMINDER);
      await service.scheduleAt(TIMER);
    });

    test.each([
      ['shows a reminder', REMINDER, true],
      ['hides a timer', TIMER, false],
    ])('the app in front %s', async (_, { id }, shown) => {
      service.onOpen(open);
      const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
      expect(await handleNotification({ date: NOW, request: pending.get(id) })).toEqual({
        shouldShowBanner: shown,
        shouldShowList: shown,
        shouldPlaySound: shown,
        shouldSetBadge: false,
      });
    });

    test('a tap opens its link until unsubscribed', () => {
      const unsubscribe = service.onOpen(open);
      tap(TIMER.id);
      unsubscribe();
      tap(REMINDER.id);
      expect(open.mock.calls).toEqual([[TIMER.link]]);
    });

    test("next week's tap on the same reminder opens too", () => {
      service.onOpen(open);
      tap(REMINDER.id);
      tap(REMINDER.id, NOW + 7 * 86_400_000);
      expect(open).toHaveBeenCalledTimes(2);
    });

    test('the tap that launched the app opens once, even if its event comes late', () => {
      tap(REMINDER.id);
      service.onOpen(open);
      expect(open.mock.calls).toEqual([['/shopping']]);
      tap(REMINDER.id);
      expect(open).toHaveBeenCalledTimes(1);
    });

    test('an old tap is not replayed when the app is rebuilt in the same process', () => {
      const unsubscribe = service.onOpen(open);
      tap(REMINDER.id);
      unsubscribe();
      createLocalNotifications().onOpen(open);
      expect(open).toHaveBeenCalledTimes(1);
    });

    test('a notification without a link opens nothing', () => {
      pending.set('other', { identifier: 'other', content: { data: null } });
      service.onOpen(open);
      tap('other');
      expect(open).not.toHaveBeenCalled();
    });
  });

  test("opens the app's system settings", async () => {
    await service.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on Android alone', () => {
  beforeEach(() => startOn('android'));

  test.each([
    ['the prompt', 'requestPermissionsAsync', () => service.requestPermission()],
    ['scheduling', 'scheduleNotificationAsync', () => service.scheduleAt(TIMER)],
  ])('both channels exist before %s', async (_, call, act) => {
    let channelsThen;
    library.getPermissionsAsync.mockResolvedValue(NEVER_ASKED.android);
    library[call].mockImplementation(async () => {
      channelsThen = Object.fromEntries(channels);
      return GRANTED;
    });
    await act();
    const importance = library.AndroidImportance.HIGH;
    expect(channelsThen).toMatchObject({ reminders: { importance }, timers: { importance } });
  });

  test('holding the permission with notifications switched off counts as denied', async () => {
    library.getPermissionsAsync.mockResolvedValue({ ...GRANTED, status: 'denied' });
    expect(await service.permission()).toBe('denied');
  });

  test('Android 12 offers the exact-alarm setting', async () => {
    startOn('android', 31);
    await service.openAlarmSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  test('Android 11 needs no exact-alarm setting', () => {
    startOn('android', 30);
    expect(service.openAlarmSettings).toBeUndefined();
  });
});

test('iOS has neither channels nor an exact-alarm setting', async () => {
  startOn('ios');
  await service.scheduleAt(TIMER);
  expect(channels.size).toBe(0);
  expect(service.openAlarmSettings).toBeUndefined();
});
