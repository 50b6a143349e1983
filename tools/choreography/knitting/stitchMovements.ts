// The four movements of a stitch: in, around, through and off.
import {sampleSpan} from '@engine/curve';
import {NEEDLE_HEIGHT} from '@engine/dimensions';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX} from '@engine/fabric/loopShape';
import {getClosedHead, getLiveLoop} from '@engine/knitting/restShapes';
import {REST_GAP, TIP_OVERHANG} from '@engine/knitting/stage';
import {addVectors, scaleVector, transformVector, type Vec3} from '@engine/vec3';

import type {Section} from '../../solver/Section';
import {convertToPosition} from '../poses';
import {FROM_FRONT, type Insertion} from './Insertion';
import {
  aimNeedle,
  type KnittingStage,
  type NeedlePose,
  type StageChanges,
  type StageLoop,
} from './KnittingStage';
import {catchWrap, WRAP_HOLD_FORCE, WRAP_RADIUS, type LoopSections, type NewLoop} from './newLoop';

export const WORKING_GAP = REST_GAP + 4.5;
/** The loops open while the needle's tip advances to this depth. */
const ENTRY_DEPTH = 1.5;
const WRAP_DEPTH = 12;
const WRAP_DISTANCE = 7;
const TRANSLUCENT_OPACITY = 0.5;

/** Moves the feed to an offset from the loops, given for an entry from the front. */
function getFeedChange({center, side}: Insertion, [x, y, z]: Vec3): StageChanges {
  return {feed: convertToPosition(addVectors(center, scaleVector([x, y * side, z * side], 1.4)))};
}

/** Brings the right needle round the left needle's tip and into the loops. */
export function insertNeedle(
  stage: KnittingStage,
  insertion: Insertion,
  depth: number = WRAP_DEPTH + insertion.loops.length,
): void {
  insertion.alignLoops(stage);
  stage.moveControls([
    {right: insertion.getApproachPose(), fabric: {gap: WORKING_GAP}},
    {
      right: insertion.getRightPose(insertion.getClearDepth() - 1),
      left: {x: insertion.getLeftTipX(), y: insertion.getLeftY()},
    },
  ]);
  insertion.openLoops(stage, 2.4, 2.4);
  stage.moveControls({right: insertion.getRightPose(ENTRY_DEPTH)}, {durationMs: 350});
  pushNeedle(stage, insertion, depth);
}

export function pushNeedle(
  stage: KnittingStage,
  insertion: Insertion,
  depth: number = WRAP_DEPTH + insertion.loops.length,
): void {
  insertion.openLoops(stage, 3.1, 3.1);
  stage.moveControls({right: insertion.getRightPose(depth)});
}

/** Wraps the working yarn: under and then over the tip for a knit, over and then under it for a purl. */
export function wrapYarn(stage: KnittingStage, insertion: Insertion, workingYarn: Section): void {
  const {side} = insertion;
  const finalAngle = (side * Math.PI) / 2;
  // Without friction the yarn would slide off the tip, so a pin keeps it where it first meets the needle.
  const contact: Vec3 = [WRAP_DISTANCE + 0.5, -3 * side, 0.8 * side];
  const pin = stage.yarn.addPin(workingYarn, workingYarn.getPoint(0.4), () =>
    transformVector(stage.tools.right.matrix, contact),
  );
  stage.moveControls(
    [
      {
        ...getFeedChange(insertion, [14, -4, -24]),
        left: {opacity: side === FROM_FRONT ? TRANSLUCENT_OPACITY : 1},
      },
      getFeedChange(insertion, [-6, -14, -24]),
      {
        ...getFeedChange(insertion, [-24, -8, -15]),
        wrap: {distance: WRAP_DISTANCE, radius: WRAP_RADIUS, angle: finalAngle},
      },
    ],
    {durationMs: 900},
  );
  stage.moveControls(
    [
      getFeedChange(insertion, [-25, 13, -11]),
      getFeedChange(insertion, [-6, 26, -13]),
      getFeedChange(insertion, [13, 19, -18]),
      getFeedChange(insertion, [22, 2, -18]),
    ],
    {durationMs: 1200},
  );
  stage.yarn.removePin(pin);
}

