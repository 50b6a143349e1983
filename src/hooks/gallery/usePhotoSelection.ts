import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useServices} from '@providers/ServicesProvider';
import {MAX_IMAGE_BYTES} from '@services/gallery/limits';
import type {PhotoSource, PreparedPhoto} from '@services/photoPicker/PhotoPicker';

export interface PhotoSelection {
  photo: PreparedPhoto | null;
  isPicking: boolean;
  deniedSources: PhotoSource[];
  pickPhoto: (source: PhotoSource) => Promise<void>;
  openSystemSettings: () => void;
}

/** A cancelled, failed or oversized pick keeps the previous photo. `setErrorMessage` must be stable. */
export function usePhotoSelection(setErrorMessage: (message: string | null) => void): PhotoSelection {
  const {t} = useTranslation(['gallery', 'galleryErrors']);
  const {photoPicker} = useServices();
  const [photo, setPhoto] = useState<PreparedPhoto | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [deniedSources, setDeniedSources] = useState<PhotoSource[]>([]);

  const refreshPermissions = useCallback(
    () => photoPicker.getDeniedSources().then(setDeniedSources),
    [photoPicker],
  );

  const receivePhoto = useCallback(
    (result: Promise<PreparedPhoto | null>) =>
      result.then(
        newPhoto => {
          if (newPhoto === null) return;
          if (newPhoto.file.size > MAX_IMAGE_BYTES) setErrorMessage(t('galleryErrors:imageTooLarge'));
          else setPhoto(newPhoto);
        },
        () => setErrorMessage(t('post.pickFailed')),
      ),
    [setErrorMessage, t],
  );

  useEffect(() => {
    void refreshPermissions();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') void refreshPermissions();
    });
    return () => subscription.remove();
  }, [refreshPermissions]);

  useEffect(() => {
    void receivePhoto(photoPicker.getPendingPhoto());
  }, [photoPicker, receivePhoto]);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setErrorMessage(null);
    setIsPicking(true);
    await receivePhoto(photoPicker.pickPhoto(source));
    setIsPicking(false);
    await refreshPermissions();
  }

  return {
    photo,
    isPicking,
    deniedSources,
    pickPhoto,
    openSystemSettings: () => photoPicker.openSystemSettings(),
  };
}
