import type {SphereGrid, SphereRange} from './SphereGrid';
import {SPHERE_STRIDE, writeSpheres} from './spheres';

/** Yarn is searched again once it has moved this far. Two such moves stay within CLEARANCE's margin of 0.1. */
const MAX_DRIFT = 0.03;
/** Less than half of CLEARANCE, so that yarn cannot pass through other yarn between two searches. */
const MAX_UNSEARCHED_MOVE = 0.55;
/** The share of a sphere's move that the yarn of an adjacent sphere follows. */
const NEIGHBOR_SHARE = 0.4;

/** Moves control points, and finds the spheres whose contacts must then be searched again. */
export class DriftTracker {
  /** By sphere, how far it has moved since its last search. */
  private readonly drifts: Float32Array;
  private movedPoints: number[] = [];

  constructor(
    private readonly spheres: Float32Array,
    private readonly grid: SphereGrid,
  ) {
    this.drifts = new Float32Array(spheres.length / SPHERE_STRIDE);
  }

  /** `distance` is the length of (x, y, z). The middles of both spans follow by half, until they are computed again. */
  movePoint(point: number, x: number, y: number, z: number, distance: number): void {
    const {spheres, drifts} = this;
    if (this.grid.cells[2 * point] !== 0) this.movedPoints.push(point);
    const spare = MAX_UNSEARCHED_MOVE - drifts[2 * point];
    const scale = distance < spare ? 1 : spare / distance;
    for (let sphere = 2 * point - 1; sphere <= 2 * point + 1; sphere++) {
      const share = sphere & 1 ? scale / 2 : scale;
      const offset = sphere * SPHERE_STRIDE;
      spheres[offset] += x * share;
      spheres[offset + 1] += y * share;
      spheres[offset + 2] += z * share;
      drifts[sphere] += distance * share;
    }
  }

  /** Computes the spans that the moved points shape. Takes the drifted spheres out of the grid and returns them. */
  removeDriftedSpheres(): SphereRange[] {
    const {cells} = this.grid;
    const points = new Int32Array(this.movedPoints).sort();
    const ranges: [number, number][] = [];
    for (let index = 0, first = points[0]; index < points.length; index++) {
      const last = points[index];
      if (points[index + 1] <= last + 1) continue;
      // A point shapes two spans on each side, as far as they are in the grid.
      const before = cells[2 * first - 1] === 0 ? 0 : cells[2 * first - 3] === 0 ? 1 : 2;
      const after = cells[2 * last + 1] === 0 ? 0 : cells[2 * last + 3] === 0 ? 1 : 2;
      writeSpheres(this.spheres, first - before, last + after, this.drifts);
      this.addDriftedRanges(2 * (first - before), 2 * (last + after), ranges);
      first = points[index + 1];
    }
    for (let index = 0; index < ranges.length; index++) {
      const {0: first, 1: last} = ranges[index];
      this.grid.removeRange(first, last);
      this.drifts.fill(0, first, last + 1);
    }
    this.movedPoints = [];
    return ranges;
  }

  private addDriftedRanges(first: number, last: number, ranges: [number, number][]): void {
    const {drifts} = this;
    const {cells} = this.grid;
    let range = ranges[ranges.length - 1] ?? [0, -2];
    for (let sphere = first > range[1] ? first : range[1] + 1; sphere <= last; sphere++) {
      const before = drifts[sphere - 1];
      const after = drifts[sphere + 1];
      const drift =
        (1 - NEIGHBOR_SHARE) * drifts[sphere] + NEIGHBOR_SHARE * (before > after ? before : after);
      if ((drift < MAX_DRIFT && drifts[sphere] < MAX_DRIFT) || cells[sphere] === 0) continue;
      if (sphere === range[1] + 1) range[1] = sphere;
      else ranges.push((range = [sphere, sphere]));
    }
  }
}
