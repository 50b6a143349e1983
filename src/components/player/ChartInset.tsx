import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getCentredRegion} from '@chart/editing';
import {getWorkedColumns} from '@chart/operations';
import type {ChartGrid} from '@chart/types';
import {ChartImage} from '@components/chart/ChartImage';
import {useSceneLayout} from './useSceneLayout';

const CELL_SIZE = 18;
const COLUMN_COUNT = 7;

interface ChartInsetProps {
  grid: ChartGrid;
  rowIndex: number;
  /** In working order. */
  stitchIndex: number;
}

/** The chart around the stitch being knitted, with its cell outlined. */
export function ChartInset({grid, rowIndex, stitchIndex}: ChartInsetProps): ReactElement {
  const {isCompact} = useSceneLayout();
  const columnIndex = getWorkedColumns(grid, rowIndex)[stitchIndex];
  const region = getCentredRegion(
    grid,
    {rowIndex, columnIndex},
    {width: COLUMN_COUNT, height: isCompact ? 1 : 3},
  );
  return (
    <View
      aria-hidden
      className="self-start overflow-hidden rounded bg-surface"
      style={{pointerEvents: 'none'}}>
      <ChartImage grid={grid} region={region} cellSize={CELL_SIZE} />
      <View
        testID="current-cell"
        className="absolute rounded border-2 border-accent"
        style={{
          left: (columnIndex - region.columnIndex) * CELL_SIZE,
          bottom: (rowIndex - region.rowIndex) * CELL_SIZE,
          width: CELL_SIZE,
          height: CELL_SIZE,
        }}
      />
    </View>
  );
}
