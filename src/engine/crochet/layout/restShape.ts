// The lengths that each V and each post has when nothing pulls on it.
import {
  isStitchOpening,
  type Course,
  type CrochetGraph,
  type CrochetNode,
  type Opening,
  type Post,
} from '../graph/types';
import {clamp} from '../../scalars';
import {locateInSpace, type Anchor} from './anchors';
import {CHAIN_CAPACITY, CHAIN_WIDTH, OPENING_OFFSET, STITCH_HEIGHTS, STITCH_WIDTH} from './stitchSizes';

/** A crown lies this far beyond its foot. It is less than OPENING_OFFSET, so wales slant in the round. */
const POST_LEAN = 1.1;
/** The difference in lean between adjacent posts of an increase or a decrease. */
const FAN_LEAN = 4;
const MAX_FAN_LEAN = 4;
/** A join lies above the start of the V that it enters. */
const JOIN_LEAN = -2;
const JOIN_WIDTH = 4.4;
/** It rides on the arch that the next round's first stitch makes of that V. */
const JOIN_HEIGHT = 5;
const TURNING_CHAIN_WIDTH = 5;
/** In the round, a turning chain stands on a slip stitch and so has less to climb. */
const ROUND_TURNING_CHAIN_WIDTH = 3.8;
const GATHERED_WIDTH = 5;
/** What each post after the second adds to the V that it enters. */
const WIDTH_PER_SHARED_POST = 0.7;
const MAX_SHARED_WIDTH = 13;
/** The least length of chain or ring that one post takes. */
const MIN_POST_SPACING = STITCH_WIDTH / 3;
/** The part of a V that lies above its own post. */
const GAP_MARGIN = 4;
/** The distance from the centerline of a ring to the feet inside it. */
const MAGIC_RING_DEPTH = 1.5;
const CHAIN_RING_DEPTH = 2.6;
/** What posts gain on a foundation chain's other side and ends, and lose on a magic ring, which is thinner than a V. */
const UNDERSIDE_HEIGHT = 2.5;
const MAGIC_RING_HEIGHT = -1.2;
const HEIGHT_PER_CENTER_POST = 0.4;

export interface RestPost extends Anchor {
  /** From the anchor to the crown: up the wale, and in the working direction. */
  height: number;
  lean: number;
}

export interface RestNode {
  /** The length of the node's V. */
  width: number;
  posts: RestPost[];
}

/** Returns one entry per node. */
export function measureRestShape({nodes, courses, isGathered}: CrochetGraph): RestNode[] {
  const isOval = courses[1].isRound && !courses[0].isRound;
  const measure = (post: Post, targetIndex: number): RestPost =>
    measurePost(post, targetIndex, nodes, isOval);
  const shape = nodes.map(node => ({
    width: getWidth(node, courses[node.courseIndex]),
    posts: node.posts.map(measure),
  }));
  for (let index = 0; index < nodes.length; index++) {
    const {space, role, posts} = nodes[index];
    const isSingleChain =
      role === 'body' &&
      posts.length === 0 &&
      nodes[index - 1].posts.length > 0 &&
      nodes[index + 1]?.posts.length > 0;
    if (isSingleChain) shape[index].width = Math.max(shape[index].width, STITCH_WIDTH);
    if (space) shape[index].width = Math.max(shape[index].width, getMinLength(space) / space.nodes.length);
  }
  if (isGathered)
    for (const {index} of courses[courses.length - 1].nodes) shape[index].width = GATHERED_WIDTH;
  return shape;
}

/** Returns the length that the Vs above a space need for its posts. */
function getMinLength({kind, nodes, posts}: Opening): number {
  const length = posts.length * MIN_POST_SPACING;
  if (kind !== 'ring') return kind === 'gap' ? length + GAP_MARGIN : length;
  return length + 2 * Math.PI * (nodes[0].role === 'ring' ? MAGIC_RING_DEPTH : CHAIN_RING_DEPTH);
}

function getWidth({role, posts, opening}: CrochetNode, {isRound}: Course): number {
  if (role === 'ring' || role === 'slipKnot') return 0;
  if (role === 'join') return JOIN_WIDTH;
  if (role === 'turningChain')
    return opening ? CHAIN_WIDTH : isRound ? ROUND_TURNING_CHAIN_WIDTH : TURNING_CHAIN_WIDTH;
  if (!opening) return posts.length > 0 ? STITCH_WIDTH : CHAIN_WIDTH;
  const extraCount = opening.posts.length - 2;
  return extraCount > 0
    ? Math.min(STITCH_WIDTH + WIDTH_PER_SHARED_POST * extraCount, MAX_SHARED_WIDTH)
    : STITCH_WIDTH;
}

function measurePost(
  post: Post,
  targetIndex: number,
  nodes: readonly CrochetNode[],
  isOval: boolean,
): RestPost {
  const {node, opening} = post;
  const postCount = opening.posts.length;
  const rank = postCount > 1 ? opening.posts.indexOf(post) : 0;
  const fanOffset = rank - (postCount - 1) / 2 - targetIndex + (node.posts.length - 1) / 2;
  const fanLean = fanOffset && clamp(FAN_LEAN * fanOffset, -MAX_FAN_LEAN, MAX_FAN_LEAN);
  const height = STITCH_HEIGHTS[node.stitchId];
  if (!isStitchOpening(opening)) {
    const {target, share} = locateInSpace(opening, rank + 0.5, nodes);
    const lean = POST_LEAN + (opening.nodes.length > 1 ? 0 : fanLean / 2);
    return {target, share, height: target.role === 'ring' ? height + MAGIC_RING_HEIGHT : height, lean};
  }
  const target = opening.nodes[0];
  const share = OPENING_OFFSET / STITCH_WIDTH;
  // These posts radiate from the chain, and all but the first in an opening pass around its bulk.
  if (isOval && target.courseIndex === 0) {
    const passesChain = rank > 0 || opening.kind === 'underside';
    const gain =
      (passesChain ? UNDERSIDE_HEIGHT : 0) + HEIGHT_PER_CENTER_POST * Math.max(postCount - CHAIN_CAPACITY, 0);
    return {target, share, height: height + gain, lean: POST_LEAN};
  }
  if (node.role === 'join') return {target, share, height: JOIN_HEIGHT, lean: JOIN_LEAN};
  const lean = POST_LEAN + fanLean;
  // The anchor in a V that has no previous crown is the target's own.
  return {target, share, height, lean: target.previousIndex === target.index ? lean - OPENING_OFFSET : lean};
}
