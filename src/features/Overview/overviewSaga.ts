import type { SagaGenerator } from 'typed-redux-saga';

import { watchCachedRequests } from '~/common/saga/watchCachedRequests';

import { fetchOverview } from './overviewApi';
import { overviewSlice } from './overviewSlice';

export function* watchOverview(): SagaGenerator<void> {
  yield* watchCachedRequests({ slice: overviewSlice, fetchData: fetchOverview, cacheVersion: 1 });
}
