import type {ChartSymbolSet} from '@constants/appearance';
import type {ChartColors} from '@styles/chartColors';
import {CELL_UNITS, SYMBOL_PATHS, SYMBOL_STROKE_WIDTH} from './symbols';
import {STITCH_CODES, type CellRectangle, type ChartGrid, type ChartSize, type StitchCode} from './types';

const CELL_FILLS = ['purl', 'yarnOver', 'decrease', 'noStitch'] as const;

type CellFill = (typeof CELL_FILLS)[number];

export const FILLS_BY_CODE: Record<StitchCode, CellFill | null> = {
  K: null,
  P: 'purl',
  YO: 'yarnOver',
  K2TOG: 'decrease',
  NONE: 'noStitch',
  SSK: 'decrease',
  P2TOG: 'decrease',
  SK2P: 'decrease',
  CDD: 'decrease',
};

const MAJOR_LINE_INTERVAL = 5;
const BAND_ROW_COUNT = 20;
const CELL_OUTLINE = `h${CELL_UNITS}v${CELL_UNITS}h-${CELL_UNITS}z`;

/** A rectangle in path coordinates, whose origin is the chart's top-left corner. */
export interface PathBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface ChartStyle {
  symbolSet: ChartSymbolSet;
  /** In dp. */
  cellSize: number;
  colors: ChartColors;
}

/** The attributes of one SVG path. */
export interface ChartLayer {
  name: keyof ChartColors;
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export function formatBoxPath({x, y, width, height}: PathBox): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function formatViewBox({x, y, width, height}: PathBox): string {
  return `${x} ${y} ${width} ${height}`;
}

export function getPathBox(size: ChartSize, {rowIndex, columnIndex, width, height}: CellRectangle): PathBox {
  return {
    x: columnIndex * CELL_UNITS,
    y: (size.height - rowIndex - height) * CELL_UNITS,
    width: width * CELL_UNITS,
    height: height * CELL_UNITS,
  };
}

/** The editor draws each band separately, so that painting a cell rebuilds only its band's paths. */
export function splitIntoBands(region: CellRectangle): CellRectangle[] {
  return Array.from({length: Math.ceil(region.height / BAND_ROW_COUNT)}, (_, index) => ({
    ...region,
    rowIndex: region.rowIndex + index * BAND_ROW_COUNT,
    height: Math.min(BAND_ROW_COUNT, region.height - index * BAND_ROW_COUNT),
  }));
}

/** Every SVG element is a native view on a phone, so the cells of `region` share one path per colour. */
export function buildChartLayers(
  grid: ChartGrid,
  region: CellRectangle,
  {symbolSet, cellSize, colors}: ChartStyle,
): ChartLayer[] {
  const box = getPathBox(grid, region);
  const cellPaths = buildCellPaths(grid, region, symbolSet);
  const linePaths = buildLinePaths(grid, region);
  // Lines are 1 dp wide, and thinner where that would hide small cells.
  const lineWidth = Math.min(CELL_UNITS / cellSize, 1.2);
  const createFill = (name: keyof ChartColors, d: string): ChartLayer => ({
    name,
    d,
    fill: colors[name],
    stroke: 'none',
    strokeWidth: 0,
  });
  const createStroke = (name: keyof ChartColors, d: string, strokeWidth: number): ChartLayer => ({
    name,
    d,
    fill: 'none',
    stroke: colors[name],
    strokeWidth,
  });
  return [
    createFill('knit', formatBoxPath(box)),
    ...CELL_FILLS.map(name => createFill(name, cellPaths[name])),
    createStroke('minorLine', linePaths.minor, lineWidth),
    createStroke('majorLine', linePaths.major, 1.4 * lineWidth),
    createStroke('symbol', cellPaths.symbols, SYMBOL_STROKE_WIDTH),
  ].filter(layer => layer.d !== '');
}

function buildCellPaths(
  grid: ChartGrid,
  region: CellRectangle,
  symbolSet: ChartSymbolSet,
): Record<CellFill | 'symbols', string> {
  const symbolPaths = SYMBOL_PATHS[symbolSet];
  const paths = {purl: '', yarnOver: '', decrease: '', noStitch: '', symbols: ''};
  const columnMoves = Array.from(
    {length: region.width},
    (_, offset) => `M${(region.columnIndex + offset) * CELL_UNITS} `,
  );
  for (let rowIndex = region.rowIndex; rowIndex < region.rowIndex + region.height; rowIndex++) {
    const y = (grid.height - 1 - rowIndex) * CELL_UNITS;
    const outline = y + CELL_OUTLINE;
    const startIndex = rowIndex * grid.width + region.columnIndex;
    // One join per stitch code is faster on Hermes than one concatenation per cell.
    const movesByCode = Object.fromEntries(STITCH_CODES.map(code => [code, [] as string[]]));
    for (let offset = 0; offset < region.width; offset++) {
      movesByCode[grid.cells[startIndex + offset]].push(columnMoves[offset]);
    }
    for (const code of STITCH_CODES) {
      const moves = movesByCode[code];
      if (moves.length === 0) continue;
      const fill = FILLS_BY_CODE[code];
      const symbol = y + symbolPaths[code];
      if (fill) paths[fill] += moves.join(outline) + outline;
      if (symbolPaths[code]) paths.symbols += moves.join(symbol) + symbol;
    }
  }
  return paths;
}

/** The border and every fifth line, counted from row 1 and stitch 1, are major. */
function buildLinePaths(size: ChartSize, region: CellRectangle): {minor: string; major: string} {
  const box = getPathBox(size, region);
  const paths = {minor: '', major: ''};
  for (let rowIndex = region.rowIndex; rowIndex <= region.rowIndex + region.height; rowIndex++) {
    const isMajor = rowIndex % MAJOR_LINE_INTERVAL === 0 || rowIndex === size.height;
    paths[isMajor ? 'major' : 'minor'] += `M${box.x} ${(size.height - rowIndex) * CELL_UNITS}h${box.width}`;
  }
  for (
    let columnIndex = region.columnIndex;
    columnIndex <= region.columnIndex + region.width;
    columnIndex++
  ) {
    const isMajor = (size.width - columnIndex) % MAJOR_LINE_INTERVAL === 0 || columnIndex === 0;
    paths[isMajor ? 'major' : 'minor'] += `M${columnIndex * CELL_UNITS} ${box.y}v${box.height}`;
  }
  return paths;
}
