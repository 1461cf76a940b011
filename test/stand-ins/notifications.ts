import type {
  NotificationService,
  Permission,
  TimedMessage,
  WeeklyMessage,
} from '../../src/services/notifications';

export interface FakeNotificationsOptions {
  /** `granted` has not been asked yet and will say yes; `denied` has already said no. */
  answer?: 'granted' | 'denied';
}

export interface FakeNotifications extends NotificationService {
  readonly scheduled: Map<string, WeeklyMessage | TimedMessage>;
  /** Every id passed to `cancel`, in order. */
  readonly cancelled: string[];
  openSettingsCalls: number;
  /** As if changed in the system's settings. */
  setPermission(permission: Permission): void;
  /** Taps a scheduled notification. With nobody listening yet, it is the tap that launches the app. */
  tap(id: string): void;
}

export function createFakeNotifications({
  answer = 'granted',
}: FakeNotificationsOptions = {}): FakeNotifications {
  const listeners = new Set<(link: string) => void>();
  let permission: Permission = answer === 'granted' ? 'askable' : 'denied';
  let launchLink: string | undefined;

  async function schedule(message: WeeklyMessage | TimedMessage) {
    fake.scheduled.set(message.id, message);
  }

  const fake: FakeNotifications = {
    scheduled: new Map(),
    cancelled: [],
    openSettingsCalls: 0,

    setPermission(next) {
      permission = next;
    },

    tap(id) {
      const message = fake.scheduled.get(id);
      if (!message) throw new Error(`No notification is scheduled as ${id}`);
      if (listeners.size === 0) launchLink = message.link;
      listeners.forEach((listener) => listener(message.link));
    },

    permission: async () => permission,

    async requestPermission() {
      if (permission === 'askable') permission = answer;
      return permission === 'granted';
    },

    scheduleWeekly: schedule,
    scheduleAt: schedule,

    async cancel(id) {
      fake.scheduled.delete(id);
      fake.cancelled.push(id);
    },

    scheduledIds: async () => [...fake.scheduled.keys()],

    onOpen(listener) {
      listeners.add(listener);
      if (launchLink) listener(launchLink);
      launchLink = undefined;
      return () => void listeners.delete(listener);
    },

    async openSettings() {
      fake.openSettingsCalls += 1;
    },
  };
  return fake;
}
