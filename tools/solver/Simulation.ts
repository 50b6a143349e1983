import type {Capsule} from '@engine/types';
import type {Vec3} from '@engine/vec3';

import {getChains, isNearChains} from './chains';
import type {Particle} from './Particle';
import type {Section} from './Section';
import {findToolPairs, separateFromCapsule, type ToolPair} from './toolContacts';
import {findSegmentPairs, separateSegments, type SegmentPair} from './yarnContacts';

const BENDING_STIFFNESS = 0.1;
const VELOCITY_RETENTION = 0.975;
/** The share of the velocity difference between adjacent particles that one substep removes. */
const VISCOSITY = 0.1;
const MAX_SPEED = 0.09;
const CONTACT_ITERATION_COUNT = 2;

export interface Pin {
  particle: Particle;
  getTarget: () => Vec3;
  force: number;
}

export interface Overlap {
  depth: number;
  position: Vec3;
}

function addChainForces(particles: readonly Particle[]): void {
  for (let index = 1; index < particles.length; index++) {
    const before = particles[index - 1];
    const current = particles[index];
    const velocityX = current.x - current.previousX - before.x + before.previousX;
    const velocityY = current.y - current.previousY - before.y + before.previousY;
    const velocityZ = current.z - current.previousZ - before.z + before.previousZ;
    before.addForce(velocityX, velocityY, velocityZ, VISCOSITY);
    current.addForce(velocityX, velocityY, velocityZ, -VISCOSITY);
    if (index + 1 === particles.length) return;
    const after = particles[index + 1];
    const curvatureX = before.x - 2 * current.x + after.x;
    const curvatureY = before.y - 2 * current.y + after.y;
    const curvatureZ = before.z - 2 * current.z + after.z;
    before.addForce(curvatureX, curvatureY, curvatureZ, -BENDING_STIFFNESS);
    current.addForce(curvatureX, curvatureY, curvatureZ, 2 * BENDING_STIFFNESS);
    after.addForce(curvatureX, curvatureY, curvatureZ, -BENDING_STIFFNESS);
  }
}

function integrateParticle(particle: Particle): void {
  const x = (particle.x - particle.previousX) * VELOCITY_RETENTION + particle.forceX;
  const y = (particle.y - particle.previousY) * VELOCITY_RETENTION + particle.forceY;
  const z = (particle.z - particle.previousZ) * VELOCITY_RETENTION + particle.forceZ;
  particle.previousX = particle.x;
  particle.previousY = particle.y;
  particle.previousZ = particle.z;
  particle.forceX = particle.forceY = particle.forceZ = 0;
  particle.addDisplacement(x, y, z, Math.min(1, MAX_SPEED / (Math.sqrt(x * x + y * y + z * z) || 1)));
}

/** Frictionless yarn dynamics: Verlet integration of bounded forces, then projection of contacts. */
export class Simulation {
  /** The sections of each piece of yarn, in yarn order. */
  readonly yarns: Section[][] = [];
  readonly pins = new Set<Pin>();
  /** The deepest overlap that one round of projection left, since the caller last reset it. */
  deepestOverlap: Overlap | null = null;
  private sections: Section[] = [];
  private chains: Particle[][] = [];
  private segmentPairs: SegmentPair[] = [];
  private toolPairs: ToolPair[] = [];

  /** Remeshes the yarn and lists the contacts of the next few substeps. */
  prepareSubsteps(capsules: readonly Capsule[]): void {
    this.sections = this.yarns.flat().filter(section => !section.isFrozen);
    for (const section of this.sections) {
      section.remeshParticles();
      section.updateTargets();
      for (const particle of section.particles) particle.isFrozen = false;
    }
    for (const section of this.yarns.flat().filter(({isFrozen}) => isFrozen)) {
      for (const particle of section.particles) particle.isFrozen = true;
    }
    this.chains = getChains(this.yarns, section => !section.isFrozen);
    const isCollider = (section: Section): boolean => !section.isFrozen || isNearChains(section, this.chains);
    this.segmentPairs = findSegmentPairs(getChains(this.yarns, isCollider));
    this.toolPairs = this.chains.flatMap(particles => findToolPairs(particles, capsules));
  }

  runSubstep(capsules: readonly Capsule[]): void {
    for (const section of this.sections) section.addForces();
    for (const {particle, getTarget, force} of this.pins) particle.addSpringForce(getTarget(), force, force);
    for (const particles of this.chains) {
      addChainForces(particles);
      for (const particle of particles) integrateParticle(particle);
    }
    for (let iteration = 1; iteration <= CONTACT_ITERATION_COUNT; iteration++) {
      const isLast = iteration === CONTACT_ITERATION_COUNT;
      for (const pair of this.segmentPairs) {
        const depth = separateSegments(pair);
        if (isLast) this.recordOverlap(depth, pair.first.start);
      }
      for (const {particle, capsuleIndex} of this.toolPairs) {
        const depth = separateFromCapsule(particle, capsules[capsuleIndex]);
        if (isLast) this.recordOverlap(depth, particle);
      }
    }
  }

  private recordOverlap(depth: number, particle: Particle): void {
    if (depth > (this.deepestOverlap?.depth ?? 0))
      this.deepestOverlap = {depth, position: particle.getPosition()};
  }
}
