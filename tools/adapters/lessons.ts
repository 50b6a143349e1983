import {getLesson, type Lesson} from '@lessons/catalog';
import {LESSON_IDS} from '@lessons/lessonIds';

export function listLessons(): Pick<Lesson, 'id' | 'kind' | 'chart'>[] {
  return LESSON_IDS.map(getLesson).map(({id, kind, chart}) => ({id, kind, chart}));
}

export {searchLessons} from '@lessons/searchLessons';
