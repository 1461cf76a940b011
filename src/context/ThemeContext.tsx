import { createContext, type ReactNode, useLayoutEffect, useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type Scheme } from '../constants/colors';
import { useServices } from './ServicesContext';
import { useStore } from './StoreContext';

export const SchemeContext = createContext<Scheme>('light');

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { preferences } = useStore();
  const { display } = useServices();
  const theme = useSyncExternalStore(preferences.subscribe, () => preferences.get().theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;

  useLayoutEffect(() => display.applyTheme(theme, palettes[scheme].page), [display, theme, scheme]);

  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}
