import Hand from 'lucide-react-native/icons/hand';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {useAppSelector} from '@store/hooks';
import {selectSettings} from '@store/settingsSlice';

/** Tells a left-handed knitter how a pattern's rows differ from its chart. Renders nothing for others. */
export function LeftHandedNote(): ReactElement | null {
  const {t} = useTranslation('player');
  const {colors} = useTheme();
  const handedness = useAppSelector(state => selectSettings(state).handedness);
  if (handedness === 'right') return null;
  return (
    <View className="flex-row items-center gap-3 rounded-xl border border-border bg-surface px-4 py-3">
      <Hand size={20} color={colors.accent} />
      <AppText variant="label" className="flex-1">
        {t('leftHanded.pattern')}
      </AppText>
    </View>
  );
}
