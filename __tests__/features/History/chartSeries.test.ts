import { createHistory, createReadings, FRIDGE_LIMITS } from '~dev/api/fixtures/history';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '~/common/constants/time';
import { getDayTicks, getValueAxis } from '~/features/History/chartAxes';
import { buildChartSeries, findNearestPoint } from '~/features/History/chartSeries';

const START = Date.parse('2027-01-01T00:00:00Z');
const DAY = { from: START, to: START + DAY_MS };
const MONTH = { from: START, to: START + 30 * DAY_MS };
const COLUMN_COUNT = 100;

const LONE_READING = { time: START + 12 * HOUR_MS, temperature: 6 };
const READINGS_WITH_TWO_GAPS = [
  ...createReadings({ from: START, to: START + 6 * HOUR_MS }),
  LONE_READING,
  ...createReadings({ from: START + 18 * HOUR_MS, to: DAY.to }),
];

describe('buildChartSeries', () => {
  const month = createHistory(
    createReadings(MONTH, index => (index === 4321 ? 15 : 4 + (index % 3))),
    MONTH
  );

  it('keeps one 15 °C reading in 30 days, at its own time', () => {
    expect(buildChartSeries(month, 'temperature', COLUMN_COUNT).segments.flat()).toContainEqual({
      time: START + 4321 * 5 * MINUTE_MS,
      value: 15,
    });
  });

  it('reduces 8,640 readings to about two points a column', () => {
    const { segments } = buildChartSeries(month, 'temperature', COLUMN_COUNT);
    expect(segments.flat().length).toBeLessThanOrEqual(2 * COLUMN_COUNT + 4);
  });

  it('keeps the points in time order', () => {
    const times = buildChartSeries(month, 'temperature', COLUMN_COUNT)
      .segments.flat()
      .map(({ time }) => time);
    expect(times).toEqual([...times].sort((a, b) => a - b));
  });

  it('gives one reading between two 6-hour gaps a segment of its own', () => {
    const history = createHistory(READINGS_WITH_TWO_GAPS, DAY);
    const { segments } = buildChartSeries(history, 'temperature', COLUMN_COUNT);
    expect(segments).toEqual([
      expect.any(Array),
      [{ time: LONE_READING.time, value: 6 }],
      expect.any(Array),
    ]);
  });

  it('treats readings without humidity as a gap in the humidity series', () => {
    const readings = createReadings(DAY).map((reading, index) =>
      index >= 12 && index < 24 ? { ...reading, humidity: undefined } : reading
    );
    expect(buildChartSeries(createHistory(readings, DAY), 'humidity', COLUMN_COUNT).gaps).toEqual([
      { from: START + HOUR_MS, to: START + 2 * HOUR_MS },
    ]);
  });
});

describe('findNearestPoint', () => {
  const series = buildChartSeries(createHistory(READINGS_WITH_TWO_GAPS, DAY), 'temperature', 288);

  it('snaps to a lone reading from just beside it', () => {
    expect(findNearestPoint(series, LONE_READING.time - 30 * MINUTE_MS, HOUR_MS)?.value).toBe(6);
  });

  it('finds nothing in the middle of a gap', () => {
    expect(findNearestPoint(series, START + 9 * HOUR_MS, HOUR_MS)).toBeNull();
  });
});

describe('getValueAxis', () => {
  it('labels both limits when every reading is far above them', () => {
    const history = createHistory([{ time: START, temperature: 25 }], DAY);
    const { ticks } = getValueAxis(buildChartSeries(history, 'temperature', COLUMN_COUNT));
    expect(ticks.filter(tick => tick.isLimit).map(tick => tick.value)).toEqual([2, 8]);
  });

  it('labels earlier and current limits after a change', () => {
    const history = createHistory(createReadings(DAY), DAY);
    history.limits.push({ ...FRIDGE_LIMITS, tempMax: 6, validFrom: '2027-01-01T12:00:00Z' });
    const { ticks } = getValueAxis(buildChartSeries(history, 'temperature', COLUMN_COUNT));
    expect(ticks.filter(tick => tick.isLimit).map(tick => tick.value)).toEqual([2, 6, 8]);
  });

  it('gives a constant value without limits a domain around it', () => {
    const history = createHistory(createReadings(DAY), DAY);
    expect(getValueAxis(buildChartSeries(history, 'humidity', COLUMN_COUNT)).domain).toEqual([
      54, 56,
    ]);
  });
});

describe('getDayTicks', () => {
  it('counts the ticks of a month back from its last midnight', () => {
    const month = {
      from: new Date(2027, 0, 1, 14).getTime(),
      to: new Date(2027, 0, 31, 14).getTime(),
    };
    const series = buildChartSeries(createHistory([], month), 'temperature', COLUMN_COUNT);
    expect(getDayTicks(series, 4)).toEqual(
      [7, 15, 23, 31].map(day => new Date(2027, 0, day).getTime())
    );
  });

  it('places the ticks of a week on every second local midnight', () => {
    const week = {
      from: new Date(2027, 0, 3, 14).getTime(),
      to: new Date(2027, 0, 10, 14).getTime(),
    };
    const series = buildChartSeries(createHistory([], week), 'temperature', COLUMN_COUNT);
    expect(getDayTicks(series, 5)).toEqual(
      [4, 6, 8, 10].map(day => new Date(2027, 0, day).getTime())
    );
  });
});
