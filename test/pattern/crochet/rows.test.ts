import {readPattern} from '@pattern/written/readPattern';
import {getLastRow, GRANNY_CENTER, JOINED_12_DC, readLastRow, ROW_OF_7, SPIRAL_OF_12} from './support';

test.each([
  '(2 sc, inc) x4 [16]',
  '[sc 2, inc] * 4',
  '*sc in next 2 sts, 2 sc in next st; rep from * around - 16 sc',
  '*1 sc in each of the next 2 sc, 2 sc in next sc* repeat from * 4 times = 16 sts',
  '*2 sc, inc; rep from * 3 times',
  'Single crochet (sc) in the next two stitches, increase. Repeat to end. (you should have 16 stitches)',
  '2 sc, inc (16)',
  '(2 x SC, INC) x 4',
])('"%s" increases in every third stitch', row => {
  expect(readLastRow(SPIRAL_OF_12 + row)).toBe('[2 sc, inc] 4 times');
});

test.each([
  ['sc', '12 sc'],
  ['2 sc in each st around', '[inc] 12 times'],
  ['(sc, inv dec) around', '[sc, inv dec] 4 times'],
  ['(sc, sc2tog over next 2 sts) 4 times', '[sc, sc2tog] 4 times'],
  ['BLO sc 12', '12 sc BLO'],
  ['working in front loops only, sc around', '12 sc FLO'],
  ['sc around (back loops only)', '12 sc BLO'],
  ['hdc inc around', '[2 hdc in next st] 12 times'],
  ['(2 sc, 4-dc bobble) x4', '[2 sc, 4-dc cl] 4 times'],
  ['(sc, 2 sc) x6 (18)', '[sc, inc] 6 times'],
  ['10 sc, 1 hdc and 1 dc in next st, sl st', '10 sc, (hdc, dc) in next st, sl st'],
])('the round "%s" is %s', (row, expected) => {
  expect(readLastRow(SPIRAL_OF_12 + row)).toBe(expected);
});

test.each([
  ['Ch 1. 1 sc in each sc to end of row. Turn. 7 sc.', 'ch 1, 7 sc, turn'],
  ['sc across (7), ch 1, turn', '7 sc, ch 1, turn'],
  ['ch 1, 2 sc in first st, sc in each st across, 2 sc in last st', 'ch 1, inc, 5 sc, inc'],
  ['ch 2 (does not count as a st), fpdc around each st across', 'ch 2, 7 FPdc'],
  [
    'ch 4 (counts as dc and ch 1), skip 1, dc, (ch 1, skip 1, dc) twice',
    'ch 3 (counts as a st), [ch 1, skip 1, dc] 3 times',
  ],
  [
    'sc, *skip 1, 3 dc in next st**, skip 1, sc; rep from * across, ending last rep at **',
    'sc, skip 1, 3 dc in next st, skip 1, sc, skip 1, 3 dc in next st',
  ],
  ['sc in first 4 sts, turn, leaving remaining sts unworked', '4 sc, turn'],
])('the row "%s" is %s', (row, expected) => {
  expect(readLastRow(ROW_OF_7 + row)).toBe(expected);
});

test.each([
  'join',
  'sl st to join',
  'Join with a slip stitch to the top of the beginning ch-3.',
  'ss in 3rd ch of ch 3',
])('"%s" joins a round', join => {
  expect(readLastRow(`${JOINED_12_DC}ch 3, dc in each st around, ${join}`)).toBe(
    'ch 3 (counts as a st), 11 dc, join',
  );
});

test('a join on its own line closes the round before it', () => {
  expect(readLastRow(`${SPIRAL_OF_12}sc around.\nJoin with sl st to first sc.`)).toBe('12 sc, join');
});

test('a rule joins every later round', () => {
  expect(readLastRow(`Join each round with a sl st.\n${SPIRAL_OF_12}sc around`)).toBe('12 sc, join');
});

test('a corner needs no brackets', () => {
  expect(readLastRow(`${GRANNY_CENTER}*3 dc, ch 2, 3 dc in next ch-2 sp; rep from * around`)).toBe(
    '[(3 dc, ch 2, 3 dc) in next ch-sp] 4 times',
  );
});

test('stitches "in each dc" and "in each space" alternate as their targets come', () => {
  expect(readLastRow(`${GRANNY_CENTER}sc in each dc and 3 sc in each ch-2 sp around`)).toBe(
    '[3 sc, 3 sc in next ch-sp] 4 times',
  );
});

