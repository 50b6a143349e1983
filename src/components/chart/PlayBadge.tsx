import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';

/** Marks a row that opens the Player. */
export function PlayBadge(): ReactElement {
  const {colors} = useTheme();
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-tint100">
      <Play size={12} color={colors.accent} fill={colors.accent} />
    </View>
  );
}
