import {z} from 'zod';
import {isStorableChartText} from '@chart/chartText';
import {MAX_PATTERN_NAME_LENGTH} from '@chart/limits';
import type {Collection} from './collection';
import {dateTimeSchema} from './dateTimeSchema';
import {createTextSchema} from './textSchema';

const patternSchema = z.object({
  id: z.uuid(),
  name: createTextSchema(MAX_PATTERN_NAME_LENGTH).min(1),
  /** The grid as `formatChartText` writes it. It is decoded only when a screen needs the cells. */
  chartText: z.string().refine(isStorableChartText),
  sourceLessonId: z.string().max(100).nullable(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export type Pattern = z.infer<typeof patternSchema>;

// Start-up validates every pattern, and a compiled schema is faster without a JIT.
const compiledSchema = z.compile(patternSchema);

export const patternsCollection: Collection = {getSchema: () => compiledSchema, idField: 'id'};
