import { RowFormat } from '../../database/rowFormat.js';
import type {
  AlertValues,
  LimitPeriod,
  ReadingValues,
  SensorSettings,
  StatusValues,
} from './rules/types.js';

export type WithSensorId<Values> = Values & { sensorId: string };
export type ReadingRow = WithSensorId<ReadingValues>;

const LIMIT_COLUMN_TYPES = {
  tempMin: 'float8',
  tempMax: 'float8',
  humMin: 'float8',
  humMax: 'float8',
  cautionMargin: 'float8',
  offlineAfterMin: 'integer',
} as const;

const MEASUREMENT_COLUMN_TYPES = {
  temperature: 'float8',
  humidity: 'float8',
  battery: 'integer',
  signal: 'integer',
} as const;

export const SETTINGS_FORMAT = new RowFormat<SensorSettings>({
  ...LIMIT_COLUMN_TYPES,
  alarmDelayMin: 'integer',
});

export const LIMIT_PERIOD_FORMAT = new RowFormat<LimitPeriod>({
  ...LIMIT_COLUMN_TYPES,
  validFrom: 'time',
});

export const READING_FORMAT = new RowFormat<ReadingRow>({
  sensorId: 'uuid',
  at: 'time',
  ...MEASUREMENT_COLUMN_TYPES,
});

export const STATUS_FORMAT = new RowFormat<WithSensorId<StatusValues>>({
  sensorId: 'uuid',
  ...MEASUREMENT_COLUMN_TYPES,
  lastReadingAt: 'time',
  readingState: 'text',
  lastHumidityAt: 'time',
  humidityMissingSince: 'time',
  limitsChangedAt: 'time',
  pastAlarmAt: 'time',
});

export const ALERT_FORMAT = new RowFormat<WithSensorId<AlertValues>>({
  id: 'uuid',
  sensorId: 'uuid',
  severity: 'text',
  metric: 'text',
  direction: 'text',
  value: 'float8',
  peakValue: 'float8',
  threshold: 'float8',
  lastReadingAt: 'time',
  startedAt: 'time',
  lastBreachAt: 'time',
  recoveringSince: 'time',
  normalSince: 'time',
  endedAt: 'time',
  endReason: 'text',
  resolvedAt: 'time',
  notifiedAt: 'time',
});
