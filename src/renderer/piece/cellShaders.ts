// A cell is a point sprite in which the fragment shader finds the stitch's parallelogram and shades its yarn.
import {CELL_KINDS} from '@engine/piece/types';

import {BACKGROUND_GLSL} from '../Background';
import {FLOAT_TEXTURE_GLSL} from '../floatTexture';
import {declareFloats, LIGHTING_GLSL} from '../glsl';
import {FIBER_GLSL} from '../yarn/fragmentShaders';
import {PIECE_GLSL} from './pieceShader';

function declareInterface(qualifier: 'in' | 'out'): string {
  return /* glsl */ `
${declareFloats({KNIT: CELL_KINDS.knit, PURL: CELL_KINDS.purl, EYELET: CELL_KINDS.eyelet})}
// How far a cell extends beyond its parallelogram, in yarn radii. It closes the steps between cells.
const float MARGIN = 1.3 * RADIUS;

flat ${qualifier} vec3 albedo;
flat ${qualifier} vec3 viewCenter;
flat ${qualifier} vec3 viewWidth;
flat ${qualifier} vec3 viewHeight;
// The width and height vectors in pixels.
flat ${qualifier} vec4 screenAxes;
// The center in window coordinates, then the window depth per yarn radius.
flat ${qualifier} vec4 screenCenter;
flat ${qualifier} vec4 cell;
#define VISIBLE_KIND cell.x
#define PIXEL_SIZE cell.y
#define EXPOSURE cell.z
#define YARN_OPACITY cell.w
`;
}

export const CELL_VERTEX_SHADER = /* glsl */ `
uniform vec4 viewVolume;
uniform float pixelAngle;
in float kind;
in vec4 widthAndYarn;
in vec4 heightAndRow;
in vec4 meanPlane;
in vec4 neighborHeights;
in float tileIndex;
${declareInterface('out')}
${FLOAT_TEXTURE_GLSL}
${PIECE_GLSL}

vec3 projectToWindow(vec3 viewPoint) {
  vec4 clipPoint = projectionMatrix * vec4(viewPoint, 1.0);
  return (0.5 + 0.5 * clipPoint.xyz / clipPoint.w) * vec3(viewVolume.xy, 1.0);
}

void main() {
  mat3 viewRotation = mat3(modelViewMatrix);
  albedo = colors[int(widthAndYarn.w)];
  viewCenter = (modelViewMatrix * vec4(position, 1.0)).xyz;
  viewWidth = viewRotation * widthAndYarn.xyz;
  viewHeight = viewRotation * heightAndRow.xyz;
  vec3 center = projectToWindow(viewCenter);
  screenCenter = vec4(center, -0.5 * projectionMatrix[3].z / (viewCenter.z * viewCenter.z));
  screenAxes = vec4(projectToWindow(viewCenter + viewWidth).xy, projectToWindow(viewCenter + viewHeight).xy) - center.xyxy;

  bool isWrongSide = dot(viewRotation * meanPlane.xyz, viewCenter) > 0.0;
  VISIBLE_KIND = isWrongSide && kind <= PURL ? KNIT + PURL - kind : kind;
  PIXEL_SIZE = -viewCenter.z * pixelAngle;
  // The tone varies from stitch to stitch, as it does along the yarn.
  float tone = 0.95 + 0.1 * fract(43.7585 * sin(float(gl_VertexID % 1021)));
  EXPOSURE = tone * getPieceExposure(position, FACE_HEIGHT, meanPlane, neighborHeights, albedo);
  YARN_OPACITY = fetchTexel(tileTexture, tileIndex).x;

  vec2 extent = 0.5 * abs(screenAxes.xy) + 0.7 * abs(screenAxes.zw) + MARGIN / PIXEL_SIZE + 1.0;
  // A point is clipped by its center, so the center is kept inside the viewport.
  vec2 spriteCenter = clamp(center.xy, vec2(1.0), viewVolume.xy - 1.0);
  bool isDrawn = viewCenter.z < 0.0 && heightAndRow.w < visibleRowCount && YARN_OPACITY < 1.0 && all(lessThan(abs(spriteCenter - center.xy), extent));
  gl_Position = isDrawn ? vec4(2.0 * vec3(spriteCenter / viewVolume.xy, center.z) - 1.0, 1.0) : CLIPPED_POSITION;
  gl_PointSize = isDrawn ? 2.0 * max(extent.x, extent.y) : 1.0;
}
`;

