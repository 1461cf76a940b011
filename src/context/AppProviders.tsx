import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Cookbook } from '../domain/content';
import type { Services } from '../services/services';
import type { Store } from '../store/store';
import { CookbookContext } from './CookbookContext';
import { LayoutProvider } from './LayoutContext';
import { PermissionProvider } from './PermissionContext';
import { ServicesContext } from './ServicesContext';
import { StoreContext } from './StoreContext';
import { ThemeProvider } from './ThemeContext';

interface AppProvidersProps {
  cookbook: Cookbook;
  services: Services;
  store: Store;
  children: ReactNode;
}

export function AppProviders({ cookbook, services, store, children }: AppProvidersProps) {
  return (
    <CookbookContext value={cookbook}>
      <ServicesContext value={services}>
        <StoreContext value={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PermissionProvider>
              <LayoutProvider>
                <ThemeProvider>{children}</ThemeProvider>
              </LayoutProvider>
            </PermissionProvider>
          </SafeAreaProvider>
        </StoreContext>
      </ServicesContext>
    </CookbookContext>
  );
}