/** Draws the wrap back through the loops and mounts it on the right needle. */
export function drawThrough(stage: KnittingStage, insertion: Insertion, workingYarn: Section): NewLoop {
  const newLoop = catchWrap(stage.yarn, workingYarn, stage.tools.right.matrix, stage.controls.wrap);
  insertion.openLoops(stage, 4.6, 3.4);
  stage.moveControls(
    {right: insertion.getRightPose(6 + insertion.loops.length), wrap: {distance: 2.8, radius: 2.2}},
    {durationMs: 450},
  );
  stage.moveControls({right: insertion.getRightPose(insertion.getClearDepth() + 0.8)}, {durationMs: 800});
  insertion.mountWrap(stage);
  return newLoop;
}

/** Withdraws the left needle from `loops`, as far as its next loop allows. */
export function withdrawLeftNeedle(stage: KnittingStage, loops: readonly StageLoop[]): void {
  const leftmostX = Math.min(...loops.map(({ports}) => (ports[0][0] + ports[1][0]) / 2));
  stage.moveControls({left: {x: leftmostX - 4.8}});
}

/** Samples a part of the spline through `points`, with the end tangents that it has within the whole. */
export function sampleRange(points: readonly Vec3[], startIndex: number, endIndex: number): Vec3[] {
  const spans = points
    .slice(startIndex, endIndex)
    .flatMap((_, offset) => sampleSpan(points, startIndex + offset, 0.7));
  return [points[startIndex], ...spans];
}

export interface Stitch {
  newLoop: LoopSections;
  /** The worked loops, from the stitch's knit face to its purl face. */
  parents: readonly StageLoop[];
  face: number;
  node: Vec3;
  /** The yarn's path to the new loop's first foot, while its root is still held away from it. */
  entryPath?: readonly Vec3[];
}

/** Over the next move, which ends at `rightPose`, pulls `parent` from its ports to the points of `head`. */
export function shapeParent(
  stage: KnittingStage,
  parent: StageLoop,
  head: readonly Vec3[],
  rightPose: NeedlePose,
  force?: number,
): void {
  const [leftPort, rightPort] = stage.getBentPorts(parent, rightPose);
  const points = [
    addVectors(leftPort, [0, -1, 0]),
    leftPort,
    ...head,
    rightPort,
    addVectors(rightPort, [0, -1, 0]),
  ];
  stage.yarn.shapeSection(parent.section, sampleRange(points, 1, points.length - 2), {force});
}

/** Over the next move, pulls the new loop to its rest shape. Returns the right needle's pose for that move. */
export function shapeNewLoop(
  stage: KnittingStage,
  {newLoop, parents, face, node, entryPath = []}: Stitch,
  force?: number,
): NeedlePose {
  const points = getLiveLoop(node, parents.length, face);
  stage.yarn.shapeSection(newLoop.entryLeg, [...entryPath, ...sampleRange(points, 0, ENTRY_PORT_INDEX + 1)], {
    force,
  });
  stage.yarn.shapeSection(newLoop.head, sampleRange(points, ENTRY_PORT_INDEX + 1, EXIT_PORT_INDEX - 1), {
    force: WRAP_HOLD_FORCE,
  });
  stage.yarn.shapeSection(newLoop.exitLeg, sampleRange(points, EXIT_PORT_INDEX - 1, points.length - 1), {
    force,
  });
  return aimNeedle(addVectors(node, [0, NEEDLE_HEIGHT, 0]), 0, TIP_OVERHANG);
}

/** Over the next move, closes the parents round the new loop. Returns the right needle's pose for that move. */
export function shapeStitch(stage: KnittingStage, stitch: Stitch, force?: number): NeedlePose {
  const {parents, face, node} = stitch;
  const rightPose = shapeNewLoop(stage, stitch, force);
  parents.forEach((parent, layer) =>
    shapeParent(stage, parent, getClosedHead(node, parents.length, layer, face), rightPose, force),
  );
  return rightPose;
}
