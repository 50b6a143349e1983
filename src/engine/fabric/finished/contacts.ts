// Pushes apart the yarn that the node layout leaves too close, by position-based dynamics (Müller et al. 2007).
import {POINT_STRIDE} from '../../types';
import {SEGMENT_STRIDE, SegmentGrid} from './SegmentGrid';

/** Yarn compresses where it crosses. Below MIN_CLEARANCE it is pushed out to REST_CLEARANCE. */
const MIN_CLEARANCE = 1.27;
const REST_CLEARANCE = 1.4;
/** Covers the error of the grid's segments against the spline. */
const COARSE_CLEARANCE = 1.45;
const FINE_CHORD_LENGTH = 1.2;
/** Bounds the work at a knot that does not converge. */
const MAX_VISIT_COUNT = 40;
export const STATS = {push: 0, fine: 0, coarse: 0, visits: 0, off: 0};

/** The closest points of two segments. Parameters are in [-1, 1]; (x, y, z) leads from the second to the first. */
interface Approach {
  distance: number;
  firstT: number;
  secondT: number;
  x: number;
  y: number;
  z: number;
}

function clampParameter(t: number): number {
  return t > 1 ? 1 : t < -1 ? -1 : t;
}

function findApproach(segments: Float32Array, first: number, second: number, result: Approach): void {
  const offsetX = segments[first] - segments[second];
  const offsetY = segments[first + 1] - segments[second + 1];
  const offsetZ = segments[first + 2] - segments[second + 2];
  const firstX = segments[first + 3];
  const firstY = segments[first + 4];
  const firstZ = segments[first + 5];
  const secondX = segments[second + 3];
  const secondY = segments[second + 4];
  const secondZ = segments[second + 5];
  const firstSquared = firstX * firstX + firstY * firstY + firstZ * firstZ + 1e-6;
  const secondSquared = secondX * secondX + secondY * secondY + secondZ * secondZ + 1e-6;
  const product = firstX * secondX + firstY * secondY + firstZ * secondZ;
  const firstOffset = firstX * offsetX + firstY * offsetY + firstZ * offsetZ;
  const secondOffset = secondX * offsetX + secondY * offsetY + secondZ * offsetZ;
  const lineT =
    (product * secondOffset - firstOffset * secondSquared) /
    (firstSquared * secondSquared - product * product);
  const secondT = (result.secondT = clampParameter(
    (product * clampParameter(lineT) + secondOffset) / secondSquared,
  ));
  const firstT = (result.firstT = clampParameter((product * secondT - firstOffset) / firstSquared));
  const x = (result.x = offsetX + firstX * firstT - secondX * secondT);
  const y = (result.y = offsetY + firstY * firstT - secondY * secondT);
  const z = (result.z = offsetZ + firstZ * firstT - secondZ * secondT);
  result.distance = Math.sqrt(x * x + y * y + z * z);
}

/** The share of a span's end point in the spline's position at t. */
function getEndWeight(t: number): number {
  return t * t * (3 - 2 * t);
}

class ContactSolver {
  private readonly grid: SegmentGrid;
  /** By segmentIndex. Segments of one group are known to be clear of each other. */
  private readonly groups: Int32Array;
  private readonly queue: number[] = [];
  private readonly isQueued: Uint8Array;
  private readonly visitCounts: Uint8Array;
  private readonly neighbours: number[] = [];
  /** The two fine chords of the last contact test, and the span parameters of their ends. */
  private readonly chords = new Float32Array(2 * SEGMENT_STRIDE);
  private readonly chordRanges = new Float32Array(4);
  private readonly approach: Approach = {distance: 0, firstT: 0, secondT: 0, x: 0, y: 0, z: 0};

  constructor(
    private readonly points: Float32Array,
    spanGroups: Int32Array,
  ) {
    const {segmentCount, spanIndices} = (this.grid = new SegmentGrid(points));
    const groups = (this.groups = new Int32Array(segmentCount));
    for (let index = 0; index < segmentCount; index++)
      groups[index] = spanGroups[spanIndices[index]] || ~index;
    this.isQueued = new Uint8Array(segmentCount);
    this.visitCounts = new Uint8Array(segmentCount);
  }

