import type {ChartSymbolSet} from '@constants/appearance';
import type {KnitStitchGroup} from '@pattern/knit/definition';
import {KNIT_STITCHES} from '@pattern/knit/registry';
import type {ChartColors} from '@styles/chartColors';
import {CELL_CODES, getSymbolWidth, STITCH_IDS_BY_CODE} from './cellStitches';
import type {CellCode} from './types';

export const SYMBOL_STROKE_WIDTH = 1.5;

const QUESTION_MARK = 'm7.5 8a2.5 2.5 0 1 1 2.5 2.5v1.5m0 2.9v0.1';

const FILLS_BY_GROUP: Record<KnitStitchGroup, keyof ChartColors> = {
  plain: 'knit',
  twisted: 'knit',
  slipped: 'knit',
  increase: 'increase',
  decrease: 'decrease',
  cable: 'cable',
  edge: 'knit',
};

interface CellStyle {
  fill: keyof ChartColors;
  /** In cells. */
  width: number;
  symbols: Record<ChartSymbolSet, string>;
}

export const CELL_STYLES = Object.fromEntries(
  CELL_CODES.map(code => [code, createCellStyle(code)]),
) as Record<CellCode, CellStyle>;

function createCellStyle(code: CellCode): CellStyle {
  const stitchId = STITCH_IDS_BY_CODE[code];
  if (!stitchId) {
    const symbol = code === 'UNKNOWN' ? QUESTION_MARK : '';
    return {fill: code === 'NONE' ? 'noStitch' : 'knit', width: 1, symbols: {cyc: symbol, jis: symbol}};
  }
  const {group, symbol} = KNIT_STITCHES[stitchId];
  return {
    fill: stitchId === 'p' ? 'purl' : FILLS_BY_GROUP[group],
    width: getSymbolWidth(stitchId),
    symbols: {jis: symbol.cyc, ...symbol},
  };
}
