import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {getStringAsync} from 'expo-clipboard';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {parseWrittenPattern, type ParseOptions, type ParseResult} from '@chart/written/parseWrittenPattern';
import {useToast} from '@components/common/ToastProvider';
import {useDiscardDialog, type DiscardDialogProps} from '../useDiscardDialog';

interface PastePatternModel {
  text: string;
  changeText: (text: string) => void;
  pasteClipboard: () => Promise<void>;
  result: ParseResult | null;
  /** `answers` adds to the answers given since the text last changed. */
  parseText: (answers?: ParseOptions) => void;
  closePreview: () => void;
  discardDialog: DiscardDialogProps;
}

export function usePastePattern(): PastePatternModel {
  const {t} = useTranslation('paste');
  const navigation = useNavigation();
  const showToast = useToast();
  const [text, setText] = useState('');
  const [options, setOptions] = useState<ParseOptions>({});
  const [result, setResult] = useState<ParseResult | null>(null);
  const {discardDialog, confirmAction} = useDiscardDialog();

  function changeText(newText: string): void {
    setText(newText);
    setOptions({});
  }

  function closePreview(): void {
    setResult(null);
    setOptions({});
  }

  // Saving replaces this screen with the editor. Any other removal would lose the text.
  usePreventRemove(text.trim() !== '', ({data: {action}}) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else if (result && 'grid' in result) closePreview();
    else confirmAction(action);
  });

  return {
    text,
    changeText,
    async pasteClipboard() {
      const clipboardText = await getStringAsync().catch(() => '');
      if (clipboardText) changeText(clipboardText);
      else showToast(t('clipboardEmpty'), 'error');
    },
    result,
    parseText(answers) {
      const newOptions = {...options, ...answers};
      Keyboard.dismiss();
      setOptions(newOptions);
      setResult(parseWrittenPattern(text, newOptions));
    },
    closePreview,
    discardDialog,
  };
}
