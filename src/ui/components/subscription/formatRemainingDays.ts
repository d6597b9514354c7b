import type { TFunction } from 'i18next';

import { getRemainingDays } from '~/features/Subscription/getSubscriptionStatus';

/** "20 days left", "Last day today" or "3 days ago". */
export function formatRemainingDays(
  t: TFunction<'subscription'>,
  endDate: string,
  today: string
): string {
  const remainingDays = getRemainingDays(endDate, today);
  if (remainingDays === 0) return t('lastDay');
  return t(remainingDays > 0 ? 'daysLeft' : 'daysAgo', { count: Math.abs(remainingDays) });
}
