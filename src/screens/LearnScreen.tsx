import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {EmptyState} from '@components/common/EmptyState';
import {IconButton} from '@components/common/IconButton';
import {Screen} from '@components/common/Screen';
import {ContinueCard} from '@components/learn/ContinueCard';
import {GroupFilter} from '@components/learn/GroupFilter';
import {LearnToolbar} from '@components/learn/LearnToolbar';
import {LessonRow} from '@components/learn/LessonRow';
import {LessonSectionHeading} from '@components/learn/LessonSectionHeading';
import {useLearn} from '@hooks/useLearn';
import {useSectionScroll} from '@hooks/useSectionScroll';
import type {LessonListItem} from '@lessons/lessonList';

export function LearnScreen(): ReactElement {
  const {t} = useTranslation(['learn', 'common']);
  const learn = useLearn();
  const {visibleKind, scrollToKind, listProps} = useSectionScroll(learn.items);
  const isSearching = learn.query !== null;

  function renderItem({item}: {item: LessonListItem}): ReactElement {
    if (item.type === 'row') {
      return (
        <LessonRow lessonIds={item.lessonIds} columnCount={learn.columnCount} onOpen={learn.openLesson} />
      );
    }
    return (
      <>
        <LessonSectionHeading kind={item.kind} />
        {item.kind === 'stitchPattern' && !isSearching && (
          <GroupFilter value={learn.group} onChange={learn.setGroup} />
        )}
      </>
    );
  }

  return (
    <Screen
      isTab
      title={t('common:tabs.learn')}
      actions={
        !isSearching && (
          <IconButton icon={Search} label={t('search.label')} onPress={() => learn.setQuery('')} />
        )
      }>
      <LearnToolbar
        query={learn.query}
        onChangeQuery={learn.setQuery}
        kind={visibleKind}
        onSelectKind={scrollToKind}
      />
      {learn.items.length === 0 ? (
        <EmptyState
          illustration="needles"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      ) : (
        <FlatList
          key={isSearching ? 'results' : 'catalog'}
          {...listProps}
          data={learn.items}
          renderItem={renderItem}
          keyExtractor={item => item.key}
          initialNumToRender={5}
          maxToRenderPerBatch={3}
          windowSize={9}
          ListHeaderComponent={isSearching ? null : <ContinueCard onOpen={learn.playLesson} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </Screen>
  );
}
