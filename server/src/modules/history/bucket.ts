import type { z } from 'zod';
import type { LimitColumns } from '../sensor/limitColumns.js';
import { getMetricCause, roundToHundredths, type StateCause } from '../sensor/sensorState.js';
import type { bucketSchema } from './history.schemas.js';
import type { HistoryReading } from './historyReadings.js';

type BucketItem = z.output<typeof bucketSchema>;
type StatisticsItem = NonNullable<BucketItem['humidity']>;

/** A bucket's times are in epoch milliseconds until `serializeBucket`. */
type Statistics = Omit<StatisticsItem, 'minAt' | 'maxAt'> &
  Record<'minAt' | 'maxAt', number | null>;

export interface Bucket {
  start: number;
  temperature: Statistics & { mktSum: number };
  humidity: Statistics | null;
}

const ZERO_CELSIUS_IN_KELVIN = 273.15;

/** The activation energy of mean kinetic temperature, 83.144 kJ/mol, divided by the gas constant. */
const ACTIVATION_TEMPERATURE_KELVIN = 10_000;

function createStatistics(): Statistics {
  return {
    count: 0,
    min: null,
    minAt: null,
    max: null,
    maxAt: null,
    sum: 0,
    durationMs: 0,
    durationAboveMs: 0,
    durationBelowMs: 0,
  };
}

export function createBucket(startMs: number): Bucket {
  const temperature = Object.assign(createStatistics(), { mktSum: 0 });
  return { start: startMs, temperature, humidity: null };
}

/** Among equal extremes, minAt and maxAt keep the earliest. */
function addValue(statistics: Statistics, value: number, atMs: number): void {
  statistics.count += 1;
  statistics.sum += value;
  if (statistics.min === null || value < statistics.min) {
    statistics.min = value;
    statistics.minAt = atMs;
  }
  if (statistics.max === null || value > statistics.max) {
    statistics.max = value;
    statistics.maxAt = atMs;
  }
}

export function addReadingValues(bucket: Bucket, reading: HistoryReading): void {
  addValue(bucket.temperature, reading.temperature, reading.atMs);
  if (reading.humidity === null) return;
  bucket.humidity ??= createStatistics();
  addValue(bucket.humidity, reading.humidity, reading.atMs);
}

function addDuration(statistics: Statistics, cause: StateCause | null, durationMs: number): void {
  statistics.durationMs += durationMs;
  if (cause?.state !== 'danger') return;
  if (cause.direction === 'above') statistics.durationAboveMs += durationMs;
  else statistics.durationBelowMs += durationMs;
}

export function addReadingDuration(
  bucket: Bucket,
  { temperature, humidity }: HistoryReading,
  limits: LimitColumns,
  durationMs: number
): void {
  addDuration(bucket.temperature, getMetricCause('temperature', temperature, limits), durationMs);
  const kelvin = temperature + ZERO_CELSIUS_IN_KELVIN;
  bucket.temperature.mktSum += durationMs * Math.exp(-ACTIVATION_TEMPERATURE_KELVIN / kelvin);
  if (humidity === null) return;
  bucket.humidity ??= createStatistics();
  addDuration(bucket.humidity, getMetricCause('humidity', humidity, limits), durationMs);
}

function formatTime(timeMs: number | null): string | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

function serializeStatistics<Values extends Statistics>(
  statistics: Values
): Omit<Values, 'minAt' | 'maxAt'> & StatisticsItem {
  return {
    ...statistics,
    // Values have two decimals, so rounding removes only the floating-point error.
    sum: roundToHundredths(statistics.sum),
    minAt: formatTime(statistics.minAt),
    maxAt: formatTime(statistics.maxAt),
  };
}

export function serializeBucket({ start, temperature, humidity }: Bucket): BucketItem {
  return {
    start: new Date(start).toISOString(),
    temperature: serializeStatistics(temperature),
    humidity: humidity && serializeStatistics(humidity),
  };
}