export const CELL_FRAGMENT_SHADER = /* glsl */ `
${declareInterface('in')}
${LIGHTING_GLSL}
${BACKGROUND_GLSL}
${FIBER_GLSL}

// A knit cell is a chevron, so that colours meet as the stitches do. Returns its rise at the course coordinate.
float getChevronRise(float across) {
  return VISIBLE_KIND == KNIT ? 0.8 * min(abs(across), 0.5) - 0.2 : 0.0;
}

// Each of the next three takes a point of the cell in [-0.5, 0.5]. It returns the point's offset from the crest of the
// nearest yarn, whose length is 1 in the crevices.
vec2 getLegOffset(vec2 point) {
  return vec2(sign(point.x) * (4.2 * abs(point.x) - 1.05 - 1.1 * point.y), 1.1 * point.y);
}

vec2 getBumpOffset(vec2 point) {
  float sinkerX = point.x - 0.5 * sign(point.x);
  vec2 head = vec2(1.6 * point.x, 3.4 * (fract(point.y + 0.8 + 1.2 * point.x * point.x) - 0.5));
  vec2 sinker = vec2(1.6 * sinkerX, 3.4 * (fract(point.y + 0.4 - 1.2 * sinkerX * sinkerX) - 0.5));
  return dot(head, head) < dot(sinker, sinker) ? head : sinker;
}

vec2 getRimOffset(vec2 point) {
  return point * (5.0 - 2.8 / max(length(point), 0.01));
}

void main() {
  if (YARN_OPACITY > getDitherThreshold()) discard;
  mat2 axes = mat2(screenAxes);
  vec2 pixelOffset = gl_FragCoord.xy - screenCenter.xy;
  // Regularised least squares, which stays finite for a cell seen edge-on.
  vec2 point = inverse(transpose(axes) * axes + mat2(0.002 * dot(screenAxes, screenAxes) + 1e-6)) * (pixelOffset * axes);
  float rise = getChevronRise(point.x);
  point.y -= rise;
  vec2 nearestPoint = clamp(point, -0.5, 0.5) + vec2(0.0, rise);
  float outsideDistance = distance(axes * nearestPoint, pixelOffset) * PIXEL_SIZE;
  if (outsideDistance > MARGIN) discard;

  point = fract(point + 0.5) - 0.5;
  vec2 offset = VISIBLE_KIND == KNIT ? getLegOffset(point) : VISIBLE_KIND == EYELET ? getRimOffset(point) : getBumpOffset(point);
  if (VISIBLE_KIND == EYELET && dot(offset, offset) > 1.0) discard;

  vec3 eye = normalize(-viewCenter);
  float crest = sqrt(max(1.0 - dot(offset, offset), 0.0));
  vec3 radial = normalize(offset.x * normalize(viewWidth) + offset.y * normalize(viewHeight) + (crest + 0.2) * eye);
  float exposure = EXPOSURE * (VISIBLE_KIND == KNIT ? 0.92 : 1.1);
  vec3 resolved = shadeFibre(getIrradiance(radial, 0.45), exposure * mix(0.3, 0.86, crest));
  vec3 mean = shadeFibre(getIrradiance(eye, 0.45), exposure * 0.6);
  // The yarn fades to its mean colour before its period nears two pixels, where it would make moiré.
  float contrast = smoothstep(2.0, 9.0, min(length(screenAxes.xy), length(screenAxes.zw)));
  gl_FragColor = vec4(encodeColor(applyFog(mix(mean, resolved, contrast), viewCenter)), 1.0);
  // The margin slopes away from the viewer, so a neighbour's own parallelogram covers it.
  gl_FragDepth = screenCenter.z + screenCenter.w * (3.0 * outsideDistance - dot(nearestPoint, vec2(viewWidth.z, viewHeight.z)));
}
`;
