import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '@components/common/PillButton';
import {TextField} from '@components/common/TextField';
import {MAX_COUNT, MAX_PROJECT_NAME_LENGTH} from '@constants/projects';
import {useCountField, useTextField} from '@components/common/useField';

interface NewProjectFormProps {
  onSubmit: (fields: {name: string; targetRow: number | null}) => void;
}

export function NewProjectForm({onSubmit}: NewProjectFormProps): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const nameField = useTextField('', MAX_PROJECT_NAME_LENGTH);
  const targetField = useCountField(null, {min: 1, max: MAX_COUNT, isOptional: true});

  function submitForm(): void {
    const name = nameField.validate();
    const targetRow = targetField.validate();
    if (name !== undefined && targetRow !== undefined) onSubmit({name, targetRow});
  }

  return (
    <>
      <TextField
        {...nameField.props}
        label={t('common:field.name')}
        placeholder={t('form.namePlaceholder')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <TextField {...targetField.props} label={t('row.target')} onSubmitEditing={submitForm} />
      <PillButton label={t('common:create')} onPress={submitForm} className="mt-1" />
    </>
  );
}
