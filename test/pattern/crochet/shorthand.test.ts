import {readPattern} from '@pattern/written/readPattern';
import {JOINED_12_DC, listProblemKinds, readLastRow, ROW_OF_7, SPIRAL_OF_12} from './support';

test.each([
  '(sc, inc) rep 6',
  '(sc, inc) six (6) times',
  '(sc, inc) \u0445 6',
  'double every 2nd st',
  '*sc once in next st and twice in the next st. Continue * all the way around',
])('"%s" increases in every other stitch', row => {
  expect(readLastRow(SPIRAL_OF_12 + row)).toBe('[sc, inc] 6 times');
});

test('a decrease may be given by the numbers of its stitches', () => {
  expect(readLastRow(`${SPIRAL_OF_12}crochet every 3rd and 4th st together`)).toBe('[2 sc, sc2tog] 3 times');
});

test.each(['inc3', 'triple inc', '3-inc'])('"%s" is three stitches in one where the counts say so', name => {
  expect(readLastRow(`${SPIRAL_OF_12}sc 3, ${name}, sc 8 (14)`)).toBe('3 sc, 3 sc in next st, 8 sc');
});

test('"inc 3" is three increases where those fit', () => {
  expect(readLastRow(`${SPIRAL_OF_12}sc 3, inc 3, sc 6`)).toBe('3 sc, [inc] 3 times, 6 sc');
});

test("a slip stitch in a round's turning chain joins the round", () => {
  expect(readLastRow(`${JOINED_12_DC}ch 3, dc in each st around, sl st in 3rd of 3 ch`)).toBe(
    'ch 3 (counts as a st), 11 dc, join',
  );
});

test('the chain between two legs starts no new part', () => {
  const {model, problems} = readPattern(`Legs (make 2)
R1: 6 sc in MR
From the second leg, ch 3 and join to the first leg with a sl st.
R2: 6 sc, 3 sc in ch, 6 sc, 3 sc in ch (18)`);
  expect({partCount: model.parts.length, problems}).toEqual({partCount: 1, problems: []});
});

test('a seam of the first and last rows is understood', () => {
  expect(
    listProblemKinds(`${ROW_OF_7}Fold the cuff and sl st the foundation chain and last row tog.`),
  ).toEqual([]);
});

test("a gauge's rounds are no rows", () => {
  expect(readLastRow(`Gauge: Rounds 1-3 make a circle of 3 inches\n${SPIRAL_OF_12}sc around`)).toBe('12 sc');
});

test('a line that is only a colour changes the yarn', () => {
  const {model} = readPattern('R1: 6 sc in MR\nBlue\nR2: inc x6');
  expect(model.parts[0].sections.map(({rows}) => rows[0])).toMatchObject([{yarnIndex: 0}, {yarnIndex: 1}]);
});

test('work on another edge after fastening off is asked about', () => {
  const {questions} = readPattern(`${ROW_OF_7}ch 1, sc across. Fasten off.\nRepeat for the lower edge.`);
  expect(questions.map(({kind}) => kind)).toEqual(['remark']);
});

test('a numbered assembly step that names rounds does not repeat them', () => {
  const step = '1. Place eyes centered between rnds 2 and 3';
  expect(readLastRow(`${SPIRAL_OF_12}dec x6\n${step}\nEar\nR1: 6 sc in MR`)).toBe('[sc2tog] 6 times');
});

test('a row through a folded piece is not read as a whole round', () => {
  expect(listProblemKinds(`${SPIRAL_OF_12}fold and sew with sc (6)`)).toEqual([]);
});
