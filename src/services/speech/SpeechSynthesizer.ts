import type * as ExpoSpeech from 'expo-speech';
import {Platform} from 'react-native';
import type {Language} from '@constants/languages';

/** The part of expo-speech that the app uses. */
export type SpeechEngine = Pick<typeof ExpoSpeech, 'speak' | 'stop' | 'getAvailableVoicesAsync'>;

// No callback fires when Android's engine refuses an utterance or was shut down, and iOS reports no errors.
export const START_TIMEOUT_MS = 5000;
const TIMEOUT_MS_PER_CHARACTER = 400;

const VOICE_LOCALES: Record<Language, {tag: string; pattern: RegExp}> = {
  en: {tag: 'en-US', pattern: /^en\b/},
  es: {tag: 'es-ES', pattern: /^es\b/},
  ja: {tag: 'ja-JP', pattern: /^ja\b/},
  ko: {tag: 'ko-KR', pattern: /^ko\b/},
  // zh-HK is Cantonese.
  'zh-Hans': {tag: 'zh-CN', pattern: /^zh\b(?!-HK)/},
};

interface Utterance {
  resolve: () => void;
  timer?: ReturnType<typeof setTimeout>;
}

/** Reads one text at a time with the system voice. */
export class SpeechSynthesizer {
  private readonly listeners = new Set<(isSpeaking: boolean) => void>();
  private utterance: Utterance | null = null;
  private initialization: Promise<unknown> | null = null;

  constructor(private readonly engine: SpeechEngine) {}

  /** Without a voice, both platforms read the text in the phone's own language, so check before speaking. */
  async hasVoice(language: Language): Promise<boolean> {
    // Android rejects when its engine cannot list voices.
    const voices = await this.engine.getAvailableVoicesAsync().catch(() => []);
    return voices.some(voice => VOICE_LOCALES[language].pattern.test(voice.language));
  }

  /** Interrupts any current text. Resolves when `text` ends, is interrupted, fails or times out. */
  speakText(text: string, language: Language): Promise<void> {
    this.stopSpeaking();
    return new Promise(resolve => {
      const utterance: Utterance = {resolve};
      this.setUtterance(utterance);
      this.restartTimer(utterance, START_TIMEOUT_MS);
      // Android queues an utterance until its engine has started, and stop() does not clear that queue.
      // The voice list resolves only after the engine has started.
      this.initialization ??= this.hasVoice(language);
      void this.initialization.then(() => this.startUtterance(utterance, text, language));
    });
  }

  stopSpeaking(): void {
    if (!this.utterance) return;
    this.endUtterance(this.utterance);
    void this.engine.stop();
  }

  /** True from a call of speakText until its promise resolves. */
  isSpeaking(): boolean {
    return this.utterance !== null;
  }

  /** Calls `listener` on each change of isSpeaking. Returns the unsubscribe function. */
  subscribe(listener: (isSpeaking: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private startUtterance(utterance: Utterance, text: string, language: Language): void {
    if (utterance !== this.utterance) return;
    const {tag} = VOICE_LOCALES[language];
    const handleEnd = (): void => this.endUtterance(utterance);
    this.engine.speak(text, {
      // Android passes this to Locale(language), which takes a language code and not a tag.
      language: Platform.OS === 'android' ? tag.split('-')[0] : tag,
      // On iOS the app's session follows the silent switch, and the speech recognizer reconfigures it.
      useApplicationAudioSession: false,
      onStart: () => this.restartTimer(utterance, START_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER),
      onDone: handleEnd,
      onStopped: handleEnd,
      onError: handleEnd,
    });
  }

  private restartTimer(utterance: Utterance, timeoutMs: number): void {
    if (utterance !== this.utterance) return;
    clearTimeout(utterance.timer);
    utterance.timer = setTimeout(() => this.stopSpeaking(), timeoutMs);
  }

  private endUtterance(utterance: Utterance): void {
    if (utterance !== this.utterance) return;
    clearTimeout(utterance.timer);
    this.setUtterance(null);
    utterance.resolve();
  }

  private setUtterance(utterance: Utterance | null): void {
    this.utterance = utterance;
    this.listeners.forEach(listener => listener(utterance !== null));
  }
}
