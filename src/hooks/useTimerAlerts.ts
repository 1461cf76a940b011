import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../context/ServicesContext';
import type { TimedMessage } from '../services/notifications';
import { useAppInFront } from './useAppInFront';
import { onEvery } from './useClock';
import { type DishTimer, useTimers } from './useCooking';
import { useSchedule } from './useSchedule';

const PREFIX = 'timer:';
const CHECK_EVERY_MS = 250;

function alertFor({ key, recipe, timer }: DishTimer): TimedMessage[] {
  if (timer.state !== 'running') return [];
  return [
    {
      id: `${PREFIX}${key}`,
      title: `${timer.name} timer finished`,
      body: recipe.title,
      link: `/recipe/${recipe.id}/cook?step=${timer.step}`,
      at: timer.endsAt,
    },
  ];
}

/** Rings for timers that end while the app is in front. Those that ended unseen stay silent. */
function useChime(alerts: TimedMessage[]) {
  const { chime, haptics } = useServices();
  const listening = useAppInFront() && alerts.length > 0;
  const heardUpTo = useRef(0);

  const ringIfDue = useEffectEvent(() => {
    const now = Date.now();
    const due = alerts.filter(({ at }) => heardUpTo.current < at && at <= now);
    heardUpTo.current = now;
    if (due.length === 0) return;
    AccessibilityInfo.announceForAccessibility(due.map(({ title }) => title).join('. '));
    haptics.alarm();
    void chime.play();
  });

  useEffect(() => {
    if (!listening) return undefined;
    heardUpTo.current = Date.now();
    return onEvery(CHECK_EVERY_MS, 0, () => ringIfDue());
  }, [listening]);
}

/** Makes sure a timer is heard: by a chime in the app, and by a notification outside it. */
export function useTimerAlerts() {
  const { notifications } = useServices();
  const alerts = useTimers().flatMap(alertFor);
  useChime(alerts);
  useSchedule({
    idPrefix: PREFIX,
    messages: alerts,
    async scheduleMessage(alert) {
      if (alert.at > Date.now()) await notifications.scheduleAt(alert);
    },
    errorText: 'Your phone did not set the timer’s alert. Keep Sorrel open to hear it.',
  });
}
