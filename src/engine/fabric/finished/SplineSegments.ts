// The spline of curve.ts as short straight segments on flat arrays, kept current as control points move.
import {MAX_TANGENT_LENGTH} from '../../curve';
import {POINT_STRIDE} from '../../types';
import {SEGMENT_STRIDE} from './segmentApproach';

/** A longer span is divided. Its parameter runs fastest in the middle, so the parts are shorter on average. */
const MAX_SEGMENT_LENGTH = 3;
const MEAN_PART_LENGTH = 2.3;

/** The share of a span's end point in the spline's position at t. */
export function getEndWeight(t: number): number {
  return t * t * (3 - 2 * t);
}

export class SplineSegments {
  readonly count: number;
  /** SEGMENT_STRIDE floats per segment. */
  readonly geometry: Float32Array;
  /** By segmentIndex. Span n runs from control point n to control point n + 1. */
  readonly spanIndices: Int32Array;
  /** Each span's first segmentIndex, followed by `count`. */
  readonly spanStarts: Int32Array;

  /** Each control point's unit tangent, then the chord length of the span that it starts. */
  private readonly tangents: Float32Array;

  constructor(private readonly points: Float32Array) {
    const spanCount = points.length / POINT_STRIDE - 1;
    const tangents = (this.tangents = new Float32Array(points.length));
    const spanStarts = (this.spanStarts = new Int32Array(spanCount + 1));
    this.updateTangents(0, spanCount);
    let count = 0;
    for (let spanIndex = 0; spanIndex < spanCount; spanIndex++) {
      const chordLength = tangents[spanIndex * POINT_STRIDE + 3];
      count += chordLength > MAX_SEGMENT_LENGTH ? Math.ceil(chordLength / MEAN_PART_LENGTH) : 1;
      spanStarts[spanIndex + 1] = count;
    }
    this.count = count;
    this.geometry = new Float32Array(count * SEGMENT_STRIDE);
    this.spanIndices = new Int32Array(count);
    this.updateGeometry(0, spanCount - 1);
  }

  getChordLength(spanIndex: number): number {
    return this.tangents[spanIndex * POINT_STRIDE + 3];
  }

  /** Returns the distance along the yarn at parameter t of a span, as if the span were straight. */
  getYarnDistance(spanIndex: number, t: number): number {
    const chordLength = this.getChordLength(spanIndex);
    const tangentTerm = Math.min(chordLength, MAX_TANGENT_LENGTH) * t * (1 - t) * (1 - 2 * t);
    return this.points[spanIndex * POINT_STRIDE + 3] + chordLength * getEndWeight(t) + tangentTerm;
  }

  /** Writes chordCount consecutive chords of a span, from parameter startT in steps of stepT, as segments. */
  writeChords(
    spanIndex: number,
    startT: number,
    stepT: number,
    chordCount: number,
    target: Float32Array,
    segmentIndex: number,
  ): void {
    const {points, tangents} = this;
    const start = spanIndex * POINT_STRIDE;
    const tangentLength = Math.min(tangents[start + 3], MAX_TANGENT_LENGTH);
    const endOffset = (segmentIndex + chordCount) * SEGMENT_STRIDE;
    for (let axis = 0; axis < 3; axis++) {
      const origin = points[start + axis];
      const chord = points[start + POINT_STRIDE + axis] - origin;
      const linear = tangents[start + axis] * tangentLength;
      const cubic = linear + tangents[start + POINT_STRIDE + axis] * tangentLength - 2 * chord;
      const quadratic = chord - linear - cubic;
      let t = startT;
      let from = ((cubic * t + quadratic) * t + linear) * t;
      for (let offset = segmentIndex * SEGMENT_STRIDE; offset < endOffset; offset += SEGMENT_STRIDE) {
        t += stepT;
        const to = ((cubic * t + quadratic) * t + linear) * t;
        const half = (to - from) / 2;
        target[offset + axis] = origin + from + half;
        target[offset + 3 + axis] = half;
        target[offset + 6] = axis === 0 ? half * half : target[offset + 6] + half * half;
        from = to;
      }
    }
  }

