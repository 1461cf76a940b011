import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton, type IconButtonProps } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TimerDigits } from '../../components/TimerDigits';
import { Touchable } from '../../components/Touchable';
import { corners, MAIN_BUTTON_HEIGHT, space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';
import { useNotificationPermission } from '../../context/PermissionContext';
import type { Timer } from '../../domain/records';
import { extended, hasFinished, paused, resumed } from '../../domain/timers';
import { useTimerReading } from '../../hooks/useClock';
import { useCookingActions } from '../../hooks/useCooking';
import { themedStyles } from '../../hooks/useTheme';
import { showToast } from '../../services/toast';

interface TimerPanelProps {
  recipeId: string;
  timer: Timer;
}

const LARGE_DIGITS_FIT_FROM = 375;

function Panel({
  timer,
  finished,
  children,
}: {
  timer: Timer;
  finished?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  const { largeText, width } = useLayout();
  const digits = largeText || width < LARGE_DIGITS_FIT_FROM ? 'step' : 'display';
  return (
    <Row role="group" aria-label={`${timer.name} timer`} spread wrap gap="xxs" style={styles.panel}>
      <Stack role={finished ? 'alert' : undefined} style={styles.reading}>
        <Text size="small" tone="onSelected">
          {timer.name}
        </Text>
        <TimerDigits
          timer={timer}
          tone="onSelected"
          size={finished ? 'body' : digits}
          face={finished ? 'bold' : 'regular'}
        />
      </Stack>
      <Row wrap gap="xxs">
        {children}
      </Row>
    </Row>
  );
}

function MainControl(props: IconButtonProps) {
  return (
    <IconButton {...props} disc="onSelected" tone="inverseOnSelected" style={useStyles().main} />
  );
}

/** A step's timer before it is started. */
export function WaitingTimer({ recipeId, timer }: TimerPanelProps) {
  const { setTimer } = useCookingActions(recipeId);
  const permission = useNotificationPermission();

  function start() {
    setTimer(timer.step, (now) => resumed(timer, now));
    if (permission.get() !== 'denied') void permission.ask();
  }

  return (
    <Panel timer={timer}>
      <MainControl glyph={Play} label="Start timer" onPress={start} />
    </Panel>
  );
}

export function StartedTimer({ recipeId, timer }: TimerPanelProps) {
  const styles = useStyles();
  const { setTimer, removeTimer } = useCookingActions(recipeId);
  const finished = useTimerReading(timer, hasFinished);
  const apply = (change: (timer: Timer, now: number) => Timer) => () =>
    setTimer(timer.step, (now) => change(timer, now));
  const remove = () => removeTimer(timer.step);

  function cancelTimer() {
    remove();
    // At the bottom, the toast would cover this panel's buttons.
    showToast(`${timer.name} timer canceled`, () => setTimer(timer.step, () => timer), 'top');
  }

  return (
    <Panel timer={timer} finished={finished}>
      {!finished && (
        <IconButton glyph={X} label="Cancel timer" tone="onSelected" onPress={cancelTimer} />
      )}
      <Touchable style={styles.extend} onPress={apply(extended)}>
        <Text size="small" face="medium" tone="onSelected">
          +1 min
        </Text>
      </Touchable>
      {finished && <MainControl glyph={Check} label="Dismiss timer" onPress={remove} />}
      {!finished &&
        (timer.state === 'running' ? (
          <MainControl glyph={Pause} label="Pause timer" onPress={apply(paused)} />
        ) : (
          <MainControl glyph={Play} label="Resume timer" onPress={apply(resumed)} />
        ))}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    ...corners.note,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    backgroundColor: colors.selected,
  },
  reading: { maxWidth: '100%' },
  extend: {
    ...corners.pill,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.onSelected,
  },
  main: { width: MAIN_BUTTON_HEIGHT, height: MAIN_BUTTON_HEIGHT },
}));
