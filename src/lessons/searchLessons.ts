import type {Handedness} from '@constants/appearance';
import type {Language} from '@constants/languages';

import {LESSON_IDS, type LessonId} from './lessonIds';
import {LessonIndex} from './search/LessonIndex';
import {rankLessons} from './search/rankLessons';

/** Bounds the cost of pasted text. */
const MAX_QUERY_LENGTH = 80;
const INDEXING_SLICE_MS = 8;

let cachedIndex: LessonIndex | undefined;

/** Returns the matching lessons, best first, or all of them for a blank `query`. */
export function searchLessons(
  query: string,
  language: Language,
  handedness: Handedness = 'right',
): readonly LessonId[] {
  if (query.trim() === '') return LESSON_IDS;
  const index = getIndex(language, handedness);
  while (!index.isComplete) index.addNextLesson();
  return rankLessons(index, query.trim().slice(0, MAX_QUERY_LENGTH));
}

/** Builds the index in short timer tasks, ahead of the first query. Returns a function that cancels the rest. */
export function prepareLessonSearch(language: Language, handedness: Handedness): () => void {
  let timer = setTimeout(indexSlice, 0);

  function indexSlice(): void {
    const deadline = Date.now() + INDEXING_SLICE_MS;
    const index = getIndex(language, handedness);
    while (!index.isComplete && Date.now() < deadline) index.addNextLesson();
    if (!index.isComplete) timer = setTimeout(indexSlice, 0);
  }

  return () => clearTimeout(timer);
}

function getIndex(language: Language, handedness: Handedness): LessonIndex {
  if (cachedIndex?.language !== language || cachedIndex.handedness !== handedness) {
    cachedIndex = new LessonIndex(language, handedness);
  }
  return cachedIndex;
}
