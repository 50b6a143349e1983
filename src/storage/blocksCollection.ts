import {z} from 'zod';
import {MAX_NICKNAME_LENGTH} from '@services/gallery/limits';
import type {Collection} from './collection';
import {dateTimeSchema} from './dateTimeSchema';

const blockSchema = z.object({
  blockedAuthorId: z.guid(),
  /** The nickname on the post from which the author was blocked. A code point is at most two UTF-16 units. */
  nickname: z.string().max(2 * MAX_NICKNAME_LENGTH),
  createdAt: dateTimeSchema,
});

export type Block = z.infer<typeof blockSchema>;

export const blocksCollection: Collection = {getSchema: () => blockSchema, idField: 'blockedAuthorId'};
