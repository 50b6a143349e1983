import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@components/common/ToastProvider';
import type {GallerySettingsSectionProps} from '@components/gallery/GallerySettingsSection';
import type {RootNavigation} from '@navigation/types';
import {selectBlocks} from '@store/blocksSlice';
import {useAppSelector} from '@store/hooks';
import {useGalleryConnection} from './useGalleryConnection';

export function useGallerySettings(): GallerySettingsSectionProps {
  const {t} = useTranslation('gallery');
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToast();
  const {isAvailable, sendRequest, describeError} = useGalleryConnection();
  const blocks = useAppSelector(selectBlocks);
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteSharedPhotos(): Promise<void> {
    setIsDeleting(true);
    try {
      await sendRequest((api, caller) => api.deleteOwnPosts(caller));
      showToast(t('deletion.done'));
    } catch (error) {
      showToast(t('deletion.failed', {reason: describeError(error)}), 'error');
    }
    setIsDeleting(false);
  }

  return {
    blockedCount: Object.keys(blocks).length,
    isAvailable,
    isDeleting,
    onOpenBlockedUsers: () => navigation.navigate('BlockedUsers'),
    onDeleteSharedPhotos: deleteSharedPhotos,
  };
}
