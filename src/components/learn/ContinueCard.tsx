import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useHasLargeText} from '@components/common/useHasLargeText';
import {getLessonKind} from '@lessons/catalog';
import type {LessonId} from '@lessons/lessonIds';
import {getResumePosition} from '@lessons/resumePosition';
import {useTheme} from '@providers/ThemeProvider';
import {useFocusedSelector} from '@store/useFocusedSelector';
import {selectLessonSuggestion} from '@store/lessonSuggestion';
import {mergeClasses} from '@styles/mergeClasses';
import {LessonThumbnail} from './LessonThumbnail';
import {useLessonTitle} from './useLessonTitle';

export function ContinueCard({onOpen}: {onOpen: (lessonId: LessonId) => void}): ReactElement | null {
  const {t} = useTranslation(['learn', 'player']);
  const getTitle = useLessonTitle();
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const suggestion = useFocusedSelector(selectLessonSuggestion);
  if (!suggestion) return null;
  const {reason, lessonId, stepIndex} = suggestion;
  const {unit, number, total} = getResumePosition(lessonId, stepIndex);

  return (
    <Pressable
      role="button"
      onPress={() => onOpen(lessonId)}
      className={mergeClasses(
        'mx-4 mt-4 overflow-hidden rounded-2xl bg-tint100 active:opacity-70',
        hasLargeText ? 'flex-col-reverse' : 'flex-row',
      )}>
      <View className={mergeClasses('justify-center gap-0.5 p-4', !hasLargeText && 'flex-1')}>
        <AppText variant="label" weight="semibold" color="accent">
          {t(`suggestion.${reason}`)}
        </AppText>
        <AppText variant="title" weight="bold" color="onTint" className="leading-6">
          {getTitle(lessonId)}
        </AppText>
        <AppText variant="label" color="onTint" isTabular>
          {reason === 'resume' ? t(`player:${unit}`, {number, total}) : t(`kinds.${getLessonKind(lessonId)}`)}
        </AppText>
        {reason === 'resume' && (
          <View className="mt-2 h-1.5 flex-row overflow-hidden rounded-full bg-surface">
            <View className="rounded-full bg-primary" style={{flex: number}} />
            <View style={{flex: total - number}} />
          </View>
        )}
      </View>
      <LessonThumbnail
        lessonId={lessonId}
        className={mergeClasses('min-h-32 items-end justify-end p-2.5', !hasLargeText && 'w-2/5 max-w-56')}>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
          <Play size={20} color={colors.onPrimary} fill={colors.onPrimary} />
        </View>
      </LessonThumbnail>
    </Pressable>
  );
}
