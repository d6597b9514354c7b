import { MINUTE_MS } from '../../../clock.js';
import type { AlertMetric } from '../../alert/alert.schemas.js';
import {
  exceedsOfflineInterval,
  getMetricCause,
  getReadingState,
  SEVERITY_BY_STATE,
  type LimitMetric,
} from '../../sensor/sensorState.js';
import type { ReadingValues, Sample, SensorSettings, StatusValues } from './types.js';

export const EMPTY_STATUS: StatusValues = {
  temperature: null,
  humidity: null,
  battery: null,
  signal: null,
  lastReadingAt: null,
  readingState: null,
  lastHumidityAt: null,
  humidityMissingSince: null,
  limitsChangedAt: null,
  pastAlarmAt: null,
};

/** Returns the status after `reading`, which must be newer than `status.lastReadingAt`. */
export function advanceStatus(
  status: StatusValues,
  reading: ReadingValues,
  settings: SensorSettings
): StatusValues {
  const hasHumidity = reading.humidity !== null;
  // No object spread: it made this function the largest item in the profile of ingest.
  return {
    limitsChangedAt: status.limitsChangedAt,
    pastAlarmAt: status.pastAlarmAt,
    temperature: reading.temperature,
    humidity: reading.humidity,
    battery: reading.battery,
    signal: reading.signal,
    lastReadingAt: reading.at,
    readingState: getReadingState(reading, settings),
    lastHumidityAt: hasHumidity ? reading.at : status.lastHumidityAt,
    humidityMissingSince: hasHumidity ? null : (status.humidityMissingSince ?? reading.at),
  };
}

export function createNormalSample(
  metric: AlertMetric,
  at: number,
  previousAt: number | null,
  { offlineAfterMin }: SensorSettings
): Sample {
  return {
    at,
    metric,
    value: null,
    severity: null,
    direction: null,
    threshold: null,
    previousAt,
    followsGap: previousAt === null || exceedsOfflineInterval(at - previousAt, offlineAfterMin),
    isLimitChange: false,
  };
}

function createValueSample(
  metric: LimitMetric,
  reading: Pick<ReadingValues, 'at' | LimitMetric>,
  previousAt: number | null,
  settings: SensorSettings
): Sample {
  const sample = createNormalSample(metric, reading.at, previousAt, settings);
  const cause = getMetricCause(metric, reading[metric], settings);
  if (!cause) return sample;
  const { state, direction, threshold } = cause;
  const severity = SEVERITY_BY_STATE[state];
  return { ...sample, value: reading[metric], severity, direction, threshold };
}

/** Returns null while humidity has been missing for less than offlineAfterMin. */
function createHumiditySample(
  previous: StatusValues,
  reading: Pick<ReadingValues, 'at' | LimitMetric>,
  settings: SensorSettings
): Sample | null {
  if (settings.humMin === null && settings.humMax === null) {
    return createNormalSample('humidity', reading.at, previous.lastReadingAt, settings);
  }
  const sample = createValueSample('humidity', reading, previous.lastHumidityAt, settings);
  if (reading.humidity !== null) return sample;
  const missingMs = reading.at - (previous.humidityMissingSince ?? reading.at);
  return missingMs >= settings.offlineAfterMin * MINUTE_MS
    ? { ...sample, severity: 'offline' }
    : null;
}

/** Returns the temperature and humidity samples of the reading that follows `previous`. */
export function createLimitSamples(
  previous: StatusValues,
  reading: Pick<ReadingValues, 'at' | LimitMetric>,
  settings: SensorSettings
): Sample[] {
  const temperature = createValueSample('temperature', reading, previous.lastReadingAt, settings);
  const humidity = createHumiditySample(previous, reading, settings);
  return humidity ? [temperature, humidity] : [temperature];
}

/** Judges the newest reading again, by the limits that took effect at `changedAt`. */
export function createLimitChangeSamples(
  status: StatusValues,
  changedAt: number,
  settings: SensorSettings
): Sample[] {
  const { lastReadingAt, temperature, humidity } = status;
  if (lastReadingAt === null || temperature === null) return [];
  return createLimitSamples(status, { at: lastReadingAt, temperature, humidity }, settings).map(
    sample => ({ ...sample, at: changedAt, isLimitChange: true })
  );
}
