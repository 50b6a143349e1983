import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '@components/common/ConfirmDialog';

interface DeleteProjectDialogProps {
  name: string;
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteProjectDialog({name, onDelete, onClose}: DeleteProjectDialogProps): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      hasUserText
      title={t('delete.title', {name})}
      message={t('delete.message')}
      confirmLabel={t('common:delete')}
      onConfirm={() => {
        onClose();
        onDelete();
      }}
      onCancel={onClose}
    />
  );
}
