import type {RowGroup} from '@pattern/rowGroup';

/** A step is a run of equal stitches, or one pass of a repeated sequence. */
export interface RowStep {
  /** `groups.length` once every stitch is worked. */
  groupIndex: number;
  passIndex: number;
  /** The stitch counts at the nearest step boundaries below and above the current one, within the row. */
  previousStitchCount: number;
  nextStitchCount: number;
}

/** Returns the step that holds the stitch after the first `stitchCount` of a row. */
export function findRowStep(groups: readonly RowGroup[], stitchCount: number): RowStep {
  let previousStitchCount = 0;
  let boundary = 0;
  for (const [groupIndex, {operationCount, passCount}] of groups.entries()) {
    for (let passIndex = 0; passIndex < passCount; passIndex++) {
      if (boundary < stitchCount) previousStitchCount = boundary;
      boundary += operationCount / passCount;
      if (boundary > stitchCount)
        return {groupIndex, passIndex, previousStitchCount, nextStitchCount: boundary};
    }
  }
  return {groupIndex: groups.length, passIndex: 0, previousStitchCount, nextStitchCount: stitchCount};
}
