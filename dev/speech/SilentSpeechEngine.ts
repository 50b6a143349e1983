import type {SpeechOptions, Voice} from 'expo-speech';
import type {SpeechEngine} from '@services/speech/SpeechSynthesizer';

export const SPEECH_MS_PER_CHARACTER = 60;

/** Stands in for expo-speech: records each text, and takes as long as a voice would, without sound. */
export class SilentSpeechEngine implements SpeechEngine {
  /** Assign to simulate a phone with other voices. */
  voiceLanguageTags = ['en-US', 'es-ES', 'ja-JP', 'ko-KR', 'zh-CN'];
  readonly spokenTexts: string[] = [];
  private cancelUtterance: (() => void) | null = null;

  async getAvailableVoicesAsync(): Promise<Voice[]> {
    return this.voiceLanguageTags.map(language => ({language}) as Voice);
  }

  speak(text: string, options: SpeechOptions = {}): void {
    const {onStart, onDone, onStopped} = options as Record<string, (() => void) | undefined>;
    this.spokenTexts.push(text);
    onStart?.();
    const timer = setTimeout(() => {
      this.cancelUtterance = null;
      onDone?.();
    }, text.length * SPEECH_MS_PER_CHARACTER);
    this.cancelUtterance = () => {
      clearTimeout(timer);
      onStopped?.();
    };
  }

  async stop(): Promise<void> {
    this.cancelUtterance?.();
    this.cancelUtterance = null;
  }
}
