import { useSyncExternalStore } from 'react';

import { type LocalDate, localDate } from '../domain/calendar';
import type { Timer } from '../domain/records';
import { onAppStateChange } from './useAppInFront';

/** Calls `listener` every `periodMs`, in step with the instant `anchor`, and on return to the app. */
export function onEvery(periodMs: number, anchor: number, listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  const wait = () => {
    const intoPeriod = (((Date.now() - anchor) % periodMs) + periodMs) % periodMs;
    timeout = setTimeout(tick, periodMs - intoPeriod);
  };
  const tick = () => {
    clearTimeout(timeout);
    wait();
    listener();
  };
  wait();
  const stopWatching = onAppStateChange(tick);
  return () => {
    clearTimeout(timeout);
    stopWatching();
  };
}

export function onEveryMinute(listener: () => void): () => void {
  return onEvery(60_000, 0, listener);
}

/** The local date. It follows midnight, travel and time spent in the background. */
export function useToday(): LocalDate {
  return useSyncExternalStore(onEveryMinute, () => localDate(Date.now()));
}

/** Reads something off a timer each second, and redraws only when the reading changes. */
export function useTimerReading<T extends string | boolean>(
  timer: Timer,
  read: (timer: Timer, now: number) => T,
): T {
  const anchor = timer.state === 'running' ? timer.endsAt : 0;
  return useSyncExternalStore(
    (listener) => onEvery(1000, anchor, listener),
    () => read(timer, Date.now()),
  );
}
