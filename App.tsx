import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useSyncExternalStore } from 'react';

import { AppProviders } from './src/context/AppProviders';
import type { Cookbook } from './src/domain/content';
import { RootNavigator, type RootNavigationState } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';
import { observable } from './src/store/observable';
import { openStore, type Store } from './src/store/store';

/** Returns the root component. Its store, cookbook and navigation state persist across remounts. */
export function createApp(loadContent: () => Cookbook, services: Services) {
  void preventAutoHideAsync();
  const navigationState = observable<RootNavigationState>(undefined);
  const loadedStore = observable<Store | undefined>(undefined);
  void openStore(services.storage, () => services.locale.units()).then(loadedStore.set);
  // After `openStore`, so that content validation overlaps the native storage reads.
  const cookbook = loadContent();

  return function App() {
    const store = useSyncExternalStore(loadedStore.subscribe, loadedStore.get);
    useEffect(() => {
      if (store) hideSplash();
    }, [store]);

    if (!store) return null;
    return (
      <AppProviders cookbook={cookbook} services={services} store={store}>
        <RootNavigator navigationState={navigationState} />
      </AppProviders>
    );
  };
}
