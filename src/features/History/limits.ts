import type { History, LimitPeriod, Metric, Period } from './History';

/** A null bound is not monitored. */
export interface Limits {
  min: number | null;
  max: number | null;
}

export interface LimitSpan extends Limits, Period {}

export function getMetricLimits(
  limits: Pick<LimitPeriod, 'tempMin' | 'tempMax' | 'humMin' | 'humMax'>,
  metric: Metric
): Limits {
  return metric === 'temperature'
    ? { min: limits.tempMin, max: limits.tempMax }
    : { min: limits.humMin, max: limits.humMax };
}

/** The one limit that an alert or a push names. */
export function getThresholdLimits(
  direction: 'above' | 'below' | null,
  threshold: number | null
): Limits {
  return direction === 'below' ? { min: threshold, max: null } : { min: null, max: threshold };
}

/** Splits the history's period at each change of `metric`'s limits. */
export function getLimitSpans(history: History, metric: Metric): LimitSpan[] {
  const to = Date.parse(history.to);
  const spans: LimitSpan[] = [];
  for (const period of history.limits) {
    const { min, max } = getMetricLimits(period, metric);
    const previous = spans.at(-1);
    if (previous?.min === min && previous.max === max) continue;
    const from = Date.parse(period.validFrom);
    if (previous) previous.to = from;
    spans.push({ from, to, min, max });
  }
  return spans;
}

export function hasLimits(spans: readonly LimitSpan[]): boolean {
  return spans.some(({ min, max }) => min !== null || max !== null);
}

/** The first limits also apply to earlier times. */
export function findLimitsAt(spans: readonly LimitSpan[], time: number): Limits {
  return spans.findLast(span => span.from <= time) ?? spans[0] ?? { min: null, max: null };
}

/** A value on a limit is within range. */
export function getBreach(value: number, { min, max }: Limits): 'above' | 'below' | null {
  if (max !== null && value > max) return 'above';
  return min !== null && value < min ? 'below' : null;
}
