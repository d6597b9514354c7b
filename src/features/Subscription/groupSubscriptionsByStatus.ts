import { getSubscriptionStatus, type SubscriptionStatus } from './getSubscriptionStatus';
import type { Subscription } from './subscriptionApi';

/** The statuses that need a renewal come first. */
export const STATUS_ORDER = ['expiring_soon', 'expired', 'active'] as const;

/** Within each status, the end date nearest to `today` comes first. */
export function groupSubscriptionsByStatus(
  subscriptions: readonly Subscription[],
  today: string
): Record<SubscriptionStatus, Subscription[]> {
  const sorted = [...subscriptions].sort((a, b) => a.endDate.localeCompare(b.endDate));
  const filterByStatus = (status: SubscriptionStatus): Subscription[] =>
    sorted.filter(({ endDate }) => getSubscriptionStatus(endDate, today) === status);
  return {
    expiring_soon: filterByStatus('expiring_soon'),
    expired: filterByStatus('expired').reverse(),
    active: filterByStatus('active'),
  };
}
