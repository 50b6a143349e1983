import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {TextField} from '@components/common/TextField';
import {MAX_PROJECT_NAME_LENGTH} from '@constants/projects';
import {useTextField} from './useField';

interface RenameProjectDialogProps {
  name: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RenameProjectDialog({name, onSave, onClose}: RenameProjectDialogProps): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const nameField = useTextField(name, MAX_PROJECT_NAME_LENGTH);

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
