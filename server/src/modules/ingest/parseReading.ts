import { MINUTE_MS } from '../../clock.js';
import type { ReadingValues } from '../alertEngine/rules/types.js';
import { roundToHundredths } from '../sensor/sensorState.js';
import {
  uploadedReadingSchema,
  type FieldRejectionReason,
  type RejectionReason,
} from './ingest.schemas.js';

const EARLIEST_TIME = Date.parse('2020-01-01T00:00:00Z');
const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;
const OPTIONAL_FIELDS = ['humidity', 'battery', 'signal'] as const;

export type ParsedReading =
  | { values: ReadingValues; fieldReasons: FieldRejectionReason[] }
  | { values: null; reason: RejectionReason };

function rejectReading(reason: RejectionReason): ParsedReading {
  return { values: null, reason };
}

/** `input` is any JSON value. An invalid optional field becomes null. */
export function parseReading(input: unknown, now: number): ParsedReading {
  const { data, error } = uploadedReadingSchema.safeParse(input);
  if (error) {
    const findIssue = (field?: string): (typeof error.issues)[number] | undefined =>
      error.issues.find(({ path }) => path[0] === field);
    if (findIssue(undefined)) return rejectReading('not_an_object');
    if (findIssue('at')) return rejectReading('invalid_time');
    const temperatureIssue = findIssue('temperature');
    if (temperatureIssue?.code === 'invalid_type') return rejectReading('invalid_temperature');
    if (temperatureIssue) return rejectReading('temperature_fault');

    const invalidFields = OPTIONAL_FIELDS.filter(findIssue);
    const nullFields = Object.fromEntries(invalidFields.map(field => [field, null]));
    const parsed = parseReading(Object.assign({}, input, nullFields), now);
    const fieldReasons = invalidFields.map(field => `invalid_${field}` as const);
    return parsed.values ? { values: parsed.values, fieldReasons } : parsed;
  }

  const at = Date.parse(data.at);
  if (at < EARLIEST_TIME) return rejectReading('time_too_old');
  if (at > now + MAX_CLOCK_LEAD_MS) return rejectReading('time_in_future');
  const { humidity = null, battery = null, signal = null } = data;
  return {
    values: {
      at,
      temperature: roundToHundredths(data.temperature),
      humidity: humidity === null ? null : roundToHundredths(humidity),
      battery,
      signal,
    },
    fieldReasons: [],
  };
}
