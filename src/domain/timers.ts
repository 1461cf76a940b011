import type { Timer } from './records';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
/** When a finished timer chimes, relative to its end, unless it is dismissed first. */
const CHIME_OFFSETS_MS = [0, 15_000, 30_000, 45_000];

/** A timer set to its full time and not yet running. `resumed` starts it. */
export function woundTimer(step: number, name: string, seconds: number): Timer {
  return { state: 'paused', step, name, remainingMs: seconds * SECOND_MS };
}

/** Negative once the timer has finished. */
export function remainingMs(timer: Timer, now: number): number {
  return timer.state === 'running' ? timer.endsAt - now : timer.remainingMs;
}

export function hasFinished(timer: Timer, now: number): boolean {
  return remainingMs(timer, now) <= 0;
}

/** Whether a timer that ends at `endsAt` has a chime in the interval (`lastPollTime`, `now`]. */
export function isChimeDue(endsAt: number, lastPollTime: number, now: number): boolean {
  const chimeTimes = CHIME_OFFSETS_MS.map((offsetMs) => endsAt + offsetMs);
  return chimeTimes.some((chimeTime) => lastPollTime < chimeTime && chimeTime <= now);
}

export function paused(timer: Timer, now: number): Timer {
  if (hasFinished(timer, now)) return timer;
  const { step, name } = timer;
  return { state: 'paused', step, name, remainingMs: remainingMs(timer, now) };
}

export function resumed(timer: Timer, now: number): Timer {
  const { step, name } = timer;
  return { state: 'running', step, name, endsAt: now + remainingMs(timer, now) };
}

/** One more minute. For a timer that has finished, the minute starts now. */
export function extended(timer: Timer, now: number): Timer {
  return timer.state === 'running'
    ? { ...timer, endsAt: Math.max(timer.endsAt, now) + MINUTE_MS }
    : { ...timer, remainingMs: timer.remainingMs + MINUTE_MS };
}

/** "8:00", "1:05:00". */
function formatClock(seconds: number): string {
  const twoDigits = (value: number) => String(value % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`;
  return `${lead}:${twoDigits(seconds)}`;
}

/** "45 sec", "6 min", "1 hr 30 min". */
export function durationText(seconds: number): string {
  const parts = [
    [Math.floor(seconds / 3600), 'hr'],
    [Math.floor(seconds / 60) % 60, 'min'],
    [seconds % 60, 'sec'],
  ];
  return parts.flatMap(([count, unit]) => (count ? `${count} ${unit}` : [])).join(' ');
}

/** What a timer reads: "3:00", then "Finished", then "Finished 1 min ago". */
export function timerText(timer: Timer, now: number): string {
  const left = remainingMs(timer, now);
  if (left > 0) return formatClock(Math.ceil(left / SECOND_MS));
  const minutesAgo = Math.floor(-left / MINUTE_MS);
  return minutesAgo > 0 ? `Finished ${durationText(minutesAgo * 60)} ago` : 'Finished';
}
