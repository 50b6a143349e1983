import {WebGLRenderer} from 'three';

import type {Strand} from '@engine/types';

import {FrameScene} from './FrameScene';
import {OrbitCamera} from './OrbitCamera';
import type {Appearance, Orbit, SceneFrame} from './types';

/** expo-gl has no canvas. This is the part of one that three uses. */
function createCanvasStub(): HTMLCanvasElement {
  const canvas = {width: 1, height: 1, style: {}, addEventListener() {}, removeEventListener() {}};
  return canvas as unknown as HTMLCanvasElement;
}

/** Draws engine frames on a WebGL 2 context, in one direct pass. */
export class FrameRenderer {
  private readonly renderer: WebGLRenderer;
  private readonly camera = new OrbitCamera();
  private current: {scene: FrameScene; firstStrand: Strand; appearance: Appearance} | null = null;

  constructor(context: WebGL2RenderingContext) {
    this.renderer = new WebGLRenderer({canvas: createCanvasStub(), context});
    // By default three only logs a link error and draws nothing.
    this.renderer.debug.onShaderError = (gl, program, vertexShader, fragmentShader) => {
      const logs = [
        gl.getProgramInfoLog(program),
        gl.getShaderInfoLog(vertexShader),
        gl.getShaderInfoLog(fragmentShader),
      ];
      throw new Error(`Shader program failed to link: ${logs.join('\n')}`);
    };
  }

  /** `width` and `height` are in physical pixels. */
  setSize(width: number, height: number): void {
    this.renderer.setSize(width, height, false);
    this.camera.setViewportSize(width, height);
  }

  /**
   * Meshes are rebuilt when `frame` belongs to another motion or `appearance` is another object.
   * `detail` in (0, 1] scales the vertex budget and the resolution that the yarn is tessellated for.
   */
  renderFrame(frame: SceneFrame, orbit: Orbit, appearance: Appearance, detail = 1): void {
    const firstStrand = frame.strands[0];
    const previous = this.current;
    if (this.current?.appearance !== appearance || this.current.firstStrand !== firstStrand) {
      this.current = {scene: new FrameScene(frame, appearance), firstStrand, appearance};
    }
    this.camera.setPose(frame.view, orbit, appearance.isMirrored);
    this.current.scene.update(frame, this.camera, detail);
    this.renderer.render(this.current.scene.root, this.camera);
    // Disposing after the draw keeps the programs that both scenes use compiled.
    if (previous !== this.current) previous?.scene.dispose();
  }

  dispose(): void {
    this.current?.scene.dispose();
    this.renderer.dispose();
  }
}
