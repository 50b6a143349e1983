import {getWorkedColumns} from '@chart/operations';

import {getLesson} from './catalog';
import type {LessonId} from './lessonIds';

interface ResumePosition {
  unit: 'step' | 'row';
  /** In [1, total]. */
  number: number;
  total: number;
}

/** Describes a saved stepIndex: in steps for a technique lesson, and in rows for a stitch pattern. */
export function getResumePosition(lessonId: LessonId, stepIndex: number): ResumePosition {
  const {stepIds, chart} = getLesson(lessonId);
  if (!chart) return {unit: 'step', number: Math.min(stepIndex + 1, stepIds.length), total: stepIds.length};
  let rowCount = 0;
  for (let stepCount = 0; stepCount <= stepIndex && rowCount < chart.height; rowCount++) {
    stepCount += getWorkedColumns(chart, rowCount).length;
  }
  return {unit: 'row', number: rowCount, total: chart.height};
}
