import { createHistory, FRIDGE_LIMITS } from '~dev/api/fixtures/history';
import { findLimitsAt, getBreach, getLimitSpans } from '~/features/History/limits';

const history = createHistory([], { from: 1000, to: 9000 });
history.limits.push({ ...FRIDGE_LIMITS, tempMax: 6, validFrom: new Date(5000).toISOString() });

describe('getLimitSpans', () => {
  it('splits the period where the limits changed', () => {
    expect(getLimitSpans(history, 'temperature')).toEqual([
      { from: 1000, to: 5000, min: 2, max: 8 },
      { from: 5000, to: 9000, min: 2, max: 6 },
    ]);
  });

  it("ignores a change of the other metric's limits", () => {
    expect(getLimitSpans(history, 'humidity')).toHaveLength(1);
  });
});

describe('findLimitsAt', () => {
  it.each([
    [0, 8],
    [4999, 8],
    [5000, 6],
  ])('finds at %i ms the maximum %i', (time, expectedMax) => {
    expect(findLimitsAt(getLimitSpans(history, 'temperature'), time).max).toBe(expectedMax);
  });
});

describe('getBreach', () => {
  it.each([
    [1.99, 'below'],
    [2, null],
    [8, null],
    [8.01, 'above'],
  ])('judges %d against 2 to 8 as %s', (value, expected) => {
    expect(getBreach(value, { min: 2, max: 8 })).toBe(expected);
  });
});
