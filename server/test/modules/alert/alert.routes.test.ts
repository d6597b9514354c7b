import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Alert } from '../../../src/modules/alert/alert.entity.js';
import { AlertAction } from '../../../src/modules/alert/alertAction.entity.js';
import { AlertEvent } from '../../../src/modules/alert/alertEvent.entity.js';
import { createSensor, createUser } from '../../support/factories.js';
import { postReadings } from '../../support/postReadings.js';
import { createSensorFixture } from '../../support/sensorFixture.js';
import { insertAlert } from '../../support/storedRecords.js';
import { useTestServer } from '../../support/testServer.js';
import { parseDate } from '../../support/timeOfDay.js';

const server = useTestServer();

async function createFixture() {
  const fixture = await createSensorFixture(server);
  const addAlert = (values: Partial<Alert> = {}) => insertAlert(server, fixture.sensor, values);
  return { ...fixture, addAlert };
}

describe('GET /alerts', () => {
  it('pages the alerts newest first', async () => {
    const { addAlert, getBody } = await createFixture();
    await addAlert({ startedAt: parseDate('09:00') });
    const oldest = await addAlert({ startedAt: parseDate('08:00') });
    await addAlert({ startedAt: parseDate('10:00') });

    const body = await getBody('/alerts?page=2&pageSize=2');

    expect(body).toMatchObject({ items: [{ id: oldest.id }], page: 2, pageSize: 2, totalCount: 3 });
  });

  it.each([
    { page: 1, expectedHours: ['09', '08'] },
    { page: 2, expectedHours: ['07', '06'] },
    { page: 3, expectedHours: ['05', '04'] },
    { page: 4, expectedHours: ['03'] },
    { page: 5, expectedHours: [] },
  ])('gives page $page of 7 alerts, 2 a page', async ({ page, expectedHours }) => {
    const { addAlert, getBody } = await createFixture();
    for (const hour of ['03', '04', '05', '06', '07', '08', '09']) {
      await addAlert({ startedAt: parseDate(`${hour}:00`) });
    }

    const { items } = await getBody(`/alerts?page=${page}&pageSize=2`);

    expect(items).toMatchObject(
      expectedHours.map(hour => ({ startedAt: parseDate(`${hour}:00`).toISOString() }))
    );
  });

  it('filters by status and severity together', async () => {
    const { addAlert, getBody } = await createFixture();
    const match = await addAlert({ status: 'resolved', severity: 'warning' });
    await addAlert({ status: 'open', severity: 'warning' });
    await addAlert({ status: 'resolved', severity: 'critical' });

    const body = await getBody('/alerts?status=resolved&severity=warning');

    expect(body).toMatchObject({ items: [{ id: match.id }], totalCount: 1 });
  });

  it('filters by sensor', async () => {
    const { organisation, sensor, addAlert, getBody } = await createFixture();
    const match = await addAlert();
    await insertAlert(server, await createSensor(server, organisation));

    const { items } = await getBody(`/alerts?sensorId=${sensor.id}`);

    expect(items).toMatchObject([{ id: match.id }]);
  });

  it('keeps the alerts that overlap the period', async () => {
    const { addAlert, getBody } = await createFixture();
    await addAlert({ startedAt: parseDate('06:00'), endedAt: parseDate('08:59') });
    const ongoing = await addAlert({ startedAt: parseDate('07:00'), endedAt: null });
    const endingInside = await addAlert({
      startedAt: parseDate('08:00'),
      endedAt: parseDate('09:30'),
    });
    await addAlert({ startedAt: parseDate('10:01'), endedAt: parseDate('11:00') });

    const { items } = await getBody('/alerts?from=2027-01-10T09:00:00Z&to=2027-01-10T10:00:00Z');

    expect(items).toMatchObject([{ id: endingInside.id }, { id: ongoing.id }]);
  });

  it('counts the open alerts whatever the filters', async () => {
    const { addAlert, getBody } = await createFixture();
    await addAlert({ status: 'open' });
    await addAlert({ status: 'acknowledged' });

    expect(await getBody('/alerts?status=resolved')).toMatchObject({ totalCount: 0, openCount: 1 });
  });
});

describe('GET /alerts/{id}', () => {
  it("gives the sensor's location and current state", async () => {
    const { sensor, addAlert, getBody } = await createFixture();
    const alert = await addAlert({ startedAt: parseDate('08:00'), endedAt: parseDate('09:00') });
    await postReadings(server, sensor, [{ temperature: 7.5 }]);

    expect((await getBody(`/alerts/${alert.id}`)).sensor).toMatchObject({
      name: 'Door side',
      roomName: 'Vaccine cold room',
      siteName: 'Central Warehouse',
      state: 'caution',
      temperature: 7.5,
    });
  });

  it('names who acknowledged and who resolved it', async () => {
    const { organisation, user, addAlert, getBody } = await createFixture();
    const otherUser = await createUser(server, organisation, { displayName: 'Night manager' });
    const alert = await addAlert({ acknowledgedBy: otherUser.id, resolvedBy: user.id });

    expect(await getBody(`/alerts/${alert.id}`)).toMatchObject({
      acknowledgedByName: 'Night manager',
      resolvedByName: 'Warehouse manager',
    });
  });

  it('orders the notes by the time they were written', async () => {
    const { user, addAlert, getBody } = await createFixture();
    const alert = await addAlert();
    const common = { alertId: alert.id, userId: user.id, receivedAt: parseDate('12:00') };
    await server.manager.insert(AlertAction, [
      { ...common, id: randomUUID(), note: 'Stock checked', createdAt: parseDate('11:00') },
      { ...common, id: randomUUID(), note: 'Door closed', createdAt: parseDate('10:00') },
    ]);

    expect((await getBody(`/alerts/${alert.id}`)).actions).toMatchObject([
      { note: 'Door closed', userName: 'Warehouse manager' },
      { note: 'Stock checked' },
    ]);
  });

  it('lists the events', async () => {
    const { addAlert, getBody } = await createFixture();
    const alert = await addAlert();
    const event = { type: 'managers_emailed', at: parseDate('11:00') } as const;
    await server.manager.insert(AlertEvent, { ...event, alertId: alert.id });

    expect((await getBody(`/alerts/${alert.id}`)).events).toEqual([
      { type: event.type, at: event.at.toISOString() },
    ]);
  });

  it('is muted only for the user whose mute covers the time it was raised', async () => {
    const { organisation, user, addAlert } = await createFixture();
    const otherUser = await createUser(server, organisation);
    const mute = {
      id: randomUUID(),
      kind: 'alarms',
      from: parseDate('12:00'),
      until: parseDate('13:00'),
    };
    await server.sendAs(user, 'post', '/mutes', mute);
    const alert = await addAlert({ raisedAt: parseDate('12:30') });

    const responses = await Promise.all(
      [user, otherUser].map(reader => server.sendAs(reader, 'get', `/alerts/${alert.id}`))
    );

    expect(responses.map(({ body }) => body.muted)).toEqual([true, false]);
  });
});
