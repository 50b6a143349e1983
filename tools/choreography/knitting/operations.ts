// Each chart operation as a sequence of movements.
import {CONSUMED_COUNTS} from '@chart/operations';
import type {Operation} from '@chart/types';
import {BACK, FRONT, YARN_SIDES, type YarnSide} from '@engine/knitting/stage';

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

function completeStitch(stage: OperationStage, insertion: Insertion, operation: Operation): BuiltClip {
  stage.finishStitch(drawNewLoop(stage, insertion), operation);
  return stage.buildClip();
}

function workLoops(stage: OperationStage, insertion: Insertion, operation: Operation): BuiltClip {
  stage.beginStep('insert');
  insertNeedle(stage, insertion);
  return completeStitch(stage, insertion, operation);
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

export function buildPlainStitch(operation: 'k' | 'p' | 'k2tog' | 'p2tog'): BuiltClip {
  const [yarnSide] = YARN_SIDES[operation];
  const stage = new OperationStage(CONSUMED_COUNTS[operation], yarnSide);
  return workLoops(stage, new Insertion(stage.loops, yarnSide === BACK ? FROM_FRONT : FROM_BACK), operation);
}

export function buildSlipSlipKnit(): BuiltClip {
  const stage = new OperationStage(2, BACK);
  const slippedLoops = slipEachKnitwise(stage, 2);
  stage.beginStep('insert');
  const insertion = insertLeftNeedle(stage, slippedLoops, REVERSED);
  pushNeedle(stage, insertion);
  return completeStitch(stage, insertion, 'ssk');
}

export function buildSlipSlipPurl(operation: 'ssp' | 'sssp'): BuiltClip {
  const parentCount = CONSUMED_COUNTS[operation];
  const stage = new OperationStage(parentCount, BACK);
  reverseMounts(stage, parentCount);
  return workLoops(stage, new Insertion(stage.loops, FROM_BACK, REVERSED), operation);
}

/** sk2p slips one loop and cdd slips two together. The rest of the three are knitted. */
export function buildSlipKnitPass(operation: 'sk2p' | 'cdd'): BuiltClip {
  const slippedCount = operation === 'sk2p' ? 1 : 2;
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
  stage.finishStitch(newLoop, operation);
  return stage.buildClip();
}

/** cddp: swaps the first two loops, so that purling all three leaves the middle one on the right side. */
export function buildCentredPurlDecrease(): BuiltClip {
  const stage = new OperationStage(3, BACK);
  reverseMounts(stage, 2);
  stage.beginStep('slip');
  const swappedLoops = slipLoops(stage, new Insertion(stage.loops.slice(0, 2), FROM_BACK, REVERSED));
  stage.beginStep('return');
  returnLoops(stage, swappedLoops, WESTERN);
  return workLoops(stage, new Insertion([...swappedLoops, stage.loops[2]], FROM_BACK), 'cddp');
}

export function buildYarnPass(side: YarnSide): BuiltClip {
  const stage = new OperationStage(0, side === FRONT ? BACK : FRONT);
  stage.beginStep('pass');
  passYarn(stage, side);
  stage.settleYarn({durationMs: 100});
  return stage.buildClip();
}
