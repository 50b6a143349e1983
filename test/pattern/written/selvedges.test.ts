import {listRows, readRows} from './support';

test.each([
  ['The first stitch of each row is slipped.\nKnit 1 row', 'sl1 wyib, k5'],
  ['Maintain a 2 stitch garter edge on both sides.\nPurl 1 row', 'k2, p2, k2'],
  ['Begin and end every row with k1.\nPurl 1 row', 'k1, p4, k1'],
])('applies the rule of %j', (text, expected) => {
  expect(readRows(`Cast on 6\n${text}`)).toBe(expected);
});

test('a rule after the last row applies to the rows before it', () => {
  expect(readRows('Cast on 6\nKnit 1 row\nBind off.\nNote: Slip the first stitch of every row.')).toBe(
    'sl1 wyib, k5',
  );
});

test('"slipping" applies only to the rows of its sentence', () => {
  expect(readRows('Cast on 6\nKnit 1 row, slipping the first stitch of each row.\nPurl 1 row')).toBe(
    'sl1 wyib, k5|p6',
  );
});

test('a rule within a part does not apply to the next part', () => {
  const text =
    'Cast on 6\nSlip the first stitch of every row.\nKnit 2 rows\nBind off\nCast on 4\nKnit 2 rows';
  expect(listRows(text, {}, 1)[0].stitches?.operations[0].stitchId).toBe('k');
});
