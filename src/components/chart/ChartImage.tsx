import type {ReactElement} from 'react';
import Svg from 'react-native-svg';
import {formatViewBox, getPathBox} from '@chart/paths';
import type {CellRectangle, DisplayGrid} from '@chart/types';
import {ChartCells} from './ChartCells';

interface ChartImageProps {
  grid: DisplayGrid;
  region: CellRectangle;
  /** In dp. */
  cellSize: number;
}

export function ChartImage({grid, region, cellSize}: ChartImageProps): ReactElement {
  return (
    <Svg
      width={region.width * cellSize}
      height={region.height * cellSize}
      viewBox={formatViewBox(getPathBox(grid, region))}>
      <ChartCells grid={grid} cellSize={cellSize} {...region} />
    </Svg>
  );
}
