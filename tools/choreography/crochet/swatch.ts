// A flat swatch in one strand: a slip knot, a foundation chain, then rows that each start with a turning chain.
import {Euler, Vector3} from 'three';

import {addVectors, subtractVectors, type Vec3} from '@engine/vec3';

import {TIGHT_KNOT} from '../castOn/slipKnotShapes';
import {getStitchEnd, getTopHole, type PointTransform, type Stitch} from './stitchPaths';
import {CHAIN, STITCH_WIDTH, type StitchShape} from './stitchShapes';
import type {FabricLayout} from './CrochetFabric';

/** The first chain's bump starts around the edge of the row below. */
// prettier-ignore
const FIRST_TURNING_CHAIN: StitchShape = {...CHAIN, rise: [[7.8, 2.2, -1], [4.5, -1.2, -1.3], ...CHAIN.rise.slice(1)]};
const FIRST_TURNING_CROWN: Vec3 = [7.9, 6.6, -0.4];
const TURNING_CHAIN_HEIGHT = 5.6;
const TURNING_CHAIN_SCALE = 0.7;
const TURNING_CHAIN_YAW = 0.25;
/** Radians per unit of length by which the yarn beyond the last chain's crown bends toward the row. */
const TURNING_CHAIN_CURVATURE = 0.28;

// prettier-ignore
const TAIL: Vec3[] = [[-13, -25, 2], [-10.5, -18, 3], [-5.5, -11, 3.5]];
const KNOT_OFFSET: Vec3 = [0, 5.3, 0];

export interface FinishedRows {
  shape: StitchShape;
  rowCount: number;
  columnCount: number;
}

export interface Swatch extends FabricLayout {
  /** The last finished row, by the column index of the top row. */
  rowBelow: Stitch[];
}

/** Column 0 is at the origin, on the crocheter's right. `lean` moves the stitch's top toward +x. */
export function createRowStitch(shape: StitchShape, columnIndex: number, lean: number = 0): Stitch {
  return {
    shape,
    transformPoint: ([x, y, z]) => [x - columnIndex * STITCH_WIDTH + (lean * y) / shape.crown[1], y, z],
  };
}

/** Returns the chains that climb to the height of `shape`, with their Vs toward the front and the edge. */
function getTurningChains(shape: StitchShape): Stitch[] {
  const chainCount = Math.max(1, Math.ceil((shape.crown[1] - FIRST_TURNING_CROWN[1]) / TURNING_CHAIN_HEIGHT));
  return Array.from({length: chainCount}, (_, index) => ({
    shape: index === 0 ? FIRST_TURNING_CHAIN : CHAIN,
    transformPoint(point) {
      const [x, y, z] = subtractVectors(point, CHAIN.crown);
      const bend = index === chainCount - 1 ? TURNING_CHAIN_CURVATURE * Math.max(0, -x) : 0;
      const offset = new Vector3(-z, -x * TURNING_CHAIN_SCALE, y).applyEuler(
        new Euler(0, TURNING_CHAIN_YAW, bend),
      );
      return addVectors(FIRST_TURNING_CROWN, [0, index * TURNING_CHAIN_HEIGHT, 0], offset.toArray());
    },
  }));
}

function moveStitches(stitches: Stitch[], transformRowPoint: PointTransform): Stitch[] {
  return stitches.map(({shape, transformPoint}) => ({
    shape,
    transformPoint: point => transformRowPoint(transformPoint(point)),
  }));
}

/** The slip knot takes the position of `chain`, with its collar in place of that chain's V. */
function getSlipKnot(chain: Stitch): Pick<FabricLayout, 'leadPaths' | 'start'> {
  const start = getStitchEnd(chain);
  const knot = [...TAIL, ...TIGHT_KNOT.collar].map(([x, y, z]) =>
    chain.transformPoint(addVectors([-x, y, -z], KNOT_OFFSET, CHAIN.crown)),
  );
  return {leadPaths: [[...knot, start.backLeg[0]]], start};
}

/** `startedRow` holds the first stitches of the top row, from `createRowStitch`. */
export function createSwatch({shape, rowCount, columnCount}: FinishedRows, startedRow: Stitch[]): Swatch {
  const stitches = [...getTurningChains(startedRow[0].shape), ...startedRow];
  const rows: Stitch[][] = [];
  let origin: Vec3 = [0, 0, 0];
  let knotPosition!: Stitch;
  // From the top down: each row is turned, and ends under the first hole of the row above.
  for (let depth = 0; depth <= rowCount; depth++) {
    const isFoundation = depth === rowCount;
    const rowShape = isFoundation ? CHAIN : shape;
    const row = Array.from({length: columnCount}, (_, columnIndex) => createRowStitch(rowShape, columnIndex));
    const turnPoint = ([x, y, z]: Vec3): Vec3 => (depth % 2 === 0 ? [-x, y, -z] : [x, y, z]);
    const rowOrigin = subtractVectors(
      origin,
      turnPoint(row[columnCount - 1].transformPoint(getTopHole(rowShape))),
    );
    const transformRowPoint: PointTransform = point => addVectors(rowOrigin, turnPoint(point));
    rows.push(moveStitches(row, transformRowPoint));
    stitches.unshift(
      ...moveStitches(isFoundation ? [] : getTurningChains(shape), transformRowPoint),
      ...rows[depth],
    );
    [knotPosition] = moveStitches([createRowStitch(CHAIN, -1)], transformRowPoint);
    origin = rowOrigin;
  }
  return {...getSlipKnot(knotPosition), stitches, rowBelow: rows[0].reverse()};
}
