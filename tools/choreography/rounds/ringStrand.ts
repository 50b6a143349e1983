// The strand that a magic ring is made of: the tail, then more than one clockwise turn, up to the crossing.
import {MathUtils, Matrix4} from 'three';

import {
  addVectors,
  lerpVectors,
  normalizeVector,
  scaleVector,
  transformVector,
  type Vec3,
} from '@engine/vec3';

import {getPolylineLength} from '../../solver/polyline';
import {getLastPoint} from '../crochet/stitchPaths';
import {translatePath} from '../crochet/stitchShapes';
import {getPolarPoint} from './polar';
import {getCrossingEnd, getFootAngle, getRingCenter, STRAND_Z, type RingState} from './ringShapes';

/** It is constant, so the tail gains what the ring loses. */
export const STRAND_LENGTH = 178;
const COIL_POINT_COUNT = 48;
/** The scene angle at which the tail leaves the ring. */
const OPEN_TAIL_ANGLE = 2.05;
const CLOSED_TAIL_ANGLE = 0.3;
/** The angle over which the strand moves from the back of the ring to its front. */
const LANE_CHANGE_ANGLE = 0.6;

/** In scene axes, from where the tail leaves the ring. */
// prettier-ignore
const TAIL_START: Vec3[] = [[1.2, -3.5, -0.6], [1.6, -8, -1.6], [1.6, -13, -2.4]];
// prettier-ignore
const PULLED_TAIL_START: Vec3[] = [[-1, 0, -2.6], [-1.5, -0.6, -6.2], [-4.5, -3, -9]];
const TAIL_DIRECTION: Vec3 = [0, -1, 0];
const PULLED_TAIL_DIRECTION: Vec3 = [-0.75, -0.65, 0];

export interface RingPose extends RingState {
  /** The angle of the work that is at the top of the scene. */
  turn: number;
  /** 0 while the tail hangs beside the ring, 1 when it is drawn out behind it. */
  pull: number;
}

/** Continues `path` in `direction` until it is `length` long. */
export function extendPath(path: Vec3[], direction: Vec3, length: number): Vec3[] {
  const offset = scaleVector(normalizeVector(direction), length - getPolylineLength(path));
  return [...path, addVectors(getLastPoint(path), offset)];
}

/** Returns the strand's path in work coordinates. */
export function getStrandPath(pose: RingPose): Vec3[] {
  const {radius, turn, pull} = pose;
  const chainAngle = getFootAngle(pose);
  const tailAngle = turn + MathUtils.lerp(OPEN_TAIL_ANGLE, CLOSED_TAIL_ANGLE, pull);
  // The lane changes just before the strand meets the crossing, one turn after the chain.
  const laneAngle = chainAngle + 2 * Math.PI - 3 / radius;
  const coil = Array.from({length: COIL_POINT_COUNT}, (_, index) => {
    const angle = MathUtils.lerp(chainAngle, tailAngle + 2 * Math.PI, (index + 1) / COIL_POINT_COUNT);
    const lane = MathUtils.smoothstep(angle, laneAngle - LANE_CHANGE_ANGLE, laneAngle);
    return addVectors(getRingCenter(pose), getPolarPoint(radius, angle, STRAND_Z * (1 - 2 * lane)));
  });
  const rotation = new Matrix4().makeRotationZ(turn);
  const blendTail = (hanging: Vec3, pulled: Vec3): Vec3 =>
    transformVector(rotation, lerpVectors(hanging, pulled, pull));
  const tailStart = TAIL_START.map((point, index) => blendTail(point, PULLED_TAIL_START[index]));
  const path = [
    ...getCrossingEnd(pose).exit.reverse(),
    ...coil,
    ...translatePath(tailStart, getLastPoint(coil)),
  ];
  return extendPath(path, blendTail(TAIL_DIRECTION, PULLED_TAIL_DIRECTION), STRAND_LENGTH).reverse();
}
