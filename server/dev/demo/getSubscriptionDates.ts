import { addDays, format, subYears } from 'date-fns';
import type { DemoSite } from './demoTypes.js';

/** Returns the dates of a one-year subscription that ends `endsInDays` after `now`. */
export function getSubscriptionDates(
  { subscription }: DemoSite,
  now: Date
): { startDate: string; endDate: string } {
  const end = addDays(now, subscription.endsInDays);
  const start = addDays(subYears(end, 1), 1);
  return { startDate: format(start, 'yyyy-MM-dd'), endDate: format(end, 'yyyy-MM-dd') };
}
