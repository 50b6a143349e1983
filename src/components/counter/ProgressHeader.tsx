import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@components/common/AppText';
import {formatDetailedStatus} from '@components/projects/statusText';
import {useTheme} from '@providers/ThemeProvider';
import type {ProjectPosition} from '@store/projects/position';
import {mergeClasses} from '@styles/mergeClasses';

export function ProgressHeader({position}: {position: ProjectPosition}): ReactElement | null {
  const {t} = useTranslation('projects');
  const {language} = useTheme();
  const insets = useSafeAreaInsets();
  if (position.totalRowCount === null) return null;
  const textProps = {
    weight: 'semibold',
    color: position.isComplete ? 'onPrimary' : 'onTint',
    isTabular: true,
    maxFontSizeMultiplier: 1.4,
  } as const;
  const isLongStatus = (position.chartRow?.repeatCount ?? 1) > 1;

  return (
    <View className="bg-tint50" style={{paddingLeft: insets.left, paddingRight: insets.right}}>
      <View
        className={mergeClasses(
          'absolute bottom-0 left-0 top-0',
          position.isComplete ? 'bg-primary' : 'rounded-r-2xl bg-tint300',
        )}
        style={{width: `${position.progress * 100}%`}}
      />
      <View className="min-h-9 flex-row items-center gap-2 px-4 py-1">
        <AppText
          {...textProps}
          variant={isLongStatus ? 'caption' : 'label'}

          className="flex-1">
          {formatDetailedStatus(t, position, language)}
        </AppText>
        <AppText {...textProps} variant="caption">
          {`${Math.round(position.progress * 100)}%`}
        </AppText>
      </View>
    </View>
  );
}
