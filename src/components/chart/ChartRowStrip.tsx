import {useRef, useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {getRowSide, getWorkedBounds} from '@chart/cellStitches';
import type {DisplayGrid} from '@chart/types';
import {ChartImage} from './ChartImage';

const MIN_CELL_SIZE = 16;
const MAX_CELL_SIZE = 28;
/** Keeps each Svg's bitmap below Android's texture size limit. */
const MAX_IMAGE_COLUMN_COUNT = 60;

/** One row's cells. A row too long to fit scrolls, starting from its first stitch. */
export function ChartRowStrip({grid, rowIndex}: {grid: DisplayGrid; rowIndex: number}): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [availableWidth, setAvailableWidth] = useState(0);
  const {columnIndex, width} = getWorkedBounds(grid, rowIndex);
  const cellSize = Math.min(MAX_CELL_SIZE, Math.max(MIN_CELL_SIZE, availableWidth / width));
  const imageOffsets = Array.from(
    {length: Math.ceil(width / MAX_IMAGE_COLUMN_COUNT)},
    (_, index) => index * MAX_IMAGE_COLUMN_COUNT,
  );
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
        getRowSide(grid, rowIndex) === 'right' && scrollRef.current?.scrollToEnd({animated: false})
      }>
      {imageOffsets.map(offset => (
        <ChartImage
          key={offset}
          grid={grid}
          region={{
            rowIndex,
            columnIndex: columnIndex + offset,
            width: Math.min(MAX_IMAGE_COLUMN_COUNT, width - offset),
            height: 1,
          }}
          cellSize={cellSize}
        />
      ))}
    </ScrollView>
  );
}
