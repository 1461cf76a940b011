import type { NotificationService } from './notifications';
import { createTaskQueue } from './taskQueue';

interface ScheduleOptions<Message> {
  notifications: NotificationService;
  /** The schedule owns every notification whose id starts with this prefix. */
  idPrefix: string;
  scheduleMessage: (message: Message) => Promise<void>;
  /** While false, `expectedMessages` may be incomplete, so unknown ids are not canceled. */
  isStoreLoaded: () => boolean;
}

/** Synchronizes the operating system's scheduled notifications with a list of messages. */
export function createSchedule<Message extends { id: string }>(options: ScheduleOptions<Message>) {
  const { notifications, idPrefix, scheduleMessage, isStoreLoaded } = options;
  /** The JSON of each message that this process has scheduled. */
  const scheduledJsonById = new Map<string, string>();
  const enqueueTask = createTaskQueue();

  async function cancelStaleNotifications(expectedMessages: readonly Message[]) {
    const systemIds = isStoreLoaded() ? await notifications.scheduledIds() : [];
    const ownedIds = systemIds.filter((id) => id.startsWith(idPrefix));
    for (const id of new Set([...ownedIds, ...scheduledJsonById.keys()])) {
      const expectedMessage = expectedMessages.find((message) => message.id === id);
      const hasChanged =
        scheduledJsonById.has(id) && scheduledJsonById.get(id) !== JSON.stringify(expectedMessage);
      if (expectedMessage && !hasChanged) continue;
      await notifications.cancel(id);
      scheduledJsonById.delete(id);
    }
  }

  async function scheduleMessages(messages: readonly Message[]) {
    for (const message of messages) {
      await scheduleMessage(message);
      scheduledJsonById.set(message.id, JSON.stringify(message));
    }
  }

  return {
    /** Cancels stale notifications, then schedules the new and changed `expectedMessages`. */
    syncMessages: (expectedMessages: readonly Message[]) =>
      enqueueTask(async () => {
        await cancelStaleNotifications(expectedMessages);
        await scheduleMessages(expectedMessages.filter(({ id }) => !scheduledJsonById.has(id)));
      }),

    /** Like `syncMessages`, but also schedules the unchanged messages again. */
    rescheduleMessages: (expectedMessages: readonly Message[]) =>
      enqueueTask(async () => {
        await cancelStaleNotifications(expectedMessages);
        await scheduleMessages(expectedMessages);
      }),
  };
}
