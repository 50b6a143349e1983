import {NEEDLE_HEIGHT} from '@engine/dimensions';
import {getEndPose, SLIP_END_GAP} from '@engine/knitting/endPoses';
import {BACK, TIP_OVERHANG} from '@engine/knitting/stage';
import {addVectors} from '@engine/vec3';
import type {DepthSide} from '@pattern/knit/primitives';

import type {BuiltClip} from '../../solver/ClipBuilder';
import {convertToPosition} from '../poses';
import {FROM_BACK, Insertion} from './Insertion';
import {aimNeedle} from './KnittingStage';
import {OperationStage} from './OperationStage';
import {insertNeedle, shapeParent, withdrawLeftNeedle} from './stitchMovements';

const INSERTION_DEPTH = 8;

export function buildPurlwiseSlip(side: DepthSide): BuiltClip {
  const {node, parents, yarnSide, feed} = getEndPose({type: 'slipLoop', yarnSide: side});
  const stage = new OperationStage(1, yarnSide);
  stage.beginStep('insert');
  // The yarn stays behind the work, which swings back for a purlwise entry.
  if (yarnSide === BACK) stage.moveControls({feed: {x: -6}}, {durationMs: 500});
  insertNeedle(stage, new Insertion(stage.loops, FROM_BACK), INSERTION_DEPTH);
  stage.beginStep('slip');
  withdrawLeftNeedle(stage, stage.loops);
  const right = aimNeedle(addVectors(node, [0, NEEDLE_HEIGHT, 0]), 0, TIP_OVERHANG);
  stage.pullToEndPose(force => {
    shapeParent(stage, stage.loops[0], parents[0].head, right, force);
    return {right, fabric: {gap: SLIP_END_GAP}, feed: convertToPosition(feed)};
  });
  return stage.buildClip();
}
