import {useEffect} from 'react';
import {useScreenVisibility} from '@components/common/useScreenVisibility';
import type {LessonId} from '@lessons/lessonIds';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import type {PlaybackController} from '@store/PlaybackController';
import {selectPlayer} from '@store/playerSlice';
import {lessonStepReached, lessonWatched} from '@store/progressSlice';
import {useKeepAwakeWhileFocused} from './useKeepAwakeWhileFocused';

/** Saves a lesson's progress, keeps the screen on, and pauses when it is hidden. */
export function usePlaybackEffects(
  playback: PlaybackController,
  lessonId: LessonId | null,
  isStepByStep: boolean,
): void {
  const dispatch = useAppDispatch();
  const {status, stepIndex, isAtChosenRow} = useAppSelector(selectPlayer);
  const isActive = useScreenVisibility();
  const isPlaying = status === 'playing';
  const hasEnded = status === 'ended';

  useEffect(() => {
    if (!lessonId || isAtChosenRow) return;
    dispatch(hasEnded ? lessonWatched(lessonId) : lessonStepReached({lessonId, stepIndex}));
  }, [dispatch, lessonId, stepIndex, hasEnded, isAtChosenRow]);

  useEffect(() => {
    if (!isActive) playback.pause();
  }, [playback, isActive]);

  // The step-by-step mode waits while the learner's hands are busy.
  useKeepAwakeWhileFocused(isPlaying || (isStepByStep && !hasEnded));
}
