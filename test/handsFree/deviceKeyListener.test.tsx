import {act, render} from '@testing-library/react-native';
import {useKeyEventListener} from 'expo-key-event';
import {Platform} from 'react-native';
import {DeviceKeyListener} from '@services/handsFree/DeviceKeyListener';

jest.mock('expo-key-event', () => ({useKeyEventListener: jest.fn()}));

afterEach(() => jest.restoreAllMocks());

function sendKeyEvents(...events) {
  const controls = {startListening: jest.fn(), stopListening: jest.fn()};
  const onKeyPress = jest.fn();
  useKeyEventListener.mockReturnValue(controls);
  render(<DeviceKeyListener onKeyPress={onKeyPress} />);
  const [listener] = useKeyEventListener.mock.lastCall;
  act(() => events.forEach(event => listener(event)));
  return {...controls, onKeyPress};
}

test('a held pedal is reported once', () => {
  const {onKeyPress} = sendKeyEvents({key: 'PageDown', repeat: false}, {key: 'PageDown', repeat: true});
  expect(onKeyPress.mock.calls).toEqual([['PageDown']]);
});

test('on Android the listener retakes the focus after an arrow key', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(sendKeyEvents({key: 'ArrowRight', repeat: false}).startListening).toHaveBeenCalledTimes(2);
});
