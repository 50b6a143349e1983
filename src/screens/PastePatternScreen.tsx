import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, type ScrollView} from 'react-native';
import {AppText} from '@components/common/AppText';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {PillButton} from '@components/common/PillButton';
import {Screen} from '@components/common/Screen';
import {ScrollContent} from '@components/common/ScrollContent';
import {TextField} from '@components/common/TextField';
import {ParseProblems} from '@components/patterns/ParseProblems';
import {usePastePattern} from '@hooks/chart/usePastePattern';
import {PastePreview} from './paste/PastePreview';

// Not translated: the grammar reads English in every app language.
const EXAMPLE_TEXT = `Cast on 21
Row 1 (RS): k1, *yo, k2tog; rep from *
Row 2 and all even rows: purl
Row 3: (ssk, yo) 10 times, k1`;

export function PastePatternScreen(): ReactElement {
  const {t} = useTranslation(['paste', 'patterns', 'common']);
  const {height} = useWindowDimensions();
  const model = usePastePattern();
  const scrollRef = useRef<ScrollView>(null);
  const {text, result} = model;

  function previewChart(): void {
    scrollRef.current?.scrollTo({y: 0});
    model.parseText();
  }

  if (result && 'grid' in result) return <PastePreview parsedChart={result} onEdit={model.closePreview} />;
  return (
    <Screen
      title={t('patterns:paste')}
      footer={
        text.trim() === '' ? (
          <PillButton
            label={t('clipboard')}
            icon={ClipboardPaste}
            className="px-4"
            onPress={model.pasteClipboard}
          />
        ) : (
          <PillButton label={t('preview')} onPress={previewChart} />
        )
      }>
      <ScrollContent ref={scrollRef}>
        {result ? (
          <ParseProblems failure={result} onAnswer={model.parseText} />
        ) : (
          <AppText color="muted">{t('intro')}</AppText>
        )}
        <TextField
          multiline
          label={t('field')}
          placeholder={EXAMPLE_TEXT}
          hint={t('supported')}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          value={text}
          onChangeText={model.changeText}
          style={{height: 0.36 * height}}
        />
      </ScrollContent>
      <ConfirmDialog
        {...model.discardDialog}
        isDestructive
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('common:discard')}
      />
    </Screen>
  );
}
