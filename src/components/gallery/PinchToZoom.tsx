import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

const MAX_SCALE = 5;
const IDENTITY = {x: 0, y: 0, scale: 1};

/** Magnifies its children around the fingers during a pinch, and restores them on release. */
export function PinchToZoom({children}: PropsWithChildren): ReactElement {
  const anchor = useSharedValue({x: 0, y: 0});
  const transform = useSharedValue(IDENTITY);

  const pinch = Gesture.Pinch()
    .onStart(({focalX, focalY}) => anchor.set({x: focalX, y: focalY}))
    .onUpdate(event => {
      // The focal point jumps to the remaining finger when the other lifts.
      if (event.numberOfPointers < 2) return;
      const scale = clamp(event.scale, 1, MAX_SCALE);
      transform.set({
        x: event.focalX - anchor.get().x * scale,
        y: event.focalY - anchor.get().y * scale,
        scale,
      });
    })
    .onEnd(() => transform.set(withTiming({...IDENTITY})));

  const animatedStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{flex: 1, transformOrigin: 'left top'}, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
