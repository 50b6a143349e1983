import {CLEARANCE, SPHERE_STRIDE} from './spheres';

/** A result below this squared distance is checked against the spheres' other segments. */
const MIN_UNCHECKED_SQUARED_DISTANCE = (CLEARANCE + 0.13) ** 2;

/** The closest points of two runs of yarn. */
export interface Approach {
  /** Fractional sphere indices. */
  firstPosition: number;
  secondPosition: number;
  /** From the second point to the first. */
  x: number;
  y: number;
  z: number;
}

export function createApproach(): Approach {
  return {firstPosition: 0, secondPosition: 0, x: 0, y: 0, z: 0};
}

/**
 * Returns the squared distance between the segments that meet at two spheres, and fills `result`. Of each sphere's
 * two segments it first takes the one toward the closest point of the two tangent lines.
 */
export function measureApproach(
  spheres: Float32Array,
  firstSphere: number,
  secondSphere: number,
  result: Approach,
): number {
  const first = firstSphere * SPHERE_STRIDE;
  const second = secondSphere * SPHERE_STRIDE;
  const firstX = spheres[first];
  const firstY = spheres[first + 1];
  const firstZ = spheres[first + 2];
  const secondX = spheres[second];
  const secondY = spheres[second + 1];
  const secondZ = spheres[second + 2];
  const x = firstX - secondX;
  const y = firstY - secondY;
  const z = firstZ - secondZ;
  let ux = spheres[first + 4] - spheres[first - 4];
  let uy = spheres[first + 5] - spheres[first - 3];
  let uz = spheres[first + 6] - spheres[first - 2];
  let vx = spheres[second + 4] - spheres[second - 4];
  let vy = spheres[second + 5] - spheres[second - 3];
  let vz = spheres[second + 6] - spheres[second - 2];
  let uv = ux * vx + uy * vy + uz * vz;
  let alongU = ux * x + uy * y + uz * z;
  let alongV = vx * x + vy * y + vz * z;
  let firstStep = uv * alongV > (vx * vx + vy * vy + vz * vz) * alongU ? 1 : -1;
  let secondStep = (ux * ux + uy * uy + uz * uz) * alongV > uv * alongU ? 1 : -1;

  let minSquaredDistance = Infinity;
  for (let attempt = 0; attempt < 4; attempt++) {
    const firstEnd = first + firstStep * SPHERE_STRIDE;
    const secondEnd = second + secondStep * SPHERE_STRIDE;
    ux = spheres[firstEnd] - firstX;
    uy = spheres[firstEnd + 1] - firstY;
    uz = spheres[firstEnd + 2] - firstZ;
    vx = spheres[secondEnd] - secondX;
    vy = spheres[secondEnd + 1] - secondY;
    vz = spheres[secondEnd + 2] - secondZ;
    uv = ux * vx + uy * vy + uz * vz;
    alongU = ux * x + uy * y + uz * z;
    alongV = vx * x + vy * y + vz * z;
    const uu = ux * ux + uy * uy + uz * uz || 1;
    const vv = vx * vx + vy * vy + vz * vz || 1;
    let s = (uv * alongV - vv * alongU) / (uu * vv - uv * uv || 1);
    s = s < 0 ? 0 : s > 1 ? 1 : s;
    let t = (alongV + s * uv) / vv;
    t = t < 0 ? 0 : t > 1 ? 1 : t;
    s = (t * uv - alongU) / uu;
    s = s < 0 ? 0 : s > 1 ? 1 : s;
    const gapX = x + s * ux - t * vx;
    const gapY = y + s * uy - t * vy;
    const gapZ = z + s * uz - t * vz;
    const squaredDistance = gapX * gapX + gapY * gapY + gapZ * gapZ;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      result.firstPosition = firstSphere + s * firstStep;
      result.secondPosition = secondSphere + t * secondStep;
      result.x = gapX;
      result.y = gapY;
      result.z = gapZ;
    }
    if (minSquaredDistance > MIN_UNCHECKED_SQUARED_DISTANCE) break;
    if (attempt & 1) firstStep = -firstStep;
    else secondStep = -secondStep;
  }
  return minSquaredDistance;
}
