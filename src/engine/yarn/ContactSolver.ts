// Pushes apart the yarn that the templates leave closer than CLEARANCE, one region at a time.
import type {SlicedTask} from '../piece/types';
import {getCrossProduct, normalizeVector, type Vec3} from '../vec3';
import {createApproach, measureApproach} from './closestApproach';
import {DriftTracker} from './DriftTracker';
import {SphereGrid, type SphereRange} from './SphereGrid';
import {CLEARANCE, MAX_SPAN, SPHERE_STRIDE, writeSpheres} from './spheres';

/** A pair is pushed this far beyond contact, so that most need one push. */
const OVERSHOOT = 0.12;
const MAX_PUSH = 0.45;
/** Centerlines that intersect exactly are taken to be this far apart along z. */
const MIN_DISTANCE = 1e-3;
/** Fabric is crowded within its plane and free across it, so a push gains this multiple of its depth component. */
const DEPTH_BIAS = 4;
/** Bounds the work at a knot that does not converge. */
const MAX_ROUND_COUNT = 120;
/** A knot that is still tight after many rounds gets more yarn. */
const SPAN_GROWTH_PER_ROUND = 0.003;
/** Counts searched spheres and listed contacts. */
const WORK_PER_SLICE = 3000;

/** The control points from `first` to `last`, and the spans between them. */
export type PointRange = readonly [first: number, last: number];

export interface ContactRegion {
  /** The yarn to make clear of all other yarn. */
  ranges: PointRange[];
  /** The other yarn near it, which also moves unless it is frozen. */
  surroundingRanges: PointRange[];
  /** Orthonormal axes of a plane that the region roughly follows. */
  plane: [Vec3, Vec3];
}

export class ContactSolver {
  private readonly grid: SphereGrid;
  private gridRanges: SphereRange[] = [];
  /** By control point. */
  private readonly isFrozen: Uint8Array;
  private readonly tracker: DriftTracker;
  private readonly approach = createApproach();
  private maxSpan = MAX_SPAN;
  private normal: Vec3 = [0, 0, 1];

  constructor(private readonly spheres: Float32Array) {
    this.grid = new SphereGrid(spheres);
    this.isFrozen = new Uint8Array(spheres.length / SPHERE_STRIDE / 2);
    this.tracker = new DriftTracker(spheres, this.grid);
  }

  /** Solves a region and freezes its `ranges`. Every range needs one more control point at each end. */
  *solveRegion({ranges, surroundingRanges, plane}: ContactRegion): SlicedTask<void> {
    const getSphereRange = (range: PointRange): SphereRange => [2 * range[0], 2 * range[1]];
    this.grid.reset(...plane, this.gridRanges);
    this.normal = normalizeVector(getCrossProduct(...plane));
    this.gridRanges = [...ranges, ...surroundingRanges].map(getSphereRange);
    this.insertSurroundings(surroundingRanges, ranges);
    let pendingRanges = ranges.map(getSphereRange);
    let workCount = WORK_PER_SLICE;
    for (let round = 0; round < MAX_ROUND_COUNT && pendingRanges.length > 0; round++) {
      const contacts: number[] = [];
      for (let index = 0; index < pendingRanges.length; index++) {
        if (workCount >= WORK_PER_SLICE) {
          workCount = 0;
          yield;
        }
        const {0: first, 1: last} = pendingRanges[index];
        this.grid.insertRange(first, last, contacts);
        workCount += last - first + 2;
      }
      if ((workCount += contacts.length) >= WORK_PER_SLICE) {
        workCount = contacts.length;
        yield;
      }
      this.maxSpan = MAX_SPAN + round * SPAN_GROWTH_PER_ROUND;
      this.separatePairs(contacts);
      pendingRanges = this.tracker.removeDriftedSpheres();
    }
    for (const range of ranges) this.isFrozen.fill(1, range[0], range[1] + 1);
  }

