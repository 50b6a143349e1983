import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@components/common/Screen';
import {ScrollContent} from '@components/common/ScrollContent';
import {GallerySettingsSection} from '@components/gallery/GallerySettingsSection';
import {AboutSection} from '@components/settings/AboutSection';
import {AppearanceSection} from '@components/settings/AppearanceSection';
import {BackupSection} from '@components/settings/BackupSection';
import {CraftSection} from '@components/settings/CraftSection';
import {GeneralSection} from '@components/settings/GeneralSection';
import {useGallerySettings} from '@hooks/gallery/useGallerySettings';
import {useBackup} from '@hooks/useBackup';
import {useSettings} from '@hooks/useSettings';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const preferences = useSettings();
  const gallery = useGallerySettings();
  const backup = useBackup();
  return (
    <Screen isTab title={t('tabs.settings')}>
      <ScrollContent className="gap-6 pb-8">
        <GeneralSection {...preferences} />
        <AppearanceSection {...preferences} />
        <CraftSection {...preferences} />
        <GallerySettingsSection {...gallery} />
        <BackupSection {...backup} />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
