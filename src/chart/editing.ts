import type {CellPosition, CellRectangle, ChartGrid, ChartSize, DisplayGrid, StitchCode} from './types';

export function createChart(size: ChartSize): ChartGrid {
  return buildGrid(size, () => 'K');
}

export function getCell({width, cells}: ChartGrid, rowIndex: number, columnIndex: number): StitchCode {
  return cells[rowIndex * width + columnIndex];
}

export function getRowCells({width, cells}: ChartGrid, rowIndex: number): StitchCode[] {
  return cells.slice(rowIndex * width, (rowIndex + 1) * width);
}

export function containsCell(rectangle: CellRectangle, rowIndex: number, columnIndex: number): boolean {
  const rowOffset = rowIndex - rectangle.rowIndex;
  const columnOffset = columnIndex - rectangle.columnIndex;
  return (
    rowOffset >= 0 && rowOffset < rectangle.height && columnOffset >= 0 && columnOffset < rectangle.width
  );
}

export function getChartBounds({width, height}: ChartSize): CellRectangle {
  return {rowIndex: 0, columnIndex: 0, width, height};
}

export function getRowBounds({width}: ChartSize, rowIndex: number): CellRectangle {
  return {rowIndex, columnIndex: 0, width, height: 1};
}

/** Returns the rectangle of at most `maxSize` that is as near to centred on `cell` as the chart's edges allow. */
export function getCentredRegion(
  chartSize: ChartSize,
  cell: CellPosition,
  maxSize: ChartSize,
): CellRectangle {
  const width = Math.min(maxSize.width, chartSize.width);
  const height = Math.min(maxSize.height, chartSize.height);
  return {
    rowIndex: Math.min(Math.max(cell.rowIndex - Math.floor(height / 2), 0), chartSize.height - height),
    columnIndex: Math.min(Math.max(cell.columnIndex - Math.floor(width / 2), 0), chartSize.width - width),
    width,
    height,
  };
}

/** Compares the sizes, and the cells of the rows that `region` spans. */
export function areChartsEqual(
  first: DisplayGrid,
  second: DisplayGrid,
  region: CellRectangle = getChartBounds(first),
): boolean {
  const {width, height, cells} = first;
  const otherCells = second.cells;
  if (width !== second.width || height !== second.height || first.yarnIndices !== second.yarnIndices)
    return false;
  const endIndex = (region.rowIndex + region.height) * width;
  let index = region.rowIndex * width;
  while (index < endIndex && cells[index] === otherCells[index]) index++;
  return index === endIndex;
}

/** Paints every cell between two touch samples. Returns `grid` itself when no cell changes. */
export function paintLine(
  grid: ChartGrid,
  start: CellPosition,
  end: CellPosition,
  code: StitchCode,
): ChartGrid {
  const bounds = getChartBounds(grid);
  const rowDistance = end.rowIndex - start.rowIndex;
  const columnDistance = end.columnIndex - start.columnIndex;
  const stepCount = Math.max(Math.abs(rowDistance), Math.abs(columnDistance), 1);
  let cells: StitchCode[] | undefined;
  for (let step = 0; step <= stepCount; step++) {
    const rowIndex = start.rowIndex + Math.round((rowDistance * step) / stepCount);
    const columnIndex = start.columnIndex + Math.round((columnDistance * step) / stepCount);
    if (!containsCell(bounds, rowIndex, columnIndex) || getCell(grid, rowIndex, columnIndex) === code)
      continue;
    cells ??= grid.cells.slice();
    cells[rowIndex * grid.width + columnIndex] = code;
  }
  return cells ? {...grid, cells} : grid;
}

export function fillRectangle(grid: ChartGrid, rectangle: CellRectangle, code: StitchCode): ChartGrid {
  return pasteCells(
    grid,
    buildGrid(rectangle, () => code),
    rectangle,
  );
}

export function copyRectangle(grid: ChartGrid, rectangle: CellRectangle): ChartGrid {
  return buildGrid(rectangle, (rowOffset, columnOffset) =>
    getCell(grid, rectangle.rowIndex + rowOffset, rectangle.columnIndex + columnOffset),
  );
}

/** `position` receives the bottom-left cell of `source`. Cells that fall outside `grid` are clipped. */
export function pasteCells(grid: ChartGrid, source: ChartGrid, position: CellPosition): ChartGrid {
  const target = {...position, width: source.width, height: source.height};
  return buildGrid(grid, (rowIndex, columnIndex) =>
    containsCell(target, rowIndex, columnIndex)
      ? getCell(source, rowIndex - position.rowIndex, columnIndex - position.columnIndex)
      : getCell(grid, rowIndex, columnIndex),
  );
}

/** Repeats the cells of `tile` over `target`, in phase with the tile's own position. */
export function tileRectangle(grid: ChartGrid, tile: CellRectangle, target: CellRectangle): ChartGrid {
  const tiledCells = buildGrid(target, (rowOffset, columnOffset) =>
    getCell(
      grid,
      wrapIndex(target.rowIndex + rowOffset, tile.rowIndex, tile.height),
      wrapIndex(target.columnIndex + columnOffset, tile.columnIndex, tile.width),
    ),
  );
  return pasteCells(grid, tiledCells, target);
}

/** As `Array.prototype.splice`. Inserted cells are knit. */
export function spliceRows(
  grid: ChartGrid,
  startIndex: number,
  deleteCount: number,
  insertCount: number,
): ChartGrid {
  const addedCount = insertCount - deleteCount;
  return buildGrid({width: grid.width, height: grid.height + addedCount}, (rowIndex, columnIndex) => {
    if (rowIndex < startIndex) return getCell(grid, rowIndex, columnIndex);
    return rowIndex < startIndex + insertCount ? 'K' : getCell(grid, rowIndex - addedCount, columnIndex);
  });
}

/** As `Array.prototype.splice`. Inserted cells are knit. */
export function spliceColumns(
  grid: ChartGrid,
  startIndex: number,
  deleteCount: number,
  insertCount: number,
): ChartGrid {
  const addedCount = insertCount - deleteCount;
  return buildGrid({width: grid.width + addedCount, height: grid.height}, (rowIndex, columnIndex) => {
    if (columnIndex < startIndex) return getCell(grid, rowIndex, columnIndex);
    return columnIndex < startIndex + insertCount ? 'K' : getCell(grid, rowIndex, columnIndex - addedCount);
  });
}

/** Adds or removes cells at the top and the left, so that row and stitch numbers keep their meaning. */
export function resizeChart(grid: ChartGrid, size: ChartSize): ChartGrid {
  return pasteCells(createChart(size), grid, {rowIndex: 0, columnIndex: size.width - grid.width});
}

function wrapIndex(index: number, startIndex: number, length: number): number {
  return startIndex + ((((index - startIndex) % length) + length) % length);
}

function buildGrid(
  {width, height}: ChartSize,
  getCode: (rowIndex: number, columnIndex: number) => StitchCode,
): ChartGrid {
  const cells: StitchCode[] = [];
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    for (let columnIndex = 0; columnIndex < width; columnIndex++) cells.push(getCode(rowIndex, columnIndex));
  }
  return {width, height, cells};
}
