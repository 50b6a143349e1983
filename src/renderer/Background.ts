import {Color, DoubleSide, Mesh, PlaneGeometry, ShaderMaterial, Vector4} from 'three';

import {LIGHTING_GLSL} from './glsl';
import type {OrbitCamera} from './OrbitCamera';
import {RENDER_ORDER} from './renderOrder';
import type {Appearance, Uniforms} from './types';

/** For fragment shaders. Surfaces fade into the background before the far plane cuts them off. */
export const BACKGROUND_GLSL = /* glsl */ `
uniform vec3 centerColor;
uniform vec3 edgeColor;
// The viewport's width and height, then the depths at which the fog starts and ends.
uniform vec4 viewVolume;

vec3 getBackground() {
  float offset = distance(gl_FragCoord.xy / viewVolume.xy, vec2(0.45, 0.6));
  return mix(centerColor, edgeColor, smoothstep(0.0, 0.75, offset));
}

float getFog(vec3 viewPoint) {
  return smoothstep(viewVolume.z, viewVolume.w, -viewPoint.z);
}

vec3 applyFog(vec3 linearColor, vec3 viewPoint) {
  float clarity = 1.0 - getFog(viewPoint);
  return mix(getBackground(), linearColor, clarity * clarity);
}
`;

const vertexShader = /* glsl */ `
void main() {
  gl_Position = vec4(position.xy, 0.9999, 1.0);
}
`;

const fragmentShader = /* glsl */ `
${LIGHTING_GLSL}
${BACKGROUND_GLSL}

void main() {
  // Interleaved gradient noise (Jimenez 2014) hides the banding of a dark 8-bit gradient.
  float dither = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715)))) - 0.5;
  gl_FragColor = vec4(encodeColor(getBackground()) + dither / 255.0, 1.0);
}
`;

/** An opaque radial gradient at the far plane. A GLView is translucent wherever alpha is below 1. */
export class Background {
  readonly mesh: Mesh<PlaneGeometry, ShaderMaterial>;
  /** The uniforms of BACKGROUND_GLSL. */
  readonly uniforms: Uniforms;
  private readonly viewVolume = new Vector4();

  constructor([center, edge]: Appearance['backgroundColors']) {
    this.uniforms = {
      centerColor: {value: new Color(center)},
      edgeColor: {value: new Color(edge)},
      viewVolume: {value: this.viewVolume},
    };
    this.mesh = new Mesh(
      new PlaneGeometry(2, 2),
      new ShaderMaterial({
        vertexShader,
        fragmentShader,
        uniforms: this.uniforms,
        depthWrite: false,
        side: DoubleSide,
      }),
    );
    this.mesh.frustumCulled = false;
    this.mesh.matrixAutoUpdate = false;
    this.mesh.renderOrder = RENDER_ORDER.background;
  }

  update({viewportSize, fogStart, far}: OrbitCamera): void {
    this.viewVolume.set(viewportSize.x, viewportSize.y, fogStart, far);
  }

  dispose(): void {
    this.mesh.geometry.dispose();
    this.mesh.material.dispose();
  }
}
