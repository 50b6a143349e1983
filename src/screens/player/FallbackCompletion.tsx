import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIgnoreSecondTap} from '@components/common/DoubleTapGuard';
import {PillButton} from '@components/common/PillButton';
import {ActionCard} from '@components/player/ActionCard';
import {useLessonCompletion} from '@hooks/useLessonCompletion';
import type {LessonId} from '@lessons/lessonIds';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {lessonWatched, selectLessonProgress} from '@store/progressSlice';

/** Completes a lesson that was followed in writing, because the scene could not be drawn. */
export function FallbackCompletion({lessonId}: {lessonId: LessonId}): ReactElement {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  const ignoreSecondTap = useIgnoreSecondTap();
  const isWatched = useAppSelector(state => selectLessonProgress(state, lessonId)?.watched);
  const getCompletionCard = useLessonCompletion();

  function completeLesson(): void {
    ignoreSecondTap();
    dispatch(lessonWatched(lessonId));
  }

  if (isWatched) return <ActionCard {...getCompletionCard(lessonId)} />;
  return <PillButton icon={Check} label={t('fallback.markComplete')} onPress={completeLesson} />;
}
