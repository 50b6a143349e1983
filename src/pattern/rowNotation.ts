import {formatCrochetRow} from './crochet/rowText';
import type {CrochetTextOptions} from './crochet/stitchText';
import type {RowStitches} from './interpreter';
import {formatOperations, type RowTextOptions} from './rowText';

/** Returns the app's own notation for a row of either craft. */
export function formatRowStitches(
  stitches: RowStitches,
  options: RowTextOptions & CrochetTextOptions,
): string {
  return stitches.placements
    ? formatCrochetRow(stitches, options)
    : formatOperations(stitches.operations, options);
}
