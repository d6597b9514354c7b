import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { createUser } from '../../support/factories.js';
import { postReadings } from '../../support/postReadings.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

/** A critical alert at 9 °C that has sounded. */
async function startAlarm() {
  const scenario = await createAlarmScenario(server);
  const alert = await scenario.soundAlarm();
  return {
    ...scenario,
    alert,
    acknowledgeAlert: () => scenario.postResponse(alert, 'acknowledge'),
    resolveAlert: () => scenario.postResponse(alert, 'resolve'),
    addNote: (values: object = {}) =>
      scenario.postResponse(alert, 'actions', { id: randomUUID(), note: 'Door shut.', ...values }),
    fetchNotes: async () => (await scenario.fetchAlert(alert)).actions,
    findCriticalAlerts: async () =>
      (await scenario.findAlerts()).filter(({ severity }) => severity === 'critical'),
  };
}

describe('acknowledging', () => {
  it('records the user and the time', async () => {
    const { acknowledgeAlert, user } = await startAlarm();
    server.clock.advanceMinutes(3);
    expect((await acknowledgeAlert()).body).toMatchObject({
      status: 'acknowledged',
      acknowledgedBy: user.id,
      acknowledgedAt: '2027-01-10T12:03:00.000Z',
    });
  });

  it('keeps the first user when a second one acknowledges', async () => {
    const { acknowledgeAlert, alert, organisation, user } = await startAlarm();
    await acknowledgeAlert();
    const otherUser = await createUser(server, organisation);
    const response = await server.sendAs(otherUser, 'post', `/alerts/${alert.id}/acknowledge`);
    expect(response).toMatchObject({ status: 200, body: { acknowledgedBy: user.id } });
  });

  it('leaves a resolved alert resolved', async () => {
    const { acknowledgeAlert, postReadingAfter, user } = await startAlarm();
    for (const minutes of [1, 10]) await postReadingAfter(minutes, 5);
    expect((await acknowledgeAlert()).body).toMatchObject({
      status: 'resolved',
      acknowledgedBy: user.id,
    });
  });

  it('does not silence the next excursion: 9 °C, acknowledged; 7.5 °C for an hour; 12 °C', async () => {
    const { acknowledgeAlert, findCriticalAlerts, getPushes, postReadingAfter } =
      await startAlarm();
    await acknowledgeAlert();
    for (let step = 0; step < 7; step++) await postReadingAfter(10, 7.5);
    await postReadingAfter(10, 12);
    const alarms = getPushes().filter(push => push.isAlarm);
    const alerts = await findCriticalAlerts();
    expect(alerts.map(alert => alert.value)).toEqual([9, 12]);
    expect(alarms.map(push => push.tag)).toEqual(alerts.map(alert => alert.id));
  });
});

describe('resolving', () => {
  it('ends the alert at the newest reading, and records the user and the time', async () => {
    const { postReadingAfter, resolveAlert, user } = await startAlarm();
    await postReadingAfter(2, 5);
    server.clock.advanceMinutes(1);
    expect((await resolveAlert()).body).toMatchObject({
      status: 'resolved',
      resolvedBy: user.id,
      resolvedAt: '2027-01-10T12:03:00.000Z',
      endedAt: '2027-01-10T12:02:00.000Z',
      endReason: 'resolved_by_user',
    });
  });

  it.each([
    ['danger', 9, 0],
    ['caution', 7.5, 0],
    ['offline', 5, 31],
  ])('answers 409 while the state is %s', async (state, temperature, ageMinutes) => {
    const { postReadingAfter, resolveAlert } = await startAlarm();
    await postReadingAfter(1, temperature);
    server.clock.advanceMinutes(ageMinutes);
    expect(await resolveAlert()).toMatchObject({
      status: 409,
      body: { code: 'sensor_not_normal', detail: expect.stringContaining(`is ${state}`) },
    });
  });

  it('keeps the end of an alert that has already ended', async () => {
    const { postReadingAfter, resolveAlert } = await startAlarm();
    for (const minutes of [1, 10]) await postReadingAfter(minutes, 7.5);
    await postReadingAfter(1, 5);
    expect((await resolveAlert()).body).toMatchObject({
      status: 'resolved',
      endedAt: '2027-01-10T12:01:00.000Z',
      endReason: 'recovered',
    });
  });

  it('changes nothing when it is repeated, whatever the state is by then', async () => {
    const { postReadingAfter, resolveAlert } = await startAlarm();
    await postReadingAfter(1, 5);
    await resolveAlert();
    await postReadingAfter(1, 12);
    expect(await resolveAlert()).toMatchObject({
      status: 200,
      body: { resolvedAt: '2027-01-10T12:01:00.000Z' },
    });
  });

  it('sounds a second alert for 9 °C, acknowledged; 6.5 °C; resolved by hand; 12 °C five minutes later', async () => {
    const { acknowledgeAlert, findCriticalAlerts, getPushes, postReadingAfter, resolveAlert } =
      await startAlarm();
    await acknowledgeAlert();
    await postReadingAfter(1, 6.5);
    await resolveAlert();
    await postReadingAfter(5, 12);
    const alerts = await findCriticalAlerts();
    expect(alerts.map(alert => alert.status)).toEqual(['resolved', 'open']);
    expect(getPushes().map(push => push.tag)).toEqual(alerts.map(alert => alert.id));
  });

  it('does not hide a later excursion that the sensor dated before the resolve', async () => {
    const { findCriticalAlerts, postReadingAfter, resolveAlert, sensor } = await startAlarm();
    await postReadingAfter(1, 5);
    server.clock.advanceMinutes(10);
    await resolveAlert();
    await postReadings(server, sensor, [{ temperature: 12, at: '2027-01-10T12:06:00Z' }]);
    expect(await findCriticalAlerts()).toMatchObject([{ status: 'resolved' }, { status: 'open' }]);
  });
});

