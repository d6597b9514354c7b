import { createRequestSlice } from '~/common/api/createRequestSlice';

import type { Subscription, SubscriptionDetail } from './subscriptionApi';

export const subscriptionListSlice = createRequestSlice<'subscriptionList', Subscription[]>(
  'subscriptionList'
);

export const subscriptionDetailSlice = createRequestSlice<'subscriptionDetail', SubscriptionDetail>(
  'subscriptionDetail'
);
