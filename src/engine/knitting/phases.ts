import type {Operation} from '@chart/types';

import {getOperationClip, type OperationClip, type OperationClipId} from './operationClips';
import {FRONT, YARN_SIDES} from './stage';

const TURN_DURATION_MS = 4800;
const SETTLE_DURATION_MS = 1000;

/** A part of one stitch's step. Durations are at teaching pace. */
export type Phase = {durationMs: number} & ({kind: 'turn' | 'settle'} | {kind: 'clip'; clip: OperationClip});

function createClipPhase(clipId: OperationClipId): Phase {
  const clip = getOperationClip(clipId);
  return {kind: 'clip', clip, durationMs: clip.runner.durationMs};
}

/** `previousOperation` is null for a chart's first stitch. Turning leaves the yarn on the side needed next. */
export function listPhases(
  operation: Operation,
  previousOperation: Operation | null,
  isRowStart: boolean,
): Phase[] {
  const phases: Phase[] = [createClipPhase(operation), {kind: 'settle', durationMs: SETTLE_DURATION_MS}];
  if (previousOperation === null) return phases;
  if (isRowStart) return [{kind: 'turn', durationMs: TURN_DURATION_MS}, ...phases];
  const side = YARN_SIDES[operation][0];
  if (side === YARN_SIDES[previousOperation][1]) return phases;
  return [createClipPhase(side === FRONT ? 'yarnForward' : 'yarnBack'), ...phases];
}

export function sumDurations(items: readonly {durationMs: number}[]): number {
  return items.reduce((sum, {durationMs}) => sum + durationMs, 0);
}
