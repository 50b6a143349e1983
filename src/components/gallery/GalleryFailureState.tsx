import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GalleryFailure} from '@services/gallery/GalleryError';
import {EmptyState} from '../common/EmptyState';

const ILLUSTRATIONS = {unavailable: 'photo', offline: 'offline', rejected: 'error', server: 'error'} as const;

interface GalleryFailureStateProps {
  failure: GalleryFailure;
  onRetry: () => void;
}

export function GalleryFailureState({failure, onRetry}: GalleryFailureStateProps): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[failure.kind]}
      title={t(`${failure.kind}.title`)}
      message={failure.kind === 'rejected' ? failure.message : t(`${failure.kind}.message`)}
      action={
        failure.kind === 'unavailable'
          ? undefined
          : {label: t('common:retry'), icon: RotateCw, tone: 'secondary', onPress: onRetry}
      }
    />
  );
}
