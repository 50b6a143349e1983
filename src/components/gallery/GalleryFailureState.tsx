import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GalleryFailure} from '@services/gallery/GalleryError';
import {EmptyState} from '../common/EmptyState';
import {useFailureText} from './useFailureText';

const ILLUSTRATIONS = {
  unavailable: 'photo',
  offline: 'offline',
  noResponse: 'offline',
  rejected: 'error',
  server: 'error',
} as const;

interface GalleryFailureStateProps {
  failure: GalleryFailure;
  onRetry: () => void;
}

export function GalleryFailureState({failure, onRetry}: GalleryFailureStateProps): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const text = useFailureText(failure);
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[failure.kind]}
      {...text}
      action={
        failure.kind === 'unavailable'
          ? undefined
          : {label: t('common:retry'), icon: RotateCw, tone: 'secondary', onPress: onRetry}
      }
    />
  );
}
