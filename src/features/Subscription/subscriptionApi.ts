import type { ApiClient, ApiSchema } from '~/common/api/ApiClient';

export type Subscription = ApiSchema<'Subscription'>;
export type SubscriptionDetail = ApiSchema<'SubscriptionDetail'>;
export type CoveredSensor = ApiSchema<'CoveredSensor'>;

export async function fetchSubscriptions(api: ApiClient): Promise<Subscription[]> {
  return (await api.get('/subscriptions')).items;
}

export function fetchSubscriptionDetail(api: ApiClient, id: string): Promise<SubscriptionDetail> {
  return api.get('/subscriptions/{id}', { path: { id } });
}
