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

/** Falls back to English. A left-handed scene is mirrored, so its captions swap left and right. */
export function getStepCaption({lessonId, stepId, language, handedness}: CaptionQuery): string {
  for (const {lessons, sides} of [CAPTION_TABLES[language], CAPTION_TABLES.en]) {
    const template = lessons[lessonId]?.[stepId];
    if (template === undefined) continue;
    const [left, right] = handedness === 'right' ? [sides.left, sides.right] : [sides.right, sides.left];
    return template.replaceAll('{{left}}', left).replaceAll('{{right}}', right);
  }
  throw new Error(`No caption for lessonId=${lessonId}, stepId=${stepId}`);
}
