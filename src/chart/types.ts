import type {KnitStitchId} from '@pattern/knit/registry';
import type {Side} from '@pattern/model';

/** Palette order: the five base cells, then the additional decreases. */
export const STITCH_CODES = ['K', 'P', 'YO', 'K2TOG', 'NONE', 'SSK', 'P2TOG', 'SK2P', 'CDD'] as const;

export type StitchCode = (typeof STITCH_CODES)[number];

export interface ChartSize {
  width: number;
  height: number;
}

/** `cells` is row-major, with rowIndex 0 at the bottom and columnIndex 0 at the left. */
export interface ChartGrid extends ChartSize {
  cells: readonly StitchCode[];
}

/**
 * A stitch that has no StitchCode is charted under its id. SPAN continues the wide symbol to its left, and UNKNOWN
 * is a stitch of a row that was not understood.
 */
export type CellCode = StitchCode | KnitStitchId | 'SPAN' | 'UNKNOWN';

/** A chart that can be displayed, whether or not it can be edited. Every ChartGrid is one. */
export interface DisplayGrid extends ChartSize {
  cells: readonly CellCode[];
  /** By default the rows alternate, starting on the right side. */
  rowSides?: readonly Side[];
  /** The author's number for each row, null where it has none. By default the rows count from 1. */
  rowNumbers?: readonly (number | null)[];
  /** Parallel to `cells`. Absent when the chart has one yarn. */
  yarnIndices?: ArrayLike<number>;
  yarnNames?: readonly string[];
}

/** What the knitter does for one cell. It depends on the side from which the row is worked. */
export type Operation =
  'k' | 'p' | 'yo' | 'k2tog' | 'p2tog' | 'ssk' | 'ssp' | 'sk2p' | 'sssp' | 'cdd' | 'cddp';

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

/** The position is that of the bottom-left cell. */
export interface CellRectangle extends CellPosition, ChartSize {}
