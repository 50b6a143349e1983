import fc from 'fast-check';
import {parseChartText} from '@chart/chartText';
import {parseHistoryText} from '@storage/historyText';
import {patternChartChanged, patternDeleted} from '@store/patternsSlice';
import {recordsImported} from '@store/persistenceActions';
import {runRowCommand} from '@store/projects/runRowCommand';
import {CORRECTION_TIMEOUT_MS} from '@store/projects/stitchRecovery';
import {summarizeProject} from '@store/projects/summary';
import {patternLinked, projectEdited, rowChangeUndone} from '@store/projectsSlice';
import {createMemoryStore} from '../../../dev/createMemoryStore';
import {MemoryStorage} from '../../../dev/MemoryStorage';
import {createSampleProject, indexById} from '../../../dev/samples/projects';
import {createProjectRecords, createStockinetteText, PATTERN_ID, PROJECT_ID} from '../../support/projects';

const FOUR_ROWS = createStockinetteText(4);

function createCounter(fields) {
  const storage = new MemoryStorage();
  const {dispatch, getState} = createMemoryStore(storage);
  dispatch(recordsImported(createProjectRecords(fields)));
  const getProject = () => getState().projects[PROJECT_ID];
  return {
    storage,
    dispatch,
    getProject,
    getPosition: () => summarizeProject(getProject(), getState().patterns).position,
    runCommands(...commands) {
      for (const command of commands) {
        dispatch(command === 'undo' ? rowChangeUndone(PROJECT_ID) : runRowCommand(PROJECT_ID, command));
      }
    },
  };
}

test.each([
  ['the row stops at 0', {}, ['decrement'], {currentRow: 0}],
  ['the row stops at 9,999 without a pattern', {currentRow: 9999}, ['increment'], {currentRow: 9999}],
  [
    'a target is not reached while its last row is worked',
    {targetRow: 5, currentRow: 4},
    ['increment'],
    {isComplete: false},
  ],
  [
    'a target does not stop the counter',
    {targetRow: 5, currentRow: 5},
    ['increment'],
    {currentRow: 6, isComplete: true},
  ],
  [
    'reaching the last row does not complete a pattern',
    {chartText: FOUR_ROWS, currentRow: 3},
    ['increment'],
    {currentRow: 4, isComplete: false},
  ],
  [
    'an increment on the last row completes a pattern',
    {chartText: FOUR_ROWS, currentRow: 4},
    ['increment', 'increment'],
    {currentRow: 4, isComplete: true, progress: 1},
  ],
  [
    'a decrement clears completion and keeps the row',
    {chartText: FOUR_ROWS, currentRow: 4},
    ['increment', 'decrement'],
    {currentRow: 4, isComplete: false},
  ],
  [
    'a repeat starts again at chart row 1',
    {chartText: FOUR_ROWS, repeatCount: 2, currentRow: 4},
    ['increment'],
    {currentRow: 5, chartRow: {rowIndex: 0, repeatNumber: 2}},
  ],
  [
    'repeats end at row 9,999',
    {chartText: FOUR_ROWS, repeatCount: 3000, currentRow: 9999},
    ['increment'],
    {currentRow: 9999, isComplete: true},
  ],
  [
    'a reset points at chart row 1',
    {chartText: FOUR_ROWS, currentRow: 3},
    ['reset'],
    {currentRow: 0, side: null, chartRow: {rowIndex: 0}},
  ],
  [
    'a missing pattern counts as none',
    {patternId: PATTERN_ID, currentRow: 4},
    ['increment'],
    {currentRow: 5, chartRow: null},
  ],
  ['undo restores the row before a reset', {currentRow: 137}, ['reset', 'undo'], {currentRow: 137}],
  ['undo without history changes nothing', {currentRow: 7}, ['undo'], {currentRow: 7}],
])('%s', (_, fields, commands, expected) => {
  const counter = createCounter(fields);
  counter.runCommands(...commands);
  expect(counter.getPosition()).toMatchObject(expected);
});

test.each([-1, 1.5, 5, NaN])('row=%p is refused for a four-row pattern', row => {
  expect(() => createCounter({chartText: FOUR_ROWS}).runCommands({row})).toThrow(RangeError);
});

