import { describe, expect, it } from 'vitest';
import { createSensorFixture } from '../../support/sensorFixture.js';
import { insertReadings } from '../../support/storedRecords.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

/** Lists from five readings, of 1 °C at 01:00 to 5 °C at 05:00. */
async function listReadings(query: string) {
  const { sensor, getBody } = await createSensorFixture(server);
  const readings = [1, 2, 3, 4, 5].map(hour => ({
    at: `2027-01-10T0${hour}:00:00Z`,
    temperature: hour,
    humidity: 50,
    battery: 80,
  }));
  await insertReadings(server, sensor, readings);
  return getBody(`/sensors/${sensor.id}/readings?${query}`);
}

describe('GET /sensors/{id}/readings', () => {
  it('starts with the newest reading', async () => {
    const { items } = await listReadings('');

    expect(items[0]).toMatchObject({
      at: '2027-01-10T05:00:00.000Z',
      temperature: 5,
      humidity: 50,
      battery: 80,
    });
  });

  it('returns the requested page with the total count', async () => {
    expect(await listReadings('page=2&pageSize=2')).toMatchObject({
      items: [{ temperature: 3 }, { temperature: 2 }],
      page: 2,
      pageSize: 2,
      totalCount: 5,
    });
  });

  it('returns no items for a page after the last', async () => {
    expect(await listReadings('page=4&pageSize=2')).toMatchObject({ items: [], totalCount: 5 });
  });

  it('includes the readings exactly at from and to', async () => {
    expect(await listReadings('from=2027-01-10T02:00:00Z&to=2027-01-10T04:00:00Z')).toMatchObject({
      items: [{ temperature: 4 }, { temperature: 3 }, { temperature: 2 }],
      totalCount: 3,
    });
  });

  it('names the cause when the + of an offset is not percent-encoded', async () => {
    const { errors } = await listReadings('from=2027-01-10T04:00:00+02:00');

    expect(errors).toEqual([{ field: 'from', message: expect.stringContaining('write + as %2B') }]);
  });

  it('refuses a period that ends before it starts', async () => {
    expect(await listReadings('from=2027-01-10T04:00:00Z&to=2027-01-10T02:00:00Z')).toMatchObject({
      code: 'invalid_request',
      errors: [{ field: 'to' }],
    });
  });
});
