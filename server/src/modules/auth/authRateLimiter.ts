import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../clock.js';
import { ProblemError } from '../../http/problem.js';
import { hashSecretToken } from '../../secretToken.js';

/**
 * An e-mail address used from a client address. No limit blocks an e-mail address as such, because
 * another client could then lock its user out.
 */
export interface AuthClient {
  email: string;
  address: string;
}

export interface AuthRateLimiter {
  /** Runs `attemptSignIn` unless the client has failed too often. Only failures count. */
  limitSignIn<Result>(client: AuthClient, attemptSignIn: () => Promise<Result>): Promise<Result>;

  /** Returns false when `email` has reached its hourly limit of links. Those links remain valid. */
  limitPasswordReset(client: AuthClient): Promise<boolean>;
}

/** Hashed, to fit the key column and to store no address. */
function createKey(...parts: string[]): string {
  return hashSecretToken(parts.join(' '));
}

async function consumePoint(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / SECOND_MS));
    throw new ProblemError('rate_limited', `Too many attempts. Retry in ${retryAfterSeconds} s.`, {
      retryAfterSeconds,
    });
  }
}

/** The counters are in PostgreSQL, so that all servers share them. */
export function createAuthRateLimiter(dataSource: DataSource): AuthRateLimiter {
  const createLimiter = (
    keyPrefix: string,
    points: number,
    windowMs: number
  ): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: dataSource,
      storeType: 'typeorm',
      tableName: 'rate_limit',
      tableCreated: true,
      keyPrefix,
      points,
      duration: windowMs / SECOND_MS,
    });
  const signInsByClient = createLimiter('sign_in_client', 10, 15 * MINUTE_MS);
  const signInsByAddress = createLimiter('sign_in_address', 100, 15 * MINUTE_MS);
  const knownClients = createLimiter('known_client', 1, 90 * DAY_MS);
  const resetsByClient = createLimiter('reset_client', 5, HOUR_MS);
  const resetsByAddress = createLimiter('reset_address', 100, HOUR_MS);
  const resetsByEmail = createLimiter('reset_email', 10, HOUR_MS);

  return {
    async limitSignIn({ email, address }, attemptSignIn) {
      const clientKey = createKey(email, address);
      // Consumed before the attempt, so that concurrent guesses count too.
      await consumePoint(signInsByClient, clientKey);
      // Failures of others at a shared address never block a user who has signed in from it.
      const isKnownClient = (await knownClients.get(clientKey)) !== null;
      if (!isKnownClient) await consumePoint(signInsByAddress, createKey(address));

      const result = await attemptSignIn();

      await signInsByClient.delete(clientKey);
      await knownClients.set(clientKey, 1, knownClients.duration);
      if (!isKnownClient) await signInsByAddress.reward(createKey(address));
      return result;
    },

    async limitPasswordReset({ email, address }) {
      await consumePoint(resetsByClient, createKey(email, address));
      await consumePoint(resetsByAddress, createKey(address));
      const { consumedPoints } = await resetsByEmail.penalty(createKey(email));
      return consumedPoints <= resetsByEmail.points;
    },
  };
}
