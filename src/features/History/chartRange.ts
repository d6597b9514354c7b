import { DAY_MS } from '~/common/constants/time';

import { MAX_PERIOD_DAYS, type Period } from './History';
import type { Resolution } from './historyApi';

const RANGE_PRESET_DURATIONS_MS = { day: DAY_MS, week: 7 * DAY_MS, month: 30 * DAY_MS };

export type RangePreset = keyof typeof RANGE_PRESET_DURATIONS_MS;

export type ChartRange = { kind: RangePreset } | { kind: 'custom'; period: Period };

export type RangeKind = ChartRange['kind'];

/** A preset ends at `serverNow`. A custom period is cut there, since the future is not a gap. */
export function getRangePeriod(range: ChartRange, serverNow: number): Period {
  return range.kind === 'custom'
    ? { from: range.period.from, to: Math.min(range.period.to, serverNow) }
    : { from: serverNow - RANGE_PRESET_DURATIONS_MS[range.kind], to: serverNow };
}

/** The coarsest resolution that still fills a chart. Every resolution keeps the extremes. */
export function getChartResolution({ from, to }: Period): Resolution {
  if (to - from <= 2 * DAY_MS) return 'reading';
  return to - from <= 60 * DAY_MS ? 'hour' : 'day';
}

export function validateCustomPeriod(
  { from, to }: Period,
  serverNow: number
): 'startsInFuture' | 'endsBeforeStart' | 'tooLong' | null {
  if (from >= serverNow) return 'startsInFuture';
  if (to <= from) return 'endsBeforeStart';
  return to - from > MAX_PERIOD_DAYS * DAY_MS ? 'tooLong' : null;
}
