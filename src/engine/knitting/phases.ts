import type {KnitStitchId} from '@pattern/knit/registry';

import {getStitchClip, getYarnPassClip, type OperationClip} from './operationClips';

const TURN_DURATION_MS = 4800;
const SETTLE_DURATION_MS = 1000;

/** A part of one stitch's step. Durations are at teaching pace. */
export type Phase = {durationMs: number} & ({kind: 'turn' | 'settle'} | {kind: 'clip'; clip: OperationClip});

function createClipPhase(clip: OperationClip): Phase {
  return {kind: 'clip', clip, durationMs: clip.runner.durationMs};
}

/** `previousId` is null for a pattern's first stitch. Turning leaves the yarn on the side needed next. */
export function listPhases(
  stitchId: KnitStitchId,
  previousId: KnitStitchId | null,
  isRowStart: boolean,
): Phase[] {
  const clip = getStitchClip(stitchId);
  const phases: Phase[] = [createClipPhase(clip), {kind: 'settle', durationMs: SETTLE_DURATION_MS}];
  if (previousId === null) return phases;
  if (isRowStart) return [{kind: 'turn', durationMs: TURN_DURATION_MS}, ...phases];
  if (clip.startYarnSide === getStitchClip(previousId).endPose.yarnSide) return phases;
  return [createClipPhase(getYarnPassClip(clip.startYarnSide)), ...phases];
}

export function sumDurations(items: readonly {durationMs: number}[]): number {
  return items.reduce((sum, {durationMs}) => sum + durationMs, 0);
}
