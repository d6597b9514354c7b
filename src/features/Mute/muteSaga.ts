import uuid from 'react-native-uuid';
import { put, select, takeEvery, takeLeading, type SagaGenerator } from 'typed-redux-saga';

import type { PlainRequest } from '~/common/api/ApiClient';
import { SINGLETON_ID } from '~/common/api/createRequestSlice';
import { callApi, getServices } from '~/common/saga/context';
import { watchCachedRequests } from '~/common/saga/watchCachedRequests';

import { requestAccepted } from '../OfflineQueue/offlineQueueSlice';
import { enqueueRequest } from '../OfflineQueue/queueStorage';
import { getServerNow } from '../Sensor/sensorSaga';
import {
  buildCancelRequest,
  buildCreateRequest,
  fetchMutes,
  getCancelledMuteId,
  getCreatedMute,
} from './muteApi';
import { getPresetPeriod } from './mutePeriod';
import { selectServerMutes } from './muteSelectors';
import {
  muteCancelRequested,
  muteFormClosed,
  muteRequested,
  muteSaveFailed,
  serverMutesSlice,
} from './muteSlice';

/** Keeps the list right between a request leaving the queue and the next response. */
function* applyAcceptedRequest(request: PlainRequest): SagaGenerator<void> {
  const createdMute = getCreatedMute(request);
  const changedId = createdMute?.id ?? getCancelledMuteId(request);
  if (!changedId) return;
  const { data } = yield* select(selectServerMutes);
  const otherMutes = (data ?? []).filter(({ id }) => id !== changedId);
  const mutes = createdMute ? [...otherMutes, createdMute] : otherMutes;
  yield* put(serverMutesSlice.received({ id: SINGLETON_ID, data: mutes, updatedAt: Date.now() }));
  // This also cancels a running request, whose response could predate the change.
  yield* put(serverMutesSlice.requested({ id: SINGLETON_ID }));
}

function* saveRequests(requests: PlainRequest[]): SagaGenerator<void> {
  const { haptics } = yield* getServices();
  const queuedAt = yield* getServerNow();
  try {
    for (const request of requests) yield* enqueueRequest({ request, queuedAt, subject: null });
    yield* put(muteFormClosed());
  } catch (error) {
    console.warn('Queueing a mute request failed', error);
    haptics.playFeedback('error');
    yield* put(muteSaveFailed());
  }
}

function* createMute({ payload }: ReturnType<typeof muteRequested>): SagaGenerator<void> {
  const { kind, duration } = payload;
  const now = new Date(yield* getServerNow());
  const { from, until } = typeof duration === 'string' ? getPresetPeriod(duration, now) : duration;
  const mute = { id: uuid.v4(), kind, from: from.toISOString(), until: until.toISOString() };
  yield* saveRequests([buildCreateRequest(mute)]);
}

export function* watchMutes(): SagaGenerator<void> {
  yield* watchCachedRequests({
    slice: serverMutesSlice,
    fetchData: () => callApi(fetchMutes),
    cacheVersion: 1,
  });
  yield* takeEvery(requestAccepted, ({ payload }) => applyAcceptedRequest(payload));
  yield* takeLeading(muteRequested, createMute);
  yield* takeEvery(muteCancelRequested, ({ payload: ids }) =>
    saveRequests(ids.map(buildCancelRequest))
  );
  yield* put(serverMutesSlice.requested({ id: SINGLETON_ID }));
}
