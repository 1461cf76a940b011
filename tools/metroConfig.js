const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** The bundler's settings for any Expo root in this repository. */
exports.metroConfigFor = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  // Each module loads when it is first used, so the first screen waits only for its own code.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
