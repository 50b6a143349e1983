import {POINT_STRIDE} from '@engine/types';

import {FloatTexture} from '../floatTexture';
import type {ChunkedYarn} from './tileChunks';

/** The control points of the tiles being drawn, concatenated in one texture so that they take one draw call. */
export class PointPool {
  readonly pointTexture: FloatTexture;
  /** Each point's cell, four to a texel. */
  readonly cellIndexTexture: FloatTexture;
  private readonly startIndices = new Map<ChunkedYarn, number>();
  private pointCount = 0;

  constructor(readonly capacity: number) {
    this.pointTexture = new FloatTexture(capacity);
    this.cellIndexTexture = new FloatTexture(capacity / 4);
  }

  /** Returns the index of the first point of each of `yarns`, which together must fit in `capacity`. */
  loadYarns(yarns: readonly ChunkedYarn[]): number[] {
    const addedCount = yarns.reduce(
      (sum, yarn) => sum + (this.startIndices.has(yarn) ? 0 : yarn.cellIndices.length),
      0,
    );
    if (this.pointCount + addedCount > this.capacity) {
      this.startIndices.clear();
      this.pointCount = 0;
    }
    return yarns.map(yarn => this.startIndices.get(yarn) ?? this.appendYarn(yarn));
  }

  dispose(): void {
    this.pointTexture.dispose();
    this.cellIndexTexture.dispose();
  }

  private appendYarn(yarn: ChunkedYarn): number {
    const startIndex = this.pointCount;
    this.pointTexture.texels.set(yarn.points, startIndex * POINT_STRIDE);
    this.cellIndexTexture.texels.set(yarn.cellIndices, startIndex);
    this.pointTexture.needsUpdate = true;
    this.cellIndexTexture.needsUpdate = true;
    this.startIndices.set(yarn, startIndex);
    this.pointCount += yarn.cellIndices.length;
    return startIndex;
  }
}
