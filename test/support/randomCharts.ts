import fc from 'fast-check';
import {MAX_CHART_HEIGHT, MAX_CHART_WIDTH, MIN_CHART_HEIGHT, MIN_CHART_WIDTH} from '@chart/limits';
import {CONSUMED_COUNTS, OPERATIONS_BY_CODE} from './chartOperations';
import {STITCH_CODES, type ChartGrid, type StitchCode} from '@chart/types';

export const BASE_CODES: readonly StitchCode[] = ['K', 'P', 'YO', 'K2TOG', 'NONE'];

/** How many stitches a row may run ahead of or behind an even consumption, as in real lace. */
const MAX_DRIFT = 3;

interface RandomChartOptions {
  seed: number;
  width: number;
  height: number;
  /** Must include K or P. Listing a code twice doubles its weight. */
  codes?: readonly StitchCode[];
}

/** Returns a valid chart, the same for equal options. */
export function createRandomChart({
  seed,
  width,
  height,
  codes = STITCH_CODES,
}: RandomChartOptions): ChartGrid {
  const choices = fc.sample(fc.noBias(fc.nat()), {seed, numRuns: width * height});
  return buildValidChart(width, height, codes, choices);
}

/** Generates valid charts that shrink towards small stockinette. */
export function getValidChartArbitrary({
  maxWidth = MAX_CHART_WIDTH,
  maxHeight = MAX_CHART_HEIGHT,
  codes = STITCH_CODES as readonly StitchCode[],
} = {}): fc.Arbitrary<ChartGrid> {
  return fc
    .tuple(
      fc.integer({min: MIN_CHART_WIDTH, max: maxWidth}),
      fc.integer({min: MIN_CHART_HEIGHT, max: maxHeight}),
    )
    .chain(([width, height]) =>
      fc
        .array(fc.nat(2519), {minLength: width * height, maxLength: width * height})
        .map(choices => buildValidChart(width, height, codes, choices)),
    );
}

/** Each cell takes one of the codes that keep the row completable and within `MAX_DRIFT`. */
function buildValidChart(
  width: number,
  height: number,
  codes: readonly StitchCode[],
  choices: number[],
): ChartGrid {
  const consumedCounts = codes.map(getCellConsumedCount);
  const minConsumedCount = Math.min(...consumedCounts);
  const maxConsumedCount = consumedCounts.includes(2) ? 2 : 1;
  const cells: StitchCode[] = [];
  let remainingCount = width;
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    const consumptionRate = remainingCount / width;
    for (let laterCellCount = width - 1; laterCellCount >= 0; laterCellCount--) {
      const candidates = codes.filter((_, index) => {
        const nextRemainingCount = remainingCount - consumedCounts[index];
        return (
          nextRemainingCount >= laterCellCount * minConsumedCount &&
          nextRemainingCount <= laterCellCount * maxConsumedCount &&
          Math.abs(nextRemainingCount - laterCellCount * consumptionRate) <= MAX_DRIFT
        );
      });
      const code = candidates[choices[cells.length] % candidates.length];
      cells.push(code);
      remainingCount -= getCellConsumedCount(code);
    }
    remainingCount = cells.slice(-width).filter(code => code !== 'NONE').length;
  }
  return {width, height, cells};
}

function getCellConsumedCount(code: StitchCode): number {
  return code === 'NONE' ? 0 : CONSUMED_COUNTS[OPERATIONS_BY_CODE[code][0]];
}
