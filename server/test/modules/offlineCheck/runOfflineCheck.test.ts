import { describe, expect, it } from 'vitest';
import { isOfflineCheckStalled } from '../../../src/modules/offlineCheck/isOfflineCheckStalled.js';
import { runOfflineCheck } from '../../../src/modules/offlineCheck/runOfflineCheck.js';
import type { NewSensor } from '../../../src/modules/sensor/insertSensor.js';
import { checkOffline } from '../../support/checkOffline.js';
import { createMonitoredSensor } from '../../support/monitoredSensor.js';
import { useTestServer } from '../../support/testServer.js';
import { createSeries } from '../../support/timeOfDay.js';

const server = useTestServer();

async function createReportingSensor(values: Partial<NewSensor> = {}) {
  const sensor = await createMonitoredSensor(server, values);
  await sensor.upload({ temperature: 5 });
  return sensor;
}

function checkAfterMinutes(minutes: number) {
  server.clock.advanceMinutes(minutes);
  return checkOffline(server);
}

describe('the offline check', () => {
  it('Acceptance check 5: a last reading 31 min old gives the state offline and an alarm', async () => {
    const sensor = await createReportingSensor();
    await checkAfterMinutes(31);
    expect(await sensor.getStatus()).toMatchObject({ state: 'offline' });
    expect(await sensor.deliverAlarms()).toMatchObject([{ data: { severity: 'offline' } }]);
  });

  it('opens nothing at exactly offlineAfterMin', async () => {
    const sensor = await createReportingSensor();
    await checkAfterMinutes(30);
    expect(await sensor.getAlerts()).toEqual([]);
  });

  it('opens one alert, with one alarm, when several servers run it at once', async () => {
    const sensor = await createReportingSensor();
    await checkAfterMinutes(29);
    server.clock.advanceMinutes(2);
    await Promise.all([1, 2, 3].map(() => runOfflineCheck(server.context)));
    expect(await sensor.getAlerts()).toMatchObject([{ startedAt: '12:30', endedAt: null }]);
    expect(await sensor.deliverAlarms()).toHaveLength(1);
  });

  it('opens one alert for a 6-hour backlog in 8 uploads, oldest first', async () => {
    const sensor = await createReportingSensor();
    await checkAfterMinutes(6 * 60);
    const backlog = createSeries('12:05', '18:00', 5);
    for (let index = 0; index < backlog.length; index += 9) {
      await sensor.upload(backlog.slice(index, index + 9));
      await checkOffline(server);
    }
    expect(await sensor.getAlerts()).toMatchObject([{ severity: 'offline', endedAt: '17:30' }]);
  });

  it('opens a second alert when the sensor reports and goes silent again', async () => {
    const sensor = await createReportingSensor();
    await checkAfterMinutes(31);
    await sensor.upload({ temperature: 5 });
    await checkAfterMinutes(31);
    expect(await sensor.getAlerts()).toMatchObject([{ endedAt: '12:31' }, { endedAt: null }]);
  });

  it('opens the alert after a reading dated tomorrow, then silence', async () => {
    const sensor = await createReportingSensor();
    await sensor.upload({ at: '2027-01-11T12:00:00Z', temperature: 5 });
    await checkAfterMinutes(31);
    expect(await sensor.getAlerts()).toMatchObject([{ severity: 'offline' }]);
  });

  it('does not count the fault codes of a broken probe as reporting', async () => {
    const sensor = await createReportingSensor();
    server.clock.advanceMinutes(29);
    await sensor.upload({ temperature: -127 });
    await checkAfterMinutes(2);
    expect(await sensor.getAlerts()).toMatchObject([{ severity: 'offline' }]);
  });

  it('opens nothing for a sensor that has never made a request', async () => {
    const sensor = await createMonitoredSensor(server);
    await checkAfterMinutes(600);
    expect(await sensor.getAlerts()).toEqual([]);
  });

  it('counts from the first authenticated request, even a malformed one', async () => {
    const sensor = await createMonitoredSensor(server);
    const client = server.createClient(sensor.deviceKey);
    await client.post('/ingest/readings').type('json').send('{').expect(400);
    server.clock.advanceMinutes(20);
    await sensor.upload({ temperature: 85 });
    await checkAfterMinutes(11);
    expect(await sensor.getAlerts()).toMatchObject([{ startedAt: '12:30', lastReadingAt: null }]);
  });
});

describe('after 40 min in which no server ran the check', () => {
  /** The check last ran at 12:00, when the sensor last reported, and resumes at 12:40. */
  async function runAfterOutage(laterIntervalsMin: number[], values: Partial<NewSensor> = {}) {
    const sensor = await createReportingSensor(values);
    await checkOffline(server);
    for (const minutes of [40, ...laterIntervalsMin]) {
      server.clock.advanceMinutes(minutes);
      await runOfflineCheck(server.context);
    }
    return sensor.getAlerts();
  }

  it('a sensor has 5 min to report', async () => {
    expect(await runAfterOutage([1, 3.9])).toEqual([]);
  });

  it('the alert opens once the 5 min are over', async () => {
    expect(await runAfterOutage([1, 3, 1])).toMatchObject([{ startedAt: '12:30' }]);
  });

  it('a sensor whose offlineAfterMin is not exceeded by the outage gets no extra time', async () => {
    expect(await runAfterOutage([1], { offlineAfterMin: 40 })).toHaveLength(1);
  });
});

describe('isOfflineCheckStalled', () => {
  it.each([
    [1, false],
    [1.1, true],
  ])('returns, %s min after the last run, %s', async (minutes, isStalled) => {
    await checkOffline(server);
    server.clock.advanceMinutes(minutes);
    expect(await isOfflineCheckStalled(server.manager, server.clock.now())).toBe(isStalled);
  });
});
