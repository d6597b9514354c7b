import { describe, expect, it, onTestFinished } from 'vitest';
import { lockSensorStatuses } from '../../../src/modules/sensor/lockSensorStatuses.js';
import { createMonitoredSensor } from '../../support/monitoredSensor.js';
import { useTestServer } from '../../support/testServer.js';
import { createReading } from '../../support/timeOfDay.js';

const server = useTestServer();

function postUpload({ deviceKey }: { deviceKey: string }, readings: unknown[]) {
  return server.createClient(deviceKey).post('/ingest/readings').send({ readings });
}

/** Blocks the uploads of a sensor that the server has seen, and returns the first response. */
async function floodSensor(sensor: { id: string; deviceKey: string }) {
  await postUpload(sensor, []).expect(200);
  const lockHolder = server.context.dataSource.createQueryRunner();
  await lockHolder.startTransaction();
  await lockSensorStatuses(lockHolder.manager, [sensor.id]);
  const readings = Array.from({ length: 5000 }, () => createReading('12:00', 5));
  const requests = Array.from({ length: 5 }, async () => postUpload(sensor, readings));
  onTestFinished(async () => {
    await lockHolder.rollbackTransaction();
    await lockHolder.release();
    await Promise.all(requests);
  });
  return Promise.race(requests);
}

describe('concurrent uploads', () => {
  it('store a reading once when each of them repeats it', async () => {
    const sensor = await createMonitoredSensor(server);
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => sensor.upload({ temperature: 9 }))
    );
    expect(replies.filter(reply => reply.acceptedCount === 1)).toHaveLength(1);
    expect(replies.filter(reply => reply.duplicateCount === 1)).toHaveLength(19);
  });

  it('succeed beside one that the database refuses', async () => {
    await server.manager.query('ALTER TABLE reading ADD CHECK (temperature <> 6.66)');
    const sensor = await createMonitoredSensor(server);
    const responses = await Promise.all(
      [5, 5, 5, 6.66, 5, 5].map((value, i) =>
        postUpload(sensor, [createReading(`11:0${i}`, value)])
      )
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 500, 200, 200]);
    expect(await sensor.getReadings()).toHaveLength(5);
  });

  it('get 429 with Retry-After once their sensor has used its share of the queue', async () => {
    const response = await floodSensor(await createMonitoredSensor(server));
    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '5' } });
  });

  it('leave the phones served while the queue is blocked', async () => {
    const sensor = await createMonitoredSensor(server);
    await floodSensor(sensor);
    expect(await sensor.getStatus()).toMatchObject({ sensorId: sensor.id });
  });
});
