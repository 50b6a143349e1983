import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';
import type {Project} from '@storage/projectsCollection';
import {getDueOccurrences} from '@store/projects/reminders';

export function DueReminders({project}: {project: Project}): ReactElement[] {
  const {colors} = useTheme();
  return getDueOccurrences(project.reminders, project.currentRow).map(
    ({message, number, totalCount}, index) => (
      <View
        key={index}
        accessible
        role="alert"

        className="min-h-11 flex-row items-center gap-2.5 rounded-xl bg-primary px-3.5 py-2">
        <View>
          <BellRing size={20} color={colors.onPrimary} />
        </View>
        <AppText weight="semibold" color="onPrimary" isUserText className="flex-1">
          {message}
        </AppText>
        {totalCount !== 1 && (
          <AppText variant="label" weight="semibold" color="onPrimary" isTabular>
            {totalCount === null ? `#${number}` : `${number}/${totalCount}`}
          </AppText>
        )}
      </View>
    ),
  );
}
