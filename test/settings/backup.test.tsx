import {screen} from '@testing-library/react-native';
import {MAX_BACKUP_BYTE_COUNT, parseBackup} from '@storage/backup';
import {createSampleProject, indexById} from '../../dev/samples/projects';
import fixture from '../fixtures/backup-v1.json';
import {limitWrites} from '../support/limitWrites';
import {press, renderApp} from '../support/renderApp';

const fixtureText = JSON.stringify(fixture);
// The fixture holds another version of this project.
const projects = indexById([createSampleProject(21, {currentRow: 150})]);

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

test('the summary warns about records that will be replaced', async () => {
  await pickText(fixtureText);
  expect(screen.getByText(/^1 pattern or project on this phone will be replaced/)).toBeOnTheScreen();
});

test('confirming restores the records', async () => {
  await pickText(fixtureText);
  await press('Restore');
  expect(app.store.getState()).toMatchObject(parseBackup(fixtureText).backup.records);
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
  ['damaged', fixtureText.replace('"currentRow":137', '"currentRow":-1'), /damaged entry \(projects\//],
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
