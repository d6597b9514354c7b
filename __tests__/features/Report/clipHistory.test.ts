import { createHistory, createReadings, FRIDGE_LIMITS } from '~dev/api/fixtures/history';
import { createPeriod } from '~dev/api/fixtures/reports';
import { HOUR_MS, MINUTE_MS } from '~/common/constants/time';
import { parsePeriod } from '~/features/History/History';
import { getMeanKineticTemperature, sumBuckets } from '~/features/History/statistics';
import { clipHistory } from '~/features/Report/clipHistory';

const day = createPeriod(1);
const history = createHistory(
  createReadings(day, () => 9),
  day
);
const innerPeriod = { from: day.from + 2 * MINUTE_MS, to: day.from + 11 * MINUTE_MS };

it('counts only the readings and the time inside the period', () => {
  expect(sumBuckets(clipHistory(history, innerPeriod).items, 'temperature')).toMatchObject({
    count: 2,
    durationMs: 9 * MINUTE_MS,
    durationAboveMs: 9 * MINUTE_MS,
  });
});

it('scales the MKT sum with the clipped durations', () => {
  expect(getMeanKineticTemperature(clipHistory(history, innerPeriod).items)).toBeCloseTo(9);
});

it('turns the parts that the history does not cover into gaps', () => {
  const { gaps } = clipHistory(history, { from: day.from - HOUR_MS, to: day.to + HOUR_MS });

  expect(gaps.map(parsePeriod)).toEqual([
    { from: day.from - HOUR_MS, to: day.from },
    { from: day.to, to: day.to + HOUR_MS },
  ]);
});

it('starts with the limits in force at the start of the period', () => {
  const change = { ...FRIDGE_LIMITS, tempMax: 10, validFrom: new Date(day.from + 1).toISOString() };

  const { limits } = clipHistory({ ...history, limits: [...history.limits, change] }, innerPeriod);

  expect(limits).toEqual([{ ...change, validFrom: new Date(innerPeriod.from).toISOString() }]);
});
