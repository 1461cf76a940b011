import { StyleSheet, View } from 'react-native';

import { typeScale, type TypeSize } from '../constants/typography';
import { useLayout } from '../context/LayoutContext';
import type { Timer } from '../domain/records';
import { timerText } from '../domain/timers';
import { useTimerReading } from '../hooks/useClock';
import { Text, type TextProps } from './Text';

interface TimerDigitsProps extends Pick<TextProps, 'face' | 'tone'> {
  timer: Timer;
  size: TypeSize;
}

/** The typeface's digits differ in width, so each gets a fixed cell, here in ems. */
const CELL = { regular: 0.62, bold: 0.68 };

/** The time left, and the only part of the app that a running timer redraws. */
export function TimerDigits({ timer, ...look }: TimerDigitsProps) {
  const text = useTimerReading(timer, timerText);
  const { fontScale } = useLayout();
  if (!/^\d/.test(text)) return <Text {...look}>{text}</Text>;

  const em = typeScale[look.size].fontSize * fontScale;
  const cell = { width: em * (look.face === 'bold' ? CELL.bold : CELL.regular) };
  return (
    <View accessible role="timer" aria-label={text} style={styles.digits}>
      {[...text].map((character, index) => (
        <Text key={index} {...look} style={[styles.digit, character !== ':' && cell]}>
          {character}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: 'row' },
  digit: { flexShrink: 0, textAlign: 'center' },
});
