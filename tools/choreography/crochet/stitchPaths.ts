import {addVectors, type Vec3} from '@engine/vec3';

import {translatePath, type StitchShape} from './stitchShapes';

/** Maps a stitch's own coordinates to the work's. It may bend or shear the stitch, but not mirror it. */
export type PointTransform = (point: Vec3) => Vec3;

export interface Stitch {
  shape: StitchShape;
  transformPoint: PointTransform;
}

/** What the next stitch continues from, in work coordinates. */
export interface StitchEnd {
  /** The start and the end of the loop that comes up through the stitch. */
  backLeg: Vec3[];
  frontLeg: Vec3[];
  /** From the end of `frontLeg` to where the working yarn leaves the work. */
  exit: Vec3[];
}

/** A stitch's rest shape in work coordinates. Adjacent paths share their end points. */
export interface StitchPaths {
  top: Vec3[];
  postLoops: Vec3[][];
  rise: Vec3[];
  end: StitchEnd;
}

// The parts of a top V, relative to a crown: the legs leave the previous crown, and the head encircles its own.
// prettier-ignore
const BACK_LEG: Vec3[] = [[0, 0, -1.05], [-1.5, 1, -1.15], [-3.2, 1.3, -1.45]];
const FRONT_LEG = BACK_LEG.map(([x, y, z]): Vec3 => [x, y, -z]).reverse();
// prettier-ignore
const HEAD: Vec3[] = [
  [3.2, 1, -2.1], [1.1, 0.4, -2.8], [-0.8, -0.3, -2.8], [-2.2, -0.9, -1.6], [-2.6, -1, 0], [-2.2, -0.9, 1.6],
  [-0.8, -0.3, 2.8], [1.1, 0.4, 2.8], [3.2, 1, 2.1],
];

/** From a crown to the hole under its top V. */
const HOLE_OFFSET: Vec3 = [3.4, -1, 0];

/** Returns the hole that the next row is worked into, in the stitch's own coordinates. */
export function getTopHole(shape: StitchShape): Vec3 {
  return addVectors(shape.crown, HOLE_OFFSET);
}

export function getLastPoint(path: readonly Vec3[]): Vec3 {
  return path[path.length - 1];
}

export function getStitchEnd({shape, transformPoint}: Stitch): StitchEnd {
  const frontLeg = translatePath(FRONT_LEG, shape.crown).map(transformPoint);
  return {
    backLeg: translatePath(BACK_LEG, shape.crown).map(transformPoint),
    frontLeg,
    exit: [getLastPoint(frontLeg), ...shape.exit.map(transformPoint)],
  };
}

export function getStitchPaths(previous: StitchEnd, stitch: Stitch): StitchPaths {
  const {shape, transformPoint} = stitch;
  const end = getStitchEnd(stitch);
  let path = previous.exit;
  const postLoops = shape.postLoops.map(
    loop => (path = [getLastPoint(path), ...loop.path.map(transformPoint)]),
  );
  return {
    top: [...previous.backLeg, ...translatePath(HEAD, shape.crown).map(transformPoint), ...previous.frontLeg],
    postLoops,
    rise: [getLastPoint(path), ...shape.rise.map(transformPoint), end.backLeg[0]],
    end,
  };
}

/** Joins `stitches` to `start`. `yarnPaths` lists their paths in yarn order, up to the loop that is left open. */
export function getSequencePaths(
  start: StitchEnd,
  stitches: Stitch[],
): {stitchPaths: StitchPaths[]; yarnPaths: Vec3[][]; end: StitchEnd} {
  const yarnPaths: Vec3[][] = [];
  let end = start;
  const stitchPaths = stitches.map(stitch => {
    const paths = getStitchPaths(end, stitch);
    yarnPaths.push(paths.top, end.exit, ...paths.postLoops, paths.rise);
    end = paths.end;
    return paths;
  });
  return {stitchPaths, yarnPaths, end};
}
