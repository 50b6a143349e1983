import fc from 'fast-check';
import {getRowInstructions} from '@chart/instructions';
import {isChartValid} from '@chart/validation';
import {parseWrittenPattern} from '@chart/written/parseWrittenPattern';
import {getValidChartArbitrary} from '../../support/randomCharts';
import {parseChart} from './support';

const listOperations = grid => getRowInstructions(grid, 'en').map(row => row.operations);

const FRAGMENTS = (
  '\nRow 1: |\nRow 2: |\nRows 3-6: |\nNext row: |\nRow 2 and all even rows: |\nCast on 6|\nBind off|\nRepeat |(WS)|' +
  'rows 1-2 |these rows |until there are 8 sts|k2, |p2, |knit |purl |yo, |k2tog, |ssk, |pm, |*|; rep from * |to end|' +
  'to last 2 sts, |(|) |[|] |twice, |999999999 times|3 more times|ending last rep k1|. |0|\n'
).split('|');

function expectChartOrProblem(text) {
  const result = parseWrittenPattern(text, {shouldAddSetUpRow: true});
  expect('grid' in result ? isChartValid(result.grid) : result.problems.length > 0).toBe(true);
}

test.each([false, true])(
  'parsing instructions restores the operations (shouldGroupRepeats=%s)',
  shouldGroupRepeats => {
    const arbitrary = fc.oneof(
      getValidChartArbitrary({maxHeight: 12}),
      getValidChartArbitrary({maxHeight: 6, codes: ['K', 'P']}),
      getValidChartArbitrary({maxWidth: 12, codes: ['K', 'YO', 'K2TOG']}),
    );
    fc.assert(
      fc.property(arbitrary, grid => {
        const text = getRowInstructions(grid, 'en', {shouldGroupRepeats})
          .map(row => row.text)
          .join('\n');
        expect(listOperations(parseChart(text).grid)).toEqual(listOperations(grid));
      }),
      {seed: 1, numRuns: 200},
    );
  },
);

test('arbitrary text gives a valid chart or a problem', () => {
  fc.assert(fc.property(fc.string({unit: 'binary', size: 'medium'}), expectChartOrProblem), {
    seed: 2,
    numRuns: 500,
  });
});

test('shuffled knitting phrases give a valid chart or a problem', () => {
  const arbitrary = fc
    .array(fc.constantFrom(...FRAGMENTS), {maxLength: 12})
    .map(parts => `Row 1: ${parts.join('')}`);
  fc.assert(fc.property(arbitrary, expectChartOrProblem), {seed: 3, numRuns: 3000});
});

test.each(['(', '(k1, ', '*', '*k1 ', ' \n', ', ', 'and ', 'all ', 'next ', '1, ', 'k1 ', 'a. ', '-'])(
  'terminates on 49,000 characters of %j',
  fragment => {
    expectChartOrProblem(`Row 1: ${fragment.repeat(49_000 / fragment.length)}`);
  },
);
