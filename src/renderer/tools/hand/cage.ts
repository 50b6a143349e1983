// The hand's subdivision cage: a tube from forearm to knuckles, with a square tube extruded for each digit.
import {MathUtils, Matrix4, Quaternion} from 'three';

import {DIGITS, getBoneMatrices, THUMB, type HandJoints} from '@engine/tools/handRig';
import {transformVector, type Vec3} from '@engine/vec3';

import type {QuadMesh} from './quadMesh';

/**
 * A vertex is x, y, z and one bone coordinate for each digit. The coordinate is 0 where the skin follows the
 * palm and 1, 2 or 3 where it follows that bone of the digit. Fractions blend the two neighbours.
 */
export const BONE_COORDINATE_OFFSET = 3;

/** The cage is modelled close to the slingshot hold, so skinning distorts that pose least. */
export const BIND_JOINTS: HandJoints = {
  thumbSpread: 0.75,
  thumbLift: 0.55,
  thumbCurl: 0.2,
  indexSpread: 0.05,
  indexLift: 0.5,
  indexCurl: 0.2,
  grip: 0.85,
};

/** Each ring crosses the palm from the thumb's side in five points and returns across the back in five. */
// prettier-ignore
const BODY_RINGS: readonly (readonly Vec3[])[] = [
  [[-14, -64, 5], [-8, -64, 10], [0, -64, 11], [8, -64, 10], [14, -64, 5],
    [14, -64, -7], [8, -64, -12], [0, -64, -13], [-8, -64, -12], [-14, -64, -7]],
  [[-14.5, -48, 5], [-8, -48, 10], [0, -48, 11], [8, -48, 10], [14.5, -48, 5],
    [14.5, -48, -7], [8, -48, -12], [0, -48, -13], [-8, -48, -12], [-14.5, -48, -7]],
  [[-11, -13, 3.6], [-6, -13, 7], [0, -13, 7.4], [6, -13, 7], [11, -13, 3.6],
    [11, -13, -4.4], [6, -13, -7.6], [0, -13, -8], [-6, -13, -7.6], [-11, -13, -4.4]],
  [[-8.6, -3.5, 5], [-3, -3, 6.4], [1.5, -2.5, 6.2], [6, -2.5, 6], [10.2, -3, 3.4],
    [10.8, -3, -4.4], [6, -3, -7], [0, -3, -7], [-6.5, -3, -6.6], [-11, -3, -2.6]],
  [[-6, 1, 10], [0.5, 4, 9], [3.5, 4.5, 6.8], [8.5, 3.5, 9.2], [13.2, 4, 5.4],
    [12.4, 4, -3.4], [6.5, 4, -6.2], [0, 4, -6.8], [-7, 5, -6.2], [-13.6, 5, -1.8]],
  [[-7, 21.5, 7.5], [-1, 18.5, 5], [3.5, 18.5, 3.8], [10.5, 17.5, 7.4], [16.8, 18, 5.6],
    [15.8, 20, -2.8], [8, 21, -5.6], [0, 22, -6.6], [-8, 23, -6], [-16.5, 25, -2.8]],
  [[-15, 30.5, 5], [-6.6, 29, 4.4], [0.8, 28.5, 4], [8.4, 26.5, 5], [16.2, 25, 5.2],
    [16, 31, -2.8], [8.4, 33, -4.8], [0.8, 35, -5.6], [-7.4, 34.5, -5.4], [-16.2, 33, -4.2]],
  [[-15.6, 37.5, 6.2], [-7.4, 37, 7.4], [0.8, 34.2, 7.2], [8.5, 31.6, 7], [15.6, 29.4, 6.2],
    [15.8, 37, -0.8], [8.6, 39.4, 0.6], [0.8, 42, 0], [-7.4, 42.4, -0.6], [-15.6, 41.5, -2]],
];

const BODY_RING_SIZE = 10;
/** The thumb replaces the face on the thumb's side between this ring and the next. */
const THUMB_RING_INDEX = 4;
/** The limit surface of a square tube has about this radius per unit of half-width. */
const LIMIT_RADIUS_RATIO = 0.93;

/** `fraction` is the position along the bone. A ring at 0 bisects the joint. `scale` multiplies the radius. */
interface DigitRing {
  boneIndex: number;
  fraction: number;
  scale: number;
  boneCoordinate: number;
}

