import { describe, expect, it } from 'vitest';
import { getRetryTime } from '../../../src/modules/delivery/retryPolicy.js';
import { TEST_START_TIME } from '../../support/testClock.js';

function getDelaySeconds(attemptNumber: number, jitter = 0, retryAfterSeconds?: number) {
  const job = { attemptNumber, createdAt: TEST_START_TIME.toISOString() };
  const retryTime = getRetryTime(job, TEST_START_TIME, jitter, retryAfterSeconds);
  return (Number(retryTime) - Number(TEST_START_TIME)) / 1000;
}

describe('getRetryTime', () => {
  it('doubles the delay from 5 s up to 2 min', () => {
    const delays = [1, 2, 3, 4, 5, 6, 2000].map(attemptNumber => getDelaySeconds(attemptNumber));
    expect(delays).toEqual([5, 10, 20, 40, 80, 120, 120]);
  });

  it('adds up to 20% of jitter', () => {
    expect(getDelaySeconds(2, 1)).toBe(12);
  });

  it('waits for a Retry-After that exceeds the backoff', () => {
    expect(getDelaySeconds(1, 0, 300)).toBe(300);
  });

  it('limits Retry-After to 15 min', () => {
    expect(getDelaySeconds(1, 0, Infinity)).toBe(900);
  });

  it('returns undefined a day after the first attempt', () => {
    const job = { attemptNumber: 700, createdAt: '2027-01-09T12:00:00Z' };
    expect(getRetryTime(job, TEST_START_TIME, 0)).toBeUndefined();
  });
});
