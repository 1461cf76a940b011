import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { useServices } from '../context/ServicesContext';
import { type Checked, CheckMark } from './CheckMark';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckRowProps {
  /** All that a screen reader says for the row, before its state. */
  label: string;
  checked: Checked;
  onPress: () => void;
  children: ReactNode;
}

/** A row that is a checkbox from edge to edge. */
export function CheckRow({ label, checked, onPress, children }: CheckRowProps) {
  const { haptics } = useServices();
  const { wordWide } = useLayout();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      style={[styles.row, !wordWide && styles.beside]}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
    >
      <CheckMark checked={checked} />
      <Stack fill={!wordWide}>{children}</Stack>
    </Touchable>
  );
}

/** The name in a row, struck through once it is checked. */
export function CheckName({ name, checked }: { name: string; checked: boolean }) {
  return (
    <Text face="bold" tone={checked ? 'quiet' : 'text'} style={checked && styles.struck}>
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.s, minHeight: 54, paddingVertical: space.xs },
  beside: { flexDirection: 'row', alignItems: 'center' },
  // It keeps its weight: a lighter face would wrap differently and resize the row.
  struck: { textDecorationLine: 'line-through' },
});
