import type { Gated } from '../access';
import type { Day } from '../content';
import type { Preferences } from '../records';

export interface DayRange {
  first: number;
  last: number;
}

/** The plan is written so that what one trip buys is eaten before the next. */
export const TRIPS: readonly DayRange[] = [
  { first: 1, last: 3 },
  { first: 4, last: 7 },
  { first: 8, last: 10 },
  { first: 11, last: 14 },
];

export function rangeOf(day: number, other = day): DayRange {
  return { first: Math.min(day, other), last: Math.max(day, other) };
}

export function covers({ first, last }: DayRange, day: number): boolean {
  return first <= day && day <= last;
}

export function sameRange(a: DayRange, b: DayRange): boolean {
  return a.first === b.first && a.last === b.last;
}

export function tripOf(day: number): DayRange {
  return TRIPS.find((trip) => covers(trip, day)) ?? rangeOf(day);
}

export function rangeText({ first, last }: DayRange): string {
  return first === last ? `Day ${first}` : `Days ${first}–${last}`;
}

export function daysIn(days: readonly Day[], range: DayRange): Day[] {
  return days.filter(({ number }) => covers(range, number));
}

/** A range is premium when it has several days, or a premium one. */
export function gateOf(days: readonly Day[], range: DayRange): Gated {
  return { premium: range.first < range.last || daysIn(days, range).some((day) => day.premium) };
}

/**
 * Whether a chosen range still holds. It lapses when the reset moves past its end, or starts over.
 * Days already past can still be looked at on the day they were chosen.
 */
function stillHolds(chosen: NonNullable<Preferences['shoppingRange']>, current: number): boolean {
  const { first, last, chosenOn } = chosen;
  return current === chosenOn || covers({ first: Math.min(first, chosenOn), last }, current);
}

/** The day that the list starts on. */
export function homeRange(current: number, isOpen: (range: DayRange) => boolean): DayRange {
  return rangeOf(isOpen(rangeOf(current)) ? current : 1);
}

export function shownRange(
  chosen: Preferences['shoppingRange'],
  current: number,
  isOpen: (range: DayRange) => boolean,
): DayRange {
  if (!chosen || !stillHolds(chosen, current) || !isOpen(chosen)) return homeRange(current, isOpen);
  return rangeOf(chosen.first, chosen.last);
}
