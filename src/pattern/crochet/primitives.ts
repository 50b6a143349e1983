/** The hook movements from which every crochet stitch is composed. */
export type CrochetPrimitive =
  | {type: 'yarnOver'}
  /** `targetIndex` selects one of the stitch's insertions. */
  | {type: 'insertHook'; targetIndex: number}
  /** Catches the yarn and draws it through the fabric, which adds a loop to the hook. */
  | {type: 'drawUp'}
  /** Catches the yarn and draws it through `loopCount` loops on the hook. */
  | {type: 'drawThrough'; loopCount: number}
  /** Draws the hook's newest loop through the one before it, without new yarn. */
  | {type: 'slipThrough'}
  /** Draws the hook's loop through the head of the first of the last `stitchCount` stitches. */
  | {type: 'gatherHeads'; stitchCount: number};

/** How a stitch's post is made. */
export interface Post {
  /** The yarn overs before the hook is inserted. */
  wrapCount: number;
  /** The times that the yarn is drawn through 2 loops before the stitch is closed. */
  stageCount: number;
}

/** Returns a stitch with one post in each of `targetIndices`, all closed under one head. */
export function joinPosts(post: Post, targetIndices: readonly number[]): CrochetPrimitive[] {
  const loopsPerPost = post.wrapCount + 1 - post.stageCount;
  return [
    ...targetIndices.flatMap(targetIndex => createOpenPost(post, targetIndex)),
    {type: 'drawThrough', loopCount: 1 + loopsPerPost * targetIndices.length},
  ];
}

function createOpenPost({wrapCount, stageCount}: Post, targetIndex: number): CrochetPrimitive[] {
  return [
    ...Array<CrochetPrimitive>(wrapCount).fill({type: 'yarnOver'}),
    {type: 'insertHook', targetIndex},
    {type: 'drawUp'},
    ...Array<CrochetPrimitive>(stageCount).fill({type: 'drawThrough', loopCount: 2}),
  ];
}

/** Returns the number of distinct targets into which the hook is inserted. */
export function countTargets(primitives: readonly CrochetPrimitive[]): number {
  return Math.max(0, ...primitives.map(step => (step.type === 'insertHook' ? step.targetIndex + 1 : 0)));
}
