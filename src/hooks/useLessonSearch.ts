import {useEffect, useMemo} from 'react';
import type {LessonId} from '@lessons/lessonIds';
import {prepareLessonSearch, searchLessons} from '@lessons/searchLessons';
import {useAppSelector} from '@store/hooks';
import {selectLanguage} from '@store/settingsSlice';

/** Returns the lessons that match `query`, best first. The index is built while the keyboard opens. */
export function useLessonSearch(query: string): readonly LessonId[] {
  const language = useAppSelector(selectLanguage);
  const handedness = useAppSelector(state => state.settings.handedness);
  useEffect(() => prepareLessonSearch(language, handedness), [language, handedness]);
  return useMemo(() => searchLessons(query, language, handedness), [query, language, handedness]);
}
