// A strand as short straight segments in a hash grid over the xy plane, kept current as its points move.
import {MAX_TANGENT_LENGTH} from '../../curve';
import {POINT_STRIDE} from '../../types';
import {SEGMENT_STRIDE} from './segmentApproach';

/** A longer span is divided. Its parameter runs fastest in the middle, so the parts are shorter on average. */
const MAX_SEGMENT_LENGTH = 2.9;
const MEAN_PART_LENGTH = 2;
/** Also the search radius. Touching segments meet across their lengths, so their centres are this close. */
const CELL_SIZE = 2.7;
const CELLS_PER_ROW = 331;
const NO_SEGMENT = -1;

/** The share of a span's end point in the spline's position at t. */
export function getEndWeight(t: number): number {
  return t * t * (3 - 2 * t);
}

export class SegmentGrid {
  readonly segmentCount: number;
  readonly segments: Float32Array;
  /** By segmentIndex. Span n runs from control point n to control point n + 1. */
  readonly spanIndices: Int32Array;
  /** Each span's first segmentIndex, followed by segmentCount. */
  readonly spanStarts: Int32Array;

  /** Each control point's unit tangent as in curve.ts, then the chord length of the span that it starts. */
  private readonly tangents: Float32Array;
  private readonly cellHeads: Int32Array;
  private readonly nextSegments: Int32Array;
  private readonly cellIndices: Int32Array;

