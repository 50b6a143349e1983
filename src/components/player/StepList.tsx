import type {ReactElement} from 'react';
import {Pressable, View, type ViewProps} from 'react-native';
import {AppText} from '@components/common/AppText';
import {getStepCaption, getStepIds} from '@lessons/captions';
import type {TechniqueLessonId} from '@lessons/lessonIds';
import {useAppSelector} from '@store/hooks';
import {selectSettings} from '@store/settingsSlice';
import {mergeClasses} from '@styles/mergeClasses';

interface StepListProps {
  lessonId: TechniqueLessonId;
  currentStepIndex?: number;
  onPressStep?: (stepIndex: number) => void;
  /** Receives the current step's layout within the list. */
  onCurrentLayout?: ViewProps['onLayout'];
}

/** A technique lesson's captions as numbered written steps. */
export function StepList({
  lessonId,
  currentStepIndex,
  onPressStep,
  onCurrentLayout,
}: StepListProps): ReactElement {
  const {language, handedness} = useAppSelector(selectSettings);
  return (
    <View className="gap-2">
      {getStepIds(lessonId).map((stepId, stepIndex) => {
        const isCurrent = stepIndex === currentStepIndex;
        const card = (
          <View
            key={stepId}
            className={mergeClasses(
              'flex-row items-start gap-3 rounded-xl border p-3',
              isCurrent ? 'border-tint300 bg-tint50' : 'border-border bg-surface',
            )}>
            <View
              className={mergeClasses(
                'min-h-7 min-w-7 items-center justify-center rounded-full px-1',
                isCurrent ? 'bg-primary' : 'bg-tint100',
              )}>
              <AppText variant="label" weight="bold" color={isCurrent ? 'onPrimary' : 'onTint'} isTabular>
                {stepIndex + 1}
              </AppText>
            </View>
            <AppText className="flex-1 pt-0.5">
              {getStepCaption({lessonId, stepId, language, handedness})}
            </AppText>
          </View>
        );
        if (!onPressStep) return card;
        return (
          <Pressable
            key={stepId}
            role="button"
            aria-selected={isCurrent}
            onPress={() => onPressStep(stepIndex)}
            onLayout={isCurrent ? onCurrentLayout : undefined}
            className="active:opacity-70">
            {card}
          </Pressable>
        );
      })}
    </View>
  );
}
