import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../common/Dialog';
import type {PillButtonProps} from '../common/PillButton';

export interface DeleteAllDialogProps {
  status: 'closed' | 'confirming' | 'deleting' | 'noPosts';
  onConfirm: () => void;
  onClose: () => void;
}

/** One dialog holds the question and the result, because iOS cannot present a modal while it dismisses another. */
export function DeleteAllDialog({status, onConfirm, onClose}: DeleteAllDialogProps): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const isDeleting = status === 'deleting';
  const hasNoPosts = status === 'noPosts';
  const confirmationButtons: PillButtonProps[] = [
    {label: t('common:cancel'), tone: 'neutral', disabled: isDeleting, onPress: onClose},
    {label: t('common:delete'), tone: 'destructive', isBusy: isDeleting, onPress: onConfirm},
  ];
  return (
    <Dialog
      isVisible={status !== 'closed'}
      title={t(hasNoPosts ? 'deletion.noPostsTitle' : 'deletion.title')}
      message={t(hasNoPosts ? 'deletion.noPostsMessage' : 'deletion.message')}
      buttons={hasNoPosts ? [{label: t('common:ok'), onPress: onClose}] : confirmationButtons}
      onClose={() => !isDeleting && onClose()}
    />
  );
}
