// Key poses are fixed-width text in base 90, so one pose is read without decoding the rest of its clip. A pose
// starts with five two-digit values: the yarn distance of its first and last point, and its first point. Each
// further point is three digits, its offset from the point before.
import {POINT_STRIDE} from '../types';
import type {PoseBlock} from './types';

const RADIX = 90;
const FIRST_DIGIT_CODE = 35;
const HEADER_LENGTH = 10;
const ZERO_COORDINATE = (RADIX * RADIX) / 2;
const ZERO_OFFSET_CODE = FIRST_DIGIT_CODE + RADIX / 2;
const COORDINATE_UNIT = 1 / 13;
const DISTANCE_UNIT = 1 / 2;

function encodeDigit(digit: number): string {
  if (!(digit >= 0 && digit < RADIX)) throw new RangeError(`digit=${digit} is outside [0, ${RADIX})`);
  return String.fromCharCode(FIRST_DIGIT_CODE + digit);
}

function encodePair(value: number): string {
  return encodeDigit(Math.floor(value / RADIX)) + encodeDigit(value % RADIX);
}

function decodePair(text: string, index: number): number {
  return (text.charCodeAt(index) - FIRST_DIGIT_CODE) * RADIX + text.charCodeAt(index + 1) - FIRST_DIGIT_CODE;
}

/** `pose` holds control points of POINT_STRIDE floats. */
export function encodePose(pose: Float32Array): string {
  const distances = [pose[3], pose[pose.length - 1]].map(distance => Math.round(distance / DISTANCE_UNIT));
  const coordinates = [...pose]
    .filter((_, index) => index % POINT_STRIDE < 3)
    .map(coordinate => Math.round(coordinate / COORDINATE_UNIT));
  const header = [...distances, ...coordinates.slice(0, 3).map(coordinate => coordinate + ZERO_COORDINATE)];
  const offsets = coordinates
    .slice(3)
    .map((coordinate, index) => coordinate - coordinates[index] + RADIX / 2);
  return [...header.map(encodePair), ...offsets.map(encodeDigit)].join('');
}

export function decodePose({poses, pointCount}: PoseBlock, keyIndex: number, target: Float32Array): void {
  let index = keyIndex * (HEADER_LENGTH + 3 * (pointCount - 1));
  let distance = decodePair(poses, index) * DISTANCE_UNIT;
  const spacing = (decodePair(poses, index + 2) * DISTANCE_UNIT - distance) / (pointCount - 1);
  let x = decodePair(poses, index + 4) - ZERO_COORDINATE;
  let y = decodePair(poses, index + 6) - ZERO_COORDINATE;
  let z = decodePair(poses, index + 8) - ZERO_COORDINATE;
  index += HEADER_LENGTH;
  for (let offset = 0; offset < pointCount * POINT_STRIDE; offset += POINT_STRIDE) {
    if (offset > 0) {
      x += poses.charCodeAt(index++) - ZERO_OFFSET_CODE;
      y += poses.charCodeAt(index++) - ZERO_OFFSET_CODE;
      z += poses.charCodeAt(index++) - ZERO_OFFSET_CODE;
      distance += spacing;
    }
    target[offset] = x * COORDINATE_UNIT;
    target[offset + 1] = y * COORDINATE_UNIT;
    target[offset + 2] = z * COORDINATE_UNIT;
    target[offset + 3] = distance;
  }
}
