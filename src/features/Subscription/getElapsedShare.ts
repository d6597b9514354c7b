import { getRemainingDays } from './getSubscriptionStatus';
import type { Subscription } from './subscriptionApi';

/** The share of the term that lies before `today`, from 0 to 1. The term includes both dates. */
export function getElapsedShare(
  { startDate, endDate }: Pick<Subscription, 'startDate' | 'endDate'>,
  today: string
): number {
  const termDays = getRemainingDays(endDate, startDate) + 1;
  const elapsedDays = getRemainingDays(today, startDate);
  return Math.min(Math.max(elapsedDays / termDays, 0), 1);
}
