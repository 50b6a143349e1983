import {findPartRowIndex, hasOpenRepeat} from '@chart/part/partRows';
import {MAX_COUNT, type CountUnit} from '@constants/projects';
import type {Part, PatternModel, Side} from '@pattern/model';
import {OPPOSITE_SIDES, type WorkedRow} from '@pattern/workedRows';
import type {Pattern} from '@storage/patternsCollection';
import type {PatternLink, ProjectPart} from '@storage/projectPartSchema';
import {getPatternModel} from '../patternsSlice';
import {getPartProgress, type PartProgress} from './progress';
import {getRowSequence} from './RowSequence';

/** The pattern row that is being worked, or the nearest one. */
export interface PatternPosition {
  pattern: Pattern;
  model: PatternModel;
  patternPart: Part;
  link: PatternLink;
  /** `lost` lasts from an edit that removed the row until the user chooses where to continue. */
  stage: 'before' | 'working' | 'complete' | 'lost';
  row: WorkedRow;
  /** The index of `row` in the part's RowSequence. */
  sequenceIndex: number;
  /** The index of the row that charts `row` in `getPartRows`. */
  rowIndex: number;
  /** From 0 to `link.repeatCount - 1`. */
  repeatIndex: number;
}

/** Everything that follows from a part's row. None of it is stored, so it cannot disagree with the row. */
export interface PartPosition extends PartProgress {
  currentRow: number;
  unit: CountUnit;
  /** null before the first row, in the round, in crochet, on a line that is only text, and while the row is lost. */
  side: Side | null;
  inPattern: PatternPosition | null;
}

export function getPartPosition(part: ProjectPart, pattern: Pattern | undefined): PartPosition {
  const progress = getPartProgress(part, pattern);
  const inPattern = pattern ? locateInPattern(part, pattern, progress.isComplete) : null;
  const hasPatternRow = inPattern?.stage === 'working' || inPattern?.stage === 'complete';
  const orientation = hasPatternRow ? getPatternOrientation(inPattern) : getOwnOrientation(part);
  const side = inPattern?.stage === 'lost' ? null : orientation.side;
  return {...progress, ...orientation, side, currentRow: part.currentRow, inPattern};
}

function locateInPattern(
  {currentRow, link}: ProjectPart,
  pattern: Pattern,
  isComplete: boolean,
): PatternPosition | null {
  const model = getPatternModel(pattern);
  const patternPart = link && model.parts.at(link.partIndex);
  if (!patternPart) return null;
  const sequence = getRowSequence(patternPart, link.repeatEnds);
  const rowCount = sequence.rowCount ?? MAX_COUNT;
  const index = currentRow < link.startRow ? -1 : currentRow - link.startRow + link.rowShift;
  const nearestIndex = Math.min(Math.max(index, 0), rowCount * link.repeatCount - 1);
  const sequenceIndex = nearestIndex % rowCount;
  const row = sequence.getRow(sequenceIndex)!;
  return {
    pattern,
    model,
    patternPart,
    link,
    stage: index < 0 ? 'before' : link.lostRow ? 'lost' : isComplete ? 'complete' : 'working',
    row,
    sequenceIndex,
    rowIndex: hasOpenRepeat(patternPart) ? findPartRowIndex(patternPart, row) : sequenceIndex,
    repeatIndex: Math.floor(nearestIndex / rowCount),
  };
}

type Orientation = Pick<PartPosition, 'unit' | 'side'>;

function getPatternOrientation({patternPart, row}: PatternPosition): Orientation {
  if (row.isCircular) return {unit: 'round', side: null};
  const hasSide = patternPart.craft === 'knit' && (row.row.terms !== null || row.number !== null);
  return {unit: 'row', side: hasSide ? row.side : null};
}

function getOwnOrientation({unit, firstSide, currentRow}: ProjectPart): Orientation {
  if (unit === 'round' || currentRow === 0) return {unit, side: null};
  return {unit, side: currentRow % 2 === 1 ? firstSide : OPPOSITE_SIDES[firstSide]};
}
