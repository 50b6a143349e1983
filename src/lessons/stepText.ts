import {NOTATIONS} from '@chart/notation';
import {getRowRange} from '@engine/playback';
import type {Motion} from '@engine/types';
import {i18n} from '@i18n/i18n';

import {getStepCaption, type CaptionQuery} from './captions';
import type {TechniqueLessonId} from './lessonIds';

export interface StepText {
  heading: string;
  caption: string;
}

interface StepTextQuery extends Pick<CaptionQuery, 'language' | 'handedness'> {
  motion: Motion;
  stepIndex: number;
  /** Null when `motion` knits a chart. */
  techniqueId: TechniqueLessonId | null;
}

/** Returns what the Player shows for one step of a technique lesson or a chart. */
export function getStepText({motion, stepIndex, techniqueId, language, handedness}: StepTextQuery): StepText {
  const t = i18n.getFixedT(language, 'player');
  const {id, stitch} = motion.getStep(stepIndex);
  if (techniqueId) {
    return {
      heading: t('step', {number: stepIndex + 1, total: motion.stepCount}),
      caption: getStepCaption({lessonId: techniqueId, stepId: id, language, handedness}),
    };
  }
  const {operation, rowIndex, stitchIndex} = stitch!;
  const [start, end] = getRowRange(motion, rowIndex);
  const caption = t(`operations.${operation}`);
  return {
    heading: t('stitch', {
      number: stitchIndex + 1,
      total: end - start,
      name: NOTATIONS[language].abbreviations[operation],
    }),
    caption: stitchIndex === 0 && rowIndex > 0 ? t('afterTurn', {caption}) : caption,
  };
}
