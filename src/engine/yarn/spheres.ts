// Yarn as a chain of spheres: sphere 2n is control point n, and sphere 2n + 1 is the middle of the span after it.
// Two straight runs of spheres with spacings a and b, at distance c, hold a pair within sqrt(c² + a²/4 + b²/4). So
// each sphere stores half of c² plus its own term, and a pair is clear if its squared distance exceeds their sum.
import {MAX_TANGENT_LENGTH} from '../curve';

/** Floats per sphere: xyz, and its share of the least squared distance. */
export const SPHERE_STRIDE = 4;

/** The distance that is kept between centerlines. Uncompressed yarn touches at 2. */
export const CLEARANCE = 1.3;
/** Spheres this few steps apart along the yarn are never in contact. */
export const NEIGHBOR_SPHERE_COUNT = 2;

const CLEARANCE_SHARE = (CLEARANCE * CLEARANCE) / 2;
/** A sphere's term per squared chord of its span. It is 1/16 for a straight span, and more for a curved one. */
const SPACING_SHARE = 0.066;
/** The longest chord that a span may keep, and the share that its middle sphere then has. */
export const MAX_SPAN = 3.2;
export const MAX_SPHERE_SHARE = CLEARANCE_SHARE + SPACING_SHARE * MAX_SPAN * MAX_SPAN;

/**
 * Computes the spheres of the spans from control point `firstPoint` to `lastPoint`, on the spline of curve.ts.
 * It reads one more control point at each end. The distance that each sphere moves is added to `drifts`.
 */
export function writeSpheres(
  spheres: Float32Array,
  firstPoint: number,
  lastPoint: number,
  drifts?: Float32Array,
): void {
  const {sqrt} = Math;
  const startOffset = 2 * firstPoint * SPHERE_STRIDE;
  let x = spheres[startOffset];
  let y = spheres[startOffset + 1];
  let z = spheres[startOffset + 2];
  let chordX = x - spheres[startOffset - 8];
  let chordY = y - spheres[startOffset - 7];
  let chordZ = z - spheres[startOffset - 6];
  let length = sqrt(chordX * chordX + chordY * chordY + chordZ * chordZ) || 1;
  let tangentX = 0;
  let tangentY = 0;
  let tangentZ = 0;
  for (
    let offset = startOffset, endOffset = 2 * lastPoint * SPHERE_STRIDE;
    offset <= endOffset;
    offset += 8
  ) {
    const nextX = spheres[offset + 8] - x;
    const nextY = spheres[offset + 9] - y;
    const nextZ = spheres[offset + 10] - z;
    const nextLength = sqrt(nextX * nextX + nextY * nextY + nextZ * nextZ) || 1;
    const sumX = chordX / length + nextX / nextLength;
    const sumY = chordY / length + nextY / nextLength;
    const sumZ = chordZ / length + nextZ / nextLength;
    const scale = 1 / (sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ) || 1);
    const term = SPACING_SHARE * length * length;
    const maxTerm = nextLength > length ? SPACING_SHARE * nextLength * nextLength : term;
    spheres[offset + 3] = CLEARANCE_SHARE + maxTerm;
    if (offset > startOffset) {
      const bulge = (length < MAX_TANGENT_LENGTH ? length : MAX_TANGENT_LENGTH) / 8;
      const middleX = x - chordX / 2 + (tangentX - sumX * scale) * bulge;
      const middleY = y - chordY / 2 + (tangentY - sumY * scale) * bulge;
      const middleZ = z - chordZ / 2 + (tangentZ - sumZ * scale) * bulge;
      if (drifts) {
        const moveX = middleX - spheres[offset - 4];
        const moveY = middleY - spheres[offset - 3];
        const moveZ = middleZ - spheres[offset - 2];
        drifts[offset / SPHERE_STRIDE - 1] += sqrt(moveX * moveX + moveY * moveY + moveZ * moveZ);
      }
      spheres[offset - 4] = middleX;
      spheres[offset - 3] = middleY;
      spheres[offset - 2] = middleZ;
      spheres[offset - 1] = CLEARANCE_SHARE + term;
    }
    x += chordX = nextX;
    y += chordY = nextY;
    z += chordZ = nextZ;
    length = nextLength;
    tangentX = sumX * scale;
    tangentY = sumY * scale;
    tangentZ = sumZ * scale;
  }
  estimateMiddle(spheres, startOffset - SPHERE_STRIDE);
  estimateMiddle(spheres, (2 * lastPoint + 1) * SPHERE_STRIDE);
}

/** Gives the sphere beyond a range's end a position, unless it has been computed. */
function estimateMiddle(spheres: Float32Array, offset: number): void {
  if (spheres[offset + 3] !== 0) return;
  for (let own = offset; own < offset + 3; own++)
    spheres[own] = (spheres[own - SPHERE_STRIDE] + spheres[own + SPHERE_STRIDE]) / 2;
}
