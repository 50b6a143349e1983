import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {TextField} from '@components/common/TextField';
import {useCountField} from '@components/common/useField';
import type {CountRule} from '@components/common/parseField';

interface CountDialogProps extends CountRule {
  title: string;
  label: string;
  initialCount: number | null;
  formatHint?: (count: number) => string;
  /** Receives 0 when an optional field is left blank. */
  onSave: (count: number) => void;
  onClose: () => void;
}

export function CountDialog({
  title,
  label,
  initialCount,
  formatHint,
  onSave,
  onClose,
  ...rule
}: CountDialogProps): ReactElement {
  const {t} = useTranslation();
  const field = useCountField(initialCount, rule);

  function submitCount(): void {
    const count = field.validate();
    if (count === undefined) return;
    onSave(count ?? 0);
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      title={title}
      confirmLabel={t('save')}
      onConfirm={submitCount}
      onCancel={onClose}>
      <TextField
        {...field.props}
        autoFocus
        label={label}
        hint={field.value ? formatHint?.(field.value) : undefined}
        onSubmitEditing={submitCount}
      />
    </ConfirmDialog>
  );
}
