import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {NetworkMonitor} from './NetworkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // The default reachability probe polls a Google URL, which is unreachable from mainland China.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // iOS delivers no event for a change that occurred while the app was in the background.
  AppState.addEventListener('change', status => {
    if (status === 'active') void NetInfo.refresh();
  });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(isOnline(state))),
    refresh: async () => isOnline(await NetInfo.refresh()),
  };
}

/** `isConnected` is null while unknown; a request then decides. */
function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}
