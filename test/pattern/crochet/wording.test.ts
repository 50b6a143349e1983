import {readPattern} from '@pattern/written/readPattern';
import {
  GRANNY_CENTER,
  JOINED_12_DC,
  listProblemKinds,
  listRows,
  readLastRow,
  ROW_OF_7,
  SPIRAL_OF_12,
} from './support';

test.each([
  'close the round with a sl st in the first sc',
  'sl st to join to the top of the first sc',
  'slip to join',
  'join with a sl st in next st',
])('"%s" joins a round', join => {
  expect(readLastRow(`${SPIRAL_OF_12}ch 1, sc around, ${join}`)).toBe('ch 1, 12 sc, join');
});

test('a slip stitch in the turning chain of a flat row is no join', () => {
  const rows = `${ROW_OF_7}ch 2 (counts as hdc), 6 hdc, turn\nRow 3: ch 1, 6 sc, sl st in top of turning ch, turn`;
  expect(readLastRow(rows)).toBe('ch 1, 6 sc, sl st, turn');
});

test.each([
  '6 sc, put a marker in the last sc, 6 sc',
  '6 sc (this is the front of the face), 6 sc',
  '6 sc, you should now be at the side, 6 sc',
  'sc around, do not join but work in continuous rounds (12)',
  'with a size G hook, sc around',
])('the handling in "%s" changes no stitch', row => {
  expect(readLastRow(SPIRAL_OF_12 + row)).toBe('12 sc');
});

test.each([
  'sc around, making sure to skip the first st',
  'sc around (this is worked into the back loops of the round below)',
  'sc around\nStuff the head and work 2 more rounds in the same way.\nRnd 4: sc around',
])('the work in %j is not taken for handling', row => {
  const {questions, problems} = readPattern(SPIRAL_OF_12 + row);
  expect(questions.length + problems.length).toBeGreaterThan(0);
});

test.each([
  'Before the last round, push the eyes in 5 sts apart.',
  'Finish stuffing the rattle.',
  'Do not cut the yarn, continue with the body.',
  '(3 rnds are complete.)',
])('the round after "%s" keeps its stitches', sentence => {
  expect(readLastRow(`${SPIRAL_OF_12}sc around\n${sentence}\nRnd 4: sc around`)).toBe('12 sc');
});

test.each([
  '(sc in nex 2 sts, inc) 4 tmes',
  '(sc innext 2 sts, inc) x4',
  '(simply sc 2, inc) x4',
  '4 x (2 sc, inc)',
  '2 sc, inc; continue like this around',
  '(2 sc, inc) x4) (16)',
])('"%s" is corrected', row => {
  expect(readLastRow(SPIRAL_OF_12 + row)).toBe('[2 sc, inc] 4 times');
});

test.each([
  ['inc in every 3rd st', '[2 sc, inc] 4 times'],
  ['sc around, increasing in every 4th st', '[3 sc, inc] 3 times'],
  ['alternate sc and hdc around', '[sc, hdc] 6 times'],
  ['*inc** 10 sc, rep from * to ** once', 'inc, 10 sc, inc'],
  ['sc, (hdc, dc, hdc), 10 sc (14)', 'sc, (hdc, dc, hdc) in next st, 10 sc'],
  ['(3 sc in the same st, 3 sc) x3', '[3 sc in next st, 3 sc] 3 times'],
  ['4 sc, 3 sc together with the first arm, 5 sc', '12 sc'],
  ['(ch 5, starting in 2nd ch from hook, 4 sc, sl st in next 2 sts) x6', '[ch 5, 4 sc, 2 sl st] 6 times'],
  ['sc around, 12.', '12 sc'],
  ['extended single crochet around', '12 esc'],
  ['hdctbl2tog around', '[hdc2tog BLO] 6 times'],
  ['(draw up a loop in each of next 2 sts, yo and draw through all loops on hook) x6', '[sc2tog] 6 times'],
  ['Ch 1. Working in back\nloops only, 1 sc in each sc around.', 'ch 1, 12 sc BLO'],
])('the round %j is %s', (row, expected) => {
  expect(readLastRow(SPIRAL_OF_12 + row)).toBe(expected);
});

test('a crossed stitch goes into the stitch that was skipped', () => {
  const row = listRows(`${SPIRAL_OF_12}(skip 1, dc in next st, dc in skipped st) x6`).at(-1);
  const indices = row.stitches.placements.map(({insertions}: any) => insertions[0].operation.index);
  expect(indices.slice(0, 4)).toEqual([1, 0, 3, 2]);
});

test('a yarn may follow its stitches', () => {
  const row = listRows(`${SPIRAL_OF_12}2 sc in white, 10 sc in black`).at(-1);
  expect(row.stitches.operations.slice(0, 3).map(({yarnIndex}) => yarnIndex)).toEqual([1, 1, 2]);
});

