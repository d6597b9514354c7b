import { z } from 'zod';
import { localeSchema, timeZoneSchema } from '../../http/common.schemas.js';
import { defineContract } from '../../http/contract.js';

/** FCM and APNs tokens both fit this alphabet. The APNs token becomes part of a URL path. */
export const deviceTokenSchema = z.string().regex(/^[\w:-]{1,1024}$/);

const platformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.output<typeof platformSchema>;

const apnsEnvironmentSchema = z.enum(['production', 'development']);
export type ApnsEnvironment = z.output<typeof apnsEnvironmentSchema>;

const deviceRegistrationSchema = z
  .object({
    token: deviceTokenSchema,
    platform: platformSchema,
    // An unknown locale or time zone must not leave a phone without alarms.
    locale: z
      .string()
      .max(64)
      .describe('A language tag, such as ar-EG. A language other than Arabic gives English')
      .transform(tag => localeSchema.catch('en').parse(tag.toLowerCase().split(/[-_]/)[0])),
    timeZone: z
      .string()
      .max(64)
      .default('UTC')
      .transform(name => timeZoneSchema.safeParse(name).data ?? 'UTC'),
    allowsCriticalAlerts: z.boolean().default(false),
    apnsEnvironment: apnsEnvironmentSchema.default('production'),
  })
  .meta({ id: 'DeviceRegistration' });

export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;

export const deviceContracts = {
  registerDevice: defineContract({
    operationId: 'registerDevice',
    method: 'post',
    path: '/devices',
    summary: 'Register or update the push token of a phone',
    authentication: 'accessToken',
    body: deviceRegistrationSchema,
    status: 204,
  }),
  requestTestAlarm: defineContract({
    operationId: 'requestTestAlarm',
    method: 'post',
    path: '/devices/test-alarm',
    summary: "Send a test alarm to one of the user's phones after 10 s",
    authentication: 'accessToken',
    body: z.object({ deviceToken: deviceTokenSchema }),
    status: 202,
    problems: ['not_found', 'rate_limited'],
  }),
};
