import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSensorFixture } from '../../support/sensorFixture.js';
import { insertReadings, type StoredReading } from '../../support/storedRecords.js';
import { useTestServer } from '../../support/testServer.js';
import { formatIsoTime } from '../../support/timeOfDay.js';
import { createReadings } from './historyFixture.js';

const server = useTestServer();

async function requestSparklines(readings: StoredReading[], otherSensorIds: string[] = []) {
  const { sensor, getBody } = await createSensorFixture(server);
  await insertReadings(server, sensor, readings);
  const sensorIds = [sensor.id, ...otherSensorIds];
  return getBody(`/sensors/sparklines?sensorIds=${sensorIds}`);
}

describe('GET /sensors/sparklines', () => {
  it('gives the extremes of each half hour that has readings', async () => {
    const readings = createReadings({ '09:00': 4, '09:10': 15, '09:20': 3, '11:30': 5 });

    const { items } = await requestSparklines(readings);

    expect(items[0].points).toEqual([
      { start: formatIsoTime('09:00'), min: 3, max: 15 },
      { start: formatIsoTime('11:30'), min: 5, max: 5 },
    ]);
  });

  it('gives no points for readings older than 24 h', async () => {
    const { items } = await requestSparklines([{ at: '2027-01-09T11:59:00Z', temperature: 5 }]);

    expect(items).toMatchObject([{ points: [] }]);
  });

  it('refuses 51 sensors', async () => {
    const otherSensorIds = Array.from({ length: 50 }, () => randomUUID());

    expect(await requestSparklines([], otherSensorIds)).toMatchObject({
      code: 'invalid_request',
      errors: [{ field: 'sensorIds' }],
    });
  });
});
