import type {Handedness} from '@constants/appearance';
import type {Language} from '@constants/languages';
import {CAPTION_TABLES} from '@i18n/captionTables';

import type {TechniqueLessonId} from './lessonIds';

export interface CaptionQuery {
  lessonId: TechniqueLessonId;
  stepId: string;
  language: Language;
  handedness: Handedness;
}

/** The English table defines a lesson's steps and their order. */
export function getStepIds(lessonId: TechniqueLessonId): string[] {
  return Object.keys(CAPTION_TABLES.en.lessons[lessonId] ?? {});
}

/** Returns the values of `{{left}}` and `{{right}}`. A left-handed scene is mirrored, so they swap. */
export function getSideWords(language: Language, handedness: Handedness): {left: string; right: string} {
  const {sides} = CAPTION_TABLES[language];
  return handedness === 'right' ? sides : {left: sides.right, right: sides.left};
}

/** Falls back to English. */
export function getStepCaption({lessonId, stepId, language, handedness}: CaptionQuery): string {
  for (const tableLanguage of [language, 'en'] as const) {
    const template = CAPTION_TABLES[tableLanguage].lessons[lessonId]?.[stepId];
    if (template === undefined) continue;
    const {left, right} = getSideWords(tableLanguage, handedness);
    return template.replaceAll('{{left}}', left).replaceAll('{{right}}', right);
  }
  throw new Error(`No caption for lessonId=${lessonId}, stepId=${stepId}`);
}
