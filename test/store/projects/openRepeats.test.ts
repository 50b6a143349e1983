import fc from 'fast-check';
import {getOpenRepeat} from '@store/projects/repeats';
import {createMemoryStore} from '../../../dev/createMemoryStore';
import {SAMPLE_TEXTS} from '../../../dev/samples/writtenPatterns';
import {PROJECT_ID, SCARF_TEXT} from '../../support/projects';
import {createCounter} from './createCounter';

const createScarf = currentRow => createCounter({text: SCARF_TEXT, currentRow});

test('only the rows of the repeat recur', () => {
  const counter = createScarf(8);
  counter.runCommands('increment');
  expect(counter.getRowText()).toBe('k2, p8, k2');
});

test('an unfinished repeat leaves the total unknown', () => {
  expect(createScarf(500).getPosition()).toMatchObject({totalRowCount: null, isComplete: false});
});

test.each([
  [13, 1],
  [14, 0],
  [15, 3],
])('finishing on row %i leaves %i rows to the one that the pattern names', (currentRow, expectedCount) => {
  const counter = createScarf(currentRow);
  counter.runCommands({repeatEnd: 'currentRow'});
  expect(getOpenRepeat(counter.getPosition().inPattern).remainingRowCount).toBe(expectedCount);
});

test('ending with the previous row turns the current one into the border', () => {
  const counter = createScarf(15);
  counter.runCommands({repeatEnd: 'previousRow'});
  expect(counter.getPosition()).toMatchObject({currentRow: 15, totalRowCount: 18, side: 'right'});
});

test('ending a final repeat with the previous row completes the pattern', () => {
  const counter = createCounter({text: SAMPLE_TEXTS.cables, currentRow: 9});
  counter.runCommands({repeatEnd: 'previousRow'});
  expect(counter.getPosition()).toMatchObject({currentRow: 8, isComplete: true});
});

test.each(['undo', {repeatEnd: null}, 'reset'])('%j reopens a finished repeat', command => {
  const counter = createScarf(14);
  counter.runCommands({repeatEnd: 'currentRow'}, command);
  expect(counter.getPosition().totalRowCount).toBeNull();
});

test('undoing a reset returns to the row after the repeat', () => {
  const counter = createScarf(14);
  counter.runCommands({repeatEnd: 'currentRow'}, 'increment', 'reset', 'undo');
  expect(counter.getPosition()).toMatchObject({currentRow: 15, totalRowCount: 18});
});

describe('after any commands', () => {
  const commandsArbitrary = fc.array(
    fc.constantFrom(
      'increment',
      'decrement',
      'reset',
      {stitchCount: 3},
      ...['currentRow', 'previousRow', null].map(repeatEnd => ({repeatEnd})),
    ),
    {maxLength: 15, size: 'max'},
  );

  function checkProperty(assertCounter) {
    const property = fc.property(commandsArbitrary, commands => {
      const counter = createScarf(14);
      counter.runCommands(...commands);
      assertCounter(counter);
    });
    fc.assert(property, {seed: 1, numRuns: 40});
  }

  test('a relaunch loads the same project', () => {
    checkProperty(counter => {
      expect(createMemoryStore(counter.storage).getState().projects[PROJECT_ID]).toEqual(
        counter.getProject(),
      );
    });
  });

  test('undoing all of them returns to the open repeat', () => {
    checkProperty(counter => {
      counter.runCommands(...Array(15).fill('undo'));
      expect(counter.getPosition()).toMatchObject({currentRow: 14, totalRowCount: null});
    });
  });
});
