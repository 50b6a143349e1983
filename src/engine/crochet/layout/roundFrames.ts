// Stacks the rounds. In a round's frame the outline lies in the plane y = 0, and fractions run from +x toward +z.
import {Matrix4, Vector2, Vector3} from 'three';

import type {Course, CrochetGraph} from '../graph/types';
import type {ProfileRound} from './profile';
import type {Sheet} from './sheet';

/** The most that a round's center moves sideways per unit of wale. */
const MAX_SHIFT = 0.7;
const MAX_TILT = 0.6;
/** A piece is worked outward if its last round has this share of its greatest radius. */
const MIN_RIM_SHARE = 0.8;
/** A smaller share of the squared pitch is rounding error. */
const MIN_SQUARED_RISE = 1e-6;

export interface RoundFrame {
  matrix: Matrix4;
  /** The step from the previous round: outward, and along the axis. */
  spread: number;
  rise: number;
}

/**
 * Increases or decreases on one side move a round's center sideways, and taller stitches on one side tilt it.
 * The part of `sheet.lifts` that a tilt accounts for is removed from them.
 */
export function stackRounds(graph: CrochetGraph, sheet: Sheet, profile: ProfileRound[]): RoundFrame[] {
  const matrix = orientFoundation(graph, sheet, profile);
  const lowerSlant = new Vector2();
  return profile.map(({radius, pitch, flatSlope}, courseIndex) => {
    if (courseIndex === 0) return {matrix: matrix.clone(), spread: 0, rise: 0};
    const course = graph.courses[courseIndex];
    const spread = radius - profile[courseIndex - 1].radius;
    const getRise = (offset: number): number => {
      const squaredShare = 1 - (offset / (flatSlope * pitch)) ** 2;
      return squaredShare > MIN_SQUARED_RISE ? pitch * Math.sqrt(squaredShare) : 0;
    };
    if (!course.isRound || (spread > 0 && getRise(spread) === 0)) {
      matrix.multiply(new Matrix4().makeTranslation(0, getRise(spread), 0));
      return {matrix: matrix.clone(), spread, rise: getRise(spread)};
    }
    const {shift, slant} = extractHarmonics(course, sheet);
    const distance = shift.clampLength(0, MAX_SHIFT * pitch).length();
    const [leadingRise, trailingRise] = [getRise(spread + distance), getRise(spread - distance)];
    const rise = (leadingRise + trailingRise) / 2;
    const tilt = shift
      .clone()
      .setLength((leadingRise - trailingRise) / 2)
      .add(slant)
      .sub(lowerSlant);
    lowerSlant.copy(slant);
    const angle = Math.min(tilt.length() / (radius + profile[courseIndex].halfSpine), MAX_TILT);
    const step = new Matrix4().makeRotationAxis(new Vector3(-tilt.y, 0, tilt.x).normalize(), angle);
    matrix.multiply(step.setPosition(shift.x, rise, shift.y));
    return {matrix: matrix.clone(), spread, rise};
  });
}

/**
 * Rounds start at the back, unless the piece is an oval, which lies along x. A piece that is worked outward from its
 * center is turned over, so that its center is on top. Rows on a ring face +z and fan upward.
 */
function orientFoundation(
  {courses, isCircular}: CrochetGraph,
  {fractions}: Sheet,
  profile: ProfileRound[],
): Matrix4 {
  const {nodes} = courses[Math.ceil((courses.length - 1) / 2)];
  const middleAngle = Math.PI * (fractions[nodes[0].index] + fractions[nodes[nodes.length - 1].index]);
  const matrix = new Matrix4().makeRotationY(profile[0].halfSpine > 0 ? 0 : middleAngle - Math.PI / 2);
  // prettier-ignore
  if (!isCircular) return matrix.premultiply(new Matrix4().set(1, 0, 0, 0, 0, 0, 1, 0, 0, -1, 0, 0, 0, 0, 0, 1));
  const maxRadius = Math.max(...profile.map(({radius}) => radius));
  const isOutward =
    profile[profile.length - 1].radius > Math.max(MIN_RIM_SHARE * maxRadius, 2 * profile[0].radius);
  return isOutward ? matrix.premultiply(new Matrix4().makeScale(-1, -1, 1)) : matrix;
}

/** Returns, as x and z, the shift that cancels the round's shears and the gradient of its lifts. */
function extractHarmonics(
  {nodes}: Course,
  {fractions, shears, lifts}: Sheet,
): {shift: Vector2; slant: Vector2} {
  const {sin, cos, PI} = Math;
  const shift = new Vector2();
  const slant = new Vector2();
  const weight = 2 / nodes.length;
  for (let offset = 0; offset < nodes.length; offset++) {
    const {index, role, posts} = nodes[offset];
    if (role !== 'body' || posts.length === 0) continue;
    const x = weight * cos(2 * PI * fractions[index]);
    const z = weight * sin(2 * PI * fractions[index]);
    shift.x += shears[index] * z;
    shift.y -= shears[index] * x;
    slant.x += lifts[index] * x;
    slant.y += lifts[index] * z;
  }
  for (let index = nodes[0].index, endIndex = index + nodes.length; index < endIndex; index++)
    lifts[index] -= slant.x * cos(2 * PI * fractions[index]) + slant.y * sin(2 * PI * fractions[index]);
  return {shift, slant};
}
