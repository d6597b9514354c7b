import { describe, expect, it } from 'vitest';
import { retireSensor } from '../../../src/modules/alertEngine/retireSensor.js';
import { Sensor } from '../../../src/modules/sensor/sensor.entity.js';
import { hashSecretToken } from '../../../src/secretToken.js';
import { createMonitoredSensor } from '../../support/monitoredSensor.js';
import { postReadings } from '../../support/postReadings.js';
import { useTestServer } from '../../support/testServer.js';
import { createReading, createSeries, parseTime } from '../../support/timeOfDay.js';

const server = useTestServer();

function postBody(deviceKey: string | undefined, body: object | string) {
  return server.createClient(deviceKey).post('/ingest/readings').type('json').send(body);
}

function createBacklog(length: number) {
  return Array.from({ length }, (_, index) => ({
    at: new Date(parseTime('12:00') - index * 1000),
    temperature: 5,
  }));
}

describe('POST /ingest/readings', () => {
  it('replies with the counts, the rejected indexes and the server time', async () => {
    const sensor = await createMonitoredSensor(server);
    const reply = await sensor.upload(createReading('11:55', 5), { at: 'noon', temperature: 5 });
    expect(reply).toEqual({
      acceptedCount: 1,
      duplicateCount: 0,
      rejectedReadings: [{ index: 1, reason: 'invalid_time' }],
      serverTime: '2027-01-10T12:00:00.000Z',
    });
  });

  it('stores every field, and the time to the millisecond', async () => {
    const sensor = await createMonitoredSensor(server);
    const at = new Date('2027-01-10T11:59:59.999Z');
    const reading = { at, temperature: -0.4, humidity: 52.25, battery: 88, signal: 0 };
    await sensor.upload(reading);
    expect(await sensor.getReadings()).toEqual([{ sensorId: sensor.id, ...reading }]);
  });

  it('counts only 5 among 5, 85, −127 and 327.67 °C', async () => {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload([5, 85, -127, 327.67].map((value, i) => createReading(`11:5${i}`, value)));
    expect(await sensor.getReadings()).toMatchObject([{ temperature: 5 }]);
    expect(await sensor.getStatus()).toMatchObject({ temperature: 5, state: 'normal' });
  });

  it('accepts −80 °C in a freezer', async () => {
    const sensor = await createMonitoredSensor(server, { tempMin: -86, tempMax: -70 });
    await sensor.upload({ temperature: -80 });
    expect(await sensor.getStatus()).toMatchObject({ temperature: -80, state: 'normal' });
  });

  it('keeps an invalid reading on record, with its reason', async () => {
    const sensor = await createMonitoredSensor(server);
    await postBody(sensor.deviceKey, { readings: [{ at: 'a\0"\\', temperature: 5 }] }).expect(200);
    expect(await sensor.getRejectedReadings()).toMatchObject([
      {
        reason: 'invalid_time',
        payload: String.raw`{"at":"a\u0000\"\\","temperature":5}`,
        receivedAt: server.clock.now(),
      },
    ]);
  });

  it('accepts the temperature beside an invalid humidity', async () => {
    const sensor = await createMonitoredSensor(server);
    const reply = await sensor.upload({ temperature: 5, humidity: 140 });
    expect(reply).toMatchObject({ acceptedCount: 1, rejectedReadings: [] });
  });

  it('records an invalid humidity', async () => {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload({ temperature: 5, humidity: 140 });
    expect(await sensor.getRejectedReadings()).toMatchObject([{ reason: 'invalid_humidity' }]);
  });

  it('accepts a reading beside a deeply nested one', async () => {
    const sensor = await createMonitoredSensor(server);
    const nested = '['.repeat(100_000) + ']'.repeat(100_000);
    const body = `{"readings":[${nested},${JSON.stringify(createReading('12:00', 5))}]}`;
    expect((await postBody(sensor.deviceKey, body)).body).toMatchObject({ acceptedCount: 1 });
  });

  it('returns 400 that names the field when readings is not an array', async () => {
    const sensor = await createMonitoredSensor(server);
    const response = await postBody(sensor.deviceKey, { readings: {} }).expect(400);
    expect(response.body.errors).toMatchObject([{ field: 'readings' }]);
  });

  it('accepts 5,000 readings', async () => {
    const sensor = await createMonitoredSensor(server);
    expect(await sensor.upload(createBacklog(5000))).toMatchObject({ acceptedCount: 5000 });
  });

  it.each([
    ['5,001 readings', { readings: createBacklog(5001) }],
    ['more than 1 MB', { readings: createBacklog(1), padding: 'x'.repeat(2 ** 20) }],
  ])('returns 413 for %s and stores nothing', async (_name, body) => {
    const sensor = await createMonitoredSensor(server);
    await postBody(sensor.deviceKey, body).expect(413);
    expect(await sensor.getReadings()).toEqual([]);
  });
});

