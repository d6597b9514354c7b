import { tzOffset } from '@date-fns/tz';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../clock.js';

function getOffsetMs(timeMs: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
}

/** Counts calendar days in `timeZone` since 1970-01-01. */
function getDayNumber(timeMs: number, timeZone: string): number {
  return Math.floor((timeMs + getOffsetMs(timeMs, timeZone)) / DAY_MS);
}

/**
 * A clock change can skip or repeat midnight, so this tries the offsets before and after the day.
 * date-fns' startOfDay is an hour off when the server's own time zone changes at the same time.
 */
function getDayStart(dayNumber: number, timeZone: string): number {
  const midnightInUtcMs = dayNumber * DAY_MS;
  const candidates = [midnightInUtcMs - DAY_MS, midnightInUtcMs + DAY_MS]
    .map(timeMs => midnightInUtcMs - getOffsetMs(timeMs, timeZone))
    .filter(timeMs => getDayNumber(timeMs, timeZone) >= dayNumber);
  return Math.min(...candidates);
}

/**
 * Returns each midnight in `timeZone`, in epoch milliseconds, from the last one at or before `from`
 * to the first one after `to`.
 */
export function listDayStarts(from: Date, to: Date, timeZone: string): number[] {
  const firstDayNumber = getDayNumber(from.getTime(), timeZone);
  const length = getDayNumber(to.getTime(), timeZone) - firstDayNumber + 2;
  return Array.from({ length }, (_, index) => getDayStart(firstDayNumber + index, timeZone));
}

/** Hours count from midnight, so a day with a clock change has 23 or 25 of them. */
export function listHourStarts(dayStarts: number[]): number[] {
  return dayStarts.flatMap((dayStart, dayIndex) => {
    const dayEnd = dayStarts[dayIndex + 1] ?? dayStart + HOUR_MS;
    const hourCount = Math.ceil((dayEnd - dayStart) / HOUR_MS);
    return Array.from({ length: hourCount }, (_, hourIndex) => dayStart + hourIndex * HOUR_MS);
  });
}
