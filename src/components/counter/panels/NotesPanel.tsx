import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {Sheet} from '@components/common/Sheet';
import {TextField} from '@components/common/TextField';
import {MAX_NOTES_LENGTH} from '@constants/projects';
import {getTextLength} from '@constants/textLength';

interface NotesPanelProps {
  isVisible: boolean;
  notes: string;
  onChange: (notes: string) => void;
  onClose: () => void;
}

/** Saves each edit. Text over the limit is never cut: it stays here until it is shortened or discarded. */
export function NotesPanel({isVisible, notes, onChange, onClose}: NotesPanelProps): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const [unsavedText, setUnsavedText] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const errorMessage = t('notes.tooLong', {max: MAX_NOTES_LENGTH});

  function changeText(text: string): void {
    const isValid = getTextLength(text) <= MAX_NOTES_LENGTH;
    setUnsavedText(isValid ? null : text);
    if (isValid) onChange(text);
  }

  function discardText(): void {
    setUnsavedText(null);
    setIsConfirming(false);
    onClose();
  }

  return (
    <>
      <Sheet
        isVisible={isVisible && !isConfirming}
        title={t('panels.notes')}
        onClose={unsavedText === null ? onClose : () => setIsConfirming(true)}>
        <NotesField
          initialText={unsavedText ?? notes}
          error={unsavedText === null ? null : errorMessage}
          onChange={changeText}
        />
      </Sheet>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('notes.discardTitle')}
        message={errorMessage}
        confirmLabel={t('common:discard')}
        onConfirm={discardText}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

interface NotesFieldProps {
  initialText: string;
  error: string | null;
  onChange: (text: string) => void;
}

// The text is local state because props cross the sheet's portal a render late, which breaks IME input.
function NotesField({initialText, error, onChange}: NotesFieldProps): ReactElement {
  const {t} = useTranslation('projects');
  const {height} = useWindowDimensions();
  const [text, setText] = useState(initialText);
  return (
    <TextField
      multiline
      label={t('notes.label')}
      placeholder={t('notes.placeholder')}
      hint={t('notes.autosave')}
      error={error}
      lengthLimit={MAX_NOTES_LENGTH}
      value={text}
      onChangeText={nextText => {
        setText(nextText);
        onChange(nextText);
      }}
      style={{height: height * 0.28}}
    />
  );
}
