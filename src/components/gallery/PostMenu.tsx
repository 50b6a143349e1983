import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReportReason} from '@services/gallery/schemas';
import {ActionMenu, type MenuAction} from '../common/ActionMenu';
import {ConfirmDialog} from '../common/ConfirmDialog';
import {ReportDialog} from './ReportDialog';

export interface PostMenuProps {
  nickname: string;
  isOwn: boolean;
  isVisible: boolean;
  onClose: () => void;
  onReport: (reason: ReportReason) => void;
  onBlock: () => void;
  onDelete: () => void;
}

export function PostMenu({
  nickname,
  isOwn,
  isVisible,
  onClose,
  onReport,
  onBlock,
  onDelete,
}: PostMenuProps): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const [dialog, setDialog] = useState<'report' | 'deletion' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const ownActions: MenuAction[] = [
    {label: t('deletion.postAction'), icon: Trash, isDestructive: true, onPress: () => setDialog('deletion')},
  ];
  const otherActions: MenuAction[] = [
    {
      label: t('report.action'),
      description: t('report.description'),
      icon: Flag,
      onPress: () => setDialog('report'),
    },
    {
      label: t('block.action'),
      description: t('block.description'),
      icon: Ban,
      isDestructive: true,
      onPress: onBlock,
    },
  ];

  function submitReport(reason: ReportReason): void {
    closeDialog();
    onReport(reason);
  }

  function confirmDeletion(): void {
    closeDialog();
    onDelete();
  }

  return (
    <>
      <ActionMenu
        isVisible={isVisible}
        title={nickname}
        isUserTitle
        onClose={onClose}
        actions={isOwn ? ownActions : otherActions}
      />
      {dialog === 'report' && <ReportDialog onSubmit={submitReport} onCancel={closeDialog} />}
      <ConfirmDialog
        isVisible={dialog === 'deletion'}
        title={t('deletion.postTitle')}
        message={t('deletion.postMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={closeDialog}
      />
    </>
  );
}
