import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useColumnCount} from '@components/common/useColumnCount';
import {isStitchPatternId, type LessonId} from '@lessons/lessonIds';
import {buildLessonList, type LessonListItem} from '@lessons/lessonList';
import {searchLessons} from '@lessons/searchLessons';
import type {StitchPatternGroup} from '@lessons/stitchPatterns';
import type {RootNavigation} from '@navigation/types';
import {useAppSelector} from '@store/hooks';
import {selectLanguage} from '@store/settingsSlice';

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

  const items = useMemo(
    () => buildLessonList(searchLessons(query, language), group, columnCount),
    [query, language, group, columnCount],
  );

  const openLesson = useCallback(
    (lessonId: LessonId) => {
      if (isStitchPatternId(lessonId)) navigation.navigate('StitchPatternDetail', {lessonId});
      else navigation.navigate('Player', {source: {lessonId}});
    },
    [navigation],
  );

  return {
    items,
    columnCount,
    openLesson,
    playLesson: lessonId => navigation.navigate('Player', {source: {lessonId}}),
  };
}
