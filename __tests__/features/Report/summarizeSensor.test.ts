import { createAlert } from '~dev/api/fixtures/alerts';
import { createHistory, createReadings, FRIDGE_LIMITS } from '~dev/api/fixtures/history';
import { createPeriod, createSensorSummary } from '~dev/api/fixtures/reports';
import { createSensorDetail, createSensorStatus } from '~dev/api/fixtures/sensors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '~/common/constants/time';
import { summarizeSensor } from '~/features/Report/summarizeSensor';

const period = createPeriod(1);
const humidityDetail = createSensorDetail(createSensorStatus({ humMin: 35, humMax: 60 }));

it('splits the whole period into in range, above, below and no data', () => {
  const readings = createReadings(period, index => [9, 9, 1][index] ?? 5).slice(0, -12);

  expect(createSensorSummary(period, { readings }).temperature).toMatchObject({
    durationAboveMs: 10 * MINUTE_MS,
    durationBelowMs: 5 * MINUTE_MS,
    durationMissingMs: HOUR_MS,
    durationInRangeMs: DAY_MS - 75 * MINUTE_MS,
  });
});

it('has a row for a day without readings', () => {
  const { days } = createSensorSummary(createPeriod(2), { readings: createReadings(period) });

  expect(days.map(day => day.temperature.durationMissingMs)).toEqual([0, DAY_MS]);
});

it('keeps two decimals when a reading has them', () => {
  const readings = createReadings(period, index => (index === 7 ? 8.04 : 5));

  expect(createSensorSummary(period, { readings }).fractionDigits.temperature).toBe(2);
});

it('judges an extreme against the limits in force at its time', () => {
  const readings = createReadings(period, index => (index === 0 ? 9 : 5));
  const history = createHistory(readings, period, { ...FRIDGE_LIMITS, tempMax: 10 });
  const validFrom = new Date(period.from + HOUR_MS).toISOString();
  history.limits.push({ ...FRIDGE_LIMITS, validFrom });

  const summary = summarizeSensor({ ...createSensorSummary(period), history });

  expect(summary.temperature).toMatchObject({ max: 9, maxBreach: null });
});

describe('the verdict', () => {
  it('is in_range when every reading is on a limit', () => {
    const readings = createReadings(period, index => (index % 2 ? 2 : 8));

    expect(createSensorSummary(period, { readings }).verdict).toBe('in_range');
  });

  it('is incomplete when there is a gap', () => {
    const readings = createReadings(period).slice(12);

    expect(createSensorSummary(period, { readings }).verdict).toBe('incomplete');
  });

  it('is no_data without readings', () => {
    expect(createSensorSummary(period, { readings: [] }).verdict).toBe('no_data');
  });

  it('is out_of_range for a warm reading at the last instant, which has no duration', () => {
    const readings = [...createReadings(period), { time: period.to, temperature: 9 }];

    expect(createSensorSummary(period, { readings }).verdict).toBe('out_of_range');
  });

  it('is out_of_range when a critical alert lies outside the cached readings', () => {
    const loadedPeriod = { from: period.to - HOUR_MS, to: period.to };
    const readings = createReadings(loadedPeriod);
    const startedAt = new Date(period.from + HOUR_MS).toISOString();
    const alerts = [createAlert({ startedAt, endedAt: startedAt })];

    const summary = createSensorSummary(period, { readings, alerts, loadedPeriod });

    expect(summary.verdict).toBe('out_of_range');
  });

  it('is out_of_range when only the humidity was', () => {
    const readings = createReadings(period).map(reading => ({ ...reading, humidity: 61 }));

    const summary = createSensorSummary(period, { readings, detail: humidityDetail });

    expect(summary.verdict).toBe('out_of_range');
  });

  it('is incomplete when humidity has limits and was not measured', () => {
    const readings = createReadings(period).map(({ time, temperature }) => ({ time, temperature }));

    const summary = createSensorSummary(period, { readings, detail: humidityDetail });

    expect(summary.verdict).toBe('incomplete');
  });
});
