import {HOOK_RADIUS, HOOK_SHAFT_START, HOOK_THROAT} from '@engine/tools/hook';
import type {Capsule} from '@engine/types';
import {lerpVectors, transformVector, type Vec3} from '@engine/vec3';

import type {Particle} from '../../solver/Particle';
import {findNearestIndex, interpolatePolyline, resamplePolyline} from '../../solver/polyline';
import type {Section} from '../../solver/Section';
import type {Pin} from '../../solver/Simulation';
import type {CrochetBuilder} from './controls';

export const LOOP_SPACING = 2.9;
/** The least depth of a loop that stays on the hook. */
export const MIN_LOOP_DEPTH = 11;
const LOOP_RADIUS = HOOK_RADIUS + 1.35;
/** Added to the radius while the hook holds a yarn over, so that both pass through the loop. */
const LOOP_OPENING = 1.1;
const LOOP_SIDE_ANGLES = [-1.5, -0.75, 0.75, 1.5];
const LOOP_PIN_FORCE = 0.14;
export const WRAP_DEPTH = 8.2;
const WRAP_RADIUS = 3.4;
const WRAP_END_ANGLE = 2.55;
const WRAP_BACK_DEPTH = 10.5;
const WRAP_BACK_ANGLE = -1.3;
const BACK_PARTICLE_OFFSET = 2;
/** The yarn nearest to the work stays there; a yarn over carries a particle beyond it. */
const WRAP_MIN_PARTICLE_INDEX = 4;
const LEG_PARTICLE_OFFSET = 4;
const LATCH_START: Vec3 = [HOOK_SHAFT_START, HOOK_RADIUS - 0.5, 0];
const LATCH_END: Vec3 = [6.3, 2.1, 0];
const LATCH_RADIUS = 0.45;

interface HookLoop {
  section: Section;
  /** The scene point that the loop hangs from. Its head is on the opposite side of the hook. */
  getBase: () => Vec3;
  pins: Pin[];
}

