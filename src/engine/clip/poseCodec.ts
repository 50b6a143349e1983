// Key poses are fixed-width text, so one pose is read without decoding the rest of its clip. A pose is the
// yarn distance of its first and last point, then x, y and z of each point. A value is two base-90 digits.
import {POINT_STRIDE} from '../types';
import type {PoseBlock} from './types';

const RADIX = 90;
const FIRST_DIGIT_CODE = 35;
const LEVEL_COUNT = RADIX * RADIX;
const ZERO_LEVEL = LEVEL_COUNT / 2;
const COORDINATE_UNIT = 1 / 24;
const DISTANCE_UNIT = 1 / 2;

function encodeLevel(value: number): string {
  const level = Math.round(value);
  if (!(level >= 0 && level < LEVEL_COUNT))
    throw new RangeError(`level=${level} is outside [0, ${LEVEL_COUNT})`);
  return String.fromCharCode(
    FIRST_DIGIT_CODE + Math.floor(level / RADIX),
    FIRST_DIGIT_CODE + (level % RADIX),
  );
}

function decodeLevel(text: string, valueIndex: number): number {
  const highDigit = text.charCodeAt(2 * valueIndex) - FIRST_DIGIT_CODE;
  return highDigit * RADIX + text.charCodeAt(2 * valueIndex + 1) - FIRST_DIGIT_CODE;
}

/** `pose` holds control points of POINT_STRIDE floats. */
export function encodePose(pose: Float32Array): string {
  let text = encodeLevel(pose[3] / DISTANCE_UNIT) + encodeLevel(pose[pose.length - 1] / DISTANCE_UNIT);
  for (let offset = 0; offset < pose.length; offset += POINT_STRIDE) {
    for (let axis = 0; axis < 3; axis++)
      text += encodeLevel(pose[offset + axis] / COORDINATE_UNIT + ZERO_LEVEL);
  }
  return text;
}

export function decodePose({poses, pointCount}: PoseBlock, keyIndex: number, target: Float32Array): void {
  let valueIndex = keyIndex * (2 + 3 * pointCount);
  const startDistance = decodeLevel(poses, valueIndex++) * DISTANCE_UNIT;
  const endDistance = decodeLevel(poses, valueIndex++) * DISTANCE_UNIT;
  const spacing = (endDistance - startDistance) / (pointCount - 1);
  for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
    const offset = pointIndex * POINT_STRIDE;
    target[offset] = (decodeLevel(poses, valueIndex++) - ZERO_LEVEL) * COORDINATE_UNIT;
    target[offset + 1] = (decodeLevel(poses, valueIndex++) - ZERO_LEVEL) * COORDINATE_UNIT;
    target[offset + 2] = (decodeLevel(poses, valueIndex++) - ZERO_LEVEL) * COORDINATE_UNIT;
    target[offset + 3] = startDistance + pointIndex * spacing;
  }
}
