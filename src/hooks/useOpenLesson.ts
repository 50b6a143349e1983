import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {isStitchPatternId, type LessonId} from '@lessons/lessonIds';
import type {RootNavigation} from '@navigation/types';

export function useOpenLesson(): (lessonId: LessonId) => void {
  const navigation = useNavigation<RootNavigation>();
  return useCallback(
    (lessonId: LessonId) => {
      if (isStitchPatternId(lessonId)) navigation.navigate('StitchPatternDetail', {lessonId});
      else navigation.navigate('Player', {source: {lessonId}});
    },
    [navigation],
  );
}
