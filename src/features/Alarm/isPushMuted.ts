import { delay, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import { SINGLETON_ID } from '~/common/api/createRequestSlice';
import { SECOND_MS } from '~/common/constants/time';
import type { PushData } from '~/common/services/PushGateway';

import { selectCoveringMutes, selectIsAlertMuted } from '../Mute/muteSelectors';
import { serverMutesSlice } from '../Mute/muteSlice';

/** iOS drops a notification that the app has not presented within 3 s. */
export const MUTE_RELOAD_TIMEOUT_MS = 2 * SECOND_MS;

/** Returns whether the server has sent its mutes in time. */
function* reloadMutes(): SagaGenerator<boolean> {
  yield* put(serverMutesSlice.requested({ id: SINGLETON_ID }));
  const { response } = yield* race({
    response: take(serverMutesSlice.received),
    failure: take(serverMutesSlice.failed),
    timeout: delay(MUTE_RELOAD_TIMEOUT_MS),
  });
  return response !== undefined;
}

/**
 * The server sends no push during a mute that it has, so another phone may have cancelled a synced
 * one. Such a mute counts only if the server confirms it. A pending mute always counts.
 */
export function* isPushMuted(data: PushData): SagaGenerator<boolean> {
  if (data.kind === 'test') return false;
  // The server's time, so that a wrong phone clock cannot prolong a mute.
  const sentAt = Date.parse(data.sentAt);
  const mutes = yield* select(selectCoveringMutes, data.severity, sentAt);
  if (mutes.length === 0) return false;
  if (mutes.some(({ syncStatus }) => syncStatus === 'pending')) return true;
  return (yield* reloadMutes()) && (yield* select(selectIsAlertMuted, data.severity, sentAt));
}
