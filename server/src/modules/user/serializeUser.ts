import type { z } from 'zod';
import type { User } from './user.entity.js';
import { userSchema } from './user.schemas.js';

/** Returns the fields that may leave the server. The schema drops the password hash. */
export function serializeUser(user: User): z.output<typeof userSchema> {
  return userSchema.parse(user);
}
