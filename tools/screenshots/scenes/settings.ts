import {recordsImported} from '@store/persistenceActions';
import {
  createProjectPattern,
  createSampleProject,
  getSampleId,
  indexById,
} from '../../../dev/samples/projects';
import type {BrowserApp} from '../../browser/openApp';
import {pickBackupFile} from '../../browser/pickBackupFile';
import type {Scene} from '../scene';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';
const EDITED_AT = '2026-12-05T09:15:00.000Z';
/** Other versions of records in the backup. */
const EDITED_RECORDS = {
  patterns: indexById([createProjectPattern(11, {chartText: '..--\n--..', updatedAt: EDITED_AT})]),
  projects: indexById([
    createSampleProject(21, {currentRow: 250, updatedAt: EDITED_AT}),
    createSampleProject(22, {name: 'Baby hat', currentRow: 4, updatedAt: '2026-10-01T18:00:00.000Z'}),
  ]),
};

async function scrollToText(app: BrowserApp, key: string): Promise<void> {
  await app.openTab('Settings');
  await app.page.getByText(app.t(key), {exact: true}).evaluate(element => element.scrollIntoView());
}

async function pressRow(app: BrowserApp, key: string): Promise<void> {
  await app.openTab('Settings');
  await app.pressButton(app.t(key));
}

export const scenes: Scene[] = [
  {name: 'top', extraSizes: ['tablet'], arrange: app => app.openTab('Settings')},
  {name: 'craft', arrange: app => scrollToText(app, 'settings:sections.craft')},
  {
    name: 'data',
    records: {settings: {palette: 'purple'}},
    arrange: app => scrollToText(app, 'settings:licenses'),
  },
  {name: 'language', arrange: app => pressRow(app, 'settings:language')},
  {name: 'about', arrange: app => pressRow(app, 'settings:about.title')},
  {
    name: 'licenses',
    async arrange(app) {
      await pressRow(app, 'settings:licenses');
      await app.pressButton('@gorhom/bottom-sheet');
    },
  },
  {
    name: 'restore-summary',
    arrange: app => pickBackupFile(app, BACKUP_PATH),
  },
  {name: 'restore-conflicts', records: EDITED_RECORDS, arrange: app => pickBackupFile(app, BACKUP_PATH)},
  {
    name: 'restore-pattern-kept',
    records: EDITED_RECORDS,
    async arrange(app) {
      await pickBackupFile(app, BACKUP_PATH);
      await app.page.getByRole('radiogroup', {name: 'Winter scarf'}).getByRole('radio').last().click();
      await app.page
        .getByRole('radiogroup', {name: 'Basketweave'})
        .evaluate(element => element.scrollIntoView(false));
    },
  },
  {
    name: 'restore-newer-release',
    preparePage: page =>
      page.addInitScript(
        id => localStorage.setItem(`mmkv.default\\projects/${id}`, '{"version":99}'),
        getSampleId(21),
      ),
    async arrange(app) {
      await app.pressButton(app.t('common:ok'));
      await pickBackupFile(app, BACKUP_PATH);
    },
  },
  {name: 'restore-refused', arrange: app => pickBackupFile(app, 'package.json')},
  {
    name: 'unreadable-records',
    // In a browser, MMKV keeps its entries in localStorage under this prefix.
    preparePage: page =>
      page.addInitScript(() => localStorage.setItem('mmkv.default\\projects/damaged', '{')),
    arrange: app => scrollToText(app, 'settings:licenses'),
  },
  {
    name: 'write-failure',
    preparePage: page =>
      page.addInitScript("Storage.prototype.setItem = () => {throw new Error('Quota exceeded')}"),
    arrange: app => app.openTab('Settings'),
  },
  {
    name: 'render-error',
    async arrange(app) {
      // The Projects screen throws on a null record. React logs that error, which is expected here.
      await app.page.evaluate('console.error = () => {}');
      await app.dispatch(recordsImported({projects: {invalid: null}}));
      await app.openTab('Projects');
    },
  },
];
