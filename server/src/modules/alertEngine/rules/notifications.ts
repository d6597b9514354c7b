import { HOUR_MS, MINUTE_MS } from '../../../clock.js';
import { isOngoing } from './lifecycle.js';
import type { AlertValues, SensorSettings, SensorSnapshot } from './types.js';

const PAST_ALARM_INTERVAL_MS = HOUR_MS;

/** Freezing does its damage at once, so a temperature below the minimum is never delayed. */
function isDelayed(alert: AlertValues, { alarmDelayMin }: SensorSettings): boolean {
  if (alert.severity !== 'critical') return false;
  if (alert.metric === 'temperature' && alert.direction === 'below') return false;
  return alert.lastBreachAt - alert.startedAt < alarmDelayMin * MINUTE_MS;
}

function hasNewBreach(alert: AlertValues, storedAlerts: AlertValues[]): boolean {
  const stored = storedAlerts.find(({ id }) => id === alert.id);
  return stored?.startedAt !== alert.startedAt || stored.lastBreachAt !== alert.lastBreachAt;
}

/** Orders temperature before humidity, then by the peak's distance from its limit. */
function compareWorstFirst(a: AlertValues, b: AlertValues): number {
  if (a.metric !== b.metric) return a.metric === 'temperature' ? -1 : 1;
  const getExcess = ({ peakValue, threshold }: AlertValues): number =>
    Math.abs((peakValue ?? 0) - (threshold ?? 0));
  return getExcess(b) - getExcess(a);
}

/**
 * Sets `notifiedAt` on the alerts whose first push is due. Every ongoing alert qualifies. Of the
 * excursions that are already over only the worst does, at most once an hour.
 */
export function markDueNotifications(
  snapshot: SensorSnapshot,
  storedAlerts: AlertValues[],
  now: number
): SensorSnapshot {
  const { settings, status, alerts } = snapshot;
  const candidates = alerts.filter(
    alert => alert.notifiedAt === null && !isDelayed(alert, settings)
  );
  if (candidates.length === 0) return snapshot;

  const isPastAlarmAllowed = now - (status.pastAlarmAt ?? -Infinity) >= PAST_ALARM_INTERVAL_MS;
  const pastExcursions = candidates
    .filter(alert => alert.severity === 'critical' && !isOngoing(alert))
    .filter(alert => hasNewBreach(alert, storedAlerts));
  const pastAlarm = isPastAlarmAllowed ? pastExcursions.sort(compareWorstFirst)[0] : undefined;
  const dueAlerts = candidates.filter(alert => isOngoing(alert) || alert === pastAlarm);
  return {
    settings,
    status: pastAlarm ? { ...status, pastAlarmAt: now } : status,
    alerts: alerts.map(alert =>
      dueAlerts.includes(alert) ? { ...alert, notifiedAt: now } : alert
    ),
  };
}
