import {z} from 'zod';
import {
  COUNT_UNITS,
  MAX_COUNT,
  MAX_EXTRA_COUNTER_COUNT,
  MAX_PART_NAME_LENGTH,
  MAX_REMINDER_COUNT,
  MAX_REMINDER_MESSAGE_LENGTH,
} from '@constants/projects';
import {HISTORY_TEXT_PATTERN} from './historyText';
import {createTextSchema} from './textSchema';

const countSchema = z.int().min(0).max(MAX_COUNT);
const positiveCountSchema = z.int().min(1).max(MAX_COUNT);
const nameSchema = createTextSchema(MAX_PART_NAME_LENGTH).min(1);

const reminderSchema = z.object({
  message: createTextSchema(MAX_REMINDER_MESSAGE_LENGTH).min(1),
  startRow: positiveCountSchema,
  /** null for a reminder that is due on `startRow` only. */
  interval: positiveCountSchema.nullable(),
  endRow: positiveCountSchema.nullable(),
});

/** Counts from 1 on `startRow` to `period`, and wraps. Its value follows from `currentRow`. */
const extraCounterSchema = z.object({
  name: nameSchema,
  startRow: positiveCountSchema,
  period: positiveCountSchema,
});

/** The pattern row that was being worked when an edit left it without a counterpart. */
const lostRowSchema = z.object({
  number: z.int().nullable(),
  text: z.string(),
  sectionName: z.string().nullable(),
  /** The pass through the section, and the repeat of the whole part. */
  passIndex: countSchema,
  repeatIndex: countSchema,
  /** The length of `getPartRows` before the edit. */
  partRowCount: positiveCountSchema,
});

/** The index of the pattern row, over all repeats, is `currentRow - startRow + rowShift`. */
const linkSchema = z.object({
  /** An index into the parts of the project's pattern. */
  partIndex: countSchema,
  /** The row on which the pattern's first row is worked. */
  startRow: positiveCountSchema,
  /** The number of times to work all of the rows. */
  repeatCount: positiveCountSchema,
  /** 2 for the second of "make 2". */
  copyNumber: positiveCountSchema,
  /** Compensates for the rows that pattern edits added or removed before `currentRow`. */
  rowShift: z.int(),
  /** The least number of rows in each open repeat that the user has finished. */
  repeatEnds: z.array(z.object({sectionIndex: countSchema, rowCount: positiveCountSchema})),
  lostRow: lostRowSchema.nullable(),
});

export const projectPartSchema = z.object({
  /** Unique within the project. */
  id: z.int().min(0),
  name: nameSchema.nullable(),
  /** `unit` and `firstSide` apply to the rows that no pattern describes. */
  unit: z.enum(COUNT_UNITS),
  firstSide: z.enum(['right', 'wrong']),
  /** The goal of a part without a pattern. Unlike a pattern's last row, it does not stop the counter. */
  targetRow: positiveCountSchema.nullable(),
  link: linkSchema.nullable(),
  /** The row being worked; 0 before the first. */
  currentRow: countSchema,
  /** Set by an increment on a pattern's last row, which leaves `currentRow` unchanged. */
  isRowFinished: z.boolean(),
  /** The number of stitches worked in `currentRow`. */
  stitchCount: countSchema,
  historyText: z.string().regex(HISTORY_TEXT_PATTERN),
  reminders: z.array(reminderSchema).max(MAX_REMINDER_COUNT),
  extraCounters: z.array(extraCounterSchema).max(MAX_EXTRA_COUNTER_COUNT),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ExtraCounter = z.infer<typeof extraCounterSchema>;
export type PatternLink = z.infer<typeof linkSchema>;
export type ProjectPart = z.infer<typeof projectPartSchema>;
