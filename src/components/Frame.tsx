import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorRole } from '../constants/colors';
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

const styles = StyleSheet.create({ frame: { flex: 1 } });
