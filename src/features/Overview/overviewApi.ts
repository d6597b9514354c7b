import type { ApiClient, ApiSchema } from '~/common/api/ApiClient';

export type CustomerOverview = ApiSchema<'CustomerOverview'>;

/** The whole tree of customers, sites and rooms. The server sorts each level worst first. */
export async function fetchOverview(api: ApiClient): Promise<CustomerOverview[]> {
  return (await api.get('/overview')).items;
}
