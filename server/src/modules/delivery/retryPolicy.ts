import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../clock.js';
import type { Job } from './jobs.js';

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;
const MAX_RETRY_AFTER_MS = 15 * MINUTE_MS;
const RETRY_PERIOD_MS = DAY_MS;

/** Spreads the retries of jobs that failed together over this share of the delay. */
const JITTER_RATIO = 0.2;

/**
 * Returns when to retry a job that failed at `now`, or undefined once the retry period is over.
 * `jitter` is a random number from 0 to 1.
 */
export function getRetryTime(
  { attemptNumber, createdAt }: Pick<Job, 'attemptNumber' | 'createdAt'>,
  now: Date,
  jitter: number,
  retryAfterSeconds = 0
): Date | undefined {
  if (now.getTime() - Date.parse(createdAt) >= RETRY_PERIOD_MS) return undefined;
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptNumber - 1), MAX_RETRY_DELAY_MS);
  const retryAfterMs = Math.min(retryAfterSeconds * SECOND_MS, MAX_RETRY_AFTER_MS);
  const delayMs = Math.max(backoffMs, retryAfterMs) + backoffMs * JITTER_RATIO * jitter;
  return new Date(now.getTime() + delayMs);
}
