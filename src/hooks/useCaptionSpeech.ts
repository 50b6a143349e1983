import {useEffect} from 'react';
import {useAnnouncement} from '@components/common/useAnnouncement';
import {useServices} from '@providers/ServicesProvider';
import {useAppSelector} from '@store/hooks';
import type {PlaybackController} from '@store/PlaybackController';
import {selectSettings} from '@store/settingsSlice';
import {useVoiceAvailability} from './useVoiceAvailability';

/** Reads a playing step's caption aloud, if chosen, and has playback wait for it. Otherwise announces it. */
export function useCaptionSpeech(playback: PlaybackController, caption: string): {isVoiceMissing: boolean} {
  const {speechSynthesizer} = useServices();
  const {captionSpeechEnabled, language} = useAppSelector(selectSettings);
  const isPlaying = useAppSelector(({player}) => player.status === 'playing');
  const hasVoice = useVoiceAvailability(captionSpeechEnabled);

  // A screen reader would talk over the voice.
  useAnnouncement(captionSpeechEnabled && hasVoice !== false ? null : caption);

  useEffect(() => {
    if (!hasVoice || !isPlaying) return;
    let isCurrent = true;
    playback.setStepEndBlocked(true);
    void speechSynthesizer.speakText(caption, language).then(() => {
      if (isCurrent) playback.setStepEndBlocked(false);
    });
    return () => {
      isCurrent = false;
      speechSynthesizer.stopSpeaking();
      playback.setStepEndBlocked(false);
    };
  }, [playback, speechSynthesizer, hasVoice, isPlaying, caption, language]);

  return {isVoiceMissing: hasVoice === false};
}
