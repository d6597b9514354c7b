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

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `Set it to a URL such as ${example}` });
}

const publicUrlSchema = createUrlSchema(/^https?$/, 'https://frostline.example.com').transform(
  url => url.replace(/\/+$/, '')
);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://USER:PASSWORD@HOST:PORT/DATABASE'),
});

export const mailSettingsSchema = z.object({
  PUBLIC_URL: publicUrlSchema,
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://USER:PASSWORD@HOST:465'),
  MAIL_FROM: z.string('Set it to a sender such as Frostline <alerts@example.com>').includes('@'),
});

/** What startServer needs. The mail settings are optional, because the entry hands in the mailer. */
export const configSchema = databaseSettingsSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  ...mailSettingsSchema.partial({ SMTP_URL: true, MAIL_FROM: true }).shape,
  TRUST_PROXY: trustedProxiesSchema.default([]),
  JWT_SECRET: z.string('Set it to 32 or more random characters').min(32),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_TOPIC: z.string().optional(),
});

export const productionConfigSchema = configSchema.extend({
  ...mailSettingsSchema.shape,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export type Config = z.output<typeof configSchema>;

/**
 * Validates environment variables, of which an empty one counts as unset. The error names each
 * invalid one, and never its value.
 */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv
): z.output<Schema> {
  const settings = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(settings));
  if (result.success) return result.data;
  const causes = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid settings. ${causes.join('; ')}`);
}
