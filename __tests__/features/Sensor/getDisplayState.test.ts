import { createSensorStatus, getTimeMinutesAgo } from '~dev/api/fixtures/sensors';
import { getDisplayState } from '~/features/Sensor/getDisplayState';

const NOW = Date.parse('2027-01-10T12:00:00Z');

describe('getDisplayState', () => {
  it.each([
    [30, 'danger'],
    [31, 'offline'],
  ])('shows a danger reading %i min old as %s when offlineAfterMin is 30', (ageMin, expected) => {
    const lastReadingAt = getTimeMinutesAgo(ageMin, NOW);
    expect(getDisplayState(createSensorStatus({ state: 'danger', lastReadingAt }), NOW)).toBe(
      expected
    );
  });
});
