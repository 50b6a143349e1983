// A uniform grid of segment centres over the xy plane. Each cell is a linked list.
import type {Fabric} from '../../types';
import {SEGMENT_STRIDE} from './segmentApproach';

/**
 * Yarn touches across its length, so for some pair of segments at a contact the squared distance between the
 * centres is at most the sum of their squared half lengths and this value. A cell is as wide as that distance.
 */
const REACH_SQUARED = 2.8;
const CELL_SIZE = 2.55;
/** Keeps the adjacent cells of every segment in range, also after it has been pushed outward. */
const MARGIN = 3 * CELL_SIZE;
const NO_SEGMENT = -1;

export class SegmentGrid {
  private readonly minX: number;
  private readonly minY: number;
  private readonly columnCount: number;
  private readonly cellHeads: Int32Array;
  private readonly nextSegments: Int32Array;
  private readonly cellIndices: Int32Array;

  /** Creates an empty grid for the segments in `geometry`, which lie within `bounds`. */
  constructor(
    private readonly geometry: Float32Array,
    {min, max}: Fabric['bounds'],
  ) {
    const segmentCount = geometry.length / SEGMENT_STRIDE;
    this.minX = min[0] - MARGIN;
    this.minY = min[1] - MARGIN;
    this.columnCount = Math.ceil((max[0] + MARGIN - this.minX) / CELL_SIZE);
    const rowCount = Math.ceil((max[1] + MARGIN - this.minY) / CELL_SIZE);
    this.cellHeads = new Int32Array(rowCount * this.columnCount).fill(NO_SEGMENT);
    this.nextSegments = new Int32Array(segmentCount);
    this.cellIndices = new Int32Array(segmentCount);
    this.updateCellIndices(0, segmentCount);
  }

  insert(segmentIndex: number): void {
    const cellIndex = this.cellIndices[segmentIndex];
    this.nextSegments[segmentIndex] = this.cellHeads[cellIndex];
    this.cellHeads[cellIndex] = segmentIndex;
  }

  /** Moves an inserted segment to the cell of its current centre. */
  reinsert(segmentIndex: number): void {
    let links = this.cellHeads;
    let linkIndex = this.cellIndices[segmentIndex];
    while (links[linkIndex] !== segmentIndex) {
      linkIndex = links[linkIndex];
      links = this.nextSegments;
    }
    links[linkIndex] = this.nextSegments[segmentIndex];
    this.updateCellIndices(segmentIndex, segmentIndex + 1);
    this.insert(segmentIndex);
  }

  /** Writes the inserted segments near a segment to `result`, except those it joins. Returns their count. */
  findNeighbours(segmentIndex: number, result: number[]): number {
    const {geometry, cellHeads, nextSegments, columnCount} = this;
    const offset = segmentIndex * SEGMENT_STRIDE;
    const x = geometry[offset];
    const y = geometry[offset + 1];
    const z = geometry[offset + 2];
    const reachSquared = REACH_SQUARED + geometry[offset + 6];
    const cellSizeSquared = CELL_SIZE * CELL_SIZE;
    const lastCell = this.cellIndices[segmentIndex] + columnCount + 1;
    let count = 0;
    for (let rowEnd = lastCell - 2 * columnCount; rowEnd <= lastCell; rowEnd += columnCount) {
      for (let cell = rowEnd - 2; cell <= rowEnd; cell++) {
        for (let otherIndex = cellHeads[cell]; otherIndex >= 0; otherIndex = nextSegments[otherIndex]) {
          const other = otherIndex * SEGMENT_STRIDE;
          const deltaX = geometry[other] - x;
          const deltaY = geometry[other + 1] - y;
          const planarDistanceSquared = deltaX * deltaX + deltaY * deltaY;
          if (planarDistanceSquared > cellSizeSquared) continue;
          const deltaZ = geometry[other + 2] - z;
          if (planarDistanceSquared + deltaZ * deltaZ > reachSquared + geometry[other + 6]) continue;
          if (otherIndex < segmentIndex - 1 || otherIndex > segmentIndex + 1) result[count++] = otherIndex;
        }
      }
    }
    return count;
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
