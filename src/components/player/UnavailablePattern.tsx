import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/common/EmptyState';
import {Screen} from '@components/common/Screen';

/** The whole screen for a pattern that was deleted or has row errors. */
export function UnavailablePattern(): ReactElement {
  const {t} = useTranslation(['player', 'common']);
  const navigation = useNavigation();
  return (
    <Screen title={t('scene')}>
      <EmptyState
        illustration="swatch"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
        action={{label: t('common:back'), onPress: () => navigation.goBack()}}
      />
    </Screen>
  );
}
