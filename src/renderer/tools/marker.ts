import {CapsuleGeometry, CylinderGeometry, Group, Mesh, SphereGeometry} from 'three';

import {sampleCurve} from '@engine/curve';
import {
  MARKER_ARM,
  MARKER_CLASP,
  MARKER_CLASP_RADIUS,
  MARKER_HINGE,
  MARKER_PIN,
  MARKER_WIRE_RADIUS,
} from '@engine/tools/marker';
import {
  addVectors,
  getCentroid,
  getDistance,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vec3,
} from '@engine/vec3';

import type {ToolModelFactory} from './types';

const SIDE_COUNT = 10;
const RING_SPACING = 0.8;
const CAP_SEGMENT_COUNT = 6;

/** Bends an open cylinder along `curve`, which lies in the xy plane. */
function createTubeGeometry(curve: readonly Vec3[]): CylinderGeometry {
  const geometry = new CylinderGeometry(1, 1, 1, SIDE_COUNT, curve.length - 1, true);
  const {position, normal} = geometry.attributes;
  curve.forEach((point, ringIndex) => {
    const chord = subtractVectors(curve[ringIndex + 1] ?? point, curve[ringIndex - 1] ?? point);
    const [tangentX, tangentY] = normalizeVector(chord);
    for (let sideIndex = 0; sideIndex <= SIDE_COUNT; sideIndex++) {
      const index = ringIndex * (SIDE_COUNT + 1) + sideIndex;
      // The cylinder's rings advance along -y. This turns that axis onto the tangent.
      const direction: Vec3 = [
        -tangentY * normal.getX(index),
        tangentX * normal.getX(index),
        normal.getZ(index),
      ];
      normal.setXYZ(index, ...direction);
      position.setXYZ(index, ...addVectors(point, scaleVector(direction, MARKER_WIRE_RADIUS)));
    }
  });
  return geometry;
}

/** Returns a tube through `points` and the sphere that rounds its start. */
function createWireGeometries(points: readonly Vec3[]): [CylinderGeometry, SphereGeometry] {
  return [
    createTubeGeometry(sampleCurve(points, RING_SPACING)),
    new SphereGeometry(MARKER_WIRE_RADIUS, SIDE_COUNT, CAP_SEGMENT_COUNT).translate(...points[0]),
  ];
}

function createClaspGeometry(): CapsuleGeometry {
  const length = getDistance(MARKER_CLASP[0], MARKER_CLASP[1]);
  const geometry = new CapsuleGeometry(MARKER_CLASP_RADIUS, length, CAP_SEGMENT_COUNT, 2 * SIDE_COUNT);
  return geometry.translate(...getCentroid(MARKER_CLASP));
}

export const createMarkerModel: ToolModelFactory = (_tool, material) => {
  const armGeometries = [...createWireGeometries(MARKER_ARM), createClaspGeometry()];
  const arm = new Group().add(...armGeometries.map(geometry => new Mesh(geometry, material)));
  arm.position.set(...MARKER_HINGE);
  const pinMeshes = createWireGeometries(MARKER_PIN).map(geometry => new Mesh(geometry, material));
  return {
    object: new Group().add(arm, ...pinMeshes),
    update({joints}) {
      arm.rotation.z = joints.opening;
    },
  };
};
