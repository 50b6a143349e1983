import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';
import type {Reminder} from '@storage/projectPartSchema';
import {getDueOccurrences} from '@store/projects/reminders';
import {touchStyles} from './touchStyles';

const TEXT_PROPS = {weight: 'semibold', color: 'onPrimary', maxFontSizeMultiplier: 1.4} as const;

/** Covers the top of its parent. It takes no space and no touches, so it can neither move nor swallow a count. */
export function DueReminders({reminders, row}: {reminders: Reminder[]; row: number}): ReactElement {
  const {colors} = useTheme();
  const {left, right} = useSafeAreaInsets();
  return (
    <View
      className="absolute left-0 right-0 top-0 bg-primary"
      style={[touchStyles.none, {paddingLeft: left, paddingRight: right}]}>
      {getDueOccurrences(reminders, row).map(({message, number, totalCount}, index) => (
        <View
          key={index}
          accessible
          role="alert"
          className="min-h-10 flex-row items-center gap-2.5 px-4 py-1.5">
          <View>
            <BellRing size={20} color={colors.onPrimary} />
          </View>
          <AppText {...TEXT_PROPS} isUserText className="flex-1">
            {message}
          </AppText>
          {totalCount !== 1 && (
            <AppText {...TEXT_PROPS} variant="label" isTabular>
              {totalCount === null ? `#${number}` : `${number}/${totalCount}`}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
