import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, palettes, type Scheme } from '../constants/colors';
import { SchemeContext } from '../context/ThemeContext';

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

/** Gives a hook for a style sheet that depends on the theme. Each theme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T) {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): T {
    return sheetFor(useScheme());
  };
}
