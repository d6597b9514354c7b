import type { Bucket, Metric } from './History';

export type Statistics = NonNullable<Bucket['humidity']>;

/** The activation energy over the gas constant, as in the server's `mktSum`. */
const ACTIVATION_RATIO_KELVIN = 10_000;

const ZERO_CELSIUS_IN_KELVIN = 273.15;

/** Adds up one metric of `buckets`. Of equal extremes, the first one's time is kept. */
export function sumBuckets(buckets: readonly Bucket[], metric: Metric): Statistics {
  const total: Statistics = {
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
  for (const { [metric]: part } of buckets) {
    if (!part) continue;
    total.count += part.count;
    total.sum += part.sum;
    total.durationMs += part.durationMs;
    total.durationAboveMs += part.durationAboveMs;
    total.durationBelowMs += part.durationBelowMs;
    if (part.min !== null && part.min < (total.min ?? Infinity)) {
      total.min = part.min;
      total.minAt = part.minAt;
    }
    if (part.max !== null && part.max > (total.max ?? -Infinity)) {
      total.max = part.max;
      total.maxAt = part.maxAt;
    }
  }
  return total;
}

export function getMean({ sum, count }: Pick<Statistics, 'sum' | 'count'>): number | null {
  return count > 0 ? sum / count : null;
}

export function getInRangeDurationMs(statistics: Statistics): number {
  return statistics.durationMs - statistics.durationAboveMs - statistics.durationBelowMs;
}

/** A gap is never in range. Rounded down, so that any excursion shows as less than 100. */
export function getInRangePercent(statistics: Statistics, gapDurationMs: number): number | null {
  const periodMs = statistics.durationMs + gapDurationMs;
  return periodMs > 0 ? Math.floor((100 * getInRangeDurationMs(statistics)) / periodMs) : null;
}

/** In °C, or null without data. */
export function getMeanKineticTemperature(buckets: readonly Bucket[]): number | null {
  const { durationMs } = sumBuckets(buckets, 'temperature');
  if (durationMs === 0) return null;
  const mktSum = buckets.reduce((sum, { temperature }) => sum + temperature.mktSum, 0);
  return ACTIVATION_RATIO_KELVIN / -Math.log(mktSum / durationMs) - ZERO_CELSIUS_IN_KELVIN;
}
