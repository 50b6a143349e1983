import {MAX_COUNT} from '@constants/projects';
import type {ChangeKind, Count, LinkProgress} from '@storage/historyText';
import type {ProjectPart} from '@storage/projectPartSchema';
import type {PartPosition} from './position';
import {getRowSequence} from './RowSequence';
import {recoverStitchCount} from './stitchRecovery';

export type CountCommand =
  | 'increment'
  | 'decrement'
  | 'reset'
  | 'nextCopy'
  | {row: number}
  | {stitchCount: number}
  /** Ends the open repeat on the first row that the pattern allows from this one, or keeps it open. */
  | {repeatEnd: 'previousRow' | 'currentRow' | null};

/** The values after a change. */
export interface CountChange {
  kind: ChangeKind;
  count: Count;
  link?: Partial<LinkProgress>;
}

export function getMaxRow({inPattern, totalRowCount}: PartPosition): number {
  return inPattern && totalRowCount ? totalRowCount : MAX_COUNT;
}

/** Returns null when `command` has no effect at `position`. */
export function getCountChange(
  part: ProjectPart,
  position: PartPosition,
  command: CountCommand,
  now: number,
): CountChange | null {
  const {currentRow, inPattern, isComplete, copyNumber, copyCount} = position;
  const maxRow = getMaxRow(position);
  const createStep = (kind: 'up' | 'down', row: number): CountChange => ({
    kind,
    count: createCount(row, recoverStitchCount(part.historyText, kind, row, now)),
    link: getLinkAtRow(row),
  });

  switch (command) {
    case 'increment':
      if (currentRow < maxRow) return createStep('up', currentRow + 1);
      return inPattern && position.totalRowCount && !isComplete
        ? {kind: 'finish', count: createFinishedCount(currentRow)}
        : null;
    case 'decrement':
      if (inPattern && part.isRowFinished) return createStep('down', currentRow);
      return currentRow > 0 ? createStep('down', currentRow - 1) : null;
    case 'reset':
      return currentRow > 0
        ? {kind: 'reset', count: createCount(0), link: {rowShift: 0, repeatEnds: []}}
        : null;
    case 'nextCopy':
      // `repeatEnds` stays, so that the copies are equally long.
      return isComplete && copyNumber < copyCount
        ? {kind: 'copy', count: createCount(0), link: {rowShift: 0, copyNumber: copyNumber + 1}}
        : null;
  }
  if ('repeatEnd' in command) return getRepeatChange(part, position, command.repeatEnd);
  if ('stitchCount' in command) {
    const {stitchCount} = command;
    assertInRange('stitchCount', stitchCount, MAX_COUNT);
    return stitchCount === part.stitchCount
      ? null
      : {kind: 'stitch', count: {currentRow, stitchCount, isRowFinished: part.isRowFinished}};
  }
  assertInRange('row', command.row, maxRow);
  return command.row === currentRow
    ? null
    : {kind: 'set', count: createCount(command.row), link: getLinkAtRow(command.row)};
}

function getRepeatChange(
  {currentRow, stitchCount}: ProjectPart,
  {inPattern}: PartPosition,
  repeatEnd: 'previousRow' | 'currentRow' | null,
): CountChange | null {
  if (!inPattern) return null;
  const {sectionIndex, sectionOffset} = inPattern.row;
  const repeatEnds = inPattern.link.repeatEnds.filter(end => end.sectionIndex !== sectionIndex);
  if (repeatEnd !== 'previousRow') {
    if (repeatEnd) repeatEnds.push({sectionIndex, rowCount: sectionOffset + 1});
    return {kind: 'repeat', count: createCount(currentRow, stitchCount), link: {repeatEnds}};
  }
  if (sectionOffset === 0) return null;
  repeatEnds.push({sectionIndex, rowCount: sectionOffset});
  const hasNextRow =
    getRowSequence(inPattern.patternPart, repeatEnds).getRow(inPattern.sequenceIndex) !== undefined;
  return {
    kind: 'repeat',
    count: hasNextRow ? createCount(currentRow) : createFinishedCount(currentRow - 1),
    link: {repeatEnds},
  };
}

/** Work that is unravelled to row 0 starts again on the pattern's first row, whatever edits shifted it. */
function getLinkAtRow(row: number): CountChange['link'] {
  return row === 0 ? {rowShift: 0} : undefined;
}

function createCount(currentRow: number, stitchCount = 0): Count {
  return {currentRow, stitchCount, isRowFinished: false};
}

function createFinishedCount(currentRow: number): Count {
  return {currentRow, stitchCount: 0, isRowFinished: true};
}

function assertInRange(name: string, value: number, max: number): void {
  if (!Number.isInteger(value) || value < 0 || value > max) {
    throw new RangeError(`${name}=${value} is not an integer in [0, ${max}]`);
  }
}
