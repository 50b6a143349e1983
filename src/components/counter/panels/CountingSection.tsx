import Flag from 'lucide-react-native/icons/flag';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/common/ListRow';
import {RowGroup} from '@components/common/RowGroup';
import {SegmentedRow} from '@components/settings/SegmentedRow';
import {COUNT_UNITS, MAX_COUNT} from '@constants/projects';
import {CountDialog} from '../CountDialog';
import type {PanelProps} from '../types';

/** What a part without a pattern counts, and how far. */
export function CountingSection({summary: {part}, onEditPart}: PanelProps): ReactElement {
  const {t} = useTranslation('projects');
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          hasChevron
          icon={Flag}
          label={t(`${part.unit}.target`)}
          value={String(part.targetRow ?? t('pattern.noTarget'))}
          onPress={() => setIsEditingTarget(true)}
        />
        <SegmentedRow
          label={t('pattern.unit')}
          options={COUNT_UNITS.map(value => ({value, label: t(`${value}.plural`)}))}
          value={part.unit}
          onChange={unit => onEditPart(() => ({unit}))}
        />
        {part.unit === 'row' && (
          <SegmentedRow
            label={t('pattern.firstSide')}
            options={(['right', 'wrong'] as const).map(value => ({value, label: t(`counter.${value}Side`)}))}
            value={part.firstSide}
            onChange={firstSide => onEditPart(() => ({firstSide}))}
          />
        )}
      </RowGroup>
      {isEditingTarget && (
        <CountDialog
          isOptional
          title={t(`${part.unit}.target`)}
          label={t(`${part.unit}.targetField`)}
          initialCount={part.targetRow}
          min={1}
          max={MAX_COUNT}
          onSave={count => onEditPart(() => ({targetRow: count || null}))}
          onClose={() => setIsEditingTarget(false)}
        />
      )}
    </>
  );
}
