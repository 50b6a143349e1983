import {MAX_TANGENT_LENGTH} from '@engine/curve';
import {
  BEND_END_X,
  BEND_SPREAD_PER_DEPTH,
  BEND_START_X,
  GAP_APEX_WIDTH,
  GAP_WIDTH_PER_DEPTH,
} from '@engine/deformation';

import {declareFloats, LIGHTING_GLSL} from '../glsl';
import {NOISE_SIZE} from '../noiseTexture';
import {SPANS_PER_CHUNK} from './chunkGeometry';
import {RELIEF_GLSL} from './reliefMap';

export const POINT_TEXTURE_WIDTH = 128;
export const MAX_ROLE_COUNT = 12;

/** The GLSL form of engine/deformation.ts and engine/curve.ts. */
const CENTRELINE_GLSL = /* glsl */ `
${declareFloats({MAX_TANGENT_LENGTH, BEND_START_X, BEND_END_X, BEND_SPREAD_PER_DEPTH, GAP_APEX_WIDTH, GAP_WIDTH_PER_DEPTH})}

struct Span {
  vec4 start;
  vec4 end;
  vec3 startTangent;
  vec3 endTangent;
  vec3 startCurvature;
  vec3 endCurvature;
};

vec3 getDirection(vec3 vector) {
  return vector * inversesqrt(max(dot(vector, vector), 1e-12));
}

vec4 getControlPoint(float pointIndex) {
  int index = int(clamp(pointIndex, 0.0, LAST_POINT_INDEX));
  vec4 texel = texelFetch(pointTexture, ivec2(index % ${POINT_TEXTURE_WIDTH}, index / ${POINT_TEXTURE_WIDTH}), 0);
  vec4 point = STRAND_MATRIX * vec4(texel.xyz, 1.0);
  float wedgeWidth = GAP_APEX_WIDTH + max(GAP_APEX_Y - point.y, 0.0) * GAP_WIDTH_PER_DEPTH;
  point.x += dot(GAPS.yw, clamp(0.5 + (point.x - GAPS.xz) / wedgeWidth, 0.0, 1.0));
  float spread = max(0.0, -point.y) * BEND_SPREAD_PER_DEPTH;
  point = mix(point, RIGHT_MATRIX * point, smoothstep(BEND_START_X - spread, BEND_END_X + spread, point.x));
  return vec4(point.xyz, texel.w);
}

// Returns the unit direction and the length.
vec4 getChord(vec4 start, vec4 end) {
  float chordLength = max(distance(start.xyz, end.xyz), 1e-6);
  return vec4((end.xyz - start.xyz) / chordLength, chordLength);
}

Span getSpan(float spanIndex) {
  vec4 start = getControlPoint(spanIndex);
  vec4 end = getControlPoint(spanIndex + 1.0);
  vec4 incoming = getChord(getControlPoint(spanIndex - 1.0), start);
  vec4 chord = getChord(start, end);
  vec4 outgoing = getChord(end, getControlPoint(spanIndex + 2.0));
  return Span(
    start,
    end,
    getDirection(incoming.xyz + chord.xyz),
    getDirection(chord.xyz + outgoing.xyz),
    2.0 * (chord.xyz - incoming.xyz) / (chord.w + incoming.w),
    2.0 * (outgoing.xyz - chord.xyz) / (outgoing.w + chord.w)
  );
}

// Returns the point at t and the unit tangent there, as columns.
mat2x3 sampleSpan(Span span, float t) {
  vec3 chord = span.end.xyz - span.start.xyz;
  float tangentLength = min(length(chord), MAX_TANGENT_LENGTH);
  mat3 basis = mat3(chord, span.startTangent * tangentLength, span.endTangent * tangentLength);
  float s = 1.0 - t;
  return mat2x3(
    span.start.xyz + basis * vec3(t * t * (3.0 - 2.0 * t), t * s * s, -t * t * s),
    getDirection(basis * vec3(6.0 * t * s, s * (1.0 - 3.0 * t), t * (3.0 * t - 2.0)))
  );
}
`;

/**
 * A control point's cross-section is oriented by its tangent alone, so adjacent spans and strands share
 * their rings without a pass along the yarn. Within a span the orientation is transported from its start.
 */
