import {fireEvent, screen, within} from '@testing-library/react-native';
import {MAX_BACKUP_BYTE_COUNT, parseBackup, serializeBackup} from '@storage/backup';
import {createEmptyRecords} from '@storage/collections';
import {recordsImported} from '@store/persistenceActions';
import {getPartRows} from '@store/restore/projectAccessors';
import {createProjectPattern, createSampleProject, getSampleId, indexById} from '../../dev/samples/projects';
import fixture from '../fixtures/backup-v1.json';
import {limitWrites} from '../support/limitWrites';
import {press, renderApp} from '../support/renderApp';

const fixtureText = JSON.stringify(fixture);
const NEWER_TIME = '2026-12-05T12:00:00.000Z';
// The fixture holds an older version of this project.
const projects = indexById([createSampleProject(21, {currentRow: 150, updatedAt: NEWER_TIME})]);

let app;

beforeEach(async () => {
  app = await renderApp({records: {projects}});
  await app.openTab('Settings');
});

function pickFile(file) {
  app.services.fileSharing.pickFile.mockResolvedValue(file);
  return press('Restore from a backup');
}

function pickText(text) {
  return pickFile({byteCount: text.length, readText: async () => text});
}

function listRows(namePrefix) {
  return Object.values(app.store.getState().projects)
    .filter(({name}) => name.startsWith(namePrefix))
    .map(project => getPartRows(project)[0].currentRow);
}

test('backing up shares a file that holds the projects', async () => {
  await press('Back up to a file');
  const [, text] = app.services.fileSharing.shareJsonFile.mock.lastCall;
  expect(parseBackup(text).backup.records.projects).toEqual(projects);
});

test('the file name carries the local date', async () => {
  jest.setSystemTime(new Date(2027, 0, 5, 23, 59));
  await press('Back up to a file');
  expect(app.services.fileSharing.shareJsonFile.mock.lastCall[0]).toBe('purlscope-backup-2027-01-05.json');
});

test('a failure to share is shown', async () => {
  app.services.fileSharing.shareJsonFile.mockRejectedValue(new Error('ENOSPC'));
  await press('Back up to a file');
  expect(screen.getByText(/The backup couldn't be created/)).toBeOnTheScreen();
});

test('the summary counts the patterns and projects', async () => {
  await pickText(fixtureText);
  expect(screen.getByTestId('dialog')).toHaveTextContent(/Patterns2Projects3/);
});

test('a project that differs is named with both rows and dates', async () => {
  await pickText(fixtureText);
  expect(screen.getByLabelText('Winter scarf')).toHaveTextContent(
    /PhoneNewerRow 150Dec \d, 2026.*BackupRow 137Oct 1\d, 2026/,
  );
});

test('confirming adds the records that the phone lacks and keeps its newer project', async () => {
  await pickText(fixtureText);
  await press('Restore');
  const {records} = parseBackup(fixtureText).backup;
  expect(app.store.getState()).toMatchObject({...records, projects: {...records.projects, ...projects}});
});

test.each([
  ['Backup', [137]],
  ['Both', [150, 137]],
])('choosing "%s" leaves the rows %j', async (label, expectedRows) => {
  await pickText(fixtureText);
  await press(new RegExp(`^${label}`), 'radio');
  await press('Restore');
  expect(listRows('Winter scarf')).toEqual(expectedRows);
});

test('a cancelled choice does not apply to the next restore', async () => {
  await pickText(fixtureText);
  await press(/^Backup/, 'radio');
  await press('Cancel');
  await pickText(fixtureText);
  await press('Restore');
  expect(listRows('Winter scarf')).toEqual([150]);
});

test('a pattern that is kept for a project says so', async () => {
  const pattern = createProjectPattern(11, {chartText: '....\n....', updatedAt: NEWER_TIME});
  await app.dispatch(recordsImported({patterns: indexById([pattern])}));
  await pickText(fixtureText);
  fireEvent.press(within(screen.getByLabelText('Winter scarf')).getByText('Backup'));
  expect(screen.getByLabelText('Basketweave')).toHaveTextContent(/kept too.*“Winter scarf”/);
});

describe('with 1,000 projects that differ', () => {
  const createProjects = fields =>
    indexById(
      Array.from({length: 1000}, (_, index) => createSampleProject(1000 + index, {name: 'Sock', ...fields})),
    );

  beforeEach(async () => {
    await app.dispatch(recordsImported({projects: createProjects({currentRow: 9, updatedAt: NEWER_TIME})}));
    const records = {...createEmptyRecords(), projects: createProjects({currentRow: 3})};
    await pickText(serializeBackup({createdAt: fixture.createdAt, records}));
  });

  test('only the first cards are rendered', () => {
    expect(screen.getAllByLabelText('Sock').length).toBeLessThan(30);
  });

  test('one press chooses for all of them', async () => {
    await press('Backup');
    await press('Restore');
    expect(listRows('Sock')).toEqual(Array(1000).fill(3));
  });
});

async function relaunchWithRecord(record) {
  app.storage.set(`projects/${getSampleId(21)}`, JSON.stringify(record));
  app = await app.relaunch();
  await press('OK');
  await app.openTab('Settings');
}

test('the damaged-data card names the project', async () => {
  await relaunchWithRecord({version: 1, data: {name: 'Winter scarf'}});
  expect(screen.getByText(/This affects “Winter scarf”/)).toBeOnTheScreen();
});

test('the damaged-data card clears once the project is restored', async () => {
  await relaunchWithRecord({version: 1, data: {name: 'Winter scarf'}});
  await pickText(fixtureText);
  await press('Restore');
  expect(screen.queryByText("Some saved data can't be opened")).toBeNull();
});

test('a project that a newer release saved is announced', async () => {
  await relaunchWithRecord({version: 99, data: {}});
  await pickText(fixtureText);
  expect(screen.getByLabelText('Winter scarf')).toHaveTextContent(/Saved by a newer version/);
});

test('cancelling the summary changes nothing', async () => {
  await pickText(fixtureText);
  await press('Cancel');
  expect(app.store.getState().projects).toEqual(projects);
});

test('cancelling the picker shows no dialog', async () => {
  await pickFile(null);
  expect(screen.queryByTestId('dialog')).toBeNull();
});

test.each([
  ['truncated', fixtureText.slice(0, 500), /incomplete or damaged/],
  ['foreign', '{"name": "other"}', /not a Purlscope backup/],
  ['newer', JSON.stringify({...fixture, formatVersion: 99}), /newer version of Purlscope/],
  [
    'damaged',
    fixtureText.replace('"currentRow":137', '"currentRow":-1'),
    /project “Winter scarf” is damaged/,
  ],
])('a %s file gets a message that names the cause', async (_, text, message) => {
  await pickText(text);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a file over 50 MB is refused without being read', async () => {
  await pickFile({
    byteCount: MAX_BACKUP_BYTE_COUNT + 1,
    readText: () => Promise.reject(new Error('Unexpected read')),
  });
  expect(screen.getByText(/at most 50 MB/)).toBeOnTheScreen();
});

test('a file that cannot be read gets a message', async () => {
  await pickFile({byteCount: 1, readText: () => Promise.reject(new Error('EIO'))});
  expect(screen.getByText(/couldn't be opened/)).toBeOnTheScreen();
});

test('a restore that storage refuses is reported', async () => {
  await pickText(fixtureText);
  limitWrites(app.storage, 3);
  await press('Restore');
  expect(screen.getByText('Nothing was restored')).toBeOnTheScreen();
});
