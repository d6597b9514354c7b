import { TZDate } from '@date-fns/tz';

import { DAY_MS } from '~/common/constants/time';
import { getPresetPeriod, validateMutePeriod } from '~/features/Mute/mutePeriod';

describe('getPresetPeriod', () => {
  it.each([
    ['today', 'a Wednesday', '2027-01-13T13:00Z', '2027-01-13T23:59:59.999+02:00'],
    ['today', 'a day that began before UTC', '2027-01-13T22:30Z', '2027-01-14T23:59:59.999+02:00'],
    ['week', 'a Monday', '2027-01-11T13:00Z', '2027-01-17T23:59:59.999+02:00'],
    ['week', 'a Sunday', '2027-01-17T13:00Z', '2027-01-17T23:59:59.999+02:00'],
    ['week', 'a week with a clock change', '2027-04-26T13:00Z', '2027-05-02T23:59:59.999+03:00'],
    ['month', 'a leap February', '2028-02-01T13:00Z', '2028-02-29T23:59:59.999+02:00'],
  ] as const)('ends "%s" at local midnight on %s', (preset, _description, now, expectedEnd) => {
    const { until } = getPresetPeriod(preset, new TZDate(Date.parse(now), 'Africa/Cairo'));
    expect(until.getTime()).toBe(Date.parse(expectedEnd));
  });
});

describe('validateMutePeriod', () => {
  const now = new Date('2027-01-10T15:00:00Z');

  it.each([
    ['accepts exactly 90 days', 0, 90 * DAY_MS, null],
    ['accepts a period that starts in the future', 100 * DAY_MS, 101 * DAY_MS, null],
    ['rejects 90 days and 1 ms', 0, 90 * DAY_MS + 1, 'tooLong'],
    ['rejects an end equal to the start', DAY_MS, DAY_MS, 'endNotAfterStart'],
    ['rejects a period that is over', -DAY_MS, 0, 'endInPast'],
  ])('%s', (_title, fromOffsetMs, untilOffsetMs, expectedError) => {
    const from = new Date(now.getTime() + fromOffsetMs);
    const until = new Date(now.getTime() + untilOffsetMs);
    expect(validateMutePeriod({ from, until }, now)).toBe(expectedError);
  });
});
