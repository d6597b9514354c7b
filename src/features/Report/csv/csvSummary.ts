import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';

import { needsNote } from '../../Alert/Alert';
import { formatAlertTitle } from '../../Alert/describeAlert';
import type { Metric } from '../../History/History';
import { getAlertRecord } from '../alertRecord';
import type { ReportContext } from '../Report';
import {
  formatCacheCoverage,
  formatMetricName,
  formatTimeZone,
  getMetrics,
  getTranslator,
  METRIC_UNITS,
} from '../reportFormat';
import type { SensorSummary } from '../summarizeSensor';
import { convertToMinutes, formatCsvTime, roundToHundredths, type CsvRow } from './csvCells';

export function formatMetricLabel(language: Language, metric: Metric): string {
  return `${formatMetricName(language, metric)} (${METRIC_UNITS[metric]})`;
}

export function getHeaderRows(context: ReportContext, sensors: SensorSummary[]): CsvRow[] {
  const { language, period, authorName, generatedAt, isFromCache } = context;
  const t = getTranslator(language);
  const coverageRows = sensors.map(({ sensor, loadedPeriod }) => [
    sensor.name,
    formatCacheCoverage(language, loadedPeriod),
  ]);
  return [
    [t('title')],
    ...(isFromCache ? [[t('offline.title')], ...coverageRows] : []),
    [t('facts.period'), formatCsvTime(period.from), formatCsvTime(period.to)],
    [t('facts.timeZone'), formatTimeZone(context)],
    [t('facts.generatedBy'), authorName],
    [t('facts.generatedAt'), formatCsvTime(generatedAt)],
  ];
}

export function getSensorRows(language: Language, sensors: SensorSummary[]): CsvRow[] {
  const t = getTranslator(language);
  const factKeys = ['sensor', 'customer', 'site', 'room', 'imei', 'model'] as const;
  return [
    [t('facts.sensors')],
    [...factKeys.map(key => t(`facts.${key}`)), t('result.title')],
    ...sensors.map(({ sensor, customer, site, room, verdict }) => [
      sensor.name,
      customer.name,
      site.name,
      room.name,
      // A spreadsheet would show the bare digits as 3.56938E+14.
      `${t('facts.imei')} ${sensor.imei}`,
      sensor.model,
      t(`result.${verdict}`),
    ]),
  ];
}

export function getLimitRows(language: Language, sensors: SensorSummary[]): CsvRow[] {
  const t = getTranslator(language);
  const rows = sensors.flatMap(summary =>
    getMetrics(summary).flatMap(metric =>
      summary.limitSpans[metric].map(({ from, min, max }) => [
        summary.sensor.name,
        formatMetricLabel(language, metric),
        formatCsvTime(from),
        min,
        max,
      ])
    )
  );
  const labels = (['validFrom', 'lower', 'upper'] as const).map(key => t(`limits.${key}`));
  return [[t('limits.title')], [t('facts.sensor'), t('csv.metric'), ...labels], ...rows];
}

function getStatisticsRow(language: Language, summary: SensorSummary, metric: Metric): CsvRow {
  const statistics = summary[metric];
  const { durationInRangeMs, durationAboveMs, durationBelowMs, durationMissingMs } = statistics;
  return [
    summary.sensor.name,
    formatMetricLabel(language, metric),
    statistics.count,
    statistics.min,
    formatCsvTime(statistics.minAt),
    statistics.max,
    formatCsvTime(statistics.maxAt),
    roundToHundredths(statistics.mean),
    metric === 'temperature' ? roundToHundredths(summary.meanKineticTemperature) : null,
    ...[durationInRangeMs, durationAboveMs, durationBelowMs, durationMissingMs].map(
      convertToMinutes
    ),
  ];
}

export function getStatisticsRows(language: Language, sensors: SensorSummary[]): CsvRow[] {
  const t = getTranslator(language);
  const labels = [
    t('facts.sensor'),
    t('csv.metric'),
    t('statistics.readingCount'),
    t('statistics.min'),
    t('csv.minAt'),
    t('statistics.max'),
    t('csv.maxAt'),
    t('statistics.mean'),
    t('statistics.mkt'),
    ...(['inRange', 'above', 'below', 'noData'] as const).map(key =>
      t('csv.inMinutes', { label: t(`statistics.${key}`) })
    ),
  ];
  const rows = sensors.flatMap(summary =>
    getMetrics(summary).map(metric => getStatisticsRow(language, summary, metric))
  );
  return [[t('statistics.title')], labels, ...rows];
}

export function* generateGapRows(language: Language, sensors: SensorSummary[]): Generator<CsvRow> {
  const t = getTranslator(language);
  const tCommon = i18n.getFixedT(language);
  yield [t('gaps.title')];
  yield [t('facts.sensor'), tCommon('from'), tCommon('to')];
  for (const { sensor, history } of sensors) {
    for (const { from, to } of history.gaps) {
      yield [sensor.name, formatCsvTime(from), formatCsvTime(to)];
    }
  }
}

export function* generateAlertRows(
  { language, includeAlerts, isFromCache }: ReportContext,
  sensors: SensorSummary[]
): Generator<CsvRow> {
  const t = getTranslator(language);
  const tAlert = i18n.getFixedT(language, 'alert');
  if (!includeAlerts) {
    yield [t('verdict.alertsOmitted')];
    return;
  }
  const labelKeys = [
    'alert',
    'severity',
    'started',
    'ended',
    'value',
    'peak',
    'limit',
    'status',
    'history',
  ] as const;
  yield [t('alerts.title')];
  if (isFromCache) yield [t('alerts.onlySaved')];
  yield [t('facts.sensor'), ...labelKeys.map(key => t(`alerts.${key}`))];
  for (const { sensor, alerts } of sensors) {
    for (const alert of alerts) {
      const record = getAlertRecord(language, alert).map(({ at, title, note }) =>
        [`${formatCsvTime(at)} ${title}`, note].filter(Boolean).join(': ')
      );
      yield [
        sensor.name,
        formatAlertTitle(language, alert),
        tAlert(`severity.${alert.severity}`),
        formatCsvTime(alert.startedAt),
        formatCsvTime(alert.endedAt),
        alert.value,
        alert.peakValue,
        alert.threshold,
        tAlert(`status.${alert.status}`),
        [...record, ...(needsNote(alert) ? [tAlert('needsNote')] : [])].join('\n'),
      ];
    }
  }
}
