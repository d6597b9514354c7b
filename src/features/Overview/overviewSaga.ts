import type { SagaGenerator } from 'typed-redux-saga';

import { callApi } from '~/common/saga/context';
import { watchCachedRequests } from '~/common/saga/watchCachedRequests';

import { fetchOverview } from './overviewApi';
import { overviewSlice } from './overviewSlice';

export function* watchOverview(): SagaGenerator<void> {
  yield* watchCachedRequests({
    slice: overviewSlice,
    fetchData: () => callApi(fetchOverview),
    cacheVersion: 1,
  });
}
