import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { isChimeDue } from '../domain/timers';
import type { TimedMessage } from '../services/notifications';
import { useAppInFront } from './useAppInFront';
import { onEvery } from './useClock';

const POLL_INTERVAL_MS = 250;

/** Chimes, vibrates and announces for each of `alerts` that is due while the app is in the foreground. */
export function useChime(alerts: readonly TimedMessage[]) {
  const { chime, haptics } = useServices();
  const isPolling = useAppInFront() && alerts.length > 0;
  const lastPollTime = useRef(0);

  const playDueChimes = useEffectEvent(() => {
    const now = Date.now();
    const dueAlerts = alerts.filter(({ at }) => isChimeDue(at, lastPollTime.current, now));
    lastPollTime.current = now;
    if (dueAlerts.length === 0) return;
    AccessibilityInfo.announceForAccessibility(dueAlerts.map(({ title }) => title).join('. '));
    haptics.alarm();
    void chime.play();
  });

  useEffect(() => {
    if (!isPolling) return undefined;
    lastPollTime.current = Date.now();
    return onEvery(POLL_INTERVAL_MS, 0, () => playDueChimes());
  }, [isPolling]);
}
