// A left hand. The wrist is at the origin, the fingers point along +y, the palm faces +z and the thumb is at -x.
import {Euler, MathUtils, Matrix4} from 'three';

import type {Tool} from '../types';
import type {Vec3} from '../vec3';

/** Angles are in radians. */
export type HandJoints = {
  /** Swings the digit within the palm's plane, toward -x. */
  thumbSpread: number;
  /** Raises the digit out of the palm's plane. */
  thumbLift: number;
  /** Bends each of the digit's two outer joints. */
  thumbCurl: number;
  indexSpread: number;
  indexLift: number;
  indexCurl: number;
  /** Closes the other three fingers: 0 is relaxed, and at 1 they hold yarn against the palm. */
  grip: number;
  /** Replaces `grip` for the middle finger. */
  middleGrip?: number;
};

export interface Digit {
  base: Vec3;
  /** The last bone ends at the centre of the rounded tip. */
  boneLengths: Vec3;
  /** At the base, at both joints and at the tip. */
  radii: readonly [number, number, number, number];
}

export const BONES_PER_DIGIT = 3;
export const THUMB = 0;
export const INDEX_FINGER = 1;
const MIDDLE_FINGER = 2;

export const DIGITS: readonly Digit[] = [
  {base: [-7.5, 7, 1.5], boneLengths: [18, 12.5, 8], radii: [6.6, 4.9, 4.2, 3.4]},
  {base: [-11.4, 36, 0], boneLengths: [18, 10.5, 6.8], radii: [4.3, 3.7, 3.25, 2.8]},
  {base: [-3.2, 37.5, -0.5], boneLengths: [19, 11.5, 7], radii: [4.3, 3.8, 3.3, 2.85]},
  {base: [4.6, 36, 0], boneLengths: [17.8, 11, 6.8], radii: [4.1, 3.6, 3.15, 2.7]},
  {base: [11.8, 33, 0.8], boneLengths: [14.5, 8.4, 6.2], radii: [3.8, 3.2, 2.85, 2.5]},
];

/** Turns the thumb's pad toward the fingers. */
const THUMB_TWIST = 1.15;

/** The angle by which the tip of a straight thumb bends backward. */
const THUMB_TIP_EXTENSION = 0.45;

type DigitAngles = [spread: number, lift: number, firstCurl: number, secondCurl: number];

/** The middle, ring and little fingers at grip=0 and grip=1. */
const GRIP_ANGLES: readonly {open: DigitAngles; closed: DigitAngles}[] = [
  {open: [0, 0.2, 0.3, 0.15], closed: [-0.03, 1.3, 1.85, 0.85]},
  {open: [-0.1, 0.22, 0.35, 0.18], closed: [-0.1, 1.38, 1.82, 0.8]},
  {open: [-0.24, 0.22, 0.4, 0.2], closed: [-0.2, 1.45, 1.72, 0.8]},
];

const rotation = new Euler(0, 0, 0, 'ZXY');

function getDigitAngles(digitIndex: number, joints: Tool['joints']): number[] {
  if (digitIndex === THUMB)
    return [
      joints.thumbSpread,
      joints.thumbLift,
      joints.thumbCurl,
      1.8 * joints.thumbCurl - THUMB_TIP_EXTENSION,
    ];
  if (digitIndex === INDEX_FINGER)
    return [joints.indexSpread, joints.indexLift, joints.indexCurl, 0.6 * joints.indexCurl];
  const {open, closed} = GRIP_ANGLES[digitIndex - INDEX_FINGER - 1];
  const grip = digitIndex === MIDDLE_FINGER ? (joints.middleGrip ?? joints.grip) : joints.grip;
  return open.map((angle, index) => MathUtils.lerp(angle, closed[index], grip));
}

/** Returns a digit's bone frames in hand coordinates. A bone runs along its +y and bends toward its +z. */
export function getBoneMatrices(digitIndex: number, joints: Tool['joints']): Matrix4[] {
  const {base, boneLengths} = DIGITS[digitIndex];
  const [spread, lift, ...curls] = getDigitAngles(digitIndex, joints);
  rotation.set(lift, digitIndex === THUMB ? THUMB_TWIST : 0, spread);
  const matrices = [new Matrix4().makeRotationFromEuler(rotation).setPosition(...base)];
  curls.forEach((curl, index) =>
    matrices.push(
      new Matrix4().makeRotationX(curl).setPosition(0, boneLengths[index], 0).premultiply(matrices[index]),
    ),
  );
  return matrices;
}
