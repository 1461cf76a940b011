import { useServices } from '../context/ServicesContext';
import type { TimedMessage } from '../services/notifications';
import { useChime } from './useChime';
import { type DishTimer, useTimers } from './useCooking';
import { useSchedule } from './useSchedule';

const PREFIX = 'timer:';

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
