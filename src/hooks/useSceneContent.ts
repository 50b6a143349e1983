import {useMemo} from 'react';
import type {ChartGrid} from '@chart/types';
import {isChartValid} from '@chart/validation';
import {useLessonTitle} from '@components/learn/useLessonTitle';
import {getStitchPatternChart} from '@lessons/catalog';
import {isStitchPatternId, type LessonId, type TechniqueLessonId} from '@lessons/lessonIds';
import type {SceneSource} from '@navigation/types';
import {useAppSelector} from '@store/hooks';
import {selectPatternById, selectPatternGrid} from '@store/patternsSlice';

export type SceneContent = {
  title: string;
  /** Null for a user's pattern. */
  lessonId: LessonId | null;
} & ({techniqueId: TechniqueLessonId; grid: null} | {techniqueId: null; grid: ChartGrid});

/** Resolves what a 3D screen shows. Returns null for a pattern that is missing or has row errors. */
export function useSceneContent(source: SceneSource): SceneContent | null {
  const getTitle = useLessonTitle();
  const patternId = 'patternId' in source ? source.patternId : null;
  const name = useAppSelector(state => (patternId ? selectPatternById(state, patternId)?.name : undefined));
  const grid = useAppSelector(state => (patternId ? selectPatternGrid(state, patternId) : undefined));
  const validGrid = useMemo(() => (grid && isChartValid(grid) ? grid : null), [grid]);

  if ('patternId' in source) {
    return name && validGrid ? {title: name, lessonId: null, techniqueId: null, grid: validGrid} : null;
  }
  const {lessonId} = source;
  const title = getTitle(lessonId);
  return isStitchPatternId(lessonId)
    ? {title, lessonId, techniqueId: null, grid: getStitchPatternChart(lessonId)}
    : {title, lessonId, techniqueId: lessonId, grid: null};
}
