import { type ExpoConfig, getConfig } from 'expo/config';
import path from 'node:path';

const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = getConfig(
  path.resolve(__dirname, '..'),
  { skipPlugins: true },
).exp;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  web: { favicon: '../assets/brand/favicon.png' },
};

export default config;
