import {useMemo, useState} from 'react';
import {Gesture, type ComposedGesture, type PanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {clampViewport, zoomViewport} from '@chart/viewport';
import {FRAME_INSETS, type ChartViewport} from './useChartViewport';

/** Pans with at least `minPointerCount` fingers, and zooms with a pinch. `strokeGesture` runs alongside both. */
export function useViewportGesture(
  {layout, liveViewport, commitViewport}: ChartViewport,
  minPointerCount: number,
  strokeGesture?: PanGesture,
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
      .minPointers(minPointerCount)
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
    return Gesture.Simultaneous(...(strokeGesture ? [strokeGesture] : []), pan, pinch);
  }, [commitViewport, layout, liveViewport, minPointerCount, strokeGesture]);

  return {gesture, isMoving};
}
