import {z} from 'zod';
import {NEEDLE_LOOKS, YARN_LOOKS} from '@constants/looks';
import {
  MAX_DETAIL_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PART_COUNT,
  MAX_PROJECT_NAME_LENGTH,
} from '@constants/projects';
import type {Collection} from './collection';
import {dateTimeSchema} from './dateTimeSchema';
import {moveCountToPart} from './projectMigrations';
import {projectPartSchema} from './projectPartSchema';
import {createTextSchema} from './textSchema';

/** The range of a Date. */
const MAX_TIME_MS = 8.64e15;

const timeSchema = z.int().min(-MAX_TIME_MS).max(MAX_TIME_MS);
const detailSchema = createTextSchema(MAX_DETAIL_LENGTH);

const projectSchema = z.object({
  id: z.uuid(),
  name: createTextSchema(MAX_PROJECT_NAME_LENGTH).min(1),
  patternId: z.uuid().nullable(),
  parts: z.array(projectPartSchema).min(1).max(MAX_PART_COUNT),
  activePartId: z.int(),
  /** Time accumulated before `timerStartedAt`. */
  elapsedMs: z.int().min(0),
  /** Milliseconds since the epoch; null while paused. */
  timerStartedAt: z.int().nullable(),
  hasTimer: z.boolean(),
  hasStitchCounter: z.boolean(),
  /** The screen shows the follow view instead of the large counter. */
  isFollowing: z.boolean(),
  followFormat: z.enum(['chart', 'text']),
  /** The follow view's zoom, in dp per cell; null for the default. */
  followCellSize: z.number().positive().nullable(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  yarn: detailSchema,
  /** The needle or hook size. */
  tool: detailSchema,
  gauge: detailSchema,
  yarnLook: z.enum(YARN_LOOKS),
  needleLook: z.enum(NEEDLE_LOOKS),
  /** `startedAt` and `finishedAt` are in milliseconds since the epoch. */
  startedAt: timeSchema,
  finishedAt: timeSchema.nullable(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export type Project = z.infer<typeof projectSchema>;

// Start-up validates every project, and a compiled schema is faster without a JIT.
const compiledSchema = z.compile(projectSchema);

export const projectsCollection: Collection = {
  getSchema: () => compiledSchema,
  idField: 'id',
  migrations: [moveCountToPart],
};
