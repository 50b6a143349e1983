import type {Clip} from './clip/types';

/** The lessons that are one whole-scene clip. `require` defers loading a clip until its lesson opens. */
export const LESSON_CLIP_LOADERS: Record<string, (() => Clip) | undefined> = {
  // Cast-ons
  // Knitting techniques
  // Crochet in rows
  // Crochet in rounds
};
