// Movements that carry loops from one needle to the other without working them.
import {MathUtils} from 'three';

import {RIGHT_REST_POSE} from '@engine/knitting/stage';
import {transformVector, type Vec3} from '@engine/vec3';

import type {Pin} from '../../solver/Simulation';
import {FROM_BACK, FROM_FRONT, Insertion, LOOP_PITCH, WESTERN, type Mount} from './Insertion';
import {aimNeedle, type KnittingStage, type StageLoop} from './KnittingStage';
import {insertNeedle, withdrawLeftNeedle} from './stitchMovements';

const SLIP_DEPTH = 6.5;
const SLIPPED_LOOP_LENGTH = 22;

/** A loop that rides on the right needle. */
export interface SlippedLoop extends StageLoop {
  pin: Pin;
}

/** Over the next move, slides `loop` along the right needle to where the fabric's `x` hangs. */
function carryLoop(stage: KnittingStage, loop: StageLoop, x: number): SlippedLoop {
  const {section} = loop;
  stage.yarn.setLength(section, SLIPPED_LOOP_LENGTH);
  const getTarget = (): Vec3 => transformVector(stage.rightMatrix, [x, RIGHT_REST_POSE.y + 3, 0]);
  return {...loop, pin: stage.yarn.addPin(section, section.getPoint(0.5), getTarget)};
}

/** Takes the loops of `insertion` onto the right needle. `carriedCount` slipped loops are on it already. */
export function slipLoops(stage: KnittingStage, insertion: Insertion, carriedCount = 0): SlippedLoop[] {
  const {loops, center, side} = insertion;
  insertNeedle(stage, insertion, SLIP_DEPTH + loops.length);
  withdrawLeftNeedle(stage, loops);
  const slippedLoops = insertion
    .getEntryOrder()
    .map((loop, index) => carryLoop(stage, loop, 3.5 - 3 * (carriedCount + index)));
  stage.moveControls({right: aimNeedle([center[0], 10.5, 2 * side], 20 * side, 3)});
  return slippedLoops;
}

/** Slides the left needle into slipped loops, given in the order slipped, so that they hold both needles. */
export function insertLeftNeedle(
  stage: KnittingStage,
  loops: readonly SlippedLoop[],
  mount: Mount,
): Insertion {
  const insertion = new Insertion(loops, mount === WESTERN ? FROM_BACK : FROM_FRONT, mount);
  loops.forEach(({pin}) => stage.yarn.removePin(pin));
  insertion.openLoops(stage, 3.1, 3.1);
  stage.moveControls(
    {right: insertion.getRightPose(SLIP_DEPTH + loops.length), left: {y: insertion.getLeftY()}},
    {minSampleCount: 60},
  );
  stage.moveControls({left: {x: insertion.getLeftTipX()}});
  return insertion;
}

/** Passes slipped loops back to the left needle tip to tip, which keeps their order and their mount. */
export function returnLoops(stage: KnittingStage, loops: readonly SlippedLoop[], mount: Mount): void {
  const insertion = insertLeftNeedle(stage, loops, mount);
  const {center, side} = insertion;
  stage.moveControls({right: insertion.getRightPose(insertion.getClearDepth() - 1)});
  const restPose = {...RIGHT_REST_POSE, x: RIGHT_REST_POSE.x + 2};
  insertion.closeLoops(stage, restPose);
  stage.moveControls([
    {right: aimNeedle([center[0] + 7, insertion.getLeftY(), 5.5 * side], 20 * side, 0)},
    {right: restPose},
  ]);
}

/** Returns the waypoints of a loop that spans the left needle in front and the right needle behind it. */
function getSpanningArc(x: number, y: number, rightZ: number, radius: number): Vec3[] {
  const backArc = [0, 50, 100, 140].map((degrees): Vec3 => {
    const angle = MathUtils.degToRad(degrees);
    return [x + degrees / 140, y + radius * Math.cos(angle), rightZ - radius * Math.sin(angle)];
  });
  return [[x, y - 2, 2.9], [x, y + 1.4, 2.8], [x, y + 3.4, 0], ...backArc];
}

/** Over the next move, makes `loops` span both needles, side by side from nearestX toward +x. */
function spanNeedles(
  stage: KnittingStage,
  loops: readonly StageLoop[],
  nearestX: number,
  radius: number,
): void {
  const {y, z} = stage.controls.right;
  loops.forEach((loop, index) => {
    stage.shapeLoop(
      loop,
      getSpanningArc(nearestX + LOOP_PITCH * (loops.length - 1 - index), y, z, radius),
      {},
    );
  });
}

function getLeftOverhang(loops: readonly StageLoop[]): number {
  return 2 + LOOP_PITCH * loops.length;
}

/**
 * Slides the left needle into the fronts of the loops behind the right needle's first, given farthest first.
 * The right needle must lie behind the left and parallel to it.
 */
export function pickUpLoops(stage: KnittingStage, loops: readonly StageLoop[]): void {
  const {x: tipX, y} = stage.controls.right;
  spanNeedles(stage, loops, tipX + 10, 3.1);
  stage.moveControls({left: {y}}, {minSampleCount: 50});
  stage.moveControls({left: {x: tipX + 10 + getLeftOverhang(loops)}});
}

/** Opens picked-up loops until the right needle's first loop fits through them. */
export function widenLoops(stage: KnittingStage, loops: readonly StageLoop[]): void {
  spanNeedles(stage, loops, stage.controls.right.x + 8, 5.4);
  stage.moveControls({}, {durationMs: 500});
}

/** Lifts picked-up loops over the right needle's first loop and off its tip. */
export function liftLoopsOver(stage: KnittingStage, loops: readonly StageLoop[]): void {
  const tipX = stage.controls.right.x;
  widenLoops(stage, loops);
  const liftedX = tipX + 0.5 - LOOP_PITCH * loops.length;
  spanNeedles(stage, loops, liftedX, 5.4);
  stage.moveControls(
    {left: {x: liftedX + getLeftOverhang(loops)}, right: {x: tipX + 2}},
    {minSampleCount: 70, durationMs: 1200},
  );
}

/** Withdraws the left needle from lifted loops. */
export function releaseLoops(stage: KnittingStage, loops: readonly StageLoop[]): void {
  stage.moveControls({left: {x: stage.controls.left.x - getLeftOverhang(loops) - 2.5}});
}