const ORIENTATION_GLSL = /* glsl */ `
// Near the fabric's normal, which yarn seldom follows, and off every axis that scripted yarn may follow.
const vec3 REFERENCE_AXIS = vec3(0.11, 0.17, 0.98);

vec3 getReferenceNormal(vec3 tangent) {
  return getDirection(cross(tangent, REFERENCE_AXIS));
}

vec3 transportNormal(vec3 startNormal, vec3 startTangent, vec3 tangent) {
  vec3 bisector = getDirection(startTangent + tangent);
  return reflect(startNormal, bisector);
}

vec3 rotateNormal(vec3 direction, vec3 tangent, float angle) {
  return direction * cos(angle) + cross(tangent, direction) * sin(angle);
}

// Returns the angle from the transported normal to the reference normal at the span's end.
float getTwist(Span span, vec3 startNormal) {
  vec3 transported = transportNormal(startNormal, span.startTangent, span.endTangent);
  vec3 endNormal = getReferenceNormal(span.endTangent);
  return atan(dot(cross(transported, endNormal), span.endTangent), dot(transported, endNormal) + 1e-9);
}

// Returns the smallest angle equivalent to twist for a section with symmetryCount-fold symmetry.
float reduceTwist(float twist, float symmetryCount) {
  float period = TAU / symmetryCount;
  return twist - period * round(twist / period);
}
`;

/** The vec4 offsets of a strand's state, packed into one uniform array so that it costs one GL call. */
export const STATE_OFFSETS = {
  matrix: 0,
  rightMatrix: 4,
  gaps: 8,
  /** The first and last span of the drawn range, then the same with its caps. */
  spans: 9,
  /** The last valid point index, the role count, the side count and gapApexY. */
  scalars: 10,
  /** 1 if the strand's end fades out, else 0. */
  fade: 11,
  /** Per role: startIndex, endIndex, strength and the index of its colour. */
  roles: 12,
} as const;

export const STATE_VECTOR_COUNT = STATE_OFFSETS.roles + MAX_ROLE_COUNT;

function readMatrix(offset: number): string {
  return `mat4(${[0, 1, 2, 3].map(column => `state[${offset + column}]`).join(', ')})`;
}

