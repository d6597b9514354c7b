import type { TestServer } from './testServer.js';

/** Posts through the ingest route and expects 200. `at` defaults to the test clock's time. */
export function postReadings(
  server: Pick<TestServer, 'clock' | 'createClient'>,
  sensor: { deviceKey: string },
  readings: Record<string, unknown>[]
) {
  const defaults = { at: server.clock.now(), battery: 90, signal: 3 };
  return server
    .createClient(sensor.deviceKey)
    .post('/ingest/readings')
    .send({ readings: readings.map(reading => ({ ...defaults, ...reading })) })
    .expect(200);
}
