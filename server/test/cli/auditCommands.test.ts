import { describe, expect, it } from 'vitest';
import { getAdminError, getAdminResult, runAdmin } from '../support/adminCli.js';
import { createOrganisation, createSensor, createUser } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function listEntries({ id }: { id: string }, options: object = {}) {
  return getAdminResult(server, 'audit list', { 'subject-id': id, ...options });
}

describe('the audit log', () => {
  it('records who changed a limit, when, and from what to what', async () => {
    const sensor = await createSensor(server, await createOrganisation(server));

    await getAdminResult(server, `sensor set-limits ${sensor.id}`, {
      'temp-min': 2,
      'temp-max': 6,
    });

    expect(await listEntries(sensor)).toEqual([
      {
        id: expect.any(Number),
        at: '2027-01-10T12:00:00.000Z',
        actor: 'administrator',
        subjectType: 'sensor',
        subjectId: sensor.id,
        action: 'set-limits',
        oldValues: { tempMax: 8 },
        newValues: { tempMax: 6 },
      },
    ]);
  });

  it('records a change of scope', async () => {
    const organisation = await createOrganisation(server);
    const user = await createUser(server, organisation, { role: 'operator' });

    await getAdminResult(server, `user set-scope ${user.id}`, { 'room-id': organisation.room.id });

    expect(await listEntries(user)).toMatchObject([
      { oldValues: { scopeRoomIds: [] }, newValues: { scopeRoomIds: [organisation.room.id] } },
    ]);
  });

  it('records a key rotation by fingerprints only', async () => {
    const sensor = await createSensor(server, await createOrganisation(server));

    const { keyFingerprint } = await getAdminResult(server, `sensor rotate-key ${sensor.id}`);

    const [{ oldValues, newValues }] = await listEntries(sensor);
    expect([oldValues, newValues]).toEqual([
      { keyFingerprint: sensor.deviceKeyHash.slice(0, 8) },
      { keyFingerprint },
    ]);
  });

  it('records a new account without its password hash', async () => {
    const options = {
      email: 'owner@example.com',
      'display-name': 'Owner',
      role: 'owner',
      'password-stdin': true,
    };

    const { id, ...fields } = await getAdminResult(server, 'user create', options, {
      stdin: 'long enough',
    });

    const [{ newValues }] = await listEntries({ id });
    expect(newValues).toEqual(fields);
    expect(JSON.stringify(newValues)).not.toContain('argon2');
  });

  it('records nothing for a rejected change', async () => {
    const sensor = await createSensor(server, await createOrganisation(server));

    await getAdminError(server, `sensor set-limits ${sensor.id}`, { 'temp-min': 20 });

    expect(await listEntries(sensor)).toEqual([]);
  });

  it('lists the entries since a date, newest first', async () => {
    const user = await createUser(server, await createOrganisation(server));
    await getAdminResult(server, `user update ${user.id}`, { locale: 'ar' });
    server.clock.setTime('2027-01-11T00:00:00Z');
    await getAdminResult(server, `user disable ${user.id}`);
    await getAdminResult(server, `user enable ${user.id}`);

    expect(await listEntries(user, { since: '2027-01-11' })).toMatchObject([
      { action: 'enable' },
      { action: 'disable' },
    ]);
  });

  it('prints old and new values as text', async () => {
    const { room } = await createOrganisation(server);
    await getAdminResult(server, `room update ${room.id}`, { type: 'freezer' });

    const { stdout } = await runAdmin(server, 'audit list', { 'subject-id': room.id });

    expect(stdout).toContain('type: "cold_room" -> "freezer"');
  });

  it.each([
    "UPDATE audit_entry SET actor = 'other'",
    'DELETE FROM audit_entry',
    'TRUNCATE audit_entry',
  ])('refuses %s', async sql => {
    await expect(server.manager.query(sql)).rejects.toThrow('append-only');
  });
});
