import {parseChart, parseProblems} from './support';

test.each(['Row 1: ', 'Row 1: ('])('refuses 200 stitches written one by one after %j', prefix => {
  expect(parseProblems(prefix + 'k1, '.repeat(200))).toMatchObject([{kind: 'tooWide', lineNumber: 1}]);
});

test('reads the widest row with a marker after each stitch', () => {
  expect(parseChart(`Row 1: ${'k1, pm, '.repeat(59)}k1\nRow 2: purl`).grid.width).toBe(60);
});

test('reports the first ten of many unreadable rows', () => {
  const problems = parseProblems('Row 1: k1, zq\n'.repeat(2000));
  expect(problems.map(problem => problem.lineNumber)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test('ignores a long rule between rows', () => {
  expect(parseChart(`Row 1: k8\n${'-'.repeat(300)}\nRow 2: purl`).grid.height).toBe(2);
});
