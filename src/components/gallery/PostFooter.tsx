import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {PillButton} from '../common/PillButton';
import {FormMessage} from './FormMessage';
import {UploadProgress} from './UploadProgress';

export interface PostFooterProps {
  /** From 0 to 1, or null when no upload is in progress. */
  progress: number | null;
  errorMessage: string | null;
  note: string | null;
  disabled: boolean;
  onSubmit: () => void;
  onCancel: () => void;
}

/** Cancel is above the submit button and does not replace it, so a double tap cannot cancel the post. */
export function PostFooter({
  progress,
  errorMessage,
  note,
  disabled,
  onSubmit,
  onCancel,
}: PostFooterProps): ReactElement {
  const {t} = useTranslation('gallery');
  const isUploading = progress !== null;
  // Above a small phone's keyboard, the messages would cover the field that the user is correcting.
  const showsMessages = !useIsKeyboardVisible();
  return (
    <>
      {showsMessages && errorMessage !== null && (
        <FormMessage isPinned icon={CircleAlert} color="error" message={errorMessage} />
      )}
      {showsMessages && note !== null && <FormMessage isPinned icon={Info} color="muted" message={note} />}
      {isUploading && <UploadProgress fraction={progress} onCancel={onCancel} />}
      <PillButton
        label={t(isUploading ? 'post.submitting' : 'post.submit')}
        isBusy={isUploading}
        disabled={disabled}
        onPress={onSubmit}
      />
    </>
  );
}

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
