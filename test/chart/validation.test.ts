import fc from 'fast-check';
import {parseChartText} from '@chart/chartText';
import {formatChartError} from '@chart/problemText';
import {validateChart} from '@chart/validation';
import {getValidChartArbitrary} from '../support/randomCharts';

const validateText = text => validateChart(parseChartText(text));
const listMessages = text => validateText(text).errors.map(error => formatChartError(error, 'en'));

test('the cast-on is what row 1 consumes', () => {
  expect(validateText('...... .o..o.')).toMatchObject({castOnCount: 4, stitchCounts: [6, 6], errors: []});
});

test('no-stitch cells are skipped', () => {
  expect(validateText('x..x x//x ....')).toMatchObject({stitchCounts: [4, 2, 2], errors: []});
});

test('a double decrease consumes three stitches', () => {
  expect(listMessages('.^.. ....')).toEqual(['Row 2 uses 6 stitches, 4 available']);
});

test('a row that consumes nothing is an error', () => {
  expect(listMessages('.... oooo')).toEqual(['Row 1 uses no stitches']);
});

test.each([
  ['....... ../oo/.', [1]],
  ['...-... ../oo/.', []],
  ['..-.... ../oo/.', [1]],
])('hints at a double yarn over worked twice alike in %j', (text, expected) => {
  expect(validateText(text)).toMatchObject({errors: [], doubleYarnOverRowIndices: expected});
});

test('replacing a knit with a decrease invalidates exactly that row', () => {
  fc.assert(
    fc.property(getValidChartArbitrary({maxWidth: 12, maxHeight: 12}), grid => {
      const cellIndex = grid.cells.indexOf('K', grid.width);
      fc.pre(cellIndex >= 0);
      const cells = grid.cells.map((code, index) => (index === cellIndex ? 'K2TOG' : code));
      expect(validateChart({...grid, cells}).errors).toMatchObject([
        {rowIndex: Math.floor(cellIndex / grid.width)},
      ]);
    }),
    {seed: 1},
  );
});
