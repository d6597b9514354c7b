import { TZDate } from '@date-fns/tz';

import {
  formatDate,
  formatDateTime,
  formatDay,
  formatRecentTime,
  formatTime,
} from '~/common/format/dates';

const NOW = new Date(2027, 0, 10, 14, 32);

describe('formatDate', () => {
  it('reads a date-only string as a local day', () => {
    expect(formatDate('en', '2027-02-09')).toBe('9 Feb 2027');
  });

  it('writes Arabic month names with Western digits', () => {
    expect(formatDate('ar', NOW)).toBe('10 يناير 2027');
  });
});

describe('formatTime', () => {
  it('writes a TZDate in its own time zone', () => {
    expect(formatTime('en', new TZDate('2027-01-10T12:00:00Z', 'Africa/Cairo'))).toBe('14:00');
  });
});

describe('formatDateTime', () => {
  it('keeps the year of a date in another year', () => {
    expect(formatDateTime('en', new Date(2026, 11, 31, 9, 5), NOW)).toBe('31 Dec 2026, 09:05');
  });
});

describe('formatRecentTime', () => {
  it('writes only the time for today', () => {
    expect(formatRecentTime('en', new Date(2027, 0, 10, 0, 1), NOW)).toBe('00:01');
  });

  it('adds the date for an earlier day', () => {
    expect(formatRecentTime('en', new Date(2027, 0, 9, 23, 59), NOW)).toBe('9 Jan, 23:59');
  });
});

describe('formatDay', () => {
  it.each([
    [10, 'Today'],
    [9, 'Yesterday'],
    [8, '8 Jan'],
  ])('writes %i January as "%s" on 10 January', (day, expected) => {
    expect(formatDay('en', new Date(2027, 0, day, 23), NOW)).toBe(expected);
  });
});
