import {useMemo, useState, type ReactElement} from 'react';
import {View, type AccessibilityProps} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '@providers/ThemeProvider';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 8;

interface SliderProps extends AccessibilityProps {
  /** The thumb's position, from 0 to 1. It moves without a React render. */
  fraction: SharedValue<number>;
  tickFractions: number[];
  onScrub: (fraction: number) => void;
  onScrubEnd?: () => void;
  /** The screen reader's increment and decrement. */
  onStep: (direction: 1 | -1) => void;
}

/** Fills the remaining width of a row. */
export function Slider({
  fraction,
  tickFractions,
  onScrub,
  onScrubEnd,
  onStep,
  ...accessibilityProps
}: SliderProps): ReactElement {
  const {colors} = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateX: fraction.get() * trackWidth}]}));

  const gesture = useMemo(() => {
    const scrubToPointer = ({x}: {x: number}): void =>
      onScrub(clamp((x - THUMB_SIZE / 2) / trackWidth, 0, 1));
    return Gesture.Pan()
      .withTestId('scrub')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(scrubToPointer)
      .onUpdate(scrubToPointer)
      .onFinalize(() => onScrubEnd?.());
  }, [onScrub, onScrubEnd, trackWidth]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        {...accessibilityProps}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={({nativeEvent}) => setTrackWidth(Math.max(nativeEvent.layout.width - THUMB_SIZE, 1))}
        collapsable={false}
        style={{flex: 1, height: 44, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2}}>
        <View className="overflow-hidden rounded-full bg-tint200" style={{height: TRACK_HEIGHT}}>
          <Animated.View
            style={[{height: TRACK_HEIGHT, left: -trackWidth, backgroundColor: colors.primary}, offsetStyle]}
          />
          <Svg width={trackWidth} height={TRACK_HEIGHT} style={{position: 'absolute'}}>
            <Path
              d={tickFractions.map(tick => `M${(tick * trackWidth).toFixed(1)} 0v${TRACK_HEIGHT}`).join('')}
              stroke={colors.surface}
              strokeWidth={tickFractions.length > 30 ? 1 : 2}
            />
          </Svg>
        </View>
        <Animated.View style={[{position: 'absolute', left: 0}, offsetStyle]}>
          <View
            className="rounded-full border-[3px] border-surface bg-accent"
            style={{width: THUMB_SIZE, height: THUMB_SIZE}}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
