import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';
import {TextField} from './TextField';
import {useTextField} from './useField';

interface RenameDialogProps {
  name: string;
  maxLength: number;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RenameDialog({name, maxLength, onSave, onClose}: RenameDialogProps): ReactElement {
  const {t} = useTranslation();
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
      title={t('rename')}
      confirmLabel={t('save')}
      onConfirm={submitName}
      onCancel={onClose}>
      <TextField {...nameField.props} autoFocus label={t('field.name')} onSubmitEditing={submitName} />
    </ConfirmDialog>
  );
}
