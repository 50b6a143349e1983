import {POINT_STRIDE, type Fabric} from '../../types';
import {FRAME_STRIDE, type ShapeTarget} from '../nodeFrames';
import {CHAIN, RELAXED_EDGES} from './shapes';

/** By axis, how far the yarn's surface reaches beyond the outermost nodes, apart from its two tails. */
const NODE_REACHES = [7, 7.5, 6];
/** How far it reaches beyond the control points of the tails. */
const TAIL_REACH = 2;

type Interval = [min: number, max: number];

function measureInterval(positions: Float32Array, stride: number, axis: number, reach: number): Interval {
  let min = Infinity;
  let max = -Infinity;
  for (let offset = axis, length = positions.length; offset < length; offset += stride) {
    const value = positions[offset];
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return [min - reach, max + reach];
}

/** Returns a box that contains the yarn, also after its contacts are resolved. */
export function measureBounds({points, frames}: ShapeTarget): Fabric['bounds'] {
  const castOnTail = points.subarray(0, RELAXED_EDGES.tail.length * POINT_STRIDE);
  const bindOffTail = points.subarray(-CHAIN.tail.length * POINT_STRIDE);
  const [x, y, z] = NODE_REACHES.map((nodeReach, axis) => [
    ...measureInterval(frames, FRAME_STRIDE, axis, nodeReach),
    ...measureInterval(castOnTail, POINT_STRIDE, axis, TAIL_REACH),
    ...measureInterval(bindOffTail, POINT_STRIDE, axis, TAIL_REACH),
  ]);
  return {
    min: [Math.min(...x), Math.min(...y), Math.min(...z)],
    max: [Math.max(...x), Math.max(...y), Math.max(...z)],
  };
}
