import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { PlayfairDisplay_400Regular } from '@expo-google-fonts/playfair-display/400Regular';
import { loadAsync } from 'expo-font';

import { fontFamily } from '../constants/typography';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamily.regular]: DMSans_400Regular,
    [fontFamily.medium]: DMSans_500Medium,
    [fontFamily.bold]: DMSans_700Bold,
    [fontFamily.serif]: PlayfairDisplay_400Regular,
  });
}
