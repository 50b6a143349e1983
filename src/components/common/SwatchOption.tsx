import Check from 'lucide-react-native/icons/check';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import {mergeClasses} from '@styles/mergeClasses';
import {AppText} from './AppText';

interface SwatchOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  className?: string;
  /** The picture, with a corner radius of 12. */
  children: ReactNode;
}

export function SwatchOption({
  label,
  isSelected,
  onPress,
  className,
  children,
}: SwatchOptionProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses('gap-1 active:opacity-70', className)}>
      <View
        className={mergeClasses(
          'rounded-2xl border-2 p-0.5',
          isSelected ? 'border-accent' : 'border-transparent',
        )}>
        {children}
        {isSelected && (
          <View className="absolute bottom-1.5 right-1.5 h-5 w-5 items-center justify-center rounded-full bg-accent">
            <Check size={13} strokeWidth={3.5} color={colors.surface} />
          </View>
        )}
      </View>
      <AppText
        variant="label"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'foreground' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
