import {useRef, useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {getRowBounds} from '@chart/editing';
import {isRightSideRow} from '@chart/operations';
import type {ChartGrid} from '@chart/types';
import {ChartImage} from './ChartImage';

const MIN_CELL_SIZE = 16;
const MAX_CELL_SIZE = 28;

/** One row's cells. A row too long to fit scrolls, starting from its first stitch. */
export function ChartRowStrip({grid, rowIndex}: {grid: ChartGrid; rowIndex: number}): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [availableWidth, setAvailableWidth] = useState(0);
  const cellSize = Math.min(MAX_CELL_SIZE, Math.max(MIN_CELL_SIZE, availableWidth / grid.width));
  return (
    <ScrollView
      key={rowIndex}
      ref={scrollRef}
      horizontal
      aria-hidden
      style={{flexGrow: 0}}
      contentContainerStyle={{flexGrow: 1, justifyContent: 'center'}}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={() =>
        isRightSideRow(rowIndex) && scrollRef.current?.scrollToEnd({animated: false})
      }>
      <ChartImage grid={grid} region={getRowBounds(grid, rowIndex)} cellSize={cellSize} />
    </ScrollView>
  );
}
