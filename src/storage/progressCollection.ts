import {z} from 'zod';
import {isLessonId, LESSON_IDS} from '@lessons/lessonIds';
import type {Collection} from './collection';
import {dateTimeSchema} from './dateTimeSchema';

const lessonProgressSchema = z.object({
  lessonId: z.enum(LESSON_IDS),
  watched: z.boolean(),
  lastStep: z.int().min(0),
  updatedAt: dateTimeSchema,
});

export type LessonProgress = z.infer<typeof lessonProgressSchema>;

export const progressCollection: Collection = {
  getSchema: id => (isLessonId(id) ? lessonProgressSchema : undefined),
  idField: 'lessonId',
};
