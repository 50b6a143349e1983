import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getPartRows} from '@chart/part/partRows';
import {isDrawnPattern, type Pattern} from '@storage/patternsCollection';
import {getPatternModel} from '@store/patternsSlice';
import {useCanWorkRows} from './useCanWorkRows';

/** Returns "1 question to answer", "2 rows to fix" or null. */
export function usePatternWarning(pattern: Pattern): string | null {
  const {t} = useTranslation('patterns');
  const isReady = useCanWorkRows(pattern);
  const errorCount = useMemo(() => (isReady ? countInvalidRows(pattern) : 0), [isReady, pattern]);
  if (!isDrawnPattern(pattern) && pattern.openQuestionCount > 0) {
    return t('questionCount', {count: pattern.openQuestionCount});
  }
  return errorCount > 0 ? t('errorCount', {count: errorCount}) : null;
}

/** A repeated row counts once. A row beyond the stitch limit is not a mistake. */
function countInvalidRows(pattern: Pattern): number {
  const invalidRows = getPatternModel(pattern)
    .parts.flatMap(getPartRows)
    .filter(({problem}) => problem && problem.kind !== 'tooManyStitches');
  return new Set(invalidRows.map(({row}) => row)).size;
}
