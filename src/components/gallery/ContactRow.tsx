import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../common/ListRow';

export interface ContactRowProps {
  email: string;
  onPress: () => void;
}

export function ContactRow({email, onPress}: ContactRowProps): ReactElement {
  const {t} = useTranslation('gallery');
  return (
    <ListRow
      icon={Mail}
      label={t('contact.action')}
      description={email}
      descriptionLineCount={1}
      onPress={onPress}
    />
  );
}
