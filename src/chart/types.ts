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

/** What the knitter does for one cell. It depends on the side from which the row is worked. */
export type Operation =
  'k' | 'p' | 'yo' | 'k2tog' | 'p2tog' | 'ssk' | 'ssp' | 'sk2p' | 'sssp' | 'cdd' | 'cddp';

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

/** The position is that of the bottom-left cell. */
export interface CellRectangle extends CellPosition, ChartSize {}
