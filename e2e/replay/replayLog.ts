import { request } from '@playwright/test';

import type { ApiClient } from '~/common/api/ApiClient';
import { createAuthenticatedApiClient, createPublicApiClient } from '~/common/api/createApiClient';
import type { HttpTransport } from '~/common/services/HttpTransport';
import type { Period } from '~/features/History/History';

import { Backend, PASSWORD } from '../support/Backend';
import type { LogReading } from './readLogs';

/** Several uploads a log, so that excursions span requests. */
const UPLOAD_SIZE = 1000;

export interface Replay {
  /** The app's own client, signed in as the manager of the sensor's customer. */
  api: ApiClient;
  sensorId: string;
  /** From the first reading to the last. */
  period: Period;
}

export async function createSignedInClient(serverUrl: string, email: string): Promise<ApiClient> {
  const transport: HttpTransport = { baseUrl: serverUrl, adapter: 'http' };
  const { accessToken } = await createPublicApiClient(transport).post('/auth/login', {
    body: { email, password: PASSWORD },
  });
  return createAuthenticatedApiClient(transport, {
    getAccessToken: () => accessToken,
    refreshTokens: () => Promise.reject(new Error('The server refused the access token.')),
  });
}

/** Posts the log to the ingest route as a new sensor with the log's limits. */
export async function replayLog(
  serverUrl: string,
  { readings, expected }: { readings: LogReading[]; expected: { tempMin: number; tempMax: number } }
): Promise<Replay> {
  const backend = new Backend(await request.newContext({ baseURL: serverUrl }));
  const organisation = await backend.createOrganisation();
  const { tempMin, tempMax } = expected;
  const sensor = await backend.createSensor(organisation, { tempMin, tempMax });
  const user = await backend.createUser(organisation);
  for (let offset = 0; offset < readings.length; offset += UPLOAD_SIZE) {
    await backend.postReadings(sensor, readings.slice(offset, offset + UPLOAD_SIZE));
  }

  const times = readings.map(({ at }) => at.getTime()).sort((first, second) => first - second);
  const period = { from: times[0] ?? 0, to: times.at(-1) ?? 0 };
  return { api: await createSignedInClient(serverUrl, user.email), sensorId: sensor.id, period };
}
