import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Chip} from '@components/common/Chip';
import {ChipRow} from '@components/learn/ChipRow';
import {ContinueCard} from '@components/learn/ContinueCard';
import {GroupFilter} from '@components/learn/GroupFilter';
import {LessonListEntry} from '@components/learn/LessonListEntry';
import {LessonSectionHeading} from '@components/learn/LessonSectionHeading';
import {useLessonList} from '@hooks/useLessonList';
import {useSectionScroll} from '@hooks/useSectionScroll';
import {LESSON_KINDS} from '@lessons/catalog';
import type {LessonListItem} from '@lessons/lessonList';
import type {StitchPatternGroup} from '@lessons/stitchPatterns';

export function LessonCatalog(): ReactElement {
  const {t} = useTranslation('learn');
  const [group, setGroup] = useState<StitchPatternGroup | null>(null);
  const {items, columnCount, openLesson, playLesson} = useLessonList(group);
  const {visibleKind, scrollToKind, measureSection, listProps} = useSectionScroll();
  const renderItem = (item: LessonListItem): ReactElement => (
    <LessonListEntry key={item.key} item={item} columnCount={columnCount} onOpen={openLesson} />
  );

  return (
    <>
      <View className="border-b border-border bg-surface py-1">
        <ChipRow>
          {LESSON_KINDS.map(kind => (
            <Chip
              key={kind}
              label={t(`kinds.${kind}`)}
              isSelected={kind === visibleKind}
              onPress={() => scrollToKind(kind)}
            />
          ))}
        </ChipRow>
      </View>
      <FlatList
        {...listProps}
        testID="lesson-catalog"
        ListHeaderComponent={
          <>
            {(['knit', 'crochet'] as const).map(kind => (
              <View key={kind} testID={`section-${kind}`} onLayout={event => measureSection(kind, event)}>
                {kind === 'knit' && <ContinueCard onOpen={playLesson} />}
                {items.filter(item => item.kind === kind).map(renderItem)}
              </View>
            ))}
            <LessonSectionHeading kind="stitchPattern" />
            <GroupFilter value={group} onChange={setGroup} />
          </>
        }
        data={items.filter(item => item.kind === 'stitchPattern' && item.type === 'row')}
        renderItem={({item}) => renderItem(item)}
        initialNumToRender={1}
        maxToRenderPerBatch={3}
        windowSize={9}
      />
    </>
  );
}
