import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  useLinkTo,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { StorageNotice } from '../components/StorageNotice';
import { ToastHost } from '../components/ToastHost';
import { useCookbook } from '../context/CookbookContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { useColors, useScheme } from '../hooks/useTheme';
import { useUpkeep } from '../hooks/useUpkeep';
import { CrashPage } from '../screens/crash/CrashPage';
import type { Settable } from '../store/observable';
import { linksFor } from './links';
import { StackNavigator } from './StackNavigator';

export type RootNavigationState = NavigationState | undefined;

interface RootNavigatorProps {
  /** Held outside React, because Android remounts the root when the font scale changes. */
  navigationState: Settable<RootNavigationState>;
}

/** What the first screen does not wait for. */
function Background() {
  const { notifications } = useServices();
  const linkTo = useLinkTo();
  const { preferences } = useStore();
  const open = useEffectEvent((link: string) => {
    if (preferences.get().noticeAcceptedAt) linkTo(link);
  });
  useUpkeep();
  useEffect(() => notifications.onOpen((link) => open(link)), [notifications]);
  return <ToastHost />;
}

export function RootNavigator({ navigationState }: RootNavigatorProps) {
  const cookbook = useCookbook();
  const dark = useScheme() === 'dark';
  const { page } = useColors();
  const [drawn, setDrawn] = useState(false);

  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => <CrashPage onRetry={resetErrorBoundary} />}
      onReset={() => navigationState.set(undefined)}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      <NavigationContainer
        theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }}
        linking={linksFor(cookbook)}
        documentTitle={{ enabled: false }}
        initialState={navigationState.get()}
        onStateChange={navigationState.set}
        onReady={() => requestAnimationFrame(() => setDrawn(true))}
      >
        <StorageNotice>
          <StackNavigator />
        </StorageNotice>
        {drawn && <Background />}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
