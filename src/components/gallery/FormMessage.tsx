import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import {AppText} from '../common/AppText';

interface FormMessageProps {
  icon: LucideIcon;
  color: 'muted' | 'error';
  message: string;
}

export function FormMessage({icon: Icon, color, message}: FormMessageProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View className="flex-row gap-2.5 p-1">
      <Icon size={20} color={colors[color]} />
      <AppText
        role={color === 'error' ? 'alert' : undefined}
        variant="label"
        color={color}
        className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
