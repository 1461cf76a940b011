import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';

import type { TabParams } from './routes';

/** The most likely next tap comes first. */
const LATER_TABS: readonly (keyof TabParams)[] = ['Shopping', 'Library', 'Overview', 'Settings'];
/** Leaves room for a tap to be answered between two tabs. */
const BREATHER_MS = 300;

/** Draws the other tabs one by one after the first screen, so that their first tap is instant too. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation']) {
  const [loaded, setLoaded] = useState(0);
  useEffect(() => {
    const name = LATER_TABS[loaded];
    if (!name) return undefined;
    const timeout = setTimeout(() => {
      navigation.preload(name);
      setLoaded(loaded + 1);
    }, BREATHER_MS);
    return () => clearTimeout(timeout);
  }, [loaded, navigation]);
}
