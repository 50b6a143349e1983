import {MAX_PART_ROW_COUNT, MAX_PART_STITCH_COUNT, MAX_ROW_STITCH_COUNT} from './limits';
import type {WorkedRow} from './workedRows';

export type PartLimit = 'rowStitchCount' | 'rowCount' | 'stitchCount';

/** Returns the first limit that a part's `rows` exceed, or null. It reads no row beyond that one. */
export function findExceededLimit(rows: Iterable<WorkedRow>): PartLimit | null {
  let rowCount = 0;
  let stitchCount = 0;
  for (const row of rows) {
    const rowStitchCount = row.stitchCount ?? 0;
    stitchCount += rowStitchCount;
    if (row.problem?.kind === 'tooManyStitches' || rowStitchCount > MAX_ROW_STITCH_COUNT)
      return 'rowStitchCount';
    if (++rowCount > MAX_PART_ROW_COUNT) return 'rowCount';
    if (stitchCount > MAX_PART_STITCH_COUNT) return 'stitchCount';
  }
  return null;
}
