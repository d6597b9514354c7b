import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../../src/clock.js';
import { createAuthRateLimiter } from '../../../src/modules/auth/authRateLimiter.js';
import { RateLimit } from '../../../src/modules/auth/rateLimit.entity.js';
import { createAccount, PASSWORD, postSignIn } from '../../support/accounts.js';
import { useTestServer, type TestServer } from '../../support/testServer.js';

const USER_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '198.51.100.1';

function signInFrom(server: TestServer, address: string, email: string, password = PASSWORD) {
  return postSignIn(server, email, password).set('X-Forwarded-For', address);
}

async function failSignIns(server: TestServer, address: string, email: string, count: number) {
  for (let index = 0; index < count; index++) await signInFrom(server, address, email, 'wrong');
}

describe('sign-in rate limits', () => {
  const server = useTestServer({ TRUST_PROXY: 'loopback' });
  beforeEach(() => server.manager.clear(RateLimit));
  afterEach(() => vi.restoreAllMocks());

  /** Fails through a second limiter, as another server on the same database would. */
  async function failOnOtherServer(emails: string[]) {
    const limiter = createAuthRateLimiter(server.context.dataSource);
    await Promise.allSettled(
      emails.map(email =>
        limiter.limitSignIn({ email, address: USER_ADDRESS }, () => Promise.reject())
      )
    );
  }

  const guessedEmails = Array.from({ length: 100 }, (_, index) => `guess${index}@example.com`);

  it('blocks a client after 10 failures, with Retry-After', async () => {
    const { email } = await createAccount(server);
    await failSignIns(server, USER_ADDRESS, email, 10);

    const response = await signInFrom(server, USER_ADDRESS, email);

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('lifts the block after 15 min', async () => {
    const { email } = await createAccount(server);
    await failSignIns(server, USER_ADDRESS, email, 10);
    // rate-limiter-flexible reads Date.now(), not the server's clock.
    const laterTime = Date.now() + 15 * MINUTE_MS;
    vi.spyOn(Date, 'now').mockReturnValue(laterTime);

    expect((await signInFrom(server, USER_ADDRESS, email)).status).toBe(200);
  });

  it('clears the failures with a successful sign-in', async () => {
    const { email } = await createAccount(server);
    await failSignIns(server, USER_ADDRESS, email, 9);
    await signInFrom(server, USER_ADDRESS, email).expect(200);
    await failSignIns(server, USER_ADDRESS, email, 9);

    expect((await signInFrom(server, USER_ADDRESS, email)).status).toBe(200);
  });

  it('counts concurrent attempts', async () => {
    const responses = await Promise.all(
      Array.from({ length: 15 }, () => signInFrom(server, OTHER_ADDRESS, 'a@example.com'))
    );

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  });

  it('counts failures on another server', async () => {
    const { email } = await createAccount(server);
    await failOnOtherServer(Array(10).fill(email));

    expect((await signInFrom(server, USER_ADDRESS, email)).status).toBe(429);
  });

  it('does not block a user after failures from another address', async () => {
    const { email } = await createAccount(server);
    await failSignIns(server, OTHER_ADDRESS, email, 11);

    expect((await signInFrom(server, USER_ADDRESS, email)).status).toBe(200);
  });

  it('does not block another user at the address of a blocked client', async () => {
    const { email } = await createAccount(server);
    await failOnOtherServer(Array(150).fill('blocked@example.com'));

    expect((await signInFrom(server, USER_ADDRESS, email)).status).toBe(200);
  });

  it('blocks new clients at an address after 100 failures', async () => {
    const { email } = await createAccount(server);
    await failOnOtherServer(guessedEmails);

    expect((await signInFrom(server, USER_ADDRESS, email)).status).toBe(429);
  });

  it('admits a user who has signed in from a blocked address before', async () => {
    const { email } = await createAccount(server);
    await signInFrom(server, USER_ADDRESS, email);
    await failOnOtherServer(guessedEmails);

    expect((await signInFrom(server, USER_ADDRESS, email)).status).toBe(200);
  });
});

describe('without TRUST_PROXY', () => {
  const server = useTestServer();

  it('ignores X-Forwarded-For', async () => {
    const { email } = await createAccount(server);
    await failSignIns(server, OTHER_ADDRESS, email, 10);

    expect((await signInFrom(server, USER_ADDRESS, email)).status).toBe(429);
  });
});
