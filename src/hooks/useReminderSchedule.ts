import { useServices } from '../context/ServicesContext';
import { PREMIUM_TOOL } from '../domain/access';
import type { Reminder } from '../domain/records';
import { notificationId, REMINDER_ID_PREFIX, parseTime } from '../domain/reminders';
import type { WeeklyMessage } from '../services/notifications';
import { useIsLocked } from './useAccess';
import { useRecords } from './useRecords';
import { useSchedule } from './useSchedule';

// These repeat every week and show on the lock screen, so they name no day or dish.
const BY_TARGET = {
  meal: { body: 'See what is on the menu.', link: '/today' },
  shopping: { body: 'Your shopping list is ready.', link: '/shopping' },
};

function messagesOf({ id, time, weekdays, label, target }: Reminder): WeeklyMessage[] {
  const at = parseTime(time);
  return weekdays.map((weekday) => ({
    id: notificationId(id, weekday),
    title: label,
    ...BY_TARGET[target],
    weekday,
    hour: at.getHours(),
    minute: at.getMinutes(),
  }));
}

export function useReminderSchedule() {
  const { notifications } = useServices();
  const locked = useIsLocked()(PREMIUM_TOOL);
  const reminders = useRecords('reminders').filter(({ enabled }) => enabled && !locked);
  useSchedule({
    idPrefix: REMINDER_ID_PREFIX,
    messages: reminders.flatMap(messagesOf),
    scheduleMessage: (message) => notifications.scheduleWeekly(message),
    errorText: 'Your phone did not schedule a reminder. Close Sorrel and open it to try again.',
  });
}
