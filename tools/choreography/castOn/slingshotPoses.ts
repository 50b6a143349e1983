// The layout of the slingshot hold. Points are in the hand's coordinates (see handRig.ts) unless named otherwise.
import {Euler, MathUtils, Matrix4} from 'three';

import type {HandJoints} from '@engine/tools/handRig';
import {applyToolPose, createTool, type ToolPose} from '@engine/tools/pose';
import type {View} from '@engine/types';
import {transformVector, type Vec3} from '@engine/vec3';

import {convertToPosition, type Position} from '../poses';

/** The palm faces up and toward the knitter. */
export const HAND_POSE: ToolPose = {x: 8, y: -52, z: -12, yaw: 0, pitch: -0.3, roll: -0.7, opacity: 1};

const restingHand = createTool('hand', 0);
applyToolPose(restingHand, HAND_POSE);

export const SPREAD_THUMB = {thumbSpread: 1.1, thumbLift: 0.55, thumbCurl: 0.15};
export const SLINGSHOT_JOINTS: HandJoints = {
  ...SPREAD_THUMB,
  indexSpread: 0.22,
  indexLift: 0.75,
  indexCurl: 0.2,
  grip: 1,
};
export const PINCH_JOINTS = {
  thumbSpread: 0.6,
  thumbLift: 0.7,
  thumbCurl: 0.3,
  indexSpread: 0.2,
  indexLift: 1,
  indexCurl: 0.5,
};

/** A strand from the knot: `span` passes the pinched thumb or index finger, and `end` continues out of view. */
export interface StrandPath {
  span: Vec3[];
  end: Vec3[];
}

// prettier-ignore
export const LOOSE_TAIL: StrandPath = {
  span: [[-31, 33, 27], [-24, 25.5, 27], [-14, 21, 24]],
  end: [[-4, 19, 21], [10, 14, 18], [22, 0, 12], [32, -55, -5]],
};
// prettier-ignore
export const LOOSE_BALL_YARN: StrandPath = {
  span: [[-29, 49, 27], [-20, 52, 26.5], [-11, 51.5, 25], [-3, 47, 22]],
  end: [[3, 41, 20], [14, 28, 17], [30, 3, 10], [65, -85, 0]],
};

/** Each `end` starts at the middle finger and runs under the closed fingers. */
// prettier-ignore
export const GRIPPED_TAIL: StrandPath = {
  span: [[-31, 33, 27], [-24.5, 25.5, 27], [-17, 24, 24.5], [-11, 27, 17]],
  end: [[-6, 30, 11], [3, 29, 10], [13, 27.5, 9.5], [20, 23, 7], [25, 10, 3], [32, -55, -5]],
};
// prettier-ignore
export const GRIPPED_BALL_YARN: StrandPath = {
  span: [[-29, 49, 27], [-20, 52, 26.5], [-12, 51.5, 25], [-8, 45, 21], [-8.3, 37, 14]],
  end: [[-6, 32.5, 11.5], [3, 31.3, 10.5], [14, 29.7, 10], [23, 26, 8], [31, 13, 5], [65, -85, 0]],
};

export function getScenePoint(point: Vec3): Vec3 {
  return transformVector(restingHand.matrix, point);
}

export function getScenePosition(point: Vec3): Position {
  return convertToPosition(getScenePoint(point));
}

/**
 * Returns a needle's pose in the scene. At headingDegrees=0 it points toward the thumb's side and at 90 along
 * the fingers. Positive slopeDegrees point it into the palm. Its stitches hang toward the palm at rollDegrees=0
 * and toward the wrist at 90.
 */
export function getNeedlePose(
  tip: Vec3,
  headingDegrees: number,
  slopeDegrees: number,
  rollDegrees = 0,
): Omit<ToolPose, 'opacity'> {
  const handRotation = new Euler(
    MathUtils.degToRad(90 - rollDegrees),
    -MathUtils.degToRad(slopeDegrees),
    -MathUtils.degToRad(headingDegrees),
    'ZYX',
  );
  const matrix = new Matrix4().makeRotationFromEuler(handRotation).premultiply(restingHand.matrix);
  const {x: roll, y, z: pitch} = new Euler().setFromRotationMatrix(matrix, 'YZX');
  return {...getScenePosition(tip), yaw: -y, pitch, roll};
}

export const HAND_VIEW: View = {...getScenePosition([-16, 37, 18]), radius: 37, yaw: -0.1, pitch: 0.85};
/** From lower down, so that the needle does not hide the collar. */
export const COLLAR_VIEW: View = {...getScenePosition([-19, 34, 28]), radius: 28, yaw: -0.1, pitch: 0.45};
export const STITCH_VIEW: View = {...getScenePosition([-17, 31.5, 28]), radius: 27, yaw: 0.42, pitch: 1.08};
