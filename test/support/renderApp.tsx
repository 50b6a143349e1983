import {createNavigationContainerRef} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {openDeviceStore} from '@store/openDeviceStore';
import {recordsImported} from '@store/persistenceActions';
import {MemoryStorage} from '../../dev/MemoryStorage';
import {App} from '../../src/App';
import {createTestServices} from './createTestServices';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  };
});

/** Renders the real App, store and navigator under fake timers. `records` is keyed by collection and id. */
export async function renderApp({
  records = {},
  services: overrides = {},
  storage = new MemoryStorage(),
} = {}) {
  const services = {...createTestServices(), ...overrides};
  const store = openDeviceStore(storage);
  store.dispatch(recordsImported(records));
  const navigationRef = createNavigationContainerRef();
  render(<App services={services} store={store} navigationRef={navigationRef} />);
  await advanceTime(0);

  return {
    store,
    storage,
    services,
    navigationRef,
    navigate: (name, params) => runAction(() => navigationRef.navigate(name, params)),
    openTab: name => runAction(() => navigationRef.navigate('Tabs', {screen: name}, {pop: true})),
    goBack: () => runAction(() => navigationRef.goBack()),
    dispatch: action => runAction(() => store.dispatch(action)),
    /** Simulates a killed process: the new app sees only what storage held at the time of the call. */
    relaunch() {
      const snapshot = new MemoryStorage(Object.fromEntries(storage.entries));
      screen.unmount();
      return renderApp({services, storage: snapshot});
    },
  };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the last match, which is the one in a dialog or sheet when the screen has another. */
export function press(name, role = 'button') {
  const element = screen.getAllByRole(role, {name}).at(-1);
  return runAction(() => fireEvent.press(element));
}

export function setAppState(status) {
  AppState.currentState = status;
  return act(async () => [...appStateListeners].forEach(listener => listener(status)));
}

/** Runs `action`, then the animation frame in which a sheet mounts. */
async function runAction(action) {
  await act(async () => void action());
  await advanceTime(20);
}
