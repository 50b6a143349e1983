import {Scene} from 'three';

import {createBackground} from './background';
import {createNoiseTexture} from './noiseTexture';
import type {OrbitCamera} from './OrbitCamera';
import {ToolMesh} from './tools/ToolMesh';
import type {Appearance, SceneFrame} from './types';
import {YarnLayer} from './yarn/YarnLayer';

/** The meshes for the frames of one motion in one appearance. */
export class FrameScene {
  readonly root = new Scene();
  private readonly noiseTexture = createNoiseTexture();
  private readonly background: ReturnType<typeof createBackground>;
  private readonly yarn: YarnLayer;
  private readonly tools: ToolMesh[];

  constructor(frame: SceneFrame, appearance: Appearance) {
    this.root.scale.x = appearance.isMirrored ? -1 : 1;
    this.root.updateMatrix();
    this.root.matrixAutoUpdate = false;
    this.background = createBackground(appearance.backgroundColors);
    this.yarn = new YarnLayer(this.root, frame, appearance, this.noiseTexture);
    this.tools = frame.tools.map(tool => new ToolMesh(tool, appearance.needleLook, this.noiseTexture));
    this.root.add(this.background, ...this.tools.map(({root}) => root));
  }

  update(frame: SceneFrame, camera: OrbitCamera): void {
    this.yarn.update(camera);
    this.tools.forEach((mesh, index) => mesh.update(frame.tools[index]));
  }

  dispose(): void {
    this.tools.forEach(mesh => mesh.dispose());
    this.yarn.dispose();
    this.background.geometry.dispose();
    this.background.material.dispose();
    this.noiseTexture.dispose();
  }
}
