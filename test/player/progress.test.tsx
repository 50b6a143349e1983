import {screen} from '@testing-library/react-native';
import {GLView} from 'expo-gl';
import {createStubContext} from '../../dev/gl/createStubContext';
import {dragSlider, openLesson, openScene, waitUntilPaused} from '../support/player';
import {press} from '../support/renderApp';

function createProgress(lessonId, fields) {
  return {[lessonId]: {lessonId, watched: false, updatedAt: '2026-10-12T19:30:00.000Z', ...fields}};
}

async function playLastStep(app) {
  await dragSlider(0.9999);
  await press('Play');
  await waitUntilPaused(app);
}

test('stepping to the end marks the lesson watched', async () => {
  const app = await openLesson('knit');
  for (let count = 0; count < 4; count++) await press('Next step');
  await waitUntilPaused(app);
  expect(app.store.getState().progress.knit).toMatchObject({watched: true, lastStep: 0});
});

test('a watched lesson reopens where it was left', async () => {
  const app = await openLesson('knit', {progress: createProgress('knit', {watched: true, lastStep: 2})});
  expect(app.getPlayer().stepIndex).toBe(2);
});

test('a pattern opened at a row and played to its end keeps its progress', async () => {
  const progress = createProgress('seed', {lastStep: 5});
  const app = await openScene('Player', {source: {lessonId: 'seed'}, rowIndex: 9}, {records: {progress}});
  await playLastStep(app);
  expect(app.getPlayer().status).toBe('ended');
  expect(app.store.getState().progress).toEqual(progress);
});

test('choosing a written row is not progress', async () => {
  const app = await openLesson('seed');
  await press('Written steps');
  await press(/Row 10/);
  expect(screen.getByText(/^Row 10 of/)).toBeOnTheScreen();
  expect(app.store.getState().progress.seed.lastStep).toBe(0);
});

test('progress counts again once a pattern opened at a row plays from its start', async () => {
  const app = await openScene('Player', {source: {lessonId: 'seed'}, rowIndex: 9});
  await dragSlider(0);
  await press('Play');
  await press('Next step');
  expect(app.store.getState().progress.seed.lastStep).toBe(1);
});

test('the written fallback completes a lesson and offers the next', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest
    .spyOn(GLView, 'createContext')
    .mockReturnValueOnce(Object.assign(createStubContext(), {supportsWebGL2: false}));
  const app = await openLesson('knit');
  await press('Mark as complete');
  expect(app.store.getState().progress.knit.watched).toBe(true);
  expect(screen.getByRole('button', {name: /Next lesson: Purl/})).toBeOnTheScreen();
});
