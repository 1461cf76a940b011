import type { NotificationService } from './notifications';

/**
 * Keeps one family of notifications, those whose ids start with `prefix`, in line with a wanted
 * list. The first call sends everything afresh and cancels strays; later calls touch only changes.
 * Until the list `isComplete`, what looks like a stray may be wanted, and is left alone.
 */
export function createSchedule<Message extends { id: string }>(
  notifications: NotificationService,
  prefix: string,
  send: (message: Message) => Promise<void>,
  isComplete: () => boolean,
): (wanted: readonly Message[]) => Promise<void> {
  const sent = new Map<string, string>();
  let previous: Promise<unknown> = Promise.resolve();

  // Android arms an alarm for an instant, so the same message is a new one in another time zone.
  const fingerprint = (message?: Message) =>
    JSON.stringify([message, new Date().getTimezoneOffset()]);

  async function align(wanted: readonly Message[]) {
    const scheduled = isComplete() ? await notifications.scheduledIds() : [];
    const pending = scheduled.filter((id) => id.startsWith(prefix));
    for (const id of new Set([...pending, ...sent.keys()])) {
      const message = wanted.find((each) => each.id === id);
      const outdated = sent.has(id) && sent.get(id) !== fingerprint(message);
      if (message && !outdated) continue;
      await notifications.cancel(id);
      sent.delete(id);
    }
    for (const message of wanted.filter(({ id }) => !sent.has(id))) {
      await send(message);
      sent.set(message.id, fingerprint(message));
    }
  }

  return (wanted) => {
    const aligned = previous.then(() => align(wanted));
    previous = Promise.allSettled([aligned]);
    return aligned;
  };
}
