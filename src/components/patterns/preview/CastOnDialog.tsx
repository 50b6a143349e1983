import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {TextField} from '@components/common/TextField';
import {useCountField} from '@components/common/useField';
import {MAX_COUNT} from '@constants/projects';

interface CastOnDialogProps {
  onSave: (stitchCount: number) => void;
  onClose: () => void;
}

export function CastOnDialog({onSave, onClose}: CastOnDialogProps): ReactElement {
  const {t} = useTranslation(['paste', 'patterns', 'common']);
  const countField = useCountField(null, {min: 1, max: MAX_COUNT});

  function submitCount(): void {
    const stitchCount = countField.validate();
    if (!stitchCount) return;
    onSave(stitchCount);
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('questions.castOn')}
      confirmLabel={t('common:ok')}
      onConfirm={submitCount}
      onCancel={onClose}>
      <TextField {...countField.props} autoFocus label={t('patterns:width')} onSubmitEditing={submitCount} />
    </ConfirmDialog>
  );
}
