import {useMemo, type Dispatch} from 'react';
import {Gesture, State, type ComposedGesture, type PanGesture} from 'react-native-gesture-handler';
import type {EditorAction} from '@chart/editorState';
import {getCellAtPoint, getRulerPosition, type Viewport, type ViewportLayout} from '@chart/viewport';
import {FRAME_INSETS, type ChartViewport} from '@components/chart/useChartViewport';
import {useViewportGesture} from '@components/chart/useViewportGesture';

/** One finger draws a stroke, or pans with the move tool; two fingers pan and zoom. */
export function useCanvasGesture(
  chartViewport: ChartViewport,
  isMoveTool: boolean,
  dispatch: Dispatch<EditorAction>,
): {gesture: ComposedGesture; isMoving: boolean} {
  const {layout, viewport} = chartViewport;
  const strokeGesture = useMemo(
    () => createStrokeGesture(viewport, layout, dispatch).enabled(!isMoveTool),
    [dispatch, isMoveTool, layout, viewport],
  );
  return useViewportGesture(chartViewport, isMoveTool ? 1 : 2, strokeGesture);
}

function createStrokeGesture(
  viewport: Viewport,
  layout: ViewportLayout,
  dispatch: Dispatch<EditorAction>,
): PanGesture {
  function dispatchTouch(type: 'strokeStarted' | 'strokeMoved', touch: {x: number; y: number}): void {
    const x = touch.x - FRAME_INSETS.left;
    const y = touch.y - FRAME_INSETS.top;
    const rulerPosition = getRulerPosition(viewport, layout, x, y);
    // Clamping keeps a stroke off the cells that lie outside the frame.
    const cellPosition = getCellAtPoint(
      viewport,
      layout.chart,
      Math.min(Math.max(x, 0), layout.frame.width - 1),
      Math.min(Math.max(y, 0), layout.frame.height - 1),
    );
    const position = type === 'strokeStarted' && rulerPosition ? rulerPosition : cellPosition;
    dispatch({type, position, isOnRuler: rulerPosition !== null});
  }

  return (
    Gesture.Pan()
      .withTestId('chart-stroke')
      .runOnJS(true)
      .minDistance(0)
      .onBegin(event => event.numberOfPointers <= 1 && dispatchTouch('strokeStarted', event))
      .onUpdate(event => dispatchTouch('strokeMoved', event))
      // With maxPointers(1), iOS would ignore a second finger instead of cancelling the stroke.
      .onTouchesDown(event => event.numberOfTouches > 1 && dispatch({type: 'strokeCancelled'}))
      // A tap never activates a pan and ends as FAILED.
      .onFinalize(event =>
        dispatch({type: event.state === State.CANCELLED ? 'strokeCancelled' : 'strokeEnded'}),
      )
  );
}
