import { getElapsedShare } from '~/features/Subscription/getElapsedShare';

const TERM = { startDate: '2027-01-01', endDate: '2027-01-10' };

describe('getElapsedShare', () => {
  it.each([
    [0, 'before the term', '2026-12-01'],
    [0, 'on the first day', '2027-01-01'],
    [0.9, 'on the last of 10 days', '2027-01-10'],
    [1, 'after the term', '2027-02-01'],
  ])('returns %d %s', (expectedShare, _description, today) => {
    expect(getElapsedShare(TERM, today)).toBe(expectedShare);
  });
});
