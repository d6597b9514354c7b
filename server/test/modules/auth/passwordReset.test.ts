import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { AuditEntry } from '../../../src/modules/audit/auditEntry.entity.js';
import { User } from '../../../src/modules/user/user.entity.js';
import {
  createAccount,
  getLinkPath,
  postNewPassword,
  postRefresh,
  postSignIn,
} from '../../support/accounts.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer({ TRUST_PROXY: 'loopback' });
const NEW_PASSWORD = 'a new passphrase';

function postForgot(email: string) {
  return server.createClient().post('/auth/forgot').send({ email });
}

async function requestLink(user: User) {
  await postForgot(user.email).expect(202);
  await server.context.backgroundTasks.waitUntilIdle();
  return getLinkPath(server.sentMails.at(-1)?.text);
}

function getPage(linkPath: string) {
  return server.createClient().get(linkPath);
}

describe('POST /auth/forgot', () => {
  it('sends the user a link under PUBLIC_URL', async () => {
    const user = await createAccount(server);

    await requestLink(user);

    expect(server.sentMails).toMatchObject([
      {
        to: user.email,
        text: expect.stringContaining('https://frostline.example.com/auth/password?'),
      },
    ]);
  });

  it("writes the e-mail in the user's language", async () => {
    await requestLink(await createAccount(server, { locale: 'ar' }));
    expect(server.sentMails[0]?.subject).toContain('كلمة المرور');
  });

  it('lays an Arabic e-mail out from right to left', async () => {
    await requestLink(await createAccount(server, { locale: 'ar' }));
    expect(server.sentMails[0]?.html).toContain('dir="rtl"');
  });

  it("escapes the user's name in the e-mail", async () => {
    await requestLink(await createAccount(server, { displayName: '<b>R&D</b>' }));

    expect(server.sentMails[0]?.html).toContain('&lt;b&gt;R&amp;D');
  });

  it('accepts an unknown address and sends nothing', async () => {
    await postForgot('unknown@example.com').expect(202, '');
    await server.context.backgroundTasks.waitUntilIdle();

    expect(server.sentMails).toEqual([]);
  });

  it('accepts a disabled account and sends nothing', async () => {
    const user = await createAccount(server, { disabledAt: server.clock.now() });

    await postForgot(user.email).expect(202, '');
    await server.context.backgroundTasks.waitUntilIdle();

    expect(server.sentMails).toEqual([]);
  });

  it('replies while the mail server hangs', async () => {
    const user = await createAccount(server);
    const pendingSend = new Promise<void>(resolve => onTestFinished(() => resolve()));
    const send = vi.spyOn(server.context.mailer, 'send').mockReturnValueOnce(pendingSend);

    await postForgot(user.email).expect(202);

    await vi.waitFor(
      () => expect(send).toHaveBeenCalledWith(expect.objectContaining({ to: user.email })),
      30_000
    );
  });

  it('logs a failure of the mail server', async () => {
    const user = await createAccount(server);
    const error = new Error('554 Rejected');
    vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(error);
    const logError = vi.spyOn(server.context.logger, 'error').mockImplementationOnce(() => {});

    await postForgot(user.email).expect(202);
    await server.context.backgroundTasks.waitUntilIdle();

    expect(logError).toHaveBeenCalledWith({ err: error }, 'Password reset e-mail failed');
  });

  it("rejects a client's sixth request in an hour", async () => {
    for (let index = 0; index < 5; index++) await postForgot('sixth@example.com').expect(202);

    expect((await postForgot('sixth@example.com')).body.code).toBe('rate_limited');
  });

  it('sends one mailbox at most 10 links an hour', async () => {
    const user = await createAccount(server);

    for (let index = 0; index < 12; index++) {
      await postForgot(user.email).set('X-Forwarded-For', `192.0.2.${index}`).expect(202);
    }
    await server.context.backgroundTasks.waitUntilIdle();

    expect(server.sentMails).toHaveLength(10);
  });
});

