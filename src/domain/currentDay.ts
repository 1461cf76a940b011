import { dateText, daysAfter, daysBetween, type LocalDate } from './calendar';
import type { Day } from './content';
import { DAY_COUNT } from './contentSchema';
import { isCompleted } from './progress';
import type { DayProgress } from './records';

export function currentDay(
  startDate: LocalDate | undefined,
  today: LocalDate,
  progress: readonly DayProgress[],
): number {
  if (startDate) return Math.min(DAY_COUNT, Math.max(0, daysBetween(startDate, today)) + 1);
  let day = 1;
  while (day < DAY_COUNT && isCompleted(progress, day)) day += 1;
  return day;
}

/** The first open day that the calendar has passed but the cook has not completed. */
export function dayLeftBehind(
  unlockedDays: readonly Day[],
  current: number,
  progress: readonly DayProgress[],
): Day | undefined {
  return unlockedDays.find(({ number }) => number < current && !isCompleted(progress, number));
}

/** The start date that makes today the given day of the reset. */
export function startDateFor(day: number, today: LocalDate): LocalDate {
  return daysAfter(today, 1 - day);
}

export function dateOfDay(day: number, startDate: LocalDate): LocalDate {
  return daysAfter(startDate, day - 1);
}

/** "Starts Monday", or undefined once the reset has begun. */
export function startsText(startDate: LocalDate, today: LocalDate): string | undefined {
  const wait = daysBetween(today, startDate);
  if (wait <= 0) return undefined;
  if (wait === 1) return 'Starts tomorrow';
  return `Starts ${dateText(startDate, wait < 7 ? 'weekday' : 'long')}`;
}
