import {
  formatHumidityLimit,
  formatPercent,
  formatTemperature,
  formatTemperatureLimit,
} from '~/common/format/numbers';
import type { Language } from '~/common/translations/languages';

import type { Metric } from './History';

export function formatMetricValue(
  language: Language,
  metric: Metric,
  value: number | null
): string {
  return metric === 'temperature'
    ? formatTemperature(language, value)
    : formatPercent(language, value);
}

export function formatMetricLimit(language: Language, metric: Metric, limit: number): string {
  return metric === 'temperature'
    ? formatTemperatureLimit(language, limit)
    : formatHumidityLimit(language, limit);
}
