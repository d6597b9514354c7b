import { describe, expect, it } from 'vitest';
import { retireSensor } from '../../../src/modules/alertEngine/retireSensor.js';
import { checkOffline } from '../../support/checkOffline.js';
import { createMonitoredSensor } from '../../support/monitoredSensor.js';
import { useTestServer } from '../../support/testServer.js';
import { createReading } from '../../support/timeOfDay.js';

const server = useTestServer();

async function createRetiredSensor() {
  const sensor = await createMonitoredSensor(server);
  await sensor.upload(createReading('11:50', 7.5), createReading('11:55', 9));
  await server.manager.transaction(manager => retireSensor(manager, sensor.id, server.clock.now()));
  return sensor;
}

describe('retireSensor', () => {
  it('resolves every alert, and ends the ongoing one', async () => {
    const sensor = await createRetiredSensor();
    expect(await sensor.getAlerts()).toMatchObject([
      { status: 'resolved', endedAt: '11:55', endReason: 'became_critical' },
      { status: 'resolved', endedAt: '12:00', endReason: 'sensor_retired' },
    ]);
  });

  it('takes the sensor out of the offline check', async () => {
    const sensor = await createRetiredSensor();
    server.clock.advanceMinutes(60);
    await checkOffline(server);
    expect(await sensor.getAlerts('offline')).toEqual([]);
  });
});
