import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';
import type {FlatList, FlatListProps, ViewToken} from 'react-native';
import type {LessonKind} from '@lessons/catalog';
import type {LessonListItem} from '@lessons/lessonList';

const RETRY_DELAY_MS = 100;
const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 50};

interface SectionScroll {
  visibleKind: LessonKind;
  scrollToKind(kind: LessonKind): void;
  listProps: Partial<FlatListProps<LessonListItem>> & {ref: RefObject<FlatList<LessonListItem> | null>};
}

/** Connects the section chips of Learn to its list, in both directions. */
export function useSectionScroll(items: LessonListItem[]): SectionScroll {
  const listRef = useRef<FlatList<LessonListItem>>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  /** The item that a chip asked for, until it reaches the top or the user takes over. */
  const targetIndexRef = useRef<number | null>(null);
  const [visibleKind, setVisibleKind] = useState<LessonKind>('knit');
  useScrollToTop(listRef);

  const cancelScroll = useCallback(() => {
    clearTimeout(retryTimerRef.current);
    targetIndexRef.current = null;
  }, []);
  useEffect(() => cancelScroll, [cancelScroll, items]);

  const trackVisibleKind = useCallback(({viewableItems}: {viewableItems: ViewToken<LessonListItem>[]}) => {
    if (viewableItems.length === 0) return;
    setVisibleKind(viewableItems[0].item.kind);
    if ((viewableItems[0].index ?? 0) >= (targetIndexRef.current ?? 0)) targetIndexRef.current = null;
  }, []);

  function scrollToIndex(index: number): void {
    clearTimeout(retryTimerRef.current);
    targetIndexRef.current = index === 0 ? null : index;
    if (index === 0) listRef.current?.scrollToOffset({offset: 0, animated: false});
    else listRef.current?.scrollToIndex({index, animated: false});
  }

  return {
    visibleKind,
    scrollToKind: kind => scrollToIndex(items.findIndex(item => item.kind === kind)),
    listProps: {
      ref: listRef,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: trackVisibleKind,
      onScrollBeginDrag: cancelScroll,
      // A jump stops short while too few rows are rendered below its item.
      onContentSizeChange() {
        if (targetIndexRef.current !== null) scrollToIndex(targetIndexRef.current);
      },
      // The item is not measured yet. Scrolling toward it makes the list render it.
      onScrollToIndexFailed({index, averageItemLength}) {
        listRef.current?.scrollToOffset({offset: index * averageItemLength, animated: false});
        retryTimerRef.current = setTimeout(() => scrollToIndex(index), RETRY_DELAY_MS);
      },
    },
  };
}
