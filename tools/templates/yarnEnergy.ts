// The energy of relaxed yarn: compression where it touches, bending, and tension that holds its length.
import {clamp} from '@engine/scalars';
import {CONTROL_STRIDE} from '@engine/yarn/arcPlacement';
import type {PointRange} from '@engine/yarn/ContactSolver';
import {createApproach, measureApproach} from '@engine/yarn/closestApproach';
import {CLEARANCE, NEIGHBOR_SPHERE_COUNT, SPHERE_STRIDE, writeSpheres} from '@engine/yarn/spheres';

/** Yarn resists softly from this distance, and stiffly within this margin of the contact solver's distance. */
const TOUCH_DISTANCE = 2;
const CONTACT_MARGIN = 0.2;
const TOUCH_STIFFNESS = 1;
const CONTACT_STIFFNESS = 10;
/** Bounds the force of one pair, so that a rare tangle does not distort a common template. */
const MAX_CONTACT_FORCE = 3;
const BEND_STIFFNESS = 0.12;
/** Spans are kept within these lengths, so that the spheres are evenly spaced. */
const MIN_SPAN = 1.6;
const MAX_SPAN = 2.7;
const SPAN_STIFFNESS = 2;
const PAIR_SEARCH_DISTANCE = 2.35;

export class YarnEnergy {
  /** The energy's gradient, laid out like `spheres`. */
  readonly gradients: Float32Array;
  length = 0;
  /** The number of pairs that the contact solver would have to separate. */
  contactCount = 0;
  private pairs: number[] = [];

  constructor(
    readonly spheres: Float32Array,
    private readonly strands: PointRange[],
  ) {
    this.gradients = new Float32Array(spheres.length);
  }

  /** Computes the gradients from the control points in `spheres`. */
  evaluate(tension: number, shouldSearchPairs: boolean): void {
    this.gradients.fill(0);
    for (const [first, last] of this.strands) writeSpheres(this.spheres, first, last);
    if (shouldSearchPairs) this.pairs = this.findPairs();
    this.addContactGradients();
    this.length = 0;
    for (const [first, last] of this.strands)
      for (let point = first; point < last; point++) this.addSpanGradients(point * CONTROL_STRIDE, tension);
  }

  private getDistance(first: number, second: number): number {
    const {spheres} = this;
    const x = spheres[first] - spheres[second];
    const y = spheres[first + 1] - spheres[second + 1];
    const z = spheres[first + 2] - spheres[second + 2];
    return Math.sqrt(x * x + y * y + z * z);
  }

  /** Sweeps the spheres in order of x. Returns pairs of offsets. */
  private findPairs(): number[] {
    const {spheres} = this;
    const offsets = this.strands
      .flatMap(([first, last]) =>
        Array.from({length: 2 * (last - first) + 1}, (_, index) => (2 * first + index) * SPHERE_STRIDE),
      )
      .sort((first, second) => spheres[first] - spheres[second]);
    const pairs: number[] = [];
    offsets.forEach((offset, index) => {
      for (
        let next = index + 1;
        next < offsets.length && spheres[offsets[next]] - spheres[offset] < PAIR_SEARCH_DISTANCE;
        next++
      ) {
        const other = offsets[next];
        if (Math.abs(spheres[other + 1] - spheres[offset + 1]) > PAIR_SEARCH_DISTANCE) continue;
        const isNeighbor = Math.abs(other - offset) <= NEIGHBOR_SPHERE_COUNT * SPHERE_STRIDE;
        if (!isNeighbor && this.getDistance(offset, other) < PAIR_SEARCH_DISTANCE) pairs.push(offset, other);
      }
    });
    return pairs;
  }

  private addContactGradients(): void {
    const {spheres, gradients, pairs} = this;
    const approach = createApproach();
    this.contactCount = 0;
    for (let index = 0; index < pairs.length; index += 2) {
      const first = pairs[index];
      const second = pairs[index + 1];
      const distance = this.getDistance(first, second);
      if (distance >= TOUCH_DISTANCE || distance === 0) continue;
      const overlap =
        CLEARANCE -
        Math.sqrt(measureApproach(spheres, first / SPHERE_STRIDE, second / SPHERE_STRIDE, approach));
      if (overlap > 0) this.contactCount++;
      const force =
        TOUCH_STIFFNESS * (TOUCH_DISTANCE - distance) +
        CONTACT_STIFFNESS * Math.max(overlap + CONTACT_MARGIN, 0);
      for (let axis = 0; axis < 3; axis++) {
        const push =
          (Math.min(force, MAX_CONTACT_FORCE) * (spheres[first + axis] - spheres[second + axis])) / distance;
        gradients[first + axis] -= push;
        gradients[second + axis] += push;
      }
    }
  }

  /** Also passes the gradient of the span's middle on to its ends. */
  private addSpanGradients(start: number, tension: number): void {
    const {spheres, gradients} = this;
    const chordLength = this.getDistance(start, start + CONTROL_STRIDE);
    this.length +=
      this.getDistance(start, start + SPHERE_STRIDE) +
      this.getDistance(start + SPHERE_STRIDE, start + CONTROL_STRIDE);
    const force = tension + SPAN_STIFFNESS * (chordLength - clamp(chordLength, MIN_SPAN, MAX_SPAN));
    for (let own = start; own < start + 3; own++) {
      const previous = own - CONTROL_STRIDE;
      const next = own + CONTROL_STRIDE;
      const pull = (force * (spheres[next] - spheres[own])) / Math.max(chordLength, 1);
      const bend = BEND_STIFFNESS * (spheres[previous] - 2 * spheres[own] + spheres[next]);
      const middleShare = gradients[own + SPHERE_STRIDE] / 2;
      gradients[previous] += bend;
      gradients[own] += middleShare - pull - 2 * bend;
      gradients[next] += middleShare + pull + bend;
    }
  }
}
