import {useNavigation, useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useMemo, useRef, useState, type RefObject} from 'react';
import {useWindowDimensions} from 'react-native';
import type {LessonKind} from '@lessons/catalog';
import {isStitchPatternId, type LessonId} from '@lessons/lessonIds';
import {buildLessonList, type LessonListItem} from '@lessons/lessonList';
import {searchLessons} from '@lessons/searchLessons';
import type {StitchPatternGroup} from '@lessons/stitchPatterns';
import type {RootNavigation} from '@navigation/types';
import {useAppSelector} from '@store/hooks';
import {selectLanguage} from '@store/settingsSlice';

const MIN_COLUMN_WIDTH = 190;
const LARGE_FONT_SCALE = 1.5;

interface LearnState {
  listRef: RefObject<FlashListRef<LessonListItem> | null>;
  items: LessonListItem[];
  columnCount: number;
  /** null while the search field is closed. */
  query: string | null;
  changeQuery(query: string | null): void;
  group: StitchPatternGroup | null;
  setGroup(group: StitchPatternGroup | null): void;
  visibleKind: LessonKind;
  trackVisibleKind(change: {viewableItems: {item: LessonListItem}[]}): void;
  scrollToKind(kind: LessonKind): void;
  openLesson(lessonId: LessonId): void;
  playLesson(lessonId: LessonId): void;
}

export function useLearn(): LearnState {
  const navigation = useNavigation<RootNavigation>();
  const language = useAppSelector(selectLanguage);
  const {width, fontScale} = useWindowDimensions();
  const listRef = useRef<FlashListRef<LessonListItem>>(null);
  const [query, setQuery] = useState<string | null>(null);
  const [group, setGroup] = useState<StitchPatternGroup | null>(null);
  const [visibleKind, setVisibleKind] = useState<LessonKind>('knit');
  useScrollToTop(listRef);

  const minColumnCount = fontScale >= LARGE_FONT_SCALE ? 1 : 2;
  const columnCount = Math.max(minColumnCount, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const items = useMemo(
    () => buildLessonList(searchLessons(query ?? '', language), query === null ? group : null, columnCount),
    [query, language, group, columnCount],
  );

  const openLesson = useCallback(
    (lessonId: LessonId) => {
      if (isStitchPatternId(lessonId)) navigation.navigate('StitchPatternDetail', {lessonId});
      else navigation.navigate('Player', {source: {lessonId}});
    },
    [navigation],
  );

  const trackVisibleKind = useCallback<LearnState['trackVisibleKind']>(({viewableItems}) => {
    const kind = viewableItems[0]?.item?.kind;
    if (kind) setVisibleKind(kind);
  }, []);

  function changeQuery(nextQuery: string | null): void {
    setQuery(nextQuery);
    listRef.current?.scrollToTop();
  }

  function scrollToKind(kind: LessonKind): void {
    const index = items.findIndex(item => item.kind === kind);
    if (index === 0) listRef.current?.scrollToTop();
    else void listRef.current?.scrollToIndex({index});
  }

  return {
    listRef,
    items,
    columnCount,
    query,
    changeQuery,
    group,
    setGroup,
    visibleKind,
    trackVisibleKind,
    scrollToKind,
    openLesson,
    playLesson: lessonId => navigation.navigate('Player', {source: {lessonId}}),
  };
}
