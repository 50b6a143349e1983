// Pushes apart the yarn that the node layout leaves too close, one contact at a time.
import {POINT_STRIDE} from '../../types';
import {findApproach, SEGMENT_STRIDE, type Approach} from './segmentApproach';
import {getEndWeight, SegmentGrid} from './SegmentGrid';

/** Yarn compresses where it crosses. Below MIN_CLEARANCE it is pushed out to REST_CLEARANCE. */
const MIN_CLEARANCE = 1.3;
const REST_CLEARANCE = 1.42;
/** Covers the error of the grid's segments against the spline. */
const COARSE_CLEARANCE = 1.48;
const FINE_CHORD_LENGTH = 1.2;
/** Two points closer than this along the yarn are not a contact. */
const MIN_YARN_SEPARATION = 3;
/** Less than half of MIN_CLEARANCE, so that a push cannot carry yarn through other yarn. */
const MAX_PUSH = 0.5;
/** Bounds the work at a knot that does not converge. */
const MAX_VISIT_COUNT = 40;

export class ContactSolver {
  private readonly grid: SegmentGrid;
  /** By segmentIndex. A segment that is on its own or has moved has a unique negative group. */
  private readonly groups: Int32Array;
  private readonly queue: number[] = [];
  private readonly isQueued: Uint8Array;
  private readonly visitCounts: Uint8Array;
  private readonly neighbours: number[] = [];
  /** The two fine chords of the last contact test, and each one's start and length in its span's parameter. */
  private readonly chords = new Float32Array(2 * SEGMENT_STRIDE);
  private readonly chordRanges = new Float32Array(4);
  private readonly approach: Approach = {distance: 0, firstT: 0, secondT: 0, x: 0, y: 0, z: 0};

  /**
   * `points` must hold distances along the yarn. Spans with the same positive entry in spanGroups are taken to
   * be clear of each other until one of them moves.
   */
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
    // The queue grows during the loop: a push queues every segment that it moves.
    for (const segmentIndex of queue) {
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
    findApproach(this.grid.segments, firstIndex * SEGMENT_STRIDE, secondIndex * SEGMENT_STRIDE, approach);
    if (approach.distance > COARSE_CLEARANCE) return false;
    const firstDistance = this.writeFineChord(0, firstIndex, approach.firstT);
    const secondDistance = this.writeFineChord(1, secondIndex, approach.secondT);
    if (Math.abs(firstDistance - secondDistance) < MIN_YARN_SEPARATION) return false;
    findApproach(this.chords, 0, SEGMENT_STRIDE, approach);
    return approach.distance < MIN_CLEARANCE;
  }

  /** Writes a short chord of the spline around a segment's point at segmentT. Returns its distance along the yarn. */
  private writeFineChord(chordIndex: number, segmentIndex: number, segmentT: number): number {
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
    return grid.getYarnDistance(spanIndex, t);
  }

  /** Resolves the contact that isTouching has just found. */
  private separate(firstIndex: number, secondIndex: number): void {
    const {approach, chordRanges, grid} = this;
    const first = getEndWeight(chordRanges[0] + (chordRanges[1] * (approach.firstT + 1)) / 2);
    const second = getEndWeight(chordRanges[2] + (chordRanges[3] * (approach.secondT + 1)) / 2);
    const weightSum = first ** 2 + (1 - first) ** 2 + second ** 2 + (1 - second) ** 2;
    const scale =
      Math.min(REST_CLEARANCE - approach.distance, MAX_PUSH) / (approach.distance * weightSum || 1);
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
