import Ban from 'lucide-react-native/icons/ban';
import ImageOff from 'lucide-react-native/icons/image-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../common/ListRow';
import {RowGroup} from '../common/RowGroup';
import {Section} from '../common/Section';
import {ContactRow, type ContactRowProps} from './ContactRow';
import {DeleteAllDialog, type DeleteAllDialogProps} from './DeleteAllDialog';
import type {PolicyTopic} from './policyTopics';

export interface GallerySettingsSectionProps {
  blockedCount: number;
  isAvailable: boolean;
  contact: ContactRowProps | null;
  deletionDialog: DeleteAllDialogProps;
  onOpenPolicy: (topic: PolicyTopic) => void;
  onOpenBlockedUsers: () => void;
  onOpenDeletionDialog: () => void;
}

export function GallerySettingsSection({
  blockedCount,
  isAvailable,
  contact,
  deletionDialog,
  onOpenPolicy,
  onOpenBlockedUsers,
  onOpenDeletionDialog,
}: GallerySettingsSectionProps): ReactElement {
  const {t} = useTranslation('gallery');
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
          disabled={!isAvailable}
          onPress={onOpenDeletionDialog}
        />
      </RowGroup>
      <DeleteAllDialog {...deletionDialog} />
    </Section>
  );
}
