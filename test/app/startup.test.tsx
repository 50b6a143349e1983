import {screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {AppNavigation} from '@navigation/AppNavigation';
import {openDeviceStore} from '@store/openDeviceStore';
import {press, renderApp} from '../support/renderApp';

jest.mock('three', () => {
  throw new Error('three was loaded before a 3D screen opened');
});
jest.mock('@engine/loadMotion', () => {
  throw new Error('The clips were loaded before a 3D screen opened');
});

test.each(['Learn', 'Patterns', 'Projects', 'Settings'])(
  'the %s tab opens without three.js or clips',
  async name => {
    await renderApp();
    await press(name, 'tab');
    expect(screen.getByRole('tab', {name})).toBeSelected();
  },
);

test('the navigator is inside a GestureHandlerRootView', async () => {
  await renderApp();
  expect(screen.UNSAFE_getByType(GestureHandlerRootView).findAllByType(AppNavigation)).toHaveLength(1);
});

test.each([
  ['installId', /^[0-9a-f-]{36}$/],
  ['installSecret', /^[0-9a-f]{64}$/],
])('each install creates its own %s', (field, format) => {
  const [first, second] = [openDeviceStore(), openDeviceStore()].map(
    store => store.getState().settings[field],
  );
  expect(first).toMatch(format);
  expect(first).not.toBe(second);
});
