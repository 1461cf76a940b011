import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, type IconButtonProps } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { space } from '../../constants/layout';

/** A checkbox row with a button of its own beside it, never inside it. */
export function RowWithButton({ children, ...button }: IconButtonProps & { children: ReactNode }) {
  return (
    <View style={styles.row}>
      <Stack fill>{children}</Stack>
      <IconButton {...button} tone="quiet" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.s },
});
