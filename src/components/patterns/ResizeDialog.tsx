import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChartSize} from '@chart/types';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {useSizeFields} from './useSizeFields';

interface ResizeDialogProps {
  size: ChartSize;
  onResize: (size: ChartSize) => void;
  onClose: () => void;
}

export function ResizeDialog({size, onResize, onClose}: ResizeDialogProps): ReactElement {
  const {t} = useTranslation(['patterns', 'common']);
  const {sizeFields, validateSize} = useSizeFields(size);

  function submitSize(): void {
    const newSize = validateSize();
    if (!newSize) return;
    onResize(newSize);
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('resize')}
      message={t('resizeHint')}
      confirmLabel={t('common:save')}
      onConfirm={submitSize}
      onCancel={onClose}>
      {sizeFields}
    </ConfirmDialog>
  );
}
