import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';
import type {ProjectPosition} from '@store/projects/position';

/** Names the side that faces the knitter. Its arrow points the way that the chart row is read. */
export function SideBadge({
  position: {side, isComplete, chartRow},
}: {
  position: ProjectPosition;
}): ReactElement {
  const {t} = useTranslation('projects');
  const {colors} = useTheme();
  if (isComplete && chartRow) {
    return (
      <View className="h-12 w-12 items-center justify-center rounded-full bg-primary">
        <PartyPopper size={26} color={colors.onPrimary} />
      </View>
    );
  }
  const isWrongSide = side === 'wrongSide';
  const color = isWrongSide ? 'surface' : 'onTint';
  const label = t(`counter.${side ?? 'startHint'}`);
  return (
    <View
      accessible
      aria-label={side ? `${label}, ${t(`counter.direction.${side}`)}` : label}
      className="max-w-full flex-row items-center gap-2 rounded-3xl px-4 py-1.5"
      style={{backgroundColor: isWrongSide ? colors.onTint : colors.tint300}}>
      {side === 'rightSide' && <ArrowLeft size={18} strokeWidth={2.5} color={colors[color]} />}
      <AppText
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink">
        {label}
      </AppText>
      {isWrongSide && <ArrowRight size={18} strokeWidth={2.5} color={colors[color]} />}
    </View>
  );
}
