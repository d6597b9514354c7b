// A late reading precedes what the rules have already judged. The rules run again over the stored
// readings next to it, which gives the excursions as in-order arrival would have shown them. The
// stored alerts are then adjusted to those excursions, without merging, splitting or reopening one.
import { LIMIT_METRICS } from '../../sensor/sensorState.js';
import { createHistorySamples } from './historySamples.js';
import { advanceAlert, applySample, endAlert, isOngoing, recordBreach } from './lifecycle.js';
import type {
  AlertValues,
  ReadingHistory,
  ReadingValues,
  Sample,
  SensorSnapshot,
} from './types.js';

/** The samples of one metric. */
interface Timeline {
  samples: Sample[];
  lateBreaches: Sample[];
  includesNewestReading: boolean;
  /** Returns the time of the next reading after `at`, or `at` if there is none. */
  getNextReadingTime(at: number): number;
}

function isCritical(alert: AlertValues): boolean {
  return alert.severity === 'critical';
}

function isOngoingCritical(alert: AlertValues): boolean {
  return isCritical(alert) && isOngoing(alert);
}

function overlapsExcursion(alert: AlertValues, excursion: AlertValues): boolean {
  return (
    isCritical(alert) &&
    alert.direction === excursion.direction &&
    alert.startedAt <= excursion.lastBreachAt &&
    alert.lastBreachAt >= excursion.startedAt
  );
}

function extendAlert(alert: AlertValues, breach: Sample, timeline: Timeline): AlertValues {
  const extended = recordBreach(alert, breach);
  if (breach.at < alert.startedAt) {
    return { ...extended, startedAt: breach.at, value: breach.value, threshold: breach.threshold };
  }
  if (alert.endedAt !== null && alert.endReason !== null && breach.at >= alert.endedAt) {
    return endAlert(extended, timeline.getNextReadingTime(breach.at), alert.endReason);
  }
  return extended;
}

/** For the alert that holds the excursion's last breach. An end that a person caused stays. */
function copyEnd(alert: AlertValues, excursion: AlertValues, timeline: Timeline): AlertValues {
  const { endedAt, endReason, recoveringSince, normalSince } = excursion;
  if (endedAt === null || endReason === null) {
    const canTrack = isOngoing(alert) && timeline.includesNewestReading;
    return canTrack ? { ...alert, recoveringSince, normalSince } : alert;
  }
  // A change of limits can end an excursion at the very time of the alert's last breach.
  if (endedAt <= alert.lastBreachAt) return alert;
  const isEndFixed = alert.endReason === 'resolved_by_user' || alert.endReason === 'limits_changed';
  return isEndFixed || endedAt === alert.endedAt ? alert : endAlert(alert, endedAt, endReason);
}

/** An excursion can stay ongoing only if it is the newest one. */
function addExcursion(
  alerts: AlertValues[],
  excursion: AlertValues,
  timeline: Timeline
): AlertValues[] {
  const canBeOngoing = timeline.includesNewestReading && !alerts.some(isOngoingCritical);
  if (!isOngoing(excursion) || canBeOngoing) return [...alerts, excursion];
  const endedAt = timeline.getNextReadingTime(excursion.lastBreachAt);
  return [...alerts, endAlert(excursion, endedAt, 'recovered')];
}

function applyExcursion(
  alerts: AlertValues[],
  excursion: AlertValues,
  timeline: Timeline
): AlertValues[] {
  const breaches = timeline.lateBreaches.filter(
    ({ at }) => at >= excursion.startedAt && at <= excursion.lastBreachAt
  );
  const neighbours = alerts
    .filter(alert => overlapsExcursion(alert, excursion))
    .sort((a, b) => a.startedAt - b.startedAt);
  if (neighbours.length === 0) {
    return breaches.length > 0 ? addExcursion(alerts, excursion, timeline) : alerts;
  }

  // A breach extends the last neighbour that starts before it, or else the first neighbour.
  const adjustedNeighbours = neighbours.map((neighbour, index) => {
    const from = index === 0 ? -Infinity : neighbour.startedAt;
    const until = neighbours[index + 1]?.startedAt ?? Infinity;
    const extended = breaches
      .filter(({ at }) => at >= from && at < until)
      .reduce((alert, breach) => extendAlert(alert, breach, timeline), neighbour);
    const holdsLastBreach = extended.lastBreachAt === excursion.lastBreachAt;
    return holdsLastBreach ? copyEnd(extended, excursion, timeline) : extended;
  });
  return alerts.map(alert => adjustedNeighbours[neighbours.indexOf(alert)] ?? alert);
}

/** Late readings can complete or interrupt the 10 min that end a warning or resolve an alert. */
function reevaluateRecovery(alert: AlertValues, timeline: Timeline): AlertValues {
  if (alert.resolvedAt !== null || isOngoingCritical(alert)) return alert;
  const reevaluated = timeline.samples
    .filter(({ at }) => at > alert.lastBreachAt)
    .reduce(advanceAlert, { ...alert, recoveringSince: null, normalSince: null });
  if (timeline.includesNewestReading) return reevaluated;
  return { ...reevaluated, recoveringSince: alert.recoveringSince, normalSince: alert.normalSince };
}

/** A late reading can open a critical alert while a warning, or an offline alert, is ongoing. */
function keepOneOngoingAlert(alerts: AlertValues[]): AlertValues[] {
  const critical = alerts.find(isOngoingCritical);
  const other = alerts.find(alert => isOngoing(alert) && !isCritical(alert));
  if (!critical || !other) return alerts;
  const endReason = other.severity === 'warning' ? 'became_critical' : 'recovered';
  return alerts.with(alerts.indexOf(other), endAlert(other, critical.startedAt, endReason));
}

function applyTimeline(alerts: AlertValues[], timeline: Timeline): AlertValues[] {
  const excursions = timeline.samples.reduce(applySample, []).filter(isCritical);
  const adjustedAlerts = excursions
    .reduce((result, excursion) => applyExcursion(result, excursion, timeline), alerts)
    .map(alert => reevaluateRecovery(alert, timeline));
  return keepOneOngoingAlert(adjustedAlerts);
}

export function applyLateReadings(
  { settings, alerts }: SensorSnapshot,
  lateReadings: ReadingValues[],
  history: ReadingHistory
): AlertValues[] {
  const allSamples = createHistorySamples(history, lateReadings, settings);
  const lateTimes = new Set(lateReadings.map(({ at }) => at));

  return LIMIT_METRICS.reduce((result, metric) => {
    const samples = allSamples.filter(sample => sample.metric === metric);
    const timeline: Timeline = {
      samples,
      lateBreaches: samples.filter(
        ({ at, severity, isLimitChange }) =>
          severity === 'critical' && !isLimitChange && lateTimes.has(at)
      ),
      includesNewestReading: history.includesNewestReading,
      getNextReadingTime: at => allSamples.find(sample => sample.at > at)?.at ?? at,
    };
    const metricAlerts = result.filter(alert => alert.metric === metric);
    const otherAlerts = result.filter(alert => alert.metric !== metric);
    return [...otherAlerts, ...applyTimeline(metricAlerts, timeline)];
  }, alerts);
}
