const expoPreset = require('jest-expo/jest-preset');

const babel = expoPreset.transform['\\.[jt]sx?$'];

const onPhone = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': babel },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|@gorhom|lucide-react-native|standard-navigation))',
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/test/{unit,content,build}/**/*.test.ts'],
      transform: expoPreset.transform,
      transformIgnorePatterns: ['/node_modules/(?!expo/)'],
    },
    {
      ...onPhone,
      displayName: 'services',
      testMatch: ['<rootDir>/test/services/**/*.test.ts'],
    },
    {
      ...onPhone,
      displayName: 'screens',
      testMatch: ['<rootDir>/test/screens/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/screensSetup.ts'],
    },
  ],
};
