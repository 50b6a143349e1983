import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {getCentredRegion} from '@chart/editing';
import {
  getRowNumber,
  listLabelledRowIndices,
  listLabelledStitchNumbers,
  type NumberedChart,
} from '@chart/numbering';
import type {CellRectangle} from '@chart/types';
import type {ChartError} from '@chart/validation';
import type {Viewport} from '@chart/viewport';
import {AppText} from '@components/common/AppText';
import {FRAME_INSETS} from './useChartViewport';

const LABEL_WIDTH = FRAME_INSETS.left;
const LABEL_HEIGHT = FRAME_INSETS.bottom;

type Edge = 'left' | 'right' | 'bottom';

export interface ChartRulerProps extends NumberedChart {
  visibleRegion: CellRectangle;
  cellSize: number;
  liveViewport: SharedValue<Viewport>;
  errors?: ChartError[];
}

/** Row and stitch numbers. They follow the chart's edges, and stay at the frame's edges when it overflows. */
export const ChartRuler = memo(function ChartRuler({
  visibleRegion: {rowIndex, columnIndex, width, height},
  cellSize,
  liveViewport,
  errors,
  ...chart
}: ChartRulerProps): ReactElement {
  // Each label is an animated view, so only those within half a frame of the visible cells exist.
  const center = {
    rowIndex: rowIndex + Math.floor(height / 2),
    columnIndex: columnIndex + Math.floor(width / 2),
  };
  const region = getCentredRegion(chart, center, {width: 2 * width, height: 2 * height});
  return (
    <>
      <View
        className="absolute left-0 right-0 top-0 overflow-hidden"
        style={{bottom: FRAME_INSETS.bottom - 4}}>
        {(['left', 'right'] as const).flatMap(edge =>
          listLabelledRowIndices(chart, region, cellSize, edge).map(rowIndex => (
            <RulerLabel
              key={rowIndex}
              edge={edge}
              number={getRowNumber(chart, rowIndex)}
              cellOffset={chart.height - 1 - rowIndex}
              isInvalid={errors?.some(error => error.rowIndex === rowIndex)}
              liveViewport={liveViewport}
            />
          )),
        )}
      </View>
      <View
        className="absolute bottom-0 top-0 overflow-hidden"
        style={{left: LABEL_WIDTH / 2, right: LABEL_WIDTH / 2}}>
        {listLabelledStitchNumbers(chart, region, cellSize).map(number => (
          <RulerLabel
            key={number}
            edge="bottom"
            number={number}
            cellOffset={chart.width - number}
            liveViewport={liveViewport}
          />
        ))}
      </View>
    </>
  );
});

interface RulerLabelProps {
  edge: Edge;
  number: number;
  /** The number of cells above a row's label, or to the left of a stitch's. */
  cellOffset: number;
  isInvalid?: boolean;
  liveViewport: SharedValue<Viewport>;
}

const RulerLabel = memo(function RulerLabel({
  edge,
  number,
  cellOffset,
  isInvalid,
  liveViewport,
}: RulerLabelProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const {x, y, cellSize} = liveViewport.get();
    const centerOffset = (cellOffset + 0.5) * cellSize;
    if (edge === 'bottom')
      return {transform: [{translateX: x + centerOffset}, {translateY: -Math.max(y, 0)}]};
    return {
      transform: [
        {translateX: Math.max(x, 0) * (edge === 'left' ? 1 : -1)},
        {translateY: FRAME_INSETS.top + y + centerOffset - LABEL_HEIGHT / 2},
      ],
    };
  });
  return (
    <Animated.View
      style={[
        {position: 'absolute', [edge]: 0, width: LABEL_WIDTH, height: LABEL_HEIGHT, justifyContent: 'center'},
        animatedStyle,
      ]}>
      <AppText
        variant="caption"
        weight={isInvalid ? 'bold' : 'regular'}
        color={isInvalid ? 'error' : 'muted'}
        isTabular
        allowFontScaling={false}
        className={number < 1000 ? 'text-center text-[11px]' : 'text-center text-[9px]'}>
        {number}
      </AppText>
    </Animated.View>
  );
});
