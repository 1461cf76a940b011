import { type ExpoConfig, getConfig } from 'expo/config';
import path from 'node:path';

const root = path.resolve(__dirname, '..');
const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = getConfig(
  root,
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
  web: { favicon: path.join(root, 'assets/brand/favicon.png') },
};

export default config;
