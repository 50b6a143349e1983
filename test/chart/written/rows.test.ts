import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {formatChartText} from '@chart/chartText';
import {validateChart} from '@chart/validation';
import {parseWrittenPattern} from '@chart/written/parseWrittenPattern';
import {parseChart, parseProblems, parseRowTexts} from './support';

const readFixture = name => readFileSync(join(__dirname, '../../fixtures/written', `${name}.txt`), 'utf8');

test.each([
  ['R1. k4\nR2. p4', 'k4|p4'],
  ['1st row: k4\n2nd row: As 1st row.', 'k4|k4'],
  ['1. Cast on 4\n2. Row 1: knit\n3. Row 2: purl', 'k4|p4'],
  ['CO 4\nRow 1: *k1, p1* repeat\nRow 2: P', 'k1, p1, k1, p1|p4'],
  ['Row 1: k6\nNext 2 rows: k2tog, k to end (4 sts)', 'k6|k2tog, k4|k2tog, k3'],
  ['1. k4\n2) p4', 'k4|p4'],
  ['- **Row 1:** k4\r\n\r\n• Row 2 – p4', 'k4|p4'],
  ['Cast on 4. Row 1: knit. Row 2: purl.', 'k4|p4'],
  ['Rows 1 and 3: k4\nRow 2: p4', 'k4|p4|k4'],
  ['Row 1: k4\nRow 2: p4\nRows 3-6: repeat rows 1-2', 'k4|p4|k4|p4|k4|p4'],
  ['Row 1: k4\nRow 2: p4\nRepeat these 2 rows once more.', 'k4|p4|k4|p4'],
  ['Row 1: k4\nRow 2: p4\nWork rows 1 and 2 a total of 2 times.', 'k4|p4|k4|p4'],
  ['Row 1: k4\nRow 2 and all even rows: purl\nRow 3: p4', 'k4|p4|p4|p4'],
  ['Row 1 (RS): k4\nRow 3: k4\nAll WS rows: purl', 'k4|p4|k4|p4'],
  ['Row 1: k1, p3\nRow 2: knit the knits and purl the purls', 'k1, p3|k3, p1'],
  ['CO 4\nKnit 2 rows.\nNext row: purl', 'k4|k4|p4'],
  ['Row 1: k2, p2\nRepeat row 1 for pattern.', 'k2, p2|k2, p2'],
  ['Row 1: k4\nRow 2: p4\nBorder\nRow 1: p4', 'k4|p4|p4'],
  ['Set-up row 1: k4\nSet-up row 2: k4\nRow 1: p4', 'k4|k4|p4'],
  ['| Row 1 | k4 |\n| Row 2 | as row 1 above |', 'k4|k4'],
  ['Row 1: k4\nRepeat row 1 for 2 more times.', 'k4|k4|k4'],
  ['Use any yarn Row 1: k4 Row 2: p4', 'k4|p4'],
  ['Row 1 - k4\nRow 2 - p4\nRow 3 - Row 2', 'k4|p4|p4'],
  ['Row 1: k4\nRow 2: and all WS rows purl\nRow 3: p4', 'k4|p4|p4|p4'],
  ['Row 1 and all odd rows unless otherwise noted: k4\nRow 2: p4\nRow 3: p4', 'k4|p4|p4'],
  ['RS: k4\nWS: purl\nRS: purl\nWS: knit', 'k4|p4|p4|k4'],
  ['Row 1: k1, p3\nRow 2: purl over purl, knit over knit', 'k1, p3|k3, p1'],
  ['Row 1: k1, yo, p2\nRow 2: work the sts as they appear, knitting the yarn overs', 'k1, yo, p2|k3, p1'],
  ['CO 4\nHem: knit 2 rows\nRow 1: purl', 'k4|k4|p4'],
  ['CO 4. Work 2 rows in garter stitch, then work 3 rows in st st.', 'k4|k4|k4|p4|k4'],
  ['CO 4. Work 2 rows in stocking stitch, starting with a purl row.', 'p4|k4'],
  ['Row 1: k4\nRow 2: p4\nWork rows 1-2 once, then knit 1 row.', 'k4|p4|k4'],
  ['Row 1: k4\nRow 2: p4\nRepeat rows 1-2 once more, then row 1 again.', 'k4|p4|k4|p4|k4'],
  ['Row 1: k4\nRow 2: p4\nRepeat rows 1-2 for pattern once more.', 'k4|p4|k4|p4'],
  ['Row 1: k4\nRow 2: p4\nRepeat rows 1-2 for 5 cm, then knit 1 row.', 'k4|p4|k4'],
  ['Row 1: k4\nRow 2: p4\nRepeat rows 1-2 twice.\nRow 5: p4', 'k4|p4|k4|p4|p4'],
  ['Row 1: k4\nRow 2: p4\nRepeat rows 1-2 twice.\nRow 7: p4', 'k4|p4|k4|p4|k4|p4|p4'],
])('orders the rows of %j', (text, expected) => {
  expect(parseRowTexts(text).join('|')).toBe(expected);
});

