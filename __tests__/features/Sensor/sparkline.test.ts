import { createSensorStatus } from '~dev/api/fixtures/sensors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '~/common/constants/time';
import { buildSparklineSeries, type Sparkline } from '~/features/Sensor/sparkline';

const SILENT_SENSOR = createSensorStatus({ temperature: null, lastReadingAt: null });

function getSegmentValues(points: Sparkline['points'], sensor = SILENT_SENSOR): number[][] {
  const sparkline = { to: DAY_MS, intervalMs: 30 * MINUTE_MS, points };
  return buildSparklineSeries(sparkline, sensor).segments.map(segment =>
    segment.map(({ value }) => value)
  );
}

describe('buildSparklineSeries', () => {
  it.each([
    [4, 6, [5]],
    [4, 15, [15]],
    [-1, 6, [-1]],
    [-1, 15, [-1, 15]],
  ])('draws an interval from %i to %i °C as %j', (min, max, expected) => {
    expect(getSegmentValues([{ time: 0, min, max }])).toEqual([expected]);
  });

  it('breaks the line at a gap', () => {
    const points = [0, 6 * HOUR_MS].map(time => ({ time, min: 5, max: 5 }));
    expect(getSegmentValues(points)).toEqual([[5], [5]]);
  });

  it("ends at the sensor's newest reading", () => {
    const lastReadingAt = new Date(DAY_MS + MINUTE_MS).toISOString();
    const sensor = createSensorStatus({ temperature: 9, lastReadingAt });
    expect(getSegmentValues([{ time: DAY_MS - 30 * MINUTE_MS, min: 5, max: 5 }], sensor)).toEqual([
      [5, 9],
    ]);
  });
});
