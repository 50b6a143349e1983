import Mic from 'lucide-react-native/icons/mic';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '@components/common/SwitchRow';
import {useServices} from '@providers/ServicesProvider';
import type {VoiceProblem} from '@services/handsFree/VoiceRecognizer';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectSettings, settingsChanged} from '@store/settingsSlice';
import {VoiceProblemDialog} from './VoiceProblemDialog';

/** Turns voice commands on only once the phone can listen. Otherwise it says why it cannot. */
export function VoiceSwitch(): ReactElement {
  const {t} = useTranslation('handsFree');
  const dispatch = useAppDispatch();
  const {voiceRecognizer} = useServices();
  const {language, spokenInputEnabled} = useAppSelector(selectSettings);
  const [problem, setProblem] = useState<VoiceProblem | null>(null);

  async function setVoiceEnabled(isEnabled: boolean): Promise<void> {
    const accessProblem = isEnabled ? await voiceRecognizer.requestAccess(language) : null;
    setProblem(accessProblem);
    if (!accessProblem) dispatch(settingsChanged({spokenInputEnabled: isEnabled}));
  }

  return (
    <>
      <SwitchRow
        icon={Mic}
        label={t('voice')}
        description={t('phraseHint')}
        value={spokenInputEnabled}
        onChange={isEnabled => void setVoiceEnabled(isEnabled)}
      />
      {problem && (
        <VoiceProblemDialog
          problem={problem}
          onRetry={() => void setVoiceEnabled(true)}
          onClose={() => setProblem(null)}
        />
      )}
    </>
  );
}
