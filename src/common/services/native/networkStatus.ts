import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkStatus } from '../NetworkStatus';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability check polls a Google address, and the server may be on a local network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change in the background, so the app could stay offline after its return.
  AppState.addEventListener('change', status => {
    if (status === 'active') void NetInfo.refresh();
  });
  return {
    // `isConnected` is null while unknown, which must not block requests.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
