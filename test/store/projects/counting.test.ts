import fc from 'fast-check';
import {parseHistoryText} from '@storage/historyText';
import {patternDeleted} from '@store/patternsSlice';
import {recordsImported} from '@store/persistenceActions';
import {changeRepeatCount} from '@store/projects/counting';
import {editProject} from '@store/projects/editProject';
import {unlinkPattern} from '@store/projects/linking';
import {CORRECTION_TIMEOUT_MS} from '@store/projects/stitchRecovery';
import {createMemoryStore} from '../../../dev/createMemoryStore';
import {createSampleProject, indexById} from '../../../dev/samples/projects';
import {createStockinetteText, PATTERN_ID, PROJECT_ID} from '../../support/projects';
import {createCounter} from './createCounter';

const FOUR_ROWS = createStockinetteText(4);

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
    {currentRow: 5, inPattern: {rowIndex: 0, repeatIndex: 1}},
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
    {currentRow: 0, side: null, inPattern: {rowIndex: 0}},
  ],
  [
    'a missing pattern counts as none',
    {patternId: PATTERN_ID, currentRow: 4},
    ['increment'],
    {currentRow: 5, inPattern: null},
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
  expect(counter.getPart().stitchCount).toBe(0);
});

test('undo restores the stitch count', () => {
  const counter = createCounter({stitchCount: 12});
  counter.runCommands('increment', 'undo');
  expect(counter.getPart().stitchCount).toBe(12);
});

test.each([
  [['increment', 'decrement']],
  [['increment', 'increment', 'decrement', 'decrement']],
  [['decrement', 'increment']],
])('the correction %j keeps the stitch count', commands => {
  const counter = createCounter({currentRow: 5, stitchCount: 12});
  counter.runCommands(...commands);
  expect(counter.getPart().stitchCount).toBe(12);
});

test('a row that was unravelled starts again from stitch 0', () => {
  const counter = createCounter({currentRow: 5, stitchCount: 12});
  counter.runCommands('decrement');
  jest.advanceTimersByTime(CORRECTION_TIMEOUT_MS);
  counter.runCommands('increment');
  expect(counter.getPart().stitchCount).toBe(0);
});

test('history keeps the 20 newest changes', () => {
  const counter = createCounter();
  counter.runCommands(...Array(25).fill('increment'));
  const previousRows = parseHistoryText(counter.getPart().historyText).map(
    entry => entry.previous.currentRow,
  );
  expect(previousRows).toEqual(Array.from({length: 20}, (_, index) => 24 - index));
});

test('a repeat added after finishing starts on its first row', () => {
  const counter = createCounter({chartText: FOUR_ROWS, currentRow: 4, isRowFinished: true});
  counter.dispatch(changeRepeatCount(PROJECT_ID, 2));
  expect(counter.getPosition()).toMatchObject({
    currentRow: 5,
    totalRowCount: 8,
    isComplete: false,
    inPattern: {rowIndex: 0},
  });
});

test('a stitch count can be undone', () => {
  const counter = createCounter({currentRow: 3});
  counter.runCommands({stitchCount: 4}, {stitchCount: 9}, 'undo');
  expect(counter.getPart().stitchCount).toBe(4);
});

test('stitch counts displace no row change from the history', () => {
  const counter = createCounter();
  counter.runCommands('increment', ...Array.from({length: 50}, (_, index) => ({stitchCount: index + 1})));
  expect(parseHistoryText(counter.getPart().historyText).at(-1).kind).toBe('up');
});

test.each([
  [{firstSide: 'wrong'}, 'wrong'],
  [{unit: 'round'}, null],
])('with %j, the side of row 3 is %p', (fields, expectedSide) => {
  expect(createCounter({...fields, currentRow: 3}).getPosition().side).toBe(expectedSide);
});

test('completing the pattern dates the project as finished', () => {
  const counter = createCounter({chartText: FOUR_ROWS, currentRow: 4});
  counter.runCommands('increment');
  expect(counter.getProject().finishedAt).toBe(Date.now());
});

test('reopening the last row clears the date finished', () => {
  const counter = createCounter({chartText: FOUR_ROWS, currentRow: 4});
  counter.runCommands('increment', 'decrement');
  expect(counter.getProject().finishedAt).toBeNull();
});

test.each([
  ['deleting', patternDeleted(PATTERN_ID)],
  ['unlinking', editProject(PROJECT_ID, unlinkPattern)],
])('%s the pattern clears the link and keeps the row', (_, action) => {
  const counter = createCounter({chartText: FOUR_ROWS, repeatCount: 5, currentRow: 17});
  counter.dispatch(action);
  expect(counter.getProject()).toMatchObject({patternId: null, parts: [{link: null, currentRow: 17}]});
});

test.each([{isFollowing: true}, {followFormat: 'text'}, {followCellSize: 20}, {activePartId: 0}])(
  'the view change %j does not make the project newer',
  changes => {
    const counter = createCounter();
    const {updatedAt} = counter.getProject();
    counter.editProject(() => changes);
    expect(counter.getProject()).toMatchObject({...changes, updatedAt});
  },
);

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
      expect(side).toBe(currentRow === 0 ? null : ['wrong', 'right'][currentRow % 2]);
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
