import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import type {OrbitController} from '@renderer/OrbitController';

const RADIANS_PER_POINT = 0.008;

interface OrbitGestureOptions {
  orbit: OrbitController;
  width: number;
  height: number;
  onEnd: () => void;
  onDoubleTap: () => void;
}

/** One finger orbits; two zoom and pan. The callbacks use class instances, so they cannot be worklets. */
export function createOrbitGesture({
  orbit,
  width,
  height,
  onEnd,
  onDoubleTap,
}: OrbitGestureOptions): ComposedGesture {
  const unit = Math.min(width, height) / 2;
  return Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('orbit')
      .runOnJS(true)
      .averageTouches(true)
      // With maxPointers(1), iOS would ignore a second finger and keep orbiting during a pinch.
      .onChange(({numberOfPointers, changeX, changeY}) => {
        if (numberOfPointers > 1) orbit.panView(changeX / unit, -changeY / unit);
        else orbit.rotateView(-changeX * RADIANS_PER_POINT, changeY * RADIANS_PER_POINT);
      })
      .onEnd(onEnd),
    Gesture.Pinch()
      .withTestId('zoom')
      .runOnJS(true)
      .onChange(({scaleChange, focalX, focalY}) =>
        orbit.zoomView(scaleChange, (focalX - width / 2) / unit, (height / 2 - focalY) / unit),
      )
      .onEnd(onEnd),
    Gesture.Tap().withTestId('resetView').runOnJS(true).numberOfTaps(2).maxDistance(24).onStart(onDoubleTap),
  );
}
