import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type {VoiceListener, VoiceProblem} from './VoiceRecognizer';

/** An utterance ends when its transcript has not changed for this long. iOS 17 sends no final result. */
export const UTTERANCE_TIMEOUT_MS = 600;
/** Precedes each native session, so that it hears neither the end of the last utterance nor the app's speech. */
export const SESSION_DELAY_MS = 300;
const MAX_CONSECUTIVE_FAILURES = 5;

const FATAL_ERRORS: Partial<Record<ExpoSpeechRecognitionErrorCode, VoiceProblem>> = {
  'not-allowed': 'permissionDenied',
  'language-not-supported': 'languageMissing',
  'service-not-allowed': 'languageMissing',
};
const NORMAL_ENDINGS: ExpoSpeechRecognitionErrorCode[] = ['aborted', 'no-speech', 'speech-timeout'];

/**
 * Runs one native session per utterance. A session revises and repeats its transcript, so aborting it after each
 * utterance is what makes that utterance count once.
 */
export class RecognitionLoop {
  private readonly subscriptions: {remove(): void}[];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private transcript = '';
  private isRecording = false;
  private failureCount = 0;

  constructor(
    private readonly engine: Pick<typeof ExpoSpeechRecognitionModule, 'start' | 'abort' | 'addListener'>,
    private readonly options: ExpoSpeechRecognitionOptions,
    private readonly listener: VoiceListener,
  ) {
    this.subscriptions = [
      engine.addListener('start', () => listener.onStart()),
      engine.addListener('result', ({results}) => this.handleTranscript(results[0]?.transcript ?? '')),
      engine.addListener('error', ({error}) => this.handleError(error)),
      engine.addListener('end', () => this.handleEnd()),
    ];
    this.scheduleSession();
  }

  stop(): void {
    this.subscriptions.forEach(subscription => subscription.remove());
    this.abortSession();
  }

  private scheduleSession(): void {
    this.setTimer(SESSION_DELAY_MS, () => {
      this.isRecording = true;
      this.engine.start(this.options);
    });
  }

  private abortSession(): void {
    clearTimeout(this.timer);
    if (this.isRecording) this.engine.abort();
    this.isRecording = false;
  }

  private handleTranscript(transcript: string): void {
    if (!this.isRecording || transcript.trim() === '' || transcript === this.transcript) return;
    this.transcript = transcript;
    this.setTimer(UTTERANCE_TIMEOUT_MS, () => {
      this.abortSession();
      this.flushTranscript();
    });
  }

  private flushTranscript(): void {
    const {transcript} = this;
    this.transcript = '';
    if (transcript) this.listener.onUtterance(transcript);
  }

  private handleError(error: ExpoSpeechRecognitionErrorCode): void {
    this.failureCount = NORMAL_ENDINGS.includes(error) ? 0 : this.failureCount + 1;
    const problem = FATAL_ERRORS[error] ?? (this.failureCount >= MAX_CONSECUTIVE_FAILURES ? 'failed' : null);
    if (!problem) return;
    this.stop();
    this.listener.onProblem(problem);
  }

  private handleEnd(): void {
    this.isRecording = false;
    this.scheduleSession();
    this.flushTranscript();
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
