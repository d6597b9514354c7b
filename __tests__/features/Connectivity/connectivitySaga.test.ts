import { expectSaga, type ExpectApi } from 'redux-saga-test-plan';
import { getContext } from 'redux-saga/effects';

import { watchConnectivity } from '~/features/Connectivity/connectivitySaga';
import { reconnected, returnedToForeground } from '~/features/Connectivity/connectivitySlice';
import { createTestServices } from '~tests/support/createTestServices';

/** The stand-ins report, synchronously, that the phone is online and the app in the foreground. */
function expectWatcher(connectivity: { isOnline: boolean; isForeground: boolean }): ExpectApi {
  return expectSaga(watchConnectivity)
    .withState({ connectivity })
    .provide([[getContext('services'), createTestServices()]]);
}

describe('watchConnectivity', () => {
  it('dispatches reconnected when the network returns', () =>
    expectWatcher({ isOnline: false, isForeground: true }).put(reconnected()).silentRun(0));

  it('does not dispatch reconnected when the network was already up', () =>
    expectWatcher({ isOnline: true, isForeground: true }).not.put(reconnected()).silentRun(0));

  it('dispatches returnedToForeground when the app returns', () =>
    expectWatcher({ isOnline: true, isForeground: false })
      .put(returnedToForeground())
      .silentRun(0));

  it('does not dispatch returnedToForeground when the app was already in the foreground', () =>
    expectWatcher({ isOnline: true, isForeground: true })
      .not.put(returnedToForeground())
      .silentRun(0));
});
