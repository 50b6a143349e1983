import type {Language} from '@constants/languages';

export type VoiceProblem = 'permissionDenied' | 'languageMissing' | 'unsupported' | 'failed';

export interface VoiceListener {
  onStart(): void;
  /** Called once per utterance, after the speaker has paused. */
  onUtterance(transcript: string): void;
  /** Listening has stopped and will not resume. */
  onProblem(problem: VoiceProblem): void;
}

/** Recognizes speech on the device. No implementation may send audio over the network. */
export interface VoiceRecognizer {
  /** Prompts for the microphone if necessary. Resolves to what prevents listening, or null. */
  requestAccess(language: Language): Promise<VoiceProblem | null>;
  /** Never prompts. `phrases` biases the recognition. Returns the function that stops listening. */
  startListening(language: Language, phrases: string[], listener: VoiceListener): () => void;
}