test('a row change clears the stitch count', () => {
  const counter = createCounter({stitchCount: 12});
  counter.runCommands('increment');
  expect(counter.getProject().stitchCount).toBe(0);
});

test('undo restores the stitch count', () => {
  const counter = createCounter({stitchCount: 12});
  counter.runCommands('increment', 'undo');
  expect(counter.getProject().stitchCount).toBe(12);
});

test.each([
  [['increment', 'decrement']],
  [['increment', 'increment', 'decrement', 'decrement']],
  [['decrement', 'increment']],
])('the correction %j keeps the stitch count', commands => {
  const counter = createCounter({currentRow: 5, stitchCount: 12});
  counter.runCommands(...commands);
  expect(counter.getProject().stitchCount).toBe(12);
});

test('a row that was unravelled starts again from stitch 0', () => {
  jest.useFakeTimers();
  const counter = createCounter({currentRow: 5, stitchCount: 12});
  counter.runCommands('decrement');
  jest.advanceTimersByTime(CORRECTION_TIMEOUT_MS);
  counter.runCommands('increment');
  expect(counter.getProject().stitchCount).toBe(0);
});

test('history keeps the 20 newest changes', () => {
  const counter = createCounter();
  counter.runCommands(...Array(25).fill('increment'));
  const previousRows = parseHistoryText(counter.getProject().historyText).map(
    entry => entry.previous.currentRow,
  );
  expect(previousRows).toEqual(Array.from({length: 20}, (_, index) => 24 - index));
});

test('adding a repeat reopens a completed pattern', () => {
  const counter = createCounter({chartText: FOUR_ROWS, currentRow: 4, isRowFinished: true});
  counter.dispatch(projectEdited({id: PROJECT_ID, changes: {repeatCount: 2}}));
  expect(counter.getPosition()).toMatchObject({currentRow: 4, totalRowCount: 8, isComplete: false});
});

test('a pattern shrunk below the row keeps the row, is complete and points at its last row', () => {
  jest.useFakeTimers();
  const counter = createCounter({chartText: createStockinetteText(10), currentRow: 9});
  counter.dispatch(patternChartChanged(PATTERN_ID, parseChartText(FOUR_ROWS)));
  expect(counter.getPosition()).toMatchObject({currentRow: 9, isComplete: true, chartRow: {rowIndex: 3}});
});

test.each([
  ['deleting', patternDeleted(PATTERN_ID)],
  ['unlinking', patternLinked({id: PROJECT_ID, patternId: null})],
])('%s the pattern clears the link and keeps the row', (_, action) => {
  const counter = createCounter({chartText: FOUR_ROWS, repeatCount: 5, currentRow: 17});
  counter.dispatch(action);
  expect(counter.getProject()).toMatchObject({patternId: null, repeatCount: 1, currentRow: 17});
});

test('a count writes only its own project', () => {
  const counter = createCounter({chartText: FOUR_ROWS});
  counter.dispatch(recordsImported({projects: indexById([createSampleProject(2), createSampleProject(3)])}));
  const setSpy = jest.spyOn(counter.storage, 'set');
  counter.runCommands('increment');
  expect(setSpy.mock.calls.map(([key]) => key)).toEqual([`projects/${PROJECT_ID}`]);
});

describe('after any sequence of commands', () => {
  const commandsArbitrary = fc.array(
    fc.oneof(fc.constantFrom('increment', 'decrement', 'reset', 'undo'), fc.record({row: fc.nat(12)})),
    {maxLength: 40, size: 'max'},
  );

  function checkProperty(assertCounter) {
    const property = fc.property(commandsArbitrary, commands => {
      const counter = createCounter({chartText: FOUR_ROWS, repeatCount: 3});
      counter.runCommands(...commands);
      assertCounter(counter);
    });
    fc.assert(property, {seed: 1});
  }

  test('odd rows are on the right side and even rows on the wrong side', () => {
    checkProperty(counter => {
      const {currentRow, side} = counter.getPosition();
      expect(side).toBe(currentRow === 0 ? null : ['wrongSide', 'rightSide'][currentRow % 2]);
    });
  });

  test('a relaunch loads the same project', () => {
    checkProperty(counter => {
      expect(createMemoryStore(counter.storage).getState().projects[PROJECT_ID]).toEqual(
        counter.getProject(),
      );
    });
  });
});
