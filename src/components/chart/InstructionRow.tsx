import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View, type ViewProps} from 'react-native';
import {formatInstructionProblem, type RowInstruction} from '@chart/instructions';
import {preventBreaksInTerms} from '@chart/lineBreaks';
import {AppText} from '@components/common/AppText';
import {useHasLargeText} from '@components/common/useHasLargeText';
import {useTheme} from '@providers/ThemeProvider';
import {mergeClasses} from '@styles/mergeClasses';
import {PlayBadge} from './PlayBadge';

export interface InstructionRowProps extends Pick<ViewProps, 'onLayout'> {
  row: RowInstruction;
  isHighlighted: boolean;
  onPress?: () => void;
}

export function InstructionRow({row, isHighlighted, onPress, onLayout}: InstructionRowProps): ReactElement {
  const {t} = useTranslation('chart');
  const {label, text, isUserText} = row;
  const problemText = formatInstructionProblem(row, useTheme().language);
  const stitchText = text.slice(label.length);
  const hasLargeText = useHasLargeText();
  const className = mergeClasses(
    'min-h-12 flex-row items-center gap-3 rounded-xl border border-border bg-surface px-4 py-3',
    isHighlighted && 'border-primary bg-tint50',
    problemText && 'border-error',
  );
  const stitchCount = row.stitchCount !== null && (
    <AppText variant="caption" color="muted" isTabular>
      {t('stitchCount', {count: row.stitchCount})}
    </AppText>
  );
  const content = (
    <>
      <View className="flex-1 gap-1">
        <AppText aria-label={text} isUserText={isUserText}>
          <AppText weight="bold" isUserText={isUserText} color={row.isWrongSide ? 'muted' : 'foreground'}>
            {label}
          </AppText>
          {isUserText ? stitchText : preventBreaksInTerms(stitchText)}
        </AppText>
        {problemText ? (
          <AppText variant="label" weight="semibold" color="error">
            {problemText}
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
      <PlayBadge />
    </Pressable>
  );
}
