import type {TFunction} from 'i18next';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDateTime} from '@i18n/formatDateTime';
import {useTheme} from '@providers/ThemeProvider';
import {getNewerSource, type Conflict, type RestoreChoice} from '@store/restore/conflicts';
import {getPartRowCounts} from '@store/restore/patternAccessors';
import type {PatternDependents} from '@store/restore/patternDependents';
import {getPartRows} from '@store/restore/projectAccessors';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {ConflictOption} from './ConflictOption';
import {formatNameList} from './formatNameList';

interface ConflictCardProps {
  conflict: Conflict;
  choice: RestoreChoice;
  dependents?: PatternDependents;
  onChoose: (key: string, choice: RestoreChoice) => void;
}

export const ConflictCard = memo(function ConflictCard({
  conflict,
  choice,
  dependents,
  onChoose,
}: ConflictCardProps): ReactElement {
  const {t} = useTranslation('settings');
  const {language} = useTheme();
  const {key, collectionName, phone, backup} = conflict;
  const {name} = phone ?? backup;
  const hasDifferentNotes = collectionName === 'projects' && phone !== null && phone.notes !== backup.notes;

  function describeVersion(source: 'phone' | 'backup'): string[] {
    const record = conflict[source];
    if (!record) return [t('restore.conflict.newerRelease')];
    const rows = formatRows(conflict, source, t);
    const summary = record.name === name ? rows : `${formatNameList([record.name], t)} · ${rows}`;
    return [summary, formatDateTime(record.updatedAt, language)];
  }

  function renderOption(option: RestoreChoice, details: string[]): ReactElement {
    return (
      <ConflictOption
        label={t(`restore.choices.${option}`)}
        badge={getNewerSource(conflict) === option ? t('restore.conflict.newer') : undefined}
        details={details}
        isSelected={choice === option}
        onPress={() => onChoose(key, option)}
      />
    );
  }

  return (
    <Card role="radiogroup" aria-label={name} className="p-0">
      <View accessible className="px-4 py-2.5">
        <AppText variant="caption" color="muted">
          {t(`restore.conflict.${collectionName}`)}
          {hasDifferentNotes && ` · ${t('restore.conflict.notesDiffer')}`}
        </AppText>
        <AppText weight="semibold" isUserText>
          {name}
        </AppText>
      </View>
      {renderOption('phone', describeVersion('phone'))}
      {phone && renderOption('backup', describeVersion('backup'))}
      {renderOption('both', phone ? [] : [t('restore.conflict.addsCopy'), ...describeVersion('backup')])}
      {dependents && (
        <AppText variant="label" isUserText className="border-t border-border bg-page px-4 py-2.5">
          {describeDependents(dependents, t)}
        </AppText>
      )}
    </Card>
  );
});

function formatRows(conflict: Conflict, source: 'phone' | 'backup', t: TFunction<'settings'>): string {
  if (conflict.collectionName === 'patterns') {
    const count = getPartRowCounts(conflict[source]!).reduce((sum, rowCount) => sum + rowCount, 0);
    return t('restore.conflict.rowCount', {count});
  }
  return getPartRows(conflict[source]!)
    .map(({name, currentRow: row}) =>
      name === null ? t('restore.conflict.row', {row}) : t('restore.conflict.partRow', {name, row}),
    )
    .join(' · ');
}

function describeDependents(
  {pinnedNames, updatedNames}: PatternDependents,
  t: TFunction<'settings'>,
): string {
  return pinnedNames.length > 0
    ? t('restore.conflict.pinned', {names: formatNameList(pinnedNames, t)})
    : t('restore.conflict.updated', {names: formatNameList(updatedNames, t)});
}
