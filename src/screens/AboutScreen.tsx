import Constants from 'expo-constants';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {Illustration} from '@components/common/illustrations/Illustration';
import {RowGroup} from '@components/common/RowGroup';
import {Screen} from '@components/common/Screen';
import {ScrollContent} from '@components/common/ScrollContent';
import {Section} from '@components/common/Section';
import {StatementRow} from '@components/settings/StatementRow';

const PRIVACY_TOPICS = [
  {topic: 'device', icon: Smartphone},
  {topic: 'tracking', icon: EyeOff},
  {topic: 'gallery', icon: Images},
  {topic: 'deletion', icon: Trash},
] as const;

export function AboutScreen(): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <Screen title={t('about.title')}>
      <ScrollContent className="gap-6">
        <View className="items-center gap-1">
          <Illustration name="yarn" size={132} />
          <AppText variant="number">{t('about.appName')}</AppText>
          <AppText color="muted" className="text-center">
            {t('about.tagline')}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('about.version', {version: Constants.expoConfig?.version})}
          </AppText>
        </View>
        <Section title={t('privacy.title')}>
          <RowGroup>
            {PRIVACY_TOPICS.map(({topic, icon}) => (
              <StatementRow
                key={topic}
                icon={icon}
                title={t(`privacy.${topic}.title`)}
                text={t(`privacy.${topic}.text`)}
              />
            ))}
          </RowGroup>
        </Section>
        <AppText variant="caption" color="muted" className="px-1 text-center">
          {t('about.translation')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
