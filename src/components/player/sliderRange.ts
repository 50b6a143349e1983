import {getRowRange, STEP_END_MARGIN} from '@engine/playback';
import type {Motion} from '@engine/types';

/** How much of a chart the slider spans. A large chart has many stitches to each point of the whole slider. */
export const SLIDER_SCOPES = ['all', 'row', 'stitch'] as const;

/** More ticks than this would cover the whole track. */
const MAX_TICK_COUNT = 80;

type SliderScope = (typeof SLIDER_SCOPES)[number];

export interface SliderRange {
  start: number;
  end: number;
  /** The positions of the step or row boundaries inside the range. */
  ticks: number[];
}

export function getSliderRange(motion: Motion, stepIndex: number, scope: SliderScope): SliderRange {
  const {stitch} = motion.getStep(stepIndex);
  if (!stitch) return {start: 0, end: motion.stepCount, ticks: listIntegersBetween(0, motion.stepCount)};
  if (scope === 'all')
    return {start: 0, end: motion.stepCount, ticks: selectTicks(motion.rowStartIndices.slice(1))};
  const [start, end] = scope === 'row' ? getRowRange(motion, stitch.rowIndex) : [stepIndex, stepIndex + 1];
  // The right end stays inside the last step, so that the range does not change under a drag.
  return {start, end: end - STEP_END_MARGIN, ticks: selectTicks(listIntegersBetween(start, end))};
}

/** Keeps every boundary, or every 10th or 100th. */
function selectTicks(boundaries: number[]): number[] {
  return boundaries.length > MAX_TICK_COUNT
    ? selectTicks(boundaries.filter((_, index) => index % 10 === 9))
    : boundaries;
}

function listIntegersBetween(start: number, end: number): number[] {
  return Array.from({length: end - start - 1}, (_, index) => start + index + 1);
}
