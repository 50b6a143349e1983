import {createSelector} from '@reduxjs/toolkit';
import {LESSON_IDS, type LessonId} from '@lessons/lessonIds';
import {selectProgress} from './progressSlice';

export interface LessonSuggestion {
  reason: 'start' | 'resume' | 'next';
  lessonId: LessonId;
  stepIndex: number;
}

/** The last lesson if it is unfinished, else the next unwatched one. null once every lesson is watched. */
export const selectLessonSuggestion = createSelector(selectProgress, (progress): LessonSuggestion | null => {
  const entries = Object.values(progress);
  if (entries.length === 0) return {reason: 'start', lessonId: LESSON_IDS[0], stepIndex: 0};
  const latest = entries.reduce((first, second) => (second.updatedAt >= first.updatedAt ? second : first));
  if (!latest.watched) return {reason: 'resume', lessonId: latest.lessonId, stepIndex: latest.lastStep};
  const candidateIds = [...LESSON_IDS.slice(LESSON_IDS.indexOf(latest.lessonId)), ...LESSON_IDS];
  const lessonId = candidateIds.find(id => !progress[id]?.watched);
  return lessonId ? {reason: 'next', lessonId, stepIndex: 0} : null;
});
