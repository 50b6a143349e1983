import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useColumnCount} from '@components/common/useColumnCount';
import {isStitchPatternId, type LessonId} from '@lessons/lessonIds';
import {buildLessonList, type LessonListItem} from '@lessons/lessonList';
import {searchLessons} from '@lessons/searchLessons';
import type {StitchPatternGroup} from '@lessons/stitchPatterns';
import type {RootNavigation} from '@navigation/types';
import {useAppSelector} from '@store/hooks';
import {selectLanguage} from '@store/settingsSlice';

interface LearnState {
  items: LessonListItem[];
  columnCount: number;
  /** null while the search field is closed. */
  query: string | null;
  setQuery(query: string | null): void;
  group: StitchPatternGroup | null;
  setGroup(group: StitchPatternGroup | null): void;
  openLesson(lessonId: LessonId): void;
  playLesson(lessonId: LessonId): void;
}

export function useLearn(): LearnState {
  const navigation = useNavigation<RootNavigation>();
  const language = useAppSelector(selectLanguage);
  const columnCount = useColumnCount();
  const [query, setQuery] = useState<string | null>(null);
  const [group, setGroup] = useState<StitchPatternGroup | null>(null);

  const items = useMemo(
    () => buildLessonList(searchLessons(query ?? '', language), query === null ? group : null, columnCount),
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
    query,
    setQuery,
    group,
    setGroup,
    openLesson,
    playLesson: lessonId => navigation.navigate('Player', {source: {lessonId}}),
  };
}
