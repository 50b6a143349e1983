// Fits the size terms to measured swatches by Gauss-Newton, with a Gaussian prior on each term.
import type {StitchGraph} from '@engine/graph/stitchGraph';
import {computeLayout} from '@engine/layout/layout';
import {STITCH_WIDTH, type SizeTerms} from '@engine/layout/stitchSizes';
import {POSE_STRIDE} from '@engine/layout/surfaceSampling';
import {createKnitPiece} from '@engine/piece/createPiece';

import {createKnitPart, repeatRows} from './knitParts';

/** A relaxed swatch of 60 stitches by 60 rows. */
export interface Swatch {
  kind: string;
  widthMm: number;
  heightMm: number;
  repeatRows: string[];
}

const SWATCH_ROW_COUNT = 60;
/** The reference of KnitDB, by the Carnegie Mellon Textiles Lab. Sizes are compared relative to it. */
const STOCKINETTE: Swatch = {kind: 'texture', widthMm: 99, heightMm: 84, repeatRows: ['k60', 'p60']};
/** The standard deviation of a measured log size. */
const MEASUREMENT_DEVIATION = 0.07;
const BAND_RADIUS = 2 * STITCH_WIDTH;
const GAUSS_NEWTON_STEP_COUNT = 3;
const SOLVER_SWEEP_COUNT = 500;

/** Each term's value from the geometry of yarn, and how far it may move before stitches crowd or gape. */
const PRIORS: Record<keyof SizeTerms, [mean: number, deviation: number]> = {
  ridgeGap: [0.35, 0.15],
  ridgeRise: [-1.1, 0.15],
  weltRise: [-0.4, 0.3],
  seedGap: [0.5, 0.2],
  seedRise: [-0.1, 0.06],
  mossGap: [-0.2, 0.3],
  mossRise: [0.25, 0.15],
  blockGap: [-0.3, 0.5],
  ribFold: [1.9, 0.15],
  wideRibFold: [1.4, 0.3],
  ribCurl: [0.3, 0.05],
  ribRise: [0.35, 0.06],
  eyeletGap: [1.8, 0.08],
  eyeletRise: [0.7, 0.1],
  eyeletChildRise: [-0.4, 0.3],
  decreaseGap: [0, 0.1],
  decreaseRise: [0.1, 0.1],
  crossingOverlap: [3, 0.2],
  crossingRise: [0, 0.25],
};

const TERM_NAMES = Object.keys(PRIORS) as (keyof SizeTerms)[];

/** `scores` count each term's deviations from its prior mean. */
export function getTerms(scores: readonly number[] = []): SizeTerms {
  const terms = {} as SizeTerms;
  TERM_NAMES.forEach((name, index) => {
    terms[name] = Number((PRIORS[name][0] + PRIORS[name][1] * (scores[index] ?? 0)).toFixed(2));
  });
  return terms;
}

/** Deals the swatches of each kind alternately into two halves. */
export function splitSwatches(swatches: readonly Swatch[]): {training: Swatch[]; heldOut: Swatch[]} {
  const isTraining = (swatch: Swatch): boolean =>
    swatches.filter(({kind}) => kind === swatch.kind).indexOf(swatch) % 2 === 0;
  return {training: swatches.filter(isTraining), heldOut: swatches.filter(swatch => !isTraining(swatch))};
}

/** Returns a function that gives each swatch's log error in width and in height. */
export function createErrorFunction(swatches: readonly Swatch[]): (terms: SizeTerms) => number[][] {
  const all = [STOCKINETTE, ...swatches];
  const graphs = all.map(
    swatch =>
      createKnitPiece(createKnitPart(repeatRows(swatch.repeatRows, SWATCH_ROW_COUNT))).piece!.layout.graph,
  );
  return terms => {
    const [reference, ...scales] = graphs.map((graph, index) => {
      const [width, height] = measureSize(graph, terms);
      return [width / all[index].widthMm, height / all[index].heightMm];
    });
    return scales.map(scale => scale.map((value, axis) => Math.log(value / reference[axis])));
  };
}

/** Returns the width and the height through the centroid, as a ruler would measure them. */
export function measureSize(graph: StitchGraph, terms: SizeTerms): number[] {
  const {poses} = computeLayout(graph, {terms});
  const coordinates = [0, 1].map(axis =>
    new Float32Array(graph.nodeCount).map((_, index) => poses[index * POSE_STRIDE + axis]),
  );
  return coordinates.map((values, axis) => {
    const others = coordinates[1 - axis];
    const center = others.reduce((sum, value) => sum + value) / others.length;
    const band = values.filter((_, index) => Math.abs(others[index] - center) < BAND_RADIUS);
    return Math.max(...band) - Math.min(...band) + STITCH_WIDTH;
  });
}

export function fitStitchSizes(swatches: readonly Swatch[]): SizeTerms {
  const getErrors = createErrorFunction(swatches);
  const getResiduals = (scores: number[]): number[] =>
    getErrors(getTerms(scores))
      .flat()
      .map(error => error / MEASUREMENT_DEVIATION);
  const scores = TERM_NAMES.map(() => 0);
  // Sizes are nearly linear in the terms, so one Jacobian serves every step.
  const priorResiduals = getResiduals(scores);
  const columns = scores.map((_, term) =>
    getResiduals(scores.map((_score, index) => Number(index === term))).map(
      (value, row) => value - priorResiduals[row],
    ),
  );
  for (let step = 0; step < GAUSS_NEWTON_STEP_COUNT; step++)
    solveLinearized(columns, getResiduals(scores), scores);
  return getTerms(scores);
}

/** Minimizes |residuals|² + |scores|² by coordinate descent, updating both. */
function solveLinearized(columns: number[][], residuals: number[], scores: number[]): void {
  const getDotProduct = (first: number[], second: number[]): number =>
    first.reduce((sum, value, index) => sum + value * second[index], 0);
  for (let sweep = 0; sweep < SOLVER_SWEEP_COUNT; sweep++) {
    columns.forEach((column, term) => {
      const change = -(getDotProduct(column, residuals) + scores[term]) / (getDotProduct(column, column) + 1);
      scores[term] += change;
      column.forEach((value, row) => (residuals[row] += change * value));
    });
  }
}
