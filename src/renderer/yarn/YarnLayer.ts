import {Color, Matrix4, type Object3D} from 'three';

import type {Strand} from '@engine/types';
import {ROLE_COLORS} from '@styles/sceneColors';

import type {OrbitCamera} from '../OrbitCamera';
import type {Appearance, SceneFrame, Uniforms} from '../types';
import {selectDetailLevel} from './detailLevels';
import {ROLE_ORDER, StrandMesh} from './StrandMesh';

const projection = new Matrix4();

function isDrawn({startIndex, endIndex}: Strand): boolean {
  return endIndex > startIndex;
}

/** Draws a motion's strands as one yarn. They share a detail level, so that their end rings coincide. */
export class YarnLayer {
  private readonly strands: readonly Strand[];
  private readonly isYarnCut: boolean;
  private readonly meshes: StrandMesh[];
  private readonly pixelAngle = {value: 0};

  constructor(
    private readonly parent: Object3D,
    {strands, isYarnCut}: SceneFrame,
    {yarnLook, yarnColor}: Appearance,
    sceneUniforms: Uniforms,
  ) {
    this.strands = strands;
    this.isYarnCut = isYarnCut;
    const colors = [yarnColor, ...ROLE_ORDER.map(role => ROLE_COLORS[role])];
    const uniforms = {
      colors: {value: new Float32Array(colors.flatMap(color => new Color(color).toArray()))},
      ...sceneUniforms,
      pixelAngle: this.pixelAngle,
    };
    this.meshes = strands.map(strand => new StrandMesh(strand, yarnLook, uniforms));
    this.meshes.forEach(({mesh}) => parent.add(mesh.core, mesh.halo));
  }

  update(camera: OrbitCamera, detail: number): void {
    projection.multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse).scale(this.parent.scale);
    const firstIndex = this.strands.findIndex(isDrawn);
    const lastIndex = this.strands.findLastIndex(isDrawn);
    const chunkCount = this.meshes.reduce(
      (sum, mesh, index) => sum + mesh.selectChunks(projection, index === firstIndex, index === lastIndex),
      0,
    );
    const level = selectDetailLevel(chunkCount, camera.pixelsPerUnit, detail);
    this.meshes.forEach((mesh, index) => mesh.update(level, index === lastIndex && !this.isYarnCut));
    this.pixelAngle.value = camera.getPixelAngle();
  }

  dispose(): void {
    this.meshes.forEach(mesh => mesh.dispose());
  }
}
