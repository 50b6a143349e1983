import {readPattern} from '@pattern/written/readPattern';
import {chooseAnswer, formatRows, listChoiceLabels, listRows, readRows, repeatRows} from './support';

const START = 'Cast on 4\nRow 1: knit\nRow 2: purl\n';

const listRepeats = text => readPattern(text).model.parts[0].sections.map(({repeat}) => repeat);
const listStitchCounts = text => listRows(text).map(({stitchCount}) => stitchCount);

test.each([
  ['Repeat rows 1-2.\nBind off.', 2],
  ['Repeat rows 1-2, 3 more times', 4],
  ['Work rows 1-2 fifteen times', 15],
  ['Repeat rows 1-2 a total of 8 times', 8],
  ['Repeat rows 1-2 until you have 10 rows', 5],
  ['Repeat rows 1 & 2, 5 times (10 rows in total)', 5],
  ['Repeat these 2 rows until row 12.', 6],
  ['Continue in pattern for 4 more rows.', 3],
  ['Repeat from row 1 twice more.', 3],
  ['Repeat the first two rows once.', 2],
  ['Repeat 1-2 rows four times more.', 5],
  ['These 2 rows form st st. Continue in st st for 4 rows.', 3],
  ['(Knit 1 row, purl 1 row) 3 times.', 4],
  ['*Knit 1 row, purl 1 row; rep from * twice more.', 4],
  ['*Row 3: knit\nRow 4: purl*\nRepeat from * to * once more', 3],
  ['Knit 1 row, purl 1 row for 6 rows.', 4],
])('%j makes %i passes', (line, passCount) => {
  expect(readRows(START + line)).toBe(repeatRows('k4|p4', passCount));
});

test.each([
  ['CO 4\nRow 1: k2, p2\nRow 2: knit\nWork 2 rows in St-st', 'k2, p2|k4|k4|p4'],
  ['CO 4\nKnit 2 ridges', 'k4|k4|k4|k4'],
  [`${START}Repeat row 2.\nNext row: k2, p2`, 'k4|p4|p4|k2, p2'],
  ['CO 4\nPurl 1 row\nRow 1: k2, p2\nRow 2: knit\nRepeat these rows once more', 'p4|k2, p2|k4|k2, p2|k4'],
  [
    'CO 4\nBorder\nRow 1: k2, p2\nRow 2: p1, k3\nBody\nRow 1: knit\nRow 2: purl\nRepeat border rows 1-2\nBind off',
    'k2, p2|p1, k3|k4|p4|k2, p2|p1, k3',
  ],
  ['CO 4\nWork the following 2 rows twice:\nRow 1: knit\nRow 2: purl\nPurl 1 row', 'k4|p4|k4|p4|p4'],
  [
    'Ladder stitch\nRow 1: *k1, p3*\nRow 2: knit\nScarf\nCO 4\nWork 3 rows in ladder stitch.',
    'k1, p3|k4|k1, p3',
  ],
  [
    'CO 4\nWork 2 rows in seed stitch.\nBind off.\nSeed stitch:\nRow 1: *p2, k2*\nRow 2: *k2, p2*',
    'p2, k2|k2, p2',
  ],
  [`${START}Next row: k1, m1, k3\nWork 2 rows even.`, 'k4|p4|k1, m1l, k3|p5|k5'],
])('repeats the rows that %j refers to', (text, expected) => {
  expect(readRows(text)).toBe(expected);
});

test.each([
  'Repeat to the desired length',
  'Repeat them until the cuff is done',
  'Repeat this 2-row pattern 9 times or until it measures 10 cm',
  'Continue rows 1-2 until 5"',
  'Repeat rows 1-2 about 6 times',
  'Repeat these rows until there are 14 ridges on the right side',
  'Repeat rows 1-2 until you have 100 rows or it fits your head',
  'These 2 rows form the pattern',
])('%j is an open repeat of the rows just written', text => {
  expect(listRepeats(START + text)).toMatchObject([{kind: 'open', text}]);
});

test('a later sentence gives an open repeat its condition', () => {
  expect(listRepeats(`${START}Repeat rows 1-2. Continue until piece measures 4 1/2 inches.`)).toMatchObject([
    {kind: 'open', length: {value: 4.5, unit: 'in', origin: 'partStart'}},
  ]);
});

