import Ban from 'lucide-react-native/icons/ban';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import {ConfirmDialog} from '../common/ConfirmDialog';
import {ListRow} from '../common/ListRow';
import {RowGroup} from '../common/RowGroup';
import {Section} from '../common/Section';
import {useAnnouncement} from '../common/useAnnouncement';
import {ContactRow, type ContactRowProps} from './ContactRow';
import {FormMessage} from './FormMessage';
import type {PolicyTopic} from './policyTopics';

export type DeletionStatus = 'idle' | 'deleting' | 'noPosts';

export interface GallerySettingsSectionProps {
  blockedCount: number;
  isAvailable: boolean;
  contact: ContactRowProps | null;
  deletionStatus: DeletionStatus;
  onOpenPolicy: (topic: PolicyTopic) => void;
  onOpenBlockedUsers: () => void;
  onDeleteSharedPhotos: () => void;
}

export function GallerySettingsSection({
  blockedCount,
  isAvailable,
  contact,
  deletionStatus,
  onOpenPolicy,
  onOpenBlockedUsers,
  onDeleteSharedPhotos,
}: GallerySettingsSectionProps): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const {colors} = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  const isDeleting = deletionStatus === 'deleting';
  const deletionNote = deletionStatus === 'noPosts' ? t('deletion.noPosts') : null;
  useAnnouncement(deletionNote);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDeleteSharedPhotos();
  }

  return (
    <Section title={t('title')}>
      <RowGroup>
        {isAvailable && (
          <ListRow
            icon={ScrollText}
            label={t('rules.title')}
            hasChevron
            onPress={() => onOpenPolicy('rules')}
          />
        )}
        {isAvailable && (
          <ListRow
            icon={ShieldCheck}
            label={t('privacy.title')}
            hasChevron
            onPress={() => onOpenPolicy('privacy')}
          />
        )}
        {contact && <ContactRow {...contact} />}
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
      {deletionNote !== null && <FormMessage icon={Info} color="muted" message={deletionNote} />}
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
