const {readdirSync} = require('node:fs');
const path = require('node:path');
const {version} = require('./package.json');

const APPLICATION_ID = 'app.purlscope';
const ICON_DIRECTORY = './src/assets/icons';
const FONT_DIRECTORY = './src/assets/fonts';
const LOCALE_DIRECTORY = './src/i18n/locales';

const listDirectory = directory =>
  readdirSync(path.join(__dirname, directory)).filter(name => !name.startsWith('.'));
const getPermissionPrompts = language => require(`${LOCALE_DIRECTORY}/${language}/permissions.json`);

const languages = listDirectory(LOCALE_DIRECTORY);
const defaultPrompts = getPermissionPrompts('en');
const microphonePermission = defaultPrompts.NSMicrophoneUsageDescription;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Purlscope',
  slug: 'purlscope',
  scheme: 'purlscope',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: `${ICON_DIRECTORY}/icon.png`,
  locales: Object.fromEntries(languages.map(language => [language, {ios: getPermissionPrompts(language)}])),
  ios: {bundleIdentifier: APPLICATION_ID, supportsTablet: true, config: {usesNonExemptEncryption: false}},
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/adaptive-foreground.png`,
      backgroundImage: `${ICON_DIRECTORY}/adaptive-background.png`,
      monochromeImage: `${ICON_DIRECTORY}/adaptive-monochrome.png`,
    },
    // Expo's project template declares it.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-audio', {enableBackgroundPlayback: false, microphonePermission}],
    // iOS 27 asserts at launch unless the app adopts the scene life cycle.
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    ['expo-font', {fonts: listDirectory(FONT_DIRECTORY).map(name => `${FONT_DIRECTORY}/${name}`)}],
    [
      'expo-image-picker',
      {
        cameraPermission: defaultPrompts.NSCameraUsageDescription,
        photosPermission: defaultPrompts.NSPhotoLibraryUsageDescription,
        microphonePermission,
      },
    ],
    ['expo-localization', {supportedLocales: languages}],
    [
      'expo-speech-recognition',
      {microphonePermission, speechRecognitionPermission: defaultPrompts.NSSpeechRecognitionUsageDescription},
    ],
    [
      'expo-splash-screen',
      {
        image: `${ICON_DIRECTORY}/splash.png`,
        imageWidth: 160,
        backgroundColor: '#f2f2f2',
        dark: {backgroundColor: '#121316'},
      },
    ],
  ],
};
