import {getLocales} from 'expo-localization';
import {ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionOptions} from 'expo-speech-recognition';
import {Platform} from 'react-native';
import type {Language} from '@constants/languages';
import {RecognitionLoop} from './RecognitionLoop';
import type {VoiceProblem, VoiceRecognizer} from './VoiceRecognizer';

/** Below Android 13, `requiresOnDeviceRecognition` is only a preference, and audio can reach a server. */
const MIN_ANDROID_API_LEVEL = 33;

// Android names Mandarin cmn-Hans-CN.
const LOCALE_PATTERNS: Record<Language, RegExp> = {
  en: /^en\b/,
  es: /^es\b/,
  ja: /^ja\b/,
  ko: /^ko\b/,
  'zh-Hans': /^(zh-CN|(zh|cmn)-Hans)\b/,
};

const SESSION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  // Android beeps at the start of every session that is not continuous.
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  // The default category pauses the user's music.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'mixWithOthers'],
    mode: 'default',
  },
};

type LocaleResult = {locale: string} | {problem: VoiceProblem};

// Only the microphone is requested. iOS needs the speech recognition permission for its servers alone.
export const deviceVoiceRecognizer: VoiceRecognizer = {
  async requestAccess(language) {
    const result = await findOnDeviceLocale(language);
    if ('problem' in result) return result.problem;
    const {granted} = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
    return granted ? null : 'permissionDenied';
  },

  startListening(language, phrases, listener) {
    let loop: RecognitionLoop | undefined;
    let isStopped = false;
    void Promise.all([
      findOnDeviceLocale(language),
      ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync(),
    ]).then(([result, {granted}]) => {
      if (isStopped) return;
      if ('problem' in result) return listener.onProblem(result.problem);
      if (!granted) return listener.onProblem('permissionDenied');
      const options = {...SESSION_OPTIONS, lang: result.locale, contextualStrings: phrases};
      loop = new RecognitionLoop(ExpoSpeechRecognitionModule, options, listener);
    });
    return () => {
      isStopped = true;
      loop?.stop();
    };
  },
};

async function findOnDeviceLocale(language: Language): Promise<LocaleResult> {
  const locales = Platform.OS === 'android' ? await listAndroidLocales() : listIosLocales();
  if (!locales) return {problem: 'unsupported'};
  const locale = locales.find(candidate => LOCALE_PATTERNS[language].test(candidate));
  return locale ? {locale} : {problem: 'languageMissing'};
}

/** Resolves to null when the phone has no on-device recognizer. */
async function listAndroidLocales(): Promise<string[] | null> {
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL) return null;
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return null;
  return ExpoSpeechRecognitionModule.getSupportedLocales({}).then(
    ({installedLocales}) => installedLocales,
    () => null,
  );
}

/**
 * On iOS the library drops `requiresOnDeviceRecognition` for a locale that has no on-device model, and reports
 * that support only for the phone's own locale. No other locale is safe to use.
 */
function listIosLocales(): string[] {
  const [{languageCode, languageRegionCode}] = getLocales();
  return ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
    ? [`${languageCode}-${languageRegionCode}`]
    : [];
}
