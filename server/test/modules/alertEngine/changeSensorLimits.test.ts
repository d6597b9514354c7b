import { describe, expect, it } from 'vitest';
import { changeSensorLimits } from '../../../src/modules/alertEngine/changeSensorLimits.js';
import type { LimitColumns } from '../../../src/modules/sensor/limitColumns.js';
import { createMonitoredSensor } from '../../support/monitoredSensor.js';
import { useTestServer } from '../../support/testServer.js';
import { createReading, createSeries } from '../../support/timeOfDay.js';

const server = useTestServer();

/** The sensor reports `temperature` at `readingTime`, and the limits change at 12:02. */
async function createChangedSensor(
  temperature: number,
  limits: Partial<LimitColumns>,
  readingTime = '12:00'
) {
  const sensor = await createMonitoredSensor(server);
  await sensor.upload(createReading(readingTime, temperature));
  server.clock.advanceMinutes(2);
  const { deliveryQueue, clock } = server.context;
  await server.manager.transaction(manager =>
    changeSensorLimits(manager, deliveryQueue, sensor.id, { ...sensor, ...limits }, clock.now())
  );
  return sensor;
}

describe('changeSensorLimits', () => {
  it('changes the state at once', async () => {
    const sensor = await createChangedSensor(6, { tempMax: 5 });
    expect(await sensor.getStatus()).toMatchObject({ tempMax: 5, state: 'danger' });
  });

  it('sounds the alarm when the newest reading is now out of range', async () => {
    const sensor = await createChangedSensor(6, { tempMax: 5 });
    expect(await sensor.deliverAlarms()).toMatchObject([{ data: { threshold: 5 } }]);
  });

  it('ends an alert with the reason limits_changed', async () => {
    const sensor = await createChangedSensor(9, { tempMax: 12 });
    expect(await sensor.getAlerts()).toMatchObject([
      { endedAt: '12:02', endReason: 'limits_changed' },
    ]);
  });

  it('leaves a late reading to the limits at its time, even before the first ones', async () => {
    const sensor = await createChangedSensor(5, { tempMax: 12 });
    await sensor.upload(createReading('09:00', 9), createSeries('09:05', '09:15', 5));
    expect(await sensor.getAlerts()).toMatchObject([{ startedAt: '09:00', threshold: 8 }]);
  });

  it('takes effect at the newest reading when the clock of the sensor is ahead', async () => {
    const sensor = await createChangedSensor(6, { tempMax: 5 }, '12:04');
    expect(await sensor.getAlerts()).toMatchObject([{ startedAt: '12:04' }]);
  });
});
