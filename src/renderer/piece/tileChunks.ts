// A tile's yarn, divided into the chunks that are instanced and culled.
import type {Matrix4} from 'three';

import type {TileYarn} from '@engine/piece/types';
import {POINT_STRIDE} from '@engine/types';

import {SPANS_PER_CHUNK} from '../yarn/chunkGeometry';
import {HALO_RADIUS} from '../yarn/materials';

/** Values per chunk: its first point in the tile, yarnIndex * SPANS_PER_CHUNK + its last span, rowIndex + 1, tileIndex. */
export const CHUNK_STRIDE = 4;

export interface ChunkedYarn extends TileYarn {
  chunks: Uint16Array;
  /** Per chunk, the center and radius of a sphere around its halo. */
  spheres: Float32Array;
}

export function divideIntoChunks(yarn: TileYarn, tileIndex: number): ChunkedYarn {
  const chunks: number[] = [];
  const spheres: number[] = [];
  for (const {startIndex, endIndex, yarnIndex, rowIndex} of yarn.runs) {
    for (let pointIndex = startIndex; pointIndex < endIndex; pointIndex += SPANS_PER_CHUNK) {
      const spanCount = Math.min(endIndex - pointIndex, SPANS_PER_CHUNK);
      chunks.push(pointIndex, yarnIndex * SPANS_PER_CHUNK + spanCount - 1, rowIndex + 1, tileIndex);
      appendSphere(spheres, yarn.points, pointIndex, pointIndex + spanCount);
    }
  }
  return {...yarn, chunks: new Uint16Array(chunks), spheres: new Float32Array(spheres)};
}

function appendSphere(spheres: number[], points: Float32Array, firstIndex: number, lastIndex: number): void {
  const stride = POINT_STRIDE;
  let squaredDiameter = 0;
  for (let axis = 0; axis < 3; axis++) {
    let min = Infinity;
    let max = -Infinity;
    for (
      let offset = firstIndex * stride + axis, end = (lastIndex + 1) * stride;
      offset < end;
      offset += stride
    ) {
      const value = points[offset];
      if (value < min) min = value;
      if (value > max) max = value;
    }
    spheres.push((min + max) / 2);
    squaredDiameter += (max - min) * (max - min);
  }
  spheres.push(Math.sqrt(squaredDiameter) / 2 + HALO_RADIUS);
}

/**
 * Appends the chunks within the side planes of `projection` to the `chunkCount` in `target`, and returns the new
 * count. Chunks beyond the end of `target` are counted and not written.
 */
export function appendVisibleChunks(
  {chunks, spheres}: ChunkedYarn,
  projection: Matrix4,
  target: Uint16Array,
  chunkCount: number,
): number {
  const [xX, yX, , wX, xY, yY, , wY, xZ, yZ, , wZ, x0, y0, , w0] = projection.elements;
  // The lengths of the side planes' normals. The w row is a unit vector, orthogonal to the x and y rows.
  const scaleX = Math.hypot(xX, xY, xZ, 1);
  const scaleY = Math.hypot(yX, yY, yZ, 1);
  let end = chunkCount * CHUNK_STRIDE;
  for (let offset = 0, length = chunks.length; offset < length; offset += CHUNK_STRIDE) {
    const x = spheres[offset];
    const y = spheres[offset + 1];
    const z = spheres[offset + 2];
    const radius = spheres[offset + 3];
    const clipW = wX * x + wY * y + wZ * z + w0;
    const clipX = xX * x + xY * y + xZ * z + x0;
    if ((clipX < 0 ? -clipX : clipX) > clipW + radius * scaleX) continue;
    const clipY = yX * x + yY * y + yZ * z + y0;
    if ((clipY < 0 ? -clipY : clipY) > clipW + radius * scaleY) continue;
    target[end++] = chunks[offset];
    target[end++] = chunks[offset + 1];
    target[end++] = chunks[offset + 2];
    target[end++] = chunks[offset + 3];
  }
  return end / CHUNK_STRIDE;
}
