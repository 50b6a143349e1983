// The surface that a piece's course lengths imply: a plane, or a surface of revolution around the y axis.
import {clamp} from '../scalars';
import {smoothExponentially} from './sequences';
import type {Sheet} from './sheet';

/** Fabric resists bending, so a profile turns over about this share of the piece's radius. */
const BEND_RADIUS_SHARE = 0.14;
/** Between these mean changes of radius per unit of wale, a cone settles into a flat disc. */
const MIN_DISC_SLOPE = 0.58;
const MAX_DISC_SLOPE = 0.7;

/** Writes the surface's point and right-side normal at a fraction of a course. */
export type BaseSurface = (
  courseIndex: number,
  fraction: number,
  target: {positions: Float32Array; normals: Float32Array},
  offset: number,
) => void;

export function createPlane({widths, heights, centers}: Sheet): BaseSurface {
  return (courseIndex, fraction, {positions, normals}, offset) => {
    positions[offset] = centers[courseIndex] + (fraction - 0.5) * widths[courseIndex];
    positions[offset + 1] = heights[courseIndex];
    normals[offset + 2] = 1;
  };
}

export function createSurfaceOfRevolution({widths, heights}: Sheet): BaseSurface {
  const radii = widths.map(width => width / (2 * Math.PI));
  const angles = computeProfileAngles(radii, heights);
  const levels = new Float32Array(radii.length);
  for (let index = 1; index < radii.length; index++) {
    const angle = (angles[index - 1] + angles[index]) / 2;
    levels[index] = levels[index - 1] + (heights[index] - heights[index - 1]) * Math.cos(angle);
  }
  const sines = angles.map(Math.sin);
  const cosines = angles.map(Math.cos);
  // A piece that is worked outward from its center is turned over, so that its center is on top.
  const sign = radii[radii.length - 1] > 2 * radii[0] ? -1 : 1;
  return (courseIndex, fraction, {positions, normals}, offset) => {
    // Fraction 0, where rounds start, is at the back.
    const x = -sign * Math.sin(2 * Math.PI * fraction);
    const z = -Math.cos(2 * Math.PI * fraction);
    positions[offset] = x * radii[courseIndex];
    positions[offset + 1] = sign * levels[courseIndex];
    positions[offset + 2] = z * radii[courseIndex];
    normals[offset] = x * cosines[courseIndex];
    normals[offset + 1] = -sign * sines[courseIndex];
    normals[offset + 2] = z * cosines[courseIndex];
  };
}

/** Returns the angle between the wales and the axis at each course, positive where the radius grows. */
function computeProfileAngles(radii: Float32Array, heights: Float32Array): Float32Array {
  const lastIndex = radii.length - 1;
  const getSlope = (from: number, to: number): number =>
    (radii[to] - radii[from]) / (heights[to] - heights[from]);
  const meanSlope = getSlope(0, lastIndex);
  const flatness = clamp((Math.abs(meanSlope) - MIN_DISC_SLOPE) / (MAX_DISC_SLOPE - MIN_DISC_SLOPE), 0, 1);
  const angles = radii.map((_, index) => {
    const angle = Math.asin(clamp(getSlope(Math.max(index - 1, 0), Math.min(index + 1, lastIndex)), -1, 1));
    return angle + flatness * ((Math.sign(meanSlope) * Math.PI) / 2 - angle);
  });
  return smoothExponentially(
    angles,
    (BEND_RADIUS_SHARE * Math.max(...radii) * lastIndex) / heights[lastIndex],
  );
}
