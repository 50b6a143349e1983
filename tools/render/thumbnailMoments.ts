import type {TechniqueLessonId} from '@lessons/lessonIds';

/** The moment that tells each technique from the others. */
export const THUMBNAIL_MOMENTS: Record<TechniqueLessonId, [stepId: string, t: number]> = {
  'knitted-cast-on': ['enterLoop', 0.95],
  'long-tail-cast-on': ['catchIndexStrand', 0.5],
  knit: ['draw', 0.9],
  purl: ['wrap', 0.95],
  'turn-work': ['turn', 0.3],
  'yarn-over': ['over', 0.95],
  'slip-stitch': ['enterPurlwise', 0.95],
  k2tog: ['draw', 0.9],
  ssk: ['insert', 0.95],
  p2tog: ['wrap', 0.95],
  kfb: ['drop', 0.9],
  m1l: ['liftBar', 0.95],
  unknit: ['drop', 0.9],
  'bind-off': ['fastenOff', 0.12],
  'crochet-chain': ['result', 0.9],
  'crochet-slip-stitch': ['turnHook', 0.95],
  'single-crochet': ['yarnOverToFinish', 0.95],
  'half-double-crochet': ['yarnOverToFinish', 0.95],
  'double-crochet': ['result', 0.9],
  'magic-ring': ['pullTail', 0.4],
  'crochet-increase': ['finishStitch', 0.98],
  'crochet-decrease': ['pullUpNextLoop', 0.95],
  'spiral-rounds': ['countRound', 0.99],
  'back-loop-crochet': ['insertHook', 0.95],
};
