import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { CrashPage } from '../screens/crash/CrashPage';

function CrashedScreen({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  const onBack = navigation.canGoBack() ? () => navigation.goBack() : undefined;
  return <CrashPage onRetry={resetErrorBoundary} onBack={onBack} />;
}

/** Keeps a crash to the screen it happens in. Timers and the other screens carry on. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}
