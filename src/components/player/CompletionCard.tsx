import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';

export interface CompletionCardProps {
  message: string;
  actionLabel: string;
  onPress: () => void;
}

/** Offers what to do after playback has ended. */
export function CompletionCard({message, actionLabel, onPress}: CompletionCardProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="w-full max-w-md flex-row items-center gap-3 self-center rounded-2xl bg-surface py-2.5 pl-4 pr-3 active:opacity-80">
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Check size={14} strokeWidth={3} color={colors.accent} />
          <AppText variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={1.4}>
            {message}
          </AppText>
        </View>
        <AppText weight="semibold" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {actionLabel}
        </AppText>
      </View>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
        <ArrowRight size={22} color={colors.onPrimary} />
      </View>
    </Pressable>
  );
}
