import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';

interface DeleteDialogProps {
  name: string;
  message: string;
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteDialog({name, message, onDelete, onClose}: DeleteDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      hasUserText
      title={t('deleteTitle', {name})}
      message={message}
      confirmLabel={t('delete')}
      onConfirm={() => {
        onClose();
        onDelete();
      }}
      onCancel={onClose}
    />
  );
}
