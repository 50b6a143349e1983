import type {Clip} from './clip/types';

/** The lessons that are one whole-scene clip. `require` defers loading a clip until its lesson opens. */
export const LESSON_CLIP_LOADERS: Record<string, (() => Clip) | undefined> = {
  // Cast-ons
  'knitted-cast-on': () => require('./clips/knitted-cast-on.json'),
  'long-tail-cast-on': () => require('./clips/long-tail-cast-on.json'),
  // Knitting techniques
  // Crochet in rows
  // Crochet in rounds
};