test('a color applies from where the row names it', () => {
  const {operations} = getLastRow(`${SPIRAL_OF_12}10 sc, change to B, 2 sc`).stitches;
  expect(operations.map(({yarnIndex}) => yarnIndex).join('')).toBe('000000000011');
});

test.each([
  ['Rnd 1: 6 sc in MR', 'magicRing', 0],
  ['Make an adjustable ring.\nRnd 1: 6 sc', 'magicRing', 0],
  ['R1: 6 sc in a magic circle (or ch 2, 6 sc in 2nd ch from hook)', 'magicRing', 0],
  ['Ch 5, sl st in first ch to form a ring.\nRnd 1: 6 sc in ring', 'chainRing', 5],
  ['Chain 4\nJoin with a slip stitch to form a circle\nRow 1: 6 sc in circle', 'chainRing', 4],
  ['Ch 2\nRow 1: 6 sc in 2nd ch from hook', 'chain', 2],
  ['1. ch 2, 6 sc in first ch', 'chain', 2],
])('%j starts a round of 6', (text, kind, stitchCount) => {
  expect(readPattern(text).model.parts[0].foundation).toMatchObject({kind, stitchCount});
  expect(getLastRow(text)).toMatchObject({isCircular: true, stitches: {stitchCount: 6}});
});

test('each part has its own start and number of copies', () => {
  const text =
    'Head\nRnd 1: 6 sc in MR\nFasten off.\nEar (make 2)\nCh 4\nRow 1: sc in 2nd ch from hook and across';
  expect(readPattern(text).model.parts).toMatchObject([
    {name: 'Head', copyCount: 1, foundation: {kind: 'magicRing'}},
    {name: 'Ear', copyCount: 2, foundation: {kind: 'chain'}},
  ]);
});

test.each([
  ['Shell: 5 dc in same st', 'shell', '5 dc in next st'],
  ['V-st = (dc, ch 1, dc) in indicated st', 'v-stitch', '(dc, ch 1, dc) in next st'],
  [
    'Puff: (yo, insert hook in st, pull up a loop) 3 times, yo, pull through all 7 loops.',
    'puff st',
    '3-hdc cl',
  ],
  [
    'Berry: (yo, insert hook in same st, pull up a loop, yo, draw through 2 loops) 4 times, yo, draw through all 5 loops.',
    'berry',
    '4-dc cl',
  ],
])('the definition "%s" applies', (definition, name, expected) => {
  expect(readLastRow(`${definition}\n${SPIRAL_OF_12}11 sc, ${name} in next st`)).toBe(`11 sc, ${expected}`);
});

test.each([
  ['sc around, sl st in next st', '12 sc, join'],
  ['12 sc, 1 ss, 1 ch [12]', '12 sc, join, ch 1'],
  ['*sc, dc; rep from * around, ending with a dc in last st', '[sc, dc] 6 times'],
  ['12 sc, sl st in next st (12)', '12 sc, join'],
  ['Ch 1. 1 sc in each of next 2 sc.\n*2 sc in next sc. Rep from * around.', 'ch 1, 2 sc, [inc] 10 times'],
  ['*sc**, inc; rep from * 4 more times, then from * to ** once, sc', '[sc, inc] 5 times, 2 sc'],
  ['sc, (inc, 2 sc) 4 times, omitting last sc', '[sc, inc, sc] 4 times'],
  ['sc around\nWork 2 rounds even.', '12 sc'],
])('the end of %j is read', (row, expected) => {
  expect(readLastRow(SPIRAL_OF_12 + row)).toBe(expected);
});

test('a joined round can start in the top of its turning chain', () => {
  expect(readLastRow(`${JOINED_12_DC}ch 1, sc in top of ch 3, sc in next 11 dc`)).toBe('ch 1, 12 sc');
});

test('a list of stitches and chains can be skipped', () => {
  expect(readLastRow(`${GRANNY_CENTER}(2 sc, skip next (dc, ch 2)) 4 times`)).toBe(
    '[2 sc, skip 1] 3 times, 2 sc',
  );
});

test('unlabeled stitches that do not fit the last round are not taken for a round', () => {
  const {problems} = readPattern(`${SPIRAL_OF_12}sc around (12)\n\nSc in next 3 sts.`);
  expect(problems.map(({kind}) => kind)).toEqual(['notUnderstood']);
});

test('a turning chain within the first group is made once', () => {
  const row = '(ch 3, 2 dc) in same sp, *3 dc in next sp; rep from * 2 times, sl st in top of ch-3';
  expect(readLastRow(GRANNY_CENTER + row)).toBe(
    'ch 3 (counts as a st), 2 dc in same place, [3 dc in next ch-sp] 3 times, join',
  );
});
