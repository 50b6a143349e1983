import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View, type ViewProps} from 'react-native';
import type {RowInstruction} from '@chart/instructions';
import {preventBreaksInTerms} from '@chart/lineBreaks';
import {isRightSideRow} from '@chart/operations';
import {AppText} from '@components/common/AppText';
import {useHasLargeText} from '@components/common/useHasLargeText';
import {useTheme} from '@providers/ThemeProvider';
import {mergeClasses} from '@styles/mergeClasses';

interface InstructionRowProps extends Pick<ViewProps, 'onLayout'> {
  row: RowInstruction;
  error?: string;
  isHighlighted: boolean;
  onPress?: () => void;
}

export function InstructionRow({
  row,
  error,
  isHighlighted,
  onPress,
  onLayout,
}: InstructionRowProps): ReactElement {
  const {t} = useTranslation('chart');
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const className = mergeClasses(
    'min-h-12 flex-row items-center gap-3 rounded-xl border border-border bg-surface px-4 py-3',
    isHighlighted && 'border-primary bg-tint50',
    error && 'border-error',
  );
  const stitchCount = (
    <AppText variant="caption" color="muted" isTabular>
      {t('stitchCount', {count: row.stitchCount})}
    </AppText>
  );
  const content = (
    <>
      <View className="flex-1 gap-1">
        <AppText aria-label={row.text}>
          <AppText weight="bold" color={isRightSideRow(row.rowIndex) ? 'foreground' : 'muted'}>
            {row.label}
          </AppText>
          {preventBreaksInTerms(row.text.slice(row.label.length))}
        </AppText>
        {error ? (
          <AppText variant="label" weight="semibold" color="error">
            {error}
          </AppText>
        ) : null}
        {hasLargeText && stitchCount}
      </View>
      {!hasLargeText && stitchCount}
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-selected={isHighlighted} className={className} onLayout={onLayout}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-selected={isHighlighted}
      accessibilityHint={t('watchRow')}
      className={mergeClasses(className, 'gap-2 pr-3 active:opacity-60')}
      onLayout={onLayout}
      onPress={onPress}>
      {content}
      <View className="h-7 w-7 items-center justify-center rounded-full bg-tint100">
        <Play size={12} color={colors.accent} fill={colors.accent} />
      </View>
    </Pressable>
  );
}
