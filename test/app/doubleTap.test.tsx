import {fireEvent, screen} from '@testing-library/react-native';
import {DOUBLE_TAP_TIMEOUT_MS} from '@components/common/DoubleTapGuard';
import {createProjectRecords} from '../support/projects';
import {advanceTime, press, renderApp} from '../support/renderApp';
import {getCounter, renderCounter} from '../support/renderCounter';
import {tap} from '../support/tap';

async function saveRow(text) {
  await renderCounter();
  await press('Go to row');
  fireEvent.changeText(screen.getByLabelText('Row'), text);
  await tap('Save');
}

test('the second tap does not reach the screen below a dialog that closed', async () => {
  await saveRow('50');
  await tap('Next row');
  expect(getCounter()).toHaveTextContent('50');
});

test.each([
  ['Reset', 'Next row', '0'],
  ['Cancel', 'Previous row', '8'],
])('a double tap on "%s" does not also press "%s"', async (label, zoneLabel, expectedRow) => {
  await renderCounter({currentRow: 8});
  await press('Reset counter');
  await tap(label);
  await tap(zoneLabel);
  expect(getCounter()).toHaveTextContent(expectedRow);
});

test('a tap after the double-tap timeout counts', async () => {
  await saveRow('50');
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await tap('Next row');
  expect(getCounter()).toHaveTextContent('51');
});

test('an immediate tap at another point counts', async () => {
  await saveRow('50');
  await tap('Next row', {point: {pageX: 300, pageY: 200}});
  expect(getCounter()).toHaveTextContent('51');
});

test('fast counting loses no tap', async () => {
  await renderCounter({currentRow: 8});
  for (let count = 0; count < 6; count++) await tap('Next row');
  expect(getCounter()).toHaveTextContent('14');
});

test('the second tap does not reach a dialog that opened', async () => {
  await renderCounter();
  await tap('Go to row');
  await tap('Cancel');
  expect(screen.getByTestId('dialog')).toBeOnTheScreen();
});

test('the second tap does not reach a sheet that opened', async () => {
  await renderCounter();
  await tap('Notes');
  await tap('Close');
  expect(screen.getByTestId('sheet')).toBeOnTheScreen();
});

test('the second tap does not reach the screen below a sheet that closed', async () => {
  await renderCounter({currentRow: 8});
  await press('Notes');
  await tap('Close');
  await tap('Next row');
  expect(getCounter()).toHaveTextContent('8');
});

test('the second tap does not reach a screen that opened', async () => {
  const app = await renderApp({records: createProjectRecords({name: 'Scarf', currentRow: 8})});
  await app.openTab('Projects');
  await tap(/^Scarf/);
  await tap('Next row');
  expect(getCounter()).toHaveTextContent('8');
});
