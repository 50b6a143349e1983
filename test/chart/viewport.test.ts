import {
  centerRow,
  clampViewport,
  getCellAtPoint,
  getRulerPosition,
  getVisibleRegion,
  zoomViewport,
} from '@chart/viewport';

const layout = {frame: {width: 300, height: 500}, chart: {width: 60, height: 80}};
const fittedViewport = {x: 0, y: 50, cellSize: 5};
const zoomedViewport = {x: -210, y: -410, cellSize: 20};

test('the smallest zoom fits and centres the chart', () => {
  expect(clampViewport({x: 0, y: 0, cellSize: 0}, layout)).toEqual(fittedViewport);
});

test('panning stops at the edges of the chart', () => {
  expect(clampViewport({x: 40, y: -9000, cellSize: 20}, layout)).toEqual({x: 0, y: -1100, cellSize: 20});
});

test('zooming keeps the cell under the focus', () => {
  const viewport = zoomViewport(zoomedViewport, layout, 2, {x: 100, y: 120});
  expect(getCellAtPoint(viewport, layout.chart, 100, 120)).toEqual({rowIndex: 53, columnIndex: 15});
});

test('only the cells in the frame are visible', () => {
  expect(getVisibleRegion(zoomedViewport, layout)).toEqual({
    rowIndex: 34,
    columnIndex: 10,
    width: 16,
    height: 26,
  });
});

test('centring a row brings it to the middle of the frame', () => {
  expect(getCellAtPoint(centerRow(zoomedViewport, layout, 20), layout.chart, 0, 250).rowIndex).toBe(20);
});

test.each([
  [310, 448, {rowIndex: 0, columnIndex: -1}],
  [2, 460, {rowIndex: -1, columnIndex: 0}],
  [150, 250, null],
  [310, 460, null],
])('finds the ruler position at (%d, %d)', (x, y, expected) => {
  expect(getRulerPosition(fittedViewport, layout, x, y)).toEqual(expected);
});
