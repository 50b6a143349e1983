import {listWorkedRows} from '@pattern/workedRows';
import {createFill, createPart, createRow, createSection, createStitch} from './builders';

const KNIT_TERMS = [createFill([createStitch('k')])];
const KNIT_ROW = createRow(KNIT_TERMS);
const INCREASE_ROW = createRow([createStitch('kfb'), ...KNIT_TERMS]);
const DECREASE_ROW = createRow([createStitch('k2tog'), ...KNIT_TERMS]);

const listField = (field, sections, policy) =>
  listWorkedRows(createPart(4, sections), policy).map(row => row[field]);

test('flat rows alternate from the first side', () => {
  const section = createSection([createRow(KNIT_TERMS, {count: 3})], {firstSide: 'wrong'});
  expect(listField('side', [section])).toEqual(['wrong', 'right', 'wrong']);
});

test('rounds stay on the right side', () => {
  expect(listField('side', [createSection([KNIT_ROW, KNIT_ROW], {isCircular: true})])).toEqual([
    'right',
    'right',
  ]);
});

test('a counted repeat can stop within a pass', () => {
  const rows = [createRow(KNIT_TERMS, {number: 1, count: 2})];
  expect(listField('number', [createSection(rows, {repeat: {kind: 'counted', rowCount: 5}})])).toEqual([
    1, 2, 1, 2, 1,
  ]);
});

test('an open repeat continues to the side with which it ends', () => {
  const section = createSection([KNIT_ROW, KNIT_ROW], {repeat: {kind: 'open', lastSide: 'right'}});
  expect(listField('side', [section])).toEqual(['right', 'wrong', 'right']);
});

test('an open repeat that is stopped within a pass completes the pass', () => {
  const section = createSection([KNIT_ROW, KNIT_ROW], {repeat: {kind: 'open'}});
  expect(listField('passIndex', [section], () => 3)).toEqual([0, 0, 1, 1]);
});

test('a repeat until a stitch count follows the length of the open repeat before it', () => {
  const sections = [
    createSection([INCREASE_ROW], {repeat: {kind: 'open'}}),
    createSection([DECREASE_ROW], {repeat: {kind: 'untilStitchCount', stitchCount: 4}}),
  ];
  expect(listField('stitchCount', sections, () => 3)).toEqual([5, 6, 7, 6, 5, 4]);
});

test('a repeat that cannot reach its stitch count stops after one pass', () => {
  const section = createSection([KNIT_ROW], {repeat: {kind: 'untilStitchCount', stitchCount: 10}});
  expect(listField('stitchCount', [section])).toEqual([4]);
});

test('an endless repeat stops at row 9,999', () => {
  expect(
    listField('side', [createSection([KNIT_ROW], {repeat: {kind: 'open'}})], () => Infinity),
  ).toHaveLength(9999);
});

test('rows after one that was not understood have no stitches until a printed count', () => {
  const rows = [createRow(null), createRow(KNIT_TERMS, {printedCount: 6}), KNIT_ROW];
  const counts = listField('stitches', [createSection(rows)]).map(stitches => stitches?.stitchCount);
  expect(counts).toEqual([undefined, undefined, 6]);
});

test('a wrong printed count is reported with both numbers', () => {
  expect(listField('problem', [createSection([{...INCREASE_ROW, printedCount: 4}])])).toEqual([
    {kind: 'printedCountMismatch', printedCount: 4, stitchCount: 5},
  ]);
});
