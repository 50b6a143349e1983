import {screen} from '@testing-library/react-native';
import {createPattern, paintStitches, typeText} from '../support/chartEditor';
import {press, renderApp} from '../support/renderApp';

async function createEyeletPattern() {
  const app = await createPattern({width: 10, height: 4});
  await paintStitches(app, 'Yarn over', 1, 2);
  await paintStitches(app, 'K2tog', 1, 3);
  return app;
}

function expectElevenStitchError() {
  expect(screen.getByText('Row 2 uses 11 stitches, 10 available')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Knit in 3D'})).toBeDisabled();
}

test('check 1: a fresh install has no patterns', async () => {
  const app = await renderApp();
  await app.openTab('Patterns');
  expect(screen.getByText('No patterns yet')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('pattern-card')).toEqual([]);
});

test('check 2: k1, yo, k2tog, k7 counts 10 stitches and shows no error', async () => {
  await createEyeletPattern();
  expect(screen.getByText('All rows add up')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Knit in 3D'})).toBeEnabled();
  await press('Instructions');
  expect(screen.getByRole('button', {name: 'Row 1 (RS): k1, yo, k2tog, k7'})).toHaveTextContent(/10 sts/);
});

test('check 3: eleven knit cells over ten stitches disable Knit in 3D', async () => {
  const app = await createEyeletPattern();
  await press('Options for Eyelets');
  await press('Resize');
  typeText('Stitches', 11);
  await press('Save');
  await paintStitches(app, 'No stitch', 1, 11);
  await paintStitches(app, 'Knit', 2, 1, 11);
  expectElevenStitchError();
});

test('check 3: nine knits and a k2tog over ten stitches disable Knit in 3D', async () => {
  const app = await createEyeletPattern();
  await paintStitches(app, 'K2tog', 2, 5);
  expectElevenStitchError();
});

test('check 4: a wrong-side row reads knit cells as merged purls', async () => {
  const app = await createEyeletPattern();
  await paintStitches(app, 'Purl', 2, 1, 3);
  await press('Instructions');
  expect(screen.getByText('Row 2 (WS): p7, k3')).toBeOnTheScreen();
});
