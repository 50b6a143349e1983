import {z} from 'zod';
import {YARN_LOOKS} from '@constants/looks';
import type {Collection} from './collection';

/** An absent field or entry has not been chosen, and follows its default. */
const fabricViewSchema = z.object({
  yarnLook: z.enum(YARN_LOOKS).optional(),
  /** CSS hex colors, keyed by yarn index. */
  yarnColors: z.record(z.string().regex(/^\d+$/), z.string().regex(/^#[0-9a-f]{6}$/i)).optional(),
});

export type FabricViewOptions = z.infer<typeof fabricViewSchema>;

/** The options chosen in the fabric view, keyed by pattern id or lesson id. */
export const fabricViewsCollection: Collection = {getSchema: () => fabricViewSchema};
