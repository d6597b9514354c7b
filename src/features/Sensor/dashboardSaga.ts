import type { Action } from '@reduxjs/toolkit';
import {
  call,
  debounce,
  delay,
  fork,
  put,
  select,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';

import { SECOND_MS } from '~/common/constants/time';

import { pushReceived } from '../Alarm/alarmSlice';
import { repeatInForeground } from '../Connectivity/repeatInForeground';
import { dashboardVisibilityChanged } from './dashboardSlice';
import { clockTicked, fleetRequested, selectFleetRequest } from './sensorSlice';

export const CLOCK_TICK_INTERVAL_MS = 10 * SECOND_MS;

/** Pushes can arrive by the hundred, and one refresh covers them all. */
const PUSH_DEBOUNCE_MS = 500;
const SLOW_REFRESH_MS = 3 * SECOND_MS;

/** Dispatches `refreshAction` now, on a timer and after a push. Blocks until it is cancelled. */
export function* refreshWhileVisible(refreshAction: Action): SagaGenerator<void> {
  function* requestRefresh(): SagaGenerator<void> {
    yield* put(refreshAction);
  }
  yield* debounce(PUSH_DEBOUNCE_MS, pushReceived, requestRefresh);
  yield* call(repeatInForeground, requestRefresh);
}

function* tickClock(): SagaGenerator<never> {
  while (true) {
    yield* delay(CLOCK_TICK_INTERVAL_MS);
    // A pending refresh evaluates the states itself when it ends.
    if (!(yield* select(selectFleetRequest)).isLoading) yield* put(clockTicked(Date.now()));
  }
}

/** While the server is slow, old data must not keep a normal state until the request times out. */
function* evaluateIfRefreshIsSlow(): SagaGenerator<void> {
  yield* delay(SLOW_REFRESH_MS);
  if ((yield* select(selectFleetRequest)).isLoading) yield* put(clockTicked(Date.now()));
}

export function* watchDashboard(): SagaGenerator<void> {
  yield* takeLatest(dashboardVisibilityChanged, function* ({ payload: isVisible }) {
    if (!isVisible) return;
    yield* fork(tickClock);
    yield* takeLatest(fleetRequested, evaluateIfRefreshIsSlow);
    yield* call(refreshWhileVisible, fleetRequested());
  });
}
