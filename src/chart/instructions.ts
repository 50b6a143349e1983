import type {Language} from '@constants/languages';
import {groupRepeats, groupRuns, type StitchGroup} from './grouping';
import {fillTemplate, NOTATIONS, type Notation} from './notation';
import {getRowOperations, isRightSideRow} from './operations';
import type {ChartGrid, Operation} from './types';

export interface InstructionOptions {
  /** Writes "[yo, k2tog] 6 times" instead of every stitch. */
  shouldGroupRepeats?: boolean;
}

export interface RowInstruction {
  rowIndex: number;
  /** "Row 3 (RS)" */
  label: string;
  /** "k2, yo, k2tog, k4" */
  stitchText: string;
  /** "Row 3 (RS): k2, yo, k2tog, k4" */
  text: string;
  /** In working order. */
  operations: Operation[];
  /** The number of stitches on the needle after the row. */
  stitchCount: number;
}

const EMPTY_ROW_TEXT = '–';

export function getRowInstructions(
  grid: ChartGrid,
  language: Language,
  options?: InstructionOptions,
): RowInstruction[] {
  return Array.from({length: grid.height}, (_, rowIndex) =>
    getRowInstruction(grid, rowIndex, language, options),
  );
}

export function getRowInstruction(
  grid: ChartGrid,
  rowIndex: number,
  language: Language,
  {shouldGroupRepeats = false}: InstructionOptions = {},
): RowInstruction {
  const notation = NOTATIONS[language];
  const operations = getRowOperations(grid, rowIndex);
  const groups = shouldGroupRepeats ? groupRepeats(operations) : groupRuns(operations);
  const side = isRightSideRow(rowIndex) ? notation.rightSide : notation.wrongSide;
  const label = fillTemplate(notation.rowLabel, {row: rowIndex + 1, side});
  const stitchText = formatGroups(groups, notation, 0) || EMPTY_ROW_TEXT;
  const text = fillTemplate(notation.row, {label, stitches: stitchText});
  return {rowIndex, label, stitchText, text, operations, stitchCount: operations.length};
}

function formatGroups(groups: StitchGroup[], notation: Notation, depth: number): string {
  return groups
    .map(group =>
      'operation' in group
        ? formatRun(group.operation, group.count, notation, depth)
        : formatRepeat(formatGroups(group.groups, notation, depth + 1), group.count, notation, depth),
    )
    .join(notation.separator);
}

function formatRun(operation: Operation, count: number, notation: Notation, depth: number): string {
  if (operation === 'k') return fillTemplate(notation.knitRun, {total: count});
  if (operation === 'p') return fillTemplate(notation.purlRun, {total: count});
  if (count === 1) return notation.abbreviations[operation];
  if (operation === 'yo' && count === 2) return notation.doubleYarnOver;
  return formatRepeat(notation.abbreviations[operation], count, notation, depth);
}

/** Nested repeats alternate between the two kinds of bracket. */
function formatRepeat(stitches: string, count: number, notation: Notation, depth: number): string {
  const group = fillTemplate(depth % 2 === 0 ? notation.outerGroup : notation.innerGroup, {stitches});
  return fillTemplate(count === 2 ? notation.twice : notation.times, {group, total: count});
}
