import {parseChartText} from '@chart/chartText';
import {getRowInstruction} from '@chart/instructions';

test.each([
  ['en', 'Row 1 (RS): k2, yo, k2tog, k4'],
  ['es', 'Vuelta 1 (LD): 2 der, laz, 2pjd, 4 der'],
  ['ja', '1段目（表）：表2目、かけ目、左上2目一度、表4目'],
  ['ko', '1단 (겉면): 겉뜨기 2코, 바늘비우기, 왼코 겹치기, 겉뜨기 4코'],
  ['zh-Hans', '第1行（正面）：下针2针，挂针，左上二并一，下针4针'],
])('writes a right-side row from right to left in %s', (language, expected) => {
  expect(getRowInstruction(parseChartText('..../o..'), 0, language).text).toBe(expected);
});

test('writes a wrong-side row from left to right with the opposite operations', () => {
  expect(getRowInstruction(parseChartText('.-o/x\\%<^ .........'), 1, 'en').text).toBe(
    'Row 2 (WS): p1, k1, yo, p2tog, ssp, k2tog, sssp, cddp',
  );
});

test.each([
  ['///oo', false, 'yo twice, [k2tog] 3 times'],
  ['/o/o.', false, 'k1, yo, k2tog, yo, k2tog'],
  ['/o/o/o/o/o/o.', true, 'k1, [yo, k2tog] 6 times'],
  ['..--..--..--..', true, '[k2, p2] 3 times, k2'],
  ['//.o.o.o.o//'.repeat(3), true, '[(k2tog) twice, (yo, k1) 4 times, (k2tog) twice] 3 times'],
])('writes %j with shouldGroupRepeats=%s', (text, shouldGroupRepeats, expected) => {
  expect(getRowInstruction(parseChartText(text), 0, 'en', {shouldGroupRepeats}).stitchText).toBe(expected);
});
