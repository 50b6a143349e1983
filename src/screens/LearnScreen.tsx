import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/common/IconButton';
import {Screen} from '@components/common/Screen';
import {LessonCatalog} from './learn/LessonCatalog';
import {LessonSearch} from './learn/LessonSearch';

export function LearnScreen(): ReactElement {
  const {t} = useTranslation(['learn', 'common']);
  const [isSearching, setIsSearching] = useState(false);
  return (
    <Screen
      isTab
      title={t('common:tabs.learn')}
      actions={
        !isSearching && (
          <IconButton icon={Search} label={t('search.label')} onPress={() => setIsSearching(true)} />
        )
      }>
      {isSearching ? <LessonSearch onClose={() => setIsSearching(false)} /> : <LessonCatalog />}
    </Screen>
  );
}
