import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from './NetworkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // The default reachability probe polls a Google URL, which is unreachable from mainland China.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while unknown; a request then decides.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
