import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SCHEME_PREFERENCES} from '@constants/appearance';
import {RowGroup} from '../common/RowGroup';
import {Section} from '../common/Section';
import {ControlRow} from './ControlRow';
import {PalettePicker} from './PalettePicker';
import type {PreferenceSectionProps} from './preferenceSection';
import {SegmentedRow} from './SegmentedRow';

export function AppearanceSection({settings, onChange}: PreferenceSectionProps): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <Section title={t('sections.appearance')}>
      <RowGroup>
        <ControlRow label={t('palette.label')}>
          <PalettePicker value={settings.palette} onChange={palette => onChange({palette})} />
        </ControlRow>
        <SegmentedRow
          label={t('scheme.label')}
          options={SCHEME_PREFERENCES.map(value => ({value, label: t(`scheme.${value}`)}))}
          value={settings.scheme}
          onChange={scheme => onChange({scheme})}
        />
      </RowGroup>
    </Section>
  );
}
