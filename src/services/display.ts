import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, PixelRatio } from 'react-native';

import type { Preferences } from '../domain/records';

export interface DisplayService {
  fontScale: () => number;
  /** Makes what the system draws (keyboard, pickers, the window while it rotates) match the app. */
  applyTheme: (theme: Preferences['theme'], background: string) => void;
}

export const deviceDisplay: DisplayService = {
  fontScale: () => PixelRatio.getFontScale(),
  applyTheme(theme, background) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    void setBackgroundColorAsync(background);
  },
};
