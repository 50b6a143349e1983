import {getPartRows} from '@chart/part/partRows';
import type {Part, Repeat} from '@pattern/model';
import {createEndCondition, getPassLength} from '@pattern/repeats';
import type {RepeatEnd} from '@storage/historyText';
import type {PatternPosition} from './position';
import {findRepeatEnd, getRowSequence} from './RowSequence';

export type RepeatBlocker = 'chartErrors' | 'oddHeight' | 'stitchCount';

export interface OpenRepeat {
  repeat: Extract<Repeat, {kind: 'open'}>;
  /** The number of its rows that follow the current one; null until the user finishes repeating. */
  remainingRowCount: number | null;
  /** The pattern allows the repeat to end with the row before the current one. */
  canEndOnPreviousRow: boolean;
}

/** Returns why a part's first row cannot follow its last row, or null when it can. */
export function getRepeatBlocker(part: Part): RepeatBlocker | null {
  const rows = getPartRows(part);
  if (rows.some(row => row.problem)) return 'chartErrors';
  if (part.craft === 'knit' && !rows[0].isCircular && rows.length % 2 === 1) return 'oddHeight';
  return rows.at(-1)!.stitchCount === part.foundation?.stitchCount ? null : 'stitchCount';
}

/** Returns the open repeat that is being worked, if any. */
export function getOpenRepeat({
  patternPart,
  link,
  stage,
  row,
  sequenceIndex,
}: PatternPosition): OpenRepeat | null {
  const {sectionIndex, sectionOffset} = row;
  const section = patternPart.sections[sectionIndex];
  if (stage !== 'working' || section.repeat?.kind !== 'open') return null;
  const sequence = getRowSequence(patternPart, link.repeatEnds);
  if (findRepeatEnd(link.repeatEnds, sectionIndex)) {
    let remainingRowCount = 0;
    while (sequence.getRow(sequenceIndex + remainingRowCount + 1)?.sectionIndex === sectionIndex)
      remainingRowCount++;
    return {repeat: section.repeat, remainingRowCount, canEndOnPreviousRow: false};
  }
  const canEnd = createEndCondition(section, 0);
  const canEndOnPreviousRow =
    sectionOffset > 0 &&
    canEnd({
      rowCount: sectionOffset,
      side: sequence.getRow(sequenceIndex - 1)!.side,
      startStitchCount: null,
      stitchCount: null,
    });
  return {repeat: section.repeat, remainingRowCount: null, canEndOnPreviousRow};
}

/** Adds an end after one pass for each unfinished open repeat before `sectionIndex`, so that it can be reached. */
export function endEarlierRepeats(
  {sections}: Part,
  sectionIndex: number,
  repeatEnds: RepeatEnd[],
): RepeatEnd[] {
  const addedEnds = sections
    .slice(0, sectionIndex)
    .flatMap((section, index) =>
      section.repeat?.kind === 'open' && !findRepeatEnd(repeatEnds, index)
        ? {sectionIndex: index, rowCount: getPassLength(section)}
        : [],
    );
  return [...repeatEnds, ...addedEnds];
}
