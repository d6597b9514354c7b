import { getReadingState } from '../../sensor/sensorState.js';
import { applyDeviceRules, applyOfflineDeadline } from './deviceAlerts.js';
import { applyLateReadings } from './lateReadings.js';
import { applySample, resolveAlert } from './lifecycle.js';
import { markDueNotifications } from './notifications.js';
import { advanceStatus, createLimitChangeSamples, createLimitSamples } from './samples.js';
import type { ReadingHistory, ReadingValues, SensorSnapshot, StatusValues } from './types.js';

export function isNewerThanStatus(reading: ReadingValues, status: StatusValues): boolean {
  return reading.at > (status.lastReadingAt ?? -Infinity);
}

/** A reading is late when it precedes the newest reading or the last change of limits. */
export function isLateReading(reading: ReadingValues, status: StatusValues): boolean {
  return !isNewerThanStatus(reading, status) || reading.at < (status.limitsChangedAt ?? -Infinity);
}

/** Makes `reading` the newest one, without judging it by the limits. */
function advanceSnapshot(
  snapshot: SensorSnapshot,
  reading: ReadingValues,
  now: number
): SensorSnapshot {
  const { settings, status } = snapshot;
  const alerts = applyDeviceRules(snapshot, reading, now);
  return { settings, status: advanceStatus(status, reading, settings), alerts };
}

function applyReading(
  snapshot: SensorSnapshot,
  reading: ReadingValues,
  now: number
): SensorSnapshot {
  const samples = createLimitSamples(snapshot.status, reading, snapshot.settings);
  const { settings, status, alerts } = advanceSnapshot(snapshot, reading, now);
  return { settings, status, alerts: samples.reduce(applySample, alerts) };
}

function applyLimitChange(snapshot: SensorSnapshot, changedAt: number): SensorSnapshot {
  const { settings, status, alerts } = snapshot;
  const readingState = status.lastReadingAt === null ? null : getReadingState(status, settings);
  return {
    settings,
    status: { ...status, readingState, limitsChangedAt: changedAt },
    alerts: createLimitChangeSamples(status, changedAt, settings).reduce(applySample, alerts),
  };
}

function applyLateUpload(
  snapshot: SensorSnapshot,
  lateReadings: ReadingValues[],
  history: ReadingHistory,
  now: number
): SensorSnapshot {
  const adjusted = { ...snapshot, alerts: applyLateReadings(snapshot, lateReadings, history) };
  // A reading from before the last change of limits can still be the newest one.
  const { limitsChangedAt } = snapshot.status;
  const newerReadings = lateReadings.filter(reading => isNewerThanStatus(reading, snapshot.status));
  if (limitsChangedAt === null || newerReadings.length === 0) return adjusted;
  return applyLimitChange(
    newerReadings.reduce((result, reading) => advanceSnapshot(result, reading, now), adjusted),
    limitsChangedAt
  );
}

/**
 * Returns the snapshot after `readings`, which are not stored yet and are sorted by `at`.
 * `history` is null when none of them is late.
 */
export function evaluateReadings(
  stored: SensorSnapshot,
  readings: ReadingValues[],
  history: ReadingHistory | null,
  now: number
): SensorSnapshot {
  const lateReadings = readings.filter(reading => isLateReading(reading, stored.status));
  let snapshot = history ? applyLateUpload(stored, lateReadings, history, now) : stored;
  for (const reading of readings.slice(lateReadings.length)) {
    snapshot = applyReading(snapshot, reading, now);
  }
  return markDueNotifications(snapshot, stored.alerts, now);
}

/** The newest reading may be up to 5 min ahead. Those before it keep the limits that judged them. */
export function getLimitChangeTime(status: StatusValues, now: number): number {
  return Math.max(now, status.lastReadingAt ?? now);
}

/** `stored.settings` holds the new limits. */
export function evaluateLimitChange(stored: SensorSnapshot, now: number): SensorSnapshot {
  const changedAt = getLimitChangeTime(stored.status, now);
  return markDueNotifications(applyLimitChange(stored, changedAt), stored.alerts, now);
}

export function evaluateOfflineDeadline(
  stored: SensorSnapshot,
  firstSeenAt: number | null,
  now: number
): SensorSnapshot {
  const alerts = applyOfflineDeadline(stored, firstSeenAt, now);
  return markDueNotifications({ ...stored, alerts }, stored.alerts, now);
}

export function evaluateRetirement(stored: SensorSnapshot, now: number): SensorSnapshot {
  const alerts = stored.alerts.map(alert => resolveAlert(alert, now, 'sensor_retired'));
  return { ...stored, alerts };
}
