import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '@providers/ThemeProvider';
import type {PlaybackController} from '@store/PlaybackController';
import type {SliderRange} from './sliderRange';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 8;

interface StepSliderProps {
  playback: PlaybackController;
  range: SliderRange;
  stepIndex: number;
  valueText: string;
}

/** Its thumb follows playback through a shared value, without a React render. */
export function StepSlider({
  playback,
  range: {start, end, ticks},
  stepIndex,
  valueText,
}: StepSliderProps): ReactElement {
  const {t} = useTranslation('player');
  const {colors} = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const thumbOffset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({transform: [{translateX: thumbOffset.get()}]}));
  const pointsPerStep = trackWidth / (end - start);

  useEffect(() => {
    const moveThumb = (): void =>
      thumbOffset.set((clamp(playback.getPosition(), start, end) - start) * pointsPerStep);
    moveThumb();
    return playback.subscribe(moveThumb);
  }, [playback, thumbOffset, start, end, pointsPerStep]);

  const gesture = useMemo(() => {
    const scrubToPointer = ({x}: {x: number}): void =>
      playback.scrubPosition(clamp(start + (x - THUMB_SIZE / 2) / pointsPerStep, start, end));
    return Gesture.Pan()
      .withTestId('scrub')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(scrubToPointer)
      .onUpdate(scrubToPointer)
      .onFinalize(() => playback.seekPosition(playback.getPosition()));
  }, [playback, start, end, pointsPerStep]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('position')}
        aria-valuemin={1}
        aria-valuemax={playback.motion.stepCount}
        aria-valuenow={stepIndex + 1}
        aria-valuetext={valueText}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          playback.seekPosition(stepIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({nativeEvent}) => setTrackWidth(Math.max(nativeEvent.layout.width - THUMB_SIZE, 1))}
        collapsable={false}
        style={{flex: 1, height: 44, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2}}>
        <View className="overflow-hidden rounded-full bg-tint200" style={{height: TRACK_HEIGHT}}>
          <Animated.View
            style={[{height: TRACK_HEIGHT, left: -trackWidth, backgroundColor: colors.primary}, offsetStyle]}
          />
          <Svg width={trackWidth} height={TRACK_HEIGHT} style={{position: 'absolute'}}>
            <Path
              d={ticks
                .map(tick => `M${((tick - start) * pointsPerStep).toFixed(1)} 0v${TRACK_HEIGHT}`)
                .join('')}
              stroke={colors.surface}
              strokeWidth={ticks.length > 30 ? 1 : 2}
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
