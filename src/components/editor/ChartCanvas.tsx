import type {Dispatch, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path, Rect} from 'react-native-svg';
import {getChartBounds, getRowBounds} from '@chart/editing';
import type {EditorAction, EditorState} from '@chart/editorState';
import {formatBoxPath, formatViewBox, getPathBox, splitIntoBands} from '@chart/paths';
import {CELL_UNITS} from '@chart/symbols';
import type {ChartError} from '@chart/validation';
import {getMinCellSize, getVisibleRegion} from '@chart/viewport';
import {ChartCells} from '@components/chart/ChartCells';
import {ChartImage} from '@components/chart/ChartImage';
import {useTheme} from '@providers/ThemeProvider';
import {ChartRuler} from './ChartRuler';
import {useCanvasAccessibility} from './useCanvasAccessibility';
import {useCanvasGesture} from './useCanvasGesture';
import {FRAME_INSETS, type ChartViewport} from './useChartViewport';

interface ChartCanvasProps {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
  errors: ChartError[];
  chartViewport: ChartViewport;
}

/**
 * Android rasterizes each Svg into one bitmap, so none is larger than the frame. A gesture transforms
 * the bitmap of the visible cells; an overview of the whole chart fills what that uncovers.
 */
export function ChartCanvas({state, dispatch, errors, chartViewport}: ChartCanvasProps): ReactElement {
  const {colors} = useTheme();
  const {grid, selection, tool} = state;
  const {layout, viewport, liveViewport, isMeasured, measureCanvas} = chartViewport;
  const {gesture, isMoving} = useCanvasGesture(chartViewport, tool === 'move', dispatch);
  const accessibilityProps = useCanvasAccessibility(state, dispatch);

  const overviewCellSize = getMinCellSize(layout);
  const liveStyle = useAnimatedStyle(() => {
    const {x, y, cellSize} = liveViewport.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale: cellSize / overviewCellSize}]};
  });
  // The inverse of `liveStyle` at rest. React commits it together with the viewBox, so nothing jumps.
  const inverseTransform = [
    {scale: overviewCellSize / viewport.cellSize},
    {translateX: -viewport.x},
    {translateY: -viewport.y},
  ];

  const unitsPerDp = CELL_UNITS / viewport.cellSize;
  const viewBox = formatViewBox({
    x: -viewport.x * unitsPerDp,
    y: -viewport.y * unitsPerDp,
    width: layout.frame.width * unitsPerDp,
    height: layout.frame.height * unitsPerDp,
  });
  const errorPath = errors
    .map(({rowIndex}) => formatBoxPath(getPathBox(grid, getRowBounds(grid, rowIndex))))
    .join('');

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="chart-canvas"
        collapsable={false}
        style={styles.canvas}
        onLayout={measureCanvas}
        {...accessibilityProps}>
        {isMeasured && (
          <View aria-hidden style={styles.content}>
            <View style={styles.frame}>
              <Animated.View style={[styles.layer, liveStyle]}>
                {isMoving && (
                  <ChartImage grid={grid} region={getChartBounds(grid)} cellSize={overviewCellSize} />
                )}
                <View style={[styles.layer, {transform: inverseTransform}]}>
                  <Svg {...layout.frame} viewBox={viewBox}>
                    {splitIntoBands(getVisibleRegion(viewport, layout)).map((band, index) => (
                      <ChartCells key={index} grid={grid} cellSize={viewport.cellSize} {...band} />
                    ))}
                    {errorPath !== '' && (
                      <Path
                        d={errorPath}
                        fill={colors.error}
                        fillOpacity={0.09}
                        stroke={colors.error}
                        strokeWidth={unitsPerDp}
                      />
                    )}
                    {selection && (
                      <Rect
                        {...getPathBox(grid, selection)}
                        fill={colors.foreground}
                        fillOpacity={0.08}
                        stroke={colors.foreground}
                        strokeWidth={2.5 * unitsPerDp}
                        strokeLinejoin="round"
                      />
                    )}
                  </Svg>
                </View>
              </Animated.View>
            </View>
            <ChartRuler
              chart={layout.chart}
              cellSize={viewport.cellSize}
              liveViewport={liveViewport}
              errors={errors}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {flex: 1},
  content: {flex: 1, pointerEvents: 'none'},
  frame: {position: 'absolute', overflow: 'hidden', ...FRAME_INSETS},
  layer: {position: 'absolute', inset: 0, transformOrigin: 'left top'},
});
