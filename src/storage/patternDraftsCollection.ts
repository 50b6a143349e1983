import {z} from 'zod';
import type {Collection} from './collection';

export const patternDraftSchema = z.object({
  text: z.string(),
  /** The chosen value by question id. */
  answers: z.record(z.string(), z.string()),
});

export type PatternDraft = z.infer<typeof patternDraftSchema>;

const namedDraftSchema = patternDraftSchema.extend({
  /** As typed, so it may be invalid. Absent until the user changes the proposed name. */
  typedName: z.string().optional(),
});

export type NamedDraft = z.infer<typeof namedDraftSchema>;

/** Written text that has not been saved yet, keyed by its pattern's id or by "new". */
export const patternDraftsCollection: Collection = {getSchema: () => namedDraftSchema};
