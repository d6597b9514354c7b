import fc from 'fast-check';
import { DAY_MS } from '../../src/clock.js';
import { TEST_START_TIME } from '../support/testClock.js';
import type { Field } from './openApi.js';

/** A fixed seed makes a failure repeatable. Change it locally to try other values. */
const SEED = 20270110;
const RANDOM_RUN_COUNT = 25;

/** One test makes about 100 requests, each of which may hash a password. */
export const PROPERTY_TEST_OPTIONS = { timeout: 180_000 };

/** Runs a property with each of `examples`, then with generated values. */
export function createRunParameters<Value>(examples: Value[] = []): fc.Parameters<[Value]> {
  const numRuns = examples.length + RANDOM_RUN_COUNT;
  return { seed: SEED, numRuns, examples: examples.map(example => [example]) };
}

const NESTING_DEPTH = 50_000;

const ODD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'abc\0def',
    'abc\ud800',
    '\udfffabc',
    'a\r\nb: c',
    '\u202eabc',
    '🧊'.repeat(300),
  ],
  ...['a\'b"c\\', '%_%', '{a,b}', '$1', '__proto__', 'constructor', 'null', 'x'.repeat(5000)],
  ...['a\0@example.com', '00000000-0000-0000-0000-000000000000', ',,,'],
  ...['0', '-1', '1.5', '1000001', '2147483648', '9'.repeat(30), '1e999', 'NaN', '٣'],
  ...['2027-02-30T00:00:00Z', '2027-01-10T24:00:00Z', '2027-01-10T12:00:00', '2027-01-10'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '+275760-09-13T00:00:00Z', 'infinity'],
  ...['2027-01-10T12:00:00+23:59', '2027-01-10T12:00:00-99:00', '2027-01-10T12:00:00.123456789Z'],
  ...['Mars/Olympus', '+02:00', 'utc', 'Etc/GMT-14', 'EST', 'Factory', 'africa/cairo'],
];

export const textArbitrary = fc.string({ unit: 'binary', maxLength: 40 });

export const DEEPLY_NESTED_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);

/** JSON texts, because JSON.stringify cannot write them all. */
export const ODD_JSON_VALUES = [
  ...ODD_TEXTS.map(text => JSON.stringify(text)),
  ...['null', 'true', '-0', '1.5', '1e999', '1e300', '-1e-300', '[]', '[null]', '{}'],
  ...['{"__proto__":{"a":1}}', '{"toString":1,"toJSON":1}', '{"length":1e9}'],
  JSON.stringify('x'.repeat(500_000)),
  DEEPLY_NESTED_JSON,
];

/** URLSearchParams replaces a lone surrogate, where encodeURIComponent throws. */
export function encodeUrlValue(text: string): string {
  return new URLSearchParams({ text }).toString().slice('text='.length).replaceAll('+', '%20');
}

/** Percent-encoded. The last are a cut sequence, invalid UTF-8 and an encoded lone surrogate. */
export const ODD_URL_VALUES = [...ODD_TEXTS.map(encodeUrlValue), '%E0%A4%A', '%FF', '%ED%A0%80'];

function createTimeArbitrary(radiusMs: number) {
  const time = TEST_START_TIME.getTime();
  return fc
    .integer({ min: time - radiusMs, max: time + radiusMs })
    .map(ms => new Date(ms).toISOString());
}

/** Values that the field's schema allows, or undefined for a field that must name a record. */
export function createAllowedArbitrary({ name, schema }: Field): fc.Arbitrary<unknown> | undefined {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer') return fc.integer({ min: schema.minimum, max: schema.maximum });
  if (schema.format === 'date-time') {
    return fc.oneof(...[1, 200, 9000].map(dayCount => createTimeArbitrary(dayCount * DAY_MS)));
  }
  if (name === 'timeZone') return fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  return schema.maxLength && !schema.format ? textArbitrary : undefined;
}
