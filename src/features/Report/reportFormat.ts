import type { TFunction } from 'i18next';

import { SECOND_MS } from '~/common/constants/time';
import { formatDatePattern, formatDateTime } from '~/common/format/dates';
import { formatDuration, type GrammaticalCase } from '~/common/format/durations';
import { CELSIUS, formatPercent } from '~/common/format/numbers';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';

import type { Metric, Period } from '../History/History';
import type { ReportContext } from './Report';
import type { SensorSummary } from './summarizeSensor';

export const METRIC_UNITS = { temperature: CELSIUS, humidity: '%' };

export function getTranslator(language: Language): TFunction<'reportDocument'> {
  return i18n.getFixedT(language, 'reportDocument');
}

export function getMetrics({ hasHumidity }: SensorSummary): Metric[] {
  return hasHumidity ? ['temperature', 'humidity'] : ['temperature'];
}

export function formatMetricName(language: Language, metric: Metric): string {
  return i18n.t(`metric.${metric}`, { lng: language });
}

export function formatRange(language: Language, from: string, to: string): string {
  return i18n.t('format.range', { lng: language, from, to });
}

export function formatPeriod(language: Language, { from, to }: Period): string {
  return formatRange(language, formatDateTime(language, from), formatDateTime(language, to));
}

/** Rounds to seconds first, so that a month that ends at 23:59:59.999 has whole days. */
export function formatReportDuration(
  language: Language,
  durationMs: number,
  grammaticalCase: GrammaticalCase = 'nominative'
): string {
  const roundedMs = Math.round(durationMs / SECOND_MS) * SECOND_MS;
  return formatDuration(language, roundedMs || durationMs, grammaticalCase);
}

/** Never rounds to 0% or 100%, which would hide a short excursion. */
export function formatShare(language: Language, durationMs: number, period: Period): string {
  const percent = durationMs > 0 ? (100 * durationMs) / (period.to - period.from) : 0;
  const t = getTranslator(language);
  if (percent > 0 && percent < 0.1)
    return t('lessThan', { share: formatPercent(language, 0.1, 1) });
  if (percent > 99.9 && percent < 100)
    return t('moreThan', { share: formatPercent(language, 99.9, 1) });
  return formatPercent(language, percent, Number.isInteger(percent) ? 0 : 1);
}

/** "UTC+02:00". */
export function formatUtcOffset(time: number): string {
  return formatDatePattern('en', time, "'UTC'xxx");
}

/** "Africa/Cairo (UTC+02:00, UTC+03:00)": each offset that occurs in the period. */
export function formatTimeZone({ timeZone, period }: ReportContext): string {
  const sampleCount = 12;
  const offsets = Array.from({ length: sampleCount + 1 }, (_, index) =>
    formatUtcOffset(period.from + ((period.to - period.from) * index) / sampleCount)
  );
  return `${timeZone} (${[...new Set(offsets)].join(', ')})`;
}

/** The statement of an offline report about one sensor's readings. */
export function formatCacheCoverage(language: Language, loadedPeriod: Period | null): string {
  const t = getTranslator(language);
  return loadedPeriod
    ? t('offline.covered', { period: formatPeriod(language, loadedPeriod) })
    : t('offline.notCovered');
}
