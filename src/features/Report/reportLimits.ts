import { DAY_MS, HOUR_MS } from '~/common/constants/time';
import { MAX_PERIOD_DAYS } from '~/features/History/History';

import type { Period } from '../History/History';
import type { Resolution } from '../History/historyApi';
import type { ReportOptions } from './Report';

export const MAX_SENSOR_COUNT = 50;

/** Allows 3 sensors for 366 days. Larger tables risk exhausting the memory of a phone's WebView. */
export const MAX_TABLE_ROW_COUNT = 30_000;

/** A clock change makes a period of whole local days an hour longer. */
const CLOCK_CHANGE_MS = HOUR_MS;

function exceedsDays({ from, to }: Period, dayCount: number): boolean {
  return to - from > dayCount * DAY_MS + CLOCK_CHANGE_MS;
}

export function isPeriodTooLong(period: Period): boolean {
  return exceedsDays(period, MAX_PERIOD_DAYS);
}

/** Whether the readings table has a row for each hour instead of each reading. */
export function isHourly(period: Period): boolean {
  return exceedsDays(period, 7);
}

/** The coarsest resolution that supplies the table and a detailed chart. */
export function getResolution({
  period,
  isDailyOnly,
}: Pick<ReportOptions, 'period' | 'isDailyOnly'>): Resolution {
  if (isDailyOnly) return isHourly(period) ? 'day' : 'hour';
  return isHourly(period) ? 'hour' : 'reading';
}
