import { z } from 'zod';
import { defineContract } from '../../http/contract.js';
import { deviceTokenSchema } from '../device/device.schemas.js';
import { emailSchema, userSchema } from '../user/user.schemas.js';

const refreshTokenSchema = z.string().min(1).max(200);

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export const authContracts = {
  signIn: defineContract({
    operationId: 'signIn',
    method: 'post',
    path: '/auth/login',
    summary: 'Exchange an e-mail address and a password for tokens',
    authentication: 'none',
    body: z.object({ email: emailSchema, password: z.string().min(1).max(200) }),
    status: 200,
    response: sessionSchema,
    problems: ['invalid_credentials', 'account_disabled', 'rate_limited'],
  }),
  refreshSession: defineContract({
    operationId: 'refreshSession',
    method: 'post',
    path: '/auth/refresh',
    summary: 'Rotate the tokens. A request whose reply was lost can be repeated',
    authentication: 'none',
    body: z.object({ refreshToken: refreshTokenSchema }),
    status: 200,
    response: sessionSchema,
    problems: ['invalid_token', 'account_disabled'],
  }),
  signOut: defineContract({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/logout',
    summary: "Revoke the refresh token and unregister its user's device token",
    authentication: 'none',
    body: z.object({ refreshToken: refreshTokenSchema, deviceToken: deviceTokenSchema.optional() }),
    status: 204,
  }),
  requestPasswordReset: defineContract({
    operationId: 'requestPasswordReset',
    method: 'post',
    path: '/auth/forgot',
    summary: 'Send a password link. The reply is the same for an unknown address',
    authentication: 'none',
    body: z.object({ email: emailSchema }),
    status: 202,
    problems: ['rate_limited'],
  }),
};
