import { z } from 'zod';

const trustedProxiesSchema = z
  .string()
  .transform(list => list.split(',').map(entry => entry.trim()))
  .pipe(
    z.array(
      z.union(
        [
          z.enum(['loopback', 'linklocal', 'uniquelocal']),
          z.ipv4(),
          z.ipv6(),
          z.cidrv4(),
          z.cidrv6(),
        ],
        'Must be an IP address, a CIDR range, loopback, linklocal or uniquelocal'
      )
    )
  );

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const configSchema = databaseSettingsSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  TRUST_PROXY: trustedProxiesSchema.default([]),
  JWT_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_TOPIC: z.string().optional(),
});

export type Config = z.output<typeof configSchema>;

/** Validates environment variables. The error names each invalid one, and never its value. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const causes = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid settings. ${causes.join('; ')}`);
}
