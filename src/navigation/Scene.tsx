import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { CrashPage } from '../screens/crash/CrashPage';

function CrashedScreen({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  const onBack = navigation.canGoBack() ? () => navigation.goBack() : undefined;
  return <CrashPage onRetry={resetErrorBoundary} onBack={onBack} />;
}

/**
 * Wraps every screen. A crash stays in the screen it happens in, and a screen that is out of sight
 * keeps its layout and scroll position but cannot take the focus.
 */
export function Scene({ children }: { children: ReactNode }) {
  return (
    <View style={useIsFocused() ? styles.shown : styles.hidden}>
      <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>
    </View>
  );
}

// A phone takes such a screen out of the window. A browser needs `visibility`, which phones ignore.
const hidden = { flex: 1, visibility: 'hidden' };

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden });
