import {randomUUID} from 'node:crypto';
import {createEmptyRecords} from '@storage/collections';
import {patternDeleted} from '@store/patternsSlice';
import {recordsImported} from '@store/persistenceActions';
import {projectDeleted} from '@store/projectsSlice';
import {findConflicts, RESTORE_CHOICES} from '@store/restore/conflicts';
import {getLinkedPatternIds, getPartRows} from '@store/restore/projectAccessors';
import {restoreBackup} from '@store/restore/restoreBackup';
import {createMemoryStore} from '../../../dev/createMemoryStore';
import {MemoryStorage} from '../../../dev/MemoryStorage';
import {createProjectPattern, createSampleProject, indexById} from '../../../dev/samples/projects';
import {createStockinetteText, PATTERN_ID, PROJECT_ID} from '../../support/projects';

const OLDER = {updatedAt: '2026-11-01T10:00:00.000Z'};
const NEWER = {updatedAt: '2026-12-01T10:00:00.000Z'};
const PROJECT_KEY = `projects/${PROJECT_ID}`;
const PATTERN_KEY = `patterns/${PATTERN_ID}`;
const PHONE_CHART = createStockinetteText(8);
const BACKUP_CHART = createStockinetteText(6);
const NEWER_RELEASE_TEXT = '{"version":99,"data":{}}';

const createProjects = fields => ({
  projects: indexById([createSampleProject(1, {name: 'Scarf', ...fields})]),
});
const createLinkedProjects = fields => createProjects({patternId: PATTERN_ID, ...fields});
const createPatterns = fields => ({patterns: indexById([createProjectPattern(100, fields)])});
const createProgress = fields => ({
  progress: {knit: {lessonId: 'knit', watched: false, lastStep: 0, ...fields}},
});

let storage;

beforeEach(() => {
  storage = new MemoryStorage();
});

const loadState = () => createMemoryStore(storage).getState();

/** Returns the state after the restore and a relaunch. */
function restoreOver(phoneRecords, backupRecords, choices) {
  const store = createMemoryStore(storage);
  store.dispatch(recordsImported(phoneRecords));
  store.dispatch(restoreBackup({...createEmptyRecords(), ...backupRecords}, randomUUID, choices));
  return loadState();
}

function listProjects({projects, patterns}) {
  return Object.values(projects).map(project => ({
    name: project.name,
    row: getPartRows(project)[0].currentRow,
    chartText: patterns[getLinkedPatternIds(project)[0]]?.chartText,
  }));
}

describe('a project that differs', () => {
  test.each([
    ["the phone's when it is newer", NEWER, OLDER, 250],
    ["the backup's when it is newer", OLDER, NEWER, 10],
    ["the phone's when the times are equal", OLDER, OLDER, 250],
    [
      'the newer one when the precisions differ',
      {updatedAt: '2026-11-01T10:00:00.500Z'},
      {updatedAt: '2026-11-01T10:00:00Z'},
      250,
    ],
  ])('is by default %s', (_, phoneTime, backupTime, row) => {
    const state = restoreOver(
      createProjects({currentRow: 250, ...phoneTime}),
      createProjects({currentRow: 10, ...backupTime}),
    );
    expect(listProjects(state)).toEqual([{name: 'Scarf', row}]);
  });

  test('gets a named copy when both are kept', () => {
    const state = restoreOver(createProjects({currentRow: 250}), createProjects({currentRow: 10}), {
      [PROJECT_KEY]: 'both',
    });
    expect(listProjects(state)).toEqual([
      {name: 'Scarf', row: 250},
      {name: 'Scarf (backup)', row: 10},
    ]);
  });

  test('gets a valid copy when its name has the maximum length', () => {
    const state = restoreOver(createProjects(), createProjects({name: '🧶'.repeat(60)}), {
      [PROJECT_KEY]: 'both',
    });
    expect(listProjects(state)[1].name).toBe(`${'🧶'.repeat(51)} (backup)`);
  });

  test('only in its timestamps is no conflict', () => {
    const state = restoreOver(createProjects(NEWER), {});
    expect(findConflicts(state, {...createEmptyRecords(), ...createProjects(OLDER)}).projects.size).toBe(0);
  });
});

describe('lesson progress', () => {
  const ticked = createProgress({watched: true, ...OLDER});
  const started = createProgress({lastStep: 3, ...NEWER});

  test.each([
    ['phone', ticked, started],
    ['backup', started, ticked],
  ])("keeps the %s's tick and the newer step", (_, phone, backup) => {
    expect(restoreOver(phone, backup).progress.knit).toMatchObject({watched: true, lastStep: 3});
  });
});

