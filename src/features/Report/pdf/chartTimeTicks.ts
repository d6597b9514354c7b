import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { isEqual } from 'date-fns/isEqual';
import { startOfDay } from 'date-fns/startOfDay';

import { DAY_MS, HOUR_MS } from '~/common/constants/time';
import { formatDatePattern } from '~/common/format/dates';
import type { Language } from '~/common/translations/languages';

import type { Period } from '../../History/History';

const MAX_TICK_COUNT = 9;

const MONTH_TICKS_FROM_MS = 90 * DAY_MS;

/** Divisors of a day, so that midnight, which carries the date, is always a tick. */
const HOUR_STEPS = [1, 2, 3, 6, 12];

function thinOut(dates: Date[]): Date[] {
  const step = Math.ceil(dates.length / MAX_TICK_COUNT);
  return dates.filter((_, index) => index % step === 0);
}

function listTickDates({ from, to }: Period): Date[] {
  const durationMs = to - from;
  const listDates = (listUnits: (interval: { start: number; end: number }) => Date[]): Date[] =>
    listUnits({ start: from, end: to }).filter(date => date.getTime() >= from);

  if (durationMs > MONTH_TICKS_FROM_MS) return thinOut(listDates(eachMonthOfInterval));
  if (durationMs < 3 * HOUR_MS) return thinOut(listDates(eachMinuteOfInterval));
  const hourStep = HOUR_STEPS.find(step => durationMs / (step * HOUR_MS) < MAX_TICK_COUNT);
  return hourStep
    ? listDates(eachHourOfInterval).filter(date => date.getHours() % hourStep === 0)
    : thinOut(listDates(eachDayOfInterval));
}

/** Ticks on calendar boundaries, so that a reader can match the chart with the daily rows. */
export function getCalendarTicks(
  language: Language,
  period: Period
): { time: number; label: string }[] {
  const dayPattern = period.to - period.from > MONTH_TICKS_FROM_MS ? 'MMM yyyy' : 'd MMM';
  return listTickDates(period).map(date => {
    const pattern = isEqual(date, startOfDay(date)) ? dayPattern : 'HH:mm';
    return { time: date.getTime(), label: formatDatePattern(language, date, pattern) };
  });
}
