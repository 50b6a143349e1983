// Minimizes the samples' yarn energy over the template coefficients with Adam (Kingma and Ba, 2015).
import {
  COEFFICIENT_STRIDE,
  getSeedCoefficients,
  TEMPLATES,
  TERM_COUNT,
  type Template,
} from '@engine/yarn/templates';

import type {SampleFabric} from './SampleFabric';

const STEP_COUNT = 160;
const FIRST_STEP_SIZE = 0.03;
const GRADIENT_DECAY = 0.85;
const VARIANCE_DECAY = 0.97;
const STEPS_PER_PAIR_SEARCH = 12;
/** The pull of each coefficient toward its seed's, which decides those that few arcs use. */
const SEED_STIFFNESS = 2;

export function createSeedTable(): Float32Array {
  return new Float32Array(TEMPLATES.flatMap(getSeedCoefficients));
}

/** Returns the coefficients of each template that is not fixed, by name. */
export function optimizeTemplates(fabrics: SampleFabric[]): Record<string, number[]> {
  const seeds = createSeedTable();
  const coefficients = seeds.slice();
  const means = new Float64Array(seeds.length);
  const variances = new Float64Array(seeds.length);
  for (let step = 0; step < STEP_COUNT; step++) {
    const gradients = Float64Array.from(
      seeds,
      (seed, index) => SEED_STIFFNESS * (coefficients[index] - seed),
    );
    for (const fabric of fabrics)
      fabric.addGradient(coefficients, step % STEPS_PER_PAIR_SEARCH === 0, gradients);
    for (const template of TEMPLATES) if (template.isSymmetric) symmetrize(template, gradients);
    const stepSize = FIRST_STEP_SIZE * (1 - step / STEP_COUNT);
    gradients.forEach((gradient, index) => {
      means[index] += (1 - GRADIENT_DECAY) * (gradient - means[index]);
      variances[index] += (1 - VARIANCE_DECAY) * (gradient ** 2 - variances[index]);
      const deviation = Math.sqrt(variances[index] / (1 - VARIANCE_DECAY ** (step + 1)));
      coefficients[index] -= (stepSize * means[index]) / (deviation + 1e-3);
    });
  }
  return Object.fromEntries(
    TEMPLATES.filter(({isFixed}) => !isFixed).map(({name, points, coefficientOffset}) => {
      const values = coefficients.subarray(
        coefficientOffset,
        coefficientOffset + points.length * COEFFICIENT_STRIDE,
      );
      return [name, Array.from(values, value => Number(value.toFixed(2)))];
    }),
  );
}

/** Averages each value with that of the mirrored point, for which the previous and next directions swap. */
function symmetrize({points, coefficientOffset}: Template, values: Float64Array): void {
  const getIndex = (point: number, axis: number, term: number): number =>
    coefficientOffset + point * COEFFICIENT_STRIDE + axis * TERM_COUNT + term;
  for (let point = 0; point < points.length; point++) {
    for (let axis = 0; axis < 3; axis++) {
      for (let term = 0; term < TERM_COUNT; term++) {
        const sign = (axis === 0) === (term % 3 === 1) ? 1 : -1;
        const index = getIndex(point, axis, term);
        const mirroredIndex = getIndex(
          points.length - 1 - point,
          axis,
          term === 0 ? 0 : ((term + 2) % 6) + 1,
        );
        const mean = (values[index] + sign * values[mirroredIndex]) / 2;
        values[index] = mean;
        values[mirroredIndex] = sign * mean;
      }
    }
  }
}
