import {useTranslation} from 'react-i18next';
import type {LessonId} from '@lessons/lessonIds';
import {useAppSelector} from '@store/hooks';
import {selectSettings} from '@store/settingsSlice';

/** A mirrored increase or decrease leans the other way, so its lesson has a `mirroredTitle` for left-handed users. */
export function useLessonTitle(): (lessonId: LessonId) => string {
  const {t} = useTranslation('lessons');
  const handedness = useAppSelector(state => selectSettings(state).handedness);
  return lessonId => {
    const title = t(`${lessonId}.title`);
    return handedness === 'left' ? t(`${lessonId}.mirroredTitle`, {defaultValue: title}) : title;
  };
}
