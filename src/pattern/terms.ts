// A row's stitches as the author wrote them. "k to end" stays symbolic, so a repeated row can change its length.
import {z} from 'zod';
import {MAX_COUNT} from '@constants/projects';
import {MAX_YARN_COUNT} from './limits';
import {STITCH_IDS} from './stitches';

export const countSchema = z.int().min(0).max(MAX_COUNT);
export const yarnIndexSchema = z.int().min(0).lt(MAX_YARN_COUNT);

const stitchTermSchema = z.object({
  kind: z.literal('stitch'),
  stitchId: z.enum(STITCH_IDS),
  count: countSchema,
  /** Defaults to the row's. */
  yarnIndex: yarnIndexSchema.optional(),
});

/** Knits the next loop if it looks like a knit, and purls it if it looks like a purl. */
const asItAppearsTermSchema = z.object({
  kind: z.literal('asItAppears'),
  /** How to work a yarn over. By default it becomes a knit on the right side. */
  yarnOverStitchId: z.enum(['k', 'p']).optional(),
});

/** `turn` ends a short row where it stands, or turns a round. */
const actionTermSchema = z.object({kind: z.enum(['placeMarker', 'slipMarker', 'removeMarker', 'turn'])});

const extentSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('times'), count: countSchema}),
  z.object({
    kind: z.enum(['toEnd', 'toMarker']),
    /** The number of stitches to leave before the end or the marker. */
    reservedCount: countSchema,
    /** The last pass may stop between two stitches, as "k1, p1 across" does on an odd count. */
    allowsPartialPass: z.boolean().optional(),
  }),
]);

export type StitchTerm = z.infer<typeof stitchTermSchema>;
export type AsItAppearsTerm = z.infer<typeof asItAppearsTermSchema>;
export type Extent = z.infer<typeof extentSchema>;

export interface GroupTerm {
  kind: 'group';
  terms: Term[];
  extent: Extent;
}

export type Term = StitchTerm | AsItAppearsTerm | z.infer<typeof actionTermSchema> | GroupTerm;

export const termSchema: z.ZodType<Term> = z.discriminatedUnion('kind', [
  stitchTermSchema,
  asItAppearsTermSchema,
  actionTermSchema,
  z.object({kind: z.literal('group'), terms: z.array(z.lazy(() => termSchema)), extent: extentSchema}),
]);
