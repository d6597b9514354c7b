import type { Request } from 'express';
import type { ServerContext } from '../../context.js';
import { getBearerToken } from '../../http/getBearerToken.js';
import { ProblemError } from '../../http/problem.js';
import { User } from '../user/user.entity.js';
import type { Role } from '../user/user.schemas.js';
import { verifyAccessToken } from './accessToken.js';

export function assertUserEnabled(user: User): void {
  if (user.disabledAt) throw new ProblemError('account_disabled', 'The account is disabled.');
}

/** Reads the user on each request, so that disabling or a new role takes effect at once. */
export async function authenticateUser(
  { config, clock, dataSource }: ServerContext,
  request: Request,
  allowedRoles?: readonly Role[]
): Promise<User> {
  const userId = await verifyAccessToken(getBearerToken(request), config.JWT_SECRET, clock.now());
  const user = await dataSource.manager.findOneBy(User, { id: userId });
  if (!user) throw new ProblemError('invalid_token', 'The user of the access token is unknown.');
  assertUserEnabled(user);
  if (allowedRoles && !allowedRoles.includes(user.role)) {
    throw new ProblemError('forbidden', `The route requires role ${allowedRoles.join(' or ')}.`);
  }
  return user;
}
