import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {LessonId} from '@lessons/lessonIds';
import type {LessonListItem} from '@lessons/lessonList';
import {LessonCard} from './LessonCard';
import {LessonSectionHeading} from './LessonSectionHeading';

interface LessonListEntryProps {
  item: LessonListItem;
  columnCount: number;
  onOpen: (lessonId: LessonId) => void;
}

/** A section's heading, or one row of its cards. */
export const LessonListEntry = memo(function LessonListEntry({
  item,
  columnCount,
  onOpen,
}: LessonListEntryProps): ReactElement {
  if (item.type === 'heading') return <LessonSectionHeading kind={item.kind} />;
  const {lessonIds} = item;
  return (
    <View className="flex-row gap-3 px-4 pb-3">
      {Array.from({length: columnCount}, (_, index) => (
        <View key={lessonIds[index] ?? index} className="flex-1">
          {index < lessonIds.length && <LessonCard lessonId={lessonIds[index]} onOpen={onOpen} />}
        </View>
      ))}
    </View>
  );
});