  /** Leaves out the spheres that `ranges` share with them, so that those are searched. */
  private insertSurroundings(surroundingRanges: PointRange[], ranges: PointRange[]): void {
    const {grid, spheres} = this;
    for (const range of [...ranges, ...surroundingRanges]) writeSpheres(spheres, range[0], range[1]);
    for (const range of ranges) grid.cells.fill(1, 2 * range[0], 2 * range[1] + 1);
    for (const range of surroundingRanges) grid.insertRange(2 * range[0], 2 * range[1], null);
    for (const range of ranges) grid.cells.fill(0, 2 * range[0], 2 * range[1] + 1);
  }

  private separatePairs(contacts: number[]): void {
    for (let index = 0; index < contacts.length; index += 2)
      this.separatePair(contacts[index], contacts[index + 1]);
  }

  /** Separates the yarn at two spheres with the least squared movement of control points. */
  private separatePair(firstSphere: number, secondSphere: number): void {
    if (firstSphere === secondSphere) return this.shortenSpan(firstSphere >> 1);
    const {approach} = this;
    const squaredDistance = measureApproach(this.spheres, firstSphere, secondSphere, approach);
    if (squaredDistance >= CLEARANCE * CLEARANCE) return;
    const distance = Math.sqrt(squaredDistance) || (approach.z = MIN_DISTANCE);
    const {firstPosition, secondPosition} = approach;
    const mobility = this.getMobility(firstPosition / 2) + this.getMobility(secondPosition / 2);
    if (mobility === 0) return;
    const {0: normalX, 1: normalY, 2: normalZ} = this.normal;
    const depth = approach.x * normalX + approach.y * normalY + approach.z * normalZ;
    approach.x += DEPTH_BIAS * depth * normalX;
    approach.y += DEPTH_BIAS * depth * normalY;
    approach.z += DEPTH_BIAS * depth * normalZ;
    const length = Math.sqrt(distance * distance + DEPTH_BIAS * (2 + DEPTH_BIAS) * depth * depth);
    const cosine = (distance * distance + DEPTH_BIAS * depth * depth) / (distance * length);
    const push = (CLEARANCE + OVERSHOOT - distance) / (mobility * cosine);
    const amount = push < MAX_PUSH ? push : MAX_PUSH;
    this.pushYarn(firstPosition / 2, amount, length);
    this.pushYarn(secondPosition / 2, amount, -length);
  }

  /** Draws a span's ends together, which takes up the slack of the spans around it. */
  private shortenSpan(point: number): void {
    const {spheres, approach} = this;
    const start = 2 * point * SPHERE_STRIDE;
    const end = start + 2 * SPHERE_STRIDE;
    const x = (approach.x = spheres[end] - spheres[start]);
    const y = (approach.y = spheres[end + 1] - spheres[start + 1]);
    const z = (approach.z = spheres[end + 2] - spheres[start + 2]);
    const length = Math.sqrt(x * x + y * y + z * z);
    if (length <= this.maxSpan) return;
    const amount = Math.min((length - this.maxSpan) / 2 + OVERSHOOT, MAX_PUSH);
    this.pushYarn(point, amount, length);
    this.pushYarn(point + 1, amount, -length);
  }

  /** Returns how far the yarn moves per unit of push. `position` is a fractional control point index. */
  private getMobility(position: number): number {
    const point = position | 0;
    const t = position - point;
    return (this.isFrozen[point] ? 0 : (1 - t) * (1 - t)) + (this.isFrozen[point + 1] ? 0 : t * t);
  }

  /** Pushes by `amount` in the direction of the approach's vector divided by `signedLength`. */
  private pushYarn(position: number, amount: number, signedLength: number): void {
    const {x, y, z} = this.approach;
    const firstPoint = position | 0;
    for (let point = firstPoint; point <= firstPoint + 1; point++) {
      const distance = amount * (point === firstPoint ? 1 - position + firstPoint : position - firstPoint);
      if (distance === 0 || this.isFrozen[point] === 1) continue;
      const scale = distance / signedLength;
      this.tracker.movePoint(point, x * scale, y * scale, z * scale, distance);
    }
  }
}
