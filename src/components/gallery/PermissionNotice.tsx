import CameraOff from 'lucide-react-native/icons/camera-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PhotoSource} from '@services/photoPicker/PhotoPicker';
import {Card} from '../common/Card';
import {PillButton} from '../common/PillButton';
import {StatementRow} from '../settings/StatementRow';

interface PermissionNoticeProps {
  deniedSources: PhotoSource[];
  onOpenSettings: () => void;
}

export function PermissionNotice({
  deniedSources,
  onOpenSettings,
}: PermissionNoticeProps): ReactElement | null {
  const {t} = useTranslation('gallery');
  if (deniedSources.length === 0) return null;
  return (
    <Card className="p-0">
      <StatementRow
        icon={CameraOff}
        title={t(`permission.${deniedSources.length === 1 ? deniedSources[0] : 'both'}`)}
        text={t('permission.message')}
      />
      <PillButton
        label={t('permission.openSettings')}
        tone="tool"
        className="mx-4 mb-4"
        onPress={onOpenSettings}
      />
    </Card>
  );
}
