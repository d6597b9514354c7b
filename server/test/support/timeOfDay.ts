import { MINUTE_MS } from '../../src/clock.js';

/** Returns `HH:mm` of the test day, in UTC, as milliseconds since the epoch. */
export function parseTime(time: string): number {
  return Date.parse(`2027-01-10T${time}:00Z`);
}

export function parseDate(time: string): Date {
  return new Date(parseTime(time));
}

export function formatIsoTime(time: string): string {
  return parseDate(time).toISOString();
}

export function formatTime(time: number | Date | null): string | null {
  return time === null ? null : new Date(time).toISOString().slice(11, 16);
}

/** A number stands for a temperature. The default is 5 °C. */
type Values = number | Record<string, unknown>;

export function createReading(time: string, values: Values) {
  const fields = typeof values === 'number' ? { temperature: values } : values;
  return { at: parseDate(time), temperature: 5, ...fields };
}

/** Readings from `from` to `to`, both included. */
export function createSeries(from: string, to: string, values: Values, intervalMin = 5) {
  const intervalMs = intervalMin * MINUTE_MS;
  const length = Math.floor((parseTime(to) - parseTime(from)) / intervalMs) + 1;
  return Array.from({ length }, (_, index) => ({
    ...createReading(from, values),
    at: new Date(parseTime(from) + index * intervalMs),
  }));
}
