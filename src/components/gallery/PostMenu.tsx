import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReportReason} from '@services/gallery/schemas';
import {ActionMenu} from '../common/ActionMenu';
import {ReportDialog} from './ReportDialog';

export interface PostMenuProps {
  nickname: string;
  isVisible: boolean;
  onClose: () => void;
  onReport: (reason: ReportReason) => void;
  onBlock: () => void;
}

export function PostMenu({nickname, isVisible, onClose, onReport, onBlock}: PostMenuProps): ReactElement {
  const {t} = useTranslation('gallery');
  const [isReporting, setIsReporting] = useState(false);

  function submitReport(reason: ReportReason): void {
    setIsReporting(false);
    onReport(reason);
  }

  return (
    <>
      <ActionMenu
        isVisible={isVisible}
        title={nickname}
        isUserTitle
        onClose={onClose}
        actions={[
          {
            label: t('report.action'),
            description: t('report.description'),
            icon: Flag,
            onPress: () => setIsReporting(true),
          },
          {
            label: t('block.action'),
            description: t('block.description'),
            icon: Ban,
            isDestructive: true,
            onPress: onBlock,
          },
        ]}
      />
      {isReporting && <ReportDialog onSubmit={submitReport} onCancel={() => setIsReporting(false)} />}
    </>
  );
}
