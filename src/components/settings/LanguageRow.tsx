import Languages from 'lucide-react-native/icons/languages';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGES, type Language} from '@constants/languages';
import {ActionMenu} from '../common/ActionMenu';
import {ListRow} from '../common/ListRow';

interface LanguageRowProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageRow({value, onChange}: LanguageRowProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        label={t('language')}
        value={t('common:languageName')}
        hasChevron
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        title={t('language')}
        onClose={() => setIsMenuVisible(false)}
        actions={LANGUAGES.map(language => ({
          label: t('common:languageName', {lng: language}),
          language,
          isSelected: language === value,
          onPress: () => onChange(language),
        }))}
      />
    </>
  );
}
