import {act, renderHook} from '@testing-library/react-native';
import {getVisibleRegion} from '@chart/viewport';
import {useChartViewport} from '@components/chart/useChartViewport';

test('enlarging a zoomed chart keeps its original cells in view', () => {
  const {result, rerender} = renderHook(size => useChartViewport(size), {
    initialProps: {width: 12, height: 12},
  });
  act(() => result.current.measureCanvas({nativeEvent: {layout: {width: 390, height: 400}}}));
  act(() => result.current.zoomBy(2));
  rerender({width: 60, height: 80});
  const {rowIndex, columnIndex} = getVisibleRegion(result.current.viewport, result.current.layout);
  expect(rowIndex).toBeLessThan(12);
  expect(columnIndex).toBeGreaterThanOrEqual(60 - 12);
});
