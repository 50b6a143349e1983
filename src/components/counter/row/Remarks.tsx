import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';

export function Remarks({texts}: {texts: string[]}): ReactElement | null {
  const {colors} = useTheme();
  if (texts.length === 0) return null;
  return (
    <View className="flex-row items-center gap-2 rounded-lg bg-tint100 px-2.5 py-1.5">
      <View>
        <Info size={16} color={colors.onTint} />
      </View>
      <AppText
        variant="label"
        weight="semibold"
        color="onTint"
        isUserText
        maxFontSizeMultiplier={1.4}
        className="flex-1">
        {texts.join('\n')}
      </AppText>
    </View>
  );
}
