import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorRole } from '../constants/colors';
import { COLUMN_WIDTH, space, WIDE_WIDTH } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';
import { useColors } from '../hooks/useTheme';

export interface FrameProps {
  ground?: ColorRole;
  /** Lets a picture run up behind the status bar. */
  underStatusBar?: boolean;
  children: ReactNode;
}

/** The ground of a screen, keeping its content clear of notches and the keyboard. */
export function Frame({ ground = 'page', underStatusBar, children }: FrameProps) {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors()[ground];
  const clear = { paddingTop: underStatusBar ? 0 : top, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { backgroundColor }, clear]}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** The space at each side that centers one column, or with `broad` a wide window's worth. */
export function useColumnInset(broad?: boolean): number {
  const { left, right } = useSafeAreaInsets();
  const { width, gutter } = useLayout();
  const spare = width - left - right - (broad ? WIDE_WIDTH : COLUMN_WIDTH);
  return Math.max(gutter, spare / 2);
}

export function useColumnPadding(broad?: boolean): ViewStyle {
  return { paddingHorizontal: useColumnInset(broad) };
}

interface ColumnProps extends ViewProps {
  broad?: boolean;
}

export function Column({ broad, style, ...rest }: ColumnProps) {
  return <View {...rest} style={[useColumnPadding(broad), style]} />;
}

/** The padding around buttons that are pinned above the home bar. */
export function useFooterPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const edge = useLayout().short ? space.xs : space.s;
  return { gap: space.xs, paddingTop: edge, paddingBottom: Math.max(bottom, edge + space.xxs) };
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
