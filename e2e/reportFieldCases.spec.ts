import { createReadings } from '~dev/api/fixtures/history';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '~/common/constants/time';
import type { Period } from '~/features/History/History';
import { generateReadingRows } from '~/features/Report/readingRows';

import { replayLog } from './replay/replayLog';
import { loadReport, type LoadedReport } from './support/loadReport';
import { printReport } from './support/printReport';
import { expect, test } from './support/test';

const START = Date.parse('2026-03-01T00:00:00Z');

const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

test.beforeEach(() => {
  process.env.TZ = 'UTC';
});

test.afterAll(() => {
  process.env.TZ = initialTimeZone;
});

/** Posts `readings` for a sensor with limits of 2 to 8 °C, and loads its report from the server. */
async function createReport(
  readings: { time: number; temperature: number }[],
  period: Period
): Promise<LoadedReport> {
  const { api, sensorId } = await replayLog(String(test.info().project.use.baseURL), {
    readings: readings.map(({ time, temperature }) => ({ at: new Date(time), temperature })),
    expected: { tempMin: 2, tempMax: 8 },
  });
  return loadReport(api, sensorId, period);
}

test('one 15 °C reading in 30 days is in the verdict, the chart, its day and its hour', async ({
  page,
}) => {
  const period = { from: START, to: START + 30 * DAY_MS };
  const readings = createReadings(period, index => (index === 5000 ? 15 : 5));
  const { context, summary } = await createReport(readings, period);

  const { pageTexts } = await printReport(page, context, [summary]);

  expect(pageTexts[0]).toContain('above its limit for 5 min. The highest reading was 15.0 °C.');
  await expect(page.locator('svg text', { hasText: '15.0' })).toHaveText('↑ 15.0');
  expect(pageTexts.join(' ')).toContain('Wed 18 Mar 2026 5.0 5.0 ↑ 15.0 – 5 min');
  expect(pageTexts.join(' ')).toContain('08:00 5.8 5.0 ↑ 15.0');
});

test('one reading between two 6-hour gaps is a dot, with no line across the gaps', async ({
  page,
}) => {
  const period = { from: START, to: START + 14 * HOUR_MS };
  const readings = [
    ...createReadings({ from: START, to: START + HOUR_MS }),
    { time: START + 7 * HOUR_MS, temperature: 5 },
    ...createReadings({ from: START + 13 * HOUR_MS, to: period.to }),
  ];
  const { context, summary } = await createReport(readings, period);

  await printReport(page, context, [summary]);

  const path = await page.locator('path.line').first().getAttribute('d');
  expect(path?.match(/M/g)).toHaveLength(2);
  await expect(page.locator('rect.gap')).toHaveCount(2);
  // The other two dots mark the minimum and the maximum.
  await expect(page.locator('circle.dot')).toHaveCount(3);
});

const CLOCK_CHANGES = [
  { date: '2026-04-24', hourCount: 23 },
  { date: '2026-10-29', hourCount: 25 },
];

for (const { date, hourCount } of CLOCK_CHANGES) {
  for (const dayCount of [3, 9]) {
    test(`in Cairo, ${date} has ${hourCount} hours in a ${dayCount}-day report, and no reading is lost or doubled`, async () => {
      process.env.TZ = 'Africa/Cairo';
      const from = new Date(`${date}T12:00`).setHours(-24, 0, 0, 0);
      const period = { from, to: from + (dayCount * 24 - 24 + hourCount) * HOUR_MS };
      const readings = createReadings(period);

      const { summary } = await createReport(readings, period);

      const hourCounts = [24, hourCount, ...Array<number>(dayCount - 2).fill(24)];
      const days = summary.days.map(({ temperature }) => temperature);
      expect(days.map(day => day.durationInRangeMs / HOUR_MS)).toEqual(hourCounts);
      expect(days.map(day => day.count / 12)).toEqual(hourCounts);
      const rowDurationMs = dayCount > 7 ? HOUR_MS : 5 * MINUTE_MS;
      expect([...generateReadingRows(summary)]).toHaveLength((period.to - from) / rowDurationMs);
    });
  }
}
