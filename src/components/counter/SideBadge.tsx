import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';
import type {ProjectPosition} from '@store/projects/position';

const BADGES = {
  notStarted: {labelKey: 'counter.startHint', background: 'tint300', color: 'onTint'},
  rightSide: {labelKey: 'counter.rightSide', background: 'tint300', color: 'onTint'},
  wrongSide: {labelKey: 'counter.wrongSide', background: 'onTint', color: 'surface'},
  complete: {labelKey: 'status.patternComplete', background: 'primary', color: 'onPrimary'},
} as const;

/** Names the side that faces the knitter. Its arrow points the way that the chart row is read. */
export function SideBadge({
  position: {side, isComplete, chartRow},
}: {
  position: ProjectPosition;
}): ReactElement {
  const {t} = useTranslation('projects');
  const {colors} = useTheme();
  const state = isComplete && chartRow ? 'complete' : (side ?? 'notStarted');
  const {labelKey, background, color} = BADGES[state];
  const direction = state === side && t(`counter.direction.${side}`);
  const iconProps = {size: 18, strokeWidth: 2.5, color: colors[color]};
  return (
    <View
      accessible

      aria-label={[t(labelKey), direction].filter(Boolean).join(', ')}
      className="max-w-full flex-row items-center gap-2 rounded-3xl px-4 py-1.5"
      style={{backgroundColor: colors[background]}}>
      {state === 'complete' && <PartyPopper {...iconProps} />}
      {state === 'rightSide' && <ArrowLeft {...iconProps} />}
      <AppText
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink">
        {t(labelKey)}
      </AppText>
      {state === 'wrongSide' && <ArrowRight {...iconProps} />}
    </View>
  );
}
