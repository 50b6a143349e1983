import {DataTexture, LinearFilter, LinearMipmapLinearFilter, Vector3} from 'three';

import {POINT_STRIDE, type Fabric, type Strand} from '@engine/types';

const CELL_SIZE = 3;

/** A finished fabric's height field, from which ribs, ridges and purl motifs shade their surroundings. */
export interface ReliefMap {
  /** Per cell: the height of the right side, that of the wrong side, unused, and coverage. */
  texture: DataTexture;
  origin: Vector3;
  size: Vector3;
}

export const RELIEF_GLSL = /* glsl */ `
uniform sampler2D reliefTexture;
uniform vec3 reliefOrigin;
uniform vec3 reliefSize;

// Returns how far the fabric around point.xy rises above point.z, on the right side and on the wrong side.
vec2 getOverhang(vec3 point, float level) {
  vec3 local = (point - reliefOrigin) / reliefSize;
  vec4 texel = textureLod(reliefTexture, local.xy, level);
  return (texel.xy - vec2(local.z, 1.0 - local.z) * texel.w) / max(texel.w, 0.3) * reliefSize.z;
}

float getReliefExposure(vec3 point, vec3 eye, vec3 light) {
  vec3 lightStep = vec3(light.xy, 0.0);
  vec2 occlusion = smoothstep(-1.6, 4.0, 0.5 * (getOverhang(point, 1.2) + getOverhang(point, 2.8)));
  vec2 horizon = max(getOverhang(point + 4.0 * lightStep, 0.6), getOverhang(point + 9.0 * lightStep, 1.4) - 0.8);
  vec2 exposure = 1.24 * (1.0 - 0.55 * occlusion) * (1.0 - 0.45 * smoothstep(-0.8, 3.2, horizon));
  return mix(exposure.y, exposure.x, smoothstep(-0.2, 0.2, eye.z));
}
`;

export function createReliefMap({points, pointCount}: Strand, {min, max}: Fabric['bounds']): ReliefMap {
  const origin = new Vector3(...min).subScalar(CELL_SIZE);
  const width = Math.ceil((max[0] - origin.x) / CELL_SIZE) + 1;
  const height = Math.ceil((max[1] - origin.y) / CELL_SIZE) + 1;
  const size = new Vector3(width * CELL_SIZE, height * CELL_SIZE, max[2] + CELL_SIZE - origin.z);
  const texels = new Uint8Array(width * height * 4);
  const {x, y, z} = origin;
  const levelsPerUnit = 255 / size.z;
  for (let offset = 0; offset < pointCount * POINT_STRIDE; offset += POINT_STRIDE) {
    const columnIndex = ((points[offset] - x) / CELL_SIZE) | 0;
    const rowIndex = ((points[offset + 1] - y) / CELL_SIZE) | 0;
    const texel = (rowIndex * width + columnIndex) * 4;
    const level = (points[offset + 2] - z) * levelsPerUnit;
    if (level > texels[texel]) texels[texel] = level;
    if (255 - level > texels[texel + 1]) texels[texel + 1] = 255 - level;
    texels[texel + 3] = 255;
  }
  const texture = new DataTexture(texels, width, height);
  texture.setValues({magFilter: LinearFilter, minFilter: LinearMipmapLinearFilter, generateMipmaps: true});
  texture.needsUpdate = true;
  return {texture, origin, size};
}
