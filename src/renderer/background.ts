import {Color, DoubleSide, Mesh, PlaneGeometry, ShaderMaterial} from 'three';

import {LIGHTING_GLSL} from './glsl';
import {RENDER_ORDER} from './renderOrder';
import type {Appearance} from './types';

const vertexShader = /* glsl */ `
out vec2 screenPosition;

void main() {
  screenPosition = position.xy;
  gl_Position = vec4(position.xy, 0.9999, 1.0);
}
`;

const fragmentShader = /* glsl */ `
uniform vec3 centreColor;
uniform vec3 edgeColor;
in vec2 screenPosition;
${LIGHTING_GLSL}

void main() {
  float weight = smoothstep(0.0, 1.5, distance(screenPosition, vec2(-0.1, 0.2)));
  // Interleaved gradient noise (Jimenez 2014) hides the banding of a dark 8-bit gradient.
  float dither = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715)))) - 0.5;
  gl_FragColor = vec4(encodeColor(mix(centreColor, edgeColor, weight)) + dither / 255.0, 1.0);
}
`;

/** Creates an opaque radial gradient at the far plane. A GLView is translucent wherever alpha is below 1. */
export function createBackground([centre, edge]: Appearance['backgroundColors']): Mesh<
  PlaneGeometry,
  ShaderMaterial
> {
  const uniforms = {centreColor: {value: new Color(centre)}, edgeColor: {value: new Color(edge)}};
  const mesh = new Mesh(
    new PlaneGeometry(2, 2),
    new ShaderMaterial({vertexShader, fragmentShader, uniforms, depthWrite: false, side: DoubleSide}),
  );
  mesh.frustumCulled = false;
  mesh.matrixAutoUpdate = false;
  mesh.renderOrder = RENDER_ORDER.background;
  return mesh;
}
