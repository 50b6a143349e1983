import FlagTriangleRight from 'lucide-react-native/icons/flag-triangle-right';
import Repeat from 'lucide-react-native/icons/repeat';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getPartRows} from '@chart/part/partRows';
import {AppText} from '@components/common/AppText';
import {ListRow} from '@components/common/ListRow';
import {RowGroup} from '@components/common/RowGroup';
import {LeftHandedNote} from '@components/learn/LeftHandedNote';
import {MAX_COUNT} from '@constants/projects';
import {isDrawnPattern} from '@storage/patternsCollection';
import {useAppDispatch} from '@store/hooks';
import {changeRepeatCount} from '@store/projects/counting';
import {moveStartRow} from '@store/projects/linking';
import type {PatternPosition} from '@store/projects/position';
import {getRepeatBlocker} from '@store/projects/repeats';
import {CountDialog} from '../CountDialog';
import type {PanelProps} from '../types';

/** Where the active part starts its pattern, and how often it works it. */
export function LinkSection({
  summary,
  inPattern: {pattern, patternPart, link},
  onEditPart,
}: PanelProps & {inPattern: PatternPosition}): ReactElement {
  const {t} = useTranslation('projects');
  const dispatch = useAppDispatch();
  const [editor, setEditor] = useState<'repeats' | 'startRow' | null>(null);
  const {repeatCount, startRow} = link;
  const {unit} = summary.position;
  const rowCount = getPartRows(patternPart).length;
  const blocker = getRepeatBlocker(patternPart);
  // A pattern that has repeats of its own says which rows repeat.
  const canRepeat = !blocker && patternPart.sections.every(section => !section.repeat);
  const formatTotal = (count: number): string =>
    t(`${unit}.total`, {total: Math.min(rowCount * count, MAX_COUNT)});

  return (
    <>
      <RowGroup>
        {blocker && isDrawnPattern(pattern) && (
          <AppText variant="label" color="muted" className="px-4 py-3">
            {t(`pattern.blockers.${blocker}`)}
          </AppText>
        )}
        {(canRepeat || repeatCount > 1) && (
          <ListRow
            hasChevron
            icon={Repeat}
            label={t('pattern.repeats')}
            description={formatTotal(repeatCount)}
            value={`×${repeatCount}`}
            onPress={() => setEditor('repeats')}
          />
        )}
        <ListRow
          hasChevron
          icon={FlagTriangleRight}
          label={t(`${unit}.patternStart`)}
          value={String(startRow)}
          onPress={() => setEditor('startRow')}
        />
      </RowGroup>
      {patternPart.craft === 'knit' && <LeftHandedNote />}
      {editor === 'repeats' && (
        <CountDialog
          title={t('pattern.repeats')}
          label={t(isDrawnPattern(pattern) ? 'pattern.repeatsField' : 'pattern.repeats')}
          initialCount={repeatCount}
          min={1}
          max={canRepeat ? Math.floor(MAX_COUNT / rowCount) : repeatCount}
          formatHint={formatTotal}
          onSave={count => dispatch(changeRepeatCount(summary.project.id, count))}
          onClose={() => setEditor(null)}
        />
      )}
      {editor === 'startRow' && (
        <CountDialog
          title={t(`${unit}.patternStart`)}
          label={t(`${unit}.field`)}
          initialCount={startRow}
          min={1}
          max={MAX_COUNT}
          onSave={row => onEditPart(part => moveStartRow(part, row))}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
