import { call, delay, fork, put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import { SECOND_MS } from '~/common/constants/time';

import { repeatInForeground } from '../Connectivity/repeatInForeground';
import { dashboardVisibilityChanged } from './dashboardSlice';
import { clockTicked, fleetRequested, selectFleetRequest } from './sensorSlice';

export const REFRESH_INTERVAL_MS = 60 * SECOND_MS;

export const CLOCK_TICK_INTERVAL_MS = 10 * SECOND_MS;

function* requestFleet(): SagaGenerator<void> {
  yield* put(fleetRequested());
}

function* tickClock(): SagaGenerator<never> {
  while (true) {
    yield* delay(CLOCK_TICK_INTERVAL_MS);
    // A pending refresh evaluates the states itself when it ends.
    if (!(yield* select(selectFleetRequest)).isLoading) yield* put(clockTicked(Date.now()));
  }
}

export function* watchDashboard(): SagaGenerator<void> {
  yield* takeLatest(dashboardVisibilityChanged, function* ({ payload: isVisible }) {
    if (!isVisible) return;
    yield* fork(tickClock);
    yield* call(repeatInForeground, REFRESH_INTERVAL_MS, requestFleet);
  });
}
