import type {Matrix4} from 'three';

import type {YarnLook} from '@constants/looks';

import {FloatTexture} from '../floatTexture';
import type {Uniforms} from '../types';
import {ChunkMesh} from '../yarn/ChunkMesh';
import {findDetailLevel, MAX_VERTEX_COUNT} from '../yarn/detailLevels';
import {createYarnMaterials} from '../yarn/materials';
import type {CachedTile, PieceCache} from './PieceCache';
import {getMinChunkVertexCount, PIECE_LEVELS} from './pieceLevels';
import {PointPool} from './PointPool';
import {appendVisibleChunks, CHUNK_STRIDE, type ChunkedYarn} from './tileChunks';
import {TILE_VERTEX_SHADER} from './tileShader';

/** The pool holds the chunks of a frame with the rest of their tiles. A small piece gets a small pool. */
const MAX_POINT_COUNT = 200_000;
const MIN_POINT_COUNT = 8192;
const MAX_POINTS_PER_CELL = 96;

/** Draws the yarn of a piece's tiles. */
export class TileMesh {
  readonly mesh: ChunkMesh;
  private readonly pool: PointPool;
  private readonly reliefTexture: FloatTexture;
  private readonly minChunkVertexCount: number;
  private readonly chunks: Uint16Array;
  private readonly levelState = new Float32Array(4);
  private chunkCount = 0;

  constructor({piece, relief}: PieceCache, look: YarnLook, sharedUniforms: Uniforms) {
    this.minChunkVertexCount = getMinChunkVertexCount(piece.isCircular);
    this.chunks = new Uint16Array(Math.floor(MAX_VERTEX_COUNT / this.minChunkVertexCount) * CHUNK_STRIDE);
    this.pool = new PointPool(
      Math.min(MIN_POINT_COUNT + piece.stitchCount * MAX_POINTS_PER_CELL, MAX_POINT_COUNT),
    );
    this.reliefTexture = new FloatTexture(relief.length / 4);
    this.reliefTexture.texels.set(relief);
    const materials = createYarnMaterials(look, TILE_VERTEX_SHADER, {
      ...sharedUniforms,
      pointTexture: {value: this.pool.pointTexture},
      cellIndexTexture: {value: this.pool.cellIndexTexture},
      reliefTexture: {value: this.reliefTexture},
      levelState: {value: this.levelState},
    });
    this.mesh = new ChunkMesh(this.chunks, CHUNK_STRIDE, materials);
  }

  /**
   * Selects the visible chunks of the built `tiles`, in order, until `vertexBudget` is spent.
   * Maps the index of each selected tile to that of its first point in the pool.
   */
  selectChunks(tiles: readonly CachedTile[], projection: Matrix4, vertexBudget: number): Map<number, number> {
    const maxChunkCount = Math.min(vertexBudget, MAX_VERTEX_COUNT) / this.minChunkVertexCount;
    const yarns = new Map<number, ChunkedYarn>();
    let pointCount = 0;
    this.chunkCount = 0;
    for (const {index, yarn} of tiles) {
      if (!yarn) continue;
      const chunkCount = appendVisibleChunks(yarn, projection, this.chunks, this.chunkCount);
      pointCount += yarn.cellIndices.length;
      if (chunkCount > maxChunkCount || pointCount > this.pool.capacity) break;
      this.chunkCount = chunkCount;
      yarns.set(index, yarn);
    }
    const startIndices = this.pool.loadYarns([...yarns.values()]);
    return new Map([...yarns.keys()].map((tileIndex, offset) => [tileIndex, startIndices[offset]]));
  }

  /** Prepares the selected chunks for drawing at the finest level within `vertexBudget`. */
  update(vertexBudget: number, pixelsPerUnit: number): void {
    const level = findDetailLevel(PIECE_LEVELS, vertexBudget / this.chunkCount, pixelsPerUnit);
    this.levelState.set([level.core.sideCount, level.core.hasSharedRings ? 1 : 0, level.halo ? 1 : 0]);
    this.mesh.setChunks(this.chunkCount, level);
  }

  dispose(): void {
    this.mesh.dispose();
    this.pool.dispose();
    this.reliefTexture.dispose();
  }
}
