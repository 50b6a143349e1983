import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@components/common/ToastProvider';
import type {DeleteAllDialogProps} from '@components/gallery/DeleteAllDialog';
import type {GallerySettingsSectionProps} from '@components/gallery/GallerySettingsSection';
import type {RootNavigation} from '@navigation/types';
import {selectBlocks} from '@store/blocksSlice';
import {useAppSelector} from '@store/hooks';
import {useGalleryConnection} from './useGalleryConnection';
import {useOperatorContact} from './useOperatorContact';

export function useGallerySettings(): GallerySettingsSectionProps {
  const {t} = useTranslation('gallery');
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToast();
  const {isAvailable, sendRequest, describeActionError} = useGalleryConnection();
  const blocks = useAppSelector(selectBlocks);
  const contact = useOperatorContact();
  const [deletionStatus, setDeletionStatus] = useState<DeleteAllDialogProps['status']>('closed');

  async function deleteSharedPhotos(): Promise<void> {
    setDeletionStatus('deleting');
    try {
      const count = await sendRequest((api, caller) => api.deleteOwnPosts(caller));
      if (count === 0) return setDeletionStatus('noPosts');
      showToast(t('deletion.done', {count}));
    } catch (error) {
      showToast(describeActionError('deletion', error), 'error');
    }
    setDeletionStatus('closed');
  }

  return {
    blockedCount: Object.keys(blocks).length,
    isAvailable,
    contact,
    deletionDialog: {
      status: deletionStatus,
      onConfirm: deleteSharedPhotos,
      onClose: () => setDeletionStatus('closed'),
    },
    onOpenPolicy: topic => navigation.navigate('GalleryPolicy', {topic}),
    onOpenBlockedUsers: () => navigation.navigate('BlockedUsers'),
    onOpenDeletionDialog: () => setDeletionStatus('confirming'),
  };
}
