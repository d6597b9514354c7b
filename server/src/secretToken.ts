import { hash, randomBytes } from 'node:crypto';

/**
 * Returns 256 random bits, for a device key, a refresh token or a password link. In hexadecimal,
 * because a spreadsheet reads a device key that starts with "-" as a formula.
 */
export function generateSecretToken(): string {
  return randomBytes(32).toString('hex');
}

/** The database holds only this hash. A fast hash is enough, because the token is random. */
export function hashSecretToken(token: string): string {
  return hash('sha256', token);
}