describe('a linked pattern whose row count differs', () => {
  const phone = {
    ...createPatterns({chartText: PHONE_CHART, ...OLDER}),
    ...createLinkedProjects({currentRow: 7}),
  };
  const backup = {
    ...createPatterns({chartText: BACKUP_CHART, ...NEWER}),
    ...createLinkedProjects({currentRow: 2}),
  };
  const phoneProject = {row: 7, chartText: PHONE_CHART};
  const backupProject = {row: 2, chartText: BACKUP_CHART};

  describe.each(RESTORE_CHOICES)('with the pattern choice "%s"', patternChoice => {
    test.each([
      ['phone', [phoneProject]],
      ['backup', [backupProject]],
      ['both', [phoneProject, backupProject]],
    ])('leaves each project of the choice "%s" on its own version', (projectChoice, expected) => {
      const state = restoreOver(phone, backup, {[PATTERN_KEY]: patternChoice, [PROJECT_KEY]: projectChoice});
      expect(listProjects(state)).toMatchObject(expected);
    });
  });

  test('does not move a project that is only on the phone', () => {
    expect(listProjects(restoreOver(phone, {patterns: backup.patterns}))).toMatchObject([phoneProject]);
  });

  test('does not move a project that is only in the backup', () => {
    const state = restoreOver({patterns: phone.patterns}, backup, {[PATTERN_KEY]: 'phone'});
    expect(listProjects(state)).toMatchObject([backupProject]);
  });

  test('is replaced when the backup holds the same project', () => {
    expect(restoreOver(phone, {...backup, projects: phone.projects}).patterns).toEqual(backup.patterns);
  });

  test('is not copied again by a second restore', () => {
    const choices = {[PATTERN_KEY]: 'both', [PROJECT_KEY]: 'both'};
    const expected = restoreOver(phone, backup, choices);
    expect(restoreOver({}, backup, choices)).toEqual(expected);
  });

  test("gives its copy the backup's fabric view options", () => {
    const options = {yarnLook: 'mohair'};
    const state = restoreOver(phone, {...backup, fabricViews: {[PATTERN_ID]: options}});
    const copyId = Object.keys(state.patterns).find(id => id !== PATTERN_ID);
    expect(state.fabricViews[copyId]).toEqual(options);
  });
});

test('a newer version of a linked pattern with the same row count replaces it', () => {
  const phone = {...createPatterns({chartText: '....\n....', ...OLDER}), ...createLinkedProjects()};
  const backup = createPatterns({chartText: '----\n....', ...NEWER});
  expect(restoreOver(phone, backup).patterns).toEqual(backup.patterns);
});

test('restoring a deleted pattern links its unchanged project again', () => {
  const records = {...createPatterns(), ...createLinkedProjects()};
  restoreOver({}, records);
  createMemoryStore(storage).dispatch(patternDeleted(PATTERN_ID));
  expect(restoreOver({}, records).projects).toEqual(records.projects);
});

describe('a record of a newer release', () => {
  test.each([
    [PROJECT_KEY, createProjects()],
    [PATTERN_KEY, createPatterns()],
    ['progress/knit', createProgress(NEWER)],
  ])('under %s is not shadowed', (key, backup) => {
    storage.set(key, NEWER_RELEASE_TEXT);
    restoreOver({}, backup, {[key]: 'backup'});
    expect([...storage.entries].filter(([storedKey]) => storedKey.startsWith(key))).toEqual([
      [key, NEWER_RELEASE_TEXT],
    ]);
  });

  test('leaves a restored project with a copy of its pattern', () => {
    storage.set(PATTERN_KEY, NEWER_RELEASE_TEXT);
    const state = restoreOver({}, {...createPatterns({chartText: BACKUP_CHART}), ...createLinkedProjects()});
    expect(listProjects(state)).toMatchObject([{chartText: BACKUP_CHART}]);
  });
});

describe('a damaged record that was restored', () => {
  beforeEach(() => {
    storage.set(PROJECT_KEY, '{');
    restoreOver({}, createProjects());
  });

  test('is not reported after a relaunch', () => {
    expect(loadState().storageStatus.unreadableRecords).toEqual([]);
  });

  test('is not reported after it is deleted', () => {
    createMemoryStore(storage).dispatch(projectDeleted(PROJECT_ID));
    expect(loadState().storageStatus.unreadableRecords).toEqual([]);
  });
});
