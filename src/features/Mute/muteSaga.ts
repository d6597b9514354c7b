import uuid from 'react-native-uuid';
import { put, select, takeEvery, takeLatest, takeLeading } from 'typed-redux-saga';
import type { SagaGenerator } from 'typed-redux-saga';

import type { PlainRequest } from '~/common/api/ApiClient';
import { toApiError } from '~/common/api/ApiError';
import { SINGLETON_ID } from '~/common/api/createRequestSlice';
import type { TimestampedData } from '~/common/api/RequestState';
import { callApi, getServices, readCache, writeCache } from '~/common/saga/context';
import type { StorageEntry } from '~/common/storage/StorageEntry';

import { requestAccepted } from '../OfflineQueue/offlineQueueSlice';
import { enqueueRequest } from '../OfflineQueue/queueStorage';
import { getServerNow } from '../Sensor/sensorSaga';
import type { Mute } from './Mute';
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

const MUTES_CACHE_ENTRY: StorageEntry<TimestampedData<Mute[]>> = { key: 'mutes', version: 1 };

function* storeServerMutes(data: Mute[]): SagaGenerator<void> {
  const result = { data, updatedAt: Date.now() };
  yield* put(serverMutesSlice.received({ id: SINGLETON_ID, ...result }));
  yield* writeCache(MUTES_CACHE_ENTRY, result);
}

function* loadMutes(): SagaGenerator<void> {
  if ((yield* select(selectServerMutes)).data === null) {
    const cached = yield* readCache(MUTES_CACHE_ENTRY);
    if (cached) yield* put(serverMutesSlice.restored({ id: SINGLETON_ID, ...cached }));
  }
  try {
    yield* storeServerMutes(yield* callApi(fetchMutes));
  } catch (error) {
    yield* put(serverMutesSlice.failed({ id: SINGLETON_ID, error: toApiError(error) }));
  }
}

/** Keeps the list right between a request leaving the queue and the next response. */
function* applyAcceptedRequest(request: PlainRequest): SagaGenerator<void> {
  const createdMute = getCreatedMute(request);
  const changedId = createdMute?.id ?? getCancelledMuteId(request);
  if (!changedId) return;
  const { data } = yield* select(selectServerMutes);
  const otherMutes = (data ?? []).filter(({ id }) => id !== changedId);
  yield* storeServerMutes(createdMute ? [...otherMutes, createdMute] : otherMutes);
  // This also cancels a running request, whose response could predate the change.
  yield* put(serverMutesSlice.requested({ id: SINGLETON_ID }));
}

function* saveRequests(requests: PlainRequest[]): SagaGenerator<void> {
  const { haptics } = yield* getServices();
  try {
    for (const request of requests) yield* enqueueRequest(request);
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
  yield* takeLatest(serverMutesSlice.requested, loadMutes);
  yield* takeEvery(requestAccepted, ({ payload }) => applyAcceptedRequest(payload.request));
  yield* takeLeading(muteRequested, createMute);
  yield* takeEvery(muteCancelRequested, ({ payload: ids }) =>
    saveRequests(ids.map(buildCancelRequest))
  );
  yield* put(serverMutesSlice.requested({ id: SINGLETON_ID }));
}
