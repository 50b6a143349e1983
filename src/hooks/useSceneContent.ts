import type {ChartGrid} from '@chart/types';
import {useLessonTitle} from '@components/learn/useLessonTitle';
import {getStitchPatternChart} from '@lessons/catalog';
import {isStitchPatternId, type LessonId, type TechniqueLessonId} from '@lessons/lessonIds';
import type {SceneSource} from '@navigation/types';
import {useAppSelector} from '@store/hooks';
import {getKnittableGrid} from '@store/patternGrids';
import {selectPatternById} from '@store/patternsSlice';

export type SceneContent = {
  title: string;
  /** Null for a user's pattern. */
  lessonId: LessonId | null;
} & ({techniqueId: TechniqueLessonId; grid: null} | {techniqueId: null; grid: ChartGrid});

/** Resolves what a 3D screen shows. Returns null for a pattern that is missing or has row errors. */
export function useSceneContent(source: SceneSource): SceneContent | null {
  const getTitle = useLessonTitle();
  const patternId = 'patternId' in source ? source.patternId : null;
  const pattern = useAppSelector(state => (patternId ? selectPatternById(state, patternId) : undefined));

  if ('patternId' in source) {
    const grid = pattern && getKnittableGrid(pattern);
    return pattern && grid ? {title: pattern.name, lessonId: null, techniqueId: null, grid} : null;
  }
  const {lessonId} = source;
  const title = getTitle(lessonId);
  return isStitchPatternId(lessonId)
    ? {title, lessonId, techniqueId: null, grid: getStitchPatternChart(lessonId)}
    : {title, lessonId, techniqueId: lessonId, grid: null};
}
