import { z } from 'zod';
import { MINUTE_MS } from '../../clock.js';
import { roundToHundredths } from '../sensor/sensorState.js';
import {
  uploadedReadingSchema,
  type FieldRejectionReason,
  type RejectionReason,
} from './ingest.schemas.js';
import type { ValidReading } from './upload.js';

const EARLIEST_TIME = Date.parse('2020-01-01T00:00:00Z');
const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;
const OPTIONAL_FIELDS = ['humidity', 'battery', 'signal'] as const;

const compiledReadingSchema = z.compile(uploadedReadingSchema);

/** Returns null when the issues concern only optional fields. */
function getRejectionReason({ issues }: z.ZodError): RejectionReason | null {
  if (issues.some(({ path }) => path.length === 0)) return 'not_an_object';
  if (issues.some(({ path }) => path[0] === 'at')) return 'invalid_time';
  const temperatureIssue = issues.find(({ path }) => path[0] === 'temperature');
  if (!temperatureIssue) return null;
  return temperatureIssue.code === 'invalid_type' ? 'invalid_temperature' : 'temperature_fault';
}

function parseWithoutInvalidFields(
  input: unknown,
  { issues }: z.ZodError,
  sensorId: string,
  now: number
): ValidReading | RejectionReason {
  const fields = OPTIONAL_FIELDS.filter(field => issues.some(({ path }) => path[0] === field));
  const nullFields = Object.fromEntries(fields.map(field => [field, null]));
  const reading = parseReading(Object.assign({}, input, nullFields), sensorId, now);
  const fieldReasons = fields.map((field): FieldRejectionReason => `invalid_${field}`);
  return typeof reading === 'string' ? reading : { ...reading, fieldReasons };
}

/** `input` is any JSON value. An invalid optional field becomes null. */
export function parseReading(
  input: unknown,
  sensorId: string,
  now: number
): ValidReading | RejectionReason {
  const { data, error } = compiledReadingSchema.safeParse(input);
  if (error) {
    return getRejectionReason(error) ?? parseWithoutInvalidFields(input, error, sensorId, now);
  }

  const at = Date.parse(data.at);
  if (at < EARLIEST_TIME) return 'time_too_old';
  if (at > now + MAX_CLOCK_LEAD_MS) return 'time_in_future';
  const { temperature, humidity = null, battery = null, signal = null } = data;
  return {
    sensorId,
    at,
    temperature: roundToHundredths(temperature),
    humidity: humidity === null ? null : roundToHundredths(humidity),
    battery,
    signal,
  };
}
