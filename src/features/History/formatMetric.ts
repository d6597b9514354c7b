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

/**
 * The metric's usual count of decimals, or more when rounding would move `value` onto or across a
 * limit: with a limit of 8 °C, 10.56 is shown as 10.6 but 8.04 as 8.04.
 */
export function getFractionDigits(metric: Metric, value: number | null, limits: Limits): number {
  let digits = MIN_FRACTION_DIGITS[metric];
  if (value === null) return digits;
  while (digits < MAX_FRACTION_DIGITS && isRoundingMisleading(value, digits, limits)) digits++;
  return digits;
}

function isRoundingMisleading(value: number, digits: number, { min, max }: Limits): boolean {
  const rounded = Number(value.toFixed(digits));
  return [min, max].some(
    limit => limit !== null && Math.sign(rounded - limit) !== Math.sign(value - limit)
  );
}

/** A value that `limits` apply to, with the decimals of `getFractionDigits`. */
export function formatMeasuredValue(
  language: Language,
  metric: Metric,
  value: number | null,
  limits: Limits
): string {
  return formatMetricValue(language, metric, value, getFractionDigits(metric, value, limits));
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