test('only the body between two borders repeats', () => {
  const text =
    'CO 4\nKnit 2 rows\nRow 1: knit\nRow 2: purl\nRepeat rows 1-2 until it measures 4 in, knit 2 rows and bind off';
  expect(listRepeats(text).map(repeat => repeat?.kind)).toEqual([undefined, 'open', undefined]);
});

test('the row after a repeat that ends with a right-side row is on the wrong side', () => {
  const rows = listRows(
    `${START}Repeat rows 1-2 until it measures 4 in, ending with a RS row\nNext row: knit`,
  );
  expect(rows.at(-1).side).toBe('wrong');
});

test('an open repeat of one row ends on the side that the next row needs', () => {
  expect(listRepeats('CO 4\nKnit every row until it measures 7 in\nRow 1 (RS): purl')[0].lastSide).toBe(
    'wrong',
  );
});

test('a repeat continues until its stitch count', () => {
  expect(
    listStitchCounts('CO 7\nRow 1: k1, yo, k to end\nRepeat row 1 until you have 10 on the needle'),
  ).toEqual([8, 9, 10]);
});

test('reports a stitch count that a repeat never has', () => {
  const text = 'CO 4\nRow 1: k1, yo, k1, yo, k to end\nRepeat row 1 until there are 9 sts';
  expect(readPattern(text).problems).toMatchObject([{kind: 'unreachableCount', stitchCount: 9}]);
});

test('a repeat stops when its row no longer fits', () => {
  expect(listRows('CO 4\nRow 1: k1, k2tog, k to end\nRepeat row 1 until 1 st remains')).toHaveLength(3);
});

test('"in this manner" continues a progression of decreases', () => {
  const text =
    'CO 12\nRnd 1: *k4, k2tog*\nRnd 2: knit\nRnd 3: *k3, k2tog*\nRnd 4: knit\nContinue in this manner until 4 sts remain.';
  expect(
    listRows(text)
      .map(({row}) => row.text)
      .slice(4),
  ).toEqual(['*k2, k2tog*', 'knit', '*k1, k2tog*']);
});

test('one stitch fewer between decreases needs only one written round', () => {
  const text =
    'CO 12\nRnd 1: *k4, k2tog*\nContinue with one stitch fewer between decreases until 6 sts remain.';
  expect(listStitchCounts(text)).toEqual([10, 8, 6]);
});

test('a shaping row repeats at its interval', () => {
  const text = 'CO 8\nRnds 1-2: knit\nDec rnd: k2tog, k to end\nRep dec rnd every 3rd rnd twice more.';
  expect(listStitchCounts(text)).toEqual([8, 8, 7, 7, 7, 6, 6, 6, 5]);
});

describe('"repeat 3 times"', () => {
  const text = `${START}Repeat rows 1-2 3 times`;

  test('asks for the total of passes', () => {
    expect(listChoiceLabels(text)).toEqual(['3', '4']);
  });

  test('works the chosen total', () => {
    expect(formatRows(text, chooseAnswer(text, '4'))).toBe(repeatRows('k4|p4', 4));
  });

  test('is decided by a printed count', () => {
    expect(readRows('CO 2\nRow 1: kfb, k to end\nRepeat row 1 twice (5 sts)')).toBe(
      'kfb, k1|kfb, k2|kfb, k3',
    );
  });
});

test('asks whether "ending with row 1" shortens the last pass or follows it', () => {
  expect(listChoiceLabels(`${START}Repeat rows 1-2 3 times more, ending with Row 1`)).toEqual(['7', '9']);
});

test('asks whether "knit until" continues the stitch pattern before it', () => {
  expect(readPattern(`${START}Knit until it measures 20 cm.`).questions).toMatchObject([{kind: 'stitches'}]);
});

test('asks whether "in this manner" includes the plain row before a shaping row', () => {
  const text = 'CO 8\nNext row: knit\nNext row: k2tog, k to end\nContinue in this manner until 4 sts remain';
  expect(readPattern(text).questions).toMatchObject([{kind: 'stitches'}]);
});

test('"knit until" a stitch count repeats the shaping row before it', () => {
  expect(listStitchCounts('CO 6\nRow 1: k2tog, k to end\nKnit until there are 3 stitches left.')).toEqual([
    5, 4, 3,
  ]);
});

test('a rule adds no last row once the author writes its rows out', () => {
  const text = 'CO 4\nRow 1: knit\nRow 2 and all even rows: purl\nRow 3: knit\nRow 4: k2, p2\nRow 5: knit';
  expect(listRows(text)).toHaveLength(5);
});
