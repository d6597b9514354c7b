import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { MINUTE_MS } from '~/common/constants/time';
import { formatTemperature } from '~/common/format/numbers';
import { buildReportHtml } from '~/features/Report/pdf/buildReportHtml';
import type { PeriodSummary } from '~/features/Report/summarizeSensor';

import { loadReport, type LoadedReport } from '../support/loadReport';
import { nodeFontReader } from '../support/printReport';
import type { DailySummary, ExpectedResults, Log } from './readLogs';
import type { Replay } from './replayLog';

function assertClose(
  name: string,
  actual: number | null,
  expected: number,
  tolerance: number
): void {
  assert.ok(
    actual !== null && Math.abs(actual - expected) <= tolerance,
    `${name} is ${actual}, expected ${expected} ± ${tolerance}`
  );
}

function assertDayMatches(
  { temperature }: PeriodSummary,
  expected: DailySummary,
  tolerance: NonNullable<ExpectedResults['dailyTolerance']>
): void {
  assertClose('min', temperature.min, expected.minTemperature, tolerance.minTemperature);
  assertClose('max', temperature.max, expected.maxTemperature, tolerance.maxTemperature);
  assertClose('mean', temperature.mean, expected.meanTemperature, tolerance.meanTemperature);
  const minutesBelow = temperature.durationBelowMs / MINUTE_MS;
  const minutesAbove = temperature.durationAboveMs / MINUTE_MS;
  assertClose('minutesBelow', minutesBelow, expected.minutesBelow, tolerance.durationMinutes);
  assertClose('minutesAbove', minutesAbove, expected.minutesAbove, tolerance.durationMinutes);
}

/** `getReplay` is valid once the enclosing suite's `before` hook has run. */
export function describeReportChecks({ expected }: Log, getReplay: () => Replay): void {
  const { meanKineticTemperature, dailySummaries = [], dailyTolerance } = expected;

  describe('the report', () => {
    let report: LoadedReport;

    before(async () => {
      const { api, sensorId, period } = getReplay();
      const from = startOfDay(period.from).getTime();
      report = await loadReport(api, sensorId, { from, to: endOfDay(period.to).getTime() });
    });

    it(`has ${expected.readingCount} readings`, () => {
      assert.equal(report.summary.temperature.count, expected.readingCount);
    });

    it('states both extremes on its first page', async () => {
      const html = await buildReportHtml(report.context, [report.summary], nodeFontReader);

      const firstPage = html.slice(html.indexOf('<body>'), html.indexOf('</section>'));
      for (const extreme of [expected.minTemperature, expected.maxTemperature]) {
        assert.ok(firstPage.includes(formatTemperature('en', extreme)), `${extreme} is missing`);
      }
    });

    if (meanKineticTemperature) {
      const { value, tolerance } = meanKineticTemperature;
      it(`has the logger's MKT of ${value} °C`, () => {
        assertClose('MKT', report.summary.meanKineticTemperature, value, tolerance);
      });
    }

    for (const expectedDay of dailySummaries) {
      it(`matches the logger's summary of ${expectedDay.date}`, () => {
        const day = report.summary.days.find(
          ({ period }) => period.from === Date.parse(expectedDay.date)
        );
        assert.ok(day, `The report has no row for ${expectedDay.date}`);
        assert.ok(dailyTolerance, 'dailySummaries requires dailyTolerance');
        assertDayMatches(day, expectedDay, dailyTolerance);
      });
    }
  });
}