describe('a repeated reading', () => {
  it('is a duplicate in a later request', async () => {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload(createSeries('11:00', '11:10', 4.567));
    const reply = await sensor.upload(createSeries('11:00', '11:15', 4.567));
    expect(reply).toMatchObject({ acceptedCount: 1, duplicateCount: 3, rejectedReadings: [] });
  });

  it('is a duplicate inside one request', async () => {
    const sensor = await createMonitoredSensor(server);
    const reply = await sensor.upload([5, 5].map(value => createReading('10:00', value)));
    expect(reply).toMatchObject({ acceptedCount: 1, duplicateCount: 1, rejectedReadings: [] });
  });

  it('is a conflict inside one request when its value differs', async () => {
    const sensor = await createMonitoredSensor(server);
    const reply = await sensor.upload([5, 5, 9].map(value => createReading('10:00', value)));
    expect(reply).toMatchObject({
      acceptedCount: 1,
      rejectedReadings: [{ index: 2, reason: 'conflict' }],
    });
  });

  it('leaves one reading and the conflict on record for 10:00 = 5 °C, then 9 °C', async () => {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload(createReading('10:00', 5));
    await sensor.upload(createReading('10:00', 9));
    expect(await sensor.getReadings()).toMatchObject([{ temperature: 5 }]);
    expect(await sensor.getRejectedReadings()).toMatchObject([
      { reason: 'conflict', payload: expect.stringContaining('"temperature":9') },
    ]);
  });

  it('is told apart by its offset in the repeated hour of a Cairo clock change', async () => {
    const sensor = await createMonitoredSensor(server);
    const times = [
      '2026-10-29T23:30:00+03:00',
      '2026-10-29T23:30:00+02:00',
      '2026-10-29T21:30:00Z',
    ];
    const reply = await sensor.upload(times.map(at => ({ at, temperature: 5 })));
    expect(reply).toMatchObject({ acceptedCount: 2, duplicateCount: 1 });
  });
});

describe('the device key', () => {
  const body = { readings: [createReading('12:00', 5)] };

  async function createSensorWithRotatedKey(newKey: string) {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload(createReading('11:55', 5));
    await server.manager.update(Sensor, sensor.id, { deviceKeyHash: hashSecretToken(newKey) });
    return sensor;
  }

  it.each([undefined, 'unknown-key'])('gets 401 when it is %s', async deviceKey => {
    const response = await postBody(deviceKey, body).expect(401);
    expect(response.body.code).toBe('invalid_token');
  });

  it('is checked before the body is parsed', async () => {
    await postBody('unknown-key', '{').expect(401);
  });

  it('gets 401 and stores nothing from the moment it is rotated', async () => {
    const sensor = await createSensorWithRotatedKey(crypto.randomUUID());
    await postBody(sensor.deviceKey, body).expect(401);
    expect(await sensor.getReadings()).toHaveLength(1);
  });

  it('works from the moment it replaces another', async () => {
    const deviceKey = crypto.randomUUID();
    const sensor = await createSensorWithRotatedKey(deviceKey);
    await postReadings(server, { deviceKey }, body.readings);
    expect(await sensor.getReadings()).toHaveLength(2);
  });

  it('gets 401 from the moment its sensor is retired', async () => {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload(createReading('11:55', 5));
    await server.manager.transaction(manager => retireSensor(manager, sensor.id, new Date()));
    await postBody(sensor.deviceKey, body).expect(401);
  });
});
