import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@components/common/AppText';
import {formatDetailedStatus} from '@components/projects/statusText';
import {useTheme} from '@providers/ThemeProvider';
import type {ProjectSummary} from '@store/projects/summary';
import {mergeClasses} from '@styles/mergeClasses';

/** The status stays on one line, so that a count never changes the height. */
export function ProgressHeader({summary}: {summary: ProjectSummary}): ReactElement | null {
  const {t} = useTranslation('projects');
  const {language} = useTheme();
  const insets = useSafeAreaInsets();
  const {position} = summary;
  const hasTotal = position.totalRowCount !== null;
  if (!hasTotal && !position.inPattern) return null;
  const textProps = {
    weight: 'semibold',
    color: position.isComplete ? 'onPrimary' : 'onTint',
    isTabular: true,
    maxFontSizeMultiplier: 1.4,
  } as const;
  const isLongStatus = (position.inPattern?.link.repeatCount ?? 1) > 1;

  return (
    <View className="bg-tint50" style={{paddingLeft: insets.left, paddingRight: insets.right}}>
      <View
        className={mergeClasses(
          'absolute bottom-0 left-0 top-0',
          position.isComplete ? 'bg-primary' : 'rounded-r-2xl bg-tint300',
        )}
        style={{width: `${position.progress * 100}%`}}
      />
      <View className="min-h-10 flex-row items-center gap-2 px-4 py-1">
        <AppText
          {...textProps}
          variant={isLongStatus ? 'caption' : 'label'}

          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1">
          {formatDetailedStatus(t, summary, language)}
        </AppText>
        <AppText {...textProps} variant="caption">
          {hasTotal && `${Math.round(position.progress * 100)}%`}
        </AppText>
      </View>
    </View>
  );
}
