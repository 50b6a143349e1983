import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {formatChartError} from '@chart/descriptions';
import type {ChartValidation} from '@chart/validation';
import {AppText} from '@components/common/AppText';
import {Chip} from '@components/common/Chip';
import {useAnnouncement} from '@components/common/useAnnouncement';
import {useTheme} from '@providers/ThemeProvider';
import {mergeClasses} from '@styles/mergeClasses';

interface ValidationBannerProps {
  validation: ChartValidation;
  onPressRow: (rowIndex: number) => void;
  onOpenFabric: () => void;
}

/** Its height is constant, so that the chart never moves under a finger. Further messages scroll sideways. */
export const ValidationBanner = memo(function ValidationBanner({
  validation,
  onPressRow,
  onOpenFabric,
}: ValidationBannerProps): ReactElement {
  const {t} = useTranslation(['editor', 'chart', 'patterns', 'common']);
  const {colors, language} = useTheme();
  const {errors, doubleYarnOverRowIndices} = validation;
  const hasErrors = errors.length > 0;
  const messages = hasErrors
    ? errors.map(error => ({rowIndex: error.rowIndex, text: formatChartError(error, language)}))
    : doubleYarnOverRowIndices.map(rowIndex => ({
        rowIndex,
        text: t('chart:doubleYarnOver', {row: rowIndex + 1}),
      }));
  const firstText = messages[0]?.text;
  const StatusIcon = firstText ? Lightbulb : CircleCheck;

  useAnnouncement(firstText);

  return (
    <View
      className={mergeClasses(
        'h-11 flex-row items-center gap-2 border-b border-border pl-4',
        hasErrors ? 'bg-errorSurface' : 'bg-surface',
      )}>
      {hasErrors ? (
        <View
          accessible
          aria-label={t('patterns:errorCount', {count: errors.length})}
          className="min-w-5 items-center rounded-full bg-error px-1.5 py-0.5">
          <AppText variant="caption" weight="bold" color="onError" maxFontSizeMultiplier={1.5}>
            {errors.length}
          </AppText>
        </View>
      ) : (
        <StatusIcon size={20} color={colors.muted} />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{alignItems: 'center', gap: 16, paddingRight: 16}}>
        {messages.map(({rowIndex, text}) => (
          <Pressable
            key={rowIndex}
            role="button"
            accessibilityHint={t('showRow')}
            className="h-11 justify-center active:opacity-60"
            onPress={() => onPressRow(rowIndex)}>
            <AppText variant="label" weight="semibold" color={hasErrors ? 'error' : 'foreground'}>
              {text}
            </AppText>
          </Pressable>
        ))}
        {!firstText && (
          <AppText variant="label" color="muted">
            {t('valid')}
          </AppText>
        )}
      </ScrollView>
      {!hasErrors && (
        <Chip icon={Rotate3d} label={t('common:viewFabric')} className="mr-3" onPress={onOpenFabric} />
      )}
    </View>
  );
});
