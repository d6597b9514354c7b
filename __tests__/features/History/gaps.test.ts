import { createHistory } from '~dev/api/fixtures/history';
import { HOUR_MS, MINUTE_MS } from '~/common/constants/time';
import { findGaps, mergePeriods } from '~/features/History/gaps';

describe('findGaps', () => {
  it('finds the time before and after the only reading', () => {
    const period = { from: 0, to: 2 * HOUR_MS };
    const { items } = createHistory([{ time: HOUR_MS, temperature: 5 }], period);
    expect(findGaps(items, 'temperature', period)).toEqual([
      { from: 0, to: HOUR_MS },
      { from: HOUR_MS + 5 * MINUTE_MS, to: 2 * HOUR_MS },
    ]);
  });
});

describe('mergePeriods', () => {
  it('joins touching periods given in any order', () => {
    const periods = [
      { from: 7, to: 9 },
      { from: 3, to: 5 },
      { from: 1, to: 3 },
    ];
    expect(mergePeriods(periods)).toEqual([
      { from: 1, to: 5 },
      { from: 7, to: 9 },
    ]);
  });
});
