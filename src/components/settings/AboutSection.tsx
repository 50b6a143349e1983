import {useNavigation} from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootNavigation} from '@navigation/types';
import {ListRow} from '../common/ListRow';
import {RowGroup} from '../common/RowGroup';
import {Section} from '../common/Section';

export function AboutSection(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation<RootNavigation>();
  return (
    <Section title={t('about.appName')}>
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          label={t('about.title')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon={ScrollText}
          label={t('licenses')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </Section>
  );
}
