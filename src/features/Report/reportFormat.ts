import type { TFunction } from 'i18next';

import { SECOND_MS } from '~/common/constants/time';
import { formatDatePattern, formatDateTime } from '~/common/format/dates';
import { formatDuration } from '~/common/format/durations';
import {
  CELSIUS,
  formatHumidityLimit,
  formatHumidityRange,
  formatPercent,
  formatTemperature,
  formatTemperatureLimit,
  formatTemperatureRange,
} from '~/common/format/numbers';
import { isolateLeftToRight } from '~/common/format/text';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';

import type { Metric, Period } from '../History/History';
import type { Limits } from '../History/limits';
import type { ReportContext } from './Report';
import type { SensorSummary } from './summarizeSensor';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export const METRIC_FORMATTERS = {
  temperature: {
    formatValue: formatTemperature,
    formatLimit: formatTemperatureLimit,
    formatRange: formatTemperatureRange,
  },
  humidity: {
    formatValue: formatPercent,
    formatLimit: formatHumidityLimit,
    formatRange: formatHumidityRange,
  },
};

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

/** Gives a name or a note its own direction, whatever the direction of the text around it. */
export function isolateText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

export function formatRange(language: Language, from: string, to: string): string {
  return i18n.t('format.range', { lng: language, from, to });
}

export function formatPeriod(language: Language, { from, to }: Period): string {
  return formatRange(language, formatDateTime(language, from), formatDateTime(language, to));
}

/** Rounds to seconds first, so that a month that ends at 23:59:59.999 has whole days. */
export function formatReportDuration(language: Language, durationMs: number): string {
  return formatDuration(language, Math.round(durationMs / SECOND_MS) * SECOND_MS || durationMs);
}

/** Never rounds to 0% or 100%, which would hide a short excursion. */
export function formatShare(language: Language, durationMs: number, period: Period): string {
  const percent = durationMs > 0 ? (100 * durationMs) / (period.to - period.from) : 0;
  if (percent > 0 && percent < 0.1) return isolateLeftToRight(language, '<0.1%');
  if (percent > 99.9 && percent < 100) return isolateLeftToRight(language, '>99.9%');
  return formatPercent(language, percent, Number.isInteger(percent) ? 0 : 1);
}

export function formatLimits(language: Language, metric: Metric, { min, max }: Limits): string {
  const t = getTranslator(language);
  const { formatLimit, formatRange: formatLimitRange } = METRIC_FORMATTERS[metric];
  if (min !== null && max !== null) return formatLimitRange(language, min, max);
  if (min !== null) return t('limits.atLeast', { limit: formatLimit(language, min) });
  return max === null
    ? t('limits.none')
    : t('limits.atMost', { limit: formatLimit(language, max) });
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
