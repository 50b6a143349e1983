// A locking stitch marker in the xy plane. The origin is the centre of the bend that holds the yarn, and the
// pin points along +x. `joints.opening` is the angle in radians by which the arm lifts the clasp off the pin.
import {Matrix4} from 'three';

import type {Capsule, Tool} from '../types';
import {transformVector, type Vec3} from '../vec3';

export const MARKER_WIRE_RADIUS = 0.6;
export const MARKER_CLASP_RADIUS = 1.3;
export const MARKER_HINGE: Vec3 = [0, 3, 0];

/** From the pin's tip around the bend to the hinge. */
// prettier-ignore
export const MARKER_PIN: readonly Vec3[] = [
  [13, -3, 0], [3, -3, 0], [0, -3, 0], [-2.1, -2.1, 0], [-3, 0, 0], [-2.1, 2.1, 0], MARKER_HINGE,
];

/** The arm and the clasp are relative to the hinge. */
// prettier-ignore
export const MARKER_ARM: readonly Vec3[] = [[0, 0, 0], [4, 0.4, 0], [8.5, 1, 0], [12, 0, 0], [13.4, -3, 0]];
// prettier-ignore
export const MARKER_CLASP: readonly Vec3[] = [[13.4, -3, 0], [13.4, -5.7, 0]];

function getPolylineCapsules(points: readonly Vec3[], radius: number): Capsule[] {
  return points
    .slice(1)
    .map((end, index) => ({start: points[index], end, startRadius: radius, endRadius: radius}));
}

export function getMarkerCapsules({joints}: Tool): Capsule[] {
  const armMatrix = new Matrix4().makeRotationZ(joints.opening).setPosition(...MARKER_HINGE);
  const transformArmPoint = (point: Vec3): Vec3 => transformVector(armMatrix, point);
  return [
    ...getPolylineCapsules(MARKER_PIN, MARKER_WIRE_RADIUS),
    ...getPolylineCapsules(MARKER_ARM.map(transformArmPoint), MARKER_WIRE_RADIUS),
    ...getPolylineCapsules(MARKER_CLASP.map(transformArmPoint), MARKER_CLASP_RADIUS),
  ];
}
