import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import colors from '../../assets/brand/colors.json';
import fonts from '../../assets/fonts.json';
import { version } from '../../package.json';

const ROOT = path.join(__dirname, '../..');
const APP_ID = 'app.sorrel.reset';

let copy;

const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8');
const readPlist = (file) => plist.parse(read(`ios/Sorrel/${file}`));
const readXml = (file) => XML.parseXMLAsync(read(`android/app/src/main/${file}`));
const nameOf = (element) => element.$['android:name'];
const valuesOf = (elements) => Object.fromEntries(elements.map(({ $, _ }) => [$.name, _]));

beforeAll(() => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), 'sorrel-prebuild-'));
  for (const entry of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    fs.cpSync(path.join(ROOT, entry), path.join(copy, entry), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => fs.rmSync(copy, { recursive: true }));

describe('the Android project', () => {
  let manifest, application;

  beforeAll(async () => {
    ({ manifest } = await readXml('AndroidManifest.xml'));
    [application] = manifest.application;
  });

  test('has the name, identifier, version and scheme', async () => {
    const { resources } = await readXml('res/values/strings.xml');
    expect(valuesOf(resources.string).app_name).toBe('Sorrel');
    expect(read('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
    expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
    const links = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
    expect(links.map(({ $ }) => $['android:scheme'])).toEqual(['sorrel']);
  });

  test('asks for these permissions alone, and strips those that libraries bring', () => {
    const marked = (marker) =>
      manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] === marker)
        .map(nameOf)
        .sort();
    expect(marked(undefined)).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
    expect(marked('remove')).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['cloud-backup', 'device-transfer'])('keeps all data out of %s', async (route) => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = await readXml('res/xml/data_extraction_rules.xml');
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(rules['data-extraction-rules'][route]).toEqual([
      { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) },
    ]);
  });

  test('has no audio service, Firebase project or remote updates', () => {
    expect(application.service).toBeUndefined();
    expect(read('android/app/build.gradle')).not.toContain('google-services');
    const updates = application['meta-data'].find(
      (item) => nameOf(item) === 'expo.modules.updates.ENABLED',
    );
    expect(updates.$['android:value']).toBe('false');
  });

  test('rotates and folds without restarting', () => {
    const { $ } = application.activity[0];
    expect($['android:screenOrientation']).toBe('unspecified');
    expect($['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining([
        'orientation',
        'screenSize',
        'screenLayout',
        'smallestScreenSize',
        'uiMode',
      ]),
    );
  });

  test('is not mirrored on a right-to-left phone', async () => {
    const { resources } = await readXml('res/values/strings.xml');
    expect(valuesOf(resources.string).ExpoLocalization_supportsRTL).toBe('false');
  });

  test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('colors the %s splash, window and pickers', async (theme, folder) => {
    const palette = valuesOf((await readXml(`res/${folder}/colors.xml`)).resources.color);
    const { style } = (await readXml('res/values/styles.xml')).resources;
    const attributes = valuesOf(style.flatMap(({ item }) => item));
    const colorOf = (attribute) => palette[attributes[attribute].replace('@color/', '')];
    expect(colorOf('windowSplashScreenBackground')).toBe(colors.page[theme]);
    expect(colorOf('android:windowBackground')).toBe(colors.page[theme]);
    expect(colorOf('colorAccent')).toBe(colors.control[theme]);
  });

  test('has adaptive, monochrome and notification icons', async () => {
    const icon = (await readXml('res/mipmap-anydpi-v26/ic_launcher.xml'))['adaptive-icon'];
    expect(Object.keys(icon)).toEqual(
      expect.arrayContaining(['background', 'foreground', 'monochrome']),
    );
    expect(application['meta-data'].map(nameOf)).toContain(
      'expo.modules.notifications.default_notification_icon',
    );
  });
});

describe('the iOS project', () => {
  let info, project;

  beforeAll(() => {
    info = readPlist('Info.plist');
    project = read('ios/Sorrel.xcodeproj/project.pbxproj');
  });

  test('has the name, identifier, version and scheme', () => {
    expect(info).toMatchObject({
      CFBundleDisplayName: 'Sorrel',
      CFBundleShortVersionString: version,
      ITSAppUsesNonExemptEncryption: false,
    });
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('sorrel');
    expect(project).toContain(`PRODUCT_BUNDLE_IDENTIFIER = "${APP_ID}"`);
  });

  test('runs on phones and tablets, in every orientation and in split view', () => {
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(info.UIRequiresFullScreen).toBe(false);
  });

  test('uses the scene life cycle', () => {
    const scenes = info.UIApplicationSceneManifest.UISceneConfigurations;
    expect(scenes.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test('has no entitlement, push included', () => {
    expect(Object.keys(readPlist('Sorrel.entitlements'))).toEqual([]);
  });

  test('has no background mode, and no prompt for the microphone or anything else', () => {
    expect(
      Object.keys(info).filter((key) => /UsageDescription|UIBackgroundModes/.test(key)),
    ).toEqual([]);
  });

  test('does not opt stored data into backups, or fetch remote updates', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBeUndefined();
    expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  test('declares no tracking, no collected data and its reasons for system APIs', () => {
    const { NSPrivacyAccessedAPITypes: apis, ...privacy } = readPlist('PrivacyInfo.xcprivacy');
    expect(privacy).toEqual({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
    expect(
      Object.fromEntries(
        apis.map((api) => [api.NSPrivacyAccessedAPIType, api.NSPrivacyAccessedAPITypeReasons]),
      ),
    ).toEqual({
      NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
      NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
      NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
      NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
    });
    expect(project).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  test('has a light and a dark splash, and forces no color behind the app', () => {
    expect(info.UIUserInterfaceStyle).toBe('Automatic');
    expect(info.RCTRootViewBackgroundColor).toBeUndefined();
    const splash = JSON.parse(
      read('ios/Sorrel/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    );
    expect(splash.colors.map(({ appearances }) => appearances?.[0].value)).toEqual([
      undefined,
      'dark',
    ]);
  });
});

describe.each(Object.values(fonts))('the font $postScriptName', (font) => {
  test('has that name in its file', () => {
    const utf16BigEndianName = Buffer.from(font.postScriptName, 'utf16le').swap16();
    expect(fs.readFileSync(require.resolve(font.path)).includes(utf16BigEndianName)).toBe(true);
  });

  test('is embedded in the iOS project', () => {
    expect(readPlist('Info.plist').UIAppFonts).toContain(path.basename(font.path));
  });

  test('is registered in the Android project', () => {
    const mainApplication = read('android/app/src/main/java/app/sorrel/reset/MainApplication.kt');
    expect(mainApplication).toContain(`addCustomFont(this, "${font.postScriptName}"`);
  });
});
