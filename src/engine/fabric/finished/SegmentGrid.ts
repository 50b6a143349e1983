// A uniform grid of segment centres over the xy plane. Each cell is a linked list.
import type {Fabric} from '../../types';
import {SEGMENT_STRIDE} from './segmentApproach';
import type {SplineSegments} from './SplineSegments';

/**
 * Yarn touches across its length, so for some pair of segments at a contact the squared distance between the
 * centres is at most the sum of their squared half lengths and this value. A cell is as wide as that distance.
 */
const REACH_SQUARED = 2.8;
const CELL_SIZE = 2.55;
/** Keeps the adjacent cells of every segment in range, also after it has been pushed outward. */
const MARGIN = 3 * CELL_SIZE;
const NO_SEGMENT = -1;
/** The `nextSegments` entry of a segment that is in no cell's list. */
const NOT_INSERTED = -2;

/** Receives two segments that may touch. It must not change the grid. */
export type PairVisitor = (segmentIndex: number, otherIndex: number) => void;

/** A range of spans includes startSpan and excludes endSpan. */
export class SegmentGrid {
  private readonly geometry: Float32Array;
  private readonly spanStarts: Int32Array;
  private readonly minX: number;
  private readonly minY: number;
  private readonly columnCount: number;
  private readonly cellHeads: Int32Array;
  private readonly nextSegments: Int32Array;
  private readonly cellIndices: Int32Array;

  /** Creates an empty grid for `segments`, which lie within `bounds`. */
  constructor(
    private readonly segments: SplineSegments,
    {min, max}: Fabric['bounds'],
  ) {
    this.geometry = segments.geometry;
    this.spanStarts = segments.spanStarts;
    this.minX = min[0] - MARGIN;
    this.minY = min[1] - MARGIN;
    this.columnCount = Math.ceil((max[0] + MARGIN - this.minX) / CELL_SIZE);
    const rowCount = Math.ceil((max[1] + MARGIN - this.minY) / CELL_SIZE);
    this.cellHeads = new Int32Array(rowCount * this.columnCount).fill(NO_SEGMENT);
    this.nextSegments = new Int32Array(segments.count).fill(NOT_INSERTED);
    this.cellIndices = new Int32Array(segments.count);
    this.updateCellIndices(0, segments.count);
  }

  insert(startSpan: number, endSpan: number): void {
    const {spanStarts, cellHeads, cellIndices, nextSegments} = this;
    for (let index = spanStarts[startSpan], endIndex = spanStarts[endSpan]; index < endIndex; index++) {
      const cellIndex = cellIndices[index];
      nextSegments[index] = cellHeads[cellIndex];
      cellHeads[cellIndex] = index;
    }
  }

  /** Moves inserted segments to the cells of their current centres. */
  reinsert(startSpan: number, endSpan: number): void {
    const {spanStarts, cellHeads, cellIndices, nextSegments} = this;
    for (let index = spanStarts[startSpan], endIndex = spanStarts[endSpan]; index < endIndex; index++) {
      let links = cellHeads;
      let linkIndex = cellIndices[index];
      while (links[linkIndex] !== index) {
        linkIndex = links[linkIndex];
        links = nextSegments;
      }
      links[linkIndex] = nextSegments[index];
    }
    this.updateCellIndices(spanStarts[startSpan], spanStarts[endSpan]);
    this.insert(startSpan, endSpan);
  }

  searchAndInsert(spanIndex: number, visit: PairVisitor): void {
    this.search(spanIndex, spanIndex + 1, visit);
    this.insert(spanIndex, spanIndex + 1);
  }

  /** Searches and inserts, in yarn order, each span that is not yet inserted. */
  searchAndInsertRemaining(visit: PairVisitor): void {
    const {nextSegments} = this;
    for (
      let index = nextSegments.indexOf(NOT_INSERTED);
      index >= 0;
      index = nextSegments.indexOf(NOT_INSERTED, index)
    ) {
      this.searchAndInsert(this.segments.spanIndices[index], visit);
    }
  }

  /** Pairs each segment with the inserted ones near it, except those it joins. */
  search(startSpan: number, endSpan: number, visit: PairVisitor): void {
    const {geometry, spanStarts, cellHeads, cellIndices, nextSegments, columnCount} = this;
    const maxDistanceSquared = CELL_SIZE * CELL_SIZE;
    for (let index = spanStarts[startSpan], endIndex = spanStarts[endSpan]; index < endIndex; index++) {
      const offset = index * SEGMENT_STRIDE;
      const x = geometry[offset];
      const y = geometry[offset + 1];
      const z = geometry[offset + 2];
      const reachSquared = REACH_SQUARED + geometry[offset + 6];
      const lastCell = cellIndices[index] + columnCount + 1;
      for (let rowEnd = lastCell - 2 * columnCount; rowEnd <= lastCell; rowEnd += columnCount) {
        for (let cell = rowEnd - 2; cell <= rowEnd; cell++) {
          for (let otherIndex = cellHeads[cell]; otherIndex >= 0; otherIndex = nextSegments[otherIndex]) {
            const other = otherIndex * SEGMENT_STRIDE;
            let delta = geometry[other + 1] - y;
            let distanceSquared = delta * delta;
            if (distanceSquared > maxDistanceSquared) continue;
            delta = geometry[other] - x;
            distanceSquared += delta * delta;
            if (distanceSquared > maxDistanceSquared) continue;
            delta = geometry[other + 2] - z;
            if (distanceSquared + delta * delta > reachSquared + geometry[other + 6]) continue;
            if (otherIndex < index - 1 || otherIndex > index + 1) visit(index, otherIndex);
          }
        }
      }
    }
  }

  private updateCellIndices(startIndex: number, endIndex: number): void {
    const {geometry, cellIndices, columnCount, minX, minY} = this;
    for (let segmentIndex = startIndex; segmentIndex < endIndex; segmentIndex++) {
      const offset = segmentIndex * SEGMENT_STRIDE;
      const columnIndex = ((geometry[offset] - minX) / CELL_SIZE) | 0;
      const rowIndex = ((geometry[offset + 1] - minY) / CELL_SIZE) | 0;
      cellIndices[segmentIndex] = rowIndex * columnCount + columnIndex;
    }
  }
}
