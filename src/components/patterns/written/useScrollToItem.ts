import {useCallback, useEffect, useRef, type RefObject} from 'react';
import type {FlatList, FlatListProps} from 'react-native';

const RETRY_DELAY_MS = 100;
/** The item stops this far down the list, with the words before it in view. */
const VIEW_POSITION = 0.3;

interface ItemScroller<Item> {
  listProps: Pick<FlatListProps<Item>, 'onScrollToIndexFailed' | 'onScrollBeginDrag'> & {
    ref: RefObject<FlatList<Item> | null>;
  };
  scrollToItem: (index: number) => void;
}

/** Scrolls a FlatList whose items differ in height. It approaches an item until the list has measured it. */
export function useScrollToItem<Item>(): ItemScroller<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cancelRetry = useCallback(() => clearTimeout(timerRef.current), []);
  useEffect(() => cancelRetry, [cancelRetry]);

  const scrollToItem = useCallback((index: number) => {
    const list = listRef.current;
    // scrollToIndex throws for an index outside the data, which may have changed before a retry.
    if (list?.props.data?.[index]) list.scrollToIndex({index, viewPosition: VIEW_POSITION, animated: false});
  }, []);

  return {
    scrollToItem,
    listProps: {
      ref: listRef,
      onScrollBeginDrag: cancelRetry,
      onScrollToIndexFailed({index, highestMeasuredFrameIndex}) {
        cancelRetry();
        listRef.current?.scrollToIndex({index: highestMeasuredFrameIndex, animated: false});
        timerRef.current = setTimeout(() => scrollToItem(index), RETRY_DELAY_MS);
      },
    },
  };
}
