import {useNavigation} from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Chip} from '@components/common/Chip';
import type {RootNavigation} from '@navigation/types';
import {useTheme} from '@providers/ThemeProvider';
import type {PatternPosition} from '@store/projects/position';
import {mapRowLessons} from './rowLessons';

/** Each abbreviation of the row, which opens its lesson. */
export function LessonChips({inPattern}: {inPattern: PatternPosition}): ReactElement {
  const {t} = useTranslation('chart');
  const {language} = useTheme();
  const navigation = useNavigation<RootNavigation>();
  return (
    <View className="-mx-3.5 -my-1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-3.5">
          {Array.from(mapRowLessons(inPattern, language), ([term, lessonId]) => (
            <Chip
              key={term}
              icon={CirclePlay}
              label={term}
              accessibilityHint={t('openLesson')}
              onPress={() => navigation.navigate('Player', {source: {lessonId}})}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
