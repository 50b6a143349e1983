import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../common/EmptyState';
import {PillButton, type PillButtonProps} from '../common/PillButton';
import {useRefreshControl, type RefreshProps} from './useRefreshControl';

interface EmptyGalleryProps {
  refresh: RefreshProps;
  shareButton: PillButtonProps;
}

export function EmptyGallery({refresh, shareButton}: EmptyGalleryProps): ReactElement {
  const {t} = useTranslation('gallery');
  const refreshControl = useRefreshControl(refresh);
  return (
    <EmptyState
      illustration="photo"
      title={t('empty.title')}
      message={t('empty.message')}
      action={shareButton}
      refreshControl={refreshControl}>
      <PillButton
        label={t('empty.refresh')}
        icon={RotateCw}
        tone="secondary"
        isBusy={refresh.isRefreshing}
        onPress={refresh.onRefresh}
      />
    </EmptyState>
  );
}
