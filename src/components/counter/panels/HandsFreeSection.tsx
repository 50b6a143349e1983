import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/common/AppText';
import {RowGroup} from '@components/common/RowGroup';
import {Section} from '@components/common/Section';
import {SwitchRow} from '@components/common/SwitchRow';
import {VoiceSwitch} from '@components/handsFree/VoiceSwitch';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectSettings, settingsChanged} from '@store/settingsSlice';

export function HandsFreeSection({isVoiceMissing}: {isVoiceMissing: boolean}): ReactElement {
  const {t} = useTranslation(['handsFree', 'player']);
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Section title={t('title')}>
      <RowGroup>
        <VoiceSwitch />
        <SwitchRow
          icon={Speech}
          label={t('rowSpeech')}
          description={isVoiceMissing ? t('player:speech.noVoice') : undefined}
          value={settings.rowSpeechEnabled}
          onChange={rowSpeechEnabled => dispatch(settingsChanged({rowSpeechEnabled}))}
        />
        <SwitchRow
          icon={Volume2}
          label={t('click')}
          value={settings.clickEnabled}
          onChange={clickEnabled => dispatch(settingsChanged({clickEnabled}))}
        />
      </RowGroup>
      <AppText variant="label" color="muted" className="px-1">
        {t('keyHint')}
      </AppText>
    </Section>
  );
}
