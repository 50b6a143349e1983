import {
  FIGURE_WIDTH_EM,
  getCounterArrangement,
  getCounterFontSize,
  GLYPH_SIZE,
} from '@components/counter/counterMetrics';

test('9,999 fits between the glyphs of a 320 dp counter', () => {
  const numberWidth = 4 * FIGURE_WIDTH_EM * getCounterFontSize(9999, {width: 320, height: 450});
  expect(numberWidth).toBeLessThan(320 - 2 * GLYPH_SIZE);
});

test.each([
  [320, 568, 1, 'stacked'],
  [390, 844, 2, 'stacked'],
  [320, 568, 2, 'compact'],
  [390, 360, 1, 'compact'],
  [844, 390, 1, 'sideBySide'],
])('a %i×%i window with fontScale=%i is %s', (width, height, fontScale, expected) => {
  expect(getCounterArrangement({width, height, fontScale})).toBe(expected);
});
