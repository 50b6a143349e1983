import type {Particle} from './Particle';
import {MAX_SEGMENT_LENGTH} from './Section';

export const CONTACT_DISTANCE = 2.05;
/** Segments with less yarn than this between them are neighbors, not contacts. */
const MIN_ARC_GAP = 2.9;
const MAX_MIDPOINT_DISTANCE = Math.hypot(CONTACT_DISTANCE, MAX_SEGMENT_LENGTH);
/** Adds the distance by which two segments can approach each other between two searches. */
const SEARCH_RADIUS = MAX_MIDPOINT_DISTANCE + 0.5;

interface Segment {
  start: Particle;
  end: Particle;
  chainIndex: number;
  arcStart: number;
  arcEnd: number;
  x: number;
  y: number;
  z: number;
}

export interface SegmentPair {
  first: Segment;
  second: Segment;
}

function listSegments(chains: readonly Particle[][]): Segment[] {
  return chains.flatMap((particles, chainIndex) => {
    let arcEnd = 0;
    return particles.slice(1).map((end, index) => {
      const start = particles[index];
      const arcStart = arcEnd;
      arcEnd += start.getDistanceTo(end);
      const x = (start.x + end.x) / 2;
      return {
        start,
        end,
        chainIndex,
        arcStart,
        arcEnd,
        x,
        y: (start.y + end.y) / 2,
        z: (start.z + end.z) / 2,
      };
    });
  });
}

/** Finds the segments that may touch before the next search, by sweeping along x. */
export function findSegmentPairs(chains: readonly Particle[][]): SegmentPair[] {
  const segments = listSegments(chains).sort((first, second) => first.x - second.x);
  const xs = new Float32Array(segments.map(segment => segment.x));
  const ys = new Float32Array(segments.map(segment => segment.y));
  const zs = new Float32Array(segments.map(segment => segment.z));
  const pairs: SegmentPair[] = [];
  for (let i = 0; i < xs.length; i++) {
    for (let j = i + 1; j < xs.length && xs[j] - xs[i] < SEARCH_RADIUS; j++) {
      if ((xs[j] - xs[i]) ** 2 + (ys[j] - ys[i]) ** 2 + (zs[j] - zs[i]) ** 2 > SEARCH_RADIUS ** 2) continue;
      const first = segments[i];
      const second = segments[j];
      if (first.start.isFrozen && first.end.isFrozen && second.start.isFrozen && second.end.isFrozen)
        continue;
      const arcGap = Math.max(second.arcStart - first.arcEnd, first.arcStart - second.arcEnd);
      if (first.chainIndex !== second.chainIndex || arcGap >= MIN_ARC_GAP) pairs.push({first, second});
    }
  }
  return pairs;
}

function clampToUnit(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

/**
 * Pushes two segments apart at their closest points (Ericson, Real-Time Collision Detection, 5.1.9) and
 * returns the depth by which they overlapped.
 */
export function separateSegments({first, second}: SegmentPair): number {
  const {start: a, end: b} = first;
  const {start: c, end: d} = second;
  const doubledSquare =
    (a.x + b.x - c.x - d.x) ** 2 + (a.y + b.y - c.y - d.y) ** 2 + (a.z + b.z - c.z - d.z) ** 2;
  if (doubledSquare > 4 * MAX_MIDPOINT_DISTANCE ** 2) return 0;

  const ux = b.x - a.x;
  const uy = b.y - a.y;
  const uz = b.z - a.z;
  const vx = d.x - c.x;
  const vy = d.y - c.y;
  const vz = d.z - c.z;
  const uu = ux * ux + uy * uy + uz * uz || 1;
  const uv = ux * vx + uy * vy + uz * vz;
  const vv = vx * vx + vy * vy + vz * vz || 1;
  const uw = ux * (a.x - c.x) + uy * (a.y - c.y) + uz * (a.z - c.z);
  const vw = vx * (a.x - c.x) + vy * (a.y - c.y) + vz * (a.z - c.z);
  const lineParameter = clampToUnit((uv * vw - vv * uw) / (uu * vv - uv * uv || 1));
  const t = clampToUnit((uv * lineParameter + vw) / vv);
  const s = clampToUnit((uv * t - uw) / uu);

  const x = a.x + ux * s - c.x - vx * t;
  const y = a.y + uy * s - c.y - vy * t;
  const z = a.z + uz * s - c.z - vz * t;
  const distance = Math.sqrt(x * x + y * y + z * z);
  const depth = CONTACT_DISTANCE - distance;
  if (depth <= 0) return 0;
  const scale = depth / (2 * distance || 1);
  a.addDisplacement(x, y, z, scale * (1 - s));
  b.addDisplacement(x, y, z, scale * s);
  c.addDisplacement(x, y, z, scale * (t - 1));
  d.addDisplacement(x, y, z, -scale * t);
  return depth;
}
