import type { ExpoConfig } from 'expo/config';

import colors from './assets/brand/colors.json';
import fonts from './assets/fonts.json';
import { version } from './package.json';

const APP_ID = 'app.sorrel.reset';
/** Both stores refuse an upload that repeats this number. */
const BUILD_NUMBER = 1;

/** What the linked libraries declare in their own privacy manifests. */
const REQUIRED_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

const config: ExpoConfig = {
  name: 'Sorrel',
  slug: 'sorrel',
  scheme: 'sorrel',
  version,
  orientation: 'default',
  icon: './assets/brand/icon.png',
  web: { favicon: './assets/brand/favicon.png' },
  // No `backgroundColor`: it takes one color, which would flash behind the other theme.
  userInterfaceStyle: 'automatic',
  primaryColor: colors.iconGround,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: colors.iconGround,
    },
    allowBackup: false,
    // Google Play keeps USE_EXACT_ALARM for alarm and calendar apps; this one the user grants.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Plugins edit a file in reverse order, so this one has to come before expo-notifications.
    './plugins/withoutPushEntitlement',
    './plugins/withoutDeviceTransfer',
    [
      './plugins/withAndroidTheme',
      { 'android:windowBackground': colors.page, colorAccent: colors.control },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-font',
      {
        // iOS resolves `fontFamily` by PostScript name. Android registers each font under the same name.
        ios: { fonts: Object.values(fonts).map(({ path }) => path) },
        android: {
          fonts: Object.values(fonts).map(({ postScriptName, path, weight }) => ({
            fontFamily: postScriptName,
            fontDefinitions: [{ path, weight }],
          })),
        },
      },
    ],
    'expo-iap',
    // The app is in English only, so a right-to-left phone must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: colors.vein }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-light.png',
        imageWidth: 160,
        backgroundColor: colors.page.light,
        dark: { image: './assets/brand/splash-dark.png', backgroundColor: colors.page.dark },
      },
    ],
  ],
};

export default config;
