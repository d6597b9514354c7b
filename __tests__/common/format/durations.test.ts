import { DAY_MS, HOUR_MS, MINUTE_MS } from '~/common/constants/time';
import { formatAge, formatDuration } from '~/common/format/durations';

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [30_000, 'under 1 min'],
    [52 * MINUTE_MS, '52 min'],
    [2 * HOUR_MS, '2 h'],
    [2 * HOUR_MS + 5 * MINUTE_MS, '2 h 5 min'],
    [DAY_MS + 5 * MINUTE_MS, '1 day'],
    [3 * DAY_MS + 4 * HOUR_MS + MINUTE_MS, '3 days 4 h'],
  ])('writes %i ms as "%s"', (durationMs, expected) => {
    expect(formatDuration('en', durationMs)).toBe(expected);
  });

  it('uses the nominative dual for an Arabic duration that stands alone', () => {
    expect(formatDuration('ar', 2 * HOUR_MS + 2 * MINUTE_MS, 'nominative')).toBe('ساعتان ودقيقتان');
  });

  it('uses the Arabic dual and plural', () => {
    expect(formatDuration('ar', 2 * HOUR_MS + 5 * MINUTE_MS)).toBe('ساعتين و5 دقائق');
  });
});

describe('formatAge', () => {
  it('writes only the largest unit', () => {
    expect(formatAge('en', 2 * HOUR_MS + 50 * MINUTE_MS)).toBe('2 h ago');
  });

  it('writes "Just now" under a minute', () => {
    expect(formatAge('en', 59_000)).toBe('Just now');
  });

  it('writes "Just now" for a negative age', () => {
    expect(formatAge('en', -HOUR_MS)).toBe('Just now');
  });
});
