import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextDialog} from './TextDialog';

interface RenameDialogProps {
  name: string;
  maxLength: number;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function RenameDialog({name, ...dialogProps}: RenameDialogProps): ReactElement {
  const {t} = useTranslation();
  return <TextDialog {...dialogProps} title={t('rename')} label={t('field.name')} initialText={name} />;
}
