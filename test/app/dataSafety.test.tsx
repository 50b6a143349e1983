import {screen} from '@testing-library/react-native';
import * as settingsHook from '@hooks/useSettings';
import {notesEdited} from '@store/projectsSlice';
import {settingsChanged} from '@store/settingsSlice';
import {MemoryStorage} from '../../dev/MemoryStorage';
import {createSampleProject, indexById} from '../../dev/samples/projects';
import {limitWrites} from '../support/limitWrites';
import {press, renderApp, setAppState} from '../support/renderApp';

const project = createSampleProject(1);
const UNREADABLE_MESSAGE = /1 item is damaged.*1 item needs a newer version/;
const WRITE_FAILURE_MESSAGE = /Your latest changes aren't saved/;

let app;

const getStoredNotes = () => JSON.parse(app.storage.getString(`projects/${project.id}`)).data.notes;

async function renderWithUnsavedNotes() {
  app = await renderApp({records: {projects: indexById([project])}});
  await app.dispatch(notesEdited({id: project.id, notes: 'DK'}));
}

describe('a deferred change', () => {
  beforeEach(renderWithUnsavedNotes);

  test.each(['inactive', 'background'])('is stored when the app becomes %s', async status => {
    await setAppState(status);
    expect(getStoredNotes()).toBe('DK');
  });

  test('is stored on leaving the screen', async () => {
    await app.openTab('Settings');
    expect(getStoredNotes()).toBe('DK');
  });
});

describe('unreadable records', () => {
  beforeEach(async () => {
    app = await renderApp({storage: new MemoryStorage({'projects/a': '{', 'patterns/b': '{"version": 9}'})});
  });

  test('are reported at launch', () => {
    expect(screen.getByTestId('dialog')).toHaveTextContent(UNREADABLE_MESSAGE);
  });

  test('do not interrupt a later launch', async () => {
    await press('OK');
    await app.relaunch();
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test('stay listed in Settings', async () => {
    await press('OK');
    await app.openTab('Settings');
    expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    app = await renderApp();
    const setSpy = limitWrites(app.storage, 0);
    await app.dispatch(settingsChanged({palette: 'blue'}));
    setSpy.mockRestore();
  });

  test('is shown', () => {
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('is no longer shown after a successful retry', async () => {
    await press('Try again');
    expect(screen.queryByText(WRITE_FAILURE_MESSAGE)).toBeNull();
  });
});

describe('a render error', () => {
  beforeEach(async () => {
    await renderWithUnsavedNotes();
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const hookSpy = jest.spyOn(settingsHook, 'useSettings').mockImplementation(() => {
      throw new Error('Render failure');
    });
    await app.openTab('Settings');
    hookSpy.mockRestore();
    consoleSpy.mockRestore();
  });

  test('does not lose a deferred change', () => {
    expect(getStoredNotes()).toBe('DK');
  });

  test('offers a restart that returns to Learn', async () => {
    await press('Back to the start');
    expect(screen.getByRole('tab', {name: 'Learn'})).toBeSelected();
  });
});
