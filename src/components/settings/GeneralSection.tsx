import Vibrate from 'lucide-react-native/icons/vibrate';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../common/RowGroup';
import {Section} from '../common/Section';
import {SwitchRow} from '../common/SwitchRow';
import {LanguageRow} from './LanguageRow';
import type {PreferenceSectionProps} from './preferenceSection';

export function GeneralSection({settings, onChange}: PreferenceSectionProps): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <Section title={t('sections.general')}>
      <RowGroup>
        <LanguageRow value={settings.language} onChange={language => onChange({language})} />
        <SwitchRow
          icon={Vibrate}
          label={t('haptics')}
          value={settings.hapticsEnabled}
          onChange={hapticsEnabled => onChange({hapticsEnabled})}
        />
      </RowGroup>
    </Section>
  );
}
