import {setStringAsync} from 'expo-clipboard';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useToast} from '@components/common/ToastProvider';
import type {ContactRowProps} from '@components/gallery/ContactRow';
import {useServices} from '@providers/ServicesProvider';

/** Returns null in a build without a contact address. */
export function useOperatorContact(): ContactRowProps | null {
  const {t} = useTranslation('gallery');
  const {contactEmail} = useServices();
  const showToast = useToast();

  async function composeEmail(email: string): Promise<void> {
    try {
      await Linking.openURL(`mailto:${email}`);
    } catch {
      // `openURL` rejects on a phone without a mail app.
      await setStringAsync(email);
      showToast(t('contact.copied'));
    }
  }

  return contactEmail === null ? null : {email: contactEmail, onPress: () => composeEmail(contactEmail)};
}
