import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import {AppText} from '../common/AppText';

/** The maximum text scale in a screen's footer, which does not scroll and must leave the content visible. */
export const PINNED_FONT_SCALE = 1.3;

interface FormMessageProps {
  icon: LucideIcon;
  color: 'muted' | 'error';
  message: string;
  /** True in a screen's footer. */
  isPinned?: boolean;
}

export function FormMessage({icon: Icon, color, message, isPinned = false}: FormMessageProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View className="flex-row gap-2.5 p-1">
      <Icon size={20} color={colors[color]} />
      <AppText
        role={color === 'error' ? 'alert' : undefined}
        variant="label"
        color={color}
        {...(isPinned && {maxFontSizeMultiplier: PINNED_FONT_SCALE})}
        className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
