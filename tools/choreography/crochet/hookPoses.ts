import {addVectors, type Vec3} from '@engine/vec3';

import {aimTool, convertToPosition, type Direction} from '../poses';
import type {CrochetChanges} from './controls';

export const HOOK_DIRECTIONS = {
  /** Between movements, in front of the working yarn. */
  carry: {yaw: 0.4, pitch: 0.1},
  /** Passing under the working yarn. */
  dip: {yaw: 0.55, pitch: 0.3},
  draw: {yaw: 0.7, pitch: 0.18},
  /** On the way from the top of the last stitch to the front of the next hole. */
  lower: {yaw: 0.35, pitch: 0.4},
  approach: {yaw: 0.8, pitch: 0.65},
  insert: {yaw: 1.2, pitch: 0.45},
  /** Past the legs of a stitch that is already in the hole. */
  insertAgain: {yaw: 1.4, pitch: 0.25},
  /** Down into the middle of a top V. */
  insertBackLoop: {yaw: 1.25, pitch: 0.6},
  /** With the head just out of the hole. */
  withdraw: {yaw: 0.85, pitch: 0.5},
  /** With the handle clear of the finished stitches. */
  reveal: {yaw: 0.1, pitch: 0.3},
} satisfies Record<string, Direction>;

/** The throat faces up and slightly toward the crocheter. */
export const OPEN_ROLL = 0.5;

/** The throat faces down and slightly toward the crocheter. */
export const DRAW_ROLL = 2.8;

/** The depth of the loop nearest the tip, between movements. */
export const CARRY_DEPTH = 15.5;

/** From a crown to the center of the loop that stands on it. */
export const LIVE_LOOP_OFFSET: Vec3 = [0, 6.2, 0];

/** The far end of the working yarn, relative to the hook's axis at CARRY_DEPTH. */
export const FEED_OFFSETS = {
  raised: [-42, 22, -30],
  wrapped: [-53, 5, -19],
  wrappedBehindWork: [-42, -14, -32],
} satisfies Record<string, Vec3>;

/** Returns the pose between movements, with the loop nearest the tip around `center`. */
export function getCarryPose(center: Vec3, direction: Direction = HOOK_DIRECTIONS.carry): CrochetChanges {
  return {
    hook: {...aimTool(center, CARRY_DEPTH, direction), opacity: 1},
    feed: convertToPosition(addVectors(center, FEED_OFFSETS.raised)),
  };
}
