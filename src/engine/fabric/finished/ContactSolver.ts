// Pushes apart the yarn that the node layout leaves too close, one contact at a time.
import {POINT_STRIDE, type Fabric} from '../../types';
import {findApproach, SEGMENT_STRIDE, type Approach} from './segmentApproach';
import {SegmentGrid} from './SegmentGrid';
import {NO_GROUP, type SpanGroups} from './spanGroups';
import {getEndWeight, SplineSegments} from './SplineSegments';

/** Yarn compresses where it crosses. Below MIN_CLEARANCE it is pushed out to REST_CLEARANCE. */
const MIN_CLEARANCE = 1.3;
const REST_CLEARANCE = 1.42;
/** Covers the error of the segments against the spline. A closer pair is measured again on fine chords. */
const COARSE_CLEARANCE = 1.52;
const FINE_CHORD_LENGTH = 1.2;
/** Two points closer than this along the yarn are not a contact. */
const MIN_YARN_SEPARATION = 3;
/** Less than half of MIN_CLEARANCE, so that a push cannot carry yarn through other yarn. */
const MAX_PUSH = 0.5;
/** Bounds the work at a knot that does not converge. */
const MAX_VISIT_COUNT = 40;

export class ContactSolver {
  private readonly segments: SplineSegments;
  private readonly grid: SegmentGrid;
  private readonly queue: number[] = [];
  private readonly isQueued: Uint8Array;
  private readonly visitCounts: Uint8Array;
  private readonly neighbours: number[] = [];
  /** The two fine chords of the last contact test, and each one's start and length in its span's parameter. */
  private readonly chords = new Float32Array(2 * SEGMENT_STRIDE);
  private readonly chordRanges = new Float32Array(4);
  private readonly approach: Approach = {firstT: 0, secondT: 0, x: 0, y: 0, z: 0};

  /** `points` must lie within `bounds` and hold their distances along the yarn. */
  constructor(
    private readonly points: Float32Array,
    bounds: Fabric['bounds'],
  ) {
    this.segments = new SplineSegments(points);
    this.grid = new SegmentGrid(this.segments.geometry, bounds);
    this.isQueued = new Uint8Array(this.segments.count);
    this.visitCounts = new Uint8Array(this.segments.count);
  }

  /** Moves the points. Spans of one group are taken to be clear until one moves. */
  solve(spanGroups: SpanGroups): void {
    const {grid, neighbours} = this;
    this.queueContacts(spanGroups);
    // The queue grows during the loop: a push queues every segment that it moves.
    for (const segmentIndex of this.queue) {
      this.isQueued[segmentIndex] = 0;
      for (let index = grid.findNeighbours(segmentIndex, neighbours) - 1; index >= 0; index--) {
        if (this.isTouching(segmentIndex, neighbours[index])) this.separate(segmentIndex, neighbours[index]);
      }
    }
  }

  /** Fills the grid. A whole group is tested before any of it is inserted, so it never meets itself. */
  private queueContacts({groupCount, groups, isShielded}: SpanGroups): void {
    const {grid} = this;
    const {count, spanIndices} = this.segments;
    const firstMembers = new Int32Array(groupCount).fill(-1);
    const nextMembers = new Int32Array(count);
    for (let segmentIndex = 0; segmentIndex < count; segmentIndex++) {
      const group = groups[spanIndices[segmentIndex]];
      if (group === NO_GROUP) continue;
      nextMembers[segmentIndex] = firstMembers[group];
      firstMembers[group] = segmentIndex;
    }
    for (const firstIndex of firstMembers) {
      for (let index = firstIndex; index >= 0; index = nextMembers[index]) {
        if (!isShielded[spanIndices[index]]) this.queueIfTouching(index);
      }
      for (let index = firstIndex; index >= 0; index = nextMembers[index]) grid.insert(index);
    }
    for (let segmentIndex = 0; segmentIndex < count; segmentIndex++) {
      if (groups[spanIndices[segmentIndex]] !== NO_GROUP) continue;
      this.queueIfTouching(segmentIndex);
      grid.insert(segmentIndex);
    }
  }

