import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CHART_SYMBOL_SETS, HANDEDNESS_OPTIONS} from '@constants/appearance';
import {RowGroup} from '../common/RowGroup';
import {Section} from '../common/Section';
import {NeedleLookPicker} from '../looks/NeedleLookPicker';
import {YarnLookPicker} from '../looks/YarnLookPicker';
import {ControlRow} from './ControlRow';
import type {PreferenceSectionProps} from './preferenceSection';
import {SegmentedRow} from './SegmentedRow';

export function CraftSection({settings, onChange}: PreferenceSectionProps): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <Section title={t('sections.craft')}>
      <RowGroup>
        <ControlRow label={t('defaultYarnLook')}>
          <YarnLookPicker
            value={settings.defaultYarnLook}
            onChange={defaultYarnLook => onChange({defaultYarnLook})}
          />
        </ControlRow>
        <ControlRow label={t('defaultNeedleLook')}>
          <NeedleLookPicker
            value={settings.defaultNeedleLook}
            onChange={defaultNeedleLook => onChange({defaultNeedleLook})}
          />
        </ControlRow>
        <SegmentedRow
          label={t('handedness.label')}
          description={t('handedness.description')}
          options={HANDEDNESS_OPTIONS.map(value => ({value, label: t(`handedness.${value}`)}))}
          value={settings.handedness}
          onChange={handedness => onChange({handedness})}
        />
        <SegmentedRow
          label={t('chartSymbols.label')}
          description={t(`chartSymbols.${settings.chartSymbols}Description`)}
          options={CHART_SYMBOL_SETS.map(value => ({value, label: t(`chartSymbols.${value}`)}))}
          value={settings.chartSymbols}
          onChange={chartSymbols => onChange({chartSymbols})}
        />
      </RowGroup>
    </Section>
  );
}
