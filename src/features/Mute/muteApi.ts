import type { ApiClient, PlainRequest } from '~/common/api/ApiClient';

import type { Mute } from './Mute';

const CREATE_ROUTE = '/mutes';
const CANCEL_ROUTE = '/mutes/{id}';

export async function fetchMutes(api: ApiClient): Promise<Mute[]> {
  return (await api.get('/mutes')).items;
}

export function buildCreateRequest(mute: Mute): PlainRequest {
  return { method: 'post', route: CREATE_ROUTE, body: mute };
}

export function buildCancelRequest(id: string): PlainRequest {
  return { method: 'delete', route: CANCEL_ROUTE, path: { id } };
}

export function getCreatedMute({ route, body }: PlainRequest): Mute | undefined {
  return route === CREATE_ROUTE ? (body as Mute) : undefined;
}

export function getCancelledMuteId({ route, path }: PlainRequest): string | undefined {
  return route === CANCEL_ROUTE ? path?.id : undefined;
}
