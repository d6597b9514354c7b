import type { UnknownAction } from '@reduxjs/toolkit';
import { runSaga } from 'redux-saga';

import { watchConnectivity } from '~/features/Connectivity/connectivitySaga';
import { reconnected, returnedToForeground } from '~/features/Connectivity/connectivitySlice';
import { rootReducer } from '~/store/rootReducer';
import { createTestServices, type TestServices } from '~tests/support/createTestServices';

function startWatching(): { services: TestServices; actions: UnknownAction[] } {
  const services = createTestServices();
  const actions: UnknownAction[] = [{ type: 'launched' }];
  runSaga(
    {
      context: { services },
      dispatch: (action: UnknownAction) => actions.push(action),
      getState: () => actions.reduce(rootReducer, undefined),
    },
    watchConnectivity
  );
  return { services, actions };
}

describe('watchConnectivity', () => {
  it('dispatches reconnected once when the network returns', () => {
    const { services, actions } = startWatching();
    [true, false, true, true].forEach(services.networkStatus.setValue);
    expect(actions.filter(reconnected.match)).toHaveLength(1);
  });

  it('dispatches returnedToForeground once when the app returns', () => {
    const { services, actions } = startWatching();
    [true, false, true, true].forEach(services.appLifecycle.setValue);
    expect(actions.filter(returnedToForeground.match)).toHaveLength(1);
  });
});
