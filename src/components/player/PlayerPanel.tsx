import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {PlaybackController} from '@store/PlaybackController';
import {CaptionView} from './CaptionView';
import {SliderRow} from './SliderRow';
import {SpeedSelector} from './SpeedSelector';
import {StepByStepControls} from './StepByStepControls';
import {StepHeading} from './StepHeading';
import {TransportControls} from './TransportControls';
import {useSceneLayout} from './useSceneLayout';

/** In dp. Large text increases textHeight up to maxTextShare of the window's height. */
const METRICS = {
  regular: {textHeight: 96, maxTextShare: 1 / 5, controlHeight: 64, spacing: 12},
  compact: {textHeight: 80, maxTextShare: 1 / 7, controlHeight: 52, spacing: 4},
  split: {textHeight: 60, maxTextShare: 1 / 9, controlHeight: 44, spacing: 4},
};

interface PlayerPanelProps {
  playback: PlaybackController;
  stepIndex: number;
  heading: string;
  caption: string;
  /** Shown below the caption. */
  notes: string[];
  isStepByStep: boolean;
  onShowSteps: () => void;
  onShowOptions: () => void;
}

/** Its height depends on neither the caption nor the mode, so that the scene is never resized by them. */
export function PlayerPanel(props: PlayerPanelProps): ReactElement {
  const {playback, caption, notes, isStepByStep, onShowOptions} = props;
  const {height, fontScale} = useWindowDimensions();
  const {isLandscape, isCompact, isSplit} = useSceneLayout();
  const hasSmallText = isCompact && !isLandscape;
  const {textHeight, maxTextShare, controlHeight, spacing} =
    METRICS[isSplit ? 'split' : isCompact ? 'compact' : 'regular'];
  const captionHeight = Math.min(textHeight * fontScale, maxTextShare * height);

  return (
    <View
      className="w-full max-w-2xl self-center px-4"
      style={[{paddingTop: isCompact ? 0 : 4, paddingBottom: spacing}, isLandscape && {flexGrow: 1}]}>
      <StepHeading {...props} hasSmallText={hasSmallText} />
      <View style={isLandscape ? {flexGrow: 1, height: 48} : {height: captionHeight}}>
        <CaptionView key={caption} caption={caption} notes={notes} hasSmallText={hasSmallText} />
      </View>
      <SliderRow {...props} />
      <View style={{gap: spacing, marginTop: isCompact ? 0 : 4}}>
        {isStepByStep ? (
          <StepByStepControls playback={playback} height={controlHeight} />
        ) : (
          <TransportControls playback={playback} height={controlHeight} onShowOptions={onShowOptions} />
        )}
        <SpeedSelector />
      </View>
    </View>
  );
}
