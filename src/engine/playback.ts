import type {Motion} from './types';

/** How many times faster than teaching pace stitches are worked. */
export const WORKING_SPEED = 2.4;

export interface StepPosition {
  stepIndex: number;
  /** In [0, 1]. It equals 1 only at the end of the last step. */
  t: number;
}

/** Splits a slider position, clamped to [0, stepCount]. */
export function splitPosition(position: number, stepCount: number): StepPosition {
  const clamped = Math.min(Math.max(position, 0), stepCount);
  const stepIndex = Math.min(Math.floor(clamped), stepCount - 1);
  return {stepIndex, t: clamped - stepIndex};
}

/** Returns the position `elapsedMs` after `start`. It stops at the end, or repeats the step if `isLooping`. */
export function advancePosition(
  motion: Motion,
  start: StepPosition,
  elapsedMs: number,
  isLooping = false,
): StepPosition {
  const {stepIndex} = start;
  const {durationMs} = motion.getStep(stepIndex);
  const t = start.t + elapsedMs / durationMs;
  if (t < 1 || isLooping) return {stepIndex, t: t % 1};
  if (stepIndex === motion.stepCount - 1) return {stepIndex, t: 1};
  return advancePosition(motion, {stepIndex: stepIndex + 1, t: 0}, (t - 1) * durationMs, false);
}

/** Returns a chart row's first stepIndex and the one after its last. */
export function getRowRange(
  {rowStartIndices, stepCount}: Motion,
  rowIndex: number,
): [start: number, end: number] {
  return [rowStartIndices[rowIndex], rowStartIndices[rowIndex + 1] ?? stepCount];
}
