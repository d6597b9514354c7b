import type { Task } from 'redux-saga';
import { fork, join, put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import { toApiError } from '~/common/api/ApiError';
import type { TimestampedData } from '~/common/api/RequestState';
import { callApi, readCache, writeCache } from '~/common/saga/context';
import type { StorageEntry } from '~/common/storage/StorageEntry';

import { mergeFleet } from './mergeFleet';
import type { Fleet } from './Sensor';
import { fetchFleet } from './sensorApi';
import {
  clockTicked,
  fleetFailed,
  fleetLoaded,
  fleetRequested,
  fleetRestored,
  selectClockOffsetMs,
  selectFleet,
} from './sensorSlice';

const FLEET_CACHE_ENTRY: StorageEntry<TimestampedData<Fleet>> = { key: 'fleet', version: 1 };

/** The current time on the server's clock, in epoch milliseconds. */
export function* getServerNow(): SagaGenerator<number> {
  return Date.now() + (yield* select(selectClockOffsetMs));
}

function* restoreFleet(): SagaGenerator<void> {
  const cached = yield* readCache(FLEET_CACHE_ENTRY);
  if (cached) yield* put(fleetRestored(cached));
}

function* loadFleet(restoreTask: Task): SagaGenerator<void> {
  try {
    const received = yield* callApi(fetchFleet);
    const loaded = {
      updatedAt: Date.now(),
      data: mergeFleet(yield* select(selectFleet), received),
    };
    yield* put(fleetLoaded(loaded));
    yield* writeCache(FLEET_CACHE_ENTRY, loaded);
  } catch (error) {
    // Without a network, the first request fails before the cache has been read.
    yield* join(restoreTask);
    yield* put(fleetFailed(toApiError(error)));
    yield* put(clockTicked(Date.now()));
  }
}

export function* watchSensors(): SagaGenerator<void> {
  const restoreTask = yield* fork(restoreFleet);
  yield* takeLatest(fleetRequested, () => loadFleet(restoreTask));
}
