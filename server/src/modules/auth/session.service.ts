import { randomUUID } from 'node:crypto';
import { LessThan, type EntityManager } from 'typeorm';
import type { z } from 'zod';
import { DAY_MS } from '../../clock.js';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { hashSecretToken } from '../../secretToken.js';
import { Device } from '../device/device.entity.js';
import { serializeUser } from '../user/serializeUser.js';
import { User } from '../user/user.entity.js';
import { signAccessToken } from './accessToken.js';
import type { sessionSchema } from './auth.schemas.js';
import { assertUserEnabled } from './authenticateUser.js';
import { verifyPassword } from './password.js';
import { deriveNextRefreshToken, generateRefreshToken, parseSessionId } from './refreshToken.js';
import { Session } from './session.entity.js';

type SessionReply = z.output<typeof sessionSchema>;

/** Long, because an app that was closed for months must open straight into a ringing alert. */
const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;

function getExpiryTime(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
}

async function createSessionReply(
  { config, clock }: ServerContext,
  user: User,
  refreshToken: string
): Promise<SessionReply> {
  const accessToken = await signAccessToken(user.id, config.JWT_SECRET, clock.now());
  return { accessToken, refreshToken, user: serializeUser(user) };
}

/** Returns the first refresh token of the new session. */
export async function createSession(
  manager: EntityManager,
  userId: string,
  now: Date
): Promise<string> {
  const purgeBefore = new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
  await manager.delete(Session, { userId, expiresAt: LessThan(purgeBefore) });

  const id = randomUUID();
  const refreshToken = generateRefreshToken(id);
  const tokenHash = hashSecretToken(refreshToken);
  await manager.insert(Session, { id, userId, tokenHash, expiresAt: getExpiryTime(now) });
  return refreshToken;
}

export async function signIn(
  context: ServerContext,
  email: string,
  password: string
): Promise<SessionReply> {
  const { manager } = context.dataSource;
  const user = await manager.findOneBy(User, { email });
  const isPasswordValid = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isPasswordValid) {
    throw new ProblemError('invalid_credentials', 'The e-mail address or the password is wrong.');
  }
  assertUserEnabled(user);
  const refreshToken = await createSession(manager, user.id, context.clock.now());
  return createSessionReply(context, user, refreshToken);
}

async function lockSession(manager: EntityManager, refreshToken: string): Promise<Session | null> {
  const id = parseSessionId(refreshToken);
  if (!id) return null;
  return manager.findOne(Session, { where: { id }, lock: { mode: 'pessimistic_write' } });
}

export async function refreshSession(
  context: ServerContext,
  refreshToken: string
): Promise<SessionReply> {
  const now = context.clock.now();
  const tokenHash = hashSecretToken(refreshToken);
  const reply = await context.dataSource.transaction(async manager => {
    const session = await lockSession(manager, refreshToken);
    if (!session || session.expiresAt <= now) return null;
    if (tokenHash !== session.tokenHash && tokenHash !== session.previousTokenHash) {
      // Reuse of a rotated token shows that two clients hold it, so the session is revoked.
      await manager.update(Session, session.id, { expiresAt: now });
      return null;
    }
    const user = await manager.findOneByOrFail(User, { id: session.userId });
    assertUserEnabled(user);
    const nextToken = deriveNextRefreshToken(session.id, refreshToken, context.config.JWT_SECRET);
    await manager.update(Session, session.id, {
      tokenHash: hashSecretToken(nextToken),
      previousTokenHash: tokenHash,
      expiresAt: getExpiryTime(now),
    });
    return createSessionReply(context, user, nextToken);
  });
  if (!reply) throw new ProblemError('invalid_token', 'The refresh token is invalid or expired.');
  return reply;
}

/** Accepts an outdated or revoked token too, because the phone must stop ringing in any case. */
export async function signOut(
  { dataSource }: ServerContext,
  refreshToken: string,
  deviceToken: string | undefined
): Promise<void> {
  await dataSource.transaction(async manager => {
    const session = await lockSession(manager, refreshToken);
    if (!session) return;
    await manager.delete(Session, session.id);
    if (deviceToken) await manager.delete(Device, { token: deviceToken, userId: session.userId });
  });
}

/** Keeps the rows, so that a later sign-out can still unregister its device. */
export async function revokeSessions(
  manager: EntityManager,
  userId: string,
  now: Date
): Promise<void> {
  await manager.update(Session, { userId }, { expiresAt: now });
}
