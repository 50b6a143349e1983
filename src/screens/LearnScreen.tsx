import {FlashList} from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/common/EmptyState';
import {IconButton} from '@components/common/IconButton';
import {Screen} from '@components/common/Screen';
import {ContinueCard} from '@components/learn/ContinueCard';
import {GroupFilter} from '@components/learn/GroupFilter';
import {LearnToolbar} from '@components/learn/LearnToolbar';
import {LessonRow} from '@components/learn/LessonRow';
import {LessonSectionHeading} from '@components/learn/LessonSectionHeading';
import {useLearn} from '@hooks/useLearn';
import type {LessonListItem} from '@lessons/lessonList';

export function LearnScreen(): ReactElement {
  const {t} = useTranslation(['learn', 'common']);
  const {listRef, ...learn} = useLearn();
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
          <IconButton icon={Search} label={t('search.label')} onPress={() => learn.changeQuery('')} />
        )
      }>
      <LearnToolbar
        query={learn.query}
        onChangeQuery={learn.changeQuery}
        kind={learn.visibleKind}
        onSelectKind={learn.scrollToKind}
      />
      {learn.items.length === 0 ? (
        <EmptyState
          illustration="needles"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      ) : (
        <FlashList
          ref={listRef}
          data={learn.items}
          renderItem={renderItem}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          ListHeaderComponent={isSearching ? null : <ContinueCard onOpen={learn.playLesson} />}
          maintainVisibleContentPosition={{disabled: true}}
          viewabilityConfig={{itemVisiblePercentThreshold: 50, minimumViewTime: 50}}
          onViewableItemsChanged={learn.trackVisibleKind}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </Screen>
  );
}
