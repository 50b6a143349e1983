import {useEffect} from 'react';
import {useAppSelector} from '@store/hooks';
import type {PatternPosition} from '@store/projects/position';
import {getRowSequence} from '@store/projects/RowSequence';
import {formatSpokenRow, getRowGroups} from '@store/projects/rowWords';
import {selectLanguage} from '@store/settingsSlice';

/** Longer than the counter's animation. */
const PREPARATION_DELAY_MS = 300;

/** Works and words the next row between two counts. The results are cached, so a count's cost is independent of its width. */
export function useNextRowPreparation(inPattern: PatternPosition | null): void {
  const language = useAppSelector(selectLanguage);
  useEffect(() => {
    if (!inPattern) return;
    const timer = setTimeout(() => {
      const {patternPart, link, sequenceIndex, stage} = inPattern;
      const row = getRowSequence(patternPart, link.repeatEnds).getRow(
        stage === 'before' ? sequenceIndex : sequenceIndex + 1,
      );
      if (!row) return;
      getRowGroups({...inPattern, row}, language);
      formatSpokenRow({...inPattern, row}, language);
    }, PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inPattern, language]);
}
