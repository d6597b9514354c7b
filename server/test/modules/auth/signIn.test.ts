import { describe, expect, it } from 'vitest';
import { hashPassword } from '../../../src/modules/auth/password.js';
import { verifyAccessToken } from '../../../src/modules/auth/accessToken.js';
import { createAccount, postSignIn } from '../../support/accounts.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

describe('POST /auth/login', () => {
  it('returns the user without the password hash', async () => {
    const { id, email, customerId } = await createAccount(server);

    const { body } = await postSignIn(server, email);

    expect(body.user).toEqual({
      id,
      email,
      customerId,
      displayName: 'Warehouse manager',
      role: 'manager',
      scopeSiteIds: [],
      scopeRoomIds: [],
      locale: 'en',
    });
  });

  it('returns an access token that lasts 15 min', async () => {
    const user = await createAccount(server);
    const { body } = await postSignIn(server, user.email);
    const verifyToken = () =>
      verifyAccessToken(body.accessToken, server.context.config.JWT_SECRET, server.clock.now());

    server.clock.advanceMinutes(14);
    await expect(verifyToken()).resolves.toBe(user.id);
    server.clock.advanceMinutes(1);
    await expect(verifyToken()).rejects.toMatchObject({ code: 'invalid_token' });
  });

  it('matches the e-mail address without regard to case and surrounding spaces', async () => {
    const user = await createAccount(server);

    const response = await postSignIn(server, ` ${user.email.toUpperCase()} `);

    expect(response.status).toBe(200);
  });

  it('matches a password in another Unicode normal form', async () => {
    const password = 'أحمد-café-2027';
    const user = await createAccount(server, { passwordHash: await hashPassword(password) });

    const response = await postSignIn(server, user.email, password.normalize('NFD'));

    expect(response.status).toBe(200);
  });

  it('gives a wrong password and an unknown address the same reply', async () => {
    const user = await createAccount(server);

    const wrongPassword = await postSignIn(server, user.email, 'wrong password');
    const unknownAddress = await postSignIn(server, 'unknown@example.com');

    expect(wrongPassword.body).toMatchObject({ status: 401, code: 'invalid_credentials' });
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  it('rejects an invited user who has not set a password', async () => {
    const user = await createAccount(server, { passwordHash: null });

    const { body } = await postSignIn(server, user.email);

    expect(body.code).toBe('invalid_credentials');
  });

  it('reports a disabled account when the password is right', async () => {
    const user = await createAccount(server, { disabledAt: server.clock.now() });

    const { body } = await postSignIn(server, user.email);

    expect(body).toMatchObject({ status: 403, code: 'account_disabled' });
  });

  it('does not reveal a disabled account when the password is wrong', async () => {
    const user = await createAccount(server, { disabledAt: server.clock.now() });

    const { body } = await postSignIn(server, user.email, 'wrong password');

    expect(body.code).toBe('invalid_credentials');
  });
});
