import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../NetworkStatus';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability check polls a Google address, and the server may be on a local network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not block requests.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
