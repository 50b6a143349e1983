import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {useLessonTitle} from '@components/learn/useLessonTitle';
import type {ActionCardProps} from '@components/player/ActionCard';
import {getNextLessonId} from '@lessons/catalog';
import type {LessonId} from '@lessons/lessonIds';
import type {RootNavigation} from '@navigation/types';

/** Returns a function that gives the card shown once a lesson is complete. */
export function useLessonCompletion(): (lessonId: LessonId) => ActionCardProps {
  const {t} = useTranslation('player');
  const getTitle = useLessonTitle();
  const navigation = useNavigation<RootNavigation>();
  return lessonId => {
    const header = {icon: Check, message: t('completion.lesson')};
    const nextLessonId = getNextLessonId(lessonId);
    if (!nextLessonId) {
      return {
        ...header,
        actionLabel: t('completion.allLessons'),
        onPress: () => navigation.popTo('Tabs', {screen: 'Learn'}),
      };
    }
    return {
      ...header,
      actionLabel: t('completion.nextLesson', {title: getTitle(nextLessonId)}),
      onPress: () => navigation.replace('Player', {source: {lessonId: nextLessonId}}),
    };
  };
}
