import {getLastRow, GRANNY_CENTER, JOINED_12_DC, listRows, ROW_OF_7, SPIRAL_OF_12} from './support';

const formatReference = ({rowOffset, index}) => `${['=', '', '^'][rowOffset]}${index}`;

function formatInsertion(insertion) {
  if (insertion.kind === 'space') return `(${insertion.chains.map(formatReference).join()})`;
  if (insertion.kind === 'gap')
    return `${formatReference(insertion.before)}|${formatReference(insertion.after)}`;
  return insertion.kind === 'ring'
    ? 'O'
    : formatReference(insertion.operation) + (insertion.isUnderside ? 'u' : '');
}

/** Lists the last row's targets as indices in the previous row. "=" is the same row, "^" two rows down, "-" a chain. */
const formatTargets = text =>
  getLastRow(text)
    .stitches.placements.map(({insertions}) => insertions.map(formatInsertion).join('+') || '-')
    .join(' ');

test.each([
  ['a magic ring takes every stitch', 'Rnd 1: 4 sc in a magic ring', 'O O O O'],
  [
    'a spiral continues in the same direction',
    `${SPIRAL_OF_12}inc, dec, 9 sc`,
    '0 0 1+2 3 4 5 6 7 8 9 10 11',
  ],
  ['a turned row runs backward', `${ROW_OF_7}ch 1, sc across`, '- 6 5 4 3 2 1 0'],
  ['a foundation is worked from the hook', 'Ch 6\nRow 1: dc in 4th ch from hook, dc in last 2 ch', '2 1 0'],
  [
    'an oval returns along the underside',
    'Ch 4\nRnd 1: sc in 2nd ch from hook, sc, 3 sc in last ch, on the other side, sc, inc',
    '2 1 0 0 0 1u 2u 2u',
  ],
  [
    'a chain that counts stands on the first stitch',
    `${ROW_OF_7}ch 3 (counts as dc), dc across`,
    '- - - 5 4 3 2 1 0',
  ],
  [
    'a join goes into the top of a chain that counts',
    'Rnd 1: magic ring, ch 3 (counts as dc), 3 dc in ring, join',
    '- - - O O O =2',
  ],
  ['a join passes a chain that does not count', 'Rnd 1: magic ring, ch 1, 3 sc in ring, join', '- O O O =1'],
  [
    'a turning chain made at the end of a row is two rows down',
    `${ROW_OF_7}sc across, ch 3, turn\nRow 3: skip first st, dc across, turn\nRow 4: ch 1, 6 sc, sc in top of turning ch`,
    '- 5 4 3 2 1 0 ^9',
  ],
  [
    'a chain space lists its chains',
    `${ROW_OF_7}sc, ch 2, skip 5, sc, turn\nRow 3: sc, 2 sc in ch-2 sp, sc`,
    '3 (2,1) (2,1) 0',
  ],
  [
    'the center of a shell is its middle stitch',
    `${ROW_OF_7}sc, skip 2, 5 dc in next st, skip 2, sc, turn\nRow 3: sc, sc in center dc of next shell, sc in last st`,
    '6 3 0',
  ],
  ['a picot goes into its own chain', `${ROW_OF_7}6 sc, picot, sc`, '6 5 4 3 2 1 - - - =6 0'],
  ['a stitch can go between two stitches', `${ROW_OF_7}5 sc, sc between next 2 sts, sc`, '6 5 4 3 2 1|0 0'],
  [
    'slip stitches move the start of a round',
    `${GRANNY_CENTER}sl st to next ch-2 sp, ch 1, sc in same sp, (sc in next ch-2 sp) 3 times`,
    '3 4 (5,6) - (5,6) (10,11) (15,16) (20,21)',
  ],
  [
    '"the same space" after a join is the one before it',
    `${GRANNY_CENTER}ch 1, sc in same sp, (sc in next ch-2 sp) 3 times`,
    '- (20,21) (5,6) (10,11) (15,16)',
  ],
])('%s', (_, text, expected) => {
  expect(formatTargets(text)).toBe(expected);
});

test('a turn at the start of a round works it from the wrong side', () => {
  expect(listRows(`${JOINED_12_DC}ch 1, turn, sc around, join`).map(({side}) => side)).toEqual([
    'right',
    'wrong',
  ]);
});

test.each([
  ['too few', '10 sc', 10],
  ['unrepeated surplus', '10 sc, 5 hdc (12)', 15],
  ['too many', '(2 sc, inc) x5', 15],
])('a round that uses %s stitches names both counts', (_, row, consumedCount) => {
  expect(getLastRow(SPIRAL_OF_12 + row).problem).toEqual({
    kind: 'countMismatch',
    consumedCount,
    availableCount: 12,
  });
});

test('a chain space that the previous round lacks is a problem', () => {
  expect(getLastRow(`${SPIRAL_OF_12}3 dc in next ch-2 sp`).problem).toEqual({kind: 'missingTarget'});
});

test('a wrong printed count is shown with both numbers', () => {
  expect(getLastRow(`${SPIRAL_OF_12}(sc, inc) x6 (19)`).problem).toEqual({
    kind: 'printedCountMismatch',
    printedCount: 19,
    stitchCount: 18,
  });
});

test.each(['24', '24 dc', '36 sts', '8 ch sps', '4 ch-2 sps', '24 dc, 4 ch-2 sps', '8 clusters', '4 shells'])(
  '"(%s)" agrees with a granny round',
  count => {
    const row = '(3 dc, ch 2, 3 dc, ch 1) in each ch-2 sp around, join';
    expect(getLastRow(`${GRANNY_CENTER}${row} (${count})`)).toMatchObject({problem: null, stitchCount: 24});
  },
);

test.each([
  'Row 3: work 30 sc evenly along the side (30)',
  'Rnd 1: sc in each st around, 3 sc in each corner (30)',
])('the edging "%s" has only its printed count', edging => {
  expect(getLastRow(`${ROW_OF_7}sc across, turn\n${edging}`)).toMatchObject({
    stitches: null,
    problem: null,
    stitchCount: 30,
  });
});
