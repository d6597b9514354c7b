import type { SagaGenerator } from 'typed-redux-saga';

import { watchCachedRequests } from '~/common/saga/watchCachedRequests';

import { fetchSubscriptionDetail, fetchSubscriptions } from './subscriptionApi';
import { subscriptionDetailSlice, subscriptionListSlice } from './subscriptionSlice';

export function* watchSubscriptions(): SagaGenerator<void> {
  yield* watchCachedRequests({
    slice: subscriptionListSlice,
    fetchData: fetchSubscriptions,
    cacheVersion: 1,
  });
  yield* watchCachedRequests({
    slice: subscriptionDetailSlice,
    fetchData: fetchSubscriptionDetail,
    cacheVersion: 1,
  });
}
