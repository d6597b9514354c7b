import type { Task } from 'redux-saga';
import { cancel, fork, put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { isUnavailableError, toApiError } from '../api/ApiError';
import type { RequestSlice } from '../api/createRequestSlice';
import type { TimestampedData } from '../api/RequestState';
import type { StorageEntry } from '../storage/StorageEntry';
import { readCache, writeCache } from './context';

interface CachedRequestOptions<Name extends string, Data> {
  slice: RequestSlice<Name, Data>;
  fetchData: (id: string) => SagaGenerator<Data>;
  /** Increase it when `Data` changes shape. */
  cacheVersion: number;
}

function getCacheEntry<Name extends string, Data>(
  { slice, cacheVersion }: CachedRequestOptions<Name, Data>,
  id: string
): StorageEntry<TimestampedData<Data> | null> {
  return { key: `${slice.reducerPath}:${id}`, version: cacheVersion };
}

function* loadData<Name extends string, Data>(
  options: CachedRequestOptions<Name, Data>,
  id: string
): SagaGenerator<void> {
  const { slice, fetchData } = options;
  if (yield* select(state => slice.selectRequest(state, id).data === null)) {
    const cached = yield* readCache(getCacheEntry(options, id));
    if (cached) yield* put(slice.restored({ id, ...cached }));
  }
  try {
    const data = yield* fetchData(id);
    yield* put(slice.received({ id, data, updatedAt: Date.now() }));
  } catch (caught) {
    const error = toApiError(caught);
    yield* put(slice.failed({ id, error }));
    if (isUnavailableError(error)) yield* writeCache(getCacheEntry(options, id), null);
  }
}

/**
 * Answers `slice.requested` from the cache, then from the server, and caches each
 * `slice.received`. Per id, the latest request wins.
 */
export function* watchCachedRequests<Name extends string, Data>(
  options: CachedRequestOptions<Name, Data>
): SagaGenerator<void> {
  const tasksById = new Map<string, Task>();
  yield* takeEvery(options.slice.received, ({ payload: { id, ...result } }) =>
    writeCache(getCacheEntry(options, id), result)
  );
  yield* takeEvery(options.slice.requested, function* ({ payload: { id } }) {
    const previousTask = tasksById.get(id);
    if (previousTask) yield* cancel(previousTask);
    tasksById.set(id, yield* fork(() => loadData(options, id)));
  });
}
