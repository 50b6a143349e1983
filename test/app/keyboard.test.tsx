import {fireEvent, render, screen} from '@testing-library/react-native';
import {Keyboard, Modal, ScrollView, TextInput} from 'react-native';
import {FormScrollView} from '@components/common/FormScrollView';
import {press, renderApp} from '../support/renderApp';
import {renderCounter} from '../support/renderCounter';

afterEach(() => jest.clearAllMocks());

test("a dialog focuses its field only once the dialog's window is shown", async () => {
  await renderCounter();
  await press('Go to row');
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('a tap beside a form dismisses the keyboard and keeps the text', async () => {
  await (await renderApp()).openTab('Patterns');
  await press('New pattern');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Cowl');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  fireEvent.press(screen.getByTestId('form-backdrop', {includeHiddenElements: true}));
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cowl');
});

describe('when the keyboard shortens a form to 300 dp', () => {
  function shortenForm({fieldTop, fieldHeight}) {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_content, onSuccess) => onSuccess(0, fieldTop, 358, fieldHeight),
    });
    render(<FormScrollView testID="form" />);
    fireEvent(screen.getByTestId('form'), 'layout', {nativeEvent: {layout: {height: 300}}});
  }

  test('a covered field scrolls into view with room for its hint', () => {
    shortenForm({fieldTop: 500, fieldHeight: 52});
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 284});
  });

  test('a field taller than the form shows its start', () => {
    shortenForm({fieldTop: 100, fieldHeight: 400});
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 100});
  });

  test('a visible field stays where it is', () => {
    shortenForm({fieldTop: 100, fieldHeight: 52});
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
