// The stage is the work as the knitter sees it, with its origin at the node of the left needle's first loop.
// Clips are solved on the stage and played on it, so one clip fits every position in every chart.
import type {Matrix4} from 'three';

import {getBendWeight} from '../deformation';
import {COURSE_HEIGHT, LOOP_SPACING, NEEDLE_HEIGHT} from '../dimensions';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX} from '../fabric/loopShape';
import type {ToolPose} from '../tools/pose';
import type {View} from '../types';
import type {Vec3} from '../vec3';

/** The sign of z on the side of the needles where the working yarn lies. */
export type YarnSide = 1 | -1;
export const FRONT: YarnSide = 1;
export const BACK: YarnSide = -1;

/** How far the fabric of the two needles is held apart between stitches. */
export const REST_GAP = 2;
/** How far a needle's tip extends beyond its first loop between stitches. */
export const TIP_OVERHANG = 4.5;

/** The depth below its node of a live loop's lowest point. Gaps must be sharp down to there. */
export const FOOT_DEPTH = 3.4;

export const STAGE_VIEW: View = {x: 1, y: 0, z: 0, radius: 27, yaw: -0.25, pitch: 0.55};

/** The node of the right needle's first loop between stitches. */
export const RIGHT_REST_NODE: Vec3 = [LOOP_SPACING + REST_GAP, COURSE_HEIGHT, 0];

const NEUTRAL_POSE = {z: 0, pitch: 0, roll: 0, opacity: 1};
export const LEFT_REST_POSE: ToolPose = {...NEUTRAL_POSE, x: TIP_OVERHANG, y: NEEDLE_HEIGHT, yaw: Math.PI};
export const RIGHT_REST_POSE: ToolPose = {
  ...NEUTRAL_POSE,
  x: LOOP_SPACING + REST_GAP - TIP_OVERHANG,
  y: COURSE_HEIGHT + NEEDLE_HEIGHT,
  yaw: 0,
};

/** Returns the working yarn between stitches: where it leaves the fabric, and where it is fed from. */
export function getRestYarn(side: YarnSide): [anchor: Vec3, feed: Vec3] {
  const anchor: Vec3 = [LOOP_SPACING / 2 + 0.3, COURSE_HEIGHT - 1.7, 3.6 * side];
  return [anchor, side === BACK ? [13, 24, -30] : [13, -8, 28]];
}

/** Before a row's first stitch, the yarn climbs the fabric's edge to this point on its way to the anchor. */
export function getSelvedgePoint(gap: number): Vec3 {
  // It stays close to the edge unless the gap opens wide, as it does for a yarn over.
  return [6.2 + LOOP_SPACING * ((gap - REST_GAP) / LOOP_SPACING) ** 4, 3.8, 0];
}

/**
 * Sets `target` to the transform that hangs the right fabric from the right needle. Loops slide along the
 * needle, so only its axis matters. Pitch becomes a shear, because a rotation would grow with the depth.
 */
export function computeRightMatrix(
  {x, y, z, yaw, pitch}: Readonly<Record<string, number>>,
  target: Matrix4,
): Matrix4 {
  const cos = Math.cos(yaw);
  const sin = Math.sin(yaw);
  const slope = Math.tan(pitch);
  // The fabric folds where the needle's axis crosses its plane, so its length along the fold is kept.
  const tipDistance = x + z * Math.tan(yaw / 2);
  // prettier-ignore
  return target.set(
    cos, 0, -sin, x - tipDistance * cos,
    slope, 1, 0, y - tipDistance * slope - RIGHT_REST_POSE.y,
    sin, 0, cos, z - tipDistance * sin,
    0, 0, 0, 1,
  );
}

/** The strength of an old loop's color. A decrease's second loop is paler, so that its loops can be told apart. */
export function getOldLoopTint(parentIndex: number): number {
  return parentIndex === 1 ? 0.7 : 1;
}

export function isHeadPoint(shapeIndex: number): boolean {
  return shapeIndex > ENTRY_PORT_INDEX && shapeIndex < EXIT_PORT_INDEX;
}

/** Returns the bend weight of a live loop's point: its needle's weight for the head, else the fabric's. */
export function getLiveBendWeight(x: number, y: number, shapeIndex: number, needleWeight: number): number {
  if (isHeadPoint(shapeIndex)) return needleWeight;
  // The right needle sinks toward its loops' feet, so their ports take 0.3 of its remaining weight.
  const isPort = shapeIndex === ENTRY_PORT_INDEX || shapeIndex === EXIT_PORT_INDEX;
  const weight = getBendWeight(x, y);
  return isPort ? weight + 0.3 * needleWeight * (1 - weight) : weight;
}
