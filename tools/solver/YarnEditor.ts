import {MathUtils, Matrix4} from 'three';

import {ROLE_FADE_SAMPLE_COUNT} from '@engine/clip/YarnReader';
import {sampleCurve} from '@engine/curve';
import type {YarnRole} from '@engine/types';
import {addVectors, scaleVector, subtractVectors, transformVector, type Vec3} from '@engine/vec3';

import {Particle} from './Particle';
import {findNearestIndex, getPolylineLength, resamplePolyline} from './polyline';
import {Section} from './Section';
import type {Pin, Simulation} from './Simulation';
import type {YarnRecorder} from './YarnRecorder';

const HOLD_FORCE = 0.03;
const PIN_FORCE = 0.3;

export interface Clock {
  sampleIndex: number;
  /** `progress` is 0 until the next move, rises during it, and stays 1 once `nextMove` has been replaced. */
  nextMove: {progress: number};
}

export interface ShapeOptions {
  /** Maps the shape to scene coordinates. It is evaluated at every sample, so the shape can follow a tool. */
  transform?: (point: Vec3) => Vec3;
  /** The limit of the pull on each particle. */
  force?: number;
}

/** Samples the spline through `controlPoints` at even distances of about one yarn radius. */
function sampleEvenly(controlPoints: readonly Vec3[]): Vec3[] {
  const curve = sampleCurve(controlPoints, 0.5);
  return resamplePolyline(curve, Math.ceil(getPolylineLength(curve)) + 1);
}

/** Sets how the yarn behaves, in place of fingers and friction. Each change phases in over the next move. */
export class YarnEditor {
  private readonly simulation: Simulation;
  private readonly recorder: YarnRecorder;
  private readonly clock: Clock;

  constructor(simulation: Simulation, recorder: YarnRecorder, clock: Clock) {
    this.simulation = simulation;
    this.recorder = recorder;
    this.clock = clock;
  }

  /** Adds a piece of yarn along the spline through `controlPoints`, as one section that keeps its length. */
  addYarn(controlPoints: readonly Vec3[]): Section {
    const section = new Section(sampleEvenly(controlPoints).map(point => new Particle(point)));
    section.particles[section.particles.length - 1].yarnDistance = section.getLength();
    this.setLength(section, section.getLength());
    this.simulation.yarns.push([section]);
    return section;
  }

  getSections(): Section[] {
    return this.simulation.yarns.flat();
  }

  /** Ends `section` at its particle nearest to `point` and returns the remainder, toward the yarn's end. */
  splitSection(section: Section, point: Vec3): Section {
    const {particles} = section;
    if (particles.length < 3)
      throw new Error(`cannot split a section with particleCount=${particles.length}`);
    this.recorder.closeTrack(section);
    const length = section.getLength();
    const index = 1 + findNearestIndex(section.getPoints().slice(1, -1), point);
    const remainder = section.splitAt(index);
    const endDistance = particles[particles.length - 1].yarnDistance;
    particles[index].yarnDistance = MathUtils.lerp(
      particles[0].yarnDistance,
      endDistance,
      section.getLength() / length,
    );
    const sections = this.simulation.yarns.find(yarn => yarn.includes(section))!;
    sections.splice(sections.indexOf(section) + 1, 0, remainder);
    return remainder;
  }

  /** Frees `section` and lets it shorten until it is taut. */
  setTaut(section: Section, tension: number = section.tension): void {
    section.hold = null;
    section.getRestLength = null;
    section.tension = tension;
  }

  /** Frees `section` and makes it return to `length`. A tool can still stretch it. */
  setLength(section: Section, length: number): void {
    const {nextMove} = this.clock;
    const startLength = section.getLength();
    section.hold = null;
    section.getRestLength = () => MathUtils.lerp(startLength, length, nextMove.progress);
  }

  /** Holds `section` in its present shape, relative to `matrix` if given, for example a tool's. */
  holdSection(
    section: Section,
    {matrix = new Matrix4(), force}: {matrix?: Matrix4; force?: number} = {},
  ): void {
    const inverse = matrix.clone().invert();
    const localPoints = section.getPoints().map(point => transformVector(inverse, point));
    this.shapeSection(section, localPoints, {force, transform: point => transformVector(matrix, point)});
  }

  /** Pulls `section`, under collisions, to the spline through `controlPoints` and holds it there. */
  shapeSection(section: Section, controlPoints: readonly Vec3[], options: ShapeOptions = {}): void {
    const {transform = (point: Vec3) => point, force = HOLD_FORCE} = options;
    const {nextMove} = this.clock;
    const shape = sampleEvenly(controlPoints);
    const offsets = resamplePolyline(section.getPoints(), shape.length).map((point, index) =>
      subtractVectors(point, transform(shape[index])),
    );
    const getPolyline = (): Vec3[] => {
      const polyline = shape.map(point => transform(point));
      if (nextMove.progress === 1) return polyline;
      return polyline.map((point, index) =>
        addVectors(point, scaleVector(offsets[index], 1 - nextMove.progress)),
      );
    };
    section.setHold(getPolyline, force);
  }

  /** Pulls the particle of `section` nearest to `point` to the moving point `getTarget()`. */
  addPin(section: Section, point: Vec3, getTarget: () => Vec3, force: number = PIN_FORCE): Pin {
    const {nextMove} = this.clock;
    const particle = section.particles[findNearestIndex(section.getPoints(), point)];
    const offset = subtractVectors(particle.getPosition(), getTarget());
    const pin: Pin = {
      particle,
      force,
      getTarget: () => addVectors(getTarget(), scaleVector(offset, 1 - nextMove.progress)),
    };
    particle.pinCount++;
    this.simulation.pins.add(pin);
    return pin;
  }

  removePin(pin: Pin): void {
    if (this.simulation.pins.delete(pin)) pin.particle.pinCount--;
  }

  /** A role set before the first move shows from the first frame. A later one fades in. */
  setRole(section: Section, role: YarnRole | null): void {
    const sampleIndex = this.clock.sampleIndex === 0 ? -ROLE_FADE_SAMPLE_COUNT : this.clock.sampleIndex;
    const earlierChanges = section.roleChanges.filter(change => change.sampleIndex < sampleIndex);
    section.roleChanges = [...earlierChanges, {sampleIndex, role}];
  }
}
