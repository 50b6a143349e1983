import {encodePoses} from '@engine/clip/poseCodec';
import type {PoseBlock} from '@engine/clip/types';
import {POINT_STRIDE} from '@engine/types';

const MAX_BLOCK_POINT_COUNT = 14;
const MAX_ERROR = 0.17;
/** A point that slides along the yarn hardly changes the curve, so that part of its error counts less. */
const TANGENTIAL_WEIGHT = 0.25;

/** The quadratic Savitzky-Golay filter over nine samples. It leaves steady motion unchanged. */
const SMOOTHING_WEIGHTS = [-21, 14, 39, 54, 59, 54, 39, 14, -21].map(weight => weight / 231);
const SMOOTHING_RADIUS = (SMOOTHING_WEIGHTS.length - 1) / 2;

/** Removes the jitter of yarn in tight bends, which would otherwise be shown and would need many key poses. */
function smoothPoses(poses: readonly Float32Array[]): Float32Array[] {
  return poses.map((pose, poseIndex) => {
    const firstIndex = poseIndex - SMOOTHING_RADIUS;
    if (firstIndex < 0 || poseIndex + SMOOTHING_RADIUS >= poses.length || poses[firstIndex] === pose)
      return pose;
    const smoothed = new Float32Array(pose.length);
    SMOOTHING_WEIGHTS.forEach((weight, offset) => {
      const neighbor = poses[firstIndex + offset];
      for (let index = 0; index < pose.length; index++) smoothed[index] += weight * neighbor[index];
    });
    return smoothed;
  });
}

/** Returns the largest squared error of interpolating `actual` between `start` and `end` at `t`. */
function getSquaredError(start: Float32Array, end: Float32Array, t: number, actual: Float32Array): number {
  let maxError = 0;
  for (let offset = 0; offset < actual.length; offset += POINT_STRIDE) {
    const isInterior = offset > 0 && offset + POINT_STRIDE < actual.length;
    let squaredError = 0;
    let projection = 0;
    let squaredChord = 0;
    for (let index = offset; index < offset + 3; index++) {
      const error = start[index] + (end[index] - start[index]) * t - actual[index];
      const chord =
        (actual[index + POINT_STRIDE] ?? actual[index]) - (actual[index - POINT_STRIDE] ?? actual[index]);
      squaredError += error * error;
      projection += error * chord;
      squaredChord += chord * chord;
    }
    // The ends of adjacent blocks slide independently and must stay in order.
    const weight = isInterior ? TANGENTIAL_WEIGHT : 2 * TANGENTIAL_WEIGHT;
    maxError = Math.max(maxError, squaredError - ((1 - weight ** 2) * projection ** 2) / (squaredChord || 1));
  }
  return maxError;
}

/** Returns the indices of the poses between which linear interpolation stays within MAX_ERROR. */
function selectKeyIndices(poses: readonly Float32Array[]): number[] {
  const canInterpolate = (startIndex: number, endIndex: number): boolean => {
    for (let index = startIndex + 1; index < endIndex; index++) {
      const t = (index - startIndex) / (endIndex - startIndex);
      if (getSquaredError(poses[startIndex], poses[endIndex], t, poses[index]) > MAX_ERROR ** 2) return false;
    }
    return true;
  };
  const keyIndices = [0];
  for (let startIndex = 0; startIndex < poses.length - 1;) {
    let endIndex = startIndex + 1;
    for (let stride = 1; stride >= 1;) {
      const canExtend = endIndex + stride < poses.length && canInterpolate(startIndex, endIndex + stride);
      if (canExtend) endIndex += stride;
      stride = canExtend ? stride * 2 : stride / 2;
    }
    keyIndices.push(endIndex);
    startIndex = endIndex;
  }
  return keyIndices;
}

/** Reduces one pose per sample, the first at `startSample`, to blocks of sparse key poses. */
export function buildPoseBlocks(poses: readonly Float32Array[], startSample: number): PoseBlock[] {
  const pointCount = poses[0].length / POINT_STRIDE;
  const smoothedPoses = smoothPoses(poses);
  const blockCount = Math.ceil(pointCount / MAX_BLOCK_POINT_COUNT);
  return Array.from({length: blockCount}, (_, blockIndex) => {
    const startIndex = Math.round((pointCount * blockIndex) / blockCount);
    const endIndex = Math.round((pointCount * (blockIndex + 1)) / blockCount);
    const blockPoses = smoothedPoses.map(pose =>
      pose.subarray(startIndex * POINT_STRIDE, endIndex * POINT_STRIDE),
    );
    const keyIndices = selectKeyIndices(blockPoses);
    return {
      pointCount: endIndex - startIndex,
      sampleIndices: keyIndices.map(keyIndex => startSample + keyIndex),
      poses: encodePoses(keyIndices.map(keyIndex => blockPoses[keyIndex])),
    };
  });
}
