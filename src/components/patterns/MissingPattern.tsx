import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/common/EmptyState';
import {Screen} from '@components/common/Screen';

export function MissingPattern({onBack}: {onBack: () => void}): ReactElement {
  const {t} = useTranslation(['patterns', 'common']);
  return (
    <Screen title={t('common:tabs.patterns')}>
      <EmptyState
        illustration="error"
        title={t('missing')}
        action={{label: t('common:back'), onPress: onBack}}
      />
    </Screen>
  );
}
