import { useNotificationPermission } from '../context/PermissionContext';
import { useStore } from '../context/StoreContext';
import { withItem } from '../domain/lists';
import { hasRoomFor, type ReminderDraft, reminderFrom } from '../domain/reminders';
import { showToast } from '../services/toast';

/** Changes the stored reminders. What the system has scheduled follows them by itself. */
export function useReminderActions() {
  const { reminders } = useStore();
  const permission = useNotificationPermission();

  return {
    /** With `notAllowed` the reminder is saved switched off; with `tooMany` it is not saved. */
    async save(id: string, draft: ReminderDraft, on: boolean) {
      const enabled = on && (await permission.ask());
      if (enabled && !hasRoomFor(reminders.get(), id)) return 'tooMany';
      reminders.update((all) =>
        withItem(all, reminderFrom(id, draft, enabled), (each) => each.id === id),
      );
      return enabled === on ? 'saved' : 'notAllowed';
    },
    remove(id: string) {
      reminders.update((all) => all.filter((each) => each.id !== id));
    },
    switchAllOff() {
      reminders.update((all) => all.map((reminder) => reminderFrom(reminder.id, reminder, false)));
      showToast('Reminders switched off');
    },
  };
}
