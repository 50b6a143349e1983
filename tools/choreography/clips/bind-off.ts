import {COURSE_HEIGHT, LOOP_SPACING} from '@engine/dimensions';
import {FABRIC_VIEW} from '@engine/knitting/lessonViews';
import type {View} from '@engine/types';
import {addVectors, type Vec3} from '@engine/vec3';

import type {BuiltClip} from '../../solver/ClipBuilder';
import type {StageLoop} from '../knitting/KnittingStage';
import {pickUpLoops, releaseLoops, widenLoops} from '../knitting/slipMovements';
import {beginMovement, beginRepetition, knitStitches} from '../swatch/swatchMovements';
import {SwatchStage} from '../swatch/SwatchStage';

const STITCH_COUNT = 5;
/** Leaves room between the needles' first loops for the loop that is lifted off. */
const PASS_GAP = 5;
const MAX_CHAIN_RESIDUAL = 2;
const PASS_VIEW: View = {x: 12, y: 7, z: -3, radius: 19, yaw: -0.1, pitch: 0.6};
const EDGE_VIEW: View = {...FABRIC_VIEW, x: 12, y: 1, radius: 28, pitch: 0.8};
const RESULT_VIEW: View = {...FABRIC_VIEW, x: 18, y: -8, radius: 33, pitch: 0.5};

/** A bound-off loop, relative to its own node. It lies round the neck of the next stitch. */
const CHAIN_LINK: Vec3[] = [
  [1.2, 1.6, 1.2],
  [0.8, 4.8, 1.4],
  [-2.2, 6, 2.4],
  [-5, 4.4, 2.8],
  [-8.3, 3.4, 2.9],
  [-10.7, 3.4, 0.4],
  [-8.6, 3.7, -1.9],
  [-5.4, 4.6, -1.4],
  [-2.8, 5.6, -0.1],
  [-1.3, 4, 0.3],
  [-1.2, 1.6, 1.2],
];

/** The lifted loop as it passes the right needle's tip. It leans from its ports, so its legs curve into its head. */
// prettier-ignore
const LIFTED_LOOP: Vec3[] = [
  [16, 6.6, 0], [11, 9, 2.7], [7.6, 12.5, 3.1], [5.8, 15.6, 0.6], [5.6, 17, -4], [7.2, 16, -9], [10.5, 12.6, -11.6],
  [14.5, 8.8, -10.6],
];
/** The same loop once it has cleared the tip and hangs from the left needle, round the other stitch's neck. */
// prettier-ignore
const HANGING_LOOP: Vec3[] = [
  [16, 6.6, -0.4], [11, 9, 2.4], [7.8, 12.5, 3], [6, 15, 0.6], [5, 14, -3.4], [6.2, 11.4, -7.6], [10, 8.4, -9.9],
  [15, 6.4, -9],
];

function pickUpFirstStitch(stage: SwatchStage): StageLoop {
  const {head} = stage.rightLoops.at(-2)!;
  stage.yarn.setRole(stage.oldLoops[stage.tipColumn - 1], null);
  stage.yarn.setRole(head, 'oldLoop');
  stage.moveControls({
    right: {x: 3 + PASS_GAP, y: 12.5, z: -6},
    fabric: {gap: PASS_GAP},
    // Far enough to keep the yarn's cut end out of view.
    feed: {x: -14, y: 14, z: -52},
  });
  const node: Vec3 = [2 * LOOP_SPACING + PASS_GAP, COURSE_HEIGHT, 0];
  const loop: StageLoop = {
    section: head,
    ports: [addVectors(node, CHAIN_LINK[0]), addVectors(node, CHAIN_LINK.at(-1)!)],
  };
  pickUpLoops(stage, [loop]);
  return loop;
}

function liftStitchOver(stage: SwatchStage, loop: StageLoop): void {
  const tipX = stage.controls.right.x;
  widenLoops(stage, [loop]);
  stage.shapeLoop(loop, LIFTED_LOOP, {});
  stage.moveControls({left: {x: tipX + 2.5}, right: {x: tipX + 2}}, {minSampleCount: 70, durationMs: 1000});
  stage.shapeLoop(loop, HANGING_LOOP, {});
  stage.moveControls({}, {minSampleCount: 30, durationMs: 400});
}

function dropStitch(stage: SwatchStage, loop: StageLoop): void {
  releaseLoops(stage, [loop]);
  const node: Vec3 = [stage.rightLoops.at(-2)!.x, COURSE_HEIGHT, 0];
  stage.restSection(
    loop.section,
    CHAIN_LINK.map(point => addVectors(node, point)),
    'rightNeedle',
    0.05,
  );
  stage.settleYarn({durationMs: 700, minSampleCount: 70});
  stage.advanceFabric(0);
  stage.checkResiduals([loop.section], MAX_CHAIN_RESIDUAL);
}

/** Lifts the last loop until the cut end comes through the stitch below it. */
function fastenOff(stage: SwatchStage): void {
  const {yarn, workingYarn} = stage;
  const {entryLeg, head, exitLeg, x} = stage.rightLoops.at(-1)!;
  yarn.setTaut(head);
  yarn.setRole(stage.rightLoops.at(-2)!.head, null);
  stage.moveControls(
    {left: {x: -30}, right: {x: -2, y: 25}, swatch: {slack: 9}, feed: {x: -4, y: 3, z: -6}},
    {durationMs: 1700},
  );
  yarn.removePin(stage.feedPin);
  yarn.setLength(workingYarn, 2);
  yarn.setLength(exitLeg, 2);
  yarn.setLength(head, 34);
  stage.moveControls({right: {y: 32}, swatch: {slack: 16}}, {durationMs: 1400, minSampleCount: 110});
  yarn.holdSection(head);
  stage.moveControls({right: {x: 22}}, {durationMs: 700});
  const tail: Vec3[] = [CHAIN_LINK[0], [0.2, 5, 0.8], [-2, 9, 1], [-8, 9.5, 2], [-13, 3, 2], [-14, -12, 2]];
  stage.restSection(
    head,
    tail.map(point => addVectors([x, COURSE_HEIGHT, 0], point)),
    'fabric',
  );
  for (const section of [entryLeg, head, exitLeg, workingYarn]) yarn.setRole(section, null);
  stage.moveControls({right: {opacity: 0}, view: RESULT_VIEW}, {durationMs: 1400, minSampleCount: 120});
}

export function buildClip(): BuiltClip {
  const stage = new SwatchStage(STITCH_COUNT, 0, {...EDGE_VIEW, x: 0});
  stage.isYarnCut = true;
  beginRepetition(stage, 'knitTwo', {...EDGE_VIEW, x: 2, radius: 24});
  knitStitches(stage, 2);
  beginMovement(stage, 'pickUp', PASS_VIEW);
  const loop = pickUpFirstStitch(stage);
  beginMovement(stage, 'liftOver', {...PASS_VIEW, pitch: 0.9}, {...PASS_VIEW, yaw: 0.68, pitch: 1.12});
  liftStitchOver(stage, loop);
  beginMovement(stage, 'drop', PASS_VIEW);
  dropStitch(stage, loop);
  beginRepetition(stage, 'repeat', EDGE_VIEW);
  while (stage.tipColumn < STITCH_COUNT) {
    knitStitches(stage, 1);
    const nextLoop = pickUpFirstStitch(stage);
    liftStitchOver(stage, nextLoop);
    dropStitch(stage, nextLoop);
  }
  beginMovement(stage, 'fastenOff', {...EDGE_VIEW, x: 16, y: 8, radius: 32, yaw: -0.7, pitch: 0.36});
  fastenOff(stage);
  return stage.buildClip();
}
