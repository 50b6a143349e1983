import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {RadioIndicator} from '@components/common/RadioIndicator';
import {useHasLargeText} from '@components/common/useHasLargeText';
import {formatPatternCaption} from '@components/patterns/patternCaption';
import {PatternThumbnail} from '@components/patterns/PatternThumbnail';
import {useTheme} from '@providers/ThemeProvider';
import type {Pattern} from '@storage/patternsCollection';

interface PatternRowProps {
  pattern: Pattern;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function PatternRow({pattern, isSelected, onPress}: PatternRowProps): ReactElement {
  const {colors, language} = useTheme();
  const hasLargeText = useHasLargeText();
  const isLink = isSelected === undefined;
  return (
    <Pressable
      role={isLink ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5 active:bg-tint50">
      {!hasLargeText && <PatternThumbnail pattern={pattern} size={52} />}
      <View className="flex-1">
        <AppText weight="semibold" isUserText numberOfLines={2}>
          {pattern.name}
        </AppText>
        <AppText variant="label" color="muted">
          {formatPatternCaption(pattern, language)}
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
