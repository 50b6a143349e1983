import {useMemo, useState, type Dispatch} from 'react';
import {Gesture, State, type ComposedGesture, type PanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import type {EditorAction} from '@chart/editorState';
import {
  clampViewport,
  getCellAtPoint,
  getRulerPosition,
  zoomViewport,
  type Viewport,
  type ViewportLayout,
} from '@chart/viewport';
import {FRAME_INSETS, type ChartViewport} from './useChartViewport';

/** One finger draws a stroke, or pans with the move tool; two fingers pan and zoom. */
export function useCanvasGesture(
  {layout, viewport, liveViewport, commitViewport}: ChartViewport,
  isMoveTool: boolean,
  dispatch: Dispatch<EditorAction>,
): {gesture: ComposedGesture; isMoving: boolean} {
  const [isMoving, setIsMoving] = useState(false);

  const gesture = useMemo(() => {
    const startMoving = (): void => {
      'worklet';
      scheduleOnRN(setIsMoving, true);
    };
    const stopMoving = (): void => {
      'worklet';
      scheduleOnRN(commitViewport, liveViewport.get());
      scheduleOnRN(setIsMoving, false);
    };
    const pan = Gesture.Pan()
      .minPointers(isMoveTool ? 1 : 2)
      .averageTouches(true)
      .onStart(startMoving)
      .onChange(({changeX, changeY}) => {
        const {x, y, cellSize} = liveViewport.get();
        liveViewport.set(clampViewport({x: x + changeX, y: y + changeY, cellSize}, layout));
      })
      .onEnd(stopMoving);
    const pinch = Gesture.Pinch()
      .onStart(startMoving)
      .onChange(({scaleChange, focalX, focalY}) => {
        const focus = {x: focalX - FRAME_INSETS.left, y: focalY - FRAME_INSETS.top};
        liveViewport.set(zoomViewport(liveViewport.get(), layout, scaleChange, focus));
      })
      .onEnd(stopMoving);
    return Gesture.Simultaneous(
      createStrokeGesture(viewport, layout, dispatch).enabled(!isMoveTool),
      pan,
      pinch,
    );
  }, [commitViewport, dispatch, isMoveTool, layout, liveViewport, viewport]);

  return {gesture, isMoving};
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
