import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ChartGrid} from '@chart/types';
import {ChartImage} from './ChartImage';

const MIN_CELL_SIZE = 6;

/** A square of `size` dp showing the corner at which the chart starts, with symbols large enough to read. */
export function ChartThumbnail({grid, size}: {grid: ChartGrid; size: number}): ReactElement {
  const cellCount = Math.min(grid.width, grid.height, Math.floor(size / MIN_CELL_SIZE));
  const region = {rowIndex: 0, columnIndex: grid.width - cellCount, width: cellCount, height: cellCount};
  return (
    <View aria-hidden className="overflow-hidden rounded-lg" style={{width: size, height: size}}>
      <ChartImage grid={grid} region={region} cellSize={size / cellCount} />
      <View className="absolute inset-0 rounded-lg border border-border" />
    </View>
  );
}
