import { MINUTE_MS } from '~/common/constants/time';

import { parsePeriod, type Bucket, type History, type Metric, type Period } from './History';

/** The wait for the next reading is a short gap at the end of most periods. */
const MIN_COUNTED_GAP_MS = 5 * MINUTE_MS;

/**
 * Returns each part of `period` for which `buckets` hold no `metric`, its start and end included.
 * Exact for buckets of single readings; an hour or a day is taken to begin with its data.
 */
export function findGaps(buckets: readonly Bucket[], metric: Metric, period: Period): Period[] {
  const gaps: Period[] = [];
  let coveredUntil = period.from;
  for (const { start, [metric]: statistics } of buckets) {
    const from = Date.parse(start);
    if (from >= period.to) break;
    if (!statistics) continue;
    if (from > coveredUntil) gaps.push({ from: coveredUntil, to: from });
    coveredUntil = Math.max(coveredUntil, from + statistics.durationMs);
  }
  if (coveredUntil < period.to) gaps.push({ from: coveredUntil, to: period.to });
  return gaps;
}

/** Sorts `periods` and joins those that touch or overlap. */
export function mergePeriods(periods: readonly Period[]): Period[] {
  const merged: Period[] = [];
  for (const period of [...periods].sort((a, b) => a.from - b.from)) {
    const previous = merged.at(-1);
    if (previous && period.from <= previous.to) previous.to = Math.max(previous.to, period.to);
    else merged.push({ ...period });
  }
  return merged;
}

/** The history's gaps, and the buckets whose readings lack `metric`. */
export function getMetricGaps(history: History, metric: Metric): Period[] {
  const bucketsWithoutMetric = history.items.flatMap((bucket, index) =>
    bucket[metric]
      ? []
      : [{ from: bucket.start, to: history.items[index + 1]?.start ?? history.to }]
  );
  return mergePeriods([...history.gaps, ...bucketsWithoutMetric].map(parsePeriod));
}

/** The time without `metric`, for the chart's summary. */
export function getGapDurationMs(history: History, metric: Metric): number {
  return getMetricGaps(history, metric)
    .map(({ from, to }) => to - from)
    .filter(durationMs => durationMs >= MIN_COUNTED_GAP_MS)
    .reduce((sum, durationMs) => sum + durationMs, 0);
}
