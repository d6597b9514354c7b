import { DAY_MS } from '~/common/constants/time';

/** The date `dayCount` days from now as yyyy-MM-dd, in UTC like the browser. */
export function getRelativeDate(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}
