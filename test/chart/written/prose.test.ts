import {parseWrittenPattern} from '@chart/written/parseWrittenPattern';
import {parseChart, parseProblems} from './support';

const ROWS = 'Row 1 (RS): k2, p2\nRow 2: p4';

const listNoticeWords = text => parseChart(text).notices.map(({words}) => words);

test.each([
  ['Multiple of 18 sts + 1', [1, 19, 37, 55]],
  ['Cast on a multiple of 20 stitches, plus 3, plus 2 edge stitches.', [5, 25, 45]],
  ['The count must be divisible by twelve.', [12, 24, 36, 48, 60]],
])('offers only the counts that %j allows', (line, fittingCastOnCounts) => {
  expect(parseWrittenPattern(`${line}\nRows 1-2: knit`)).toMatchObject({fittingCastOnCounts});
});

test('refuses a stated multiple that no fitting count satisfies', () => {
  expect(parseProblems('Cast on an odd number of sts.\nEvery row: *k1, p1; rep from *')).toMatchObject([
    {kind: 'multipleMismatch', words: 'Cast on an odd number of sts'},
  ]);
});

test('an exact cast-on takes precedence over the multiple', () => {
  expect(parseChart('Multiple of 4\nCast on 10\nRows 1-2: knit').grid.width).toBe(10);
});

test('a multiple with an uncounted border does not restrict the cast-on', () => {
  expect(parseChart('Multiple of 4 plus a border\nRows 1-2: k6').grid.width).toBe(6);
});

test.each([
  'Odd rows are WS rows.\nRow 1: p4\nRow 2: k4',
  'Note: the first row is the wrong side.\nRow 1: p4\nRow 2: k4',
  'Begin with a wrong-side row.\nRow 1: p4\nRow 2: k4',
  'Row 1: p4\nRow 2: k4\nRepeat rows 1-2. Row 2 is the right side.',
])('finds the wrong-side start in %j', text => {
  expect(parseProblems(text)).toMatchObject([{kind: 'wrongSideStart', canAddSetUpRow: true}]);
});

test.each([
  [`Rib\nUse 4 mm needles\n${ROWS}`, 'Use 4 mm needles'],
  [`Holding two strands, cast on 4\n${ROWS}`, 'Holding two strands,'],
  [`Repeat the brackets as needed.\n${ROWS}`, 'Repeat the brackets as needed'],
  ['Row 1 (RS): k2 (these form the edge), p2\nRow 2: p4', '(these form the edge)'],
  ['Row 1 (RS): k4. (Both edges stay flat.)\nRow 2: p4', '(Both edges stay flat.)'],
  [`Cast on 4. If it is too narrow, cast on 8.\n${ROWS}`, 'If it is too narrow, cast on 8'],
  ['Row 1 (RS): k4\nYou will see small bumps appear.\nRow 2: p4', 'You will see small bumps appear'],
  [`${ROWS}\nIf you prefer, stop after row 1.`, 'If you prefer, stop after row 1'],
])('lists the uncharted words of %j', (text, words) => {
  expect(listNoticeWords(text)).toEqual([words]);
});

test('lists a glossary as one notice', () => {
  expect(listNoticeWords(`${ROWS}\nk = knit\np = purl\n* = repeat`)).toEqual([
    'k = knit p = purl * = repeat',
  ]);
});

test('lists finishing advice after a repeat without a count', () => {
  expect(listNoticeWords(`${ROWS}\nRepeat rows 1-2. End with row 2.`)).toContain('End with row 2');
});

test.each([
  ['Little waves', 'Little waves'],
  ['Little waves (multiple of 4 sts)', 'Little waves'],
  ['Materials:', undefined],
  ['Level: easy', undefined],
  ['Little waves are fun. Try them', undefined],
])('takes the title from %j', (line, title) => {
  expect(parseChart(`${line}\n${ROWS}`).title).toBe(title);
});
