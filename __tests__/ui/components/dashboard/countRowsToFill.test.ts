import { createLargeFleet } from '~dev/api/fixtures/largeFleet';
import { locateSensors } from '~/features/Sensor/locateSensors';
import { countRowsToFill } from '~/ui/components/dashboard/countRowsToFill';

const ROWS = locateSensors(createLargeFleet(200));

describe('countRowsToFill', () => {
  it('includes the row that crosses the height', () => {
    expect(countRowsToFill(ROWS, 600)).toBe(5);
  });

  it('needs fewer rows when each has a site and a room heading', () => {
    const firstRowsOfSites = ROWS.filter((row, index) => row.site !== ROWS[index - 1]?.site);
    expect(countRowsToFill(firstRowsOfSites, 600)).toBe(4);
  });

  it('returns one row when the header leaves no height', () => {
    expect(countRowsToFill(ROWS, -50)).toBe(1);
  });

  it('returns the row count when the rows are too few', () => {
    expect(countRowsToFill(ROWS.slice(0, 2), 600)).toBe(2);
  });
});
