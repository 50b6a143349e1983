import type {CrochetNode, Opening} from '../graph/types';
import {CHAIN_WIDTH} from './stitchSizes';

/** A point of the fabric: `share` of the way along the V of `target`, from its crown to the previous one. */
export interface Anchor {
  target: CrochetNode;
  share: number;
}

/** Posts around chains draw together to at most this distance apart. */
const MAX_POST_SPACING = 4.5;
/** A space ends at the next stitch's post, which stands this share of that stitch's V beyond the last chain. */
const SPACE_SHIFT = 0.42;
/** The part of a V that lies above the gap between two posts. */
const GAP_CENTER = 0.55;
const GAP_WIDTH = 0.4;

/** Spreads posts along a space, a gap or a ring. `position` runs from 0 to the number of posts. */
export function locateInSpace(
  opening: Opening,
  position: number,
  graphNodes: readonly CrochetNode[],
): Anchor {
  const {kind, nodes, posts} = opening;
  const direction = nodes[0].side * posts[posts.length - 1].node.side;
  const offset = direction * (position / posts.length - 0.5);
  if (kind === 'gap') return {target: nodes[0], share: GAP_CENTER - GAP_WIDTH * offset};
  const isRing = kind === 'ring';
  const extent = isRing
    ? nodes.length
    : Math.min(nodes.length, (posts.length * MAX_POST_SPACING) / CHAIN_WIDTH);
  // Counts Vs from the start of the space, in the order in which they were made.
  const distance = nodes.length / 2 + offset * extent + (isRing ? 0 : SPACE_SHIFT);
  const count = Math.floor(distance);
  const getChain = (index: number): CrochetNode => nodes[direction > 0 ? index : nodes.length - 1 - index];
  const target = count < nodes.length ? getChain(count) : graphNodes[getChain(count - 1).index + 1];
  return {target, share: count + 1 - distance};
}
