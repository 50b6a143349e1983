import {useCallback, useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {clamp, useSharedValue} from 'react-native-reanimated';
import {Slider} from '@components/common/Slider';
import type {PlaybackController} from '@store/PlaybackController';
import type {SliderRange} from './sliderRange';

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
  const fraction = useSharedValue(0);
  const length = end - start;

  useEffect(() => {
    const moveThumb = (): void => fraction.set(clamp((playback.getPosition() - start) / length, 0, 1));
    moveThumb();
    return playback.subscribe(moveThumb);
  }, [playback, fraction, start, length]);

  const handleScrub = useCallback(
    (value: number) => playback.scrubPosition(start + value * length),
    [playback, start, length],
  );
  const handleScrubEnd = useCallback(() => playback.seekPosition(playback.getPosition()), [playback]);

  return (
    <Slider
      fraction={fraction}
      tickFractions={ticks.map(tick => (tick - start) / length)}
      aria-label={t('position')}
      aria-valuemin={1}
      aria-valuemax={playback.motion.stepCount}
      aria-valuenow={stepIndex + 1}
      aria-valuetext={valueText}
      onScrub={handleScrub}
      onScrubEnd={handleScrubEnd}
      onStep={direction => playback.seekPosition(stepIndex + direction)}
    />
  );
}
