// The stage is the work as the knitter sees it, with its origin at the node of the left needle's first loop.
// Clips are solved on the stage and played on it, so one clip fits every position in every chart.
import type {Matrix4} from 'three';

import type {Operation} from '@chart/types';

import {getBendWeight} from '../deformation';
import {LOOP_SPACING, NEEDLE_HEIGHT} from '../dimensions';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX} from '../fabric/loopShape';
import {COURSE_HEIGHT} from '../fabric/workingLayout';
import type {ToolPose} from '../tools/pose';
import type {View} from '../types';
import {addVectors, subtractVectors, type Vec3} from '../vec3';

/** The sign of z on the side of the needles where the working yarn lies. */
export type YarnSide = 1 | -1;
export const FRONT: YarnSide = 1;
export const BACK: YarnSide = -1;

/** Where the working yarn lies [before, after] each operation. Stitches are slipped with it at the back. */
export const YARN_SIDES: Record<Operation, readonly [YarnSide, YarnSide]> = {
  k: [BACK, BACK],
  p: [FRONT, FRONT],
  yo: [FRONT, BACK],
  k2tog: [BACK, BACK],
  p2tog: [FRONT, FRONT],
  ssk: [BACK, BACK],
  ssp: [BACK, FRONT],
  sk2p: [BACK, BACK],
  sssp: [BACK, FRONT],
  cdd: [BACK, BACK],
  cddp: [BACK, FRONT],
};

/** How far the fabric of the two needles is held apart between stitches. */
export const REST_GAP = 2;
/** How far a needle's tip extends beyond its first loop between stitches. */
export const TIP_OVERHANG = 4.5;

export const STAGE_VIEW: View = {x: -0.5, y: 3, z: 0, radius: 23, yaw: -0.25, pitch: 0.55};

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
  const anchor: Vec3 = [LOOP_SPACING / 2 + REST_GAP - 0.5, COURSE_HEIGHT - 1.8, 3.6 * side];
  return [anchor, side === BACK ? [16, 14, -28] : [21, -4, 25]];
}

/** Returns the node of the new loop at the end of an operation's clip, before it settles into the fabric. */
export function getClipEndNode(parentCount: number): Vec3 {
  if (parentCount === 0) return [LOOP_SPACING + REST_GAP, COURSE_HEIGHT, 0];
  return [1 - ((parentCount - 1) * LOOP_SPACING) / 2, COURSE_HEIGHT + 0.3 + 1.2 * parentCount, 0];
}

/** Returns the working yarn at the end of an operation's clip. It lies as at rest, relative to the new loop. */
export function getClipEndYarn(parentCount: number, side: YarnSide): Vec3[] {
  const shift = subtractVectors(getClipEndNode(parentCount), getClipEndNode(0));
  return getRestYarn(side).map(point => addVectors(point, shift));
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
  const tipDistance = x * cos + z * sin;
  // prettier-ignore
  return target.set(
    cos, 0, -sin, x - tipDistance * cos,
    slope, 1, 0, y - tipDistance * slope - RIGHT_REST_POSE.y,
    sin, 0, cos, z - tipDistance * sin,
    0, 0, 0, 1,
  );
}

export function isHeadPoint(shapeIndex: number): boolean {
  return shapeIndex > ENTRY_PORT_INDEX && shapeIndex < EXIT_PORT_INDEX;
}

/** The bend weight of a point of a loop on the left needle: its head stays there and its feet follow the fabric. */
export function getLeftBendWeight(x: number, shapeIndex: number): number {
  return isHeadPoint(shapeIndex) ? 0 : getBendWeight(x);
}

/** The same for a loop on the right needle. That needle sinks toward the loop's feet, so the ports give way. */
export function getRightBendWeight(x: number, shapeIndex: number): number {
  if (isHeadPoint(shapeIndex)) return 1;
  const isPort = shapeIndex === ENTRY_PORT_INDEX || shapeIndex === EXIT_PORT_INDEX;
  return isPort ? (1 + getBendWeight(x)) / 2 : getBendWeight(x);
}
