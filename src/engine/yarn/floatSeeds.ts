// The templates of yarn that is carried on the wrong side. Each yarn has a track of its own.
import {MAX_YARN_COUNT} from '@pattern/limits';

import {getPurlFaceDepth, type TemplateSeed} from './knitSeeds';

const FLOAT_DEPTH = -3.2;
/** Yarn that is carried up a wale lies behind the floats that it meets. */
const CARRY_DEPTH = -3.9;
const TRACK_SPACING = 1.6;
const TRACK_OFFSETS = [0, TRACK_SPACING, -TRACK_SPACING];

function createTrackSeeds(yarnIndex: number): [string, TemplateSeed][] {
  const offset = TRACK_OFFSETS[yarnIndex % TRACK_OFFSETS.length];
  const depth = -TRACK_SPACING * Math.floor(yarnIndex / TRACK_OFFSETS.length);
  return [
    [`carry${yarnIndex}`, {points: [[2.6 - offset, 1.5, CARRY_DEPTH + depth]], isFixed: true}],
    ...[1, 2, 3].map((parentCount): [string, TemplateSeed] => [
      `float${yarnIndex}Behind${parentCount}`,
      {points: [[0, offset - 1.2, FLOAT_DEPTH + depth - getPurlFaceDepth(parentCount)]], isFixed: true},
    ]),
  ];
}

// prettier-ignore
export const FLOAT_SEEDS: Record<string, TemplateSeed> = {
  ...Object.fromEntries(Array.from({length: MAX_YARN_COUNT}, (_, yarnIndex) => createTrackSeeds(yarnIndex)).flat()),
  // From a purl node's sinker, which is on the right side, between two nodes to the wrong side.
  floatExit: {points: [[3.1, -2.3, -2.4]], isFixed: true},
  looseEnd: {points: [[3.3, -2.2, -3.2], [4.8, -3.8, -4.9], [6, -6.8, -5.2], [7, -9.5, -5.2]], isFixed: true},
};
