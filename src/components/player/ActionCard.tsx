import type {LucideIcon} from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {IconButton} from '@components/common/IconButton';
import {useTheme} from '@providers/ThemeProvider';
import {mergeClasses} from '@styles/mergeClasses';
import {useSceneLayout} from './useSceneLayout';

export interface ActionCardProps {
  icon: LucideIcon;
  message: string;
  actionLabel: string;
  onPress: () => void;
  dismissal?: {label: string; onPress: () => void};
}

/** Offers one thing to do, before playback has started or after it has ended. */
export function ActionCard({
  icon: Icon,
  message,
  actionLabel,
  onPress,
  dismissal,
}: ActionCardProps): ReactElement {
  const {colors} = useTheme();
  const {isCompact} = useSceneLayout();
  const maxFontScale = isCompact ? 1.15 : 1.4;
  return (
    <View className="w-full max-w-md flex-row self-center rounded-2xl bg-surface">
      <Pressable
        role="button"
        onPress={onPress}
        className={mergeClasses(
          'flex-1 flex-row items-center gap-2 active:opacity-70',
          isCompact ? 'py-1 pl-3' : 'py-2.5 pl-4',
          !dismissal && 'pr-2.5',
        )}>
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Icon size={14} strokeWidth={2.5} color={colors.accent} />
            <AppText
              variant="caption"
              weight="semibold"
              color="accent"
              maxFontSizeMultiplier={maxFontScale}
              className="shrink">
              {message}
            </AppText>
          </View>
          <AppText
            variant={isCompact ? 'label' : 'body'}
            weight="semibold"
            numberOfLines={isCompact ? 1 : 2}
            maxFontSizeMultiplier={maxFontScale}>
            {actionLabel}
          </AppText>
        </View>
        <View
          className={mergeClasses(
            'items-center justify-center rounded-full bg-primary',
            isCompact ? 'h-8 w-8' : 'h-11 w-11',
          )}>
          <ArrowRight size={isCompact ? 18 : 22} color={colors.onPrimary} />
        </View>
      </Pressable>
      {dismissal && <IconButton icon={X} iconSize={20} color="muted" {...dismissal} />}
    </View>
  );
}
