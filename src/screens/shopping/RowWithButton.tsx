import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, type IconButtonProps } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { space } from '../../constants/layout';
import { useLayout } from '../../context/LayoutContext';

/** A checkbox row with a button of its own beside it, never inside it. */
export function RowWithButton({ children, ...button }: IconButtonProps & { children: ReactNode }) {
  const { wordWide } = useLayout();
  return (
    <View style={styles.row}>
      <Stack fill>{children}</Stack>
      <IconButton {...button} tone="quiet" style={wordWide && styles.inCorner} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.s },
  inCorner: { position: 'absolute', top: 0, right: 0 },
});
