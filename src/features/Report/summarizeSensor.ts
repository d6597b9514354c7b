import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { groupBy } from '~/common/groupBy';
import { countFractionDigits, MIN_FRACTION_DIGITS } from '~/features/History/formatMetric';
import { hasLimits } from '~/features/History/limits';

import type { Alert } from '../Alert/Alert';
import { parsePeriod, type Bucket, type Metric, type Period } from '../History/History';
import { findLimitsAt, getBreach, getLimitSpans, type LimitSpan } from '../History/limits';
import {
  getInRangeDurationMs,
  getMean,
  getMeanKineticTemperature,
  sumBuckets,
  type Statistics,
} from '../History/statistics';
import type { SensorData } from './Report';

export type Breach = ReturnType<typeof getBreach>;

export type Verdict = 'out_of_range' | 'incomplete' | 'in_range' | 'no_data';

/** One metric over a period. The four durations add up to the period's length. */
export interface MetricSummary extends Statistics {
  mean: number | null;
  minBreach: Breach;
  meanBreach: Breach;
  maxBreach: Breach;
  durationInRangeMs: number;
  durationMissingMs: number;
}

export type LimitSpans = Record<Metric, LimitSpan[]>;

export interface PeriodSummary extends Record<Metric, MetricSummary> {
  period: Period;
}

export interface SensorSummary extends SensorData, PeriodSummary {
  limitSpans: LimitSpans;
  meanKineticTemperature: number | null;
  /** Whether the sensor measured humidity or had limits for it. */
  hasHumidity: boolean;
  /** Enough decimals to show each reading unrounded, so that 8.04 does not pass for 8.0. */
  fractionDigits: Record<Metric, number>;
  /** Every local day of the period, with or without data. The first and last may be partial. */
  days: PeriodSummary[];
  /** Whether any reading lies in the period or stands for a part of it. */
  hasData: boolean;
  /** Whether a critical alert proves an excursion for which the cache has no readings. */
  hasUncachedExcursion: boolean;
  verdict: Verdict;
}

function findBreach(value: number | null, at: string | null, limitSpans: LimitSpan[]): Breach {
  if (value === null || at === null) return null;
  return getBreach(value, findLimitsAt(limitSpans, Date.parse(at)));
}

function summarizeMetric(
  buckets: Bucket[],
  metric: Metric,
  period: Period,
  limitSpans: LimitSpan[]
): MetricSummary {
  const statistics = sumBuckets(buckets, metric);
  const { min, minAt, max, maxAt } = statistics;
  const mean = getMean(statistics);
  const minBreach = findBreach(min, minAt, limitSpans);
  const maxBreach = findBreach(max, maxAt, limitSpans);
  // This runs for each table row, and a spread took a quarter of a report's time.
  return Object.assign(statistics, {
    mean,
    minBreach,
    // Tested only after an extreme, because a rounding error can put a mean beyond a limit.
    meanBreach: (minBreach ?? maxBreach) && findBreach(mean, maxBreach ? maxAt : minAt, limitSpans),
    maxBreach,
    durationInRangeMs: getInRangeDurationMs(statistics),
    durationMissingMs: period.to - period.from - statistics.durationMs,
  });
}

export function summarizePeriod(
  buckets: Bucket[],
  period: Period,
  limitSpans: LimitSpans
): PeriodSummary {
  return {
    period,
    temperature: summarizeMetric(buckets, 'temperature', period, limitSpans.temperature),
    humidity: summarizeMetric(buckets, 'humidity', period, limitSpans.humidity),
  };
}

function summarizeDays(buckets: Bucket[], period: Period, limitSpans: LimitSpans): PeriodSummary[] {
  const bucketsByDay = groupBy(buckets, ({ start }) => startOfDay(Date.parse(start)).getTime());
  const days: PeriodSummary[] = [];
  let dayStart = startOfDay(period.from).getTime();
  // A period that ends at midnight includes a reading at that instant.
  while (dayStart < period.to || bucketsByDay.has(dayStart)) {
    // Where the clock skips midnight, the day starts at 01:00 and the next one does not.
    const dayEnd = startOfDay(addDays(dayStart, 1)).getTime();
    const day = { from: Math.max(dayStart, period.from), to: Math.min(dayEnd, period.to) };
    days.push(summarizePeriod(bucketsByDay.get(dayStart) ?? [], day, limitSpans));
    dayStart = dayEnd;
  }
  return days;
}

function getFractionDigits(buckets: Bucket[], metric: Metric): number {
  return buckets.reduce(
    (count, { [metric]: statistics }) =>
      Math.max(count, countFractionDigits(statistics?.min), countFractionDigits(statistics?.max)),
    MIN_FRACTION_DIGITS[metric]
  );
}

export function hasExcursion(summary: MetricSummary): boolean {
  // A reading at the very end of the period has no duration inside it.
  const hasBreach = summary.minBreach !== null || summary.maxBreach !== null;
  return hasBreach || summary.durationAboveMs + summary.durationBelowMs > 0;
}

function isUncachedExcursion(alert: Alert, period: Period, loadedPeriod: Period | null): boolean {
  const from = Math.max(Date.parse(alert.startedAt), period.from);
  const to = Math.min(alert.endedAt ? Date.parse(alert.endedAt) : Infinity, period.to);
  const isLoaded = loadedPeriod !== null && loadedPeriod.from <= from && to <= loadedPeriod.to;
  return alert.severity === 'critical' && from <= to && !isLoaded;
}

function getVerdict(summary: Omit<SensorSummary, 'verdict'>): Verdict {
  const { temperature, humidity, limitSpans, hasData, hasUncachedExcursion } = summary;
  if (hasExcursion(temperature) || hasExcursion(humidity) || hasUncachedExcursion) {
    return 'out_of_range';
  }
  if (!hasData) return 'no_data';
  const isHumidityMissing = hasLimits(limitSpans.humidity) && humidity.durationMissingMs > 0;
  return temperature.durationMissingMs > 0 || isHumidityMissing ? 'incomplete' : 'in_range';
}

export function summarizeSensor(data: SensorData): SensorSummary {
  const { history, alerts, loadedPeriod } = data;
  const period = parsePeriod(history);
  const limitSpans = {
    temperature: getLimitSpans(history, 'temperature'),
    humidity: getLimitSpans(history, 'humidity'),
  };
  const total = summarizePeriod(history.items, period, limitSpans);
  const summary = {
    ...data,
    ...total,
    limitSpans,
    meanKineticTemperature: getMeanKineticTemperature(history.items),
    hasHumidity: total.humidity.count > 0 || hasLimits(limitSpans.humidity),
    fractionDigits: {
      temperature: getFractionDigits(history.items, 'temperature'),
      humidity: getFractionDigits(history.items, 'humidity'),
    },
    days: summarizeDays(history.items, period, limitSpans),
    hasData: total.temperature.count > 0 || total.temperature.durationMs > 0,
    hasUncachedExcursion: alerts.some(alert => isUncachedExcursion(alert, period, loadedPeriod)),
  };
  return { ...summary, verdict: getVerdict(summary) };
}