  private queueIfTouching(segmentIndex: number): void {
    for (let index = this.grid.findNeighbours(segmentIndex, this.neighbours) - 1; index >= 0; index--) {
      if (this.isTouching(segmentIndex, this.neighbours[index])) this.enqueue(segmentIndex);
    }
  }

  private enqueue(segmentIndex: number): void {
    if (this.isQueued[segmentIndex] || this.visitCounts[segmentIndex] === MAX_VISIT_COUNT) return;
    this.isQueued[segmentIndex] = 1;
    this.visitCounts[segmentIndex]++;
    this.queue.push(segmentIndex);
  }

  private isTouching(firstIndex: number, secondIndex: number): boolean {
    const {approach} = this;
    if (!findApproach(this.segments.geometry, firstIndex, secondIndex, COARSE_CLEARANCE, approach))
      return false;
    this.writeFineChord(0, firstIndex, approach.firstT);
    this.writeFineChord(1, secondIndex, approach.secondT);
    if (!findApproach(this.chords, 0, 1, MIN_CLEARANCE, approach)) return false;
    const {segments} = this;
    const firstDistance = segments.getYarnDistance(
      segments.spanIndices[firstIndex],
      this.getSpanT(0, approach.firstT),
    );
    const secondDistance = segments.getYarnDistance(
      segments.spanIndices[secondIndex],
      this.getSpanT(1, approach.secondT),
    );
    return Math.abs(firstDistance - secondDistance) > MIN_YARN_SEPARATION;
  }

  /** Converts a parameter of a fine chord to a parameter of its span. */
  private getSpanT(chordIndex: number, chordT: number): number {
    return this.chordRanges[2 * chordIndex] + (this.chordRanges[2 * chordIndex + 1] * (chordT + 1)) / 2;
  }

  /** Writes a fine chord around a segment's point at segmentT. */
  private writeFineChord(chordIndex: number, segmentIndex: number, segmentT: number): void {
    const {segments, chordRanges} = this;
    const spanIndex = segments.spanIndices[segmentIndex];
    const firstIndex = segments.spanStarts[spanIndex];
    const t =
      (segmentIndex - firstIndex + (segmentT + 1) / 2) / (segments.spanStarts[spanIndex + 1] - firstIndex);
    const range = 1 / Math.ceil(segments.getChordLength(spanIndex) / FINE_CHORD_LENGTH);
    const startT = Math.min(Math.max(t - range / 2, 0), 1 - range);
    chordRanges[2 * chordIndex] = startT;
    chordRanges[2 * chordIndex + 1] = range;
    segments.writeChords(spanIndex, startT, range, 1, this.chords, chordIndex);
  }

  /** Resolves the contact that isTouching has just found, with the least squared movement of control points. */
  private separate(firstIndex: number, secondIndex: number): void {
    const {approach, segments} = this;
    const distance = Math.hypot(approach.x, approach.y, approach.z);
    const first = getEndWeight(this.getSpanT(0, approach.firstT));
    const second = getEndWeight(this.getSpanT(1, approach.secondT));
    const weightSum = first ** 2 + (1 - first) ** 2 + second ** 2 + (1 - second) ** 2;
    const scale = Math.min(REST_CLEARANCE - distance, MAX_PUSH) / (distance * weightSum || 1);
    this.moveSpan(segments.spanIndices[firstIndex], first, scale);
    this.moveSpan(segments.spanIndices[secondIndex], second, -scale);
  }

  private moveSpan(spanIndex: number, endWeight: number, scale: number): void {
    this.movePoint(spanIndex, scale * (1 - endWeight));
    this.movePoint(spanIndex + 1, scale * endWeight);
    const [startIndex, endIndex] = this.segments.refreshSpan(spanIndex);
    for (let segmentIndex = startIndex; segmentIndex < endIndex; segmentIndex++) {
      this.grid.reinsert(segmentIndex);
      this.enqueue(segmentIndex);
    }
  }

  private movePoint(pointIndex: number, scale: number): void {
    const offset = pointIndex * POINT_STRIDE;
    this.points[offset] += this.approach.x * scale;
    this.points[offset + 1] += this.approach.y * scale;
    this.points[offset + 2] += this.approach.z * scale;
  }
}
