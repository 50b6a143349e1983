import type {Language} from '@constants/languages';
import type {VoiceListener, VoiceProblem, VoiceRecognizer} from '@services/handsFree/VoiceRecognizer';

/** Stands in for the microphone. In the preview: `purlscope.services.voiceRecognizer.emitUtterance('next')`. */
export class ScriptedVoiceRecognizer implements VoiceRecognizer {
  /** Assign to simulate a phone that cannot listen. */
  problem: VoiceProblem | null = null;
  private readonly listeners = new Set<VoiceListener>();

  async requestAccess(): Promise<VoiceProblem | null> {
    return this.problem;
  }

  startListening(_language: Language, _phrases: string[], listener: VoiceListener): () => void {
    if (this.problem) {
      listener.onProblem(this.problem);
    } else {
      this.listeners.add(listener);
      listener.onStart();
    }
    return () => this.listeners.delete(listener);
  }

  isListening(): boolean {
    return this.listeners.size > 0;
  }

  emitUtterance(transcript: string): void {
    this.listeners.forEach(listener => listener.onUtterance(transcript));
  }
}
