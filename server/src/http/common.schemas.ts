import { z } from 'zod';

export const idSchema = z.uuid();

export const idParamsSchema = z.object({ id: idSchema });

/** A time in a response. JSON.stringify writes it in ISO 8601, in UTC. */
export const timeSchema = z.date();

const EARLIEST_TIME = new Date('2000-01-01T00:00:00Z');
const LATEST_TIME = new Date('2200-01-01T00:00:00Z');

/** A time in a request: ISO 8601 with an offset. */
export const timeInputSchema = z.iso
  .datetime({
    offset: true,
    error:
      'Must be an ISO 8601 time with an offset, such as 2027-01-10T11:30:00Z. In a URL, write + as %2B',
  })
  .transform(text => new Date(text))
  .refine(time => time >= EARLIEST_TIME && time < LATEST_TIME, 'Year must be 2000 to 2199');

/** PostgreSQL cannot store NUL in text. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(text => !text.includes('\0'), 'Must not contain a NUL character');
}

export const localeSchema = z.enum(['en', 'ar']).meta({ id: 'Locale' });
export type Locale = z.output<typeof localeSchema>;

export const pageQueryShape = {
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
  pageSize: z.coerce.number().int().min(1).max(500).default(50),
};

export const pageShape = { page: z.int(), pageSize: z.int(), totalCount: z.int() };

function isTimeZoneName(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZoneName, 'Must be an IANA time zone name, such as Africa/Cairo');
