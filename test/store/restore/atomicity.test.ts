import {randomUUID} from 'node:crypto';
import {parseBackup} from '@storage/backup';
import {recordsImported} from '@store/persistenceActions';
import {restoreBackup} from '@store/restore/restoreBackup';
import {settingsChanged} from '@store/settingsSlice';
import {createMemoryStore} from '../../../dev/createMemoryStore';
import {MemoryStorage} from '../../../dev/MemoryStorage';
import {createSampleProject, indexById} from '../../../dev/samples/projects';
import fixture from '../../fixtures/backup-v1.json';
import {limitWrites} from '../../support/limitWrites';

const {records} = parseBackup(JSON.stringify(fixture)).backup;
const recordCount = Object.values(records).flatMap(Object.keys).length;
const localProject = createSampleProject(1);
const olderProject = {
  ...Object.values(records.projects)[0],
  notes: '',
  updatedAt: '2026-01-01T00:00:00.000Z',
};

let storage;
let store;

beforeEach(() => {
  storage = new MemoryStorage();
  store = createMemoryStore(storage);
  store.dispatch(recordsImported({projects: indexById([localProject, olderProject])}));
});

/** The undo log takes the first write, and each record one more. */
function failRestore(writeCount) {
  const setSpy = limitWrites(storage, writeCount);
  expect(() => store.dispatch(restoreBackup(records, randomUUID))).toThrow('Failed to set value');
  return setSpy;
}

test('every restored record survives a relaunch', () => {
  store.dispatch(restoreBackup(records, randomUUID));
  expect(createMemoryStore(storage).getState()).toMatchObject(records);
});

test('a record that is not in the backup is kept', () => {
  store.dispatch(restoreBackup(records, randomUUID));
  expect(createMemoryStore(storage).getState().projects[localProject.id]).toEqual(localProject);
});

describe.each([0, 1, 7, recordCount])('a restore that fails after %i writes', writeCount => {
  test('does not change the state', () => {
    const expected = store.getState();
    failRestore(writeCount);
    expect(store.getState()).toBe(expected);
  });

  test('has no effect after a relaunch on storage that is still full', () => {
    const expected = store.getState();
    failRestore(writeCount);
    expect(createMemoryStore(storage).getState()).toEqual(expected);
  });

  test('does not undo a later change', () => {
    failRestore(writeCount).mockRestore();
    store.dispatch(settingsChanged({palette: 'slate'}));
    expect(createMemoryStore(storage).getState()).toEqual(store.getState());
  });
});
