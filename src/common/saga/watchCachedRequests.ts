import type { Task } from 'redux-saga';
import { cancel, fork, put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import type { ApiClient } from '../api/ApiClient';
import { isUnavailableError, toApiError } from '../api/ApiError';
import type { RequestSlice } from '../api/createRequestSlice';
import type { TimestampedData } from '../api/RequestState';
import type { StorageEntry } from '../storage/StorageEntry';
import { callApi, readCache, writeCache } from './context';

interface CachedRequestOptions<Name extends string, Data> {
  slice: RequestSlice<Name, Data>;
  fetchData: (api: ApiClient, id: string) => Promise<Data>;
  /** Increase it when `Data` changes shape. */
  cacheVersion: number;
}

function* loadData<Name extends string, Data>(
  { slice, fetchData, cacheVersion }: CachedRequestOptions<Name, Data>,
  id: string
): SagaGenerator<void> {
  const cacheEntry: StorageEntry<TimestampedData<Data> | null> = {
    key: `${slice.reducerPath}:${id}`,
    version: cacheVersion,
  };
  if (yield* select(state => slice.selectRequest(state, id).data === null)) {
    const cached = yield* readCache(cacheEntry);
    if (cached) yield* put(slice.restored({ id, ...cached }));
  }
  try {
    const result = { data: yield* callApi(fetchData, id), updatedAt: Date.now() };
    yield* put(slice.received({ id, ...result }));
    yield* writeCache(cacheEntry, result);
  } catch (caught) {
    const error = toApiError(caught);
    yield* put(slice.failed({ id, error }));
    if (isUnavailableError(error)) yield* writeCache(cacheEntry, null);
  }
}

/** Answers `slice.requested` from the cache, then from the server. Per id, the latest request wins. */
export function* watchCachedRequests<Name extends string, Data>(
  options: CachedRequestOptions<Name, Data>
): SagaGenerator<void> {
  const tasksById = new Map<string, Task>();
  yield* takeEvery(options.slice.requested, function* ({ payload: { id } }) {
    const previousTask = tasksById.get(id);
    if (previousTask) yield* cancel(previousTask);
    tasksById.set(id, yield* fork(() => loadData(options, id)));
  });
}
