import {undoCountChange} from '@store/projects/counting';
import {createMemoryStore} from '../../dev/createMemoryStore';
import {MemoryStorage} from '../../dev/MemoryStorage';
import {openStorage} from '../../tools/adapters/storage';
import fixture from '../fixtures/backup-v1.json';

const [{data: scarf}] = Object.values(fixture.collections.projects);
const {data: pattern} = fixture.collections.patterns[scarf.patternId];

const FIVE_ROWS = '----\n.---\n..--\n...-\n....';

function createEntries(fields, chartText = pattern.chartText) {
  return {
    [`projects/${scarf.id}`]: JSON.stringify({version: 1, data: {...scarf, ...fields}}),
    [`patterns/${pattern.id}`]: JSON.stringify({version: 1, data: {...pattern, chartText}}),
  };
}

const openStore = fields => createMemoryStore(new MemoryStorage(createEntries(fields)));

test('a version 1 project keeps every field', () => {
  const reminders = [{message: 'Bead', startRow: 3, interval: 6, endRow: 99}];
  const fields = {
    targetRow: 300,
    stitchCount: 7,
    elapsedMs: 5000,
    timerStartedAt: 9000,
    hasTimer: true,
    reminders,
  };
  const project = openStore(fields).getState().projects[scarf.id];
  const [part] = project.parts;
  expect({...part.link, ...part, ...project}).toMatchObject({...scarf, ...fields});
});

test.each([
  [0, 'Row 1 (RS): k4'],
  [3, 'Row 3 (RS): p2, k2'],
  [7, 'Row 2 (WS): p3, k1'],
  [50, 'Row 5 (RS): p4'],
])('a version 1 project on row %i of a 5-row chart × 3 shows "%s"', (currentRow, rowText) => {
  const {projects} = openStorage(createEntries({currentRow, repeatCount: 3}, FIVE_ROWS));
  expect(projects).toMatchObject([{currentRow, rowText}]);
});

test('a version 1 history can be undone', () => {
  const store = openStore({currentRow: 0, historyText: 'reset,1791833400000,136,9,0;'});
  store.dispatch(undoCountChange(scarf.id));
  expect(store.getState().projects[scarf.id].parts).toMatchObject([
    {currentRow: 136, stitchCount: 9, link: {repeatCount: 25}},
  ]);
});

test.each([
  {currentRow: 200, isRowFinished: true},
  {patternId: null, targetRow: 40, currentRow: 41},
])('a version 1 project with %j is finished as of its last change', fields => {
  const project = openStore(fields).getState().projects[scarf.id];
  expect(project.finishedAt).toBe(Date.parse(scarf.updatedAt));
});

test('a version 1 backup restores each project to its row', () => {
  expect(openStorage({}, JSON.stringify(fixture)).projects).toMatchObject([
    {currentRow: 137, rowText: expect.stringMatching(/^Row 1 \(RS\)/)},
    {currentRow: 12, rowText: null},
    {currentRow: 0, rowText: null},
  ]);
});
