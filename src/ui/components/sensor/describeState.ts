import { formatDuration } from '~/common/format/durations';
import { i18n } from '~/common/translations/i18n';
import type { Language } from '~/common/translations/languages';
import { formatMetricLimit } from '~/features/History/formatMetric';
import type { SensorState, SensorStatus } from '~/features/Sensor/Sensor';

/** Why the sensor is in `state`: "Above 8 °C for 52 min". */
export function describeState(
  language: Language,
  { lastReadingAt, stateCause }: SensorStatus,
  state: SensorState,
  serverNow: number
): string {
  const t = i18n.getFixedT(language, 'sensor');
  const formatTimeSince = (time: string): string =>
    formatDuration(language, Math.max(serverNow - Date.parse(time), 1));

  if (lastReadingAt === null) return t('status.neverReported');
  if (state === 'offline')
    return t('status.silentFor', { duration: formatTimeSince(lastReadingAt) });
  if (state === 'normal' || !stateCause) return t('status.normal');

  const { metric, direction, threshold, since } = stateCause;
  const limit = formatMetricLimit(language, metric, threshold);
  if (state === 'caution') return t(`status.${metric}.close`, { limit });
  const breach = t(`status.${metric}.${direction}`, { limit });
  return since ? t('status.withDuration', { breach, duration: formatTimeSince(since) }) : breach;
}
