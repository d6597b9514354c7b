// The rules' view of the entities. Every time is in milliseconds since the epoch.
import type { AlertEndReason, AlertMetric, AlertSeverity } from '../../alert/alert.schemas.js';
import type { Limits } from '../../sensor/sensorLimit.entity.js';
import type { Direction, ReadingState } from '../../sensor/sensor.schemas.js';

export interface SensorSettings extends Limits {
  alarmDelayMin: number;
}

export interface ReadingValues {
  at: number;
  temperature: number;
  humidity: number | null;
  battery: number | null;
  signal: number | null;
}

/** SensorStatus documents the fields. */
export interface StatusValues {
  temperature: number | null;
  humidity: number | null;
  battery: number | null;
  signal: number | null;
  lastReadingAt: number | null;
  readingState: ReadingState | null;
  lastHumidityAt: number | null;
  humidityMissingSince: number | null;
  limitsChangedAt: number | null;
  pastAlarmAt: number | null;
}

/** Alert documents the fields. */
export interface AlertValues {
  /** Null until the alert is stored. */
  id: string | null;
  severity: AlertSeverity;
  metric: AlertMetric;
  direction: Direction | null;
  value: number | null;
  peakValue: number | null;
  threshold: number | null;
  lastReadingAt: number | null;
  startedAt: number;
  lastBreachAt: number;
  recoveringSince: number | null;
  normalSince: number | null;
  endedAt: number | null;
  endReason: AlertEndReason | null;
  resolvedAt: number | null;
  notifiedAt: number | null;
}

/** The input and the result of the rules. An alert that does not change keeps its identity. */
export interface SensorSnapshot {
  settings: SensorSettings;
  status: StatusValues;
  /** Every unresolved alert, and the resolved ones next to late readings. */
  alerts: AlertValues[];
}

/** One metric at one time, judged by the limits in force then. */
export interface Sample {
  at: number;
  metric: AlertMetric;
  value: number | null;
  /** Null when the metric is normal. A sample with a severity is a breach. */
  severity: AlertSeverity | null;
  direction: Direction | null;
  threshold: number | null;
  /** The time of the metric's previous value. */
  previousAt: number | null;
  followsGap: boolean;
  /** True when the sample is the newest reading judged again, at the time of a change of limits. */
  isLimitChange: boolean;
}

export interface LimitPeriod extends Limits {
  validFrom: number;
}

/** The stored data next to a request's late readings. */
export interface ReadingHistory {
  /** A bounded number of stored readings on each side of each late one, oldest first. */
  readings: ReadingValues[];
  includesNewestReading: boolean;
  /** Oldest first. The first period also covers earlier readings. */
  limitPeriods: [LimitPeriod, ...LimitPeriod[]];
}
