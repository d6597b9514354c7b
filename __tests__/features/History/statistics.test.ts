import { createHistory, createReadings, READING_INTERVAL_MS } from '~dev/api/fixtures/history';
import type { Bucket } from '~/features/History/History';
import {
  getInRangePercent,
  getMean,
  getMeanKineticTemperature,
  sumBuckets,
} from '~/features/History/statistics';

function createBuckets(temperatures: number[]): Bucket[] {
  const period = { from: 0, to: temperatures.length * READING_INTERVAL_MS };
  return createHistory(
    createReadings(period, index => temperatures[index] ?? NaN),
    period
  ).items;
}

describe('sumBuckets', () => {
  it('keeps the extremes with their times', () => {
    expect(sumBuckets(createBuckets([5, -1, 9, 9]), 'temperature')).toMatchObject({
      min: -1,
      minAt: '1970-01-01T00:05:00.000Z',
      max: 9,
      maxAt: '1970-01-01T00:10:00.000Z',
    });
  });

  it('adds up the time above and below the limits', () => {
    expect(sumBuckets(createBuckets([5, -1, 9, 9]), 'temperature')).toMatchObject({
      durationAboveMs: 2 * READING_INTERVAL_MS,
      durationBelowMs: READING_INTERVAL_MS,
    });
  });
});

describe('getMean', () => {
  it('averages the readings', () => {
    expect(getMean(sumBuckets(createBuckets([2, 4, 9]), 'temperature'))).toBe(5);
  });

  it('returns null without readings', () => {
    expect(getMean(sumBuckets([], 'temperature'))).toBeNull();
  });
});

describe('getInRangePercent', () => {
  it('never rounds a short excursion up to 100', () => {
    const buckets = createBuckets([15, ...Array<number>(999).fill(5)]);
    expect(getInRangePercent(sumBuckets(buckets, 'temperature'), 0)).toBe(99);
  });

  it('does not count a gap as in range', () => {
    const statistics = sumBuckets(createBuckets([5, 5, 5]), 'temperature');
    expect(getInRangePercent(statistics, READING_INTERVAL_MS)).toBe(75);
  });
});

describe('getMeanKineticTemperature', () => {
  it('weights warm readings more than the mean does', () => {
    expect(getMeanKineticTemperature(createBuckets([5, 25]))).toBeCloseTo(19.7, 1);
  });

  it('returns null without readings', () => {
    expect(getMeanKineticTemperature([])).toBeNull();
  });
});
