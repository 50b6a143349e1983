import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog, type DialogProps} from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'buttons' | 'onClose'> {
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      onClose={onCancel}
      buttons={[
        {label: t('cancel'), tone: isDestructive ? 'neutral' : 'secondary', onPress: onCancel},
        {label: confirmLabel, tone: isDestructive ? 'destructive' : 'primary', onPress: onConfirm},
      ]}
    />
  );
}
