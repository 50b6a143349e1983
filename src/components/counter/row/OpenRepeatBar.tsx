import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {Chip} from '@components/common/Chip';
import {useIgnoreSecondTap} from '@components/common/DoubleTapGuard';
import {useTheme} from '@providers/ThemeProvider';
import {getOpenRepeat} from '@store/projects/repeats';
import type {PatternRowProps} from '../types';

/** A length alone would misstate "10 cm from the armhole" or "5 cm less than the foot". */
const QUALIFIER_PATTERN =
  /\b(?:from(?! (?:the )?(?:cast|beg))|above|past|beyond|less|more|before|short|stretched|wide|across|or)\b/i;

/** The condition of the open repeat that is being worked, and the button that ends it. */
export function OpenRepeatBar({
  summary,
  inPattern,
  onCount,
  onShowOverlay,
}: PatternRowProps): ReactElement | null {
  const {t} = useTranslation('projects');
  const {language} = useTheme();
  const ignoreSecondTap = useIgnoreSecondTap();
  const openRepeat = getOpenRepeat(inPattern);
  if (!openRepeat) return null;
  const {
    repeat: {length, text},
    remainingRowCount,
    canEndOnPreviousRow,
  } = openRepeat;
  const {unit} = summary.position;
  const hasEnd = remainingRowCount !== null;

  function formatCondition(): string {
    if (remainingRowCount === 0) return t(`${unit}.lastOfRepeat`);
    if (hasEnd) return t('repeat.remaining', {total: remainingRowCount});
    if (text && (!length || QUALIFIER_PATTERN.test(text))) return text;
    return length
      ? t(`repeat.until.${length.unit}`, {length: length.value.toLocaleString(language)})
      : t('repeat.anyLength');
  }

  function toggleEnd(): void {
    ignoreSecondTap();
    if (canEndOnPreviousRow && summary.part.stitchCount === 0) onShowOverlay('repeatEnd');
    else onCount({repeatEnd: hasEnd ? null : 'currentRow'});
  }

  const condition = formatCondition();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 rounded-lg bg-tint50 py-0.5 pl-2.5 pr-1.5">
      <AppText
        variant="label"
        color="onTint"
        isUserText={condition === text}
        maxFontSizeMultiplier={1.3}
        className={condition === text ? 'grow basis-40 py-0.5' : 'grow basis-24 py-0.5'}>
        {condition}
      </AppText>
      <Chip
        label={t(hasEnd ? 'repeat.resume' : 'repeat.finish')}
        onPress={toggleEnd}
        className="max-w-full"
      />
    </View>
  );
}
