import type { ApiClient, ApiResponse } from '~/common/api/ApiClient';

import type { Fleet, SensorDetail } from './Sensor';

export type SparklineResponse = ApiResponse<'get', '/sensors/sparklines'>;

/** The server's limit for one request. */
export const MAX_SPARKLINE_SENSOR_COUNT = 50;

export function fetchFleet(api: ApiClient): Promise<Fleet> {
  return api.get('/sensors/status');
}

export function fetchSensorDetail(api: ApiClient, sensorId: string): Promise<SensorDetail> {
  return api.get('/sensors/{id}', { path: { id: sensorId } });
}

export function fetchSparklines(api: ApiClient, sensorIds: string[]): Promise<SparklineResponse> {
  return api.get('/sensors/sparklines', { query: { sensorIds: sensorIds.join(',') } });
}
