import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { revokeSessions } from '../../../src/modules/auth/session.service.js';
import { Device } from '../../../src/modules/device/device.entity.js';
import { User } from '../../../src/modules/user/user.entity.js';
import { createAccount, postRefresh, postSignIn } from '../../support/accounts.js';
import { createDevice } from '../../support/delivery.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();
const DAY_MIN = 24 * 60;

async function startSession() {
  const user = await createAccount(server);
  const { body } = await postSignIn(server, user.email);
  return { user, refreshToken: body.refreshToken as string };
}

async function rotateToken(refreshToken: string): Promise<string> {
  return (await postRefresh(server, refreshToken).expect(200)).body.refreshToken;
}

function postSignOut(refreshToken: string, deviceToken?: string) {
  return server.createClient().post('/auth/logout').send({ refreshToken, deviceToken });
}

describe('POST /auth/refresh', () => {
  it('returns a new refresh token', async () => {
    const { refreshToken } = await startSession();

    expect(await rotateToken(refreshToken)).not.toBe(refreshToken);
  });

  it("returns the user's current role", async () => {
    const { user, refreshToken } = await startSession();
    await server.manager.update(User, user.id, { role: 'operator' });

    const { body } = await postRefresh(server, refreshToken);

    expect(body.user.role).toBe('operator');
  });

  it('repeats a lost reply, also days later', async () => {
    const { refreshToken } = await startSession();
    const lostToken = await rotateToken(refreshToken);
    server.clock.advanceMinutes(3 * DAY_MIN);

    expect(await rotateToken(refreshToken)).toBe(lostToken);
  });

  it('gives concurrent requests the same token', async () => {
    const { refreshToken } = await startSession();

    const tokens = await Promise.all([1, 2, 3].map(() => rotateToken(refreshToken)));

    expect(new Set(tokens).size).toBe(1);
  });

  it('ends the session when a token is used after its successor', async () => {
    const { refreshToken } = await startSession();
    const newestToken = await rotateToken(await rotateToken(refreshToken));

    expect((await postRefresh(server, refreshToken)).body.code).toBe('invalid_token');
    expect((await postRefresh(server, newestToken)).body.code).toBe('invalid_token');
  });

  it('rejects a token that was unused for 365 days', async () => {
    const { refreshToken } = await startSession();
    server.clock.advanceMinutes(365 * DAY_MIN);

    expect((await postRefresh(server, refreshToken)).body.code).toBe('invalid_token');
  });

  it('extends the session with each refresh', async () => {
    const { refreshToken } = await startSession();
    server.clock.advanceMinutes(300 * DAY_MIN);
    const nextToken = await rotateToken(refreshToken);
    server.clock.advanceMinutes(300 * DAY_MIN);

    expect((await postRefresh(server, nextToken)).status).toBe(200);
  });

  it.each(['malformed', `${randomUUID()}.unknown`, '\0'])('rejects the token %j', async token => {
    expect((await postRefresh(server, token)).body.code).toBe('invalid_token');
  });

  it('reports a disabled account', async () => {
    const { user, refreshToken } = await startSession();
    await server.manager.update(User, user.id, { disabledAt: server.clock.now() });

    expect((await postRefresh(server, refreshToken)).body.code).toBe('account_disabled');
  });
});

describe('POST /auth/logout', () => {
  it('revokes the refresh token', async () => {
    const { refreshToken } = await startSession();

    await postSignOut(refreshToken).expect(204);

    expect((await postRefresh(server, refreshToken)).status).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const { user, refreshToken } = await startSession();
    const otherSession = await postSignIn(server, user.email);

    await postSignOut(refreshToken);

    expect((await postRefresh(server, otherSession.body.refreshToken)).status).toBe(200);
  });

  it('unregisters the device', async () => {
    const { user, refreshToken } = await startSession();
    const { token } = await createDevice(server, user);

    await postSignOut(refreshToken, token);

    expect(await server.manager.existsBy(Device, { token })).toBe(false);
  });

  it('unregisters the device after the session was revoked', async () => {
    const { user, refreshToken } = await startSession();
    const { token } = await createDevice(server, user);
    await revokeSessions(server.manager, user.id, server.clock.now());

    await postSignOut(refreshToken, token);

    expect(await server.manager.existsBy(Device, { token })).toBe(false);
  });

  it('keeps a device that belongs to another user', async () => {
    const { refreshToken } = await startSession();
    const { token } = await createDevice(server, await createAccount(server));

    await postSignOut(refreshToken, token);

    expect(await server.manager.existsBy(Device, { token })).toBe(true);
  });

  it('keeps a device that was registered again before a repeated sign-out', async () => {
    const { user, refreshToken } = await startSession();
    await postSignOut(refreshToken);
    const { token } = await createDevice(server, user);

    await postSignOut(refreshToken, token).expect(204);

    expect(await server.manager.existsBy(Device, { token })).toBe(true);
  });
});
