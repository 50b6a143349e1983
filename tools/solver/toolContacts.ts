import type {Capsule} from '@engine/types';

import type {Particle} from './Particle';

const CONTACT_DISTANCE = 1.05;
/** Adds the distance by which a particle and a tool can approach each other between two searches. */
const SEARCH_DISTANCE = CONTACT_DISTANCE + 1.2;

export interface ToolPair {
  particle: Particle;
  capsuleIndex: number;
}

/** The unit normal found by the last call of getSurfaceDistance. */
const normal = new Float64Array(3);

function getSurfaceDistance({x, y, z}: Particle, {start, end, startRadius, endRadius}: Capsule): number {
  const axisX = end[0] - start[0];
  const axisY = end[1] - start[1];
  const axisZ = end[2] - start[2];
  const projection = (x - start[0]) * axisX + (y - start[1]) * axisY + (z - start[2]) * axisZ;
  const t = Math.max(0, Math.min(1, projection / (axisX ** 2 + axisY ** 2 + axisZ ** 2 || 1)));
  const offsetX = x - start[0] - axisX * t;
  const offsetY = y - start[1] - axisY * t;
  const offsetZ = z - start[2] - axisZ * t;
  const distance = Math.sqrt(offsetX ** 2 + offsetY ** 2 + offsetZ ** 2);
  normal[0] = offsetX / (distance || 1);
  normal[1] = offsetY / (distance || 1);
  normal[2] = offsetZ / (distance || 1);
  return distance - startRadius - (endRadius - startRadius) * t;
}

/** Finds the particles and capsules that may touch before the next search. */
export function findToolPairs(particles: readonly Particle[], capsules: readonly Capsule[]): ToolPair[] {
  return capsules.flatMap((capsule, capsuleIndex) =>
    particles
      .filter(particle => getSurfaceDistance(particle, capsule) < SEARCH_DISTANCE)
      .map(particle => ({particle, capsuleIndex})),
  );
}

/** Pushes `particle` out of `capsule` and returns the depth by which they overlapped. */
export function separateFromCapsule(particle: Particle, capsule: Capsule): number {
  const depth = CONTACT_DISTANCE - getSurfaceDistance(particle, capsule);
  if (depth <= 0) return 0;
  particle.addDisplacement(normal[0], normal[1], normal[2], depth);
  return depth;
}