describe('the password page', () => {
  it('replaces the password', async () => {
    const user = await createAccount(server);

    await postNewPassword(server, await requestLink(user), NEW_PASSWORD).expect(
      200,
      /Password saved/
    );

    expect((await postSignIn(server, user.email, NEW_PASSWORD)).status).toBe(200);
    expect((await postSignIn(server, user.email)).status).toBe(401);
  });

  it("revokes the user's refresh tokens", async () => {
    const user = await createAccount(server);
    const { body } = await postSignIn(server, user.email);

    await postNewPassword(server, await requestLink(user), NEW_PASSWORD);

    expect((await postRefresh(server, body.refreshToken)).status).toBe(401);
  });

  it('records the change in the audit log', async () => {
    const user = await createAccount(server);

    await postNewPassword(server, await requestLink(user), NEW_PASSWORD);

    expect(await server.manager.findBy(AuditEntry, { subjectId: user.id })).toMatchObject([
      { actor: user.email, action: 'set-password' },
    ]);
  });

  it('accepts only one of several concurrent submissions', async () => {
    const linkPath = await requestLink(await createAccount(server));

    const responses = await Promise.all(
      [1, 2, 3].map(() => postNewPassword(server, linkPath, NEW_PASSWORD))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
  });

  it("invalidates the user's other links", async () => {
    const user = await createAccount(server);
    const [firstLink, secondLink] = [await requestLink(user), await requestLink(user)];

    await postNewPassword(server, firstLink, NEW_PASSWORD).expect(200);

    expect((await getPage(secondLink)).status).toBe(410);
  });

  it('can be opened repeatedly before the password is set', async () => {
    const linkPath = await requestLink(await createAccount(server));
    await getPage(linkPath);

    expect((await getPage(linkPath)).text).toContain('Save password');
  });

  it('expires after one hour', async () => {
    const linkPath = await requestLink(await createAccount(server));

    server.clock.advanceMinutes(59);
    expect((await getPage(linkPath)).status).toBe(200);
    server.clock.advanceMinutes(1);
    expect((await postNewPassword(server, linkPath, NEW_PASSWORD)).status).toBe(410);
  });

  it('rejects the link of a user who was disabled', async () => {
    const user = await createAccount(server);
    const linkPath = await requestLink(user);
    await server.manager.update(User, user.id, { disabledAt: server.clock.now() });

    expect((await postNewPassword(server, linkPath, NEW_PASSWORD)).status).toBe(410);
  });

  it.each([
    [7, 'Use at least 8 characters.'],
    [201, 'Use at most 200 characters.'],
  ])('explains why a password of %i characters is refused', async (length, message) => {
    const linkPath = await requestLink(await createAccount(server));
    const response = await postNewPassword(server, linkPath, 'x'.repeat(length));
    expect(response.text).toContain(message);
  });

  it.each([7, 201])('keeps the link valid after a password of %i characters', async length => {
    const linkPath = await requestLink(await createAccount(server));
    await postNewPassword(server, linkPath, 'x'.repeat(length));
    expect((await getPage(linkPath)).status).toBe(200);
  });

  it("is in the user's language", async () => {
    const linkPath = await requestLink(await createAccount(server, { locale: 'ar' }));
    expect((await getPage(linkPath)).text).toContain('<html lang="ar" dir="rtl">');
  });

  it("says in the user's language that a link has expired", async () => {
    const linkPath = await requestLink(await createAccount(server, { locale: 'ar' }));
    server.clock.advanceMinutes(60);
    expect((await getPage(linkPath)).text).toContain('لم يعد هذا الرابط صالحًا');
  });

  it('keeps the token out of referrers and caches', async () => {
    const { headers } = await getPage(await requestLink(await createAccount(server)));

    expect(headers).toMatchObject({
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
  });

  it('has a content security policy that works over plain HTTP', async () => {
    const { headers } = await getPage(await requestLink(await createAccount(server)));

    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  it('serves every asset that it refers to', async () => {
    const { text } = await getPage(await requestLink(await createAccount(server)));
    const assetPaths = text.match(/assets\/[^"]+/g) ?? [];

    const responses = await Promise.all(assetPaths.map(path => getPage(`/auth/${path}`)));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });

  it.each(['', '?token=unknown', '?token=a&token=b&lang=%00'])(
    'treats the query %j as an invalid link',
    async query => {
      expect((await getPage(`/auth/password${query}`)).text).toContain('This link no longer works');
    }
  );
});