describe('notes', () => {
  it('saves a 10-character note in the history, with its author', async () => {
    const { addNote, fetchNotes, user } = await startAlarm();
    const response = await addNote();
    expect(response).toMatchObject({ status: 201, body: { note: 'Door shut.', userId: user.id } });
    expect(await fetchNotes()).toEqual([response.body]);
  });

  it.each([
    ['2 characters', 'ok'],
    ['only spaces', '     '],
    ['501 characters', 'a'.repeat(501)],
  ])('refuses a note of %s', async (_name, note) => {
    const { addNote } = await startAlarm();
    expect(await addNote({ note })).toMatchObject({
      status: 400,
      body: { errors: [{ field: 'note' }] },
    });
  });

  it('Acceptance check 12: a queued note that is sent three times is stored once', async () => {
    const { addNote, fetchNotes } = await startAlarm();
    const id = randomUUID();
    const responses = await Promise.all([addNote({ id }), addNote({ id }), addNote({ id })]);
    expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409]);
    expect(await fetchNotes()).toHaveLength(1);
  });

  it.each([
    [
      'keeps the time that a queued note was written',
      '2027-01-10T12:05:00.000Z',
      '2027-01-10T12:05:00.000Z',
    ],
    [
      'never dates a note later than its arrival',
      '2027-01-10T14:00:00.000Z',
      '2027-01-10T13:00:00.000Z',
    ],
  ])('%s', async (_title, writtenAt, createdAt) => {
    const { addNote, fetchNotes } = await startAlarm();
    server.clock.advanceMinutes(60);
    await addNote({ createdAt: writtenAt });
    expect(await fetchNotes()).toMatchObject([
      { createdAt, receivedAt: '2027-01-10T13:00:00.000Z' },
    ]);
  });

  it('accepts a note on a resolved alert', async () => {
    const { addNote, postReadingAfter } = await startAlarm();
    for (const minutes of [1, 10]) await postReadingAfter(minutes, 5);
    expect((await addNote()).status).toBe(201);
  });
});

describe('the history of an alert', () => {
  it.each([
    `UPDATE alert_action SET note = 'Changed'`,
    'DELETE FROM alert_action',
    `UPDATE alert_event SET type = 'extended'`,
    'DELETE FROM alert_event',
  ])('is append-only: the database refuses %s', async statement => {
    const { addNote, advanceMinutes } = await startAlarm();
    await addNote();
    await advanceMinutes(15);
    await expect(server.manager.query(statement)).rejects.toThrow('append-only');
  });
});

describe('an alert out of scope', () => {
  it.each(['acknowledge', 'resolve', 'actions', 'opened'])('answers 404 to %s', async action => {
    const { alert, device, organisation } = await startAlarm();
    const operator = await createUser(server, organisation, { role: 'operator' });
    const body = { id: randomUUID(), note: 'Door shut.', deviceToken: device.token };
    const response = await server.sendAs(operator, 'post', `/alerts/${alert.id}/${action}`, body);
    expect(response.status).toBe(404);
  });
});
