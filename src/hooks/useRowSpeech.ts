import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAnnouncement} from '@components/common/useAnnouncement';
import {formatAnnouncement} from '@components/projects/statusText';
import {useServices} from '@providers/ServicesProvider';
import {useAppSelector} from '@store/hooks';
import type {ProjectSummary} from '@store/projects/summary';
import {selectSettings} from '@store/settingsSlice';
import {useVoiceAvailability} from './useVoiceAvailability';

/** Announces each row to a screen reader, and returns a function that reads a row aloud. */
export function useRowSpeech(summary: ProjectSummary): (spokenSummary: ProjectSummary) => void {
  const {speechSynthesizer} = useServices();
  const {rowSpeechEnabled, language} = useAppSelector(selectSettings);
  const hasVoice = useVoiceAvailability(rowSpeechEnabled);

  // A screen reader would talk over the voice.
  useAnnouncement(rowSpeechEnabled && hasVoice !== false ? null : formatAnnouncement(summary, language));
  useFocusEffect(useCallback(() => () => speechSynthesizer.stopSpeaking(), [speechSynthesizer]));

  return spokenSummary =>
    void speechSynthesizer.speakText(formatAnnouncement(spokenSummary, language), language);
}
