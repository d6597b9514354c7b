import type { Alert } from './Alert';

export type AlertCondition =
  'tooWarm' | 'tooCold' | 'tooHumid' | 'tooDry' | 'offline' | 'humidityMissing' | 'batteryLow';

export function getAlertCondition({
  severity,
  metric,
  direction,
}: Pick<Alert, 'severity' | 'metric' | 'direction'>): AlertCondition {
  if (metric === 'battery') return 'batteryLow';
  const isHumidity = metric === 'humidity';
  if (severity === 'offline') return isHumidity ? 'humidityMissing' : 'offline';
  if (direction === 'below') return isHumidity ? 'tooDry' : 'tooCold';
  return isHumidity ? 'tooHumid' : 'tooWarm';
}
