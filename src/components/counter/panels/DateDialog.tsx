import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {FieldRow} from '@components/common/FieldRow';
import {TextField} from '@components/common/TextField';
import {useCountField} from '@components/common/useField';

const YEAR_RULE = {min: 1900, max: 2999};
/** A time at noon stays on its day in most other time zones. */
const STORED_HOUR = 12;

interface DateDialogProps {
  title: string;
  /** In milliseconds since the epoch; null for today. */
  initialTime: number | null;
  onSave: (time: number) => void;
  onClose: () => void;
}

export function DateDialog({title, initialTime, onSave, onClose}: DateDialogProps): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const [initialDate] = useState(() => new Date(initialTime ?? Date.now()));
  const yearField = useCountField(initialDate.getFullYear(), YEAR_RULE);
  const monthField = useCountField(initialDate.getMonth() + 1, {min: 1, max: 12});
  // Day 0 of the next month is the last day of this one.
  const dayCount =
    yearField.value && monthField.value ? new Date(yearField.value, monthField.value, 0).getDate() : 31;
  const dayField = useCountField(initialDate.getDate(), {min: 1, max: dayCount});

  function submitDate(): void {
    const [year, month, day] = [yearField, monthField, dayField].map(field => field.validate());
    if (!year || !month || !day) return;
    onSave(new Date(year, month - 1, day, STORED_HOUR).getTime());
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      title={title}
      confirmLabel={t('common:save')}
      onConfirm={submitDate}
      onCancel={onClose}>
      <TextField {...yearField.props} label={t('details.year')} />
      <FieldRow>
        <TextField {...monthField.props} label={t('details.month')} />
        <TextField {...dayField.props} label={t('details.day')} />
      </FieldRow>
    </ConfirmDialog>
  );
}
