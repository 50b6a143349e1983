import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Save from 'lucide-react-native/icons/save';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../common/ListRow';
import {RowGroup} from '../common/RowGroup';
import {Section} from '../common/Section';
import {RestoreDialog, type RestoreDialogProps} from './RestoreDialog';
import {UnreadableRecordsCard} from './UnreadableRecordsCard';

export interface BackupSectionProps extends RestoreDialogProps {
  isBusy: boolean;
  onShare: () => void;
  onOpen: () => void;
}

export function BackupSection({isBusy, onShare, onOpen, ...dialogProps}: BackupSectionProps): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <Section title={t('sections.data')}>
      <UnreadableRecordsCard />
      <RowGroup>
        <ListRow
          icon={Save}
          label={t('backup.label')}
          description={t('backup.description')}
          disabled={isBusy}
          onPress={onShare}
        />
        <ListRow
          icon={ArchiveRestore}
          label={t('restore.label')}
          description={t('restore.description')}
          disabled={isBusy}
          onPress={onOpen}
        />
      </RowGroup>
      <RestoreDialog {...dialogProps} />
    </Section>
  );
}
