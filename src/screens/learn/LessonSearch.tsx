import {useIsFocused} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useDeferredValue, useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {EmptyState} from '@components/common/EmptyState';
import {IconButton} from '@components/common/IconButton';
import {TextField} from '@components/common/TextField';
import {useBackButton} from '@components/common/useBackButton';
import {useColumnCount} from '@components/common/useColumnCount';
import {SearchResult} from '@components/learn/SearchResult';
import {useLessonSearch} from '@hooks/useLessonSearch';
import {useOpenLesson} from '@hooks/useOpenLesson';

export function LessonSearch({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation('learn');
  const [query, setQuery] = useState('');
  const lessonIds = useLessonSearch(useDeferredValue(query));
  const columnCount = useColumnCount();
  const openLesson = useOpenLesson();
  const listRef = useRef<FlatList>(null);
  useBackButton(useIsFocused(), onClose);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [lessonIds]);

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
      {lessonIds.length === 0 ? (
        <EmptyState
          illustration="needles"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      ) : (
        <FlatList
          key={columnCount}
          data={lessonIds}
          numColumns={columnCount}
          keyExtractor={id => id}
          renderItem={({item}) => (
            <SearchResult lessonId={item} columnCount={columnCount} onOpen={openLesson} />
          )}
          contentContainerStyle={{padding: 10}}
          ref={listRef}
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
