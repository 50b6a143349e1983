// The ways of drawing a loop through untwisted parents, each as a sequence of movements.
import {BACK, FRONT, type YarnSide} from '@engine/knitting/stage';
import {drawLoop, type DrawLoop, type Face} from '@pattern/knit/primitives';

import type {BuiltClip} from '../../solver/ClipBuilder';
import {FROM_BACK, FROM_FRONT, Insertion, REVERSED, WESTERN} from './Insertion';
import type {NewLoop} from './newLoop';
import {OperationStage} from './OperationStage';
import {
  insertLeftNeedle,
  liftLoopsOver,
  pickUpLoops,
  releaseLoops,
  returnLoops,
  slipLoops,
  type SlippedLoop,
} from './slipMovements';
import {
  drawThrough,
  insertNeedle,
  pushNeedle,
  shapeStitch,
  withdrawLeftNeedle,
  wrapYarn,
} from './stitchMovements';
import {passYarn} from './yarnMovements';

/** Wraps, draws through and drops the loops that the right needle has entered. */
function drawNewLoop(stage: OperationStage, insertion: Insertion): NewLoop {
  stage.beginStep('wrap');
  wrapYarn(stage, insertion, stage.workingYarn);
  stage.beginStep('draw');
  const newLoop = drawThrough(stage, insertion, stage.workingYarn);
  stage.beginStep('drop');
  withdrawLeftNeedle(stage, insertion.loops);
  return newLoop;
}

function completeStitch(stage: OperationStage, insertion: Insertion, primitive: DrawLoop): BuiltClip {
  stage.finishStitch(drawNewLoop(stage, insertion), primitive);
  return stage.buildClip();
}

export function workLoops(stage: OperationStage, insertion: Insertion, primitive: DrawLoop): BuiltClip {
  stage.beginStep('insert');
  insertNeedle(stage, insertion);
  return completeStitch(stage, insertion, primitive);
}

/** Slips the first `loopCount` loops knitwise, one at a time, which reverses their mount. */
function slipEachKnitwise(stage: OperationStage, loopCount: number): SlippedLoop[] {
  return stage.loops.slice(0, loopCount).flatMap((loop, loopIndex) => {
    stage.beginStep('slip');
    return slipLoops(stage, new Insertion([loop], FROM_FRONT), loopIndex);
  });
}

/** Reverses the mount of the first `loopCount` loops on the left needle and brings the yarn forward. */
function reverseMounts(stage: OperationStage, loopCount: number): void {
  const slippedLoops = slipEachKnitwise(stage, loopCount);
  stage.beginStep('return');
  returnLoops(stage, slippedLoops, REVERSED);
  stage.beginStep('pass');
  passYarn(stage, FRONT);
}

/** Works the first `parentCount` loops together as they lie. */
export function buildPlainStitch(face: Face, parentCount: number): BuiltClip {
  const stage = new OperationStage(parentCount, face === 'knit' ? BACK : FRONT);
  const insertion = new Insertion(stage.loops, face === 'knit' ? FROM_FRONT : FROM_BACK);
  return workLoops(stage, insertion, drawLoop(face, [...stage.loops.keys()].reverse()));
}

export function buildSlipSlipKnit(parentCount: number): BuiltClip {
  const stage = new OperationStage(parentCount, BACK);
  const slippedLoops = slipEachKnitwise(stage, parentCount);
  stage.beginStep('insert');
  const insertion = insertLeftNeedle(stage, slippedLoops, REVERSED);
  pushNeedle(stage, insertion);
  return completeStitch(stage, insertion, drawLoop('knit', [...stage.loops.keys()]));
}

export function buildSlipSlipPurl(parentCount: number): BuiltClip {
  const stage = new OperationStage(parentCount, BACK);
  reverseMounts(stage, parentCount);
  const insertion = new Insertion(stage.loops, FROM_BACK, REVERSED);
  return workLoops(stage, insertion, drawLoop('purl', [...stage.loops.keys()]));
}

/** sk2p slips one loop and cdd slips two together. The rest of the three are knitted. */
export function buildSlipKnitPass(slippedCount: 1 | 2): BuiltClip {
  const stage = new OperationStage(3, BACK);
  stage.beginStep('slip');
  const slippedLoops = slipLoops(stage, new Insertion(stage.loops.slice(0, slippedCount), FROM_FRONT));
  const insertion = new Insertion(stage.loops.slice(slippedCount), FROM_FRONT);
  stage.beginStep('insert');
  insertNeedle(stage, insertion);
  const newLoop = drawNewLoop(stage, insertion);
  const parents = insertion.getEntryOrder();
  const right = shapeStitch(
    stage,
    {newLoop, parents, face: FROM_FRONT, node: [-8, 7.5, -6], entryPath: [[8.5, 5.5, -7.5]]},
    0.1,
  );
  stage.moveControls({right, feed: {x: -6, y: 0, z: -32}}, {minSampleCount: 90, durationMs: 900});
  stage.beginStep('passOver');
  slippedLoops.forEach(({pin}) => stage.yarn.removePin(pin));
  pickUpLoops(stage, slippedLoops);
  liftLoopsOver(stage, slippedLoops);
  releaseLoops(stage, slippedLoops);
  stage.finishStitch(newLoop, drawLoop('knit', slippedCount === 1 ? [0, 2, 1] : [1, 0, 2]));
  return stage.buildClip();
}

/** cddp: swaps the first two loops, so that purling all three leaves the middle one on the right side. */
export function buildCenteredPurlDecrease(): BuiltClip {
  const stage = new OperationStage(3, BACK);
  reverseMounts(stage, 2);
  stage.beginStep('slip');
  const swappedLoops = slipLoops(stage, new Insertion(stage.loops.slice(0, 2), FROM_BACK, REVERSED));
  stage.beginStep('return');
  returnLoops(stage, swappedLoops, WESTERN);
  return workLoops(
    stage,
    new Insertion([...swappedLoops, stage.loops[2]], FROM_BACK),
    drawLoop('purl', [2, 0, 1]),
  );
}

export function buildYarnPass(side: YarnSide): BuiltClip {
  const stage = new OperationStage(0, side === FRONT ? BACK : FRONT);
  stage.beginStep('pass');
  passYarn(stage, side);
  stage.settleYarn({durationMs: 100});
  return stage.buildClip();
}
