import {screen} from '@testing-library/react-native';
import {createProjectPattern} from '../../dev/samples/projects';
import {openScene} from '../support/player';
import {renderApp} from '../support/renderApp';

/** Row 1 is k, yo, k2tog, k. */
const pattern = createProjectPattern(1, {chartText: '....\n./o.'});

function openStitch(stitchIndex, handedness = 'left') {
  const records = {settings: {handedness}, patterns: {[pattern.id]: pattern}};
  return openScene('Player', {source: {patternId: pattern.id}, rowIndex: 0, stitchIndex}, {records});
}

test('pattern playback is mirrored', async () => {
  const app = await openStitch(0);
  expect(app.getLastDraw().appearance.isMirrored).toBe(true);
});

test.each(['left', 'right'])("a pattern's caption names the %s needle for that hand", async handedness => {
  await openStitch(1, handedness);
  expect(screen.getByText(new RegExp(`over the top of the ${handedness} needle`))).toBeOnTheScreen();
});

test.each([
  [0, /work the row from left to right/],
  [2, /this decrease leans the other way/],
])('stitch %d has the note %s', async (stitchIndex, expectedNote) => {
  await openStitch(stitchIndex);
  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});

test('a right-handed knitter gets no note', async () => {
  await openStitch(2, 'right');
  expect(screen.queryByText(/Left-handed/)).toBeNull();
});

test('lesson thumbnails are mirrored', async () => {
  await renderApp({records: {settings: {handedness: 'left'}}});
  expect(screen.getAllByTestId('lesson-thumbnail')[0]).toHaveStyle({transform: [{scaleX: -1}]});
});
