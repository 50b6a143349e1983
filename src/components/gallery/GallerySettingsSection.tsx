import Ban from 'lucide-react-native/icons/ban';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import {ConfirmDialog} from '../common/ConfirmDialog';
import {ListRow} from '../common/ListRow';
import {RowGroup} from '../common/RowGroup';
import {Section} from '../common/Section';

export interface GallerySettingsSectionProps {
  blockedCount: number;
  isAvailable: boolean;
  isDeleting: boolean;
  onOpenBlockedUsers: () => void;
  onDeleteSharedPhotos: () => void;
}

export function GallerySettingsSection({
  blockedCount,
  isAvailable,
  isDeleting,
  onOpenBlockedUsers,
  onDeleteSharedPhotos,
}: GallerySettingsSectionProps): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const {colors} = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDeleteSharedPhotos();
  }

  return (
    <Section title={t('title')}>
      <RowGroup>
        <ListRow
          icon={Ban}
          label={t('blocked.title')}
          value={blockedCount > 0 ? String(blockedCount) : undefined}
          hasChevron
          onPress={onOpenBlockedUsers}
        />
        <ListRow
          icon={ImageOff}
          label={t('deletion.action')}
          description={isAvailable ? undefined : t('unavailable.title')}
          isDestructive
          disabled={!isAvailable || isDeleting}
          trailing={isDeleting && <ActivityIndicator color={colors.error} />}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Section>
  );
}
