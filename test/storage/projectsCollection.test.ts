import {decodeRecord} from '@storage/collection';
import {projectsCollection} from '@storage/projectsCollection';
import {createSampleProject, getSampleId} from '../../dev/samples/projects';

function decodeProject(fields) {
  return decodeRecord(projectsCollection, getSampleId(1), {version: 2, data: createSampleProject(1, fields)});
}

test('notes of 5,000 astral code points are valid', () => {
  expect(decodeProject({notes: '🧶'.repeat(5000)})).toHaveProperty('data');
});

test.each([
  ['a negative row', {currentRow: -1}],
  ['a fractional row', {currentRow: 1.5}],
  ['a row above 9,999', {currentRow: 10_000}],
  ['a row stored as text', {currentRow: '4'}],
  ['a repeatCount of 0', {patternId: getSampleId(2), repeatCount: 0}],
  ['no part', {parts: []}],
  ['no name', {name: undefined}],
  ['notes over the limit', {notes: 'a'.repeat(5001)}],
  ['an unknown look', {yarnLook: 'silk'}],
  ['a truncated history', {historyText: 'up,1700000000000,3'}],
  ['a reminder with interval 0', {reminders: [{message: 'a', startRow: 1, interval: 0, endRow: null}]}],
  ['an id that differs from its key', {id: getSampleId(2)}],
])('a project with %s is damaged', (_, fields) => {
  expect(decodeProject(fields)).toEqual({failure: 'damaged'});
});
