import {DataTexture, LinearFilter, LinearMipmapLinearFilter, MathUtils, RepeatWrapping} from 'three';

import {declareFloats} from './glsl';

export const NOISE_SIZE = 64;

/** getNoise returns four values in [-0.5, 0.5]. They fade to 0 as cells shrink below a pixel. */
export const NOISE_GLSL = /* glsl */ `
${declareFloats({NOISE_SIZE})}
uniform sampler2D noiseTexture;

vec4 getNoise(vec2 cell, float cellsPerPixel) {
  return textureLod(noiseTexture, cell / NOISE_SIZE, log2(max(1.4 * cellsPerPixel, 1.0))) - 0.5;
}
`;

function createTexels(): Uint8Array {
  const texels = new Uint32Array(NOISE_SIZE * NOISE_SIZE);
  MathUtils.seededRandom(1);
  for (let index = 0; index < texels.length; index++) texels[index] = MathUtils.seededRandom() * 2 ** 32;
  return new Uint8Array(texels.buffer);
}

const TEXELS = createTexels();

/** Creates the tiling value noise from which fibres and wood grain are shaded. */
export function createNoiseTexture(): DataTexture {
  const texture = new DataTexture(TEXELS, NOISE_SIZE, NOISE_SIZE);
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}
