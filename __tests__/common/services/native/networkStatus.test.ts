import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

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

  it('turns off the reachability requests to a third party', () => {
    createNetworkStatus();
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });
});
