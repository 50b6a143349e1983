import type {Language} from '@constants/languages';
import {lessons as LESSON_TABLES} from '@i18n/namespaces/lessons';
import {normalizeSearchText} from '@i18n/searchText';

import {ABBREVIATIONS} from './abbreviations';
import {LESSON_IDS, type LessonId} from './lessonIds';
import {UK_TERMS} from './ukTerms';

/** Matches every word of `query`. English names also match, since they appear in patterns worldwide. */
export function searchLessons(query: string, language: Language): readonly LessonId[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return LESSON_IDS;
  return LESSON_IDS.filter(id => {
    const texts = [
      id,
      LESSON_TABLES.en[id].title,
      ABBREVIATIONS[id],
      UK_TERMS[id],
      ...Object.values(LESSON_TABLES[language][id]),
    ];
    const text = normalizeSearchText(texts.join(' '));
    return words.every(word => text.includes(word));
  });
}
