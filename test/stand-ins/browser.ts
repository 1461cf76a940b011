import type { DisplayService } from '../../src/services/display';
import type { SharingService } from '../../src/services/sharing';

/** A desktop browser has no share sheet, so the text goes to the clipboard. */
export const browserSharing: SharingService = {
  shareText: (text) => navigator.clipboard.writeText(text),
};

/** Chromium enlarges the text itself only while it emulates a phone. */
export function createBrowserDisplay(fontScale: number): DisplayService {
  const { style } = document.documentElement;
  style.setProperty('-webkit-text-size-adjust', `${fontScale * 100}%`);
  return {
    fontScale: () => fontScale,
    applyTheme(theme, background) {
      style.colorScheme = theme === 'system' ? 'light dark' : theme;
      style.backgroundColor = background;
    },
  };
}
