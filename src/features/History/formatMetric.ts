import {
  formatHumidityLimit,
  formatHumidityRange,
  formatPercent,
  formatTemperature,
  formatTemperatureLimit,
  formatTemperatureRange,
} from '~/common/format/numbers';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';

import type { Metric } from './History';
import type { Limits } from './limits';

export const MIN_FRACTION_DIGITS = { temperature: 1, humidity: 0 };
/** The server compares values in hundredths. */
const MAX_FRACTION_DIGITS = 2;

export function countFractionDigits(value?: number | null): number {
  return Math.min(String(value).split('.')[1]?.length ?? 0, MAX_FRACTION_DIGITS);
}

export function formatMetricValue(
  language: Language,
  metric: Metric,
  value: number | null,
  fractionDigits?: number
): string {
  return metric === 'temperature'
    ? formatTemperature(language, value, fractionDigits)
    : formatPercent(language, value, fractionDigits);
}

/** Keeps every decimal, so that 8.04 °C does not read as 8.0 °C beside a limit of 8 °C. */
export function formatExactValue(language: Language, metric: Metric, value: number | null): string {
  const fractionDigits = Math.max(countFractionDigits(value), MIN_FRACTION_DIGITS[metric]);
  return formatMetricValue(language, metric, value, fractionDigits);
}

export function formatMetricLimit(language: Language, metric: Metric, limit: number): string {
  return metric === 'temperature'
    ? formatTemperatureLimit(language, limit)
    : formatHumidityLimit(language, limit);
}

/** "2 to 8 °C", "At most 60%" or "Not set". */
export function formatLimits(language: Language, metric: Metric, { min, max }: Limits): string {
  const t = i18n.getFixedT(language);
  const formatRange = metric === 'temperature' ? formatTemperatureRange : formatHumidityRange;
  if (min !== null && max !== null) return formatRange(language, min, max);
  if (min !== null) return t('limits.atLeast', { limit: formatMetricLimit(language, metric, min) });
  if (max !== null) return t('limits.atMost', { limit: formatMetricLimit(language, metric, max) });
  return t('limits.notSet');
}
