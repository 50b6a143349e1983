// The left hand holding yarn that lies in a plane of constant z, with the thumb in front and the index finger behind.
import {DIGITS, getBoneMatrices, INDEX_FINGER, THUMB, type HandJoints} from '@engine/tools/handRig';
import {applyToolPose, createTool, type ToolPose} from '@engine/tools/pose';
import {lerpVectors, subtractVectors, transformVector, type Vec3} from '@engine/vec3';

import {convertToPosition} from '../poses';

export type HandPose = ToolPose & Required<HandJoints>;

const TWO_STRAND_PINCH: HandPose = {
  x: 0,
  y: 0,
  z: 0,
  yaw: -1.98,
  pitch: -0.86,
  roll: 0.09,
  opacity: 1,
  thumbSpread: 0.24,
  thumbLift: 0.71,
  thumbCurl: 0,
  indexSpread: -0.01,
  indexLift: 0.8,
  indexCurl: 0.92,
  grip: 1,
  middleGrip: 1,
};

const PINCH_CHANGES = {
  twoStrands: {},
  oneStrand: {thumbSpread: 0.2, thumbLift: 0.75, indexLift: 0.87},
  open: {thumbLift: 0.6, indexLift: 0.76, indexCurl: 0.8},
  /** Halfway between the pose that the ring was wound on and `open`. */
  turning: {yaw: -0.2, pitch: -1.2, thumbLift: 0.6, indexLift: 0.6, indexCurl: 0.7},
} satisfies Record<string, Partial<HandPose>>;

/** From the center of the thumb's tip toward that of the index finger, which is thinner. */
const GAP_FRACTION = 0.53;

/** Returns the pose in which the middle of the gap between the two digits is at `point`. */
export function getPinchPose(point: Vec3, pinchName: keyof typeof PINCH_CHANGES): HandPose {
  const pose = {...TWO_STRAND_PINCH, ...PINCH_CHANGES[pinchName]};
  const hand = createTool('hand', 0);
  applyToolPose(hand, pose);
  const [thumbTip, indexTip] = [THUMB, INDEX_FINGER].map(digitIndex => {
    const [, , tipMatrix] = getBoneMatrices(digitIndex, pose);
    const [, , tipLength] = DIGITS[digitIndex].boneLengths;
    return transformVector(tipMatrix.premultiply(hand.matrix), [0, tipLength, 0]);
  });
  return {
    ...pose,
    ...convertToPosition(subtractVectors(point, lerpVectors(thumbTip, indexTip, GAP_FRACTION))),
  };
}
