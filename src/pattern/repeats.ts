import type {Repeat, Section, Side} from './model';

/** How far a section has been worked, after one of its rows. */
export interface SectionProgress {
  /** The number of rows worked in the section, over all passes. */
  rowCount: number;
  /** The side of the last of them. */
  side: Side;
  /** The stitch counts before the section and now; null where unknown. */
  startStitchCount: number | null;
  stitchCount: number | null;
}

/** Returns the number of rows in one pass through `section`. */
export function getPassLength(section: Section): number {
  return section.rows.reduce((sum, row) => sum + row.count, 0);
}

/** Returns the test for a section's last row. An open repeat continues for at least `minOpenRowCount` rows. */
export function createEndCondition(
  section: Section,
  minOpenRowCount: number,
): (progress: SectionProgress) => boolean {
  const {repeat} = section;
  const passLength = getPassLength(section);
  if (!repeat) return ({rowCount}) => rowCount === passLength;
  if (repeat.kind === 'counted') return ({rowCount}) => rowCount === repeat.rowCount;
  const canExit = createExitCondition(repeat, passLength, section.isCircular);
  if (repeat.kind === 'open') return progress => progress.rowCount >= minOpenRowCount && canExit(progress);
  return progress => canExit(progress) && !isApproaching(repeat.stitchCount, progress, passLength);
}

function createExitCondition(
  {lastRowOffset, lastSide}: Exclude<Repeat, {kind: 'counted'}>,
  passLength: number,
  isCircular: boolean,
): (progress: SectionProgress) => boolean {
  // In a pass of even length a row always falls on the same side, so naming the row decides alone.
  const isSideFixed = isCircular || (lastRowOffset !== undefined && passLength % 2 === 0);
  const exitSide = isSideFixed ? undefined : lastSide;
  const exitOffset = lastRowOffset ?? (exitSide ? undefined : passLength - 1);
  return ({rowCount, side}) =>
    (exitSide === undefined || side === exitSide) &&
    (exitOffset === undefined || (rowCount - 1) % passLength === exitOffset % passLength);
}

/** False once the count has reached or passed `targetCount`, and when a whole pass has not moved it closer. */
function isApproaching(targetCount: number, progress: SectionProgress, passLength: number): boolean {
  const {rowCount, startStitchCount, stitchCount} = progress;
  if (startStitchCount === null || stitchCount === null) return false;
  const direction = Math.sign(targetCount - startStitchCount);
  const hasMoved = (stitchCount - startStitchCount) * direction > 0;
  return (targetCount - stitchCount) * direction > 0 && (hasMoved || rowCount < passLength);
}
