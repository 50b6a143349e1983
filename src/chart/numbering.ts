import {isRightSideRow} from './operations';
import {CELL_UNITS} from './symbols';
import type {ChartSize} from './types';

const MIN_ROW_LABEL_SPACING = 13;
const MIN_STITCH_LABEL_SPACING = 18;
export const ROW_NUMBER_MARGIN = 20;
const TOP_MARGIN = 4;
const BOTTOM_MARGIN = 20;
const BASELINE_OFFSET = 3.5;

interface NumberedLayout {
  width: number;
  height: number;
  /** The SVG transform from path coordinates. */
  cellTransform: string;
  labels: {number: number; x: number; y: number}[];
}

/** A row's number stands at the edge where the row starts. Rows are skipped when `cellSize` (dp) is small. */
export function listLabelledRowIndices(height: number, cellSize: number, edge: 'left' | 'right'): number[] {
  const interval = 2 * Math.ceil(MIN_ROW_LABEL_SPACING / (2 * cellSize));
  return Array.from({length: height}, (_, rowIndex) => rowIndex).filter(
    rowIndex => rowIndex % interval < 2 && isRightSideRow(rowIndex) === (edge === 'right'),
  );
}

/** Stitch 1 is the rightmost column. Only it and every fifth stitch are labelled when `cellSize` is small. */
export function listLabelledStitchNumbers(width: number, cellSize: number): number[] {
  return Array.from({length: width}, (_, index) => index + 1).filter(
    stitchNumber => cellSize >= MIN_STITCH_LABEL_SPACING || stitchNumber === 1 || stitchNumber % 5 === 0,
  );
}

export function getNumberedWidth(columnCount: number, cellSize: number): number {
  return columnCount * cellSize + 2 * ROW_NUMBER_MARGIN;
}

/** Positions a whole chart between its numbers, in dp. A label's `y` is its text baseline. */
export function getNumberedLayout({width, height}: ChartSize, cellSize: number): NumberedLayout {
  const rightX = ROW_NUMBER_MARGIN + width * cellSize;
  const bottomY = TOP_MARGIN + height * cellSize;
  const rowLabels = (['left', 'right'] as const).flatMap(edge =>
    listLabelledRowIndices(height, cellSize, edge).map(rowIndex => ({
      number: rowIndex + 1,
      x: (edge === 'left' ? 0 : rightX) + ROW_NUMBER_MARGIN / 2,
      y: bottomY - (rowIndex + 0.5) * cellSize + BASELINE_OFFSET,
    })),
  );
  const stitchLabels = listLabelledStitchNumbers(width, cellSize).map(number => ({
    number,
    x: rightX - (number - 0.5) * cellSize,
    y: bottomY + BOTTOM_MARGIN / 2 + BASELINE_OFFSET,
  }));
  return {
    width: getNumberedWidth(width, cellSize),
    height: bottomY + BOTTOM_MARGIN,
    cellTransform: `translate(${ROW_NUMBER_MARGIN} ${TOP_MARGIN}) scale(${cellSize / CELL_UNITS})`,
    labels: [...rowLabels, ...stitchLabels],
  };
}
