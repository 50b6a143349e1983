import {useEffect, useState} from 'react';
import {useScreenVisibility} from '@components/common/useScreenVisibility';
import type {Language} from '@constants/languages';
import {useServices} from '@providers/ServicesProvider';
import {useAppSelector} from '@store/hooks';
import {selectLanguage} from '@store/settingsSlice';

/**
 * Returns whether the phone has a voice for the app's language, or null while that is unknown or not
 * `isEnabled`. It checks again whenever the screen returns, since the user may have installed one.
 */
export function useVoiceAvailability(isEnabled: boolean): boolean | null {
  const {speechSynthesizer} = useServices();
  const language = useAppSelector(selectLanguage);
  const isVisible = useScreenVisibility();
  const [results, setResults] = useState<Partial<Record<Language, boolean>>>({});

  useEffect(() => {
    if (!isEnabled || !isVisible) return;
    void speechSynthesizer
      .hasVoice(language)
      .then(hasVoice => setResults(previous => ({...previous, [language]: hasVoice})));
  }, [speechSynthesizer, language, isEnabled, isVisible]);

  return isEnabled ? (results[language] ?? null) : null;
}
