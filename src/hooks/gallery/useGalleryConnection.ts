import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@providers/ServicesProvider';
import type {GalleryApi, GalleryCaller} from '@services/gallery/GalleryApi';
import {GalleryError, getGalleryFailure} from '@services/gallery/GalleryError';
import {useAppSelector} from '@store/hooks';
import {selectSettings} from '@store/settingsSlice';

interface GalleryConnection {
  authorId: string;
  /** False in a build without a gallery address. */
  isAvailable: boolean;
  isOnline: boolean;
  /** Rejects without calling `request` when the gallery is unavailable or the device is offline. */
  sendRequest: <Result>(
    request: (api: GalleryApi, caller: GalleryCaller) => Promise<Result>,
  ) => Promise<Result>;
  /** Returns the text that the user sees for a failed request. */
  describeError: (error: unknown) => string;
}

export function useGalleryConnection(): GalleryConnection {
  const {t} = useTranslation('gallery');
  const {galleryApi, networkMonitor} = useServices();
  const {installId, installSecret, language} = useAppSelector(selectSettings);
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => networkMonitor.subscribe(setIsOnline), [networkMonitor]);

  return {
    authorId: installId,
    isAvailable: galleryApi !== null,
    isOnline,
    async sendRequest(request) {
      if (galleryApi === null) throw new GalleryError({kind: 'unavailable'});
      if (!isOnline) throw new GalleryError({kind: 'offline'});
      return request(galleryApi, {authorId: installId, secret: installSecret, language});
    },
    describeError(error) {
      const failure = getGalleryFailure(error);
      return failure.kind === 'rejected' ? failure.message : t(`${failure.kind}.title`);
    },
  };
}
