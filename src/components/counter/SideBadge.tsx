import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {formatStatus} from '@components/projects/statusText';
import {useTheme} from '@providers/ThemeProvider';
import type {ProjectSummary} from '@store/projects/summary';

const TONES = {
  plain: {background: 'tint300', color: 'onTint'},
  wrong: {background: 'onTint', color: 'surface'},
  complete: {background: 'primary', color: 'onPrimary'},
} as const;

/** Names the side that faces the knitter, if there is one. Its arrow points the way that the chart row is read. */
export function SideBadge({summary}: {summary: ProjectSummary}): ReactElement | null {
  const {t} = useTranslation('projects');
  const {colors} = useTheme();
  const {currentRow, unit, inPattern} = summary.position;
  const isComplete = inPattern?.stage === 'complete';
  const side = isComplete ? null : summary.position.side;
  const {background, color} = TONES[isComplete ? 'complete' : side === 'wrong' ? side : 'plain'];
  const iconProps = {size: 18, strokeWidth: 2.5, color: colors[color]};

  function getLabel(): string {
    if (isComplete) return formatStatus(t, summary);
    if (currentRow === 0) return t(`${unit}.startHint`);
    return side ? t(`counter.${side}Side`) : t('counter.inTheRound');
  }

  if (!isComplete && !side && unit === 'row' && currentRow > 0) return null;
  const label = getLabel();
  return (
    <View
      accessible
      aria-label={side ? `${label}, ${t(`counter.direction.${side}Side`)}` : label}
      className="max-w-full flex-row items-center gap-2 rounded-3xl px-4 py-1.5"
      style={{backgroundColor: colors[background]}}>
      {isComplete && <PartyPopper {...iconProps} />}
      {!isComplete && unit === 'round' && currentRow > 0 && <RotateCw {...iconProps} />}
      {side === 'right' && <ArrowLeft {...iconProps} />}
      <AppText
        weight="semibold"
        color={color}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink">
        {label}
      </AppText>
      {side === 'wrong' && <ArrowRight {...iconProps} />}
    </View>
  );
}
