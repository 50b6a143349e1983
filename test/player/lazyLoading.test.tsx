import {renderApp} from '../support/renderApp';

const mockRecordLoad = jest.fn();

jest.mock('three', () => {
  mockRecordLoad();
  return jest.requireActual('three');
});

test('three.js loads only when a 3D screen opens', async () => {
  const app = await renderApp();
  for (const tabName of ['Patterns', 'Projects', 'Settings']) await app.openTab(tabName);
  await app.navigate('StitchPatternDetail', {lessonId: 'seed'});
  expect(mockRecordLoad).not.toHaveBeenCalled();

  await app.navigate('Player', {source: {lessonId: 'seed'}});
  expect(mockRecordLoad).toHaveBeenCalledTimes(1);
});
