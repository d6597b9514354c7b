import type { SagaGenerator } from 'typed-redux-saga';

import { callApi } from '~/common/saga/context';
import { watchCachedRequests } from '~/common/saga/watchCachedRequests';

import { fetchSubscriptionDetail, fetchSubscriptions } from './subscriptionApi';
import { subscriptionDetailSlice, subscriptionListSlice } from './subscriptionSlice';

export function* watchSubscriptions(): SagaGenerator<void> {
  yield* watchCachedRequests({
    slice: subscriptionListSlice,
    fetchData: () => callApi(fetchSubscriptions),
    cacheVersion: 1,
  });
  yield* watchCachedRequests({
    slice: subscriptionDetailSlice,
    fetchData: id => callApi(fetchSubscriptionDetail, id),
    cacheVersion: 1,
  });
}
