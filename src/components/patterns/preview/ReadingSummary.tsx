import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {needsAttention, type PreviewLine} from '@chart/previewLines';
import {AppText} from '@components/common/AppText';
import {Chip} from '@components/common/Chip';
import {IconButton} from '@components/common/IconButton';
import {useAnnouncement} from '@components/common/useAnnouncement';
import {useHasLargeText} from '@components/common/useHasLargeText';
import {StateIcon} from './StateIcon';

interface ReadingSummaryProps {
  lines: PreviewLine[];
  onShowLine: (lineIndex: number) => void;
}

/** Says what is left to do and steps through it: the questions first, since an answer may settle other lines. */
export function ReadingSummary({lines, onShowLine}: ReadingSummaryProps): ReactElement {
  const {t} = useTranslation(['paste', 'patterns']);
  const ShowButton = useHasLargeText() ? IconButton : Chip;
  const shownIndexRef = useRef(-1);
  const questionIndices = lines.flatMap((line, index) =>
    line.questions.filter(({answer}) => answer === null).map(() => index),
  );
  const problemIndices = lines.flatMap((line, index) => (needsAttention(line) ? index : []));
  const indices = questionIndices.length > 0 ? questionIndices : problemIndices;
  const state = indices.length === 0 ? 'understood' : indices === questionIndices ? 'question' : 'problem';
  const key = (
    {understood: 'allUnderstood', question: 'patterns:questionCount', problem: 'problemCount'} as const
  )[state];
  const text = t(key, {count: indices.length});
  useAnnouncement(text);

  function showNextLine(): void {
    shownIndexRef.current = indices.find(index => index > shownIndexRef.current) ?? indices[0];
    onShowLine(shownIndexRef.current);
  }

  return (
    <View className="border-b border-border bg-page">
      <View className="min-h-12 w-full max-w-2xl flex-row items-center gap-2.5 self-center pl-4 pr-3">
        <StateIcon state={state} size={20} />
        <AppText variant="label" weight="semibold" maxFontSizeMultiplier={1.3} className="flex-1">
          {text}
        </AppText>
        {indices.length > 0 && <ShowButton icon={ArrowDown} label={t('showNext')} onPress={showNextLine} />}
      </View>
    </View>
  );
}
