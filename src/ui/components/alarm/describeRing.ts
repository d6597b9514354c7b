import { formatRecentTime } from '~/common/format/dates';
import type { AlertPushData } from '~/common/services/PushGateway';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';
import { getAlertCondition } from '~/features/Alert/alertCondition';
import { formatMeasuredValue, formatMetricLimit } from '~/features/History/formatMetric';
import { getThresholdLimits } from '~/features/History/limits';
import { getAlertIcon } from '~/ui/components/alert/alertAppearance';
import type { IconComponent } from '~/ui/presentation/Icon';

interface RingDescription {
  icon: IconComponent;
  headline: string;
  /** Null for a sensor that is not reporting, as is `limit`. */
  value: string | null;
  limit: string | null;
  period: string;
}

export function describeRing(language: Language, ring: AlertPushData): RingDescription {
  const t = i18n.getFixedT(language, ['alarm', 'alert']);
  const { value, threshold, direction, startedAt, endedAt } = ring;
  const metric = ring.metric === 'humidity' ? 'humidity' : 'temperature';
  const limits = getThresholdLimits(direction, threshold);
  const condition = getAlertCondition(ring);
  const formatTime = (time: string): string => formatRecentTime(language, time, ring.sentAt);
  // `value` is the excursion's peak, which in a reminder is not the current value.
  const startKey = direction ? (`ringing.peakSince.${direction}` as const) : 'ringing.raisedAt';

  return {
    icon: getAlertIcon(ring),
    headline:
      endedAt && condition !== 'batteryLow'
        ? t(`ringing.ended.${condition}`)
        : t(`alert:condition.${condition}`),
    value: value === null ? null : formatMeasuredValue(language, metric, value, limits),
    limit:
      threshold === null || direction === null
        ? null
        : t(`ringing.${direction}`, { limit: formatMetricLimit(language, metric, threshold) }),
    period: endedAt
      ? t('ringing.period', { from: formatTime(startedAt), to: formatTime(endedAt) })
      : t(startKey, { time: formatTime(startedAt) }),
  };
}
