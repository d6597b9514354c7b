import { MINUTE_MS } from '../../../clock.js';
import { exceedsOfflineInterval } from '../../sensor/sensorState.js';
import { applySample, isOngoing, openAlert, recordBreach, resolveAlert } from './lifecycle.js';
import { createNormalSample } from './samples.js';
import type { AlertValues, ReadingValues, Sample, SensorSnapshot } from './types.js';

const LOW_BATTERY_PERCENT = 15;
const RECOVERED_BATTERY_PERCENT = 20;

function applyBattery(
  { settings, alerts }: SensorSnapshot,
  { at, battery }: ReadingValues
): AlertValues[] {
  if (battery === null) return alerts;
  const warning = alerts.find(alert => alert.metric === 'battery' && isOngoing(alert));
  if (battery > RECOVERED_BATTERY_PERCENT && warning) {
    return alerts.with(alerts.indexOf(warning), resolveAlert(warning, at, 'recovered'));
  }
  if (battery > LOW_BATTERY_PERCENT) return alerts;

  const sample: Sample = {
    ...createNormalSample('battery', at, null, settings),
    value: battery,
    direction: 'below',
    threshold: LOW_BATTERY_PERCENT,
  };
  return warning
    ? alerts.with(alerts.indexOf(warning), recordBreach(warning, sample))
    : [...alerts, openAlert(sample, 'warning')];
}

/** Applies the battery and connectivity rules to the reading that follows `snapshot.status`. */
export function applyDeviceRules(
  snapshot: SensorSnapshot,
  reading: ReadingValues,
  now: number
): AlertValues[] {
  const { settings, status } = snapshot;
  const alerts = applyBattery(snapshot, reading);
  // The older part of a backlog is not reporting: the next offline check would open a second alert.
  if (exceedsOfflineInterval(now - reading.at, settings.offlineAfterMin)) return alerts;
  const sample = createNormalSample('connectivity', reading.at, status.lastReadingAt, settings);
  return applySample(alerts, sample);
}

/** Opens the connectivity alert if the deadline has passed. It starts at the deadline. */
export function applyOfflineDeadline(
  { settings, status, alerts }: SensorSnapshot,
  firstSeenAt: number | null,
  now: number
): AlertValues[] {
  const silentSince = status.lastReadingAt ?? firstSeenAt ?? now;
  if (!exceedsOfflineInterval(now - silentSince, settings.offlineAfterMin)) return alerts;
  const deadline = silentSince + settings.offlineAfterMin * MINUTE_MS;
  const sample = createNormalSample('connectivity', deadline, status.lastReadingAt, settings);
  return applySample(alerts, { ...sample, severity: 'offline' });
}