test.each([
  ['Puff: (yo and draw up a loop) 3 times, yo and draw through all loops', 'puff', '3-hdc cl'],
  ['Popcorn: Work 4 dc in one st. Drop the loop, and pull it through the first dc.', 'popcorn', '4-dc pc'],
  ['Lnkdc = linked double crochet', 'lnkdc', 'special dc'],
])('the definition "%s" applies', (definition, name, expected) => {
  expect(readLastRow(`${definition}\n${SPIRAL_OF_12}11 sc, ${name} in next st`)).toBe(`11 sc, ${expected}`);
});

test('a chain replaces the first post of a beginning cluster', () => {
  const definition =
    'Cluster: (yo, draw up a loop, yo and draw through 2 loops) 3 times, yo and draw through all loops';
  expect(readLastRow(`${definition}\n${JOINED_12_DC}beg cluster, cluster in each st around, join`)).toBe(
    'ch 2, 2-dc cl, [3-dc cl] 11 times, join',
  );
});

test('the chain of a beginning decrease stands on the first stitch', () => {
  expect(readLastRow(`${ROW_OF_7}ch 2, dc in next st (counts as dc2tog), dc in next 5 sts`)).toBe(
    'ch 2, skip 1, 6 dc',
  );
});

test.each([
  ['Ch 9\nRow 1: sc in each ch across', '8 sc'],
  ['Row 1: ch 9, 8 sc', '8 sc'],
  ['Row 1: fsc 8, turn\nRow 2: ch 1, sc across', 'ch 1, 8 sc'],
  ['Ch 5, close the chain with a sl st to make a circle\nRnd 1: ch 1, 8 sc', 'ch 1, 8 sc in ring'],
  ['Row 1: 6 sc in the ring', '6 sc in ring'],
  [
    'Ch 4\n1. sc in 2nd ch from hook, sc, 3 sc in next ch, sc, inc',
    '2 sc, 3 sc in next st, on the other side of the chain, sc, inc',
  ],
  ['To begin, chain four (4). Join to form a ring.\nRnd 1: ch 1, 8 sc in ring', 'ch 1, 8 sc in ring'],
])('the start %j is read', (text, expected) => {
  expect(readLastRow(text)).toBe(expected);
});

test.each([
  ['ch 1, sc in each dc and 3 sc in each corner around', 'ch 1, [3 sc, 3 sc in next ch-sp] 4 times'],
  ['ch 1, 3 sc in each ch-2 sp, sc in each dc around', 'ch 1, [3 sc, 3 sc in next ch-sp] 4 times'],
  [
    'ch 1, *sc in each dc across, 3 sc in next sp; rep from * around',
    'ch 1, [3 sc, 3 sc in next ch-sp] 4 times',
  ],
  ['ch 1, sc in each dc, sc in each ch around', 'ch 1, 20 sc'],
  ['*in next corner: 2 sc, ch 1, 2 sc; rep from * around', '[(2 sc, ch 1, 2 sc) in next ch-sp] 4 times'],
])('the granny round "%s" is %s', (row, expected) => {
  expect(readLastRow(GRANNY_CENTER + row)).toBe(expected);
});

test('a round that is joined in any stitch also works that stitch', () => {
  expect(readLastRow(`${JOINED_12_DC}join B in any st, ch 1, sc in each st around`)).toBe('ch 1, 12 sc');
});

test.each([
  'ch 2, join to the first leg with a sc, 11 sc, 2 sc, 12 sc on the second leg, 2 sc (28)',
  'fold in half and sc 6 through both layers (6)',
  '*sc, dc in next st 2 rounds below; rep from * around (12)',
  'sc around, decreasing 2 sts evenly (10)',
])('"%s" has no computed stitches and no problem', row => {
  expect(readLastRow(SPIRAL_OF_12 + row)).toBeNull();
});

test('a printed list of several kinds of stitch is checked by its sum', () => {
  expect(listProblemKinds(`${SPIRAL_OF_12}(2 sc, hdc) x4 (8 sc, 5 hdc)`)).toEqual(['printedCountMismatch']);
});

test('two fills over the same stitches are not understood', () => {
  expect(listProblemKinds(`${ROW_OF_7}sc in each dc and dc in each sc across`)).toEqual(['notUnderstood']);
});

test('a row with an unknown stitch in a later sentence stays one row', () => {
  const text = `${SPIRAL_OF_12}Ch 1. 1 sc in next 2 sc. 1 qdc in next sc. 1 sc in each of last 9 sc.`;
  expect(listRows(text)).toHaveLength(3);
});

test('a cord makes no part', () => {
  expect(readLastRow(`${SPIRAL_OF_12}sc around\nFasten off.\nTail\nCh 15, fasten off.`)).toBe('12 sc');
});

test('"Arms (2)" is made twice', () => {
  expect(readPattern(`Arms (2)\n${SPIRAL_OF_12}sc around`).model.parts[0].copyCount).toBe(2);
});
