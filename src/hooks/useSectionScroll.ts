import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState, type RefObject} from 'react';
import type {FlatList, FlatListProps, LayoutChangeEvent} from 'react-native';
import {LESSON_KINDS, type LessonKind} from '@lessons/catalog';
import type {LessonListItem} from '@lessons/lessonList';

/** A section is the visible one from this many dp before it reaches the top. */
const SECTION_THRESHOLD = 80;

interface SectionScroll {
  visibleKind: LessonKind;
  scrollToKind(kind: LessonKind): void;
  measureSection(kind: 'knit' | 'crochet', event: LayoutChangeEvent): void;
  listProps: Partial<FlatListProps<LessonListItem>> & {ref: RefObject<FlatList<LessonListItem> | null>};
}

/**
 * Connects the section chips of Learn to its list, in both directions. Only the last section may be
 * virtualized, so that every section's offset follows from two measured heights.
 */
export function useSectionScroll(): SectionScroll {
  const listRef = useRef<FlatList<LessonListItem>>(null);
  const [heights, setHeights] = useState({list: 0, knit: 0, crochet: 0});
  const [visibleKind, setVisibleKind] = useState<LessonKind>('knit');
  // A new object for each tap, so that a second tap on the same chip scrolls again.
  const [request, setRequest] = useState<{kind: LessonKind} | null>(null);
  const offsets = {knit: 0, crochet: heights.knit, stitchPattern: heights.knit + heights.crochet};
  const isMeasured = Object.values(heights).every(height => height > 0);
  useScrollToTop(listRef);

  const scrollToSection = useEffectEvent((kind: LessonKind) =>
    listRef.current?.scrollToOffset({offset: offsets[kind], animated: false}),
  );
  useEffect(() => {
    if (request && isMeasured) scrollToSection(request.kind);
  }, [request, isMeasured]);

  function measureHeight(name: keyof typeof heights, {nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A hidden screen measures 0.
    if (layout.height > 0) setHeights(previousHeights => ({...previousHeights, [name]: layout.height}));
  }

  return {
    visibleKind,
    scrollToKind: kind => setRequest({kind}),
    measureSection: measureHeight,
    listProps: {
      ref: listRef,
      // Lets the last section reach the top however few of its rows are rendered or pass the filter.
      contentContainerStyle: {minHeight: offsets.stitchPattern + heights.list},
      scrollEventThrottle: 16,
      onLayout: event => measureHeight('list', event),
      onScroll({nativeEvent: {contentOffset}}) {
        const kind = LESSON_KINDS.findLast(option => offsets[option] <= contentOffset.y + SECTION_THRESHOLD);
        setVisibleKind(kind ?? 'knit');
      },
    },
  };
}
