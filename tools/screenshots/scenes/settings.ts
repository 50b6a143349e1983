import {recordsImported} from '@store/persistenceActions';
import {createSampleProject, indexById} from '../../../dev/samples/projects';
import type {BrowserApp} from '../../browser/openApp';
import {pickBackupFile} from '../../browser/pickBackupFile';
import type {Scene} from '../scene';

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
    records: {projects: indexById([createSampleProject(21)])},
    arrange: app => pickBackupFile(app, 'test/fixtures/backup-v1.json'),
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
