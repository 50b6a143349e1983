import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '@components/common/ToastProvider';
import type {DeletionStatus, GallerySettingsSectionProps} from '@components/gallery/GallerySettingsSection';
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
  const [deletionStatus, setDeletionStatus] = useState<DeletionStatus>('idle');

  async function deleteSharedPhotos(): Promise<void> {
    setDeletionStatus('deleting');
    try {
      const count = await sendRequest((api, caller) => api.deleteOwnPosts(caller));
      if (count === 0) return setDeletionStatus('noPosts');
      showToast(t('deletion.done', {count}));
    } catch (error) {
      showToast(describeActionError('deletion', error), 'error');
    }
    setDeletionStatus('idle');
  }

  // The user can post on another screen, which would make the result `noPosts` false.
  useEffect(
    () =>
      navigation.addListener('focus', () =>
        setDeletionStatus(status => (status === 'noPosts' ? 'idle' : status)),
      ),
    [navigation],
  );

  return {
    blockedCount: Object.keys(blocks).length,
    isAvailable,
    contact,
    deletionStatus,
    onOpenPolicy: topic => navigation.navigate('GalleryPolicy', {topic}),
    onOpenBlockedUsers: () => navigation.navigate('BlockedUsers'),
    onDeleteSharedPhotos: deleteSharedPhotos,
  };
}
