import type {Capsule, Tool} from '../types';
import {transformVector} from '../vec3';
import {DIGITS, getBoneMatrices} from './handRig';

/** The palm and forearm, just under the skin. */
const BODY_CAPSULES: readonly Capsule[] = [
  {start: [-4.5, 5, 0], end: [-11, 34, 0], startRadius: 6, endRadius: 4.5},
  {start: [-1.5, 5, 0], end: [-3.2, 35, -0.5], startRadius: 6, endRadius: 4.5},
  {start: [2, 5, 0], end: [4.6, 34, 0], startRadius: 6, endRadius: 4.5},
  {start: [6.5, 8, 1], end: [11.5, 31, 0.8], startRadius: 6, endRadius: 4.2},
  {start: [-4, 0, 0], end: [-4, -50, -1], startRadius: 6, endRadius: 9},
  {start: [4, 0, 0], end: [4, -50, -1], startRadius: 6, endRadius: 9},
];

export function getHandCapsules({joints}: Tool): Capsule[] {
  const boneCapsules = DIGITS.flatMap(({boneLengths, radii}, digitIndex) =>
    getBoneMatrices(digitIndex, joints).map((matrix, boneIndex) => ({
      start: transformVector(matrix, [0, 0, 0]),
      end: transformVector(matrix, [0, boneLengths[boneIndex], 0]),
      startRadius: radii[boneIndex],
      endRadius: radii[boneIndex + 1],
    })),
  );
  return [...BODY_CAPSULES, ...boneCapsules];
}
