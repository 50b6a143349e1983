import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@components/common/AppText';
import {getLessonKind} from '@lessons/catalog';
import type {LessonId} from '@lessons/lessonIds';
import {LessonCard} from './LessonCard';

interface SearchResultProps {
  lessonId: LessonId;
  columnCount: number;
  onOpen: (lessonId: LessonId) => void;
}

/** Results are in order of relevance, not grouped, so each one names its section. */
export const SearchResult = memo(function SearchResult({
  lessonId,
  columnCount,
  onOpen,
}: SearchResultProps): ReactElement {
  const {t} = useTranslation('learn');
  return (
    <View testID="search-result" className="gap-1 p-1.5" style={{width: `${100 / columnCount}%`}}>
      <AppText variant="caption" weight="semibold" color="muted" numberOfLines={1} className="px-1">
        {t(`kinds.${getLessonKind(lessonId)}`)}
      </AppText>
      <LessonCard lessonId={lessonId} onOpen={onOpen} />
    </View>
  );
});
