import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';

/** A day on the user's own calendar, as `YYYY-MM-DD`. It has no time and no zone. */
export type LocalDate = string;

export function localDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function startOf(date: LocalDate): Date {
  return parseISO(date);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(startOf(to), startOf(from));
}

export function daysAfter(date: LocalDate, days: number): LocalDate {
  return localDate(addDays(startOf(date), days));
}

export function mondayAfter(date: LocalDate): LocalDate {
  return localDate(nextMonday(startOf(date)));
}

const PATTERNS = { long: 'EEEE, MMM d', short: 'EEE, MMM d', weekday: 'EEEE' };

export function dateText(date: LocalDate, style: keyof typeof PATTERNS = 'long'): string {
  return format(startOf(date), PATTERNS[style]);
}