  solve(): void {
    const {grid, groups, neighbours, queue} = this;
    for (let segmentIndex = 0; segmentIndex < grid.segmentCount; segmentIndex++) {
      grid.insert(segmentIndex);
      for (let index = grid.findNeighbours(segmentIndex, groups, neighbours) - 1; index >= 0; index--) {
        if (this.isTouching(segmentIndex, neighbours[index])) this.enqueue(segmentIndex);
      }
    }
    for (const segmentIndex of queue) {
      STATS.visits++;
      this.isQueued[segmentIndex] = 0;
      for (let index = grid.findNeighbours(segmentIndex, groups, neighbours) - 1; index >= 0; index--) {
        if (this.isTouching(segmentIndex, neighbours[index])) this.separate(segmentIndex, neighbours[index]);
      }
    }
  }

  private enqueue(segmentIndex: number): void {
    if (this.isQueued[segmentIndex] || this.visitCounts[segmentIndex] === MAX_VISIT_COUNT) return;
    this.isQueued[segmentIndex] = 1;
    this.visitCounts[segmentIndex]++;
    this.groups[segmentIndex] = ~segmentIndex;
    this.queue.push(segmentIndex);
  }

  private isTouching(firstIndex: number, secondIndex: number): boolean {
    const {approach} = this;
    STATS.coarse++;
    findApproach(this.grid.segments, firstIndex * SEGMENT_STRIDE, secondIndex * SEGMENT_STRIDE, approach);
    if (approach.distance > COARSE_CLEARANCE) return false;
    STATS.fine++;
    this.writeFineChord(0, firstIndex, approach.firstT);
    this.writeFineChord(1, secondIndex, approach.secondT);
    findApproach(this.chords, 0, SEGMENT_STRIDE, approach);
    return approach.distance < MIN_CLEARANCE;
  }

  /** Writes the short chord of the spline around the point of a segment at segmentT. */
  private writeFineChord(chordIndex: number, segmentIndex: number, segmentT: number): void {
    const {grid, chordRanges} = this;
    const spanIndex = grid.spanIndices[segmentIndex];
    const firstIndex = grid.spanStarts[spanIndex];
    const t =
      (segmentIndex - firstIndex + (segmentT + 1) / 2) / (grid.spanStarts[spanIndex + 1] - firstIndex);
    const range = 1 / Math.ceil(grid.getChordLength(spanIndex) / FINE_CHORD_LENGTH);
    const startT = Math.min(Math.max(t - range / 2, 0), 1 - range);
    chordRanges[2 * chordIndex] = startT;
    chordRanges[2 * chordIndex + 1] = range;
    grid.writeChord(spanIndex, startT, startT + range, this.chords, chordIndex * SEGMENT_STRIDE);
  }

  /** Resolves the contact that isTouching has just found. */
  private separate(firstIndex: number, secondIndex: number): void {
    STATS.push++;
    const {approach, chordRanges, grid} = this;
    const first = getEndWeight(chordRanges[0] + (chordRanges[1] * (approach.firstT + 1)) / 2);
    const second = getEndWeight(chordRanges[2] + (chordRanges[3] * (approach.secondT + 1)) / 2);
    const weightSum = first ** 2 + (1 - first) ** 2 + second ** 2 + (1 - second) ** 2;
    const scale = Math.min(REST_CLEARANCE - approach.distance, 0.5) / (approach.distance * weightSum || 1);
    this.moveSpan(grid.spanIndices[firstIndex], first, scale);
    this.moveSpan(grid.spanIndices[secondIndex], second, -scale);
  }

  private moveSpan(spanIndex: number, endWeight: number, scale: number): void {
    const {approach, grid, points} = this;
    for (let end = 0; end < 2; end++) {
      const offset = (spanIndex + end) * POINT_STRIDE;
      const weight = scale * (end ? endWeight : 1 - endWeight);
      points[offset] += approach.x * weight;
      points[offset + 1] += approach.y * weight;
      points[offset + 2] += approach.z * weight;
    }
    grid.refreshSpan(spanIndex);
    const endIndex = grid.spanStarts[Math.min(spanIndex + 2, grid.spanStarts.length - 1)];
    for (let index = grid.spanStarts[Math.max(spanIndex - 1, 0)]; index < endIndex; index++)
      this.enqueue(index);
  }
}

/** Spans with the same positive entry in spanGroups are known to be clear of each other until one moves. */
export function resolveContacts(points: Float32Array, spanGroups: Int32Array): void {
  if (STATS.off) return;
  new ContactSolver(points, spanGroups).solve();
}
