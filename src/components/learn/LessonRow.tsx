import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {LessonId} from '@lessons/lessonIds';
import {LessonCard} from './LessonCard';

interface LessonRowProps {
  lessonIds: LessonId[];
  columnCount: number;
  onOpen: (lessonId: LessonId) => void;
}

export function LessonRow({lessonIds, columnCount, onOpen}: LessonRowProps): ReactElement {
  return (
    <View className="flex-row gap-3 px-4 pb-3">
      {Array.from({length: columnCount}, (_, index) => (
        <View key={lessonIds[index] ?? index} className="flex-1">
          {index < lessonIds.length && <LessonCard lessonId={lessonIds[index]} onOpen={onOpen} />}
        </View>
      ))}
    </View>
  );
}
