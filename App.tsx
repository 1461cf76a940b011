import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useSyncExternalStore } from 'react';

import { AppProviders } from './src/context/AppProviders';
import type { Cookbook } from './src/domain/content';
import { type Place, RootNavigator } from './src/navigation/RootNavigator';
import { loadFonts } from './src/services/fonts';
import type { Services } from './src/services/services';
import { observable } from './src/store/observable';
import { openStore, type Store } from './src/store/store';

/** Starts loading at once, and gives the root component. What it loads outlives any remount. */
export function createApp(loadContent: () => Cookbook, services: Services) {
  void preventAutoHideAsync();
  const place = observable<Place>(undefined);
  const opened = observable<Store | undefined>(undefined);
  const opening = openStore(services.storage, () => services.locale.units());
  // Settled, not fulfilled: the app is still usable in the system's typeface.
  void Promise.allSettled([loadFonts()]).then(async () => opened.set(await opening));
  // Last, so that the content is checked while the device reads storage and fonts.
  const cookbook = loadContent();

  return function App() {
    const store = useSyncExternalStore(opened.subscribe, opened.get);
    useEffect(() => {
      if (store) hideSplash();
    }, [store]);

    if (!store) return null;
    return (
      <AppProviders cookbook={cookbook} services={services} store={store}>
        <RootNavigator place={place} />
      </AppProviders>
    );
  };
}
