import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Dimensions, useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH, space, WIDE_FROM } from '../constants/layout';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

interface Layout {
  width: number;
  height: number;
  fontScale: number;
  largeText: boolean;
  /** A small phone, or a folded one. */
  narrow: boolean;
  gutter: number;
  /** There is room for panes side by side. */
  wide: boolean;
  /** There is room for columns of text side by side, at the user's text size. */
  roomy: boolean;
  /** A line holds few words, so things that share a row go one above the other. */
  cramped: boolean;
  /** A line holds one long word, and nothing beside it. */
  wordWide: boolean;
  /** The window holds few lines, so little can stay pinned. */
  short: boolean;
  reduceMotion: boolean;
}

const [LayoutContext, useLayout] = requiredContext<Layout>('layout');
export { useLayout };

function onDimensionsChange(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

function useReduceMotion(): boolean {
  const [reduceMotion, setReduceMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    return () => subscription.remove();
  }, []);
  return reduceMotion;
}

export function LayoutProvider({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const fontScale = useSyncExternalStore(onDimensionsChange, useServices().display.fontScale);
  const reduceMotion = useReduceMotion();
  const narrow = width < 360;
  const wide = width >= WIDE_FROM;
  const layout: Layout = {
    width,
    height,
    fontScale,
    largeText: fontScale > 1.3,
    narrow,
    gutter: narrow ? space.m : space.l,
    wide,
    roomy: wide && width / fontScale >= 600,
    cramped: Math.min(width, COLUMN_WIDTH) / fontScale < 275,
    wordWide: width / fontScale < 180,
    short: height / fontScale < 520,
    reduceMotion,
  };
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}
