import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, press, renderApp} from '../support/renderApp';

test('results are in order of relevance, each under the name of its section', async () => {
  await renderApp();
  await press('Search lessons');
  fireEvent.changeText(screen.getByLabelText('Search lessons'), 'slip stitch');
  await advanceTime(100);
  const [first, second] = screen.getAllByTestId('search-result');
  expect(first).toHaveTextContent(/^CrochetSlip stitch/);
  expect(second).toHaveTextContent(/^KnittingSlip a stitch/);
});
