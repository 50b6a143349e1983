import type {DisplayGrid} from './types';

export function isRightSideRow(rowIndex: number): boolean {
  return rowIndex % 2 === 0;
}

/** Returns the columns of a row's stitches in working order: right to left on the right side, else left to right. */
export function getWorkedColumns(
  {width, cells}: DisplayGrid,
  rowIndex: number,
  isRightSide = isRightSideRow(rowIndex),
): number[] {
  const columnIndices: number[] = [];
  for (let columnIndex = 0; columnIndex < width; columnIndex++) {
    if (cells[rowIndex * width + columnIndex] !== 'NONE') columnIndices.push(columnIndex);
  }
  return isRightSide ? columnIndices.reverse() : columnIndices;
}