function normalizeAngle(angle: number): number {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

/** Keeps frictionless yarn where it belongs on the hook: loops on the shaft, a yarn over in the throat. */
export class HookRig {
  /** This many of the oldest loops stay on the hook while `guides.loopDepth` takes the others off its tip. */
  keptLoopCount = 0;
  /** From the oldest loop to the one nearest the tip. */
  private readonly loops: HookLoop[] = [];
  private readonly builder: CrochetBuilder;

  constructor(builder: CrochetBuilder) {
    this.builder = builder;
    builder.getObstacles = () => [this.getLatch()];
  }

  get loopCount(): number {
    return this.loops.length;
  }

  /** Returns the loops from the oldest to the one nearest the tip. */
  getSections(): Section[] {
    return this.loops.map(({section}) => section);
  }

  /** Returns the scene point at `depth` from the tip. `angle` runs from the top toward the front at any roll. */
  getPoint(depth: number, radius: number = 0, angle: number = 0): Vec3 {
    const localAngle = angle - this.builder.controls.hook.roll;
    return this.mapToScene([depth, radius * Math.cos(localAngle), radius * Math.sin(localAngle)]);
  }

  /** Returns the point at `angle` from the head of loop `loopIndex`, which hangs from `base`. */
  getLoopPoint(loopIndex: number, base: Vec3, angle: number): Vec3 {
    const {guides} = this.builder.controls;
    const radius = LOOP_RADIUS + LOOP_OPENING * guides.latch;
    return this.getPoint(this.getLoopDepth(loopIndex, guides), radius, this.getAngle(base) + Math.PI + angle);
  }

  /** Returns the guide that puts the loop nearest the tip at `depth`. */
  getLoopGuide(depth: number): {loopDepth: number} {
    return {loopDepth: depth + (this.loopCount - 1) * LOOP_SPACING};
  }

  getLoopDepth(loopIndex: number, {loopDepth}: {loopDepth: number}): number {
    const depth = loopDepth - loopIndex * LOOP_SPACING;
    return loopIndex < this.keptLoopCount ? Math.max(depth, MIN_LOOP_DEPTH) : depth;
  }

  /** Carries the yarn at `headPoint` to the head of the next free position on the shaft. */
  addLoop(section: Section, headPoint: Vec3, getBase: () => Vec3): void {
    const loopIndex = this.loops.length;
    const pin = this.builder.yarn.addPin(section, headPoint, () =>
      this.getLoopPoint(loopIndex, getBase(), 0),
    );
    this.loops.push({section, getBase, pins: [pin]});
  }

  /** Pins the sides of the newest loop, once it is on the shaft, so that it stays open over the throat. */
  spreadLoop(): void {
    const loopIndex = this.loops.length - 1;
    const {section, getBase, pins} = this.loops[loopIndex];
    const sweptAngle = this.getSweptAngle(section);
    if (sweptAngle < Math.PI) {
      this.builder.reportProblem(
        `loopIndex=${loopIndex} misses the hook: sweptAngle=${sweptAngle.toFixed(2)}`,
      );
    }
    for (const angle of LOOP_SIDE_ANGLES) {
      const getTarget = (): Vec3 => this.getLoopPoint(loopIndex, getBase(), angle);
      pins.push(this.builder.yarn.addPin(section, getTarget(), getTarget, LOOP_PIN_FORCE));
    }
  }

  /** Frees the `loopCount` loops nearest the tip and returns their sections. */
  releaseLoops(loopCount: number): Section[] {
    const loops = this.loops.splice(this.loops.length - loopCount);
    loops.flatMap(({pins}) => pins).forEach(pin => this.builder.yarn.removePin(pin));
    return loops.map(({section}) => section);
  }

  /** Leads `section` behind the hook, over it and down its front while `guides.wrapCount` rises by 1. */
  addWrapPin(section: Section): Pin {
    const {guides} = this.builder.controls;
    const points = section.getPoints().slice(WRAP_MIN_PARTICLE_INDEX);
    const start = points[findNearestIndex(points, this.getPoint(WRAP_DEPTH, WRAP_RADIUS, -Math.PI / 2))];
    const angle = this.getAngle(start);
    const startAngle = angle > Math.PI / 2 ? angle - 2 * Math.PI : angle;
    const angles = [1, 2, 3, 4, 5, 6].map(index => startAngle + ((WRAP_END_ANGLE - startAngle) * index) / 6);
    const startCount = guides.wrapCount;
    return this.builder.yarn.addPin(section, start, () => {
      const path = [start, ...angles.map(pathAngle => this.getPoint(WRAP_DEPTH, WRAP_RADIUS, pathAngle))];
      return interpolatePolyline(resamplePolyline(path, 16), guides.wrapCount - startCount);
    });
  }

  /** Holds the yarn before `wrapPin` behind the hook, which yarn that arrives from above would not reach. */
  addBackPin(section: Section, wrapPin: Pin): Pin {
    const particle = section.particles[section.particles.indexOf(wrapPin.particle) - BACK_PARTICLE_OFFSET];
    const getTarget = (): Vec3 => this.getPoint(WRAP_BACK_DEPTH, WRAP_RADIUS, WRAP_BACK_ANGLE);
    return this.builder.yarn.addPin(section, particle.getPosition(), getTarget, LOOP_PIN_FORCE);
  }

  /** Holds the strand of `section` that lies across the hook under the lip. */
  addThroatPin(section: Section): Pin {
    return this.builder.yarn.addPin(section, this.mapToScene([WRAP_DEPTH - 1, 1.5, 0]), () =>
      this.mapToScene(HOOK_THROAT),
    );
  }

  /** Keeps the legs of the loop whose head is `head` on opposite sides of the neck. */
  addLegPins(section: Section, head: Particle): Pin[] {
    const headIndex = section.particles.indexOf(head);
    return [-1, 1].map(side => {
      const point = section.particles[headIndex + side * LEG_PARTICLE_OFFSET].getPosition();
      return this.builder.yarn.addPin(section, point, () => this.mapToScene([4.6, -1.6, side * 2.2]));
    });
  }

  private mapToScene(point: Vec3): Vec3 {
    return transformVector(this.builder.tools.hook.matrix, point);
  }

  /** The inverse of `getPoint` for the angle, in [-π, π]. */
  private getAngle(point: Vec3): number {
    const [, y, z] = transformVector(this.builder.tools.hook.matrix.clone().invert(), point);
    return normalizeAngle(Math.atan2(z, y) + this.builder.controls.hook.roll);
  }

  /** Returns the angle by which `section` turns around the hook from back to front. */
  private getSweptAngle(section: Section): number {
    const angles = section.getPoints().map(point => this.getAngle(point));
    return angles.slice(1).reduce((sum, angle, index) => sum + normalizeAngle(angle - angles[index]), 0);
  }

  private getLatch(): Capsule {
    return {
      start: this.mapToScene(LATCH_START),
      end: this.mapToScene(lerpVectors(LATCH_START, LATCH_END, this.builder.controls.guides.latch)),
      startRadius: LATCH_RADIUS,
      endRadius: LATCH_RADIUS,
    };
  }
}
