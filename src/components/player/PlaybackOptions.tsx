import Footprints from 'lucide-react-native/icons/footprints';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '@components/common/RowGroup';
import {SwitchRow} from '@components/common/SwitchRow';
import {VoiceSwitch} from '@components/handsFree/VoiceSwitch';
import type {PreferenceSectionProps} from '@components/settings/preferenceSection';
import {SegmentedRow} from '@components/settings/SegmentedRow';
import {PATTERN_PAUSE_UNITS} from '@constants/playback';

interface PlaybackOptionsProps extends PreferenceSectionProps {
  hasRows: boolean;
  isVoiceMissing: boolean;
}

export function PlaybackOptions({
  settings,
  onChange,
  hasRows,
  isVoiceMissing,
}: PlaybackOptionsProps): ReactElement {
  const {t} = useTranslation('player');
  const isStepByStep = settings.stepByStepEnabled === true;
  return (
    <RowGroup>
      <SwitchRow
        icon={Footprints}
        label={t('stepByStep.title')}
        description={t('stepByStep.description')}
        value={isStepByStep}
        onChange={stepByStepEnabled => onChange({stepByStepEnabled})}
      />
      {hasRows && isStepByStep && (
        <SegmentedRow
          label={t('stepByStep.pauseUnit')}
          options={PATTERN_PAUSE_UNITS.map(value => ({value, label: t(`stepByStep.${value}`)}))}
          value={settings.patternPauseUnit}
          onChange={patternPauseUnit => onChange({patternPauseUnit})}
        />
      )}
      <SwitchRow
        icon={Volume2}
        label={t('speech.title')}
        description={t(isVoiceMissing ? 'speech.noVoice' : 'speech.description')}
        value={settings.captionSpeechEnabled}
        onChange={captionSpeechEnabled => onChange({captionSpeechEnabled})}
      />
      {isStepByStep && <VoiceSwitch />}
    </RowGroup>
  );
}
