import type {Vec3} from '../vec3';
import {MAX_SPHERE_SHARE, NEIGHBOR_SPHERE_COUNT, SPHERE_STRIDE} from './spheres';

const CELL_SIZE = Math.sqrt(2 * MAX_SPHERE_SHARE);
/** The grid wraps, so it needs no bounds. */
const ROW_LENGTH = 128;
const CELL_MASK = ROW_LENGTH * ROW_LENGTH - 1;
/** Makes every cell coordinate positive before it is truncated. */
const CELL_BIAS = 0x4000;

export type SphereRange = readonly [first: number, last: number];

/**
 * A hash grid of spheres, projected onto a plane. Fabric is thin, so a third dimension would cost more than it saves.
 * Sphere 0 is never drawn, so 0 ends a list.
 */
export class SphereGrid {
  /** By sphere, one more than its cell, or 0 if it is not in the grid. */
  readonly cells: Uint16Array;
  private readonly nextSpheres: Int32Array;
  private readonly firstSpheres = new Int32Array(CELL_MASK + 1);
  private readonly axes = new Float64Array(6);

  constructor(private readonly spheres: Float32Array) {
    this.cells = new Uint16Array(spheres.length / SPHERE_STRIDE);
    this.nextSpheres = new Int32Array(spheres.length / SPHERE_STRIDE);
  }

  /** `columnAxis` and `rowAxis` are orthonormal. `ranges` must cover the spheres that are in the grid. */
  reset(columnAxis: Vec3, rowAxis: Vec3, ranges: readonly SphereRange[]): void {
    for (const range of ranges) this.cells.fill(0, range[0], range[1] + 1);
    this.firstSpheres.fill(0);
    this.axes.set([...columnAxis, ...rowAxis].map(value => value / CELL_SIZE));
  }

  /**
   * Inserts the spheres from `first` to `last` that are absent. Appends each overlapping pair to `contacts`, and
   * pairs the middle of a span that exceeds MAX_SPAN with itself.
   */
  insertRange(first: number, last: number, contacts: number[] | null): void {
    const {spheres, cells, nextSpheres, firstSpheres} = this;
    const {0: columnX, 1: columnY, 2: columnZ, 3: rowX, 4: rowY, 5: rowZ} = this.axes;
    const mask = CELL_MASK;
    const rowLength = ROW_LENGTH;
    const stride = SPHERE_STRIDE;
    for (let sphere = first; sphere <= last; sphere++) {
      if (cells[sphere] !== 0) continue;
      const x = spheres[sphere * stride];
      const y = spheres[sphere * stride + 1];
      const z = spheres[sphere * stride + 2];
      const column = (x * columnX + y * columnY + z * columnZ + CELL_BIAS) | 0;
      const cell = (((x * rowX + y * rowY + z * rowZ + CELL_BIAS) | 0) * rowLength + column) & mask;
      if (contacts !== null) {
        const share = spheres[sphere * stride + 3];
        const maxSquaredDistance = share + MAX_SPHERE_SHARE;
        if (share > MAX_SPHERE_SHARE && sphere & 1) contacts.push(sphere, sphere);
        const firstNeighbor = sphere - NEIGHBOR_SPHERE_COUNT;
        const lastNeighbor = sphere + NEIGHBOR_SPHERE_COUNT;
        for (
          let rowCell = cell - rowLength, lastRowCell = cell + rowLength;
          rowCell <= lastRowCell;
          rowCell += rowLength
        ) {
          for (let nearCell = rowCell - 1, lastCell = rowCell + 1; nearCell <= lastCell; nearCell++) {
            for (let other = firstSpheres[nearCell & mask]; other !== 0; other = nextSpheres[other]) {
              if (other >= firstNeighbor && other <= lastNeighbor) continue;
              const offset = other * stride;
              let delta = spheres[offset + 2] - z;
              let squaredDistance = delta * delta;
              if (squaredDistance > maxSquaredDistance) continue;
              delta = spheres[offset] - x;
              if ((squaredDistance += delta * delta) > maxSquaredDistance) continue;
              delta = spheres[offset + 1] - y;
              if (squaredDistance + delta * delta < share + spheres[offset + 3]) contacts.push(sphere, other);
            }
          }
        }
      }
      nextSpheres[sphere] = firstSpheres[cell];
      firstSpheres[cell] = sphere;
      cells[sphere] = cell + 1;
    }
  }

  /** Every sphere from `first` to `last` must be in the grid. */
  removeRange(first: number, last: number): void {
    const {cells, nextSpheres, firstSpheres} = this;
    for (let sphere = first; sphere <= last; sphere++) {
      const cell = cells[sphere] - 1;
      let previous = firstSpheres[cell];
      cells[sphere] = 0;
      if (previous === sphere) {
        firstSpheres[cell] = nextSpheres[sphere];
        continue;
      }
      while (nextSpheres[previous] !== sphere) previous = nextSpheres[previous];
      nextSpheres[previous] = nextSpheres[sphere];
    }
  }
}
