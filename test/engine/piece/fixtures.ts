import type {Layout} from '@engine/layout/layout';
import {POSE_STRIDE} from '@engine/layout/surfaceSampling';
import type {PieceCenterline} from '@engine/piece/centerline';
import {createKnitPiece, type PieceOptions} from '@engine/piece/createPiece';
import type {FinishedPiece} from '@engine/piece/FinishedPiece';
import {getArcLengths} from '@engine/curve';
import type {Vec3} from '@engine/vec3';

import {createKnitPart, repeatRows, type Construction} from '../../../tools/templates/knitParts';

/** Cycles through `rowTexts` for `rowCount` rows. */
export function knitRows(
  rowTexts: string[],
  {rowCount, ...options}: PieceOptions & Construction & {rowCount?: number} = {},
): FinishedPiece<Layout> {
  return createKnitPiece(createKnitPart(repeatRows(rowTexts, rowCount), options), options).piece!;
}

/** Returns the positions of a row's nodes, in working order. */
export function getRowNodes({layout: {graph, poses}}: FinishedPiece<Layout>, rowIndex: number): Vec3[] {
  const [startIndex, endIndex] = graph.courseStarts.subarray(rowIndex + 1);
  return Array.from({length: endIndex - startIndex}, (_, index) => {
    const [x, y, z] = poses.subarray((startIndex + index) * POSE_STRIDE);
    return [x, y, z];
  });
}

export function getExtent(points: readonly Vec3[], axis: number): number {
  const values = points.map(point => point[axis]);
  return Math.max(...values) - Math.min(...values);
}

export function listStrands({points, strandStarts}: PieceCenterline): Vec3[][] {
  return strandStarts.map((startIndex, index) => points.slice(startIndex, strandStarts[index + 1]));
}

export function measureStrands(centerline: PieceCenterline): number[] {
  return listStrands(centerline).map(strand => getArcLengths(strand).at(-1)!);
}
