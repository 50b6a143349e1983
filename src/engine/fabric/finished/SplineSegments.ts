// A whole spline as short straight segments, kept current as control points move.
import {MAX_TANGENT_LENGTH} from '../../curve';
import {POINT_STRIDE} from '../../types';
import {SEGMENT_STRIDE} from './segmentApproach';
import {writeSpanSegments, type Spline} from './spline';

const MAX_SEGMENT_LENGTH = 3;
/** Stands in for a zero length, which would leave a chord's direction undefined. */
const MIN_CHORD_LENGTH = 0.01;
/** Half of a span's bulge, per unit of its length and of the turn from the previous chord to the next. */
const HALF_BULGE_PER_TURN = 1 / 27;

/** Returns into how many equal steps of t to divide a long span. The steps in its middle are the longest. */
function countSegments(chordLength: number): number {
  const peakSpeed = 1.5 * chordLength - 0.5 * Math.min(chordLength, MAX_TANGENT_LENGTH);
  return Math.ceil(peakSpeed / MAX_SEGMENT_LENGTH);
}

export class SplineSegments implements Spline {
  readonly count: number;
  readonly spanCount: number;
  /** SEGMENT_STRIDE floats per segment. */
  readonly geometry: Float32Array;
  /** By segmentIndex. */
  readonly spanIndices: Int32Array;
  /** Each span's first segmentIndex, followed by `count`. */
  readonly spanStarts: Int32Array;
  readonly chordLengths: Float32Array;

  /** `points` must hold their distances along the yarn. */
  constructor(readonly points: Float32Array) {
    const spanCount = points.length / POINT_STRIDE - 1;
    const spanStarts = new Int32Array(spanCount + 1);
    const chordLengths = new Float32Array(spanCount);
    let count = 0;
    let distance = 0;
    for (let spanIndex = 0; spanIndex < spanCount; spanIndex++) {
      const chordLength = points[(spanIndex + 1) * POINT_STRIDE + 3] - distance;
      distance += chordLength;
      count += chordLength > MAX_SEGMENT_LENGTH ? countSegments(chordLength) : 1;
      chordLengths[spanIndex] = chordLength || MIN_CHORD_LENGTH;
      spanStarts[spanIndex + 1] = count;
    }
    this.count = count;
    this.spanCount = spanCount;
    this.spanStarts = spanStarts;
    this.chordLengths = chordLengths;
    this.spanIndices = new Int32Array(count);
    this.geometry = new Float32Array(count * SEGMENT_STRIDE);
    this.writeSegments(0, spanCount);
  }

  /** Follows a move of control points, for the spans from startSpan up to endSpan. */
  update(startSpan: number, endSpan: number): void {
    const {points, chordLengths} = this;
    for (let spanIndex = startSpan; spanIndex < endSpan; spanIndex++) {
      const start = spanIndex * POINT_STRIDE;
      const end = start + POINT_STRIDE;
      chordLengths[spanIndex] =
        Math.hypot(
          points[end] - points[start],
          points[end + 1] - points[start + 1],
          points[end + 2] - points[start + 2],
        ) || MIN_CHORD_LENGTH;
    }
    this.writeSegments(startSpan, endSpan);
  }

  /** A short span is its own chord, moved by half of the spline's bulge. Each control point is read once. */
  private writeSegments(startSpan: number, endSpan: number): void {
    const {points, chordLengths, geometry, spanIndices, spanStarts, spanCount} = this;
    const firstSpan = Math.max(startSpan - 1, 0);
    let segmentIndex = spanStarts[startSpan];
    let x = points[firstSpan * POINT_STRIDE];
    let y = points[firstSpan * POINT_STRIDE + 1];
    let z = points[firstSpan * POINT_STRIDE + 2];
    let length = 0;
    let directionX = 0;
    let directionY = 0;
    let directionZ = 0;
    let previousX = 0;
    let previousY = 0;
    let previousZ = 0;
    // (x, y, z) is the end of the span. The iterations before startSpan only load the chords' directions.
    for (let spanIndex = firstSpan - 1; spanIndex < endSpan; spanIndex++) {
      const nextSpan = spanIndex + 1 < spanCount ? spanIndex + 1 : spanIndex;
      const nextEnd = (nextSpan + 1) * POINT_STRIDE;
      const nextLength = chordLengths[nextSpan];
      const nextX = (points[nextEnd] - x) / nextLength;
      const nextY = (points[nextEnd + 1] - y) / nextLength;
      const nextZ = (points[nextEnd + 2] - z) / nextLength;
      const partCount = spanStarts[spanIndex + 1] - segmentIndex;
      if (partCount === 1) {
        const offset = segmentIndex * SEGMENT_STRIDE;
        const halfLength = length / 2;
        const bulge = length * HALF_BULGE_PER_TURN;
        const halfX = (geometry[offset + 3] = directionX * halfLength);
        const halfY = (geometry[offset + 4] = directionY * halfLength);
        const halfZ = (geometry[offset + 5] = directionZ * halfLength);
        geometry[offset] = x - halfX + (previousX - nextX) * bulge;
        geometry[offset + 1] = y - halfY + (previousY - nextY) * bulge;
        geometry[offset + 2] = z - halfZ + (previousZ - nextZ) * bulge;
        geometry[offset + 6] = halfLength * halfLength;
        spanIndices[segmentIndex++] = spanIndex;
      } else if (partCount > 1) {
        writeSpanSegments(this, spanIndex, 0, 1 / partCount, partCount, geometry, segmentIndex);
        for (let count = 0; count < partCount; count++) spanIndices[segmentIndex++] = spanIndex;
      }
      previousX = directionX;
      previousY = directionY;
      previousZ = directionZ;
      directionX = nextX;
      directionY = nextY;
      directionZ = nextZ;
      length = nextLength;
      x += nextX * nextLength;
      y += nextY * nextLength;
      z += nextZ * nextLength;
    }
  }
}
