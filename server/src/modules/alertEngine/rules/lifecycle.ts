import { MINUTE_MS } from '../../../clock.js';
import type { AlertEndReason, AlertSeverity } from '../../alert/alert.schemas.js';
import type { AlertValues, Sample } from './types.js';

/** How long readings must show a metric inside its limits to end an alert, or normal to resolve it. */
const RECOVERY_MS = 10 * MINUTE_MS;

export function isOngoing(alert: AlertValues): boolean {
  return alert.endedAt === null;
}

export function openAlert(sample: Sample, severity: AlertSeverity): AlertValues {
  return {
    id: null,
    severity,
    metric: sample.metric,
    direction: sample.direction,
    value: sample.value,
    peakValue: sample.value,
    threshold: sample.threshold,
    lastReadingAt: severity === 'offline' ? sample.previousAt : null,
    startedAt: sample.at,
    lastBreachAt: sample.at,
    recoveringSince: null,
    normalSince: null,
    endedAt: null,
    endReason: null,
    resolvedAt: null,
    notifiedAt: null,
  };
}

export function endAlert(alert: AlertValues, at: number, endReason: AlertEndReason): AlertValues {
  const endedAt = Math.max(at, alert.startedAt);
  const resolvedAt = alert.resolvedAt === null ? null : Math.max(alert.resolvedAt, endedAt);
  return { ...alert, endedAt, endReason, resolvedAt, recoveringSince: null };
}

/** `endReason` applies if the alert is still ongoing. */
export function resolveAlert(
  alert: AlertValues,
  at: number,
  endReason: AlertEndReason
): AlertValues {
  const ended = isOngoing(alert) ? endAlert(alert, at, endReason) : alert;
  return { ...ended, resolvedAt: Math.max(at, ended.endedAt ?? at) };
}

function getPeakValue({ peakValue, direction }: AlertValues, sample: Sample): number | null {
  if (peakValue === null || sample.value === null) return peakValue;
  const selectPeak = direction === 'above' ? Math.max : Math.min;
  return selectPeak(peakValue, sample.value);
}

/** A breach interrupts a recovery that started before it. A late breach may precede the recovery. */
export function recordBreach(alert: AlertValues, sample: Sample): AlertValues {
  const keepIfLater = (time: number | null): number | null =>
    time !== null && time > sample.at ? time : null;
  return {
    ...alert,
    peakValue: getPeakValue(alert, sample),
    lastBreachAt: Math.max(alert.lastBreachAt, sample.at),
    recoveringSince: keepIfLater(alert.recoveringSince),
    normalSince: keepIfLater(alert.normalSince),
  };
}

/** A warning continues at the opposite limit, so that narrow limits do not make it flap. */
function continuesAlert(alert: AlertValues, sample: Sample): boolean {
  if (sample.severity !== alert.severity) return false;
  return alert.severity !== 'critical' || sample.direction === alert.direction;
}

/** For a sample that does not continue the alert. Null means that the sample is a recovery step. */
function getImmediateEndReason(alert: AlertValues, sample: Sample): AlertEndReason | null {
  if (alert.severity === 'offline') return 'recovered';
  if (sample.severity === 'offline') return 'humidity_missing';
  if (sample.severity !== 'critical') return null;
  return alert.severity === 'critical' ? 'opposite_limit' : 'became_critical';
}

function trackEnd(alert: AlertValues, sample: Sample): AlertValues {
  if (continuesAlert(alert, sample)) return recordBreach(alert, sample);

  const endReason = getImmediateEndReason(alert, sample);
  if (sample.isLimitChange) {
    const wasRecovering = endReason === null && alert.recoveringSince !== null;
    return wasRecovering ? alert : endAlert(alert, sample.at, 'limits_changed');
  }
  if (endReason) return endAlert(alert, sample.at, endReason);

  if (alert.recoveringSince === null || sample.followsGap) {
    return { ...alert, recoveringSince: sample.at };
  }
  const hasRecovered = sample.at - alert.recoveringSince >= RECOVERY_MS;
  return hasRecovered ? endAlert(alert, alert.recoveringSince, 'recovered') : alert;
}

function trackResolution(alert: AlertValues, sample: Sample): AlertValues {
  if (sample.severity !== null) {
    return alert.normalSince === null ? alert : { ...alert, normalSince: null };
  }
  if (sample.isLimitChange) return alert;
  if (alert.normalSince === null || sample.followsGap) return { ...alert, normalSince: sample.at };
  const isNormal = sample.at - alert.normalSince >= RECOVERY_MS;
  return isNormal ? resolveAlert(alert, sample.at, 'recovered') : alert;
}

/** Returns the alert after the next sample. An alert that has ended never becomes ongoing again. */
export function advanceAlert(alert: AlertValues, sample: Sample): AlertValues {
  if (alert.metric !== sample.metric || alert.resolvedAt !== null) return alert;
  return trackResolution(isOngoing(alert) ? trackEnd(alert, sample) : alert, sample);
}

/** Advances each alert, and opens one for a breach that no ongoing alert of its metric covers. */
export function applySample(alerts: AlertValues[], sample: Sample): AlertValues[] {
  const advancedAlerts = alerts.map(alert => advanceAlert(alert, sample));
  if (sample.severity === null) return advancedAlerts;
  // Only an alert of this severity, or a critical one in its recovery, is still ongoing here.
  const isCovered = advancedAlerts.some(
    alert => alert.metric === sample.metric && isOngoing(alert)
  );
  return isCovered ? advancedAlerts : [...advancedAlerts, openAlert(sample, sample.severity)];
}
