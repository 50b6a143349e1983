import {useEffect} from 'react';
import {useAnnouncement} from '@components/common/useAnnouncement';
import {useScreenVisibility} from '@components/common/useScreenVisibility';
import type {LessonId} from '@lessons/lessonIds';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import type {PlaybackController} from '@store/PlaybackController';
import {selectPlayer} from '@store/playerSlice';
import {lessonStepReached, lessonWatched} from '@store/progressSlice';
import {useKeepAwakeWhileFocused} from './useKeepAwakeWhileFocused';

/** Saves a lesson's progress, announces captions, keeps the screen on, and pauses when it is hidden. */
export function usePlaybackEffects(
  playback: PlaybackController,
  lessonId: LessonId | null,
  caption: string,
): void {
  const dispatch = useAppDispatch();
  const {status, stepIndex} = useAppSelector(selectPlayer);
  const isActive = useScreenVisibility();
  const isPlaying = status === 'playing';
  const hasEnded = status === 'ended';

  useEffect(() => {
    if (lessonId) dispatch(hasEnded ? lessonWatched(lessonId) : lessonStepReached({lessonId, stepIndex}));
  }, [dispatch, lessonId, stepIndex, hasEnded]);

  useAnnouncement(caption);

  useEffect(() => {
    if (isPlaying && !isActive) playback.pause();
  }, [playback, isPlaying, isActive]);

  useKeepAwakeWhileFocused(isPlaying);
}
