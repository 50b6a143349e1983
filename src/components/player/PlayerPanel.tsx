import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {Chip} from '@components/common/Chip';
import type {PlaybackController} from '@store/PlaybackController';
import {getSliderRange, SLIDER_SCOPES} from './sliderRange';
import {SpeedSelector} from './SpeedSelector';
import {StepSlider} from './StepSlider';
import {TransportControls} from './TransportControls';
import {useSceneLayout} from './useSceneLayout';

interface PlayerPanelProps {
  playback: PlaybackController;
  stepIndex: number;
  heading: string;
  caption: string;
  onShowSteps: () => void;
}

/** Its height does not depend on the caption, so that the scene is not resized between steps. */
export function PlayerPanel({
  playback,
  stepIndex,
  heading,
  caption,
  onShowSteps,
}: PlayerPanelProps): ReactElement {
  const {t} = useTranslation('player');
  const {height, fontScale} = useWindowDimensions();
  const {isLandscape, isCompact} = useSceneLayout();
  const [scopeIndex, setScopeIndex] = useState(0);
  const scope = SLIDER_SCOPES[scopeIndex];
  const hasSmallText = isCompact && !isLandscape;
  const textHeight = Math.min((isCompact ? 86 : 116) * fontScale, height / 5);
  const spacing = isCompact ? 6 : 12;

  return (
    <View
      className="w-full max-w-2xl self-center px-4"
      style={[{paddingVertical: spacing}, isLandscape && {flexGrow: 1}]}>
      <View style={isLandscape ? {flexGrow: 1, height: 60} : {height: textHeight}}>
        <ScrollView key={caption} nestedScrollEnabled persistentScrollbar alwaysBounceVertical={false}>
          <AppText variant={hasSmallText ? 'caption' : 'label'} weight="bold" color="accent" isTabular>
            {heading}
          </AppText>
          <AppText variant={hasSmallText ? 'label' : 'body'}>{caption}</AppText>
        </ScrollView>
      </View>
      <View className="flex-row items-center gap-1">
        <StepSlider
          playback={playback}
          range={getSliderRange(playback.motion, stepIndex, scope)}
          stepIndex={stepIndex}
          valueText={heading}
        />
        {playback.motion.rowStartIndices.length > 0 && (
          <Chip
            icon={scope === 'stitch' ? ZoomOut : ZoomIn}
            label={t(`scope.${scope}`)}
            aria-label={t('scope.label', {scope: t(`scope.${scope}`)})}
            onPress={() => setScopeIndex((scopeIndex + 1) % SLIDER_SCOPES.length)}
            className="min-w-24"
          />
        )}
      </View>
      <View style={{gap: spacing}}>
        <TransportControls playback={playback} isCompact={isCompact} onShowSteps={onShowSteps} />
        <SpeedSelector />
      </View>
    </View>
  );
}
