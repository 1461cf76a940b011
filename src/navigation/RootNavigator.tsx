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

export type Place = NavigationState | undefined;

interface RootNavigatorProps {
  /** The open screens, kept outside React: Android remounts the app when the text size changes. */
  place: Settable<Place>;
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

export function RootNavigator({ place }: RootNavigatorProps) {
  const cookbook = useCookbook();
  const dark = useScheme() === 'dark';
  const { page } = useColors();
  const [drawn, setDrawn] = useState(false);

  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => <CrashPage onRetry={resetErrorBoundary} />}
      onReset={() => place.set(undefined)}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      <NavigationContainer
        theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }}
        linking={linksFor(cookbook)}
        documentTitle={{ enabled: false }}
        initialState={place.get()}
        onStateChange={place.set}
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
