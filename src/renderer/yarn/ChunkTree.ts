import {Frustum, Matrix4} from 'three';

import {POINT_STRIDE, type Strand} from '@engine/types';

import {getChunkIndex, SPANS_PER_CHUNK} from './chunkGeometry';
import {HALO_RADIUS} from './materials';

/** Covers the halo and the spline's bulge beyond its control points. */
const MARGIN = HALO_RADIUS + 1.5;

const BOX_STRIDE = 6;
const PLANE_STRIDE = 4;

const PLANE_COUNT = 6;

const CULLED = -1;

const frustum = new Frustum();
const rightProjection = new Matrix4();

/**
 * A bounding-box hierarchy over a strand's chunks, in yarn order. Node n has children 2n and 2n + 1.
 * A query visits only the nodes near the viewport, so its cost does not grow with the strand.
 */
export class ChunkTree {
  private readonly leafCount: number;
  /** Per node: minimum x, y, z, then maximum x, y, z. */
  private readonly boxes: Float32Array;
  /** Per frustum plane, in strand coordinates: as the left needle's fabric meets it, then as the right's does. */
  private readonly planes = new Float64Array(PLANE_COUNT * 2 * PLANE_STRIDE);
  private version = -1;

  constructor(private readonly strand: Strand) {
    this.leafCount = 2 ** Math.ceil(Math.log2(getChunkIndex(strand.points.length / POINT_STRIDE) + 1));
    this.boxes = new Float32Array(2 * this.leafCount * BOX_STRIDE);
  }

  /** Writes the chunks in [firstChunk, lastChunk] that `projection` may show, and returns their count. */
  collectVisibleChunks(
    projection: Matrix4,
    firstChunk: number,
    lastChunk: number,
    target: Uint16Array,
  ): number {
    const {deformation, version} = this.strand;
    if (this.version !== version) this.fitBoxes();
    this.setPlanes(projection, 0);
    this.setPlanes(
      deformation ? rightProjection.multiplyMatrices(projection, deformation.rightMatrix) : projection,
      PLANE_STRIDE,
    );

    let count = 0;
    const visitNode = (node: number, start: number, size: number, parentMask: number): void => {
      if (start > lastChunk || start + size <= firstChunk) return;
      const planeMask = this.clipNode(node, parentMask);
      if (planeMask === CULLED) return;
      if (planeMask === 0 || size === 1) {
        const end = Math.min(start + size, lastChunk + 1);
        for (let chunkIndex = Math.max(start, firstChunk); chunkIndex < end; chunkIndex++)
          target[count++] = chunkIndex;
      } else {
        visitNode(2 * node, start, size / 2, planeMask);
        visitNode(2 * node + 1, start + size / 2, size / 2, planeMask);
      }
    };
    visitNode(1, 0, this.leafCount, 2 ** PLANE_COUNT - 1);
    return count;
  }

  private fitBoxes(): void {
    const {boxes, leafCount} = this;
    const {points, pointCount, version} = this.strand;
    for (let chunkIndex = 0; chunkIndex < leafCount; chunkIndex++) {
      const start = Math.max(chunkIndex * SPANS_PER_CHUNK - 1, 0) * POINT_STRIDE;
      const end = Math.min((chunkIndex + 1) * SPANS_PER_CHUNK, pointCount) * POINT_STRIDE;
      const boxOffset = (leafCount + chunkIndex) * BOX_STRIDE;
      for (let axis = 0; axis < 3; axis++) {
        let min = Infinity;
        let max = -Infinity;
        for (let offset = start + axis; offset < end; offset += POINT_STRIDE) {
          const value = points[offset];
          if (value < min) min = value;
          if (value > max) max = value;
        }
        boxes[boxOffset + axis] = min;
        boxes[boxOffset + axis + 3] = max;
      }
    }
    for (let offset = (leafCount - 1) * BOX_STRIDE; offset > 0; offset -= BOX_STRIDE) {
      for (let axis = 0; axis < 3; axis++) {
        const child = 2 * offset + axis;
        boxes[offset + axis] = Math.min(boxes[child], boxes[child + BOX_STRIDE]);
        boxes[offset + axis + 3] = Math.max(boxes[child + 3], boxes[child + 3 + BOX_STRIDE]);
      }
    }
    this.version = version;
  }

  /** Pulls the frustum planes of `projection` back through the strand's matrix, widened by the gaps. */
  private setPlanes(projection: Matrix4, startOffset: number): void {
    const {planes} = this;
    const m = this.strand.matrix.elements;
    const gaps = this.strand.deformation?.gaps;
    frustum.setFromProjectionMatrix(projection);
    for (let index = 0; index < PLANE_COUNT; index++) {
      const {normal, constant} = frustum.planes[index];
      const {x, y, z} = normal;
      const gapMargin = gaps ? Math.max(x * gaps[1], 0) + Math.max(x * gaps[3], 0) : 0;
      const offset = startOffset + index * 2 * PLANE_STRIDE;
      planes[offset] = x * m[0] + y * m[1] + z * m[2];
      planes[offset + 1] = x * m[4] + y * m[5] + z * m[6];
      planes[offset + 2] = x * m[8] + y * m[9] + z * m[10];
      planes[offset + 3] = x * m[12] + y * m[13] + z * m[14] + constant + gapMargin + MARGIN;
    }
  }

  /** Returns CULLED, or the planes of `parentMask` that the node's descendants must still be tested against. */
  private clipNode(node: number, parentMask: number): number {
    const boxOffset = node * BOX_STRIDE;
    let planeMask = 0;
    for (let index = 0; index < PLANE_COUNT; index++) {
      if ((parentMask & (1 << index)) === 0) continue;
      const planeOffset = index * 2 * PLANE_STRIDE;
      const side = this.getBoxSide(boxOffset, planeOffset);
      // A deformed point lies between its left and right images, so it is on the side that both are on.
      if (side === 0 || side !== this.getBoxSide(boxOffset, planeOffset + PLANE_STRIDE))
        planeMask |= 1 << index;
      else if (side < 0) return CULLED;
    }
    return planeMask;
  }

  /** Returns -1 for a box wholly outside the plane, 1 for one wholly inside, and otherwise 0. */
  private getBoxSide(boxOffset: number, planeOffset: number): number {
    const {boxes, planes} = this;
    let minDistance = planes[planeOffset + 3];
    let maxDistance = minDistance;
    for (let axis = 0; axis < 3; axis++) {
      const weight = planes[planeOffset + axis];
      minDistance += weight * boxes[boxOffset + (weight > 0 ? axis : axis + 3)];
      maxDistance += weight * boxes[boxOffset + (weight > 0 ? axis + 3 : axis)];
    }
    return maxDistance < 0 ? -1 : minDistance >= 0 ? 1 : 0;
  }
}
