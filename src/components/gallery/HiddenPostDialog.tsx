import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@providers/ServicesProvider';
import {AppText} from '../common/AppText';
import {Dialog} from '../common/Dialog';

export function HiddenPostDialog({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const {contactEmail} = useServices();
  return (
    <Dialog
      isVisible
      title={t('hidden.title')}
      message={t('hidden.message')}
      buttons={[{label: t('common:ok'), onPress: onClose}]}
      onClose={onClose}>
      {contactEmail !== null && (
        <AppText color="muted" selectable>
          {t('hidden.appeal', {email: contactEmail})}
        </AppText>
      )}
    </Dialog>
  );
}