  constructor(private readonly points: Float32Array) {
    const spanCount = points.length / POINT_STRIDE - 1;
    const tangents = (this.tangents = new Float32Array(points.length));
    const spanStarts = (this.spanStarts = new Int32Array(spanCount + 1));
    this.updateTangents(0, spanCount);
    let segmentCount = 0;
    for (let spanIndex = 0; spanIndex < spanCount; spanIndex++) {
      const chordLength = tangents[spanIndex * POINT_STRIDE + 3];
      segmentCount += chordLength > MAX_SEGMENT_LENGTH ? Math.ceil(chordLength / MEAN_PART_LENGTH) : 1;
      spanStarts[spanIndex + 1] = segmentCount;
    }
    this.segmentCount = segmentCount;
    this.segments = new Float32Array(segmentCount * SEGMENT_STRIDE);
    this.spanIndices = new Int32Array(segmentCount);
    this.nextSegments = new Int32Array(segmentCount);
    this.cellIndices = new Int32Array(segmentCount);
    this.cellHeads = new Int32Array(2 ** Math.ceil(Math.log2(segmentCount + 3 * CELLS_PER_ROW))).fill(
      NO_SEGMENT,
    );
    this.updateSegments(0, spanCount - 1);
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

  /** Writes the chord from parameter startT to endT of a span to `target`, as the segment at `offset`. */
  writeChord(spanIndex: number, startT: number, endT: number, target: Float32Array, offset: number): void {
    const {points, tangents} = this;
    const start = spanIndex * POINT_STRIDE;
    const tangentLength = Math.min(tangents[start + 3], MAX_TANGENT_LENGTH);
    for (let axis = 0; axis < 3; axis++) {
      const origin = points[start + axis];
      const chord = points[start + POINT_STRIDE + axis] - origin;
      const linear = tangents[start + axis] * tangentLength;
      const cubic = linear + tangents[start + POINT_STRIDE + axis] * tangentLength - 2 * chord;
      const quadratic = chord - linear - cubic;
      const from = ((cubic * startT + quadratic) * startT + linear) * startT;
      const to = ((cubic * endT + quadratic) * endT + linear) * endT;
      target[offset + axis] = origin + (from + to) / 2;
      target[offset + 3 + axis] = (to - from) / 2;
    }
  }

  insert(segmentIndex: number): void {
    const {segments, cellHeads} = this;
    const offset = segmentIndex * SEGMENT_STRIDE;
    const key =
      Math.floor(segments[offset] / CELL_SIZE) + Math.floor(segments[offset + 1] / CELL_SIZE) * CELLS_PER_ROW;
    const cellIndex = key & (cellHeads.length - 1);
    this.cellIndices[segmentIndex] = cellIndex;
    this.nextSegments[segmentIndex] = cellHeads[cellIndex];
    cellHeads[cellIndex] = segmentIndex;
  }

  /** Writes the inserted segments near an inserted one to `result`, except those of its group. Returns their count. */
  findNeighbours(segmentIndex: number, groups: Int32Array, result: number[]): number {
    const {segments, cellHeads, nextSegments} = this;
    const mask = cellHeads.length - 1;
    const offset = segmentIndex * SEGMENT_STRIDE;
    const x = segments[offset];
    const y = segments[offset + 1];
    const z = segments[offset + 2];
    const group = groups[segmentIndex];
    const cellIndex = this.cellIndices[segmentIndex];
    let count = 0;
    for (
      let rowKey = cellIndex - CELLS_PER_ROW;
      rowKey <= cellIndex + CELLS_PER_ROW;
      rowKey += CELLS_PER_ROW
    ) {
      for (let key = rowKey - 1; key <= rowKey + 1; key++) {
        for (
          let otherIndex = cellHeads[key & mask];
          otherIndex !== NO_SEGMENT;
          otherIndex = nextSegments[otherIndex]
        ) {
          if (
            groups[otherIndex] === group ||
            (otherIndex > segmentIndex - 3 && otherIndex < segmentIndex + 3)
          )
            continue;
          const other = otherIndex * SEGMENT_STRIDE;
          const deltaX = segments[other] - x;
          const deltaY = segments[other + 1] - y;
          const planarDistanceSquared = deltaX * deltaX + deltaY * deltaY;
          if (planarDistanceSquared > CELL_SIZE * CELL_SIZE) continue;
          const deltaZ = segments[other + 2] - z;
          if (planarDistanceSquared + deltaZ * deltaZ < CELL_SIZE * CELL_SIZE) result[count++] = otherIndex;
        }
      }
    }
    return count;
  }

  /** Follows a move of the two control points of a span. All segments must have been inserted. */
  refreshSpan(spanIndex: number): void {
    const {spanStarts} = this;
    const spanCount = spanStarts.length - 1;
    const firstIndex = Math.max(spanIndex - 2, 0);
    const lastIndex = Math.min(spanIndex + 2, spanCount - 1);
    this.updateTangents(Math.max(spanIndex - 1, 0), Math.min(spanIndex + 2, spanCount));
    this.updateSegments(firstIndex, lastIndex);
    for (
      let segmentIndex = spanStarts[firstIndex];
      segmentIndex < spanStarts[lastIndex + 1];
      segmentIndex++
    ) {
      this.remove(segmentIndex);
      this.insert(segmentIndex);
    }
  }

  private remove(segmentIndex: number): void {
    const {nextSegments} = this;
    let links = this.cellHeads;
    let linkIndex = this.cellIndices[segmentIndex];
    while (links[linkIndex] !== segmentIndex) {
      linkIndex = links[linkIndex];
      links = nextSegments;
    }
    links[linkIndex] = nextSegments[segmentIndex];
  }

  private updateTangents(firstPointIndex: number, lastPointIndex: number): void {
    const {points, tangents} = this;
    const first = firstPointIndex * POINT_STRIDE;
    const last = lastPointIndex * POINT_STRIDE;
    const final = points.length - POINT_STRIDE;
    let incomingX = 0;
    let incomingY = 0;
    let incomingZ = 0;
    for (let offset = Math.max(first - POINT_STRIDE, 0); offset <= last; offset += POINT_STRIDE) {
      const next = offset < final ? offset + POINT_STRIDE : offset;
      const chordX = points[next] - points[offset];
      const chordY = points[next + 1] - points[offset + 1];
      const chordZ = points[next + 2] - points[offset + 2];
      const chordLength = Math.sqrt(chordX * chordX + chordY * chordY + chordZ * chordZ) || 1;
      const sumX = incomingX + chordX / chordLength;
      const sumY = incomingY + chordY / chordLength;
      const sumZ = incomingZ + chordZ / chordLength;
      incomingX = chordX / chordLength;
      incomingY = chordY / chordLength;
      incomingZ = chordZ / chordLength;
      if (offset < first) continue;
      const sumLength = Math.sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ) || 1;
      tangents[offset] = sumX / sumLength;
      tangents[offset + 1] = sumY / sumLength;
      tangents[offset + 2] = sumZ / sumLength;
      tangents[offset + 3] = chordLength;
    }
  }

  private updateSegments(firstSpanIndex: number, lastSpanIndex: number): void {
    const {points, tangents, segments, spanIndices, spanStarts} = this;
    let segmentIndex = spanStarts[firstSpanIndex];
    for (let spanIndex = firstSpanIndex; spanIndex <= lastSpanIndex; spanIndex++) {
      const count = spanStarts[spanIndex + 1] - segmentIndex;
      if (count > 1) {
        for (let index = 0; index < count; index++) {
          this.writeChord(
            spanIndex,
            index / count,
            (index + 1) / count,
            segments,
            segmentIndex * SEGMENT_STRIDE,
          );
          spanIndices[segmentIndex++] = spanIndex;
        }
        continue;
      }
      // A short span is its own chord, moved by half of the spline's bulge.
      const start = spanIndex * POINT_STRIDE;
      const bulge = tangents[start + 3] / 16;
      for (let from = start, offset = segmentIndex * SEGMENT_STRIDE; from < start + 3; from++, offset++) {
        const origin = points[from];
        const half = (points[from + POINT_STRIDE] - origin) / 2;
        segments[offset] = origin + half + (tangents[from] - tangents[from + POINT_STRIDE]) * bulge;
        segments[offset + 3] = half;
      }
      spanIndices[segmentIndex++] = spanIndex;
    }
  }
}
