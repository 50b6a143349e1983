import {parseChartText} from '@chart/chartText';
import {buildLoopGraph, NO_LOOP} from '@engine/fabric/loopGraph';

// Loops 0-3 are the cast-on. Row 1 is k1 (4), yo (5), k2tog (6), p1 (7).
const graph = buildLoopGraph(parseChartText('.... -/o.'));

test('the cast-on is the first course', () => {
  expect([...graph.courseStarts]).toEqual([0, 4, 8, 12]);
});

test('a row takes the loops of the previous one in reverse order', () => {
  expect([...graph.children.subarray(0, 8)]).toEqual([7, 6, 6, 4, 11, 10, 9, 8]);
});

test('a yarn over has no parent', () => {
  expect(graph.firstParents[5]).toBe(NO_LOOP);
});

test('faces are those of the right side, whichever side a row is worked from', () => {
  expect(Array.from(graph.faces.subarray(4))).toEqual([1, 0, 1, -1, 1, 1, 1, 1]);
});

test('a row that does not consume the live loops is rejected', () => {
  expect(() => buildLoopGraph(parseChartText('../. ....'))).toThrow('rowIndex=1 consumes 5 of 4 live loops');
});

test('a first row that consumes no loop is rejected', () => {
  expect(() => buildLoopGraph(parseChartText('.... oooo'))).toThrow('rowIndex=0 consumes 0');
});
