import {useCallback} from 'react';
import {loadMotion} from '@engine/loadMotion';
import {Viewport} from '@renderer/Viewport';
import {useAppStore} from '@store/hooks';
import {PlaybackController} from '@store/PlaybackController';
import {selectLessonProgress} from '@store/progressSlice';
import type {SceneContent} from './useSceneContent';
import {useSceneLoader, type SceneLoader} from './useSceneLoader';

export interface PlayerScene {
  playback: PlaybackController;
  viewport: Viewport;
}

/** Loads the motion, positioned at `rowIndex` if given, or else where an unwatched lesson was left. */
export function usePlayerLoader(
  {lessonId, techniqueId, grid}: SceneContent,
  rowIndex: number | undefined,
): SceneLoader<PlayerScene> {
  const store = useAppStore();
  const loadScene = useCallback((): PlayerScene => {
    const motion = loadMotion(grid ? {grid} : {lessonId: techniqueId});
    const progress = lessonId && selectLessonProgress(store.getState(), lessonId);
    const resumeIndex = progress && !progress.watched ? progress.lastStep : 0;
    const stepIndex = rowIndex === undefined ? resumeIndex : (motion.rowStartIndices[rowIndex] ?? 0);
    const playback = new PlaybackController(store, motion, stepIndex);
    const viewport = new Viewport(elapsedMs => playback.computeFrame(elapsedMs));
    playback.subscribe(() => viewport.requestFrame());
    return {playback, viewport};
  }, [store, lessonId, techniqueId, grid, rowIndex]);
  return useSceneLoader(loadScene);
}
