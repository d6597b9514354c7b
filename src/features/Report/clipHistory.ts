import { findGaps } from '../History/gaps';
import { serializePeriod, type Bucket, type History, type Period } from '../History/History';
import type { Statistics } from '../History/statistics';

const NO_VALUES = { count: 0, min: null, minAt: null, max: null, maxAt: null, sum: 0 };

function clipStatistics(statistics: Statistics, start: number, period: Period): Statistics {
  const end = Math.min(start + statistics.durationMs, period.to);
  const durationMs = Math.max(end - Math.max(start, period.from), 0);
  return {
    ...statistics,
    ...(start < period.from && NO_VALUES),
    durationMs,
    durationAboveMs: Math.min(statistics.durationAboveMs, durationMs),
    durationBelowMs: Math.min(statistics.durationBelowMs, durationMs),
  };
}

function clipBucket({ start, temperature, humidity }: Bucket, period: Period): Bucket {
  const startTime = Date.parse(start);
  const clipped = clipStatistics(temperature, startTime, period);
  const share = temperature.durationMs > 0 ? clipped.durationMs / temperature.durationMs : 0;
  return {
    start: new Date(Math.max(startTime, period.from)).toISOString(),
    temperature: { ...clipped, mktSum: temperature.mktSum * share },
    humidity: humidity && clipStatistics(humidity, startTime, period),
  };
}

/** Restates a history of single readings for `period`. What it does not cover becomes a gap. */
export function clipHistory(history: Pick<History, 'items' | 'limits'>, period: Period): History {
  const { from, to } = serializePeriod(period);
  const items = history.items
    .filter(({ start }) => Date.parse(start) <= period.to)
    .map(bucket => clipBucket(bucket, period))
    .filter(({ temperature }) => temperature.count > 0 || temperature.durationMs > 0);

  const firstLimits =
    history.limits.findLast(({ validFrom }) => Date.parse(validFrom) <= period.from) ??
    history.limits[0];
  const changes = history.limits
    .slice(1)
    .filter(({ validFrom }) => Date.parse(validFrom) > period.from)
    .filter(({ validFrom }) => Date.parse(validFrom) <= period.to);

  return {
    from,
    to,
    items,
    gaps: findGaps(items, 'temperature', period).map(serializePeriod),
    limits: firstLimits ? [{ ...firstLimits, validFrom: from }, ...changes] : [],
  };
}
