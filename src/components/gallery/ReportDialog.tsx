import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {reportReasonSchema, type ReportReason} from '@services/gallery/schemas';
import {Dialog} from '../common/Dialog';
import {ListRow} from '../common/ListRow';
import {RowGroup} from '../common/RowGroup';

interface ReportDialogProps {
  onSubmit: (reason: ReportReason) => void;
  onCancel: () => void;
}

export function ReportDialog({onSubmit, onCancel}: ReportDialogProps): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  return (
    <Dialog
      isVisible
      title={t('report.title')}
      message={t('report.message')}
      onClose={onCancel}
      buttons={[
        {label: t('common:cancel'), tone: 'secondary', onPress: onCancel},
        {
          label: t('report.action'),
          disabled: selectedReason === null,
          onPress: () => selectedReason && onSubmit(selectedReason),
        },
      ]}>
      <RowGroup>
        {reportReasonSchema.options.map(reason => (
          <ListRow
            key={reason}
            label={t(`report.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </RowGroup>
    </Dialog>
  );
}
