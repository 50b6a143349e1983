import type {TFunction} from 'i18next';
import {NOTATIONS} from '@pattern/notation';
import type {Language} from '@constants/languages';
import type {ProjectPosition} from '@store/projects/position';

export function formatStatus(t: TFunction<'projects'>, position: ProjectPosition): string {
  const {currentRow: row, totalRowCount: total, isComplete, chartRow} = position;
  if (isComplete) return t(chartRow ? 'status.patternComplete' : 'status.targetReached');
  if (row === 0) return t('status.notStarted');
  return total === null ? t('status.row', {row}) : t('status.rowOfTotal', {row, total});
}

/** Also names the repeat and the chart row when the chart is worked more than once. */
export function formatDetailedStatus(
  t: TFunction<'projects'>,
  position: ProjectPosition,
  language: Language,
): string {
  const {currentRow, totalRowCount, isComplete, chartRow, side} = position;
  // SideBadge announces a completed pattern.
  if (isComplete && chartRow) return t('status.rowOfTotal', {row: currentRow, total: totalRowCount});
  if (!side || !chartRow || chartRow.repeatCount === 1) return formatStatus(t, position);
  return t('status.repeat', {
    row: currentRow,
    total: totalRowCount,
    repeat: chartRow.repeatNumber,
    chartRow: chartRow.rowIndex + 1,
    side: NOTATIONS[language][side],
  });
}
