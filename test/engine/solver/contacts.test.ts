import type {Capsule} from '@engine/types';
import type {Vec3} from '@engine/vec3';

import {Particle} from '../../../tools/solver/Particle';
import {separateFromCapsule} from '../../../tools/solver/toolContacts';
import {CONTACT_DISTANCE, findSegmentPairs, separateSegments} from '../../../tools/solver/yarnContacts';

function createChain(...points: Vec3[]): Particle[] {
  return points.map(point => new Particle(point));
}

/** Two segments that cross at their midpoints, `distance` apart along z. */
function createCrossing(distance: number): Particle[][] {
  return [createChain([-0.5, 0, 0], [0.5, 0, 0]), createChain([0, -0.5, distance], [0, 0.5, distance])];
}

describe('yarn against yarn', () => {
  test('repeated projection brings overlapping segments to the contact distance', () => {
    const [back, front] = createCrossing(1);
    const [pair] = findSegmentPairs([back, front]);
    for (let iteration = 0; iteration < 12; iteration++) separateSegments(pair);
    expect(front[0].z - back[0].z).toBeCloseTo(CONTACT_DISTANCE);
  });

  test('segments beyond the contact distance have no overlap', () => {
    expect(findSegmentPairs(createCrossing(CONTACT_DISTANCE + 0.1)).map(separateSegments)).toEqual([0]);
  });

  test('a frozen segment does not move', () => {
    const [back, front] = createCrossing(1);
    back.forEach(particle => (particle.isFrozen = true));
    findSegmentPairs([back, front]).forEach(separateSegments);
    expect([back[0].z, front[0].z > 1]).toEqual([0, true]);
  });

  test('adjacent segments of one yarn are not a contact', () => {
    expect(findSegmentPairs([createChain([0, 0, 0], [1, 0, 0], [2, 0, 0], [3, 0, 0])])).toEqual([]);
  });
});

describe('yarn against a tool', () => {
  const taper: Capsule = {start: [0, 0, 0], end: [10, 0, 0], startRadius: 1, endRadius: 3};

  test('a particle is pushed one yarn radius clear of the local surface', () => {
    const particle = new Particle([5, 0.5, 0]);
    separateFromCapsule(particle, taper);
    expect(particle.getPosition()).toEqual([5, expect.closeTo(3.05), 0]);
  });

  test('a particle that is clear of the surface has no overlap', () => {
    expect(separateFromCapsule(new Particle([0, 2.5, 0]), taper)).toBe(0);
  });
});
