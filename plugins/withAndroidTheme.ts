import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { assignColorValue } = AndroidConfig.Colors;
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

interface ThemedColor {
  light: string;
  dark: string;
}

const withThemeColor: ConfigPlugin<[string, ThemedColor]> = (config, [attribute, color]) => {
  const name = `theme_${attribute.replace('android:', '')}`;
  const withLight = withAndroidColors(config, (colors) => {
    colors.modResults = assignColorValue(colors.modResults, { name, value: color.light });
    return colors;
  });
  const withDark = withAndroidColorsNight(withLight, (colors) => {
    colors.modResults = assignColorValue(colors.modResults, { name, value: color.dark });
    return colors;
  });
  return withAndroidStyles(withDark, (styles) => {
    styles.modResults = assignStylesValue(styles.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: attribute,
      value: `@color/${name}`,
    });
    return styles;
  });
};

/**
 * Gives attributes of the Android theme a light and a dark color. Without it the window is gray,
 * and the text cursor and the date and time pickers are teal.
 */
const withAndroidTheme: ConfigPlugin<Record<string, ThemedColor>> = (config, attributes) =>
  Object.entries(attributes).reduce(withThemeColor, config);

// Expo loads a plugin through its default export.
export default withAndroidTheme;