  /** Follows a move of a span's two control points. Returns the range of the segments that changed. */
  refreshSpan(spanIndex: number): [startIndex: number, endIndex: number] {
    const spanCount = this.spanStarts.length - 1;
    const firstIndex = Math.max(spanIndex - 2, 0);
    const lastIndex = Math.min(spanIndex + 2, spanCount - 1);
    this.updateTangents(Math.max(spanIndex - 1, 0), Math.min(spanIndex + 2, spanCount));
    this.updateGeometry(firstIndex, lastIndex);
    return [this.spanStarts[firstIndex], this.spanStarts[lastIndex + 1]];
  }

  private updateTangents(firstPointIndex: number, lastPointIndex: number): void {
    const {points, tangents} = this;
    const {sqrt} = Math;
    const first = firstPointIndex * POINT_STRIDE;
    const last = lastPointIndex * POINT_STRIDE;
    const final = points.length - POINT_STRIDE;
    let directionX = 0;
    let directionY = 0;
    let directionZ = 0;
    for (let offset = Math.max(first - POINT_STRIDE, 0); offset <= last; offset += POINT_STRIDE) {
      const next = offset < final ? offset + POINT_STRIDE : offset;
      const chordX = points[next] - points[offset];
      const chordY = points[next + 1] - points[offset + 1];
      const chordZ = points[next + 2] - points[offset + 2];
      const chordLength = sqrt(chordX * chordX + chordY * chordY + chordZ * chordZ) || 1;
      const sumX = directionX + chordX / chordLength;
      const sumY = directionY + chordY / chordLength;
      const sumZ = directionZ + chordZ / chordLength;
      directionX = sumX - directionX;
      directionY = sumY - directionY;
      directionZ = sumZ - directionZ;
      if (offset < first) continue;
      const sumLength = sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ) || 1;
      tangents[offset] = sumX / sumLength;
      tangents[offset + 1] = sumY / sumLength;
      tangents[offset + 2] = sumZ / sumLength;
      tangents[offset + 3] = chordLength;
    }
  }

  private updateGeometry(firstSpanIndex: number, lastSpanIndex: number): void {
    const {points, tangents, geometry, spanIndices, spanStarts} = this;
    let segmentIndex = spanStarts[firstSpanIndex];
    for (let spanIndex = firstSpanIndex; spanIndex <= lastSpanIndex; spanIndex++) {
      const endIndex = spanStarts[spanIndex + 1];
      const partCount = endIndex - segmentIndex;
      if (partCount > 1) {
        this.writeChords(spanIndex, 0, 1 / partCount, partCount, geometry, segmentIndex);
        while (segmentIndex < endIndex) spanIndices[segmentIndex++] = spanIndex;
        continue;
      }
      // A short span is its own chord, moved by half of the spline's bulge.
      const start = spanIndex * POINT_STRIDE;
      const end = start + POINT_STRIDE;
      const offset = segmentIndex * SEGMENT_STRIDE;
      const chordLength = tangents[start + 3];
      const bulge = chordLength / 16;
      const x = points[start];
      const y = points[start + 1];
      const z = points[start + 2];
      const halfX = (geometry[offset + 3] = (points[end] - x) / 2);
      const halfY = (geometry[offset + 4] = (points[end + 1] - y) / 2);
      const halfZ = (geometry[offset + 5] = (points[end + 2] - z) / 2);
      geometry[offset] = x + halfX + (tangents[start] - tangents[end]) * bulge;
      geometry[offset + 1] = y + halfY + (tangents[start + 1] - tangents[end + 1]) * bulge;
      geometry[offset + 2] = z + halfZ + (tangents[start + 2] - tangents[end + 2]) * bulge;
      geometry[offset + 6] = (chordLength * chordLength) / 4;
      spanIndices[segmentIndex++] = spanIndex;
    }
  }
}
