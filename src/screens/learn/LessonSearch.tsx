import {useIsFocused} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {EmptyState} from '@components/common/EmptyState';
import {IconButton} from '@components/common/IconButton';
import {TextField} from '@components/common/TextField';
import {useBackButton} from '@components/common/useBackButton';
import {LessonListEntry} from '@components/learn/LessonListEntry';
import {useLessonList} from '@hooks/useLessonList';

export function LessonSearch({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation('learn');
  const [query, setQuery] = useState('');
  const {items, columnCount, openLesson} = useLessonList(query, null);
  useBackButton(useIsFocused(), onClose);

  return (
    <>
      <TextField
        autoFocus
        isLabelHidden
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        icon={Search}
        label={t('search.label')}
        placeholder={t('search.label')}
        value={query}
        onChangeText={setQuery}
        trailing={<IconButton icon={X} color="muted" label={t('search.close')} onPress={onClose} />}
        className="border-b border-border bg-surface px-4 py-2"
      />
      {items.length === 0 ? (
        <EmptyState
          illustration="needles"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      ) : (
        <FlatList
          data={items}
          renderItem={({item}) => (
            <LessonListEntry item={item} columnCount={columnCount} onOpen={openLesson} />
          )}
          initialNumToRender={5}
          maxToRenderPerBatch={3}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
}
