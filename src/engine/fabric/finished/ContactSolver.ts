// Pushes apart the yarn that the node layout leaves too close, one contact at a time.
import {POINT_STRIDE, type Fabric} from '../../types';
import type {Vec3} from '../../vec3';
import {ContactFinder, type Contact} from './ContactFinder';
import {SegmentGrid, type PairVisitor} from './SegmentGrid';
import {getEndWeight, type SplinePoint} from './spline';
import {SplineSegments} from './SplineSegments';

/** Yarn in contact is pushed out to this distance. */
const REST_CLEARANCE = 1.42;
/** Less than half of the least clearance, so that a push cannot carry yarn through other yarn. */
const MAX_PUSH = 0.5;
/** A span is searched again once it may have moved this far. */
const MAX_DRIFT = 0.03;
/** How far a span moves through its tangent, per unit that the next control point beyond its end moves. */
const TANGENT_INFLUENCE = 0.12;
/** Bounds the work at a knot that does not converge. */
const MAX_VISIT_COUNT = 40;

/** Returns how far a point of the spline moves per unit of push. */
function getMobility({t}: SplinePoint): number {
  const endWeight = getEndWeight(t);
  return endWeight ** 2 + (1 - endWeight) ** 2;
}

export class ContactSolver {
  private readonly segments: SplineSegments;
  private readonly grid: SegmentGrid;
  private readonly finder: ContactFinder;
  /** The spans to search. The other arrays are indexed by spanIndex. */
  private readonly queue: number[] = [];
  private readonly isQueued: Uint8Array;
  private readonly visitCounts: Uint8Array;
  /** How far each span may have moved since its last search. */
  private readonly drifts: Float32Array;

  /** `points` must lie within `bounds` and hold their distances along the yarn. */
  constructor(
    private readonly points: Float32Array,
    bounds: Fabric['bounds'],
  ) {
    this.segments = new SplineSegments(points);
    this.grid = new SegmentGrid(this.segments, bounds);
    this.finder = new ContactFinder(this.segments);
    this.isQueued = new Uint8Array(this.segments.spanCount);
    this.drifts = new Float32Array(this.segments.spanCount);
    this.visitCounts = new Uint8Array(this.segments.spanCount);
  }

  /**
   * Moves the points. `prefillGrid` may insert spans in an order that skips pairs known to be clear. Every span
   * that it leaves out is searched against all others.
   */
  solve(prefillGrid?: (grid: SegmentGrid, visit: PairVisitor) => void): void {
    const {grid, finder, isQueued} = this;
    const {spanIndices} = this.segments;
    const queueContact: PairVisitor = (segmentIndex, otherIndex) => {
      if (finder.findContact(segmentIndex, otherIndex)) this.enqueue(spanIndices[segmentIndex]);
    };
    prefillGrid?.(grid, queueContact);
    grid.searchAndInsertRemaining(queueContact);

    const pairs: number[] = [];
    let pairEnd = 0;
    const collectPair: PairVisitor = (segmentIndex, otherIndex) => {
      // A queued span meets this one in its own turn.
      if (isQueued[spanIndices[otherIndex]]) return;
      pairs[pairEnd++] = segmentIndex;
      pairs[pairEnd++] = otherIndex;
    };
    // The queue grows during the loop: a push queues the spans that it moves.
    for (const spanIndex of this.queue) {
      isQueued[spanIndex] = 0;
      this.drifts[spanIndex] = 0;
      pairEnd = 0;
      grid.search(spanIndex, spanIndex + 1, collectPair);
      for (let offset = 0; offset < pairEnd; offset += 2) {
        const contact = finder.findContact(pairs[offset], pairs[offset + 1]);
        if (contact) this.resolveContact(contact);
      }
    }
  }

  private enqueue(spanIndex: number): void {
    if (this.isQueued[spanIndex] || this.visitCounts[spanIndex] === MAX_VISIT_COUNT) return;
    this.isQueued[spanIndex] = 1;
    this.visitCounts[spanIndex]++;
    this.queue.push(spanIndex);
  }

  /** Separates the two points with the least squared movement of control points. */
  private resolveContact({first, second, distance, normal}: Contact): void {
    const mobility = getMobility(first) + getMobility(second);
    const push = Math.min(REST_CLEARANCE - distance, MAX_PUSH) / mobility;
    this.pushSpline(first, normal, push);
    this.pushSpline(second, normal, -push);
  }

  private pushSpline({spanIndex, t}: SplinePoint, normal: Vec3, push: number): void {
    const endPush = push * getEndWeight(t);
    const startPush = push - endPush;
    for (let axis = 0; axis < 3; axis++) {
      this.points[spanIndex * POINT_STRIDE + axis] += normal[axis] * startPush;
      this.points[(spanIndex + 1) * POINT_STRIDE + axis] += normal[axis] * endPush;
    }
    const startSpan = Math.max(spanIndex - 2, 0);
    const endSpan = Math.min(spanIndex + 3, this.segments.spanCount);
    this.segments.update(startSpan, endSpan);
    this.grid.reinsert(startSpan, endSpan);

    this.addDrift(spanIndex - 2, startPush * TANGENT_INFLUENCE);
    this.addDrift(spanIndex - 1, startPush);
    this.enqueue(spanIndex);
    this.addDrift(spanIndex + 1, endPush);
    this.addDrift(spanIndex + 2, endPush * TANGENT_INFLUENCE);
  }

  private addDrift(spanIndex: number, push: number): void {
    if (spanIndex < 0 || spanIndex >= this.segments.spanCount) return;
    this.drifts[spanIndex] += Math.abs(push);
    if (this.drifts[spanIndex] > MAX_DRIFT) this.enqueue(spanIndex);
  }
}
