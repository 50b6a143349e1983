import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ChartThumbnail} from '@components/chart/ChartThumbnail';
import {AppText} from '@components/common/AppText';
import {RadioIndicator} from '@components/common/RadioIndicator';
import {useHasLargeText} from '@components/common/useHasLargeText';
import {useTheme} from '@providers/ThemeProvider';
import type {Pattern} from '@storage/patternsCollection';
import {getPatternGrid} from '@store/patternsSlice';

interface PatternRowProps {
  pattern: Pattern;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function PatternRow({pattern, isSelected, onPress}: PatternRowProps): ReactElement {
  const {t} = useTranslation('chart');
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const grid = getPatternGrid(pattern);
  const isLink = isSelected === undefined;
  return (
    <Pressable
      role={isLink ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5 active:bg-tint50">
      {!hasLargeText && <ChartThumbnail grid={grid} size={52} />}
      <View className="flex-1">
        <AppText weight="semibold" isUserText numberOfLines={2}>
          {pattern.name}
        </AppText>
        <AppText variant="label" color="muted">
          {t('size', {width: grid.width, height: grid.height})}
        </AppText>
      </View>
      {isLink ? (
        <ChevronRight size={20} color={colors.outline} />
      ) : (
        <RadioIndicator isSelected={isSelected} />
      )}
    </Pressable>
  );
}
