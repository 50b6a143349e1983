import {screen} from '@testing-library/react-native';
import {createStockinetteText} from '../support/projects';
import {press} from '../support/renderApp';
import {getCounter, renderCounter} from '../support/renderCounter';

test('8: + at row 4 of a 4-row pattern stays at 4 and shows "Pattern complete"', async () => {
  await renderCounter({chartText: createStockinetteText(4), currentRow: 4});
  expect(screen.queryByText('Pattern complete')).toBeNull();

  await press('Next row');

  expect(getCounter()).toHaveTextContent('4');
  expect(screen.getByText('Pattern complete')).toBeOnTheScreen();
});
