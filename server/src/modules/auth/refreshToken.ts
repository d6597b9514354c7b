import { createHmac } from 'node:crypto';
import { idSchema } from '../../http/common.schemas.js';
import { generateSecretToken } from '../../secretToken.js';

// A refresh token is "<session id>.<secret>". The id lets the server recognise an outdated token.

export function generateRefreshToken(sessionId: string): string {
  return `${sessionId}.${generateSecretToken()}`;
}

/** Deterministic, so that a repeated or concurrent refresh gets the same token as the first. */
export function deriveNextRefreshToken(sessionId: string, token: string, secret: string): string {
  return `${sessionId}.${createHmac('sha256', secret).update(`refresh:${token}`).digest('hex')}`;
}

export function parseSessionId(refreshToken: string): string | undefined {
  return idSchema.safeParse(refreshToken.split('.')[0]).data;
}