export const YARN_VERTEX_SHADER = /* glsl */ `
${declareFloats({SPANS_PER_CHUNK, NOISE_SIZE})}
uniform highp sampler2D pointTexture;
uniform vec4 state[${STATE_VECTOR_COUNT}];
uniform float pixelAngle;
uniform vec3 colors[4];
#define STRAND_MATRIX ${readMatrix(STATE_OFFSETS.matrix)}
#define RIGHT_MATRIX ${readMatrix(STATE_OFFSETS.rightMatrix)}
#define GAPS state[${STATE_OFFSETS.gaps}]
#define SPANS state[${STATE_OFFSETS.spans}]
#define LAST_POINT_INDEX state[${STATE_OFFSETS.scalars}].x
#define ROLE_COUNT int(state[${STATE_OFFSETS.scalars}].y)
#define SIDE_COUNT state[${STATE_OFFSETS.scalars}].z
#define GAP_APEX_Y state[${STATE_OFFSETS.scalars}].w
#define IS_END_FADED (state[${STATE_OFFSETS.fade}].x > 0.5)

in float chunkIndex;
out vec3 albedo;
out float yarnOpacity;
out vec3 viewPosition;
out vec3 viewTangent;
out vec3 viewOffset;
out vec3 viewCurvature;
out vec3 plyNormal;
// The ply's turn count, the pixel size, the exposure, and the core's side count or the halo's cross coordinate.
out vec4 surface;
${CENTRELINE_GLSL}
${ORIENTATION_GLSL}
#ifdef FINISHED_FABRIC
${LIGHTING_GLSL}
${RELIEF_GLSL}
#endif

// A role fades out over one span, or over ROLE_FADE_LENGTH of a longer one.
const float ROLE_FADE_LENGTH = 4.0;

vec3 getAlbedo(float pointIndex, float chordLength) {
  float fadeWidth = ROLE_FADE_LENGTH / max(chordLength, ROLE_FADE_LENGTH);
  vec3 blended = colors[0];
  for (int index = 0; index < ROLE_COUNT; index++) {
    vec4 role = state[${STATE_OFFSETS.roles} + index];
    float coverage = 1.0 - smoothstep(0.0, fadeWidth, max(role.x - pointIndex, pointIndex - role.y));
    blended = mix(blended, colors[int(role.w)], coverage * role.z);
  }
  return blended;
}

// The span count covers the length, and excludes earlier yarn that passes near the end.
const float END_FADE_LENGTH = 24.0;
const float END_FADE_SPAN_COUNT = 20.0;

float getOpacity(float spanIndex, vec3 point) {
  if (!IS_END_FADED || spanIndex < LAST_POINT_INDEX - END_FADE_SPAN_COUNT) return 1.0;
  return min(distance(point, getControlPoint(LAST_POINT_INDEX).xyz) / END_FADE_LENGTH, 1.0);
}

void main() {
  float slotIndex = chunkIndex * SPANS_PER_CHUNK + position.x - 1.0;
  float spanIndex = clamp(slotIndex, SPANS.x, SPANS.y);
  // Slots outside the range collapse to its end ring, except for a cap, whose latitude is the overshoot.
  float unclampedT = clamp(slotIndex - spanIndex + position.y, SPANS.z - spanIndex, SPANS.w + 1.0 - spanIndex);
  float t = clamp(unclampedT, 0.0, 1.0);
  float latitude = (unclampedT - t) * TAU / 4.0;

  Span span = getSpan(spanIndex);
  mat2x3 curve = sampleSpan(span, t);
  vec3 tangent = curve[1];
  vec3 startNormal = getReferenceNormal(span.startTangent);
  vec3 ringNormal = transportNormal(startNormal, span.startTangent, tangent);
  float twist = getTwist(span, startNormal);

  mat3 viewRotation = mat3(modelViewMatrix);
  vec3 viewCentre = (modelViewMatrix * vec4(curve[0], 1.0)).xyz;
  viewTangent = viewRotation * getDirection(mix(span.startTangent, span.endTangent, t));
  vec3 curvature = mix(span.startCurvature, span.endCurvature, t);
  viewCurvature = viewRotation * curvature;
  // A ribbon is built in view space. The determinant reverses its winding in a mirrored scene.
  vec3 radial = getDirection(cross(viewCentre, viewTangent)) * (2.0 * position.z - 1.0) * determinant(viewRotation);
#ifdef HALO
  // On the inside of a bend, a ribbon wider than the bend's radius on screen would fold over itself.
  vec3 screenTangent = cross(viewTangent, getDirection(viewCentre));
  float screenCurvature = dot(viewCurvature, radial) / max(dot(screenTangent, screenTangent), 0.01);
  float radius = max(1.0 / max(1.5 * screenCurvature, 1.0 / HALO_RADIUS), RADIUS);
  float variant = 2.0 * position.z - 1.0;
#else
  float radius = RIDGE_RADIUS;
  float variant = SIDE_COUNT;
  if (SIDE_COUNT > 1.0) {
    radial = viewRotation * rotateNormal(ringNormal, tangent, TAU * fract(position.z) + reduceTwist(twist, SIDE_COUNT) * t);
    // The polygon circumscribes the yarn, and the fragment shader trims it to the plies' outline.
    radius /= cos(0.5 * TAU / SIDE_COUNT);
  }
#endif
  viewOffset = radius * (radial * cos(latitude) + viewTangent * sin(latitude));
  viewPosition = viewCentre + viewOffset;
  // A ribbon lies near the yarn's front surface, where a halo also reaches the flanks of adjacent yarn.
  if (variant < 1.5) viewPosition -= 0.75 * RADIUS * getDirection(viewPosition);
  plyNormal = viewRotation * rotateNormal(ringNormal, tangent, reduceTwist(twist, PLY_COUNT) * t);
  albedo = getAlbedo(spanIndex + t, getChord(span.start, span.end).w);
  yarnOpacity = getOpacity(spanIndex, curve[0]);
  vec3 eye = getDirection(-viewCentre) * viewRotation;
#ifdef FINISHED_FABRIC
  float exposure = getReliefExposure(curve[0], eye, KEY_DIRECTION * viewRotation);
  // Fibres that lie across overhead light scatter more of it, which sets purl bumps off from knit legs.
  exposure *= 0.88 + 0.52 * viewTangent.x * viewTangent.x;
  // A pale fabric is exposed less, or its raised stitches would lose their texture in the highlights.
  exposure *= 1.0 - 0.14 * smoothstep(0.35, 0.75, albedo.g);
#else
  // Yarn that curves toward the viewer's side of the fabric is passing behind other yarn.
  float exposure = 1.02 - 0.52 * smoothstep(-0.08, 0.24, curvature.z * clamp(3.0 * eye.z, -1.0, 1.0));
#endif

  // Wrapping at the noise period keeps the interpolated turn count precise on a long strand.
  float turnCount = mod(span.start.w / PLY_PITCH, NOISE_SIZE) + ((span.end.w - span.start.w) * t + latitude) / PLY_PITCH;
  surface = vec4(turnCount, -viewCentre.z * pixelAngle, exposure, variant);
  gl_Position = projectionMatrix * vec4(viewPosition, 1.0);
}
`;
