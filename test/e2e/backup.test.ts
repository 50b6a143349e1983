import {launchBrowser} from '../../tools/browser/launchBrowser';
import {openApp} from '../../tools/browser/openApp';
import {pickBackupFile} from '../../tools/browser/pickBackupFile';
import {createSampleProject, indexById} from '../../dev/samples/projects';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

test('a backup file carries a project to another install', async () => {
  const projects = indexById([createSampleProject(1, {name: 'マフラー 🧶', currentRow: 42})]);
  const source = await openApp(browser, {records: {projects}});
  await source.openTab('Settings');
  const [download] = await Promise.all([
    source.page.waitForEvent('download'),
    source.pressButton('Back up to a file'),
  ]);

  const target = await openApp(browser);
  await pickBackupFile(target, await download.path());
  await target.page.getByRole('button', {name: 'Restore', exact: true}).click();
  await target.page.reload();

  expect((await target.getState()).projects).toEqual(projects);
});
