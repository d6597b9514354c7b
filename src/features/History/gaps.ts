import type { Bucket, Metric, Period } from './History';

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
