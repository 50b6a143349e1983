import {
  DynamicDrawUsage,
  InstancedBufferAttribute,
  Mesh,
  type BufferGeometry,
  type InstancedBufferGeometry,
  type ShaderMaterial,
} from 'three';

import {RENDER_ORDER} from '../renderOrder';
import {createChunkGeometry, type Tessellation} from './chunkGeometry';
import type {DetailLevel} from './detailLevels';

type PassMesh = Mesh<BufferGeometry, ShaderMaterial>;

function createPassMesh(material: ShaderMaterial, renderOrder: number): PassMesh {
  const mesh = new Mesh(undefined, material);
  mesh.frustumCulled = false;
  mesh.matrixAutoUpdate = false;
  mesh.matrixWorldNeedsUpdate = true;
  mesh.renderOrder = renderOrder;
  return mesh;
}

/** Draws instanced chunks of yarn, with one draw call for their cores and one for their halos. */
export class ChunkMesh {
  readonly core: PassMesh;
  readonly halo: PassMesh;
  private readonly attribute: InstancedBufferAttribute;
  private readonly geometries = new Map<Tessellation, InstancedBufferGeometry>();

  /** `chunks` holds the vertex shader's `chunk` attribute, `stride` values for each instance. */
  constructor(chunks: Uint16Array, stride: number, materials: {core: ShaderMaterial; halo: ShaderMaterial}) {
    this.attribute = new InstancedBufferAttribute(chunks, stride).setUsage(DynamicDrawUsage);
    this.core = createPassMesh(materials.core, RENDER_ORDER.yarn);
    this.halo = createPassMesh(materials.halo, RENDER_ORDER.halo);
  }

  /** Prepares the first `chunkCount` chunks for drawing at `level`. */
  setChunks(chunkCount: number, level: DetailLevel): void {
    this.setPass(this.core, level.core, chunkCount);
    this.setPass(this.halo, level.halo, chunkCount);
    // expo-gl ignores the offset and length of a partial upload, so the array is sent whole.
    this.attribute.needsUpdate = true;
  }

  dispose(): void {
    this.geometries.forEach(geometry => geometry.dispose());
    this.core.material.dispose();
    this.halo.material.dispose();
  }

  private setPass(mesh: PassMesh, tessellation: Tessellation | null, chunkCount: number): void {
    mesh.visible = false;
    if (!tessellation || chunkCount === 0) return;
    const geometry = this.geometries.get(tessellation) ?? createChunkGeometry(tessellation, this.attribute);
    this.geometries.set(tessellation, geometry);
    geometry.instanceCount = chunkCount;
    mesh.geometry = geometry;
    mesh.visible = true;
  }
}
