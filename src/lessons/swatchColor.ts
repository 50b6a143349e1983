import type {YarnColorName} from '@styles/sceneColors';

import {LESSON_IDS, type LessonId} from './lessonIds';

/** An odd count, so that a colour does not repeat down a column of the two-column lesson grid. */
const SWATCH_COLOR_NAMES: readonly YarnColorName[] = ['sky', 'mustard', 'lilac', 'sage', 'coral'];

/** Returns the yarn colour of a stitch pattern's thumbnail and finished fabric. */
export function getSwatchColorName(lessonId: LessonId): YarnColorName {
  return SWATCH_COLOR_NAMES[LESSON_IDS.indexOf(lessonId) % SWATCH_COLOR_NAMES.length];
}
