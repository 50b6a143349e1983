import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {formatExceededLimit} from '@chart/problemText';
import {AppText} from '@components/common/AppText';
import {PillButton} from '@components/common/PillButton';
import {Screen} from '@components/common/Screen';
import {useAnnouncement} from '@components/common/useAnnouncement';
import type {PastePatternModel} from '@hooks/chart/usePastePattern';
import {MAX_TEXT_LENGTH} from '@pattern/limits';
import {useTheme} from '@providers/ThemeProvider';

// Not translated: the reader understands English in every app language.
const EXAMPLE_TEXT = `Cast on 21
Row 1 (RS): k1, *yo, k2tog; rep from *
Row 2: purl

Round 1: 6 sc in a magic ring (6)
Round 2: inc in each st (12)`;

/** The field takes all the space above the keyboard and scrolls by itself, so the caret always stays in view. */
export function PatternTextEditor({
  savedName,
  draft: {text},
  changeText,
  pasteClipboard,
  openPreview,
}: PastePatternModel): ReactElement {
  const {t} = useTranslation(['paste', 'patterns']);
  const {colors, scheme, language} = useTheme();
  const limitMessage = text.length > MAX_TEXT_LENGTH ? formatExceededLimit('textLength', language) : null;
  useAnnouncement(limitMessage);
  return (
    <Screen
      isUserTitle={savedName !== undefined}
      title={savedName ?? t('patterns:paste')}
      subtitle={t(savedName ? 'editText' : 'subtitle')}
      footer={
        /\S/.test(text) ? (
          <PillButton label={t('preview')} onPress={openPreview} />
        ) : (
          <PillButton
            label={t('clipboard')}
            icon={ClipboardPaste}
            className="px-4"
            onPress={pasteClipboard}
          />
        )
      }>
      {limitMessage !== null && (
        <AppText
          role="alert"
          variant="label"
          maxFontSizeMultiplier={1.3}
          className="border-b border-border px-4 py-2">
          {limitMessage}
        </AppText>
      )}
      <View className="flex-1 bg-surface">
        <View className="w-full max-w-2xl flex-1 self-center">
          <TextInput
            multiline
            aria-label={t('field')}
            placeholder={`${t('intro')}\n\n${EXAMPLE_TEXT}`}
            placeholderTextColor={colors.placeholder}
            cursorColor={colors.accent}
            selectionColor={colors.primary}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            value={text}
            onChangeText={changeText}
            style={[styles.input, {color: colors.foreground}]}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    padding: 16,
    fontSize: 16,
    lineHeight: 24,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
