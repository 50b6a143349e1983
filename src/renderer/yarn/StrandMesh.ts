import {
  DataTexture,
  DynamicDrawUsage,
  FloatType,
  InstancedBufferAttribute,
  Matrix4,
  Mesh,
  RGBAFormat,
  type BufferGeometry,
  type InstancedBufferGeometry,
  type ShaderMaterial,
} from 'three';

import type {YarnLook} from '@constants/looks';
import type {Deformation} from '@engine/deformation';
import {POINT_STRIDE, type Strand, type YarnRole} from '@engine/types';

import {RENDER_ORDER} from '../renderOrder';
import type {Uniforms} from '../types';
import {createChunkGeometry, getChunkIndex, type Tessellation} from './chunkGeometry';
import {ChunkTree} from './ChunkTree';
import type {DetailLevel} from './detailLevels';
import {createYarnMaterials} from './materials';
import {POINT_TEXTURE_WIDTH, STATE_OFFSETS, STATE_VECTOR_COUNT} from './vertexShader';

/** A shorter strand is mostly in view, and is drawn whole. */
const MIN_CULLED_POINT_COUNT = 512;

const NO_DEFORMATION: Deformation = {gaps: [0, 0, 0, 0], gapApexY: 0, rightMatrix: new Matrix4()};

/** The order of the `colors` uniform, after the fabric colour. */
export const ROLE_ORDER: readonly YarnRole[] = ['oldLoop', 'newLoop', 'workingYarn'];

type PassMesh = Mesh<BufferGeometry, ShaderMaterial>;

function createPassMesh(material: ShaderMaterial, renderOrder: number): PassMesh {
  const mesh = new Mesh(undefined, material);
  mesh.frustumCulled = false;
  mesh.matrixAutoUpdate = false;
  mesh.matrixWorldNeedsUpdate = true;
  mesh.renderOrder = renderOrder;
  return mesh;
}

/** One strand's GPU state: its control points as a texture, and one draw call each for its core and halo. */
export class StrandMesh {
  readonly core: PassMesh;
  readonly halo: PassMesh;
  private readonly texels: Float32Array;
  private readonly pointTexture: DataTexture;
  private readonly state = new Float32Array(STATE_VECTOR_COUNT * 4);
  private readonly chunkIndices: Uint16Array;
  private readonly chunkAttribute: InstancedBufferAttribute;
  private readonly chunkTree: ChunkTree;
  private readonly geometries = new Map<Tessellation, InstancedBufferGeometry>();
  private chunkCount = 0;
  private uploadedVersion = -1;

  constructor(
    private readonly strand: Strand,
    look: YarnLook,
    sharedUniforms: Uniforms,
  ) {
    const capacity = strand.points.length / POINT_STRIDE;
    const textureHeight = Math.ceil(capacity / POINT_TEXTURE_WIDTH);
    this.texels = new Float32Array(POINT_TEXTURE_WIDTH * textureHeight * POINT_STRIDE);
    this.pointTexture = new DataTexture(
      this.texels,
      POINT_TEXTURE_WIDTH,
      textureHeight,
      RGBAFormat,
      FloatType,
    );
    this.chunkIndices = new Uint16Array(getChunkIndex(capacity) + 1);
    this.chunkAttribute = new InstancedBufferAttribute(this.chunkIndices, 1).setUsage(DynamicDrawUsage);
    this.chunkTree = new ChunkTree(strand, this.chunkIndices);
    const materials = createYarnMaterials(look, {
      ...sharedUniforms,
      pointTexture: {value: this.pointTexture},
      state: {value: this.state},
    });
    this.core = createPassMesh(materials.core, RENDER_ORDER.yarn);
    this.halo = createPassMesh(materials.halo, RENDER_ORDER.halo);
  }

  /** Selects the chunks of the drawn range that `projection` may show, and returns their count. */
  selectChunks(projection: Matrix4, hasStartCap: boolean, hasEndCap: boolean): number {
    const {startIndex, endIndex, pointCount} = this.strand;
    const firstSpan = hasStartCap ? startIndex - 1 : startIndex;
    const lastSpan = hasEndCap ? endIndex : endIndex - 1;
    const firstChunk = getChunkIndex(firstSpan);
    const lastChunk = getChunkIndex(lastSpan);
    this.setVector(STATE_OFFSETS.spans, startIndex, endIndex - 1, firstSpan, lastSpan);
    if (endIndex <= startIndex) {
      this.chunkCount = 0;
    } else if (pointCount >= MIN_CULLED_POINT_COUNT) {
      this.chunkCount = this.chunkTree.selectChunks(projection, firstChunk, lastChunk);
    } else {
      this.chunkCount = lastChunk - firstChunk + 1;
      for (let index = 0; index < this.chunkCount; index++) this.chunkIndices[index] = firstChunk + index;
    }
    return this.chunkCount;
  }

  /** Prepares the selected chunks for drawing at `level`. */
  update(level: DetailLevel, isEndFaded: boolean): void {
    this.core.visible = this.halo.visible = this.chunkCount > 0;
    if (this.chunkCount === 0) return;
    this.core.geometry = this.getGeometry(level.core);
    this.halo.geometry = this.getGeometry(level.halo);
    // expo-gl ignores the offset and length of a partial upload, so both arrays are sent whole.
    this.chunkAttribute.needsUpdate = true;
    if (this.uploadedVersion !== this.strand.version) {
      this.texels.set(this.strand.points);
      this.pointTexture.needsUpdate = true;
      this.uploadedVersion = this.strand.version;
    }
    this.packState(level.core.sideCount, isEndFaded);
  }

  dispose(): void {
    this.geometries.forEach(geometry => geometry.dispose());
    this.pointTexture.dispose();
    this.core.material.dispose();
    this.halo.material.dispose();
  }

  private getGeometry(tessellation: Tessellation): InstancedBufferGeometry {
    let geometry = this.geometries.get(tessellation);
    if (!geometry) {
      geometry = createChunkGeometry(tessellation, this.chunkAttribute);
      this.geometries.set(tessellation, geometry);
    }
    geometry.instanceCount = this.chunkCount;
    return geometry;
  }

  private packState(sideCount: number, isEndFaded: boolean): void {
    const {matrix, deformation, pointCount, roles} = this.strand;
    const {gaps, gapApexY, rightMatrix} = deformation ?? NO_DEFORMATION;
    matrix.toArray(this.state, STATE_OFFSETS.matrix * 4);
    rightMatrix.toArray(this.state, STATE_OFFSETS.rightMatrix * 4);
    this.setVector(STATE_OFFSETS.gaps, gaps[0], gaps[1], gaps[2], gaps[3]);
    this.setVector(STATE_OFFSETS.scalars, pointCount - 1, roles.length, sideCount, gapApexY);
    this.state[STATE_OFFSETS.fade * 4] = Number(isEndFaded);
    roles.forEach(({role, startIndex, endIndex, strength}, index) => {
      this.setVector(
        STATE_OFFSETS.roles + index,
        startIndex,
        endIndex,
        strength,
        ROLE_ORDER.indexOf(role) + 1,
      );
    });
  }

  private setVector(vectorIndex: number, x: number, y: number, z: number, w: number): void {
    const {state} = this;
    const offset = vectorIndex * 4;
    state[offset] = x;
    state[offset + 1] = y;
    state[offset + 2] = z;
    state[offset + 3] = w;
  }
}
