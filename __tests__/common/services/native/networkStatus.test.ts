import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkStatus } from '~/common/services/native/networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

describe('networkStatus', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
    const listener = jest.fn();
    createNetworkStatus().subscribe(listener);
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
    expect(listener).toHaveBeenLastCalledWith(isOnline);
  });

  it('reads the network state again when the app becomes active', () => {
    createNetworkStatus();
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    expect(NetInfo.refresh).toHaveBeenCalled();
  });

  it('turns off the reachability requests to a third party', () => {
    createNetworkStatus();
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });
});
