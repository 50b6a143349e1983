import {formatCrochetRow, listCrochetGroups} from './crochet/rowText';
import type {CrochetTextOptions} from './crochet/stitchText';
import {groupRepeats} from './grouping';
import type {RowStitches} from './interpreter';
import {createRowGroup, type RowGroup} from './rowGroup';
import {formatGroups, formatOperations, type RowTextOptions} from './rowText';

/** Returns the app's own notation for a row of either craft. */
export function formatRowStitches(
  stitches: RowStitches,
  options: RowTextOptions & CrochetTextOptions,
): string {
  return stitches.placements
    ? formatCrochetRow(stitches, options)
    : formatOperations(stitches.operations, options);
}

/** Splits a row of either craft into its outermost groups, in working order. */
export function listRowGroups(
  stitches: RowStitches,
  options: RowTextOptions & CrochetTextOptions,
): RowGroup[] {
  if (stitches.placements) return listCrochetGroups(stitches, options);
  return groupRepeats(stitches.operations).map(group =>
    createRowGroup(group, formatGroups([group], options), () => 1),
  );
}
