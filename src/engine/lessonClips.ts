import type {Clip} from './clip/types';

/** The lessons that are one whole-scene clip. `require` defers loading a clip until its lesson opens. */
export const LESSON_CLIP_LOADERS: Record<string, (() => Clip) | undefined> = {
  // Cast-ons
  'knitted-cast-on': () => require('./clips/knitted-cast-on.json'),
  'long-tail-cast-on': () => require('./clips/long-tail-cast-on.json'),
  // Knitting techniques
  'slip-stitch': () => require('./clips/slip-stitch.json'),
  kfb: () => require('./clips/kfb.json'),
  m1l: () => require('./clips/m1l.json'),
  unknit: () => require('./clips/unknit.json'),
  'bind-off': () => require('./clips/bind-off.json'),
  // Crochet in rows
  // Crochet in rounds
};
