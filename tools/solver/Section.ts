import {MathUtils} from 'three';

import type {RoleChange} from '@engine/clip/types';
import {getArcLengths} from '@engine/curve';
import {getDistance, lerpVectors, type Vec3} from '@engine/vec3';

import {Particle} from './Particle';
import {getPolylineLength, interpolatePolyline} from './polyline';

export const MAX_SEGMENT_LENGTH = 1.35;
const MAX_MERGED_LENGTH = 1.25;
const STRETCH_STIFFNESS = 0.3;
const MAX_STRETCH_FORCE = 0.16;
const MAX_COMPRESSION_FORCE = 0.03;
/** The distance from its target at which a held particle's spring reaches its maximum force. */
const HOLD_RANGE = 0.5;

/** Pulls each particle toward its own point of a polyline. */
interface Hold {
  getPolyline: () => readonly Vec3[];
  force: number;
  /** Each particle's position on the polyline, in [0, 1]. */
  fractions: number[];
}

/**
 * A run of yarn that behaves as an elastic band: it gains and loses particles as it stretches and shrinks, so
 * a tool never pulls it through other yarn. Adjacent sections share their end particle.
 */
export class Section {
  /** The length to which the section returns. With null it shortens under `tension` until it is taut. */
  getRestLength: (() => number) | null = null;
  tension = 0.06;
  hold: Hold | null = null;
  /** A frozen section is an immovable collider, which is much cheaper to simulate. */
  isFrozen = false;
  roleChanges: RoleChange[] = [];
  particles: Particle[];
  private targets: Vec3[] = [];
  private restSegmentLength = NaN;

  constructor(particles: Particle[]) {
    this.particles = particles;
  }

  getPoints(): Vec3[] {
    return this.particles.map(particle => particle.getPosition());
  }

  /** Returns the point at about `fraction` in [0, 1] of the way along the section. */
  getPoint(fraction: number): Vec3 {
    return interpolatePolyline(this.getPoints(), fraction);
  }

  getLength(): number {
    return getPolylineLength(this.getPoints());
  }

  /** Returns the largest distance from a held particle to its target. A wrong topology leaves it large. */
  getResidual(): number {
    this.updateTargets();
    return Math.max(
      0,
      ...this.targets.map((target, index) => getDistance(target, this.particles[index].getPosition())),
    );
  }

  /** `getPolyline` must return evenly spaced points. */
  setHold(getPolyline: Hold['getPolyline'], force: number): void {
    const arcLengths = getArcLengths(this.getPoints());
    const length = arcLengths[arcLengths.length - 1];
    this.hold = {getPolyline, force, fractions: arcLengths.map(arcLength => arcLength / length)};
    this.getRestLength = () => getPolylineLength(this.targets);
  }

  /** Moves the particles from `particleIndex` on into a new section with the same behavior. */
  splitAt(particleIndex: number): Section {
    const restRatio = this.getRestLength && this.getRestLength() / this.getLength();
    const second = new Section(this.particles.slice(particleIndex));
    this.particles = this.particles.slice(0, particleIndex + 1);
    second.tension = this.tension;
    second.roleChanges = [...this.roleChanges];
    if (this.hold) {
      second.hold = {...this.hold, fractions: this.hold.fractions.slice(particleIndex)};
      this.hold.fractions.length = particleIndex + 1;
    }
    if (restRatio === null) return second;
    for (const section of [this, second]) {
      const restLength = restRatio * section.getLength();
      section.getRestLength = section.hold ? () => getPolylineLength(section.targets) : () => restLength;
    }
    return second;
  }

  /** Divides long segments and merges short ones. */
  remeshParticles(): void {
    const {particles} = this;
    const fractions = this.hold?.fractions;
    for (let index = 1; index < particles.length; index++) {
      const previous = particles[index - 1];
      const current = particles[index];
      const isRemovable = index + 1 < particles.length && current.pinCount === 0;
      if (previous.getDistanceTo(current) > MAX_SEGMENT_LENGTH) {
        particles.splice(
          index,
          0,
          new Particle(lerpVectors(previous.getPosition(), current.getPosition(), 0.5)),
        );
        fractions?.splice(index, 0, (fractions[index - 1] + fractions[index]) / 2);
      } else if (isRemovable && previous.getDistanceTo(particles[index + 1]) < MAX_MERGED_LENGTH) {
        particles.splice(index, 1);
        fractions?.splice(index, 1);
      }
    }
  }

  /** The plies stretch with the section, and slide into the next section only beyond a tolerance. */
  updateYarnDistance(): void {
    const length = this.getLength();
    const startDistance = this.particles[0].yarnDistance;
    const end = this.particles[this.particles.length - 1];
    end.yarnDistance =
      startDistance + MathUtils.clamp(end.yarnDistance - startDistance, 0.8 * length, 1.2 * length);
  }

  updateTargets(): void {
    const polyline = this.hold?.getPolyline() ?? [];
    this.targets = this.hold?.fractions.map(fraction => interpolatePolyline(polyline, fraction)) ?? [];
    if (this.getRestLength) this.restSegmentLength = this.getRestLength() / (this.particles.length - 1);
  }

  moveToTargets(): void {
    this.updateTargets();
    this.targets.forEach((target, index) => this.particles[index].setPosition(target));
  }

  addForces(): void {
    const {particles, targets, hold} = this;
    for (let index = 1; index < particles.length; index++) {
      const start = particles[index - 1];
      const end = particles[index];
      const length = start.getDistanceTo(end) || 1;
      const scale = this.getRestLength ? this.getStretchForce(length) / length : this.tension;
      start.addForce(end.x - start.x, end.y - start.y, end.z - start.z, scale);
      end.addForce(end.x - start.x, end.y - start.y, end.z - start.z, -scale);
    }
    if (!hold) return;
    for (let index = 0; index < particles.length; index++) {
      particles[index].addSpringForce(targets[index], hold.force / HOLD_RANGE, hold.force);
    }
  }

  private getStretchForce(segmentLength: number): number {
    const force = (segmentLength - this.restSegmentLength) * STRETCH_STIFFNESS;
    return Math.max(-MAX_COMPRESSION_FORCE, Math.min(MAX_STRETCH_FORCE, force));
  }
}
