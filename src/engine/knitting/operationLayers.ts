// The registry's facts that operation clips are solved for. A clip hashes the code that it imports, so importing the
// registry would make every clip stale with each new entry.
import type {Operation} from '@chart/types';

/** +1 if the new loop is drawn toward the knitter, -1 if away. */
export const DRAW_DIRECTIONS: Record<Operation, number> = {
  yo: 0,
  k: 1,
  p: -1,
  k2tog: 1,
  p2tog: -1,
  ssk: 1,
  ssp: -1,
  sk2p: 1,
  sssp: -1,
  cdd: 1,
  cddp: -1,
};

/** Each parent's layer, with parents counted from the left needle's tip. */
export const PARENT_LAYERS: Record<Operation, readonly number[]> = {
  yo: [],
  k: [0],
  p: [0],
  k2tog: [1, 0],
  p2tog: [0, 1],
  ssk: [0, 1],
  ssp: [1, 0],
  sk2p: [0, 2, 1],
  sssp: [2, 1, 0],
  cdd: [1, 0, 2],
  cddp: [1, 0, 2],
};
