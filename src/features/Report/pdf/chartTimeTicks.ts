import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import { DAY_MS, HOUR_MS } from '~/common/constants/time';
import { formatDatePattern } from '~/common/format/dates';
import type { Language } from '~/common/translations/languages';

import type { Period } from '../../History/History';

const MAX_TICK_COUNT = 9;

function getTickUnit(durationMs: number): {
  listTimes: (interval: { start: number; end: number }) => Date[];
  pattern: string;
} {
  if (durationMs > 90 * DAY_MS) return { listTimes: eachMonthOfInterval, pattern: 'MMM yyyy' };
  if (durationMs > 3 * DAY_MS) return { listTimes: eachDayOfInterval, pattern: 'd MMM' };
  if (durationMs > 3 * HOUR_MS) return { listTimes: eachHourOfInterval, pattern: 'd MMM HH:mm' };
  return { listTimes: eachMinuteOfInterval, pattern: 'HH:mm' };
}

/** Ticks on calendar boundaries, so that a reader can match the chart with the daily rows. */
export function getCalendarTicks(
  language: Language,
  { from, to }: Period
): { time: number; label: string }[] {
  const { listTimes, pattern } = getTickUnit(to - from);
  const times = listTimes({ start: from, end: to })
    .map(Number)
    .filter(time => time >= from);
  const step = Math.ceil(times.length / MAX_TICK_COUNT);
  return times
    .filter((_, index) => index % step === 0)
    .map(time => ({ time, label: formatDatePattern(language, time, pattern) }));
}
