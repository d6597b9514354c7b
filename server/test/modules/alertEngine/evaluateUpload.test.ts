import { describe, expect, it } from 'vitest';
import { Subscription } from '../../../src/modules/subscription/subscription.entity.js';
import { createMonitoredSensor } from '../../support/monitoredSensor.js';
import { useTestServer } from '../../support/testServer.js';
import { createReading, createSeries } from '../../support/timeOfDay.js';

const server = useTestServer();

describe('uploads in order', () => {
  it('give one critical alert and one alarm for three uploads at 9 °C', async () => {
    const sensor = await createMonitoredSensor(server);
    for (const reading of createSeries('11:50', '12:00', 9)) await sensor.upload(reading);
    expect(await sensor.getAlerts()).toMatchObject([
      { severity: 'critical', status: 'open', startedAt: '11:50', raisedAt: server.clock.now() },
    ]);
    expect(await sensor.deliverAlarms()).toHaveLength(1);
  });

  it('give one critical alert for 7.9 and 8.1 °C alternating each minute for an hour', async () => {
    const sensor = await createMonitoredSensor(server);
    for (const [index, { at }] of createSeries('11:00', '12:00', 5, 1).entries()) {
      await sensor.upload({ at, temperature: index % 2 === 0 ? 7.9 : 8.1 });
    }
    expect(await sensor.getAlerts('critical')).toHaveLength(1);
  });

  it('carry a recovery from one request to the next', async () => {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload(createReading('11:45', 9));
    for (const reading of createSeries('11:50', '12:00', 5)) await sensor.upload(reading);
    expect(await sensor.getAlerts()).toMatchObject([
      { status: 'resolved', endedAt: '11:50', resolvedAt: server.clock.now(), resolvedBy: null },
    ]);
  });

  it('carry missing humidity from one request to the next', async () => {
    const sensor = await createMonitoredSensor(server, { humMin: 35, humMax: 65 });
    for (const reading of createSeries('11:30', '12:00', 5)) await sensor.upload(reading);
    expect(await sensor.deliverAlarms()).toMatchObject([
      { data: { severity: 'offline', metric: 'humidity' } },
    ]);
  });

  it('sound the alarm of a sensor whose subscription has expired', async () => {
    const sensor = await createMonitoredSensor(server);
    await server.manager.update(Subscription, sensor.subscriptionId, { endDate: '2026-12-31' });
    await sensor.upload({ temperature: 9 });
    expect(await sensor.deliverAlarms()).toHaveLength(1);
  });
});

describe('late uploads', () => {
  it('keep the state danger for 10:10 = 9 °C, then 10:00 = 5 °C', async () => {
    server.clock.setTime('2027-01-10T10:10:00Z');
    const sensor = await createMonitoredSensor(server);
    await sensor.upload(createReading('10:10', 9));
    await sensor.upload(createReading('10:00', 5));
    expect(await sensor.getStatus()).toMatchObject({ state: 'danger', temperature: 9 });
  });

  const before = createSeries('01:00', '01:55', 5);
  const excursion = createSeries('02:00', '02:55', 9);
  const after = createSeries('03:00', '05:55', 5);
  const live = [createReading('06:00', 5)];

  it.each([
    ['in one request', [[...before, ...excursion, ...after, ...live]]],
    ['oldest first', [before, excursion, after, live]],
    ['newest first', [live, after, excursion, before]],
    ['after the live reading', [live, before, excursion, after]],
  ])(
    'give an excursion from 02:00 to 03:00, uploaded at 06:00 %s, those times and one alarm',
    async (_order, uploads) => {
      server.clock.setTime('2027-01-10T06:00:00Z');
      const sensor = await createMonitoredSensor(server);
      for (const readings of uploads) await sensor.upload(readings);
      expect(await sensor.getAlerts()).toMatchObject([{ startedAt: '02:00', endedAt: '03:00' }]);
      expect(await sensor.deliverAlarms()).toHaveLength(1);
    }
  );

  it('sound one alarm for two past excursions in two requests', async () => {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload(excursion, after);
    await sensor.upload(createReading('06:00', 9), createSeries('06:05', '07:00', 5));
    expect(await sensor.deliverAlarms()).toHaveLength(1);
  });

  it('add an event to the history of an alert that they extend', async () => {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload(createReading('12:00', 9));
    await sensor.upload(createReading('11:55', 9));
    const response = await server.sendAs(sensor.user, 'get', '/alerts');
    expect(response.body.items).toMatchObject([{ events: [{ type: 'extended' }] }]);
  });

  it('get an alert each when thousands of stored readings lie between two of them', async () => {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload(createSeries('01:05', '11:00', 5, 0.25), createSeries('11:10', '12:00', 5));
    await sensor.upload(createReading('01:00', 9), createReading('11:05', 9));
    expect(await sensor.getAlerts()).toMatchObject([{ endedAt: '01:05' }, { endedAt: '11:10' }]);
  });

  it('find the alert that they extend among thousands of later readings', async () => {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload(createReading('01:00', 9), createSeries('01:05', '12:00', 5, 0.25));
    await sensor.upload(createReading('00:55', 9));
    expect(await sensor.getAlerts()).toMatchObject([{ startedAt: '00:55', endedAt: '01:05' }]);
  });
});

describe("a user's response", () => {
  async function createAcknowledgedAlert() {
    const sensor = await createMonitoredSensor(server);
    await sensor.upload(createReading('11:45', 9));
    const path = `/alerts/${(await sensor.getAlerts())[0]?.id}`;
    await server.sendAs(sensor.user, 'post', `${path}/acknowledge`);
    return { sensor, path };
  }

  it('stays acknowledged while the peak rises', async () => {
    const { sensor } = await createAcknowledgedAlert();
    await sensor.upload(createReading('11:50', 12));
    expect(await sensor.getAlerts()).toMatchObject([
      { status: 'acknowledged', acknowledgedBy: sensor.user.id, peakValue: 12 },
    ]);
  });

  it('stays resolved, by that user at that time, when a late reading extends the alert', async () => {
    const { sensor, path } = await createAcknowledgedAlert();
    await sensor.upload(createReading('11:58', 5));
    await server.sendAs(sensor.user, 'post', `${path}/resolve`);
    await sensor.upload(createReading('12:04', 5));
    await sensor.upload(createReading('12:02', 9));
    expect(await sensor.getAlerts()).toMatchObject([
      {
        endedAt: '12:04',
        status: 'resolved',
        resolvedBy: sensor.user.id,
        resolvedAt: server.clock.now(),
      },
    ]);
  });
});
