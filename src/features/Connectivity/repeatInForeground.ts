import { call, delay, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import {
  networkStatusChanged,
  returnedToForeground,
  selectIsForeground,
} from './connectivitySlice';

/**
 * Runs `task` now and then every `intervalMs` while the app is in the foreground, and at once on
 * returning to it or on a change of network status. Blocks until it is cancelled.
 */
export function* repeatInForeground(
  intervalMs: number,
  task: () => Generator
): SagaGenerator<never> {
  while (true) {
    if (yield* select(selectIsForeground)) yield* call(task);
    yield* race([delay(intervalMs), take([returnedToForeground.type, networkStatusChanged.type])]);
  }
}
