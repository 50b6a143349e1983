import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../common/ListRow';
import {useHasLargeText} from '../common/useHasLargeText';

export interface ContactRowProps {
  email: string;
  onPress: () => void;
}

export function ContactRow({email, onPress}: ContactRowProps): ReactElement {
  const {t} = useTranslation('gallery');
  // An address has no space at which to wrap.
  const description = useHasLargeText() ? undefined : email;
  return <ListRow icon={Mail} label={t('contact.action')} description={description} onPress={onPress} />;
}
