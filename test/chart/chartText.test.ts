import fc from 'fast-check';
import {formatChartText, isStorableChartText, parseChartText} from '@chart/chartText';
import {getValidChartArbitrary} from '../support/randomCharts';

test('the stored symbols keep their meaning, with the top row first', () => {
  expect(parseChartText('\\%<^.\n.-o/x').cells).toEqual([
    'K',
    'P',
    'YO',
    'K2TOG',
    'NONE',
    'SSK',
    'P2TOG',
    'SK2P',
    'CDD',
    'K',
  ]);
});

test('a formatted chart is storable and parses to the same chart', () => {
  fc.assert(
    fc.property(getValidChartArbitrary(), grid => {
      const chartText = formatChartText(grid);
      expect(isStorableChartText(chartText)).toBe(true);
      expect(parseChartText(chartText)).toEqual(grid);
    }),
    {seed: 1, numRuns: 30},
  );
});

test.each([
  ['no cells', ''],
  ['one row', '....'],
  ['three columns', '...\n...'],
  ['61 columns', `${'.'.repeat(61)}\n${'.'.repeat(61)}`],
  ['81 rows', Array(81).fill('....').join('\n')],
  ['unequal rows', '....\n...\n.....'],
  ['an unknown symbol', '....\n..k.'],
])('text with %s is not storable', (_, chartText) => {
  expect(isStorableChartText(chartText)).toBe(false);
});
