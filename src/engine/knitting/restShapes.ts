// The fabric's own loop shapes, placed on the stage. Clips start and end in them, so they chain exactly.
import {FEET, HEADS, LIVE_HEAD, LIVE_PORT, LIVE_YARN_OVER_FOOT} from '../fabric/loopShape';
import {addVectors, type Vec3} from '../vec3';

/** Returns a live loop from its right foot to its left foot. `face` is +1 for a knit and -1 for a purl. */
export function getLiveLoop(node: Vec3, parentCount: number, face: number): Vec3[] {
  const foot = (parentCount === 0 ? LIVE_YARN_OVER_FOOT : FEET[parentCount]).map(([x, y, z]): Vec3 => [
    x,
    y,
    z * face,
  ]);
  const leg = [LIVE_PORT, ...LIVE_HEAD];
  const leftHalf = [
    ...foot.map(([x, y, z]): Vec3 => [-x, y, z]),
    ...leg.map(([x, y, z]): Vec3 => [-x, y, -z]),
  ];
  return [...foot, ...leg, ...leftHalf.reverse()].map(point => addVectors(node, point));
}

/** Returns, from left to right, the head of a worked loop around the feet of its child at `node`. */
export function getClosedHead(node: Vec3, parentCount: number, layer: number, face: number): Vec3[] {
  const half = HEADS[parentCount - 1][layer];
  const leftHalf = half.map(([x, y, z]): Vec3 => [-x, y, z * face]);
  const rightHalf = half.map(([x, y, z]): Vec3 => [x, y, z * face]).reverse();
  return [...leftHalf, ...rightHalf].map(point => addVectors(node, point));
}
