import { formatRecentTime, type DateInput } from '~/common/format/dates';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';
import {
  countFractionDigits,
  formatMeasuredValue,
  formatMetricLimit,
  formatMetricValue,
  MIN_FRACTION_DIGITS,
} from '~/features/History/formatMetric';
import type { Metric } from '~/features/History/History';
import { getThresholdLimits } from '~/features/History/limits';

import type { Alert } from './Alert';
import { getAlertCondition } from './alertCondition';
import type { TimelineEntry } from './alertTimeline';

/** "Too warm". */
export function formatAlertTitle(language: Language, alert: Alert): string {
  const t = i18n.getFixedT(language, 'alert');
  const condition = getAlertCondition(alert);
  if (alert.severity === 'warning' && condition !== 'batteryLow') {
    return t(`nearLimit.${alert.direction ?? 'above'}`);
  }
  return t(`condition.${condition}`);
}

/** The metric whose unit the alert's values have. The battery, like the humidity, is a percentage. */
function getUnitMetric(alert: Alert): Metric {
  return alert.metric === 'temperature' ? 'temperature' : 'humidity';
}

export function formatAlertValue(language: Language, alert: Alert, value: number | null): string {
  const limits = getThresholdLimits(alert.direction, alert.threshold);
  return formatMeasuredValue(language, getUnitMetric(alert), value, limits);
}

/** Keeps every decimal, as a report's readings do. */
export function formatExactAlertValue(language: Language, alert: Alert, value: number): string {
  const metric = getUnitMetric(alert);
  const fractionDigits = Math.max(countFractionDigits(value), MIN_FRACTION_DIGITS[metric]);
  return formatMetricValue(language, metric, value, fractionDigits);
}

export function formatAlertLimit(language: Language, alert: Alert, limit: number): string {
  return formatMetricLimit(language, getUnitMetric(alert), limit);
}

/** "8.3 °C, above 8 °C" or "no reading since 12:05". */
export function formatAlertCause(language: Language, alert: Alert, now: DateInput): string {
  const t = i18n.getFixedT(language, 'alert');
  const { severity, metric, direction, threshold, lastReadingAt } = alert;
  if (severity === 'offline' || threshold === null) {
    if (lastReadingAt === null) return t('cause.noValidReading');
    const time = formatRecentTime(language, lastReadingAt, now);
    return t(metric === 'humidity' ? 'cause.noHumiditySince' : 'cause.noReadingSince', { time });
  }
  const value = formatAlertValue(language, alert, alert.value);
  if (metric === 'battery') return t('cause.battery', { value });
  const limit = formatAlertLimit(language, alert, threshold);
  const relation = severity === 'warning' ? 'near' : (direction ?? 'above');
  const cause = t(`cause.${relation}`, { value, limit });
  return metric === 'humidity' ? t('cause.humidity', { cause }) : cause;
}

/** "Acknowledged", "Managers were e-mailed", or a note's own text. */
export function formatTimelineEntry(
  language: Language,
  alert: Alert,
  entry: TimelineEntry
): string {
  const t = i18n.getFixedT(language, 'alert');
  switch (entry.type) {
    case 'note':
      return entry.note ?? '';
    case 'raised':
      return t(alert.severity === 'warning' ? 'timeline.warningRaised' : 'timeline.alarmRaised');
    case 'sounded_again':
      return t('timeline.soundedAgain', { count: entry.repeatCount ?? 1 });
    case 'resolved':
      return t(entry.userId ? 'timeline.resolved' : 'timeline.resolvedAutomatically');
    case 'ended':
      return alert.severity === 'offline' && alert.endReason === 'recovered'
        ? t('timeline.reportingAgain')
        : t(`endReason.${alert.endReason ?? 'recovered'}`);
    default:
      return t(`timeline.${entry.type}`);
  }
}
