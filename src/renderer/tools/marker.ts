import {CapsuleGeometry, CatmullRomCurve3, Group, Mesh, SphereGeometry, TubeGeometry, Vector3} from 'three';

import {
  MARKER_ARM,
  MARKER_CLASP,
  MARKER_CLASP_RADIUS,
  MARKER_HINGE,
  MARKER_PIN,
  MARKER_WIRE_RADIUS,
} from '@engine/tools/marker';
import {getCentroid, getDistance, type Vec3} from '@engine/vec3';

import type {ToolModelFactory} from './types';

const SIDE_COUNT = 10;
const WIRE_SEGMENT_COUNT = 32;
const CAP_SEGMENT_COUNT = 6;

/** Returns a tube through `points` and the sphere that rounds its start. */
function createWireGeometries(points: readonly Vec3[]): [TubeGeometry, SphereGeometry] {
  const curve = new CatmullRomCurve3(points.map(point => new Vector3(...point)));
  return [
    new TubeGeometry(curve, WIRE_SEGMENT_COUNT, MARKER_WIRE_RADIUS, SIDE_COUNT),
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
