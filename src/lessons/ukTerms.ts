import type {Language} from '@constants/languages';

import type {LessonId} from './lessonIds';

/** English titles use US terms. These are the lessons that British patterns name differently. */
export const UK_TERMS: Partial<Record<LessonId, string>> = {
  'bind-off': 'cast off',
  'single-crochet': 'double crochet',
  'half-double-crochet': 'half treble',
  'double-crochet': 'treble',
  'crochet-increase': '2 dc in one stitch',
  'crochet-decrease': 'dc2tog',
  stockinette: 'stocking stitch',
  seed: 'moss stitch',
  'irish-moss': 'double moss stitch',
};

export function getUkSubtitle(id: LessonId, language: Language): string | undefined {
  return language === 'en' && UK_TERMS[id] ? `UK: ${UK_TERMS[id]}` : undefined;
}
