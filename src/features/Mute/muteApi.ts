import type { ApiClient } from '~/common/api/ApiClient';

import type { Mute } from './Mute';

export async function fetchMutes(api: ApiClient): Promise<Mute[]> {
  return (await api.get('/mutes')).items;
}
