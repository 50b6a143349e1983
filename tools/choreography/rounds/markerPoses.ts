import {Euler, MathUtils, Matrix4} from 'three';

import type {ToolPose} from '@engine/tools/pose';
import {transformVector} from '@engine/vec3';

import type {Stitch} from '../crochet/stitchPaths';
import {convertToPosition} from '../poses';
import {getPolarAngle, getPolarPoint, unwrapAngle} from './polar';
import {getHolePoint} from './spiralShapes';

/** From a hole to the V over it. */
const V_HEIGHT = 1.9;

/** A marker's position relative to the V that it encircles. */
export interface MarkerOffset {
  /** The distance by which it is drawn along its pin toward the crocheter. */
  slide: number;
  /** Radians by which its clasp end rises from straight behind the work toward the outside. */
  pitch: number;
  /** Radians by which its clasp end turns away from the stitches that follow. */
  yaw: number;
}

export const MARKER_OFFSETS = {
  away: {slide: 30, pitch: 0.1, yaw: 0},
  aimed: {slide: 20, pitch: 0.1, yaw: 0},
  threaded: {slide: 0.6, pitch: 0.1, yaw: 0},
  /** Clear of the hook's handle at the start of a round. */
  behind: {slide: 0.6, pitch: 0.5, yaw: 0.3},
  /** Clear of the working yarn at the end of a round. */
  inFront: {slide: 8.5, pitch: 0, yaw: 0.3},
} satisfies Record<string, MarkerOffset>;

/** The marker slides to the front while the work turns between these angles past its stitch. */
const SLIDE_START_ANGLE = 0.2;
const SLIDE_END_ANGLE = 1;

/** Returns the offset of a locked marker whose stitch has been turned by `angle` from the top. */
export function getLockedOffset(angle: number): MarkerOffset {
  const {behind, inFront} = MARKER_OFFSETS;
  const weight = MathUtils.smoothstep(angle, SLIDE_START_ANGLE, SLIDE_END_ANGLE);
  return {
    slide: MathUtils.lerp(behind.slide, inFront.slide, weight),
    pitch: MathUtils.lerp(behind.pitch, inFront.pitch, weight),
    yaw: MathUtils.lerp(behind.yaw, inFront.yaw, weight),
  };
}

/** Returns the scene pose of a marker on `stitch` when the work's angle `turn` is at the top. */
export function getMarkerPose(stitch: Stitch, offset: MarkerOffset, turn: number): Omit<ToolPose, 'opacity'> {
  const hole = getHolePoint(stitch);
  const angle = getPolarAngle(hole) - turn;
  const matrix = new Matrix4()
    .makeRotationZ(angle)
    .multiply(new Matrix4().makeRotationFromEuler(new Euler(0, Math.PI / 2 - offset.yaw, offset.pitch)))
    .setPosition(...getPolarPoint(Math.hypot(...hole) + V_HEIGHT, angle, 0));
  const {x, y, z} = new Euler().setFromRotationMatrix(matrix, 'YZX');
  const position = convertToPosition(transformVector(matrix, [-offset.slide, 0, 0]));
  return {...position, yaw: -y, pitch: z, roll: unwrapAngle(x, -angle)};
}
