import { LateAlertsNote } from '../../components/LateAlertsNote';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { timerOn } from '../../domain/cooking';
import type { ResolvedStep } from '../../domain/resolveRecipe';
import { woundTimer } from '../../domain/timers';
import { useCooking } from '../../hooks/useCooking';
import { usePermission } from '../../hooks/usePermission';
import { usePreference } from '../../hooks/usePreference';
import { StartedTimer, WaitingTimer } from './TimerPanel';

/** Says when a timer cannot be relied on to ring with the app in the background. */
function BackgroundCaveat() {
  const permission = usePermission();
  const alarmSettingsOpened = usePreference('alarmSettingsOpened');
  if (permission !== 'denied') return alarmSettingsOpened ? null : <LateAlertsNote />;
  return (
    <Text role="status" size="caption" tone="quiet">
      Notifications are off, so keep Sorrel open to hear this timer.
    </Text>
  );
}

export function StepTimer({ recipeId, step }: { recipeId: string; step: ResolvedStep }) {
  const started = useCooking(recipeId, (cooking) => cooking && timerOn(cooking, step.order));
  if (started) {
    return (
      <Stack gap="xxs">
        <BackgroundCaveat />
        <StartedTimer recipeId={recipeId} timer={started} />
      </Stack>
    );
  }
  if (!step.timer) return null;
  const { name, seconds } = step.timer;
  return <WaitingTimer recipeId={recipeId} timer={woundTimer(step.order, name, seconds)} />;
}
