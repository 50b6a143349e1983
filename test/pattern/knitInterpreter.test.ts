import {createFill, createGroup, createStitch, listStitchIds, workFlatRows} from './builders';

const knit = count => createStitch('k', count);
const purl = count => createStitch('p', count);

test('a group that runs to the end leaves its reserved stitches', () => {
  const [row] = workFlatRows(5, [createFill([knit(1)], {reservedCount: 2}), createStitch('k2tog')]);
  expect(listStitchIds(row)).toEqual(['k', 'k', 'k', 'k2tog']);
});

test('a group that does not fit reports both counts', () => {
  const [row] = workFlatRows(6, [createFill([knit(2), purl(2)])]);
  expect(row.problem).toEqual({kind: 'countMismatch', consumedCount: 8, availableCount: 6});
});

test('a partial pass stops at the last stitch', () => {
  const [row] = workFlatRows(3, [createFill([knit(1), purl(1)], {allowsPartialPass: true})]);
  expect(listStitchIds(row)).toEqual(['k', 'p', 'k']);
});

test('the next flat row meets a marker from the other end', () => {
  const rows = workFlatRows(
    4,
    [knit(1), {kind: 'placeMarker'}, knit(3)],
    [createFill([purl(1)], {kind: 'toMarker'}), createFill([knit(1)])],
  );
  expect(listStitchIds(rows[1])).toEqual(['p', 'p', 'p', 'k']);
});

test('a row that needs a marker that was never placed has no stitches', () => {
  const [row] = workFlatRows(4, [createFill([knit(1)], {kind: 'toMarker'})]);
  expect(row).toMatchObject({stitches: null, problem: {kind: 'missingMarker'}});
});

test('stitches worked as they appear mirror the row below', () => {
  const rows = workFlatRows(3, [knit(2), purl(1)], [createFill([{kind: 'asItAppears'}])]);
  expect(listStitchIds(rows[1])).toEqual(['k', 'p', 'p']);
});

test('the row after a short row works only the stitches before the turn', () => {
  const rows = workFlatRows(5, [knit(3), {kind: 'turn'}], [createFill([purl(1)])], [createFill([knit(1)])]);
  expect(rows.map(row => listStitchIds(row).length)).toEqual([3, 3, 5]);
});

test('a short row counts its unworked stitches', () => {
  expect(workFlatRows(5, [knit(3), {kind: 'turn'}])[0]).toMatchObject({stitchCount: 5, problem: null});
});

test.each([
  ['401 stitches', [knit(401)]],
  ['a fill that takes no loop', [createFill([createStitch('yo')])]],
  [
    'nested empty repeats',
    [createGroup([createGroup([], {kind: 'times', count: 9999})], {kind: 'times', count: 9999})],
  ],
])('a row of %s is past the limit', (_, terms) => {
  expect(workFlatRows(401, terms)[0]).toMatchObject({stitches: null, problem: {kind: 'tooManyStitches'}});
});
