import type {ChartGrid} from '@chart/types';

import {createClipMotion} from './clip/createClipMotion';
import {CHART_LESSONS} from './knitting/chartLessons';
import {createChartLessonMotion} from './knitting/createChartLessonMotion';
import {createChartMotion} from './knitting/createChartMotion';
import {createSwatchMotion} from './knitting/createSwatchMotion';
import {LESSON_CLIP_LOADERS} from './lessonClips';
import type {Motion} from './types';

/** `lessonId` names a technique lesson. A stitch pattern is played from its grid, which must be valid. */
export type MotionSource = {lessonId: string} | {grid: ChartGrid};

/** Does all the work needed before the first frame. */
export function loadMotion(source: MotionSource): Motion {
  if ('grid' in source) return createChartMotion(source.grid);
  const chartLesson = CHART_LESSONS[source.lessonId];
  if (chartLesson) return createChartLessonMotion(chartLesson);
  const loadClip = LESSON_CLIP_LOADERS[source.lessonId];
  if (!loadClip) throw new Error(`no motion for lessonId=${source.lessonId}`);
  const clip = loadClip();
  return clip.swatch ? createSwatchMotion(clip, clip.swatch) : createClipMotion(clip);
}
