import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '@providers/ServicesProvider';
import {COMMAND_PHRASES, findSpokenCommand, type HandsFreeCommand} from '@services/handsFree/commands';
import type {VoiceProblem} from '@services/handsFree/VoiceRecognizer';
import {useAppSelector} from '@store/hooks';
import {selectLanguage} from '@store/settingsSlice';

interface VoiceState {
  isListening: boolean;
  problem: VoiceProblem | null;
  retryListening(): Promise<void>;
}

/** Listens while `isEnabled`. The microphone is closed while the app speaks, so that it cannot command itself. */
export function useSpokenInput(
  isEnabled: boolean,
  onCommand: (command: HandsFreeCommand) => void,
): VoiceState {
  const {voiceRecognizer, speechSynthesizer} = useServices();
  const language = useAppSelector(selectLanguage);
  const [isAppSpeaking, setIsAppSpeaking] = useState(() => speechSynthesizer.isSpeaking());
  const [isListening, setIsListening] = useState(false);
  const [problem, setProblem] = useState<VoiceProblem | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  const handleUtterance = useEffectEvent((transcript: string) => {
    const command = findSpokenCommand(transcript, language);
    if (command) onCommand(command);
  });

  useEffect(() => speechSynthesizer.subscribe(setIsAppSpeaking), [speechSynthesizer]);

  useEffect(() => {
    if (!isEnabled || isAppSpeaking) return;
    const phrases = Object.values(COMMAND_PHRASES[language]).flat();
    const stopListening = voiceRecognizer.startListening(language, phrases, {
      onStart() {
        setIsListening(true);
        setProblem(null);
      },
      onUtterance: transcript => handleUtterance(transcript),
      onProblem(newProblem) {
        setIsListening(false);
        setProblem(newProblem);
      },
    });
    return () => {
      stopListening();
      setIsListening(false);
    };
  }, [voiceRecognizer, language, isEnabled, isAppSpeaking, retryCount]);

  async function retryListening(): Promise<void> {
    setProblem(await voiceRecognizer.requestAccess(language));
    setRetryCount(count => count + 1);
  }

  return {isListening, problem, retryListening};
}
