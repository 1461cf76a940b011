import { format } from 'date-fns/format';
import { z } from 'zod/v3';

import { MAX_REMINDER_LABEL_LENGTH, type Reminder, reminderSchema } from './records';
import { capitalize, tidy } from './words';

/** iOS keeps 64 notifications waiting. Eight daily reminders take 56 and leave room for timers. */
const MAX_REMINDERS_ON = 8;

export const TOO_MANY_ON = `Only ${MAX_REMINDERS_ON} reminders can be on at once, because phones limit how many alerts an app may schedule. Switch one off first.`;

export const WEEKDAYS = [
  { day: 1, name: 'Monday' },
  { day: 2, name: 'Tuesday' },
  { day: 3, name: 'Wednesday' },
  { day: 4, name: 'Thursday' },
  { day: 5, name: 'Friday' },
  { day: 6, name: 'Saturday' },
  { day: 0, name: 'Sunday' },
].map((weekday) => ({ ...weekday, short: weekday.name.slice(0, 3) }));

export const reminderDraftSchema = reminderSchema.pick({ time: true, target: true }).extend({
  weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
  label: z
    .string()
    .refine(
      (label) => tidy(label).length <= MAX_REMINDER_LABEL_LENGTH,
      `Keep the label to ${MAX_REMINDER_LABEL_LENGTH} characters or fewer.`,
    ),
});

export type ReminderDraft = z.infer<typeof reminderDraftSchema>;

/** What a new reminder's form opens with: a suggestion for a target, or a plain evening one. */
export function starterDraft(target?: string): ReminderDraft {
  if (target === 'shopping')
    return { time: '10:00', weekdays: [0, 3], label: 'Go shopping', target };
  const label = target === 'meal' ? 'Start dinner' : '';
  return { time: '18:00', weekdays: [0, 1, 2, 3, 4, 5, 6], label, target: 'meal' };
}

export const REMINDER_ID_PREFIX = 'reminder:';

export function notificationId(reminderId: string, weekday: number): string {
  return `${REMINDER_ID_PREFIX}${reminderId}:${weekday}`;
}

export function reminderFrom(id: string, draft: ReminderDraft, enabled: boolean): Reminder {
  const { time, target, weekdays } = draft;
  return {
    id,
    time,
    weekdays,
    target,
    label: tidy(draft.label) || capitalize(target),
    enabled,
    osNotificationIds: enabled ? weekdays.map((weekday) => notificationId(id, weekday)) : [],
  };
}

export function countOn(reminders: readonly Reminder[]): number {
  return reminders.filter(({ enabled }) => enabled).length;
}

export function hasRoomFor(reminders: readonly Reminder[], id: string): boolean {
  return countOn(reminders.filter((other) => other.id !== id)) < MAX_REMINDERS_ON;
}

/**
 * Converts `time` (`HH:mm`) to a Date for pickers and formatting. The day has no DST transition, and
 * is in the future so that Hermes and the native picker both apply the zone's current UTC offset.
 */
export function parseTime(time: string): Date {
  return new Date(2036, 0, 15, Number(time.slice(0, 2)), Number(time.slice(3)));
}

export function timeOf(date: Date): string {
  return format(date, 'HH:mm');
}

export function timeText(time: string, uses24HourClock: boolean): string {
  return uses24HourClock ? time : format(parseTime(time), 'h:mm a');
}

const NAMED_WEEKS: Record<string, string> = {
  'Mon, Tue, Wed, Thu, Fri, Sat, Sun': 'every day',
  'Mon, Tue, Wed, Thu, Fri': 'weekdays',
  'Sat, Sun': 'weekends',
};

export function weekdaysText(weekdays: readonly number[]): string {
  const days = WEEKDAYS.filter(({ day }) => weekdays.includes(day))
    .map(({ short }) => short)
    .join(', ');
  return NAMED_WEEKS[days] ?? days;
}
