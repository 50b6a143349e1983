import {useTranslation} from 'react-i18next';
import type {GalleryFailure} from '@services/gallery/GalleryError';

export function useFailureText(failure: GalleryFailure): {title: string; message: string} {
  const {t} = useTranslation('gallery');
  return {
    title: t(`${failure.kind === 'noResponse' ? 'offline' : failure.kind}.title`),
    message: failure.kind === 'rejected' ? failure.message : t(`${failure.kind}.message`),
  };
}
