import {execFileSync} from 'node:child_process';
import sharp from 'sharp';
import {LANGUAGES} from '@constants/languages';
import {FONT_WEIGHTS, getFontFamily} from '@styles/fonts';
import {getThemeColors} from '@styles/themeColors';

// The configuration after every config plugin has run, including the native manifests.
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  }),
);
const {infoPlist} = config._internal.modResults.ios;
const {manifest} = config._internal.modResults.android.manifest;
const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');

test('both platforms have the application identifier', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['app.purlscope', 'app.purlscope']);
});

test('iOS adopts the scene life cycle', () => {
  const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    {UISceneDelegateClassName: 'EXExpoAppSceneDelegate'},
  ]);
});

test('Android requests only the permissions for the gallery, photos, haptics and voice commands', () => {
  const requestedNames = manifest['uses-permission']
    .filter(({$}) => $['tools:node'] !== 'remove')
    .map(({$}) => $['android:name'].replace('android.permission.', ''));
  expect(requestedNames.sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('no library can add the Android permission SYSTEM_ALERT_WINDOW', () => {
  expect(manifest['uses-permission']).toContainEqual({
    $: {'android:name': 'android.permission.SYSTEM_ALERT_WINDOW', 'tools:node': 'remove'},
  });
});

test('neither platform can play or record in the background', () => {
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  expect(manifest.application[0]).not.toHaveProperty('service');
});

test.each([
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
])('%s has a different text in each language', key => {
  const prompts = LANGUAGES.map(language => config.locales[language].ios[key]).filter(Boolean);
  expect(new Set(prompts).size).toBe(LANGUAGES.length);
});

test('the default permission prompts are the English ones', () => {
  expect(infoPlist).toMatchObject(config.locales.en.ios);
});

test('the supported languages are declared to the OS', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
});

test('every font family is embedded', () => {
  const fileNames = LANGUAGES.flatMap(language =>
    FONT_WEIGHTS.map(weight => `${getFontFamily(language, weight)}.ttf`),
  );
  expect([...infoPlist.UIAppFonts].sort()).toEqual([...new Set(fileNames)].sort());
});

test('the splash screen has the page colour of each scheme', () => {
  expect([splash.backgroundColor, splash.dark.backgroundColor]).toEqual([
    getThemeColors('red', 'light').page,
    getThemeColors('red', 'dark').page,
  ]);
});

test.each([config.icon, splash.image, ...Object.values(config.android.adaptiveIcon)])(
  '%s is a 1024 px square PNG',
  async imagePath => {
    expect(await sharp(imagePath).metadata()).toMatchObject({format: 'png', width: 1024, height: 1024});
  },
);

test('the iOS icon is opaque', async () => {
  expect((await sharp(config.icon).metadata()).hasAlpha).toBe(false);
});
