import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {useHasLargeText} from '@components/common/useHasLargeText';
import {useTheme} from '@providers/ThemeProvider';
import {useAppDispatch} from '@store/hooks';
import {settingsChanged} from '@store/settingsSlice';
import {mergeClasses} from '@styles/mergeClasses';

const MAX_FONT_SCALE = 1.25;

interface StepHeadingProps {
  heading: string;
  isStepByStep: boolean;
  hasSmallText: boolean;
  onShowSteps: () => void;
}

/** The step's number, which opens the written steps, and the toggle of the step-by-step mode. */
export function StepHeading({
  heading,
  isStepByStep,
  hasSmallText,
  onShowSteps,
}: StepHeadingProps): ReactElement {
  const {t} = useTranslation('player');
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const variant = useHasLargeText() || hasSmallText ? 'caption' : 'label';
  const ModeIcon = isStepByStep ? Check : Footprints;
  const modeColor = isStepByStep ? 'onTint' : 'foreground';
  return (
    <View className="h-11 flex-row justify-between gap-2">
      <Pressable
        role="button"
        aria-label={t('writtenSteps')}
        onPress={onShowSteps}
        className="shrink flex-row items-center gap-1.5 active:opacity-60">
        <View className="h-7 w-7 items-center justify-center rounded-full bg-tint100">
          <ListOrdered size={16} color={colors.onTint} />
        </View>
        <AppText
          variant={variant}
          weight="bold"
          color="accent"
          isTabular
          numberOfLines={2}
          maxFontSizeMultiplier={variant === 'caption' ? MAX_FONT_SCALE : 1.1}
          className="shrink">
          {heading}
        </AppText>
      </Pressable>
      <Pressable
        role="checkbox"
        aria-checked={isStepByStep}
        onPress={() => dispatch(settingsChanged({stepByStepEnabled: !isStepByStep}))}
        className="justify-center active:opacity-60">
        <View
          className={mergeClasses(
            'min-h-7 flex-row items-center gap-1 rounded-full border pl-2 pr-2.5',
            isStepByStep ? 'border-tint300 bg-tint200' : 'border-border bg-surface',
          )}>
          <ModeIcon size={15} color={colors[modeColor]} />
          <AppText
            variant={variant}
            weight="semibold"
            color={modeColor}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('stepByStep.title')}
          </AppText>
        </View>
      </Pressable>
    </View>
  );
}
