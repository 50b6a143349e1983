import {readPattern} from '@pattern/written/readPattern';
import {formatRows, listChoiceLabels, listRows, readRows} from './support';

const createPattern = (row: string): string => `Cast on 8\nRow 1: ${row}`;

test.each(['k2, p2g, k to end', 'k2, M1F, k to end'])('the letter in %j is no yarn', row => {
  expect(formatRows(createPattern(row))).toBe('?');
});

test('an attached letter is a yarn if the text names yarns by letter', () => {
  const [{stitches}] = listRows('Cast on 2\nRow 1: k1A, k1B');
  expect(stitches?.operations.map(({yarnIndex}) => yarnIndex)).toEqual([0, 1]);
});

test.each([
  ['k2, yf, p2, yb, k to end', 'k2, p2, k4'],
  ['k to last st, yf, sl1', 'k7, sl1 wyif'],
  ['k1, wyif, sl1, wyib, k to end', 'k1, sl1 wyif, k6'],
  ['k1, yarn forward, slip the next stitch as if to purl, yarn back, k to end', 'k1, sl1 wyif, k6'],
  ['k to last 2 sts, bring yarn to front, sl 2', 'k6, [sl1 wyif] twice'],
  ['k1, yfwd, sl1, k1, psso, k to end', 'k1, yo, ssk, k5'],
])('tells a yarn position from a yarn over in %j', (row, expected) => {
  expect(readRows(createPattern(row))).toBe(expected);
});

test('asks whether "yf" before a slip and a knit is a yarn over', () => {
  expect(listChoiceLabels(createPattern('k1, yf, sl1, k to end'))).toEqual([
    'k1, yo, sl1 wyib, k6',
    'k1, sl1 wyif, k6',
  ]);
});

test.each([
  ['k2, dec (ssk), k to end', 'k2, ssk, k4'],
  ['k2, ssk (or k2tog tbl), k to end', 'k2, ssk, k4'],
  ['k2, ssk (k2tog tbl), k to end', 'k2, ssk, k4'],
  ['k2, increase 1 (yo), k to end', 'k2, yo, k6'],
  ['k2, yo (inc), k to end', 'k2, yo, k6'],
])('the gloss in %j adds no stitch', (row, expected) => {
  expect(readRows(createPattern(row))).toBe(expected);
});

test.each([
  ['sl1 purl', 'sl1 wyib, p7'],
  ['k2, slip, slip, knit 2 together, k to end', 'k2, ssk, k4'],
  ['dec 1, p to last 2 sts, dec 1', 'p2tog, p4, p2tog'],
  ['k1, yo, k1 in each st across', '[kyok] 8 times'],
  ['selvedge st, p6, selvedge st', 'k1, p6, k1'],
  ['k2, 2 over 2 left cross, k2', 'k2, 2/2 LC, k2'],
  ['k2, hold 2 sts in back on cn, k2, k2 from cn, k2', 'k2, 2/2 RC, k2'],
  ['k4, cast on 2 sts over the bound off sts, k4', 'k4, [co] twice, k4'],
  ['k4, turn, leaving remaining sts unworked', 'k4'],
  ['knit every 3rd and 4th st together', 'k2, k2tog, k2, k2tog'],
])('reads %j', (row, expected) => {
  expect(readRows(createPattern(row))).toBe(expected);
});

test.each([
  ['garter stitch (plain knitting every row)', 'k8|k8'],
  ['stockinette (purl 1 row, knit 1 row)', 'p8|k8'],
  ['stockinette (purl on RS, knit on WS)', '?'],
])('the gloss of %j decides its rows', (fabric, expected) => {
  expect(formatRows(`Cast on 8\nWork 2 rows in ${fabric}`)).toBe(expected);
});

test.each([
  ['10 sts on each of 3 needles', 30],
  ['10 sts, plus 2 for the edges', 12],
  ['10 sts, place marker, and 10 more', 20],
  ['one hundred and twenty stitches', 120],
])('"Cast on %s" makes %i stitches', (words, expected) => {
  expect(readPattern(`Cast on ${words}\nKnit 2 rows`).model.parts[0].foundation?.stitchCount).toBe(expected);
});

test.each([
  ['knit, dropping the yarn overs', 'k6, drop, k2'],
  ['purl, purling the yo tbl', 'p6, p1 tbl, p2'],
])('%j finds the yarn overs of the previous row', (row, expected) => {
  expect(readRows(createPattern(`k2, yo, k6\nRow 2: ${row}`))).toBe(`k2, yo, k6|${expected}`);
});

test('the center stitch stays in the middle as a repeated row grows', () => {
  expect(readRows('Cast on 3\nRows 1-2: k to center st, yo, k1, yo, k to end')).toBe(
    'k1, yo, k1, yo, k1|k2, yo, k1, yo, k2',
  );
});

test.each([
  ['k2, make bobble, k to end', 'k2, mb, k5'],
  ['k2, knit into the stitch below, k to end', 'k2, k1 below, k5'],
  ['k2, RLI, k4, LLI, k2 (10 sts)', 'k2, rli, k4, lli, k2'],
  ['k2, sl1, k2, psso, k to end (7 sts)', 'k2, skkp, k3'],
  ['k2, sl1, k1, yo, psso, k to end (8 sts)', 'k2, skyp, k4'],
])('counts the textured stitch of %j', (row, expected) => {
  expect(readRows(createPattern(row))).toBe(expected);
});

test('asks what an undefined "k1b" means', () => {
  expect(listChoiceLabels(createPattern('k1b, p7'))).toEqual(['k1 below, p7', 'k1 tbl, p7']);
});

test.each([
  [
    'C4B: put 2 sts on a cable needle, let it hang behind, knit 2 sts as usual and finally knit those 2',
    '2/2 RC, k4',
  ],
  ['C4B: put 2 sts on a cable needle, let it hang behind, knit 2 sts as usual and finally purl those 2', '?'],
])('takes only a plain cable from the definition %j', (definition, expected) => {
  expect(formatRows(`${definition}\n${createPattern('C4B, k to end')}`)).toBe(expected);
});

test('an "MB" that moves a bead is no bobble', () => {
  expect(formatRows(`MB: move bead up and slip 1\n${createPattern('k2, MB, k to end')}`)).toBe('?');
});
