import type {Controls} from '@engine/clip/types';
import {WORKING_SPEED} from '@engine/playback';

import type {ClipBuilder} from '../../solver/ClipBuilder';

const REPEAT_STEPS = [
  {stepId: 'repeatSlowly', stitchCount: 1, speed: 1.3},
  {stepId: 'repeatAtPace', stitchCount: 2, speed: WORKING_SPEED},
];

/** Records one stitch with a step for each of `movements`, keyed by step id, and then repeats the stitch. */
export function recordStitchSteps<T extends Controls>(
  builder: ClipBuilder<T>,
  movements: Record<string, () => void>,
): void {
  for (const [stepId, runMovement] of Object.entries(movements)) {
    builder.beginStep(stepId);
    runMovement();
  }
  for (const {stepId, stitchCount, speed} of REPEAT_STEPS) {
    builder.beginStep(stepId);
    builder.speed = speed;
    for (let stitchIndex = 0; stitchIndex < stitchCount; stitchIndex++) {
      Object.values(movements).forEach(runMovement => runMovement());
    }
  }
  builder.speed = 1;
}
