import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@providers/ServicesProvider';
import type {GalleryApi, GalleryCaller} from '@services/gallery/GalleryApi';
import {GalleryError, getGalleryFailure, isOutcomeUnknown} from '@services/gallery/GalleryError';
import {useAppSelector} from '@store/hooks';
import {selectLanguage} from '@store/settingsSlice';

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
  /** Also says whether `action` certainly failed or is only unconfirmed. */
  describeActionError: (action: 'report' | 'deletion', error: unknown) => string;
}

export function useGalleryConnection(): GalleryConnection {
  const {t} = useTranslation('gallery');
  const {galleryApi, networkMonitor} = useServices();
  const authorId = useAppSelector(state => state.settings.installId);
  const secret = useAppSelector(state => state.settings.installSecret);
  const language = useAppSelector(selectLanguage);
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => networkMonitor.subscribe(setIsOnline), [networkMonitor]);

  const sendRequest = useCallback<GalleryConnection['sendRequest']>(
    async request => {
      if (galleryApi === null) throw new GalleryError({kind: 'unavailable'});
      // `isOnline` can be stale, because the system does not deliver every change.
      if (!(await networkMonitor.refresh())) throw new GalleryError({kind: 'offline'});
      return request(galleryApi, {authorId, secret, language});
    },
    [galleryApi, networkMonitor, authorId, secret, language],
  );

  function describeError(error: unknown): string {
    const failure = getGalleryFailure(error);
    if (failure.kind === 'rejected') return failure.message;
    return t(failure.kind === 'noResponse' ? 'noResponse.message' : `${failure.kind}.title`);
  }

  return {
    authorId,
    isAvailable: galleryApi !== null,
    isOnline,
    sendRequest,
    describeError,
    describeActionError: (action, error) =>
      t(`${action}.${isOutcomeUnknown(error) ? 'unconfirmed' : 'failed'}`, {reason: describeError(error)}),
  };
}
