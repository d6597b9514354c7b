import { tz } from '@date-fns/tz';
import { addDays, eachDayOfInterval } from 'date-fns';
import { HOUR_MS } from '../../clock.js';

/**
 * Returns each midnight in `timeZone`, in epoch milliseconds, from the last one at or before `from`
 * to the first one after `to`.
 */
export function listDayStarts(from: Date, to: Date, timeZone: string): number[] {
  const options = { in: tz(timeZone) };
  return eachDayOfInterval({ start: from, end: addDays(to, 1, options) }, options).map(Number);
}

/** Hours count from midnight, so a day with a clock change has 23 or 25 of them. */
export function listHourStarts(dayStarts: number[]): number[] {
  return dayStarts.flatMap((dayStart, dayIndex) => {
    const dayEnd = dayStarts[dayIndex + 1] ?? dayStart + HOUR_MS;
    const hourCount = Math.ceil((dayEnd - dayStart) / HOUR_MS);
    return Array.from({ length: hourCount }, (_, hourIndex) => dayStart + hourIndex * HOUR_MS);
  });
}