test.each([
  ['', {kind: 'noRows'}],
  ['Row 1: k4', {kind: 'tooShort'}],
  ['Row 1: k4\nRow 3: k4', {kind: 'missingRow', expected: 2}],
  ['Row 1: k4\nRow 1: p4', {kind: 'duplicateRow', rowNumber: 1}],
  ['Rows 1-81: k4', {kind: 'tooTall', rowNumber: 81}],
  ['Round 1: k4\nRound 2: k4', {kind: 'unsupportedRound', lineNumber: 1}],
  ['CO 8 and join in the round.\nRows 1-2: knit', {kind: 'unsupportedRound', lineNumber: 1}],
  ['Row 1 (RS): k4\nRow 2 (RS): k4', {kind: 'sideConflict', rowNumber: 2}],
  ['Rows 1-2: k4\nRows 3-5: repeat rows 1-2', {kind: 'rowRepeatMismatch', rowNumber: 3}],
  ['Rows 1-2: k4\nRepeat rows 1-2 3 times', {kind: 'ambiguousRowRepeat', lineNumber: 2}],
  ['CO 4\nRow 1: k1, yo, k1, yo, k to end\nRepeat row 1 until there are 9 sts', {kind: 'unreachableCount'}],
  ['Row 1: k4\nIncrease 5 sts evenly.\nRow 2: purl', {kind: 'unreadableText', lineNumber: 2}],
  ['Rows 1-2: k4\nWork 10 rows in moss stitch.', {kind: 'unreadableText', lineNumber: 2}],
  ['CO 4\nWork the border.\nRows 1-2: knit', {kind: 'unreadableText', lineNumber: 2}],
  ['Rows 1-2: k4\nDo all that 3 more times.', {kind: 'unreadableText', lineNumber: 2}],
  ['CO 4\nKnit 4 rows in seed stitch.', {kind: 'unreadableText', words: 'in seed stitch'}],
  ['Row 1: k1, p3\nRow 2: repeat row 1 in reverse', {kind: 'unreadableText', words: 'in reverse'}],
  ['Rows 1-2: k4\nRepeat rows 1-2 for pattern.\nRw 3: k2, p2', {kind: 'unreadableText', lineNumber: 3}],
  ['Rows 1-2: k4\nRepeat rows 1-2 about 6 times.', {kind: 'unreadableText', words: 'about 6 times'}],
  ['Rows 1-2: k8\nBind off 3 sts.\nRow 3: knit', {kind: 'unreadableText', lineNumber: 2}],
  ['Rows 1-2: k8\nCast on 3 sts.\nRow 3: knit', {kind: 'unreadableText', lineNumber: 2}],
])('rejects %j', (text, expected) => {
  expect(parseProblems(text)[0]).toMatchObject(expected);
});

test('rejects text over 50,000 characters', () => {
  expect(parseProblems('k'.repeat(50_001))).toMatchObject([{kind: 'textTooLong'}]);
});

test('asks for a missing cast-on and lists the counts that fit', () => {
  expect(parseWrittenPattern('Row 1: k1, *k9, p9; rep from *\nRow 2: purl')).toEqual({
    problems: [{kind: 'missingCastOn'}],
    fittingCastOnCounts: [19, 37, 55],
  });
});

test.each(['Cast on a multiple of 10', 'Cast on 10 + 1', 'Cast on 20 or 24', 'Cast on 20 (24, 28) sts'])(
  'takes no count from %j',
  line => {
    expect(parseProblems(`${line}\nRows 1-2: knit`)).toMatchObject([{kind: 'missingCastOn'}]);
  },
);

test('uses the supplied cast-on', () => {
  expect(parseRowTexts('Rows 1-2: knit', {castOnCount: 7})).toEqual(['k7', 'k7']);
});

test('derives the cast-on from a later row when only one count fits', () => {
  expect(parseRowTexts('Row 1: knit\nRow 2: k2, p3')).toEqual(['k5', 'k2, p3']);
});

test('offers a set-up row for a pattern that starts on the wrong side', () => {
  expect(parseProblems('Row 1 (WS): p4\nRow 2: k4')).toMatchObject([
    {kind: 'wrongSideStart', canAddSetUpRow: true},
  ]);
});

test('adds the set-up row on request', () => {
  expect(parseRowTexts('Row 1 (WS): p4\nRow 2: yo, ssk, k2', {shouldAddSetUpRow: true})).toEqual([
    'k4',
    'p4',
    'yo, ssk, k2',
  ]);
});

test('centres shorter rows between no-stitch cells', () => {
  expect(formatChartText(parseChart('Row 1: k4\nRow 2: p1, yo, p2, yo, p1').grid)).toBe('.o..o.\nx....x');
});

test.each([
  'Repeat to the desired length',
  'Repeat them until the cuff is done',
  'Repeat this 2-row pattern 9 times or until it measures 10 cm',
  'Continue rows 1-2 until 5"',
])('charts one repeat for %j', words => {
  expect(parseChart(`Row 1 (RS): k4\nRow 2: p4\n${words}.`)).toMatchObject({
    grid: {height: 2},
    notices: [{kind: 'chartedOnce', words}],
  });
});

test.each([
  ['horseshoe-lace', 'Horseshoe lace', 31],
  ['vine-lace', 'Vine lace', 31],
  ['dishcloth', 'Small dishcloth', 16],
])('charts the %s fixture', (name, title, width) => {
  const result = parseChart(readFixture(name));
  expect(result).toMatchObject({title, grid: {width, height: 24}});
  expect(validateChart(result.grid).errors).toEqual([]);
});
