import { MINUTE_MS } from '../../clock.js';
import type { LimitColumns } from './limitColumns.js';
import type { Direction, ReadingState } from './sensor.schemas.js';

export const LIMIT_METRICS = ['temperature', 'humidity'] as const;
export type LimitMetric = (typeof LIMIT_METRICS)[number];

export const SEVERITY_BY_STATE = { caution: 'warning', danger: 'critical' } as const;

type MetricValues = Record<LimitMetric, number | null>;

/** The limit that a value is beyond (danger) or within cautionMargin of (caution). */
export interface StateCause {
  state: 'caution' | 'danger';
  metric: LimitMetric;
  direction: Direction;
  threshold: number;
}

function convertToHundredths(value: number): number {
  return Math.round(value * 100);
}

export function roundToHundredths(value: number): number {
  return convertToHundredths(value) / 100;
}

/** Returns null for a normal value, a null value and a metric without limits. */
export function getMetricCause(
  metric: LimitMetric,
  value: number | null,
  limits: LimitColumns
): StateCause | null {
  if (value === null) return null;
  const min = (metric === 'temperature' ? limits.tempMin : limits.humMin) ?? -Infinity;
  const max = (metric === 'temperature' ? limits.tempMax : limits.humMax) ?? Infinity;
  const distanceToMin = convertToHundredths(value) - convertToHundredths(min);
  const distanceToMax = convertToHundredths(max) - convertToHundredths(value);
  const distance = Math.min(distanceToMin, distanceToMax);
  if (distance > convertToHundredths(limits.cautionMargin)) return null;

  const state = distance < 0 ? 'danger' : 'caution';
  return distanceToMin < distanceToMax
    ? { state, metric, direction: 'below', threshold: min }
    : { state, metric, direction: 'above', threshold: max };
}

/** Returns the cause of the worse metric, and the temperature's when both have the same state. */
export function getStateCause(values: MetricValues, limits: LimitColumns): StateCause | null {
  const causes = LIMIT_METRICS.map(metric => getMetricCause(metric, values[metric], limits));
  return causes.find(cause => cause?.state === 'danger') ?? causes.find(Boolean) ?? null;
}

/** Returns the state of a reading, whatever its age. */
export function getReadingState(values: MetricValues, limits: LimitColumns): ReadingState {
  return getStateCause(values, limits)?.state ?? 'normal';
}

export function exceedsOfflineInterval(intervalMs: number, offlineAfterMin: number): boolean {
  return intervalMs > offlineAfterMin * MINUTE_MS;
}

/**
 * SQL for the state of the `sensor` row, whose sensor_status has the alias `status`. `time` is an
 * SQL expression.
 */
export function buildStateExpression(time: string): string {
  return `CASE
    WHEN status.last_reading_at + sensor.offline_after_min * interval '1 minute' >= ${time}
    THEN status.reading_state ELSE 'offline' END`;
}
