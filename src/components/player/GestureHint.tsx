import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Pointer from 'lucide-react-native/icons/pointer';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {IconButton} from '@components/common/IconButton';
import {useTheme} from '@providers/ThemeProvider';
import {useSceneLayout} from './useSceneLayout';

const GESTURES = [
  {name: 'drag', Icon: Rotate3d},
  {name: 'pinch', Icon: Maximize2},
  {name: 'doubleTap', Icon: Pointer},
] as const;

export function GestureHint({onDismiss}: {onDismiss: () => void}): ReactElement {
  const {t} = useTranslation('player');
  const {colors} = useTheme();
  const {isCompact} = useSceneLayout();
  return (
    <View className="w-full max-w-md flex-row items-center self-center rounded-2xl bg-overlay pl-2">
      <View className="flex-1 flex-row gap-1 py-2">
        {GESTURES.map(({name, Icon}) => (
          <View key={name} className="flex-1 items-center gap-1">
            {!isCompact && <Icon size={20} color={colors.onOverlay} />}
            <AppText
              variant="caption"
              color="onOverlay"
              maxFontSizeMultiplier={isCompact ? 1.1 : 1.3}
              className="text-center">
              {t(`hint.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
      <IconButton icon={X} iconSize={20} color="onOverlay" label={t('hint.dismiss')} onPress={onDismiss} />
    </View>
  );
}
