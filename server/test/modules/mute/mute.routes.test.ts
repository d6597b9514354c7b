import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAlarmScenario } from '../../support/alarmScenario.js';
import { createUser } from '../../support/factories.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();
const MIDNIGHT = '2027-01-11T00:00:00.000Z';

async function listMutes(user: { id: string }) {
  return (await server.sendAs(user, 'get', '/mutes')).body.items;
}

async function createMutedScenario(from?: string) {
  const scenario = await createAlarmScenario(server);
  const mute = (await scenario.createMute('alarms', MIDNIGHT, from)).body;
  const cancelMute = (user = scenario.user) => server.sendAs(user, 'delete', `/mutes/${mute.id}`);
  return { ...scenario, mute, cancelMute };
}

describe('GET /mutes', () => {
  it('lists the active and scheduled mutes, and not the past ones', async () => {
    const { user, createMute } = await createMutedScenario();
    await createMute('notifications', '2027-01-13T00:00:00Z', '2027-01-12T00:00:00Z');
    await createMute('alarms', '2027-01-09T00:00:00Z', '2027-01-08T00:00:00Z');
    expect(await listMutes(user)).toMatchObject([
      { kind: 'alarms', from: '2027-01-10T12:00:00.000Z', until: MIDNIGHT },
      { kind: 'notifications' },
    ]);
  });

  it("omits another user's mutes", async () => {
    const { organisation } = await createMutedScenario();
    expect(await listMutes(await createUser(server, organisation))).toEqual([]);
  });
});

describe('POST /mutes', () => {
  it('generates an id when the request has none', async () => {
    const { user } = await createAlarmScenario(server);
    const mute = { kind: 'alarms', from: '2027-01-10T12:00:00.000Z', until: MIDNIGHT };

    await server.sendAs(user, 'post', '/mutes', mute);

    expect(await listMutes(user)).toEqual([{ ...mute, id: expect.any(String) }]);
  });

  it('answers 409 to a repeated id, and changes nothing', async () => {
    const { user, mute } = await createMutedScenario();
    const response = await server.sendAs(user, 'post', '/mutes', {
      ...mute,
      kind: 'notifications',
    });
    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_id' } });
    expect(await listMutes(user)).toEqual([mute]);
  });

  it.each([
    ['that ends when it starts', '2027-01-10T12:00:00Z', 400],
    ['of 90 days', '2027-04-10T12:00:00Z', 201],
    ['of over 90 days', '2027-04-10T12:00:01Z', 400],
  ])('answers a period %s (until %s) with %i', async (_name, until, status) => {
    const { createMute } = await createAlarmScenario(server);
    expect((await createMute('alarms', until)).status).toBe(status);
  });
});

describe('DELETE /mutes/{id}', () => {
  it('lets the next alarm sound at once', async () => {
    const { cancelMute, soundAlarm, getPushes } = await createMutedScenario();
    await cancelMute();
    await soundAlarm();
    expect(getPushes()).toHaveLength(1);
  });

  it('keeps the muted tag of earlier alerts', async () => {
    const { cancelMute, soundAlarm, fetchAlert } = await createMutedScenario();
    const alert = await soundAlarm();
    server.clock.advanceMinutes(1);
    await cancelMute();
    expect((await fetchAlert(alert)).muted).toBe(true);
  });

  it('removes a scheduled mute from the list', async () => {
    const { cancelMute, user } = await createMutedScenario('2027-01-10T20:00:00Z');
    await cancelMute();
    expect(await listMutes(user)).toEqual([]);
  });

  it('does not extend the mute when it is repeated later', async () => {
    const { cancelMute, soundAlarm, fetchAlert } = await createMutedScenario();
    await cancelMute();
    const alert = await soundAlarm();
    server.clock.advanceMinutes(1);
    expect((await cancelMute()).status).toBe(204);
    expect((await fetchAlert(alert)).muted).toBe(false);
  });

  it("answers 404 for another user's mute", async () => {
    const { cancelMute, organisation } = await createMutedScenario();
    expect((await cancelMute(await createUser(server, organisation))).status).toBe(404);
  });

  it('answers 404 for an unknown id', async () => {
    const { user } = await createAlarmScenario(server);
    expect((await server.sendAs(user, 'delete', `/mutes/${randomUUID()}`)).status).toBe(404);
  });
});
