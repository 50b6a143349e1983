import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createDeviceNetworkMonitor} from '@services/network/deviceNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %j as online %j, whatever the reachability', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createDeviceNetworkMonitor().subscribe(listener);
  NetInfo.addEventListener.mock.calls[0][0]({isConnected, isInternetReachable: false});
  expect(listener).toHaveBeenCalledWith(expectedValue);
});

it('disables the reachability probe', () => {
  createDeviceNetworkMonitor();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

it('refreshes the state when the app returns to the foreground', () => {
  createDeviceNetworkMonitor();
  AppState.addEventListener.mock.calls[0][1]('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it("resolves a refresh to the system's current state", async () => {
  NetInfo.refresh.mockResolvedValue({isConnected: false});
  expect(await createDeviceNetworkMonitor().refresh()).toBe(false);
});
