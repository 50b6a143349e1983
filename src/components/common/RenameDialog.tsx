import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';
import {TextField} from './TextField';
import {useTextField} from '@components/projects/useField';

interface RenameDialogProps {
  name: string;
  maxLength: number;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RenameDialog({name, maxLength, onSave, onClose}: RenameDialogProps): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const nameField = useTextField(name, maxLength);

  function submitName(): void {
    const newName = nameField.validate();
    if (newName === undefined) return;
    onSave(newName);
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('common:rename')}
      confirmLabel={t('common:save')}
      onConfirm={submitName}
      onCancel={onClose}>
      <TextField {...nameField.props} autoFocus label={t('form.name')} onSubmitEditing={submitName} />
    </ConfirmDialog>
  );
}
