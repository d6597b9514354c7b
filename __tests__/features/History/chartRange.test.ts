import { DAY_MS } from '~/common/constants/time';
import { getRangePeriod, validateCustomPeriod } from '~/features/History/chartRange';

const NOW = Date.parse('2027-01-10T12:00:00Z');

describe('getRangePeriod', () => {
  it('cuts a custom period at the current time', () => {
    const period = { from: NOW - DAY_MS, to: NOW + DAY_MS };
    expect(getRangePeriod({ kind: 'custom', period }, NOW).to).toBe(NOW);
  });
});

describe('validateCustomPeriod', () => {
  it.each([
    [-366, 0, null],
    [-367, 0, 'tooLong'],
    [-1, -2, 'endsBeforeStart'],
    [1, 2, 'startsInFuture'],
  ])('judges days %i to %i from now as %s', (fromDay, toDay, expected) => {
    const period = { from: NOW + fromDay * DAY_MS, to: NOW + toDay * DAY_MS };
    expect(validateCustomPeriod(period, NOW)).toBe(expected);
  });
});
