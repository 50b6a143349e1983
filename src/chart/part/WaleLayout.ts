import {KNIT_STITCHES, type KnitStitchId} from '@pattern/knit/registry';
import type {Side} from '@pattern/model';
import {OPPOSITE_SIDES, type WorkedRow} from '@pattern/workedRows';
import {listWaleChanges, type WaleChange} from './shaping';

/** A chart column. Columns form a ring through one sentinel, which stands for both edges of the chart. */
export interface Column {
  /** The column that a row on each side meets next. */
  next: Record<Side, Column>;
  /** From the left. Valid after `numberColumns`. */
  index: number;
}

// Shaping within a border of this many stitches steps the outline instead of opening a gap beside the border.
const MAX_BORDER_WIDTH = 5;
// A row with more changes than this is shaped all along, as a crown is, and has no border.
const MAX_EDGE_SHAPED_CHANGE_COUNT = 4;

/** Assigns a column to each cell of successive rows, so that a stitch stands above the one it is worked into. */
export class WaleLayout {
  private readonly sentinel = {index: -1} as Column;
  /** The columns of the live loops, in the working order of a right-side row. */
  private liveColumns: Column[] = [];
  private side: Side = 'right';

  constructor() {
    this.sentinel.next = {right: this.sentinel, wrong: this.sentinel};
  }

  /** Returns the columns of the row's cells in working order. `stitchIds` is null if they are unknown. */
  addRow({side, stitches, stitchCount}: WorkedRow, stitchIds: KnitStitchId[] | null): Column[] {
    this.side = side;
    const columns = this.orientColumns(this.liveColumns);
    if (!stitches || !stitchIds) {
      this.resizeColumns(columns, stitchCount ?? columns.length);
      this.liveColumns = this.orientColumns(columns);
      return columns;
    }

    const {startOffset, isTurned} = stitches;
    const endedOffsets = new Set<number>();
    let consumedCount = 0;
    let cellCount = 0;
    for (let index = 0; index < stitchIds.length; index++) {
      const stitch = KNIT_STITCHES[stitchIds[index]];
      if (stitch.producedCount === 0) endedOffsets.add(startOffset + cellCount);
      consumedCount += stitch.consumedCount;
      cellCount += stitch.producedCount || 1;
    }
    if (columns.length === 0) {
      // The cast-on is not charted, so the first row has no wales to follow.
      this.resizeColumns(columns, stitches.stitchCount + endedOffsets.size);
    } else {
      // Only a miscounted row is resized.
      this.resizeColumns(columns, Math.max(startOffset + consumedCount, isTurned ? columns.length : 0));
      this.applyChanges(columns, listWaleChanges(stitchIds, side), startOffset);
    }
    this.liveColumns = this.orientColumns(
      endedOffsets.size > 0 ? columns.filter((_, offset) => !endedOffsets.has(offset)) : columns,
    );
    return columns.slice(startOffset, startOffset + cellCount);
  }

  /** Sets each column's index and returns the number of columns. */
  numberColumns(): number {
    let columnCount = 0;
    for (let column = this.sentinel.next.wrong; column !== this.sentinel; column = column.next.wrong) {
      column.index = columnCount++;
    }
    return columnCount;
  }

  private applyChanges(columns: Column[], changes: WaleChange[], startOffset: number): void {
    const hasBorders = changes.length <= MAX_EDGE_SHAPED_CHANGE_COUNT;
    let shift = startOffset;
    for (const {loopOffset, isIncrease} of changes) {
      // Loops cast on before the first stitch grow outward, each from the edge that the previous one made.
      const offset = loopOffset + startOffset === 0 ? 0 : loopOffset + shift;
      const lastOffset = columns.length - (isIncrease ? 0 : 1);
      const edgeOffset = offset <= lastOffset - offset ? 0 : lastOffset;
      const targetOffset = hasBorders && this.isBorder(columns, offset, edgeOffset) ? edgeOffset : offset;
      if (isIncrease) this.insertColumn(columns, targetOffset);
      else columns.splice(targetOffset, 1);
      shift += isIncrease ? 1 : -1;
    }
  }

  /** True when few columns, with no gap among or beside them, lie between the two offsets. */
  private isBorder(columns: Column[], offset: number, edgeOffset: number): boolean {
    if (Math.abs(offset - edgeOffset) > MAX_BORDER_WIDTH) return false;
    const border = edgeOffset === 0 ? columns.slice(0, offset + 1) : columns.slice(offset - 1);
    return border.every((column, index) => index === 0 || border[index - 1].next[this.side] === column);
  }

  /** Reuses the neighboring column if no live loop is in it. */
  private insertColumn(columns: Column[], offset: number): void {
    const isAtStart = offset === 0 && columns.length > 0;
    const side = isAtStart ? OPPOSITE_SIDES[this.side] : this.side;
    const anchor = columns[Math.max(offset - 1, 0)] ?? this.sentinel;
    const neighbor = anchor.next[side];
    const isVacant = neighbor !== this.sentinel && neighbor !== columns[offset];
    columns.splice(offset, 0, isVacant ? neighbor : linkColumn(anchor, side));
  }

  private resizeColumns(columns: Column[], count: number): void {
    while (columns.length < count) this.insertColumn(columns, columns.length);
    columns.length = count;
  }

  private orientColumns(columns: Column[]): Column[] {
    return this.side === 'right' ? columns.slice() : columns.slice().reverse();
  }
}

/** Creates the column that a row on `side` meets after `anchor`. */
function linkColumn(anchor: Column, side: Side): Column {
  const neighbor = anchor.next[side];
  const next = side === 'right' ? {right: neighbor, wrong: anchor} : {right: anchor, wrong: neighbor};
  const column = {next, index: -1};
  anchor.next[side] = column;
  neighbor.next[OPPOSITE_SIDES[side]] = column;
  return column;
}