const DIGIT_RINGS: readonly DigitRing[] = [
  {boneIndex: 0, fraction: 0.58, scale: 1, boneCoordinate: 1},
  {boneIndex: 1, fraction: 0, scale: 1.04, boneCoordinate: 1.5},
  {boneIndex: 1, fraction: 0.5, scale: 0.96, boneCoordinate: 2},
  {boneIndex: 2, fraction: 0, scale: 1.02, boneCoordinate: 2.5},
  {boneIndex: 2, fraction: 0.45, scale: 1, boneCoordinate: 3},
  {boneIndex: 2, fraction: 1.08, scale: 1.02, boneCoordinate: 3},
  {boneIndex: 2, fraction: 1.43, scale: 0.58, boneCoordinate: 3},
];

/** Replaces the thumb's first ring, to form the ball of the thumb and the web beside the index finger. */
// prettier-ignore
const THUMB_WEB_RING: Vec3[] = [[-12.5, 22, 12.5], [-20.5, 24, 3.5], [-20, 11, 3.5], [-11.5, 8.5, 14.5]];
/** Turns the thumb's rings about its bones, so that their corners line up with those of its root. */
const THUMB_RING_ROLL = 0.8;

/** The share of a digit's movement that the skin at its root follows. */
const ROOT_BONE_COORDINATE = 0.4;

function getRingPoints(
  digitIndex: number,
  matrices: Matrix4[],
  {boneIndex, fraction, scale}: DigitRing,
): Vec3[] {
  if (digitIndex === THUMB && boneIndex === 0) return THUMB_WEB_RING;
  const {boneLengths, radii} = DIGITS[digitIndex];
  const [rotation, parentRotation] = [boneIndex, fraction === 0 ? boneIndex - 1 : boneIndex].map(index =>
    new Quaternion().setFromRotationMatrix(matrices[index]),
  );
  const mitreAngle = rotation.angleTo(parentRotation) / 2;
  const matrix = new Matrix4()
    .makeRotationX(-mitreAngle)
    .setPosition(0, fraction * boneLengths[boneIndex], 0)
    .premultiply(matrices[boneIndex]);
  if (digitIndex === THUMB) matrix.multiply(new Matrix4().makeRotationY(THUMB_RING_ROLL));
  const x = (scale * MathUtils.lerp(radii[boneIndex], radii[boneIndex + 1], fraction)) / LIMIT_RADIUS_RATIO;
  const z = x / Math.cos(mitreAngle);
  const points: Vec3[] = [
    [-x, 0, z],
    [x, 0, z],
    [x, 0, -z],
    [-x, 0, -z],
  ];
  return points.map(point => transformVector(matrix, point));
}

/** Returns the faces between two rings of vertex indices. */
function bridgeRings(lower: number[], upper: number[]): number[][] {
  return lower.map((_, index) => {
    const next = (index + 1) % lower.length;
    return [lower[index], lower[next], upper[next], upper[index]];
  });
}

/** Returns the four faces that close a body ring, facing +y, from the thumb's side. */
function getCapFaces(ring: number[]): number[][] {
  const last = BODY_RING_SIZE - 1;
  return [0, 1, 2, 3].map(index => [
    ring[index],
    ring[index + 1],
    ring[last - index - 1],
    ring[last - index],
  ]);
}

export function buildHandCage(): QuadMesh {
  const vertices: number[][] = [];
  const addRing = (points: readonly Vec3[]): number[] =>
    points.map(point => vertices.push([...point, ...DIGITS.map(() => 0)]) - 1);

  const bodyRings = BODY_RINGS.map(addRing);
  const faces = bodyRings.slice(1).flatMap((ring, index) => bridgeRings(bodyRings[index], ring));
  const [thumbFace] = faces.splice((THUMB_RING_INDEX + 1) * BODY_RING_SIZE - 1, 1);
  // A root starts with its two corners on the side of the digit's pad.
  const roots = [
    [...thumbFace.slice(2), ...thumbFace.slice(0, 2)],
    ...getCapFaces(bodyRings[bodyRings.length - 1]),
  ];
  faces.push(...getCapFaces(bodyRings[0]).map(face => face.reverse()));

  roots.forEach((root, digitIndex) => {
    const matrices = getBoneMatrices(digitIndex, BIND_JOINTS);
    const rings = [root, ...DIGIT_RINGS.map(ring => addRing(getRingPoints(digitIndex, matrices, ring)))];
    rings.forEach((ring, ringIndex) => {
      const boneCoordinate = DIGIT_RINGS[ringIndex - 1]?.boneCoordinate ?? ROOT_BONE_COORDINATE;
      for (const vertexIndex of ring)
        vertices[vertexIndex][BONE_COORDINATE_OFFSET + digitIndex] = boneCoordinate;
      faces.push(...(ringIndex + 1 < rings.length ? bridgeRings(ring, rings[ringIndex + 1]) : [ring]));
    });
  });
  return {
    vertices: new Float32Array(vertices.flat()),
    stride: vertices[0].length,
    corners: new Uint16Array(faces.flat()),
  };
}
