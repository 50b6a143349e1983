import {z} from 'zod';
import {NEEDLE_LOOKS, YARN_LOOKS} from '@constants/looks';
import {
  MAX_COUNT,
  MAX_NOTES_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_REMINDER_COUNT,
  MAX_REMINDER_MESSAGE_LENGTH,
} from '@constants/projects';
import type {Collection} from './collection';
import {dateTimeSchema} from './dateTimeSchema';
import {HISTORY_TEXT_PATTERN} from './historyText';
import {createTextSchema} from './textSchema';

const countSchema = z.int().min(0).max(MAX_COUNT);
const positiveCountSchema = z.int().min(1).max(MAX_COUNT);

const reminderSchema = z.object({
  message: createTextSchema(MAX_REMINDER_MESSAGE_LENGTH).min(1),
  startRow: positiveCountSchema,
  /** null for a reminder that is due on `startRow` only. */
  interval: positiveCountSchema.nullable(),
  endRow: positiveCountSchema.nullable(),
});

const projectSchema = z.object({
  id: z.uuid(),
  name: createTextSchema(MAX_PROJECT_NAME_LENGTH).min(1),
  patternId: z.uuid().nullable(),
  repeatCount: positiveCountSchema,
  /** The goal of a project without a pattern. Unlike a pattern's last row, it does not stop the counter. */
  targetRow: positiveCountSchema.nullable(),
  /** The row being worked; 0 before the first. */
  currentRow: countSchema,
  /** Set by an increment on a pattern's last row, which leaves `currentRow` unchanged. */
  isRowFinished: z.boolean(),
  stitchCount: countSchema,
  historyText: z.string().regex(HISTORY_TEXT_PATTERN),
  reminders: z.array(reminderSchema).max(MAX_REMINDER_COUNT),
  /** Time accumulated before `timerStartedAt`. */
  elapsedMs: z.int().min(0),
  /** Milliseconds since the epoch; null while paused. */
  timerStartedAt: z.int().nullable(),
  hasTimer: z.boolean(),
  hasStitchCounter: z.boolean(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  yarnLook: z.enum(YARN_LOOKS),
  needleLook: z.enum(NEEDLE_LOOKS),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export type Reminder = z.infer<typeof reminderSchema>;
export type Project = z.infer<typeof projectSchema>;

// Start-up validates every project, and a compiled schema is faster without a JIT.
const compiledSchema = z.compile(projectSchema);

export const projectsCollection: Collection = {getSchema: () => compiledSchema, idField: 'id'};
