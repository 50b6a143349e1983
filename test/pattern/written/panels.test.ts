import {readPattern} from '@pattern/written/readPattern';
import {formatRows, listRows, readRows} from './support';

const CABLE = 'Cable Panel\nRow 1 (RS): C4F\nRow 2: p4\nRow 3: k4\nRow 4: p4\nScarf\nCast on 6\n';
const CABLE_ROWS = `${CABLE}Row 1: p1, work Row 1 of Cable Panel, p1\nRow 2: k1, work Row 2 of Cable Panel, k1\n`;
const LACE = 'Lace\nRow 1 (RS): *yo, k2tog; rep from * to end\nRow 2: purl\nScarf\nCast on 8\n';
const LACE_ROW = 'k2, yo, k2tog, yo, k2tog, k2';

test('"as established" advances a panel through all of its rows', () => {
  expect(readRows(`${CABLE_ROWS}Continue as established for 3 more rows`)).toBe(
    'p1, 2/2 LC, p1|k1, p4, k1|p1, k4, p1|k1, p4, k1|p1, 2/2 LC, p1',
  );
});

test('a continued row shows the words of its panel row', () => {
  expect(listRows(`${CABLE_ROWS}Continue as established for 3 more rows`)[2].row).toMatchObject({
    text: 'p1, work next Row of Cable Panel, p1',
    remarks: ['Row 3: k4'],
  });
});

test('a repeat ends with the named row of its panel', () => {
  const text = `${CABLE_ROWS}Continue as established until it measures 9 cm, ending with Row 4 of Cable Panel`;
  expect(readPattern(text).model.parts[0].sections[1].repeat).toMatchObject({lastRowOffset: 1});
});

test('one flat row with a panel establishes no pattern', () => {
  const text = `${CABLE}Row 1: p1, work Row 1 of Cable Panel, p1\nContinue as established for 3 more rows`;
  expect(formatRows(text)).toBe('p1, 2/2 LC, p1|?');
});

test.each(['work Lace to last 2 sts', 'work Lace over next 4 sts', 'work in pattern to last 2 sts'])(
  '%j limits the repeat of the panel',
  words => {
    expect(readRows(`${LACE}Row 1: k2, ${words}, k2`)).toBe(LACE_ROW);
  },
);

test.each([
  ['is not defined', 'Row 1: k2, work Leaves to last 2 sts, k2', '?'],
  ['does not fit its width', 'Row 1: k2, work Lace over next 3 sts, k3', '?'],
  ['falls on the other side', 'Row 1 (WS): k2, work Lace to last 2 sts, k2', '?'],
])('a panel that %s gives no stitches', (_, row, expected) => {
  expect(formatRows(LACE + row)).toBe(expected);
});

test('garter edges lie outside a stitch pattern', () => {
  expect(readRows(`${LACE}Keeping first and last 2 sts in garter st, work 2 rows in Lace`)).toBe(
    `${LACE_ROW}|k2, p4, k2`,
  );
});

test('a stitch pattern keeps its sides after an odd number of set-up rows', () => {
  expect(listRows(`${LACE}Knit 1 row\nWork 2 rows in Lace`).map(({side}) => side)).toEqual([
    'wrong',
    'right',
    'wrong',
  ]);
});

test('a repeat within a stitch pattern is part of it', () => {
  const text =
    'Ridges\nRow 1: knit\nRow 2: purl\nRepeat rows 1-2 once more\nRows 5-6: purl\nScarf\nCast on 4\nWork 6 rows in Ridges';
  expect(readRows(text)).toBe('k4|p4|k4|p4|p4|p4');
});

test.each([
  ['Work 1 row in seed stitch\nNext row: seed st 3, p2, seed st 3', 'p1, k1, p3, k1, p1, k1'],
  ['Knit 1 row\nNext row: 2 sts in garter st, work in St st to last 2 sts, 2 sts in garter st', 'k2, p4, k2'],
  ['Knit 2 rows\nNext row: k2, rib to last 2 sts, k2', '?'],
  ['Knit 2 rows\nNext row: k2, seed st to last 2 sts, k2', '?'],
])('a fabric within a row is the named one in %j', (rows, expected) => {
  expect(formatRows(`Cast on 8\n${rows}`).split('|').at(-1)).toBe(expected);
});
