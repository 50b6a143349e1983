import {getExtraCount} from '@store/projects/extraCounters';
import {linkPattern, unlinkPattern} from '@store/projects/linking';
import {findNextPart} from '@store/projects/summary';
import {SAMPLE_TEXTS} from '../../../dev/samples/writtenPatterns';
import {createCounter} from './createCounter';

const FINISH_EAR = [{row: 3}, 'increment'];

function createBearWithHead() {
  const counter = createCounter({text: SAMPLE_TEXTS.bear, currentRow: 14});
  counter.runCommands('increment');
  counter.editProject(() => ({activePartId: findNextPart(counter.getSummary()).id}));
  return counter;
}

test('each part keeps its own count', () => {
  const counter = createBearWithHead();
  counter.runCommands('increment');
  expect(counter.getProject().parts).toMatchObject([
    {name: 'Head', currentRow: 14},
    {name: 'Ear', currentRow: 1},
  ]);
});

test('a project is unfinished while a copy remains', () => {
  const counter = createBearWithHead();
  counter.runCommands(...FINISH_EAR);
  expect(counter.getProject().finishedAt).toBeNull();
});

test('the last copy of the last part finishes the project', () => {
  const counter = createBearWithHead();
  counter.runCommands(...FINISH_EAR, 'nextCopy', ...FINISH_EAR);
  expect(counter.getProject().finishedAt).toBe(Date.now());
});

test('starting the next copy can be undone', () => {
  const counter = createBearWithHead();
  counter.runCommands(...FINISH_EAR, 'nextCopy', 'undo');
  expect(counter.getPosition()).toMatchObject({copyNumber: 1, currentRow: 3, isComplete: true});
});

test('linking a pattern again reuses the parts of the same names', () => {
  const counter = createBearWithHead();
  const {pattern} = counter.getSummary();
  counter.editProject(unlinkPattern);
  counter.editProject(project => linkPattern(project, pattern));
  expect(counter.getProject().parts).toMatchObject([
    {name: 'Head', link: {partIndex: 0}},
    {name: 'Ear', link: {partIndex: 1}},
  ]);
});

test("a pattern's details fill only the blank ones", () => {
  const project = createCounter({text: SAMPLE_TEXTS.hat, yarn: 'Alpaca'}).getProject();
  expect(project).toMatchObject({yarn: 'Alpaca', tool: '4 mm circular'});
});

test.each([
  [10, 0, 0],
  [11, 1, 1],
  [18, 8, 1],
  [19, 1, 2],
])('on row %i, an extra counter of 8 rows from row 11 shows %i in cycle %i', (row, value, cycleNumber) => {
  expect(getExtraCount({startRow: 11, period: 8}, row)).toEqual({value, cycleNumber});
});
