import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { space } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { Stack } from './Stack';

/** Equal columns where the window has room for them, and one above the other elsewhere. */
export function Columns({ gap, children }: { gap: keyof typeof space; children: ReactNode }) {
  const { roomy } = useLayout();
  return (
    <Stack gap={gap} style={roomy && styles.beside}>
      {Children.map(children, (child) => (
        <Stack fill={roomy}>{child}</Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' } });
