import {getRestYarn, RIGHT_REST_POSE, type YarnSide} from '@engine/knitting/stage';

import {convertToPosition} from '../poses';
import type {KnittingStage} from './KnittingStage';

/** Parts the needles' tips and swings the taut working yarn between them to `side`. */
export function passYarn(stage: KnittingStage, side: YarnSide): void {
  const {left, right, fabric} = structuredClone(stage.controls);
  stage.moveControls(
    [
      {
        left: {x: Math.min(left.x, 3.2)},
        right: {x: RIGHT_REST_POSE.x + 4.8},
        fabric: {gap: 6},
        feed: {x: 7, y: 25, z: -18 * side},
      },
      {fabric: {yarnSide: 0}, feed: {x: 6, y: 33, z: 0}},
      {fabric: {yarnSide: side}, feed: {x: 7, y: 25, z: 18 * side}},
      {left, right, fabric: {gap: fabric.gap}, feed: convertToPosition(getRestYarn(side)[1])},
    ],
    {durationMs: 1100},
  );
}
