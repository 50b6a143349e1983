// Pushes apart the yarn that the templates leave closer than CLEARANCE, one region at a time.
import type {SlicedTask} from '../piece/types';
import type {Vec3} from '../vec3';
import {createApproach, measureApproach} from './closestApproach';
import {SphereGrid} from './SphereGrid';
import {CLEARANCE, MAX_SPAN, SPHERE_STRIDE, writeSpheres} from './spheres';

/** A pair is pushed this far beyond contact, so that most need one push. */
const OVERSHOOT = 0.14;
/** Less than half of CLEARANCE, so that a push cannot carry yarn through other yarn. */
const MAX_PUSH = 0.55;
/** Centerlines that intersect exactly are taken to be this far apart along z. */
const MIN_DISTANCE = 1e-3;
/** Bounds the work at a knot that does not converge. */
const MAX_ROUND_COUNT = 120;
const POINTS_PER_SLICE = 2500;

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
  private gridRanges: PointRange[] = [];
  /** By control point. */
  private readonly isFrozen: Uint8Array;
  private readonly approach = createApproach();
  private movedPoints: number[] = [];

  constructor(private readonly spheres: Float32Array) {
    this.grid = new SphereGrid(spheres);
    this.isFrozen = new Uint8Array(spheres.length / SPHERE_STRIDE / 2);
  }

  /** Solves a region and freezes its `ranges`. Every range needs one more control point at each end. */
  *solveRegion({ranges, surroundingRanges, plane}: ContactRegion): SlicedTask<void> {
    this.grid.reset(...plane, this.gridRanges);
    this.gridRanges = [...ranges, ...surroundingRanges].map(range => [2 * range[0], 2 * range[1]]);
    this.insertSurroundings(surroundingRanges, ranges);
    let pendingRanges = ranges;
    let workCount = POINTS_PER_SLICE;
    for (let round = 0; round < MAX_ROUND_COUNT && pendingRanges.length > 0; round++) {
      const contacts: number[] = [];
      for (let index = 0; index < pendingRanges.length; index++) {
        if (workCount >= POINTS_PER_SLICE) {
          workCount = 0;
          yield;
        }
        const {0: first, 1: last} = pendingRanges[index];
        writeSpheres(this.spheres, first, last);
        this.grid.insertRange(2 * first, 2 * last, contacts);
        workCount += last - first + 1;
      }
      if ((workCount += contacts.length) >= POINTS_PER_SLICE) {
        workCount = contacts.length;
        yield;
      }
      for (let index = 0; index < contacts.length; index += 2)
        this.separatePair(contacts[index], contacts[index + 1]);
      pendingRanges = this.removeMovedRanges();
    }
    for (const range of ranges) this.isFrozen.fill(1, range[0], range[1] + 1);
  }

  /** Leaves out the spheres that `ranges` share with them, so that those are searched. */
  private insertSurroundings(surroundingRanges: PointRange[], ranges: PointRange[]): void {
    const {grid} = this;
    const {cells} = grid;
    for (const {0: first, 1: last} of surroundingRanges) {
      writeSpheres(this.spheres, first, last);
      grid.insertRange(2 * first, 2 * last, null);
    }
    for (const {0: first, 1: last} of ranges) {
      for (let sphere = 2 * first; sphere <= 2 * last; sphere++)
        if (cells[sphere] !== 0) grid.removeRange(sphere, sphere);
    }
  }

  /** Takes the spans that the moved points shape out of the grid: two on each side of a point. */
  private removeMovedRanges(): PointRange[] {
    const {cells} = this.grid;
    const points = new Int32Array(this.movedPoints).sort();
    const ranges: [number, number][] = [];
    let range: [number, number] = [0, -1];
    for (let index = 0; index < points.length; index++) {
      const point = points[index];
      const first = cells[2 * point - 1] === 0 ? point : cells[2 * point - 3] === 0 ? point - 1 : point - 2;
      const last = cells[2 * point + 1] === 0 ? point : cells[2 * point + 3] === 0 ? point + 1 : point + 2;
      if (first <= range[1]) range[1] = last;
      else ranges.push((range = [first, last]));
    }
    for (let index = 0; index < ranges.length; index++)
      this.grid.removeRange(2 * ranges[index][0], 2 * ranges[index][1]);
    this.movedPoints = [];
    return ranges;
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
    const push = (CLEARANCE + OVERSHOOT - distance) / mobility;
    const scale = (push < MAX_PUSH ? push : MAX_PUSH) / distance;
    this.pushYarn(firstPosition / 2, scale);
    this.pushYarn(secondPosition / 2, -scale);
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
    if (length <= MAX_SPAN) return;
    const scale = Math.min((length - MAX_SPAN) / 2 + OVERSHOOT, MAX_PUSH) / length;
    this.pushYarn(point, scale);
    this.pushYarn(point + 1, -scale);
  }

  /** Returns how far the yarn moves per unit of push. `position` is a fractional control point index. */
  private getMobility(position: number): number {
    const point = position | 0;
    const t = position - point;
    return (this.isFrozen[point] ? 0 : (1 - t) * (1 - t)) + (this.isFrozen[point + 1] ? 0 : t * t);
  }

  private pushYarn(position: number, scale: number): void {
    const {spheres, approach} = this;
    const firstPoint = position | 0;
    for (let point = firstPoint; point <= firstPoint + 1; point++) {
      const weight = point === firstPoint ? 1 - position + firstPoint : position - firstPoint;
      if (weight === 0 || this.isFrozen[point] === 1) continue;
      if (this.grid.cells[2 * point] !== 0) this.movedPoints.push(point);
      // The middles of both spans follow by half, until writeSpheres computes them again.
      const center = 2 * point * SPHERE_STRIDE;
      for (let offset = center - SPHERE_STRIDE; offset <= center + SPHERE_STRIDE; offset += SPHERE_STRIDE) {
        const share = weight * (offset === center ? scale : scale / 2);
        spheres[offset] += approach.x * share;
        spheres[offset + 1] += approach.y * share;
        spheres[offset + 2] += approach.z * share;
      }
    }
  }
}
