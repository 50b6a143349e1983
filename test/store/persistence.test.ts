import {AUTOSAVE_DELAY_MS, flushWrites, recordsImported} from '@store/persistenceActions';
import {notesEdited, projectDeleted, projectEdited} from '@store/projectsSlice';
import {settingsChanged} from '@store/settingsSlice';
import {createAppStore} from '@store/store';
import {createMemoryStore} from '../../dev/createMemoryStore';
import {MemoryStorage} from '../../dev/MemoryStorage';
import {createSampleProject, getSampleId, indexById} from '../../dev/samples/projects';
import {limitWrites} from '../support/limitWrites';

const project = createSampleProject(1);
const otherProject = createSampleProject(2);
const {id} = project;
const key = `projects/${id}`;
const renameAction = projectEdited({id, changes: {name: 'Hat'}});

let storage;
let store;

const loadState = () => createMemoryStore(storage).getState();

beforeEach(() => {
  jest.useFakeTimers();
  storage = new MemoryStorage();
  store = createMemoryStore(storage);
  store.dispatch(recordsImported({projects: indexById([project, otherProject])}));
});

test('a change is stored before its dispatch returns', () => {
  store.dispatch(renameAction);
  expect(loadState().projects[id].name).toBe('Hat');
});

test('a change writes only its own record', () => {
  const setSpy = jest.spyOn(storage, 'set');
  store.dispatch(renameAction);
  expect(setSpy.mock.calls).toEqual([[key, expect.any(String)]]);
});

test('a deleted record stays deleted', () => {
  store.dispatch(projectDeleted(id));
  expect(loadState().projects).toEqual(indexById([otherProject]));
});

test('a deletion that storage ignores is a write failure', () => {
  jest.spyOn(storage, 'remove').mockReturnValue(false);
  store.dispatch(projectDeleted(id));
  expect(store.getState().storageStatus.hasWriteFailure).toBe(true);
});

test('a relaunch writes nothing', () => {
  const setSpy = jest.spyOn(storage, 'set');
  loadState();
  expect(setSpy).not.toHaveBeenCalled();
});

test('the device defaults apply to the first launch only', () => {
  const defaults = {language: 'ko', installId: getSampleId(9), installSecret: 'ff'.repeat(32)};
  expect(createAppStore(storage, defaults).getState().settings).toEqual(store.getState().settings);
});

test('an unreadable installSecret replaces the installId too', () => {
  storage.set('settings/installSecret', '{');
  const credentials = {installId: getSampleId(9), installSecret: 'ff'.repeat(32)};
  createAppStore(storage, {language: 'en', ...credentials});
  expect(loadState().settings).toMatchObject(credentials);
});

test('loaded records are deeply frozen', () => {
  expect(Object.isFrozen(loadState().projects[id].reminders)).toBe(true);
});

describe('a deferred change', () => {
  beforeEach(() => void store.dispatch(notesEdited({id, notes: 'DK'})));

  test('is stored after the autosave delay', () => {
    jest.advanceTimersByTime(1000);
    expect(loadState().projects[id].notes).toBe('DK');
  });

  test('is not postponed by the next one', () => {
    jest.advanceTimersByTime(AUTOSAVE_DELAY_MS - 1);
    store.dispatch(notesEdited({id, notes: 'DK wool'}));
    jest.advanceTimersByTime(1);
    expect(loadState().projects[id].notes).toBe('DK wool');
  });

  test('is written once a second during steady typing', () => {
    const setSpy = jest.spyOn(storage, 'set');
    for (let length = 1; length <= 50; length++) {
      store.dispatch(notesEdited({id, notes: 'k'.repeat(length)}));
      jest.advanceTimersByTime(200);
    }
    expect(setSpy).toHaveBeenCalledTimes(10);
  });

  test('is stored at once by flushWrites', () => {
    store.dispatch(flushWrites());
    expect(loadState().projects[id].notes).toBe('DK');
  });
});

describe('after a failed write', () => {
  beforeEach(() => {
    const setSpy = limitWrites(storage, 0);
    store.dispatch(renameAction);
    setSpy.mockRestore();
  });

  test('the state keeps the change', () => {
    expect(store.getState().projects[id].name).toBe('Hat');
  });

  test('a successful write to another collection does not clear the failure', () => {
    store.dispatch(settingsChanged({palette: 'blue'}));
    expect(store.getState().storageStatus.hasWriteFailure).toBe(true);
  });

  test('the next write to the collection stores the change too', () => {
    store.dispatch(projectDeleted(otherProject.id));
    expect(loadState().projects[id].name).toBe('Hat');
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"id"', 'damaged'],
  ['an empty value', '', 'damaged'],
  ['null', 'null', 'damaged'],
  ['no version', JSON.stringify(project), 'damaged'],
  ['an invalid field', JSON.stringify({version: 2, data: {...project, elapsedMs: 'ten'}}), 'damaged'],
  ['a newer version', JSON.stringify({version: 99, data: project}), 'newer'],
])('a record with %s', (_, text, failure) => {
  beforeEach(() => {
    storage.set(key, text);
    store = createMemoryStore(storage);
  });

  test(`is reported as ${failure}`, () => {
    expect(store.getState().storageStatus.unreadableRecords).toMatchObject([{key, failure}]);
  });

  test('does not hide other records', () => {
    expect(store.getState().projects).toEqual(indexById([otherProject]));
  });

  test('does not prevent storing a record with its id', () => {
    store.dispatch(recordsImported({projects: {[id]: project}}));
    expect(loadState().projects[id]).toEqual(project);
  });

  test('is untouched by storing and deleting a record with its id', () => {
    store.dispatch(recordsImported({projects: {[id]: project}}));
    store.dispatch(projectDeleted(id));
    expect(storage.getString(key)).toBe(text);
  });
});

describe('a superseded record that became readable', () => {
  beforeEach(() =>
    storage.set(`${key}~`, JSON.stringify({version: 2, data: {...project, name: 'Successor'}})),
  );

  test('does not replace its successor', () => {
    expect(loadState().projects[id].name).toBe('Successor');
  });

  test('does not reappear when its successor is deleted', () => {
    createMemoryStore(storage).dispatch(projectDeleted(id));
    expect(loadState().projects).not.toHaveProperty(id);
  });
});
