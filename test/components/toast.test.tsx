import {act, renderHook, screen} from '@testing-library/react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {DoubleTapGuardProvider} from '@components/common/DoubleTapGuard';
import {ToastProvider, useToast} from '@components/common/ToastProvider';
import {ThemeProvider} from '@providers/ThemeProvider';
import {openDeviceStore} from '@store/openDeviceStore';
import {MemoryStorage} from '../../dev/MemoryStorage';
import {advanceTime, press} from '../support/renderApp';

function showUndoToast() {
  const store = openDeviceStore(new MemoryStorage());
  const {result} = renderHook(useToast, {
    wrapper: ({children}) => (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={store}>
          <ThemeProvider>
            <DoubleTapGuardProvider>
              <ToastProvider>{children}</ToastProvider>
            </DoubleTapGuardProvider>
          </ThemeProvider>
        </StoreProvider>
      </SafeAreaProvider>
    ),
  });
  const onPress = jest.fn();
  act(() => result.current('Reminder deleted', 'success', {label: 'Undo', onPress}));
  return onPress;
}

test("pressing a toast's action runs it", async () => {
  const onPress = showUndoToast();
  await press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("pressing a toast's action closes the toast", async () => {
  showUndoToast();
  await press('Undo');
  expect(screen.queryByText('Reminder deleted')).toBeNull();
});

test('a toast with an action stays for 8 s', async () => {
  showUndoToast();
  await advanceTime(7900);
  expect(screen.getByText('Reminder deleted')).toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.queryByText('Reminder deleted')).toBeNull();
});
