import {Matrix4} from 'three';

import {sampleSpan} from './curve';
import {blendTransform, deformPoint} from './deformation';
import {POINT_STRIDE, type RoleRange, type Strand} from './types';
import type {Vec3} from './vec3';

const CENTRELINE_SPACING = 1.3;

export interface Centreline {
  points: Vec3[];
  /** For each drawn control point, in yarn order, its index in `points`. A shared end point counts once. */
  sampleIndices: number[];
}

/** Creates an empty strand with room for `capacity` control points. */
export function createStrand(capacity: number): Strand {
  return {
    points: new Float32Array(capacity * POINT_STRIDE),
    pointCount: 0,
    version: 0,
    startIndex: 0,
    endIndex: 0,
    matrix: new Matrix4(),
    deformation: null,
    roles: [],
  };
}

/** Empties `strand` so that a new frame's points can be appended. */
export function clearStrand(strand: Strand): void {
  strand.pointCount = 0;
  strand.startIndex = 0;
  strand.endIndex = 0;
  strand.roles.length = 0;
  strand.version++;
}

/** Appends `range`, or extends the last range if `range` continues it in the same colour. */
export function addRoleRange({roles}: Strand, range: RoleRange): void {
  const last = roles.at(-1);
  if (last?.role === range.role && last.strength === range.strength && last.endIndex === range.startIndex) {
    last.endIndex = range.endIndex;
  } else {
    roles.push(range);
  }
}

/** Returns every valid control point in scene coordinates. */
export function getControlPoints({points, pointCount, matrix, deformation}: Strand): Vec3[] {
  const transformed = points.slice(0, pointCount * POINT_STRIDE);
  return Array.from({length: pointCount}, (_, pointIndex) => {
    const offset = pointIndex * POINT_STRIDE;
    blendTransform(matrix, 1, transformed, offset);
    if (deformation) deformPoint(deformation, transformed, offset);
    return [transformed[offset], transformed[offset + 1], transformed[offset + 2]];
  });
}

/** Evaluates on the CPU the centreline that the renderer draws for `strands`. */
export function sampleCentreline(strands: readonly Strand[]): Centreline {
  const points: Vec3[] = [];
  const sampleIndices = [0];
  for (const strand of strands.filter(({startIndex, endIndex}) => endIndex > startIndex)) {
    const controlPoints = getControlPoints(strand);
    if (points.length === 0) points.push(controlPoints[strand.startIndex]);
    for (let index = strand.startIndex; index < strand.endIndex; index++) {
      points.push(...sampleSpan(controlPoints, index, CENTRELINE_SPACING));
      sampleIndices.push(points.length - 1);
    }
  }
  return {points, sampleIndices};
}
