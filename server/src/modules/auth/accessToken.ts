import { errors, jwtVerify, SignJWT } from 'jose';
import { MINUTE_MS } from '../../clock.js';
import { ProblemError } from '../../http/problem.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export function signAccessToken(userId: string, secret: string, now: Date): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(secret));
}

/** Returns the id of the token's user. */
export async function verifyAccessToken(token: string, secret: string, now: Date): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(token, Buffer.from(secret), {
      algorithms: ['HS256'],
      requiredClaims: ['sub', 'exp'],
      currentDate: now,
    });
    return payload.sub;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ProblemError('invalid_token', 'The access token is invalid or expired.');
  }
}
