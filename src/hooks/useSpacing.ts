import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, space, WIDE_WIDTH } from '../constants/layout';
import { useLayout } from '../context/LayoutContext';

/** The horizontal inset that centers content of `COLUMN_WIDTH`, or of `WIDE_WIDTH` if `isWide`. */
export function useColumnInset(isWide?: boolean): number {
  const { left, right } = useSafeAreaInsets();
  const { width, gutter } = useLayout();
  const unusedWidth = width - left - right - (isWide ? WIDE_WIDTH : COLUMN_WIDTH);
  return Math.max(gutter, unusedWidth / 2);
}

export function useColumnPadding(isWide?: boolean): ViewStyle {
  return { paddingHorizontal: useColumnInset(isWide) };
}

/** The padding of a fixed footer, including the bottom safe-area inset. */
export function useFooterPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const paddingTop = useLayout().short ? space.xs : space.s;
  return { gap: space.xs, paddingTop, paddingBottom: Math.max(bottom, paddingTop + space.xxs) };
}
