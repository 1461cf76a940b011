import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { space } from '../constants/layout';
import { type DishTimer, useTimers } from '../hooks/useCooking';
import { useColumnPadding } from '../hooks/useSpacing';
import { TimerChip } from './TimerChip';

interface TimerChipsProps {
  timers: readonly DishTimer[];
  style?: StyleProp<ViewStyle>;
}

function endOf({ timer }: DishTimer): number {
  return timer.state === 'running' ? timer.endsAt : Number.MAX_SAFE_INTEGER;
}

/** Timers in one line, soonest first, so that one that has finished is never out of sight. */
export function TimerChips({ timers, style }: TimerChipsProps) {
  if (timers.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Timers"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={[styles.chips, style]}
    >
      {[...timers]
        .sort((a, b) => endOf(a) - endOf(b))
        .map(({ key, recipe, timer }) => (
          <TimerChip key={key} recipe={recipe} timer={timer} />
        ))}
    </ScrollView>
  );
}

/** Every timer, along the foot of a screen. */
export function TimerTray({ isWide }: { isWide?: boolean }) {
  return <TimerChips timers={useTimers()} style={[styles.tray, useColumnPadding(isWide)]} />;
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.xs },
  tray: { paddingTop: space.xs },
});
