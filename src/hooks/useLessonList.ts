import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useColumnCount} from '@components/common/useColumnCount';
import type {LessonId} from '@lessons/lessonIds';
import {buildLessonList, type LessonListItem} from '@lessons/lessonList';
import {searchLessons} from '@lessons/searchLessons';
import type {StitchPatternGroup} from '@lessons/stitchPatterns';
import type {RootNavigation} from '@navigation/types';
import {useAppSelector} from '@store/hooks';
import {selectLanguage} from '@store/settingsSlice';
import {useOpenLesson} from './useOpenLesson';

interface LessonListModel {
  items: LessonListItem[];
  columnCount: number;
  openLesson(lessonId: LessonId): void;
  playLesson(lessonId: LessonId): void;
}

/** Lists the lessons that match `query`. `group` filters only the stitch patterns. */
export function useLessonList(query: string, group: StitchPatternGroup | null): LessonListModel {
  const navigation = useNavigation<RootNavigation>();
  const language = useAppSelector(selectLanguage);
  const columnCount = useColumnCount();
  const openLesson = useOpenLesson();

  const items = useMemo(
    () => buildLessonList(searchLessons(query, language), group, columnCount),
    [query, language, group, columnCount],
  );

  return {
    items,
    columnCount,
    openLesson,
    playLesson: lessonId => navigation.navigate('Player', {source: {lessonId}}),
  };
}
