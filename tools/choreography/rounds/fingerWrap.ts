// The start of a magic ring on the left hand. Its fingers point toward +z and its palm faces -x.
import {MathUtils} from 'three';

import {addVectors, subtractVectors, type Vec3} from '@engine/vec3';

import {getPolylineLength} from '../../solver/polyline';
import type {HandPose} from './pinchPoses';
import {extendPath, STRAND_LENGTH} from './ringStrand';

export const WRAPPING_HAND: HandPose = {
  x: 1.6,
  y: -14.4,
  z: -58,
  yaw: Math.PI / 2,
  pitch: -Math.PI / 2,
  roll: 0,
  opacity: 1,
  thumbSpread: 0.55,
  thumbLift: 0.55,
  thumbCurl: 0.35,
  indexSpread: -0.04,
  indexLift: 0.07,
  indexCurl: 0.1,
  grip: 1,
  middleGrip: -0.1,
};

/** Moved back along the fingers until their tips have left the ring. */
export const WITHDRAWN_HAND = {x: WRAPPING_HAND.x + 6, z: WRAPPING_HAND.z - 28};

const CENTER_Y = -7.6;
const HALF_WIDTH = 4.9;
const HALF_HEIGHT = 8.2;
/** The exponent of the superellipse that encloses two fingers. */
const SQUARENESS = 2.8;
/** Clockwise from the middle of the palm's side, seen from the fingertips. */
const START_ANGLE = -0.6;
export const WRAP_ANGLES = {straight: 0.4, draped: 2.7, crossed: 2 * Math.PI + 1.15};
const CROSSING_ANGLE = 0.3;
/** The largest |z| of the coil. */
const SPREAD = 3.2;
const CROSSING_LIFT = 2.1;
const COIL_POINT_COUNT = 40;
const WORKING_LENGTH = 80;
/** The slope of the working yarn toward the fingertips, where the right hand holds it, until it crosses. */
const WORKING_SLOPE = 0.9;

/** The first pass slants toward the fingertips. The second slants back over it, which makes an X. */
function getCoilPoint(angle: number): Vec3 {
  const x = -Math.cos(angle);
  const y = Math.sin(angle);
  const secondAngle = angle - 2 * Math.PI - CROSSING_ANGLE;
  const radius =
    (Math.abs(x / HALF_WIDTH) ** SQUARENESS + Math.abs(y / HALF_HEIGHT) ** SQUARENESS) ** (-1 / SQUARENESS) +
    CROSSING_LIFT * Math.exp(-((secondAngle / 0.7) ** 2));
  const z = SPREAD * (Math.tanh(angle - CROSSING_ANGLE) - Math.tanh(secondAngle) - 1);
  return [radius * x, CENTER_Y + radius * y, z];
}

function getCoil(endAngle: number): Vec3[] {
  return Array.from({length: COIL_POINT_COUNT}, (_, index) =>
    getCoilPoint(MathUtils.lerp(START_ANGLE, endAngle, index / (COIL_POINT_COUNT - 1))),
  );
}

/** Returns the path from the tail's end to where the yarn leaves the fingers, at `wrapAngle`. */
export function getWoundPath(wrapAngle: number): Vec3[] {
  const tailLength = STRAND_LENGTH - getPolylineLength(getCoil(WRAP_ANGLES.crossed));
  const start = getCoilPoint(START_ANGLE);
  const tail = extendPath([start, addVectors(start, [0, -5, -1.4])], [0, -1, 0], tailLength);
  return [...tail.slice(1).reverse(), ...getCoil(wrapAngle)];
}

/** Returns the working yarn's path, which leaves the fingers at `wrapAngle` along their tangent. */
export function getUnwoundPath(wrapAngle: number): Vec3[] {
  const start = getCoilPoint(wrapAngle);
  const [x, y] = subtractVectors(getCoilPoint(wrapAngle + 0.1), getCoilPoint(wrapAngle - 0.1));
  const slope = WORKING_SLOPE - MathUtils.smoothstep(wrapAngle, 1.6 * Math.PI, 2.1 * Math.PI);
  return extendPath([start], [x, y, slope * Math.hypot(x, y)], WORKING_LENGTH);
}
