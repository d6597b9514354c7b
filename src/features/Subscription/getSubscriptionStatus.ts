import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

export type SubscriptionStatus = 'active' | 'expiring_soon' | 'expired';

const EXPIRING_SOON_DAYS = 30;

/** Both dates are yyyy-MM-dd. The result is 0 on the last day and negative after it. */
export function getRemainingDays(endDate: string, today: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(today));
}

/** Both dates are yyyy-MM-dd. A subscription is valid through its `endDate`. */
export function getSubscriptionStatus(endDate: string, today: string): SubscriptionStatus {
  const remainingDays = getRemainingDays(endDate, today);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= EXPIRING_SOON_DAYS ? 'expiring_soon' : 'active';
}
