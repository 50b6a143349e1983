import type {ChartSymbolSet} from '@constants/appearance';
import type {StitchCode} from './types';

/** The side of a cell in path coordinates. */
export const CELL_UNITS = 20;
export const SYMBOL_STROKE_WIDTH = 1.5;

const CYC_SYMBOLS: Record<StitchCode, string> = {
  K: '',
  // A small circle and its diameter make a solid dot, so that all symbols share one unfilled path.
  P: 'm8.6 10a1.4 1.4 0 0 1 2.8 0a1.4 1.4 0 0 1 -2.8 0h2.8',
  YO: 'm5 10a5 5 0 0 1 10 0a5 5 0 0 1 -10 0',
  K2TOG: 'm5 15l10-10m-5 5l5 5',
  NONE: '',
  SSK: 'm5 5l10 10m-5-5l-5 5',
  P2TOG: 'm5 15l10-10m-5 5l5 5m-5.6 -0.4a0.6 0.6 0 0 1 1.2 0a0.6 0.6 0 0 1 -1.2 0',
  SK2P: 'm5 5l10 10m-5-5l-5 5m5-5v5',
  CDD: 'm5 15l5-9 5 9m-5-9v9',
};

/** Stroked SVG path data, relative to the cell's top-left corner. */
export const SYMBOL_PATHS: Record<ChartSymbolSet, Record<StitchCode, string>> = {
  cyc: CYC_SYMBOLS,
  jis: {
    ...CYC_SYMBOLS,
    K: 'm10 5v10',
    P: 'm5 10h10',
    P2TOG: 'm5 13l10-9m-5 4.5l5 4.5m-8 3h6',
    CDD: 'm5 15l5-5 5 5m-5-11v11',
  },
};
