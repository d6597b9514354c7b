import { call, delay, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import { SECOND_MS } from '~/common/constants/time';

import {
  networkStatusChanged,
  returnedToForeground,
  selectIsForeground,
} from './connectivitySlice';

export const REFRESH_INTERVAL_MS = 60 * SECOND_MS;

/**
 * Runs `task` now and then every REFRESH_INTERVAL_MS while the app is in the foreground, and at once
 * on returning to it or on a change of network status. Blocks until it is cancelled.
 */
export function* repeatInForeground(task: () => Generator): SagaGenerator<never> {
  while (true) {
    if (yield* select(selectIsForeground)) yield* call(task);
    yield* race([
      delay(REFRESH_INTERVAL_MS),
      take([returnedToForeground.type, networkStatusChanged.type]),
    ]);
  }
}
