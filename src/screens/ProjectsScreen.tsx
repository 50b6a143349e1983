import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@components/common/Screen';

export function ProjectsScreen(): ReactElement {
  const {t} = useTranslation();
  return <Screen isTab title={t('tabs.projects')} />;
}
