import {
  addNotificationResponseReceivedListener,
  AndroidAudioUsage,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type Notification,
  type NotificationBehavior,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  type SchedulableNotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createTaskQueue } from './taskQueue';

export type Permission = 'granted' | 'askable' | 'denied';

interface Message {
  id: string;
  title: string;
  body: string;
  /** An app path, such as `/shopping` or `/recipe/x/cook?step=2`. */
  link: string;
}

export interface WeeklyMessage extends Message {
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

export interface TimedMessage extends Message {
  /** Milliseconds since the epoch. */
  at: number;
}

export interface NotificationService {
  permission(): Promise<Permission>;
  /** Prompts only where it can. True when granted. */
  requestPermission(): Promise<boolean>;
  /** The same id replaces. Android fixes the next instant now, so repeat this after travel. */
  scheduleWeekly(message: WeeklyMessage): Promise<void>;
  /** The same id replaces. Not shown while the app is in front, where it chimes itself. */
  scheduleAt(message: TimedMessage): Promise<void>;
  /** Also clears it if already delivered. */
  cancel(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Hears each tap once, the one that launched the app included, and lets reminders show in front. */
  onOpen(listener: (link: string) => void): () => void;
  openSettings(): Promise<void>;
  /** Present only where background alerts can be late without exact-alarm access (Android 12+). */
  openAlarmSettings?: () => Promise<void>;
}

const REMINDERS_CHANNEL = 'reminders';
const TIMERS_CHANNEL = 'timers';
const ANDROID_12 = 31;
const SECOND_MS = 1000;

/** Android keeps a channel's first sound and importance: changing either takes a new id. */
async function createChannels() {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(REMINDERS_CHANNEL, {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await setNotificationChannelAsync(TIMERS_CHANNEL, {
    name: 'Cooking timers',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  });
}

function toPermission({ status, granted, canAskAgain }: NotificationPermissionsStatus): Permission {
  // On Android 13+ `granted` can be true with notifications switched off; only `status` says so.
  if (status === 'granted') return 'granted';
  // It also says "denied" before it has ever asked.
  return canAskAgain && !granted ? 'askable' : 'denied';
}

async function permission() {
  return toPermission(await getPermissionsAsync());
}

async function requestPermission() {
  const current = await permission();
  if (current !== 'askable') return current === 'granted';
  // Android shows no prompt for an app without a channel.
  await createChannels();
  const answer = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return toPermission(answer) === 'granted';
}

async function schedule(message: Message, trigger: SchedulableNotificationTriggerInput) {
  const { id, title, body, link } = message;
  await createChannels();
  await scheduleNotificationAsync({
    identifier: id,
    // iOS has no channels, so the data says which kind this is.
    content: { title, body, sound: true, data: { link, channel: trigger.channelId } },
    trigger,
  });
}

/** iOS rounds down to the second and throws for a moment that has passed; Android drops it. */
function toFutureSecond(at: number) {
  return Math.ceil(Math.max(at, Date.now() + SECOND_MS) / SECOND_MS) * SECOND_MS;
}

async function behaviorInFront({ request }: Notification): Promise<NotificationBehavior> {
  const show = request.content.data?.channel !== TIMERS_CHANNEL;
  return {
    shouldShowBanner: show,
    shouldShowList: show,
    shouldPlaySound: show,
    shouldSetBadge: false,
  };
}

export function createLocalNotifications(): NotificationService {
  // Scheduling takes several native calls. The queue keeps a later `cancel` from running between them.
  const enqueueTask = createTaskQueue();
  let lastTap: string | undefined;

  return {
    permission,
    requestPermission,

    scheduleWeekly: (message) =>
      enqueueTask(() =>
        schedule(message, {
          type: SchedulableTriggerInputTypes.WEEKLY,
          channelId: REMINDERS_CHANNEL,
          // The library counts from Sunday as 1.
          weekday: message.weekday + 1,
          hour: message.hour,
          minute: message.minute,
        }),
      ),

    scheduleAt: (message) =>
      enqueueTask(() =>
        schedule(message, {
          type: SchedulableTriggerInputTypes.DATE,
          channelId: TIMERS_CHANNEL,
          date: toFutureSecond(message.at),
        }),
      ),

    cancel: (id) =>
      enqueueTask(async () => {
        await cancelScheduledNotificationAsync(id);
        await dismissNotificationAsync(id);
      }),

    async scheduledIds() {
      const requests = await enqueueTask(() => getAllScheduledNotificationsAsync());
      return requests.map(({ identifier }) => identifier);
    },

    onOpen(listener) {
      function open({ notification: { request, date } }: NotificationResponse) {
        // Left in place, it would look like a launch to the next subscriber.
        clearLastNotificationResponse();
        // A weekly reminder keeps its id, so the date tells this week's tap from last week's.
        const tap = `${request.identifier}@${date}`;
        if (tap === lastTap) return;
        lastTap = tap;
        const link = request.content.data?.link;
        if (typeof link === 'string') listener(link);
      }

      setNotificationHandler({ handleNotification: behaviorInFront });
      const taps = addNotificationResponseReceivedListener(open);
      const launch = getLastNotificationResponse();
      if (launch) open(launch);
      return () => taps.remove();
    },

    openSettings: () => Linking.openSettings(),

    openAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_12
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : undefined,
  };
}
