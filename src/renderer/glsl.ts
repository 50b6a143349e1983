/** Formats `constants` as GLSL float declarations, so shaders share the TypeScript values. */
export function declareFloats(constants: Record<string, number>): string {
  return Object.entries(constants)
    .map(([name, value]) => `const float ${name} = ${value.toFixed(7)};`)
    .join('\n');
}

/** Lights are fixed in view space, so every orbit angle is lit alike. Colours are linear until encoded. */
export const LIGHTING_GLSL = /* glsl */ `
const vec3 KEY_DIRECTION = vec3(-0.4243, 0.6061, 0.6728);
const vec3 KEY_COLOR = vec3(0.86, 0.82, 0.76);
const vec3 SKY_COLOR = vec3(0.40, 0.42, 0.46);
const vec3 GROUND_COLOR = vec3(0.20, 0.18, 0.17);

// wrap in [0, 1] carries the key light past the terminator, as scattering in fibre or skin does.
vec3 getIrradiance(vec3 direction, float wrap) {
  float key = max((dot(direction, KEY_DIRECTION) + wrap) / (1.0 + wrap), 0.0);
  return KEY_COLOR * key + mix(GROUND_COLOR, SKY_COLOR, 0.5 + 0.5 * direction.y);
}

vec3 encodeColor(vec3 linearColor) {
  // Highlights roll off above 0.8, so that pale yarn keeps its texture.
  float excess = max(max(linearColor.r, linearColor.g), max(linearColor.b, 0.8)) - 0.8;
  float scale = (0.8 + excess / (1.0 + 5.0 * excess)) / (0.8 + excess);
  return pow(max(linearColor * scale, 0.0001), vec3(1.0 / 2.2));
}
`;
