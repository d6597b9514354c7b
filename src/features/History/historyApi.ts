import type { ApiClient, ApiRequest, ApiResponse, ApiSchema } from '~/common/api/ApiClient';
import { getDeviceTimeZone } from '~/common/format/dates';

import { serializePeriod, type History, type Period } from './History';

export type Resolution = ApiRequest<'get', '/sensors/{id}/history'>['query']['resolution'];

export type ReadingsPage = ApiResponse<'get', '/sensors/{id}/readings'>;

export type Reading = ApiSchema<'Reading'>;

export const READINGS_PAGE_SIZE = 15;

/** Buckets are aligned to the phone's time zone. */
export function fetchHistory(
  api: ApiClient,
  sensorId: string,
  period: Period,
  resolution: Resolution
): Promise<History> {
  return api.get('/sensors/{id}/history', {
    path: { id: sensorId },
    query: { ...serializePeriod(period), resolution, timeZone: getDeviceTimeZone() },
  });
}

export function fetchReadingsPage(
  api: ApiClient,
  sensorId: string,
  period: Period,
  page: number
): Promise<ReadingsPage> {
  return api.get('/sensors/{id}/readings', {
    path: { id: sensorId },
    query: { ...serializePeriod(period), page, pageSize: READINGS_PAGE_SIZE },
  });
}
