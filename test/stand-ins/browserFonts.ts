import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { PlayfairDisplay_400Regular } from '@expo-google-fonts/playfair-display/400Regular';

import { fontFamily } from '../../src/constants/typography';

/** Registers in the browser the fonts that the expo-font plugin embeds in a native build. */
export function registerBrowserFonts() {
  // In a web bundle, Metro resolves each font module to its URL.
  const urlsByFamily = {
    [fontFamily.regular]: DMSans_400Regular,
    [fontFamily.medium]: DMSans_500Medium,
    [fontFamily.bold]: DMSans_700Bold,
    [fontFamily.serif]: PlayfairDisplay_400Regular,
  };
  for (const [family, url] of Object.entries(urlsByFamily)) {
    const fontFace = new FontFace(family, `url("${url}")`);
    document.fonts.add(fontFace);
    void fontFace.load();
  }
}
