import {BufferAttribute, InstancedBufferGeometry, Sphere, type InstancedBufferAttribute} from 'three';

/**
 * A chunk is the unit of instancing and culling. Chunk c holds the spans from index
 * c * SPANS_PER_CHUNK - 1; the span before a strand's first and the one after its last are its caps.
 */
export const SPANS_PER_CHUNK = 16;

/** A span's grid of quads. sideCount=1 is a ribbon that faces the camera; more sides make a tube. */
export interface Tessellation {
  segmentCount: number;
  sideCount: number;
  /** Adjacent spans use one ring of vertices where they meet. */
  hasSharedRings?: boolean;
}

export function getChunkIndex(spanIndex: number): number {
  return Math.floor((spanIndex + 1) / SPANS_PER_CHUNK);
}

export function getChunkVertexCount({segmentCount, sideCount, hasSharedRings}: Tessellation): number {
  return (SPANS_PER_CHUNK * segmentCount + (hasSharedRings ? 1 : SPANS_PER_CHUNK)) * (sideCount + 1);
}

interface ChunkArrays {
  /** Per vertex: the span's offset in the chunk, then the fractions along and around the span. */
  coordinates: Float32Array;
  indices: Uint16Array;
}

const arraysByTessellation = new Map<Tessellation, ChunkArrays>();

function createChunkArrays({segmentCount, sideCount, hasSharedRings}: Tessellation): ChunkArrays {
  const coordinates: number[] = [];
  const indices: number[] = [];
  for (let spanOffset = 0; spanOffset < SPANS_PER_CHUNK; spanOffset++) {
    const ringCount = hasSharedRings && spanOffset < SPANS_PER_CHUNK - 1 ? segmentCount : segmentCount + 1;
    for (let ringIndex = 0; ringIndex < ringCount; ringIndex++) {
      for (let sideIndex = 0; sideIndex <= sideCount; sideIndex++) {
        const index = coordinates.length / 3;
        const nextRingIndex = index + sideCount + 1;
        coordinates.push(spanOffset, ringIndex / segmentCount, sideIndex / sideCount);
        if (ringIndex < segmentCount && sideIndex < sideCount) {
          indices.push(index, index + 1, nextRingIndex, index + 1, nextRingIndex + 1, nextRingIndex);
        }
      }
    }
  }
  return {coordinates: new Float32Array(coordinates), indices: new Uint16Array(indices)};
}

/** Creates the parameter grid that the vertex shader extrudes once for each of `chunks`. */
export function createChunkGeometry(
  tessellation: Tessellation,
  chunks: InstancedBufferAttribute,
): InstancedBufferGeometry {
  const arrays = arraysByTessellation.get(tessellation) ?? createChunkArrays(tessellation);
  arraysByTessellation.set(tessellation, arrays);
  const geometry = new InstancedBufferGeometry();
  geometry.setIndex(new BufferAttribute(arrays.indices, 1));
  geometry.setAttribute('position', new BufferAttribute(arrays.coordinates, 3));
  geometry.setAttribute('chunk', chunks);
  // Unless it is set, three computes this sphere from `position` for depth sorting.
  geometry.boundingSphere = new Sphere();
  return geometry;
}
